import type { AutomationFeature } from '../automation/automation-feature';
import type { DeviceFeature } from '../device/device-feature';
import type { RunHandle } from '../engine/run-request';
import { translate } from '../i18n/i18n';
import { UserError } from '../i18n/user-error';
import type { Trigger } from '../macro/macro';
import type { OverlayFeature } from '../overlay/overlay-feature';
import type { Unsubscribe } from '../platform/core';
import type { CoreServices } from '../runtime/core-services';
import type { Feature } from '../runtime/feature';
import type { ActiveTrigger } from './active-triggers';
import type { Firing, TriggerType } from './trigger-definition';
import { createRefusal, type FireOutcome } from './trigger-dispatcher';
import { createTriggerControl, type TriggerControl } from './trigger-effects';
import { TriggerHealth } from './trigger-health';
import { TriggerSamples } from './trigger-samples';
import { TriggerService } from './trigger-service';

type Dependencies = {
  device: DeviceFeature;
  overlay: OverlayFeature;
  automation: AutomationFeature;
} & Record<string, unknown>;

export interface TriggersEffects {
  triggerControl: TriggerControl;
}

export interface TriggersFeature extends Feature<TriggersEffects> {
  service: TriggerService;
  health: TriggerHealth;
  samples: TriggerSamples;
  /** The valid, enabled triggers of enabled macros, also while triggers are paused. */
  listActiveTriggers(type: TriggerType): Promise<ActiveTrigger[]>;
  /** Applies the pause, the conditions, the cooldown, the rate limit and the deferral. */
  fireTrigger(triggerId: string, firing: Firing): Promise<FireOutcome>;
  /** Runs the macro for real with the trigger's sample, whatever its conditions say. */
  testTrigger(trigger: Trigger): Promise<RunHandle>;
  subscribeToChanges(listener: () => void): Unsubscribe;
}

export function createTriggersFeature(
  core: CoreServices,
  { device, overlay, automation }: Dependencies,
): TriggersFeature {
  const service = new TriggerService(core, device.events, overlay);
  const samples = new TriggerSamples(core);

  return {
    service,
    samples,
    health: new TriggerHealth(core, service, automation),
    effects: {
      triggerControl: { createService: (context) => createTriggerControl(core, service, context) },
    },
    subscribeToChanges: service.subscribeToChanges,
    listActiveTriggers: async (type) =>
      [...(await service.getTriggerSet()).activeTriggers.values()].filter(
        ({ trigger }) => trigger.type === type,
      ),
    async fireTrigger(triggerId, firing) {
      const active = (await service.getTriggerSet()).activeTriggers.get(triggerId);
      if (!active) {
        return createRefusal('inactive', translate('triggers.skip.inactive'));
      }
      return core.settings.getState().areTriggersPaused
        ? createRefusal('paused', translate('triggers.skip.paused'))
        : service.dispatcher.fireTrigger(active, firing);
    },
    async testTrigger(trigger) {
      const macro = await core.macroRepository.findMacro(trigger.macroId);
      if (!macro) {
        throw new UserError('macros.error.deleted');
      }
      const { triggerData } = await samples.loadSample(trigger);
      return core.runs.startRun({
        macro,
        causeDetail: translate('triggers.log.test'),
        triggerData,
      });
    },
    start: () => service.start(),
  };
}
