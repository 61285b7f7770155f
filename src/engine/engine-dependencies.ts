import type { Macro, StepParams } from '../macro/macro';
import type { Run } from '../macro/run';
import type { Clock, RandomSource } from '../platform/core';
import type { ActionDefinition, ActionRegistry, EffectProvider } from './action-definition';
import type { LogBatch } from './run-log-writer';
import type { RunContext } from './step-context';
import type { GlobalVariables } from './variables/global-variables';

export interface RunStore {
  /** Inserts or updates run, together with a batch of its log, in one transaction. */
  saveRun(run: Run, batch: LogBatch): Promise<void>;
}

export interface EngineDependencies {
  registry: ActionRegistry;
  effectProviders: Readonly<Record<string, EffectProvider>>;
  clock: Clock;
  random: RandomSource;
  globals: GlobalVariables;
  runStore: RunStore;
  /** Finds a macro by id or by name. */
  findMacro(macroReference: string): Promise<Macro | null>;
  /** Reads the user's `{{secret.name}}` value. */
  findSecret(name: string): Promise<string | null>;
  /** Rejects with a UserError when a real step lacks a permission. */
  checkRequirements(
    action: ActionDefinition,
    completeParams: StepParams,
    run: RunContext,
  ): Promise<void>;
  /** Awaited before the first step of a run. A rejection fails the run. */
  prepareRun(run: Run): Promise<void>;
}
