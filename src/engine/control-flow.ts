import type { FinalRunStatus, LoopPosition, StepSummary } from '../macro/run';
import type { Value, ValueObject } from '../macro/values/value';

export type Jump =
  | { type: 'break' | 'continue' | 'abort' }
  | { type: 'return'; value: Value }
  | { type: 'end'; status: FinalRunStatus; message: string };

/** Unwinds enclosing blocks. It is no Error: it needs no stack trace and no handler may catch it. */
export class JumpSignal {
  constructor(readonly jump: Jump) {}
}

export function isJump<Type extends Jump['type']>(
  error: unknown,
  type: Type,
): error is JumpSignal & { jump: { type: Type } } {
  return error instanceof JumpSignal && error.jump.type === type;
}

/** A failure that its step did not handle, on its way to a catching block or the end of the run. */
export class StepFailure {
  loopPosition: LoopPosition | null = null;

  constructor(
    readonly message: string,
    readonly step: StepSummary,
    readonly fields: ValueObject,
  ) {}

  /** The context values of a block that handles this failure. */
  getContextValues(): ValueObject {
    return { error: { ...this.fields, message: this.message, stepNumber: this.step.stepNumber } };
  }
}

/** Realm-independent, unlike instanceof. */
export function isPromise<Result>(value: Result | Promise<Result>): value is Promise<Result> {
  return typeof (value as Promise<Result> | null | undefined)?.then === 'function';
}
