import { runWithTimeout, waitForSubscription } from '../device/device-waits';
import { throwIfAborted } from '../engine/run-session';
import type { RunResource, StepContext } from '../engine/step-context';
import { translate } from '../i18n/i18n';
import { UserError } from '../i18n/user-error';
import type { Size } from '../platform/automation';
import type { OverlayPosition } from '../platform/overlay';
import type { CoreServices } from '../runtime/core-services';
import { logWarning } from '../runtime/run-alerts';
import type { MacroOverlay, MacroOverlays, OverlayContent, OverlayEvent } from './macro-overlays';
import type { PanelContent } from './panels';
import { createRefusalError } from './prompts';
import type { WindowManager } from './window-manager';

export interface OverlayRequest {
  /** Without a name, the overlay belongs to its step, and running the step again replaces it. */
  overlayName?: string;
  content: OverlayContent;
  position: OverlayPosition;
  lifetime: 'untilClosed' | 'untilRunEnds' | 'duration';
  durationSeconds?: number;
  closesOnTap?: boolean;
  /** The macro that each button or menu item starts. */
  macroReferences?: (string | undefined)[];
}

export interface OverlayServices extends Pick<
  CoreServices,
  'platform' | 'macroRepository' | 'runs'
> {
  windows: WindowManager;
  overlays: MacroOverlays;
  /** By macro id. */
  lastOverlayIds: Map<string, string>;
}

/** Hides the overlays that last only as long as their run. */
class RunOverlays implements RunResource {
  readonly signals = new Map<string, AbortSignal>();

  constructor(private readonly overlays: MacroOverlays) {}

  async release(): Promise<void> {
    for (const [id, signal] of this.signals) {
      if (!signal.aborted) {
        await this.overlays.hideOverlay(id);
      }
    }
  }
}

/** The `overlays` effect. An undefined overlayName means the overlay that the macro showed last. */
export class StepOverlays {
  constructor(
    private readonly services: OverlayServices,
    private readonly context: StepContext,
  ) {}

  async getScreenSize(): Promise<Size> {
    return (await this.services.platform.screenControl.getState()).size;
  }

  /** Returns the overlay's id, and a signal that aborts when it is hidden or replaced. */
  async showOverlay(request: OverlayRequest): Promise<{ id: string; signal: AbortSignal }> {
    const { overlays, platform, lastOverlayIds } = this.services;
    const { run, stepId } = this.context;
    const { overlayName, content, position, closesOnTap, lifetime, durationSeconds = 0 } = request;
    const macroIds = await Promise.all(
      (request.macroReferences ?? []).map((reference) => this.resolveMacroId(reference)),
    );
    const id = overlayName === undefined ? `step.${stepId}` : this.getOverlayId(overlayName);
    const onTap = (index: number, label: string): void =>
      void this.startMacro(macroIds[index], label).catch(logWarning);

    throwIfAborted(this.context.signal);
    const signal = await overlays.showOverlay({
      id,
      macroId: run.macro.id,
      content,
      position,
      closesOnTap,
      onTap,
    });
    if (this.context.signal.aborted) {
      await overlays.hideOverlay(id);
    } else if (lifetime === 'untilRunEnds') {
      run.getResource('overlays', () => new RunOverlays(overlays)).signals.set(id, signal);
    } else if (lifetime === 'duration') {
      platform.clock
        .sleep(durationSeconds * 1000, signal)
        .then(() => overlays.hideOverlay(id))
        .catch((error: unknown) => signal.aborted || logWarning(error));
    }
    if (content.kind !== 'highlight') {
      lastOverlayIds.set(run.macro.id, id);
    }
    return { id, signal };
  }

  /** Resolves when the countdown has started. Its `completion` is false when it was closed early. */
  async showCountdown(
    request: OverlayRequest,
    totalSeconds: number,
  ): Promise<{ completion: Promise<boolean> }> {
    const { overlays, platform } = this.services;
    const { id, signal } = await this.showOverlay(request);
    const endMs = platform.clock.getElapsedMs() + totalSeconds * 1000;
    const getRemainingMs = (): number => endMs - platform.clock.getElapsedMs();

    async function countDown(): Promise<boolean> {
      while (getRemainingMs() > 0) {
        const remainingSeconds = Math.ceil(getRemainingMs() / 1000);
        const content = overlays.findOverlay(id)?.content;
        if (content?.kind === 'panel') {
          await overlays.setContent(id, {
            ...content,
            remainingSeconds,
            percent: (remainingSeconds / totalSeconds) * 100,
          });
        }
        await platform.clock.sleep(
          Math.max(getRemainingMs() - (remainingSeconds - 1) * 1000, 0),
          signal,
        );
      }
      await overlays.hideOverlay(id);
      return true;
    }
    return {
      completion: countDown().catch((error: unknown) =>
        signal.aborted ? false : Promise.reject(error),
      ),
    };
  }

  /** On a button, title is the label. */
  async updateOverlay(
    overlayName: string | undefined,
    changes: Partial<Pick<PanelContent, 'title' | 'text' | 'percent'>>,
  ): Promise<void> {
    const { id, content } = this.getOverlay(overlayName);
    const label = changes.title;
    if (content.kind === 'panel') {
      await this.services.overlays.setContent(id, { ...content, ...changes });
    } else if (content.kind === 'button' && label !== undefined) {
      await this.services.overlays.setContent(id, { ...content, label });
    } else {
      throw new UserError('overlay.error.notUpdatable');
    }
  }

  moveOverlay(overlayName: string | undefined, position: OverlayPosition): Promise<void> {
    return this.services.windows.moveWindow(this.getOverlay(overlayName).id, position);
  }

  async hideOverlays(
    target: 'one' | 'macro' | 'all',
    overlayName: string | undefined,
  ): Promise<void> {
    const { overlays } = this.services;
    const isTarget = ({ id, macroId }: MacroOverlay): boolean =>
      target === 'all' ||
      (target === 'macro'
        ? macroId === this.context.run.macro.id
        : id === this.getOverlayId(overlayName));
    await Promise.all(
      overlays
        .listOverlays()
        .filter(isTarget)
        .map(({ id }) => overlays.hideOverlay(id)),
    );
  }

  /** Returns the tapped label. A tap earlier in this run counts, so that none is lost between steps. */
  async waitForTap(overlayName: string | undefined, timeoutSeconds: number): Promise<string> {
    const { overlays, platform } = this.services;
    const { clock, signal, run } = this.context;
    const id = this.getOverlayId(overlayName);
    const waitForEvent = async (waitSignal: AbortSignal): Promise<OverlayEvent> => {
      const tap = overlays.takePendingTap(id);
      if (tap && tap.epochMs >= Date.parse(run.record.startedAt)) {
        return { overlayId: id, tap };
      }
      this.getOverlay(overlayName);
      return waitForSubscription(waitSignal, (accept) =>
        overlays.subscribeToEvents((event) => {
          if (event.overlayId === id) {
            overlays.takePendingTap(id);
            accept(event);
          }
        }),
      );
    };
    const event = await clock.waitIdle(() =>
      runWithTimeout(platform.clock, signal, timeoutSeconds * 1000, waitForEvent),
    );
    if (!event?.tap) {
      throw createRefusalError(event ? 'cancelled' : 'timeout');
    }
    return event.tap.label;
  }

  private getOverlayId(overlayName: string | undefined): string {
    return overlayName === undefined
      ? (this.services.lastOverlayIds.get(this.context.run.macro.id) ?? '')
      : `named.${overlayName.trim().toLowerCase()}`;
  }

  private getOverlay(overlayName: string | undefined): MacroOverlay {
    const overlay = this.services.overlays.findOverlay(this.getOverlayId(overlayName));
    if (!overlay) {
      const key = overlayName === undefined ? 'overlay.error.noneShown' : 'overlay.error.notShown';
      throw new UserError(key, { name: overlayName ?? '' }, { reason: 'notShown' });
    }
    return overlay;
  }

  private async resolveMacroId(macroReference: string | undefined): Promise<string | undefined> {
    if (macroReference === undefined) {
      return undefined;
    }
    const macro = await this.services.macroRepository.findMacro(macroReference);
    if (!macro) {
      throw new UserError('error.macroNotFound', { name: macroReference });
    }
    return macro.id;
  }

  private async startMacro(macroId: string | undefined, label: string): Promise<void> {
    if (macroId === undefined) {
      return;
    }
    const { macroRepository, runs, platform } = this.services;
    const macro = await macroRepository.findMacro(macroId);
    if (macro?.enabled) {
      const causeDetail = translate('overlay.startedByTap', { label });
      runs.startRun({ macro, cause: 'manual', causeDetail, triggerData: { label } });
    } else {
      const message = macro
        ? translate('error.macroDisabled', { name: macro.name })
        : translate('overlay.error.macroDeleted');
      await platform.overlayWindows.showSystemToast(message, true);
    }
  }
}
