import type { Macro, Outlet } from '../macro/macro';
import type { BackendName, FinalRunStatus, Run } from '../macro/run';
import type { Value, ValueObject } from '../macro/values/value';
import type { RandomSource } from '../platform/core';
import type { StepFailure } from './control-flow';
import type { VariableScope } from './variables/variable-scope';

/** Time as a step sees it. Every wait ends on Stop, and in a dry run delays pass virtually. */
export interface StepClock {
  getEpochMs(): number;
  getElapsedMs(): number;
  getTimeZone(): string;
  /** A delay over 30 s is an idle wait. */
  sleep(durationMs: number): Promise<void>;
  /** Releases the wake lock and the run's resources while wait is pending. For event waits. */
  waitIdle<Result>(wait: () => Promise<Result>): Promise<Result>;
  /** Lets the UI and Stop in when they are due. Await it regularly in a long computation. */
  yieldControl(): Promise<void>;
}

export interface StepLog {
  /** Adds a line to the step's log entry. Secrets are redacted. */
  addMessage(message: string): void;
  /** Shows text in the live log while the step runs. It is not kept. */
  setProgress(text: string): void;
}

export interface LoopOptions {
  maxIterations: number;
  /** The number of iterations, when it is known in advance. */
  iterationCount?: number;
  /** The first iteration, counted from 1. A failed run can resume a loop that sets it. */
  startIndex?: number;
  /** Returns the fields that `loop` has besides `index` and `count`, or undefined to end. */
  getIteration(index: number): ValueObject | undefined | Promise<ValueObject | undefined>;
}

export interface Flow {
  hasBlock(outlet: Outlet): boolean;
  /** contextValues are readable by name inside the block. */
  runBlock(outlet: Outlet, contextValues?: ValueObject): Promise<void>;
  /** Returns a failure inside the block instead of throwing it. Stop passes through. */
  tryBlock(outlet: Outlet, contextValues?: ValueObject): Promise<StepFailure | undefined>;
  /** Returns false when timeoutMs interrupted the block. */
  runBlockWithTimeout(outlet: Outlet, timeoutMs: number): Promise<boolean>;
  /** Runs the loop block and returns the number of iterations started. */
  runLoop(options: LoopOptions): Promise<number>;
  /** Runs a macro as a frame of this run, with inputs as its locals, and returns its result. */
  callMacro(macroReference: string, inputs: ValueObject): Promise<Value>;
  breakLoop(): never;
  continueLoop(): never;
  returnValue(value: Value): never;
  endRun(status: FinalRunStatus, message: string): never;
}

/** State that an effect keeps for the length of a run, such as the screen mutex. */
export interface RunResource {
  /** Called when an idle wait or a debugger pause starts. */
  suspend?(): void;
  release(): void | Promise<void>;
}

export interface RunContext {
  readonly record: Readonly<Run>;
  /** Unlike that of record, it is not redacted. */
  readonly triggerData: ValueObject;
  /** The macro that the run started with. */
  readonly macro: Macro;
  /** The run is a "Test this step" or a live preview, and its macro may be unsaved. */
  readonly isTransient: boolean;
  /** Returns the run's resource for key, and creates it on first use. */
  getResource<Resource extends RunResource>(key: string, createResource: () => Resource): Resource;
  setBackend(backend: BackendName): void;
  /** From now on, value is redacted from everything that the run logs or shows. */
  registerSecret(value: string): void;
  listSecrets(): string[];
  redactText(text: string): string;
}

/** What every step receives, in addition to the services of its declared effects. */
export interface StepContext {
  /** The macro that holds the step; it differs from run.macro inside a called macro. */
  macroId: string;
  stepId: string;
  variables: VariableScope;
  clock: StepClock;
  random: RandomSource;
  /** Aborts on Stop and on the timeout of an enclosing block. */
  signal: AbortSignal;
  log: StepLog;
  flow: Flow;
  run: RunContext;
}
