import { translate } from '../i18n/i18n';
import { UserError } from '../i18n/user-error';
import { LIMITS } from '../macro/limits';
import type { Outlet } from '../macro/macro';
import type { FinalRunStatus, RunStepLog } from '../macro/run';
import type { Value, ValueObject } from '../macro/values/value';
import { truncateText } from '../macro/values/value-preview';
import { isJump, isPromise, JumpSignal, StepFailure } from './control-flow';
import { Frame } from './frame';
import { throwIfAborted } from './run-session';
import type { Flow, LoopOptions, StepLog } from './step-context';
import { planMacro, type PlannedStep } from './step-plan';

const MAX_MESSAGE_LENGTH = 8_000;

/** Executes the steps of a block. Returns a promise only when one of them was asynchronous. */
export type SequenceExecutor = (frame: Frame, steps: PlannedStep[]) => Promise<void> | undefined;

/** Executes a frame's macro and returns the value of its `returnValue` step. */
export async function executeFrame(
  frame: Frame,
  executeSequence: SequenceExecutor,
): Promise<Value> {
  try {
    await executeSequence(frame, frame.plan.sequence);
    return null;
  } catch (error) {
    if (error instanceof JumpSignal && error.jump.type === 'return') {
      return error.jump.value;
    }
    throw error;
  }
}

/** The `flow` and `log` of one execution of a step. */
export class StepFlow implements Flow, StepLog {
  /** While nested steps execute, they end the step on Stop, in order from the innermost. */
  isInNestedSteps = false;
  /** In a dry run: the step's result is a mock. */
  isSimulated = false;
  /** The frame's signal when the step started. A block with a timeout replaces the frame's. */
  readonly signal: AbortSignal;
  private messageBeforeProgress: string | undefined;

  constructor(
    readonly frame: Frame,
    readonly planned: PlannedStep,
    readonly entry: RunStepLog,
    private readonly executeSequence: SequenceExecutor,
  ) {
    this.signal = frame.signal;
  }

  addMessage(message: string): void {
    const { entry, frame } = this;
    const line = frame.session.redactText(message);
    this.clearProgress();
    entry.message = truncateText(
      entry.message ? `${entry.message}\n${line}` : line,
      MAX_MESSAGE_LENGTH,
    );
    frame.session.log.markRevised(entry);
  }

  setProgress(text: string): void {
    const { entry, frame } = this;
    if (entry.result === 'running') {
      this.messageBeforeProgress ??= entry.message;
      entry.message = frame.session.redactText(text);
      frame.session.publishState();
    }
  }

  clearProgress(): void {
    this.entry.message = this.messageBeforeProgress ?? this.entry.message;
    this.messageBeforeProgress = undefined;
  }

  hasBlock(outlet: Outlet): boolean {
    return this.planned.blocks[outlet].length > 0;
  }

  runBlock(outlet: Outlet, contextValues: ValueObject = {}): Promise<void> {
    return this.enterBlock(contextValues, async () =>
      this.executeSequence(this.frame, this.planned.blocks[outlet]),
    );
  }

  async tryBlock(outlet: Outlet, contextValues?: ValueObject): Promise<StepFailure | undefined> {
    try {
      await this.runBlock(outlet, contextValues);
      return undefined;
    } catch (error) {
      if (error instanceof StepFailure) {
        return error;
      }
      throw error;
    }
  }

  async runBlockWithTimeout(outlet: Outlet, timeoutMs: number): Promise<boolean> {
    const { frame } = this;
    const outerSignal = frame.signal;
    const blockController = new AbortController();
    const timerController = new AbortController();
    const abortBlock = (): void => blockController.abort();
    throwIfAborted(outerSignal);
    outerSignal.addEventListener('abort', abortBlock);
    // The timer rejects only when it is cancelled below.
    frame.session.dependencies.clock
      .sleep(timeoutMs, timerController.signal)
      .then(abortBlock, () => undefined);
    frame.setSignal(blockController.signal);
    try {
      await this.runBlock(outlet);
      return true;
    } catch (error) {
      if (isJump(error, 'abort') && !outerSignal.aborted) {
        return false;
      }
      throw error;
    } finally {
      timerController.abort();
      outerSignal.removeEventListener('abort', abortBlock);
      frame.setSignal(outerSignal);
    }
  }

  runLoop(options: LoopOptions): Promise<number> {
    const firstIndex = this.getFirstIterationIndex(options);
    if ((options.iterationCount ?? 0) - firstIndex >= options.maxIterations) {
      throw new UserError('error.tooManyIterations', { limit: options.maxIterations });
    }
    return this.enterBlock({ loop: null }, () => this.executeIterations(options, firstIndex));
  }

  async callMacro(macroReference: string, inputs: ValueObject): Promise<Value> {
    const { frame } = this;
    const { dependencies } = frame.session;
    const macro = await dependencies.findMacro(macroReference);
    if (!macro) {
      throw new UserError('error.macroNotFound', { name: macroReference });
    }
    if (frame.callStack.length >= LIMITS.callDepth) {
      const names = [...frame.callStack, macro].map(({ name }) => name);
      const chain = names.slice(0, new Set(names).size + 1).join(' → ');
      throw new UserError('error.callsTooDeep', { limit: LIMITS.callDepth, chain });
    }
    const calledFrame = new Frame(
      frame.session,
      planMacro(macro, dependencies.registry),
      inputs,
      frame,
    );
    if (this.dependsOnMock()) {
      Object.keys(inputs).forEach((name) => calledFrame.mocks?.setMock(name, true));
    }
    this.isInNestedSteps = true;
    try {
      return await executeFrame(calledFrame, this.executeSequence);
    } catch (error) {
      // The called macro's failure becomes this step's own, so that its error policy applies.
      throw error instanceof StepFailure
        ? new UserError('error.raised', { message: error.message }, error.fields)
        : error;
    } finally {
      this.isInNestedSteps = false;
      this.isSimulated ||= calledFrame.hasSimulatedStep;
    }
  }

  breakLoop(): never {
    throw this.createLoopJump('break');
  }

  continueLoop(): never {
    throw this.createLoopJump('continue');
  }

  returnValue(value: Value): never {
    throw new JumpSignal({ type: 'return', value });
  }

  endRun(status: FinalRunStatus, message: string): never {
    throw new JumpSignal({ type: 'end', status, message });
  }

  dependsOnMock(): boolean {
    const { compiled } = this.planned;
    return (
      this.isSimulated ||
      (compiled !== undefined && this.frame.mocks?.dependsOnMock(compiled) === true)
    );
  }

  private createLoopJump(type: 'break' | 'continue'): JumpSignal | UserError {
    return this.planned.isInLoop ? new JumpSignal({ type }) : new UserError('error.outsideLoop');
  }

  private getFirstIterationIndex({ startIndex }: LoopOptions): number {
    const { resumePosition } = this.frame.session.request;
    return resumePosition?.stepId === this.planned.step.id
      ? resumePosition.iterationIndex
      : (startIndex ?? 1);
  }

  /** Provides contextValues and one more level of depth while execute is pending. */
  private async enterBlock<Result>(
    contextValues: ValueObject,
    execute: () => Promise<Result>,
  ): Promise<Result> {
    const { frame } = this;
    const values = frame.variables.contextValues;
    const outerValues = Object.keys(contextValues).map((name) => [name, values.get(name)] as const);
    const outerIterationIndex = frame.iterationIndex;
    Object.entries(contextValues).forEach(([name, value]) => values.set(name, value));
    frame.depth++;
    this.isInNestedSteps = true;
    try {
      return await execute();
    } finally {
      this.isInNestedSteps = false;
      frame.session.currentStep = this.entry.step;
      frame.depth--;
      frame.iterationIndex = outerIterationIndex;
      outerValues.forEach(([name, value]) =>
        value === undefined ? values.delete(name) : values.set(name, value),
      );
    }
  }

  private async executeIterations(options: LoopOptions, firstIndex: number): Promise<number> {
    const { frame, planned } = this;
    const { session } = frame;
    for (let index = firstIndex; ; index++) {
      const completedCount = index - firstIndex;
      if (planned.blocks.loop.length === 0) {
        await frame.clock.yieldControl();
      }
      session.currentStep = this.entry.step;
      const iteration = options.getIteration(index);
      const fields = isPromise(iteration) ? await iteration : iteration;
      if (!fields) {
        return completedCount;
      }
      if (completedCount >= options.maxIterations) {
        throw new UserError('error.tooManyIterations', { limit: options.maxIterations });
      }
      fields.index = frame.iterationIndex = index;
      fields.count = options.iterationCount ?? null;
      frame.variables.contextValues.set('loop', fields);
      if (frame.mocks) {
        frame.mocks.setMock('loop', this.dependsOnMock());
        this.recordLoopVariables();
      }
      try {
        const pending = this.executeSequence(frame, planned.blocks.loop);
        if (pending) {
          await pending;
        }
      } catch (error) {
        if (isJump(error, 'break')) {
          return completedCount + 1;
        }
        if (error instanceof StepFailure && options.startIndex !== undefined) {
          error.loopPosition = { stepId: planned.step.id, iterationIndex: index };
        }
        if (!isJump(error, 'continue')) {
          throw error;
        }
      }
      if (session.isDry && this.dependsOnMock()) {
        this.addMessage(translate('log.loopRanOnce'));
        return completedCount + 1;
      }
    }
  }

  /** In a dry run, a loop's item variable is a mock when its list is. */
  private recordLoopVariables(): void {
    const { frame, planned } = this;
    planned.compiled?.assignedNames.forEach((name) =>
      frame.mocks?.setMock(name, this.dependsOnMock()),
    );
  }
}
