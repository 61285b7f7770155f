import type { StepContext } from '../engine/step-context';
import { translate } from '../i18n/i18n';
import { UserError } from '../i18n/user-error';
import type { Macro } from '../macro/macro';
import type { Value, ValueObject } from '../macro/values/value';
import { copyValue } from '../macro/values/value-copy';
import { DocumentCollection } from '../storage/document-collection';
import type { MacroSummary } from '../storage/macro-repository';
import type { RunSummary } from '../storage/run-repository';
import type { CoreServices } from './core-services';
import type { Feature } from './feature';

/** Ends macros that start each other without end. */
const MAX_STARTS_PER_MINUTE = 120;

/** Each macroReference is an id or a name. */
export interface MacroControlEffects {
  macroControl: {
    startMacro(macroReference: string, inputs: ValueObject): Promise<void>;
    stopMacro(macroReference: string): Promise<void>;
    setMacroEnabled(macroReference: string, isEnabled: boolean): Promise<void>;
  };
  macroReader: {
    listMacros(): Promise<MacroSummary[]>;
    isMacroRunning(macroReference: string): Promise<boolean>;
    findLastRun(macroReference: string): Promise<RunSummary | null>;
  };
  /** A value that one step keeps between runs. It is deleted with its macro. */
  stepState: {
    loadState(): Promise<Value>;
    saveState(state: Value): Promise<void>;
  };
}

export type MacroControlFeature = Feature<MacroControlEffects>;

export function createMacroControlFeature({
  platform,
  macroRepository,
  runRepository,
  runs,
}: CoreServices): MacroControlFeature {
  const stepStates = new DocumentCollection<Value>(platform.database, 'stepStates');
  const recentStartTimes = new Map<string, number[]>();

  async function getMacro(macroReference: string): Promise<Macro> {
    const macro = await macroRepository.findMacro(macroReference);
    if (!macro) {
      throw new UserError('error.macroNotFound', { name: macroReference });
    }
    return macro;
  }

  function countStart({ id, name }: Macro): void {
    const nowMs = platform.clock.getElapsedMs();
    const startTimes = (recentStartTimes.get(id) ?? []).filter(
      (startMs) => nowMs - startMs < 60_000,
    );
    if (startTimes.length >= MAX_STARTS_PER_MINUTE) {
      throw new UserError('error.startedTooOften', { name, limit: MAX_STARTS_PER_MINUTE });
    }
    recentStartTimes.set(id, [...startTimes, nowMs]);
  }

  function createMacroControl({ run }: StepContext): MacroControlEffects['macroControl'] {
    return {
      async startMacro(macroReference, inputs) {
        const macro = await getMacro(macroReference);
        if (!macro.enabled) {
          throw new UserError('error.macroDisabled', { name: macro.name });
        }
        countStart(macro);
        const causeDetail = translate('log.startedByMacro', { name: run.macro.name });
        if (
          runs.startRun({
            macro,
            cause: 'macro',
            causeDetail,
            inputs: copyValue(inputs),
            secrets: run.listSecrets(),
          }).isDropped
        ) {
          throw new UserError('error.macroQueueFull', { name: macro.name });
        }
      },
      stopMacro: async (macroReference) => runs.stopMacro((await getMacro(macroReference)).id),
      setMacroEnabled: async (macroReference, isEnabled) =>
        macroRepository.setEnabled((await getMacro(macroReference)).id, isEnabled),
    };
  }

  const macroReader: MacroControlEffects['macroReader'] = {
    listMacros: () => macroRepository.listSummaries(),
    async isMacroRunning(macroReference) {
      const { id } = await getMacro(macroReference);
      return runs.activeRuns
        .getState()
        .runs.some(({ run }) => run.macroId === id && run.mode !== 'dry');
    },
    findLastRun: async (macroReference) =>
      runRepository.findLastRun((await getMacro(macroReference)).id),
  };

  function createStepState({
    macroId,
    stepId,
    run,
  }: StepContext): MacroControlEffects['stepState'] {
    return {
      loadState: () => stepStates.findDocument(stepId),
      // "Test this step" must not use up the state of real runs, and its macro may be unsaved.
      saveState: async (state) =>
        run.isTransient ? undefined : stepStates.saveDocument(stepId, state, { macroId }),
    };
  }

  return {
    effects: {
      macroControl: { createService: createMacroControl },
      macroReader: { isReadOnly: true, createService: () => macroReader },
      stepState: { createService: createStepState },
    },
  };
}
