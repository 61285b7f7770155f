import type { DeviceFeature } from '../device/device-feature';
import { translate } from '../i18n/i18n';
import type { Unsubscribe } from '../platform/core';
import type { CoreServices } from '../runtime/core-services';
import type { Feature } from '../runtime/feature';
import { ChangeNotifier } from '../storage/change-notifier';
import { createEmptyTriggerSet, loadTriggerSet, type ActiveTrigger } from './active-triggers';
import type { Firing, TriggerType } from './trigger-definition';
import { createRefusal, TriggerDispatcher, type FireOutcome } from './trigger-dispatcher';
import { TriggerStates } from './trigger-states';

type Dependencies = { device: DeviceFeature } & Record<string, unknown>;

export type TriggersEffects = object;

export interface TriggersFeature extends Feature<TriggersEffects> {
  /** The valid, enabled triggers of enabled macros, also while triggers are paused. */
  listActiveTriggers(type: TriggerType): Promise<ActiveTrigger[]>;
  /** Applies the pause, the conditions, the cooldown, the rate limit and the deferral. */
  fireTrigger(triggerId: string, firing: Firing): Promise<FireOutcome>;
  subscribeToChanges(listener: () => void): Unsubscribe;
}

export function createTriggersFeature(
  core: CoreServices,
  { device }: Dependencies,
): TriggersFeature {
  const states = new TriggerStates(core.platform.database);
  const dispatcher = new TriggerDispatcher(core, device.events, states);
  const changes = new ChangeNotifier();
  let triggerSet = Promise.resolve(createEmptyTriggerSet());

  function reloadTriggers(): void {
    triggerSet = loadTriggerSet(core);
    changes.notifyListeners();
  }

  return {
    effects: {},
    subscribeToChanges: changes.subscribeToChanges,
    listActiveTriggers: async (type) =>
      [...(await triggerSet).activeTriggers.values()].filter(
        ({ trigger }) => trigger.type === type,
      ),
    async fireTrigger(triggerId, firing) {
      const active = (await triggerSet).activeTriggers.get(triggerId);
      if (!active) {
        return createRefusal('inactive', translate('triggers.skip.inactive'));
      }
      return core.settings.getState().areTriggersPaused
        ? createRefusal('paused', translate('triggers.skip.paused'))
        : dispatcher.fireTrigger(active, firing);
    },
    async start() {
      core.macroRepository.subscribeToChanges(reloadTriggers);
      core.triggerRepository.subscribeToChanges(reloadTriggers);
      reloadTriggers();
      await states.load();
    },
  };
}
