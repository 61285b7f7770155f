import { getErrorMessage } from '../i18n/user-error';
import type { Run } from '../macro/run';
import type { Value, ValueObject } from '../macro/values/value';
import { JumpSignal, StepFailure } from './control-flow';
import { Frame } from './frame';
import { executeSequence } from './interpreter';
import type { RunResult } from './run-request';
import { throwIfAborted, type RunSession } from './run-session';
import { executeFrame } from './step-flow';
import { getStepSummary, planMacro } from './step-plan';

const MAX_REMAINING_STEP_COUNT = 10;

type Outcome = Pick<Run, 'status'> & Partial<Pick<Run, 'message' | 'failure' | 'refusal'>>;

function getOutcome(error: unknown, session: RunSession, frame: Frame | undefined): Outcome {
  if (error instanceof JumpSignal) {
    const { jump } = error;
    return jump.type === 'end'
      ? { status: jump.status, message: session.redactText(jump.message) }
      : { status: 'stopped' };
  }
  if (error instanceof StepFailure && frame) {
    const { step, loopPosition, message, fields } = error;
    const remainingSteps = frame.plan.sequence
      .filter(({ stepNumber }) => stepNumber > step.stepNumber)
      .slice(0, MAX_REMAINING_STEP_COUNT)
      .map(getStepSummary);
    const line = typeof fields.line === 'number' ? fields.line : undefined;
    return { status: 'failed', message, failure: { step, loopPosition, remainingSteps, line } };
  }
  return { status: 'failed', message: session.redactText(getErrorMessage(error)) };
}

/** Ends and stores a run. A run whose log or globals cannot be stored is reported as failed. */
export async function finishRun(session: RunSession, outcome: Outcome): Promise<RunResult> {
  await session.releaseResources();
  session.record = { ...session.record, ...outcome, endedAt: session.getIsoTime() };
  try {
    await session.flush();
  } catch (error) {
    session.record = { ...session.record, status: 'failed', message: getErrorMessage(error) };
  }
  return { run: session.record, log: session.log.getLog(), variables: {}, returnValue: null };
}

/** Executes a run from its first step to its stored result. Never rejects. */
export async function executeRun(session: RunSession): Promise<RunResult> {
  const { request, dependencies, redactor } = session;
  let frame: Frame | undefined;
  let returnValue: Value = null;
  let outcome: Outcome = { status: 'ok' };
  try {
    session.updateRecord({ status: 'running', startedAt: session.getIsoTime() });
    await Promise.all([dependencies.prepareRun(session.record), session.flush()]);
    throwIfAborted(session.abortController.signal);
    session.startClock();
    frame = new Frame(
      session,
      planMacro(request.macro, dependencies.registry),
      request.inputs ?? {},
    );
    returnValue = await executeFrame(frame, executeSequence);
  } catch (error) {
    outcome = getOutcome(error, session, frame);
  }
  return {
    ...(await finishRun(session, outcome)),
    variables: redactor.redactValue(frame?.variables.getAllValues() ?? {}) as ValueObject,
    returnValue: redactor.redactValue(returnValue),
  };
}
