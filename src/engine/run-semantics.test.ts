import { systemClock, VirtualClock } from '../../dev/stand-ins/core/clocks';
import { buildStep, createTestRuntime } from '../../test/support/test-runtime';
import { buildVariableSnapshot } from './run-log-writer';

const setVariable = (variableName, value, options = {}) =>
  buildStep('setVariable', { variableName, value, ...options });
const increment = (variableName) => buildStep('incrementVariable', { variableName });
const wait = (durationSeconds) => buildStep('waitForDuration', { durationSeconds });
const repeat = (iterationCount, loop) => buildStep('repeatSteps', { iterationCount }, { loop });
const failingStep = (params, blocks) =>
  buildStep('writeLog', { message: '{{missing}}', ...params }, blocks);

async function waitUntil(isReached) {
  while (!isReached()) {
    await systemClock.sleep(0);
  }
}

describe('failure', () => {
  test('an unhandled failure names its step and the steps it prevented', async () => {
    const { run } = await (await createTestRuntime()).runSteps([wait(1), failingStep(), wait(2)]);
    expect(run).toMatchObject({
      status: 'failed',
      failure: { step: { stepNumber: 2 }, remainingSteps: [{ stepNumber: 3 }] },
    });
  });

  test('onError continue logs the failure and goes on', async () => {
    const { run, log } = await (
      await createTestRuntime()
    ).runSteps([failingStep({ onError: 'continue' }), wait(1)]);
    expect([run.status, ...log.entries.map(({ result }) => result)]).toEqual(['ok', 'fail', 'ok']);
  });

  test('an else block implies onError else and reads error.message', async () => {
    const { variables } = await (
      await createTestRuntime()
    ).runSteps([failingStep({}, { else: [setVariable('reason', '{{error.message}}')] })]);
    expect(variables.reason).toContain('“missing”');
  });

  test('the error policy of a loop does not catch a failure of its steps', async () => {
    const { run } = await (
      await createTestRuntime()
    ).runSteps([buildStep('repeatSteps', { onError: 'continue' }, { loop: [failingStep()] })]);
    expect(run.status).toBe('failed');
  });

  test('an invalid parameter is named by its label', async () => {
    const { run } = await (await createTestRuntime()).runSteps([wait('soon')]);
    expect(run.message).toBe('How long: “soon” is not a number.');
  });

  test('a disabled step is skipped, even with an unknown action', async () => {
    const { run, log } = await (
      await createTestRuntime()
    ).runSteps([{ actionType: 'fromTheFuture', disabled: true }]);
    expect([run.status, log.entries[0].result]).toEqual(['ok', 'skipped']);
  });

  test('a failed loop resumes at the item that failed', async () => {
    const { runtime, saveMacro } = await createTestRuntime();
    const loop = [buildStep('incrementVariable', { variableName: 'sum', amount: '{{item}}' })];
    const macro = await saveMacro([buildStep('repeatForEach', { items: '{{items}}' }, { loop })]);
    const { run } = await runtime.runs.startRun({ macro, inputs: { items: [1, 'x', 100] } }).result;
    const { variables } = await runtime.runs.startRun({
      macro,
      inputs: { items: [1, 10, 100] },
      resumePosition: run.failure.loopPosition,
    }).result;
    expect(variables.sum).toBe(110);
  });
});

describe('variables', () => {
  test('a write goes to an existing global, which survives a restart', async () => {
    const { runSteps, environment } = await createTestRuntime();
    await runSteps([setVariable('total', 1, { target: 'global' })]);
    await runSteps([increment('total'), increment('local')]);
    const { store } = (await createTestRuntime({ database: environment.database })).runtime.globals;
    expect([store.findValue('total'), store.findValue('local')]).toEqual([2, undefined]);
  });

  test('a local hides a global of the same name', async () => {
    const { runSteps, runtime } = await createTestRuntime();
    runtime.globals.store.setValue('total', 1);
    const { variables } = await runSteps([increment('total')], { inputs: { total: 10 } });
    expect([variables.total, runtime.globals.store.findValue('total')]).toEqual([11, 1]);
  });

  test('concurrent runs lose no increment of a global', async () => {
    const { runSteps, runtime } = await createTestRuntime();
    runtime.globals.store.setValue('total', 0);
    await Promise.all(
      [1, 2, 3].map(() => runSteps([repeat(20, [increment('total'), wait(0.01)])])),
    );
    expect(runtime.globals.store.findValue('total')).toBe(60);
  });

  test('a value that keeps doubling fails at the size limit', async () => {
    const { run } = await (
      await createTestRuntime()
    ).runSteps([setVariable('text', 'x'), repeat(100, [setVariable('text', '{{text}}{{text}}')])]);
    expect(run.message).toContain('limit of 20 MB');
  });
});

describe('secrets', () => {
  const SECRET = 'p@ss word/"1234';

  async function runWithSecret(steps) {
    const context = await createTestRuntime();
    await context.runtime.secrets.setSecret('password', SECRET);
    return { ...context, ...(await context.runSteps(steps)) };
  }

  test('a secret reaches neither the result nor the database', async () => {
    const steps = [
      setVariable('copy', ['{{secret.password}}']),
      buildStep('writeLog', { message: '{{copy}}' }),
      wait('{{secret.password}}'),
    ];
    const { run, log, variables, environment } = await runWithSecret(steps);
    expect(
      JSON.stringify([run, log, variables]) + Buffer.from(environment.database.exportBytes()),
    ).not.toContain('p@ss');
  });

  test('a secret that a preview cuts off is masked', async () => {
    const { log } = await runWithSecret([
      setVariable('copy', `${'x'.repeat(1016)}{{secret.password}}`),
    ]);
    expect(log.entries[0].changes[0].preview).not.toContain('p@ss');
  });

  test('a global refuses a secret', async () => {
    const { run } = await runWithSecret([
      setVariable('copy', '{{secret.password}}', { target: 'global' }),
    ]);
    expect(run.message).toContain('cannot hold a secret');
  });
});

describe('dry run', () => {
  const throttle = (blocks) => buildStep('throttleRun', {}, blocks);

  test('changes no global', async () => {
    const { runSteps, runtime } = await createTestRuntime();
    runtime.globals.store.setValue('total', 1);
    const { variables } = await runSteps([increment('total')], { isDry: true });
    expect([variables.total, runtime.globals.store.findValue('total')]).toEqual([2, 1]);
  });

  test('passes delays on a virtual clock', async () => {
    const { log } = await (
      await createTestRuntime({ clock: new VirtualClock(false) })
    ).runSteps([wait(600)], { isDry: true });
    expect(log.entries[0].durationMs).toBe(600_000);
  });

  test('logs what a step with effects would do', async () => {
    const steps = [buildStep('startMacro', { macro: '{{name}}' }), throttle()];
    const { log } = await (
      await createTestRuntime()
    ).runSteps(steps, { isDry: true, inputs: { name: 'Other' } });
    expect(log.entries[0].message).toBe('simulated: Start Other');
  });

  test('runs a loop that depends on a mock result once', async () => {
    const conditions = [{ leftOperand: '{{text}}', operator: 'notEquals', rightOperand: 'Done' }];
    const loop = [buildStep('readScreenText', { outputName: 'text' }), increment('count')];
    const { variables } = await (
      await createTestRuntime()
    ).runSteps([setVariable('text', ''), buildStep('repeatWhile', { conditions }, { loop })], {
      isDry: true,
    });
    expect(variables.count).toBe(1);
  });

  test('does not fail on a field that only the real result has', async () => {
    const steps = [
      buildStep('readScreenText', { outputName: 'text' }),
      setVariable('price', '{{text.price}}'),
      wait('{{price}}'),
    ];
    const { run } = await (await createTestRuntime()).runSteps(steps, { isDry: true });
    expect(run.status).toBe('ok');
  });
});

describe('queue', () => {
  test('one run executes, five are queued and the seventh is dropped and logged', async () => {
    const { runtime, saveMacro, clock } = await createTestRuntime();
    const macro = await saveMacro([wait(10)]);
    await Promise.all(Array.from({ length: 7 }, () => runtime.runs.startRun({ macro }).result));
    const runs = await runtime.runRepository.listRuns({ limit: 10 });
    expect(runs.map(({ status, refusal }) => refusal ?? status).sort()).toEqual([
      'dropped',
      ...Array(6).fill('ok'),
    ]);
    expect(clock.getElapsedMs()).toBe(60_000);
  });

  test('stopping a queued run leaves the others in order', async () => {
    const { runtime, saveMacro } = await createTestRuntime();
    const macro = await saveMacro([wait(10)]);
    const handles = [1, 2, 3].map(() => runtime.runs.startRun({ macro }));
    await runtime.runs.stopRun(handles[1].runId);
    const results = await Promise.all(handles.map(({ result }) => result));
    expect(results.map(({ run }) => run.status)).toEqual(['ok', 'stopped', 'ok']);
  });

  test('deleting a macro stops its runs and removes their logs', async () => {
    const { runtime, saveMacro } = await createTestRuntime({ clock: new VirtualClock(false) });
    const macro = await saveMacro([wait(10)]);
    const handles = [1, 2].map(() => runtime.runs.startRun({ macro }));
    await runtime.deleteMacro(macro.id);
    expect((await handles[1].result).run.status).toBe('stopped');
    expect(await runtime.runRepository.listRuns({ limit: 10 })).toEqual([]);
  });
});

describe('stop and background', () => {
  test('Stop ends a busy loop and cannot be caught', async () => {
    const { runtime, saveMacro, platform } = await createTestRuntime({ clock: systemClock });
    const endlessLoop = buildStep(
      'repeatSteps',
      { iterationCount: 1e12, maxIterations: 1e12 },
      { loop: [increment('count')] },
    );
    const macro = await saveMacro([
      buildStep('catchError', {}, { then: [endlessLoop], else: [setVariable('isCaught', true)] }),
    ]);
    const { result } = runtime.runs.startRun({ macro });
    await waitUntil(() => runtime.runs.activeRuns.getState().runs[0].currentStep);
    platform.simulatedSystem.requestStop();
    const { run, variables } = await result;
    expect([run.status, variables.isCaught]).toEqual(['stopped', undefined]);
  });

  test('a step that waits between two passes of its block is the current step', async () => {
    const { runtime, saveMacro } = await createTestRuntime({ clock: new VirtualClock(false) });
    const macro = await saveMacro([
      buildStep('retrySteps', { delaySeconds: 60 }, { then: [failingStep()] }),
    ]);
    const { result } = runtime.runs.startRun({ macro });
    const getActiveRun = () => runtime.runs.activeRuns.getState().runs[0];
    await waitUntil(() => getActiveRun()?.isIdle);
    const { stepNumber } = getActiveRun().currentStep;
    runtime.runs.stopMacro(macro.id);
    await result;
    expect(stepNumber).toBe(1);
  });

  test('a 60 s wait ends on wake when the phone slept past it', async () => {
    const { runtime, saveMacro, clock } = await createTestRuntime({
      clock: new VirtualClock(false),
    });
    const { result } = runtime.runs.startRun({ macro: await saveMacro([wait(60)]) });
    await clock.advanceTime(10_000);
    await clock.advanceTime(110_000);
    expect((await result).run.status).toBe('ok');
  });

  test('the wake lock is released during a long delay and the service ends with the run', async () => {
    const { runSteps, platform } = await createTestRuntime();
    const wakeLockStates = [];
    platform.simulatedSystem.state.subscribe(({ serviceStatus }) =>
      wakeLockStates.push(serviceStatus?.isWakeLockHeld ?? 'stopped'),
    );
    await runSteps([wait(5), wait(60)]);
    expect(wakeLockStates).toEqual([true, false, true, 'stopped']);
  });

  test('a failure in the background posts a notification that links to the log', async () => {
    const { runSteps, platform, environment } = await createTestRuntime();
    environment.conditions.setState({ isAppInForeground: false });
    const { run } = await runSteps([failingStep()]);
    expect(platform.simulatedSystem.state.getState().alerts).toMatchObject([
      { link: `tapwren://run/${run.id}` },
    ]);
  });

  test('a run that the process did not finish is failed at the next start', async () => {
    const { runtime, saveMacro, clock, environment } = await createTestRuntime({
      clock: new VirtualClock(false),
    });
    runtime.runs.startRun({ macro: await saveMacro([wait(60)]) });
    await clock.advanceTime(1);
    const restarted = await createTestRuntime({ database: environment.database });
    expect(await restarted.runtime.runRepository.listRuns({ limit: 10 })).toMatchObject([
      { status: 'failed', message: expect.stringContaining('interrupted') },
    ]);
  });
});

describe('log', () => {
  test('a long log stores its first 1,000 and last 4,000 entries, and its variables', async () => {
    const { runSteps, runtime } = await createTestRuntime();
    const { run } = await runSteps([
      repeat(1500, [increment('early')]),
      wait(5),
      repeat(6000, [increment('late'), wait(0.001)]),
    ]);
    const log = await runtime.runRepository.loadLog(run.id);
    expect([log.entries.length, log.omittedCount, log.entries[1000].entryIndex]).toEqual([
      5000, 8503, 9503,
    ]);
    expect(
      buildVariableSnapshot(log, 13_502).map(({ name, preview }) => `${name}=${preview}`),
    ).toEqual(['early=1500', 'late=6000']);
  });

  test('a block that was stored while running is stored again with its result', async () => {
    const { runSteps, runtime } = await createTestRuntime();
    const { run } = await runSteps([repeat(2, [wait(5)])]);
    expect((await runtime.runRepository.loadLog(run.id)).entries[0]).toMatchObject({
      result: 'ok',
      durationMs: 10_000,
    });
  });

  test('runs older than the retention period are purged', async () => {
    const { runSteps, runtime, clock } = await createTestRuntime();
    await runSteps([]);
    await clock.advanceTime(15 * 86_400_000);
    const { run } = await runSteps([]);
    expect(await runtime.runRepository.listRuns({ limit: 10 })).toMatchObject([{ id: run.id }]);
  });
});

describe('debugger', () => {
  async function startDebugging() {
    const { runtime, saveMacro } = await createTestRuntime();
    await saveMacro([increment('inner')], 'Called');
    const macro = await saveMacro([
      increment('count'),
      { ...buildStep('runMacro', { macro: 'Called' }), breakpoint: true },
      increment('count'),
    ]);
    const { debugSession, result } = runtime.runs.startRun({ macro, isDebug: true });
    async function waitForPause() {
      await systemClock.sleep(0);
      await waitUntil(() => debugSession.state.getState().pause);
      const { step, callStack } = debugSession.state.getState().pause;
      return { stepNumber: step.stepNumber, callDepth: callStack.length };
    }
    return { debugSession, result, waitForPause, firstPause: await waitForPause() };
  }

  test('pauses before a breakpoint', async () => {
    expect((await startDebugging()).firstPause).toEqual({ stepNumber: 2, callDepth: 1 });
  });

  test.each([
    ['stepInto', { stepNumber: 1, callDepth: 2 }],
    ['stepOver', { stepNumber: 3, callDepth: 1 }],
  ])('%s on a called macro pauses at %j', async (methodName, expected) => {
    const { debugSession, waitForPause } = await startDebugging();
    debugSession[methodName]();
    expect(await waitForPause()).toEqual(expected);
  });

  test('a value edited while paused is used afterwards', async () => {
    const { debugSession, result } = await startDebugging();
    debugSession.setVariable('count', 41);
    debugSession.continueRun();
    expect((await result).variables.count).toBe(42);
  });
});
