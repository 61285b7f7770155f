import fc from 'fast-check';
import { VirtualClock } from '../../dev/stand-ins/core/clocks';
import { createNodeEnvironment } from '../../dev/stand-ins/create-node-environment';
import { PlatformError } from '../../src/platform/platform-error';
import { migrateDatabase } from '../../src/storage/migrations';
import { buildStep, createTestRuntime } from '../support/test-runtime';

const tap = (x) => buildStep('tapPoint', { point: { x, y: 900 } });
const listTaps = ({ simulatedPhone }) => simulatedPhone.state.getState().gestures.map(({ x }) => x);

/** Wraps a database so that, after armFault, one statement of one transaction fails. */
function injectFaults(database) {
  let fault = null;
  let isProcessEnded = false;
  return {
    hasProcessEnded: () => isProcessEnded,
    /** Without an error, the process ends there: the transaction rolls back and no later call returns. */
    armFault: (options) => (fault = { statementIndex: 0, ...options }),
    queryRows: (...parameters) =>
      isProcessEnded ? new Promise(() => {}) : database.queryRows(...parameters),
    async executeTransaction(statements) {
      if (!isProcessEnded && fault && fault.writeIndex-- === 0) {
        if (fault.error) {
          throw fault.error;
        }
        isProcessEnded = true;
        const executed = statements.slice(0, fault.statementIndex % (statements.length + 1));
        await database
          .executeTransaction([...executed, { sql: 'INTERRUPTED' }])
          .catch(() => undefined);
        fault.handleEnd();
      }
      return isProcessEnded ? new Promise(() => {}) : database.executeTransaction(statements);
    },
  };
}

async function createFaultyRuntime(options = {}) {
  const { database: storedDatabase } = await createNodeEnvironment({ filesDirectory: '.' });
  const database = injectFaults(storedDatabase);
  return { ...(await createTestRuntime({ database, ...options })), database, storedDatabase };
}

/** Ends the process at each write of operate in turn, restarts, and passes both runtimes to verify. */
async function verifyEveryWrite({ prepare = async () => undefined, operate, verify }) {
  const statementIndexes = fc.sample(fc.nat(12), { seed: 3, numRuns: 100 });
  for (let writeIndex = 0; ; writeIndex++) {
    const context = await createFaultyRuntime();
    const prepared = await prepare(context);
    await new Promise((handleEnd, reject) => {
      context.database.armFault({
        writeIndex,
        statementIndex: statementIndexes[writeIndex],
        handleEnd,
      });
      operate(context, prepared).then(handleEnd, reject);
    });
    await verify(await createTestRuntime({ database: context.storedDatabase }), context, prepared);
    if (!context.database.hasProcessEnded()) {
      return writeIndex;
    }
  }
}

describe('the process ends at a write', () => {
  test('of a save: the macro is the old or the new one, whole', async () => {
    const writeCount = await verifyEveryWrite({
      prepare: ({ saveMacro }) => saveMacro([tap(1)], 'Old'),
      operate: ({ runtime }, macro) =>
        runtime.macroRepository.saveMacros([
          { ...macro, name: 'New', graph: { entryStepId: null, steps: [] } },
        ]),
      async verify({ runtime }) {
        const [{ name, graph }] = await runtime.macroRepository.listMacros();
        expect(graph.steps).toHaveLength(name === 'Old' ? 1 : 0);
      },
    });
    expect(writeCount).toBe(1);
  });

  test('of an import: all of its macros exist, or none', async () => {
    const graph = { entryStepId: 'a', steps: [{ id: 'a', actionType: 'pressHome' }] };
    const text = JSON.stringify({
      schemaVersion: 1,
      macros: ['A', 'B'].map((name) => ({ name, graph })),
    });
    await verifyEveryWrite({
      operate: async ({ runtime: { library } }) =>
        library.applyImport(await library.planImport(text)),
      verify: async ({ runtime }) =>
        expect([0, 2]).toContain((await runtime.macroRepository.listMacros()).length),
    });
  });

  test('of a run: each tap that happened is in the log, and none is repeated', async () => {
    const writeCount = await verifyEveryWrite({
      operate: ({ runSteps }) =>
        runSteps([
          tap(100),
          buildStep('setVariable', { variableName: 'total', value: 1, target: 'global' }),
          tap(200),
          tap(300),
        ]),
      async verify(restarted, ended) {
        const [run] = await restarted.runtime.runRepository.listRuns({ limit: 1 });
        const entries = run ? (await restarted.runtime.runRepository.loadLog(run.id)).entries : [];
        expect(
          entries.filter(({ step }) => step.actionType === 'tapPoint').length,
        ).toBeGreaterThanOrEqual(listTaps(ended.platform).length);
        expect(listTaps(restarted.platform)).toEqual([]);
        expect([undefined, 'ok', 'failed']).toContain(run?.status);
      },
    });
    expect(writeCount).toBeGreaterThan(5);
  });

  test.each([0, 1, 5, 11])(
    'of the first migration, at statement %i: the next start completes it',
    async (statementIndex) => {
      const { database } = await createNodeEnvironment({ filesDirectory: '.' });
      const faultyDatabase = injectFaults(database);
      await new Promise((handleEnd) => {
        faultyDatabase.armFault({ writeIndex: 0, statementIndex, handleEnd });
        void migrateDatabase(faultyDatabase);
      });
      expect((await (await createTestRuntime({ database })).runSteps([])).run.status).toBe('ok');
    },
  );
});

describe('a full disk', () => {
  const error = new PlatformError('DISK_FULL', 'No space');

  test('fails a run before a step whose effect could not be logged', async () => {
    const { database, saveMacro, runtime, platform } = await createFaultyRuntime();
    const macro = await saveMacro([tap(100)]);
    database.armFault({ writeIndex: 1, error });
    const { run } = await runtime.runs.startRun({ macro }).result;
    expect([run.message, listTaps(platform)]).toEqual([
      expect.stringContaining('storage is full'),
      [],
    ]);
  });

  test('delays a changed global until the next write succeeds', async () => {
    const { database, storedDatabase, runtime, runSteps } = await createFaultyRuntime();
    runtime.globals.store.setValue('total', 7);
    database.armFault({ writeIndex: 0, error });
    await expect(runtime.globals.flush()).rejects.toBe(error);
    await runSteps([]);
    expect(
      (await createTestRuntime({ database: storedDatabase })).runtime.globals.store.findValue(
        'total',
      ),
    ).toBe(7);
  });
});

test('a lost keystore key fails the step with advice', async () => {
  const { platform, runAction } = await createTestRuntime();
  platform.keystore.getSecret = () => Promise.reject(new PlatformError('KEY_LOST', 'No key'));
  await expect(runAction('writeLog', { message: '{{secret.password}}' })).rejects.toThrow(
    'Enter the secret again',
  );
});

describe('during a delay between two steps', () => {
  async function runAcrossFault(step, applyFault) {
    const context = await createTestRuntime();
    const sleep = context.clock.sleep;
    context.clock.sleep = (durationMs, signal) => {
      if (durationMs === 7000) {
        applyFault(context);
      }
      return sleep(durationMs, signal);
    };
    return context.runSteps([step, buildStep('waitForDuration', { durationSeconds: 7 }), step]);
  }

  test('a revoked permission fails the next step and names the permission', async () => {
    const { run } = await runAcrossFault(
      buildStep('showNotification', { title: 'Hello' }),
      ({ environment }) =>
        environment.conditions.setState({ permissionStatuses: { notifications: 'denied' } }),
    );
    expect(run).toMatchObject({
      message: expect.stringContaining('“Notifications”'),
      failure: { step: { stepNumber: 3 } },
    });
  });

  test('a dropped backend fails the next screen step', async () => {
    const { run } = await runAcrossFault(tap(100), ({ platform }) =>
      platform.simulatedAccessibility.setState({ status: 'disabled' }),
    );
    expect(run).toMatchObject({
      message: expect.stringContaining('No execution backend available'),
      failure: { step: { stepNumber: 3 } },
    });
  });

  test('a clock that is set back changes neither the delay nor its logged duration', async () => {
    const { log } = await runAcrossFault(
      buildStep('writeLog', { message: 'x' }),
      ({ clock }) => (clock.epochOffsetMs -= 3_600_000),
    );
    expect(log.entries[1].durationMs).toBe(7000);
  });
});

test('without a network step, the app makes no request', async () => {
  const sendRequest = jest.fn();
  const { runSteps, runtime, clock } = await createTestRuntime({
    clock: new VirtualClock(),
    platformOverrides: { http: { sendRequest }, sockets: {} },
  });
  const { run } = await runSteps([
    buildStep('openApp', { appIdentifier: 'Clock' }),
    buildStep('readScreenText', { outputName: 'text' }),
  ]);
  await runtime.library.exportBackup();
  await clock.advanceTime(2 * 86_400_000);
  expect([run.status, sendRequest.mock.calls]).toEqual(['ok', []]);
});
