import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from '../../dev/stand-ins/core/sql-js-database';
import { getColumnNames } from '../../src/macro/values/table';
import { createTestRuntime } from '../support/test-runtime';

// The files of a released format never change. A new format gets a directory of its own.
const FIXTURE_DIRECTORY = 'test/fixtures/format-1';

async function openDatabase() {
  const connection = new (await initSqlJs()).Database(
    readFileSync(`${FIXTURE_DIRECTORY}/tapwren.db`),
  );
  return (await createTestRuntime({ database: createSqlJsDatabase(connection) })).runtime;
}

async function importBackup() {
  const { runtime } = await createTestRuntime();
  await runtime.library.applyImport(
    await runtime.library.planImport(
      readFileSync(`${FIXTURE_DIRECTORY}/backup.automator.json`, 'utf8'),
    ),
  );
  return runtime;
}

describe.each([
  ['the database', openDatabase],
  ['the export', importBackup],
])('%s of format 1', (_name, loadRuntime) => {
  test('has a macro that still runs, with the macro that it calls', async () => {
    const runtime = await loadRuntime();
    const { variables } = await (
      await runtime.library.startMacro((await runtime.macroRepository.findSummary('Сума 😀')).id)
    ).result;
    expect(variables.total).toBe(15);
  });

  test('has its trigger', async () => {
    expect(await (await loadRuntime()).triggerRepository.listTriggers()).toMatchObject([
      { type: 'schedule', config: { time: '08:00' } },
    ]);
  });

  test('has its global table, with the columns in order', async () => {
    expect(getColumnNames((await loadRuntime()).globals.store.findValue('sales'))).toEqual([
      'name',
      '2026',
    ]);
  });
});

test('the database of format 1 has its log', async () => {
  const { runRepository } = await openDatabase();
  const [run] = await runRepository.listRuns({ limit: 1 });
  expect((await runRepository.loadLog(run.id)).entries.at(-1).changes).toMatchObject([
    { name: 'total', preview: '15' },
  ]);
});
