import type { SentencePart } from './sentence';
import type { ValueObject, ValueType } from './values/value';

export type RunMode = 'real' | 'dry' | 'debug';
export type FinalRunStatus = 'ok' | 'failed' | 'stopped';
export type RunStatus = 'queued' | 'running' | 'paused' | FinalRunStatus;

export const BACKEND_NAMES = ['accessibility', 'adb', 'root'] as const;
export type BackendName = (typeof BACKEND_NAMES)[number];

/** A step as it was when it ran, so that its log stays readable after the macro is edited. */
export interface StepSummary {
  macroId: string;
  stepId: string;
  actionType: string;
  /** Counted from 1 in the step list of its macro. */
  stepNumber: number;
  sentence: SentencePart[];
}

/** An iteration of a loop step, counted from 1. */
export interface LoopPosition {
  stepId: string;
  iterationIndex: number;
}

export interface RunFailure {
  step: StepSummary;
  /** The outermost resumable loop that was executing. */
  loopPosition: LoopPosition | null;
  /** The first top-level steps that the failure prevented. */
  remainingSteps: StepSummary[];
  /** The line of the step's script that failed. */
  line?: number;
}

export interface Run {
  id: string;
  macroId: string;
  triggerId: string | null;
  /** `manual`, `macro` or a trigger type. */
  cause: string;
  /** Why the run started, in the user's language: "Notification from Bank". */
  causeDetail: string;
  /** Redacted. */
  triggerData: ValueObject;
  /** The initial local variables, without those that held a secret. */
  inputs: ValueObject;
  mode: RunMode;
  status: RunStatus;
  /** Set when the run never started: its queue was full, or a condition of its trigger failed. */
  refusal: 'dropped' | 'skipped' | null;
  /** The error of a failed run, or the reason for a stop or a refusal. */
  message: string;
  failure: RunFailure | null;
  startedAt: string;
  endedAt: string | null;
  backend: BackendName | 'none';
}

export interface VariableChange {
  name: string;
  /** null: the variable was deleted. */
  type: ValueType | null;
  preview: string;
  isGlobal: boolean;
}

export interface RunStepLog {
  /** Counted from 0 over all entries of the run, omitted ones included. */
  entryIndex: number;
  step: StepSummary;
  /** Number of enclosing blocks and macro calls. */
  depth: number;
  /** Iteration of the innermost enclosing loop, counted from 1; 0 outside loops. */
  iterationIndex: number;
  startedAtMs: number;
  durationMs: number;
  result: 'running' | 'ok' | 'fail' | 'skipped';
  message: string;
  changes: VariableChange[];
}

/** What replaces the entries between the first and the last ones of a long log. */
export interface LogOmission {
  omittedCount: number;
  /** The last change of each variable within the omitted entries. */
  checkpoint: VariableChange[];
}

export interface RunLog extends LogOmission {
  entries: RunStepLog[];
}
