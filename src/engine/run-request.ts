import type { Macro } from '../macro/macro';
import type { LoopPosition, Run, RunLog, StepSummary } from '../macro/run';
import type { Value, ValueObject } from '../macro/values/value';
import type { DebugSession } from './debug-session';

export interface RunRequest {
  /** The run uses this snapshot, so saving the macro later does not change it. */
  macro: Macro;
  /** Default `manual`. */
  cause?: string;
  causeDetail?: string;
  triggerId?: string;
  /** The fields of `{{trigger.*}}`. */
  triggerData?: ValueObject;
  /** Initial local variables. */
  inputs?: ValueObject;
  /** Values in inputs that the run must redact. */
  secrets?: string[];
  isDry?: boolean;
  isDebug?: boolean;
  /** The run is not stored and its macro need not be saved: "Test this step" and live previews. */
  isTransient?: boolean;
  /** That loop starts at that iteration. The steps before the loop run again. */
  resumePosition?: LoopPosition;
}

export interface RunResult {
  run: Run;
  log: RunLog;
  /** The final locals and globals, redacted. */
  variables: ValueObject;
  /** The value of a `returnValue` step, redacted. */
  returnValue: Value;
}

export interface RunHandle {
  runId: string;
  /** True when the macro's queue was full. */
  isDropped: boolean;
  debugSession: DebugSession | null;
  /** Never rejects: a failure is a result. */
  result: Promise<RunResult>;
}

/** A queued, running or paused run, as the UI shows it. */
export interface ActiveRun {
  run: Run;
  macroName: string;
  stepCount: number;
  /** The top-level macro's step that is executing, or a step of a macro that it called. */
  currentStep: StepSummary | null;
  /** The run is in a long delay, an event wait or a debugger pause. */
  isIdle: boolean;
  debugSession: DebugSession | null;
}
