import { buildStep, createTestRuntime } from '../../test/support/test-runtime';
import { buildLogRows, findFailedRowIndex } from './log-rows';
import { findRunDetail, repeatRun } from './run-detail';
import { buildRunReport } from './run-report';

let testRuntime;

beforeAll(async () => {
  testRuntime = await createTestRuntime();
});

const LOG_STEP = buildStep('writeLog', { message: 'item {{loop.index}}' });
const buildLoop = (iterationCount, loop = [LOG_STEP]) =>
  buildStep('repeatSteps', { iterationCount }, { loop });
const buildFailingLoop = (failingIndex) =>
  buildStep(
    'repeatForEach',
    { items: Array(10).fill('a') },
    {
      loop: [
        buildStep('assertCondition', {
          conditions: [
            { leftOperand: '{{loop.index}}', operator: 'lessThan', rightOperand: failingIndex },
          ],
        }),
      ],
    },
  );
const listRowTypes = (rows) => rows.map(({ type }) => type).join(' ');

describe('log rows', () => {
  test('a long loop shows its first and last iteration around a fold', async () => {
    const { log } = await testRuntime.runSteps([buildLoop(50)]);
    const rows = buildLogRows(log, null, new Set());
    expect(listRowTypes(rows)).toBe('entry iteration fold iteration entry');
    expect(rows[2]).toMatchObject({ iterationCount: 48 });
  });

  test('an expanded fold lists every iteration', async () => {
    const { log } = await testRuntime.runSteps([buildLoop(50)]);
    const rows = buildLogRows(log, null, new Set([buildLogRows(log, null, new Set())[2].key]));
    expect(rows.filter(({ type }) => type === 'iteration')).toHaveLength(50);
  });

  test('a nested loop folds inside its iteration', async () => {
    const { log } = await testRuntime.runSteps([buildLoop(2, [buildLoop(2)])]);
    expect(listRowTypes(buildLogRows(log, null, new Set()))).toBe(
      'entry iteration iteration entry iteration iteration entry',
    );
  });

  test('omitted entries are counted between two folded parts', async () => {
    const { log } = await testRuntime.runSteps([buildLoop(6000)]);
    const rows = buildLogRows(log, null, new Set());
    expect(rows).toHaveLength(10);
    expect(rows[5]).toMatchObject({ type: 'omission', omittedCount: 1001 });
  });

  test('the failed step of a loop is visible, and the remaining steps follow as skipped', async () => {
    const { log, run } = await testRuntime.runSteps([buildFailingLoop(8), LOG_STEP]);
    const rows = buildLogRows(log, run.failure, new Set());
    expect(rows.slice(findFailedRowIndex(rows, run.failure))).toMatchObject([
      { entry: { iterationIndex: 8 } },
      { type: 'skipped' },
    ]);
  });
});

describe('repeatRun', () => {
  test('passes the original trigger data', async () => {
    const { runtime, runSteps } = testRuntime;
    const { run } = await runSteps(
      [buildStep('setVariable', { variableName: 'text', value: '{{trigger.text}}' })],
      { triggerData: { text: 'Paid 12' } },
    );
    const { result } = await repeatRun(runtime, (await findRunDetail(runtime, run.id)).run);
    expect((await result).variables.text).toBe('Paid 12');
  });

  test('passes the original inputs', async () => {
    const { runtime, runSteps } = testRuntime;
    const { run } = await runSteps([buildLoop(1)], { inputs: { names: ['Ada'] } });
    const { result } = await repeatRun(runtime, (await findRunDetail(runtime, run.id)).run);
    expect((await result).variables.names).toEqual(['Ada']);
  });

  test('does not pass an input that held a secret', async () => {
    const { runtime, runSteps } = testRuntime;
    const { run } = await runSteps([buildLoop(1)], {
      inputs: { code: 'pin 4711' },
      secrets: ['4711'],
    });
    const { result } = await repeatRun(runtime, (await findRunDetail(runtime, run.id)).run);
    expect((await result).variables).not.toHaveProperty('code');
  });

  test('keeps a dry run dry', async () => {
    const { run } = await testRuntime.runSteps([buildLoop(1)], { isDry: true });
    expect((await (await repeatRun(testRuntime.runtime, run)).result).run.mode).toBe('dry');
  });

  test('resumes a loop at the failed item', async () => {
    const { run } = await testRuntime.runSteps([buildFailingLoop(8)]);
    const { result } = await repeatRun(testRuntime.runtime, run, run.failure.loopPosition);
    expect((await result).log.entries.map((entry) => entry.iterationIndex)).toEqual([0, 8]);
  });

  test('refuses to resume a loop that was removed', async () => {
    const { run } = await testRuntime.runSteps([buildFailingLoop(8)]);
    await expect(
      repeatRun(testRuntime.runtime, run, { stepId: 'removed', iterationIndex: 8 }),
    ).rejects.toThrow('no longer in the macro');
  });
});

describe('the shared report', () => {
  async function buildReportText(outlines) {
    const { run } = await testRuntime.runSteps(outlines);
    const detail = await findRunDetail(testRuntime.runtime, run.id);
    return (await buildRunReport(testRuntime.runtime, detail)).text;
  }

  test('lists steps with their results and variables', async () => {
    expect(
      await buildReportText([buildStep('setVariable', { variableName: 'total', value: 3 })]),
    ).toMatch(/1\. Set total to 3 \[OK, .*\n +total = 3/);
  });

  test('masks a typed credential wherever it went', async () => {
    const text = await buildReportText([
      buildStep('setVariable', { variableName: 'password', value: 'hunter2' }),
      buildStep('setVariable', { variableName: 'copy', value: 'is {{password}}' }),
    ]);
    expect(text).toContain('copy = is ••••••');
    expect(text).not.toContain('hunter2');
  });
});
