import { translate } from '../i18n/i18n';
import { getErrorMessage } from '../i18n/user-error';
import type { OverlayFeature } from '../overlay/overlay-feature';
import type { Shortcut, Shortcuts } from '../platform/triggers';
import { logWarning } from '../runtime/run-alerts';
import type { ActiveTrigger } from './active-triggers';
import type { TriggerDispatcher } from './trigger-dispatcher';

export function describeShortcut({ trigger, params, macroName }: ActiveTrigger): Shortcut {
  return {
    triggerId: trigger.id,
    label: String(params.label ?? '').trim() || macroName,
    tileNumber: params.tile === 'none' ? null : Number(params.tile),
  };
}

/** Shows what the user taps to fire a trigger: launcher shortcuts, tiles and floating buttons. */
export class ManualEntryPoints {
  /** The user's message for each floating button that could not be shown, by trigger id. */
  readonly failures = new Map<string, string>();
  private publishedShortcutsJson: string | undefined;
  private buttonTriggers = new Map<string, ActiveTrigger>();

  constructor(
    private readonly shortcuts: Shortcuts,
    private readonly overlay: Pick<OverlayFeature, 'showButton' | 'hideButton'>,
    private readonly dispatcher: TriggerDispatcher,
  ) {}

  async setTriggers(triggers: ActiveTrigger[]): Promise<void> {
    await this.publishShortcuts(
      triggers.filter(({ trigger }) => trigger.type === 'manualShortcut'),
    ).catch(logWarning);
    await this.showButtons(triggers.filter(({ trigger }) => trigger.type === 'overlayButton'));
  }

  private async publishShortcuts(triggers: ActiveTrigger[]): Promise<void> {
    const shortcuts = triggers.map(describeShortcut);
    const shortcutsJson = JSON.stringify(shortcuts);
    // Android limits how often a background app may publish them.
    if (shortcutsJson !== this.publishedShortcutsJson) {
      await this.shortcuts.setShortcuts(shortcuts, translate('triggers.shortcut.disabled'));
      this.publishedShortcutsJson = shortcutsJson;
    }
  }

  private async showButtons(triggers: ActiveTrigger[]): Promise<void> {
    const previousTriggers = this.buttonTriggers;
    this.buttonTriggers = new Map(triggers.map((active) => [active.trigger.id, active]));
    for (const id of previousTriggers.keys()) {
      if (!this.buttonTriggers.has(id)) {
        this.failures.delete(id);
        await this.overlay.hideButton(id).catch(logWarning);
      }
    }
    for (const [id, { params, paramsKey }] of this.buttonTriggers) {
      if (previousTriggers.get(id)?.paramsKey !== paramsKey || this.failures.has(id)) {
        this.failures.delete(id);
        const content = {
          label: String(params.label),
          color: String(params.color),
          onTap: () => this.handleTap(id),
        };
        await this.overlay
          .showButton(id, { ...content, icon: 'play', isLabelShown: true })
          .catch((error: unknown) => this.failures.set(id, getErrorMessage(error)));
      }
    }
  }

  private handleTap(triggerId: string): void {
    const active = this.buttonTriggers.get(triggerId);
    if (active) {
      const label = String(active.params.label);
      this.dispatcher
        .fireTrigger(active, {
          triggerData: { label },
          causeDetail: translate('triggers.log.button', { label }),
        })
        .catch(logWarning);
    }
  }
}
