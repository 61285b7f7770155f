import type { StepContext } from '../engine/step-context';
import { UserError } from '../i18n/user-error';
import type { Trigger } from '../macro/macro';
import type { CoreServices } from '../runtime/core-services';
import type { MacroSummary } from '../storage/macro-repository';
import type { ScheduledMacro } from './scheduled-macros';
import type { TriggerType } from './trigger-definition';
import type { TriggerService } from './trigger-service';

/** Each macroReference is an id or a name. */
export interface TriggerControl {
  scheduleMacro(
    macroReference: string,
    entry: Omit<ScheduledMacro, 'macroId' | 'callerName'>,
  ): Promise<void>;
  /** Without a name, it cancels all of the macro's planned runs. Returns their count. */
  cancelScheduledMacro(macroReference: string, name?: string): Promise<number>;
  /** position counts from 1 among the triggers of that type. Returns how many matched. */
  setTriggersEnabled(
    macroReference: string,
    selection: { type: TriggerType | 'all'; position?: number },
    isEnabled: boolean,
  ): Promise<number>;
}

export function createTriggerControl(
  core: CoreServices,
  service: TriggerService,
  { run }: StepContext,
): TriggerControl {
  async function getMacro(macroReference: string): Promise<MacroSummary> {
    const macro = await core.macroRepository.findSummary(macroReference);
    if (!macro) {
      throw new UserError('error.macroNotFound', { name: macroReference });
    }
    return macro;
  }

  return {
    async scheduleMacro(macroReference, entry) {
      const macro = await getMacro(macroReference);
      const inputsJson = JSON.stringify(entry.inputs);
      // The inputs wait in the database, which must hold no secret.
      if (
        run.listSecrets().some((secret) => inputsJson.includes(JSON.stringify(secret).slice(1, -1)))
      ) {
        throw new UserError('triggers.error.secretInput');
      }
      await service.scheduledMacros.saveEntry({
        ...entry,
        macroId: macro.id,
        callerName: run.macro.name,
      });
      await service.requestUpdate();
    },
    async cancelScheduledMacro(macroReference, name) {
      const { id } = await getMacro(macroReference);
      const entries = await service.scheduledMacros.deleteEntries(
        (entry) => entry.macroId === id && (name === undefined || entry.name === name),
      );
      await service.requestUpdate();
      return entries.length;
    },
    async setTriggersEnabled(macroReference, { type, position }, isEnabled) {
      const macro = await getMacro(macroReference);
      const triggers: Trigger[] = (await core.triggerRepository.listTriggers(macro.id))
        .filter((trigger) => type === 'all' || trigger.type === type)
        .filter((_trigger, index) => position === undefined || index + 1 === position);
      if (triggers.length === 0) {
        throw new UserError('triggers.error.noSuchTrigger', { name: macro.name });
      }
      await Promise.all(
        triggers.map((trigger) =>
          core.triggerRepository.saveTrigger({ ...trigger, enabled: isEnabled }),
        ),
      );
      await service.getTriggerSet();
      return triggers.length;
    },
  };
}
