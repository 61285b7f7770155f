import { translate } from '../i18n/i18n';
import { getErrorMessage, UserError } from '../i18n/user-error';
import type { RunStepLog } from '../macro/run';
import type { Value, ValueObject } from '../macro/values/value';
import { isPromise, JumpSignal, StepFailure } from './control-flow';
import { describeSimulation, getMockResult } from './dry-run';
import type { Frame } from './frame';
import { throwIfAborted } from './run-session';
import type { StepContext } from './step-context';
import { StepFlow } from './step-flow';
import {
  compileStep,
  getErrorPolicy,
  getStepSummary,
  type CompiledStep,
  type PlannedStep,
} from './step-plan';

/**
 * A promise only when something was asynchronous. Most steps are synchronous, and on Hermes an
 * await costs more than such a step.
 */
type Pending = Promise<void> | undefined;

export function executeSequence(frame: Frame, steps: PlannedStep[]): Pending {
  for (let index = 0; index < steps.length; index++) {
    const pending = enterStep(frame, steps[index]!);
    if (pending) {
      return continueSequence(pending, frame, steps, index + 1);
    }
  }
  return undefined;
}

async function continueSequence(
  pending: Promise<void>,
  frame: Frame,
  steps: PlannedStep[],
  startIndex: number,
): Promise<void> {
  await pending;
  for (let index = startIndex; index < steps.length; index++) {
    const pendingStep = enterStep(frame, steps[index]!);
    if (pendingStep) {
      await pendingStep;
    }
  }
}

function enterStep(frame: Frame, planned: PlannedStep): Pending {
  const { session } = frame;
  throwIfAborted(frame.signal);
  session.currentStep = getStepSummary(planned);
  if (
    !planned.step.disabled &&
    session.debugSession?.enterStep(planned.step, frame.variables, frame.callStack.length)
  ) {
    return pauseRun(frame, planned).then(() => executeStep(frame, planned));
  }
  if (session.isYieldDue()) {
    return frame.clock.yieldControl().then(() => executeStep(frame, planned));
  }
  return executeStep(frame, planned);
}

async function pauseRun(
  { session, callStack, signal }: Frame,
  planned: PlannedStep,
): Promise<void> {
  session.updateRecord({ status: 'paused' });
  await session.waitIdle(async () =>
    session.debugSession?.waitForResume({ step: getStepSummary(planned), callStack }, signal),
  );
  session.updateRecord({ status: 'running' });
  session.readClock();
  throwIfAborted(signal);
}

function executeStep(frame: Frame, planned: PlannedStep): Pending {
  const { session } = frame;
  const entry: RunStepLog = {
    entryIndex: session.log.entryCount,
    step: getStepSummary(planned),
    depth: frame.depth,
    iterationIndex: frame.iterationIndex,
    startedAtMs: session.elapsedMs + session.epochOffsetMs,
    durationMs: 0,
    result: 'running',
    message: '',
    changes: [],
  };
  session.log.appendEntry(entry);
  const flow = new StepFlow(frame, planned, entry, executeSequence);
  if (planned.step.disabled) {
    flow.addMessage(translate('log.disabled'));
    finishEntry(flow, 'skipped');
    return undefined;
  }
  let result: unknown;
  try {
    const compiled = (planned.compiled ??= compileStep(planned));
    const needsPreparation =
      compiled.action.effects.length +
        compiled.secretReferences.length +
        compiled.secretParamNames.length >
      0;
    result = needsPreparation
      ? prepareAndInvoke(flow, compiled)
      : compiled.action.executeStep(compiled.resolveParams(frame.variables), createContext(flow));
  } catch (error) {
    return handleError(flow, error);
  }
  if (!isPromise(result)) {
    return completeStep(flow, result);
  }
  if (!flow.isInNestedSteps) {
    session.publishState();
  }
  return rejectOnAbort(result, flow).then(
    (value) => completeStep(flow, value),
    (error: unknown) => handleError(flow, error),
  );
}

function createContext(flow: StepFlow): StepContext {
  const { session, variables, clock, signal, plan } = flow.frame;
  return {
    macroId: plan.macro.id,
    stepId: flow.planned.step.id,
    variables,
    clock,
    signal,
    random: session.dependencies.random,
    log: flow,
    flow,
    run: session,
  };
}

async function loadSecrets({ session, variables }: Frame, references: string[]): Promise<void> {
  for (const reference of references.filter((name) => !variables.contextValues.has(name))) {
    const secret = await session.dependencies.findSecret(reference.slice('secret.'.length));
    if (secret !== null) {
      session.registerSecret(secret);
      variables.contextValues.set(reference, secret);
    }
  }
}

/** Invokes a step that has secrets or effects. This is the only place that hands out services. */
async function prepareAndInvoke(flow: StepFlow, compiled: CompiledStep): Promise<unknown> {
  const { frame } = flow;
  const { session } = frame;
  const { action } = compiled;
  const { effectProviders, checkRequirements } = session.dependencies;
  const context = createContext(flow);
  await loadSecrets(frame, compiled.secretReferences);
  const params = compiled.resolveParams(frame.variables);
  compiled.secretParamNames.forEach((name) => session.registerSecret(String(params[name] ?? '')));
  if (action.effects.some((effect) => !effectProviders[effect]?.isReadOnly)) {
    if (session.isDry) {
      return simulateStep(flow, describeSimulation(compiled, frame.variables));
    }
    await session.flush();
  }
  await checkRequirements(action, compiled.completeParams, session);
  throwIfAborted(context.signal);
  const services = action.effects.map((effect) => [
    effect,
    effectProviders[effect]?.createService(context),
  ]);
  return action.executeStep(params, { ...context, ...Object.fromEntries(services) });
}

async function simulateStep(flow: StepFlow, message: string): Promise<Value> {
  const compiled = flow.planned.compiled!;
  const { action, assignedNames, completeParams } = compiled;
  const { variables } = flow.frame;
  const mock = getMockResult(compiled);
  flow.isSimulated = flow.frame.hasSimulatedStep = true;
  flow.addMessage(message);
  assignedNames.forEach((name) => variables.setValue(name, variables.findValue(name) ?? mock));
  for (const [name, value] of Object.entries(action.getMockVariables?.(completeParams) ?? {})) {
    variables.setValue(name, value, 'local');
  }
  if (action.outlets?.includes('loop')) {
    await flow.runLoop({ maxIterations: 1, getIteration: () => ({ item: mock }) });
  }
  return mock;
}

/** Makes Stop immediate even when the action ignores its signal. */
function rejectOnAbort(result: Promise<unknown>, flow: StepFlow): Promise<unknown> {
  const { signal } = flow;
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => {
      if (!flow.isInNestedSteps) {
        reject(new JumpSignal({ type: 'abort' }));
      }
    };
    signal.addEventListener('abort', handleAbort);
    void result
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
    if (signal.aborted) {
      handleAbort();
    }
  });
}

function finishEntry(flow: StepFlow, result: RunStepLog['result']): void {
  const { entry, frame } = flow;
  const { session } = frame;
  flow.clearProgress();
  entry.result = result;
  entry.durationMs = Math.round(session.readClock() + session.epochOffsetMs - entry.startedAtMs);
  entry.changes = frame.variables.takeChanges();
  frame.mocks?.recordChanges(entry.changes, flow.dependsOnMock());
  session.log.markRevised(entry);
}

function completeStep(flow: StepFlow, result: unknown): Pending {
  const { action, outputName } = flow.planned.compiled!;
  try {
    if (outputName !== undefined) {
      flow.frame.variables.setValue(outputName, (result ?? null) as Value);
    }
  } catch (error) {
    return handleError(flow, error);
  }
  if (!action.isCondition) {
    finishEntry(flow, 'ok');
    return undefined;
  }
  const outlet = result ? 'then' : 'else';
  flow.addMessage(flow.frame.session.conditionMessages[outlet]);
  finishEntry(flow, 'ok');
  return flow.hasBlock(outlet) ? flow.runBlock(outlet) : undefined;
}

function handleError(flow: StepFlow, error: unknown): Pending {
  const { frame, planned } = flow;
  if (frame.signal.aborted) {
    flow.addMessage(translate('log.stopped'));
    finishEntry(flow, 'skipped');
    throw new JumpSignal({ type: 'abort' });
  }
  if (error instanceof JumpSignal || error instanceof StepFailure) {
    // A jump, or the failure of a nested step, to which this step's error policy does not apply.
    finishEntry(flow, error instanceof StepFailure ? 'fail' : 'ok');
    throw error;
  }
  if (
    planned.compiled &&
    !flow.isSimulated &&
    frame.mocks?.isCausedByMock(error, planned.compiled)
  ) {
    return simulateStep(flow, translate('log.dependsOnSimulation')).then(
      (mock) => completeStep(flow, mock),
      (nestedError: unknown) => handleError(flow, nestedError),
    );
  }
  const fields = error instanceof UserError ? (error.fields as ValueObject) : {};
  const failure = new StepFailure(
    frame.session.redactText(getErrorMessage(error)),
    getStepSummary(planned),
    fields,
  );
  flow.addMessage(failure.message);
  finishEntry(flow, 'fail');
  const errorPolicy = getErrorPolicy(planned);
  if (errorPolicy === 'fail') {
    throw failure;
  }
  return errorPolicy === 'else' ? flow.runBlock('else', failure.getContextValues()) : undefined;
}
