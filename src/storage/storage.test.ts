import { buildStep, createTestRuntime } from '../../test/support/test-runtime';
import { createEmptyMacro } from '../macro/macro';
import { createTable, getColumnNames } from '../macro/values/table';
import { DocumentCollection } from './document-collection';
import { migrateDatabase, MIGRATIONS } from './migrations';
import { loadSettingsStore } from './settings-store';

let context;
let database;
beforeEach(async () => {
  context = await createTestRuntime();
  database = context.environment.database;
});

describe('migrations', () => {
  test('a later migration keeps the stored macros', async () => {
    const macro = await context.saveMacro([buildStep('addComment', { text: 'Hello' })]);
    await migrateDatabase(database, [...MIGRATIONS, ['ALTER TABLE macros ADD COLUMN note TEXT']]);
    expect(await context.runtime.macroRepository.findMacro(macro.id)).toEqual(macro);
  });

  test('a failing migration leaves the version and the schema unchanged', async () => {
    await expect(
      migrateDatabase(database, [...MIGRATIONS, ['DROP TABLE triggers', 'INVALID']]),
    ).rejects.toThrow();
    expect(await database.queryRows('PRAGMA user_version')).toEqual([
      { user_version: MIGRATIONS.length },
    ]);
    expect(await database.queryRows('SELECT * FROM triggers')).toEqual([]);
  });

  test('a database from a newer version is refused', async () => {
    await expect(migrateDatabase(database, [])).rejects.toThrow('newer version');
  });

  test('the stand-in rejects SQL that Android 11 lacks', async () => {
    await expect(database.queryRows('DELETE FROM macros RETURNING id')).rejects.toThrow(
      'SQLite 3.28',
    );
  });
});

describe('macros', () => {
  test('names are unique regardless of case and surrounding spaces', async () => {
    await context.saveMacro([], 'Будильник');
    await expect(context.saveMacro([], ' БУДИЛЬНИК ')).rejects.toThrow(
      'already have a macro named',
    );
  });

  test.each([' ', 'x'.repeat(81)])('the name %j is refused', async (name) => {
    await expect(context.saveMacro([], name)).rejects.toThrow('1 to 80 characters');
  });

  test('a save that fails midway stores nothing', async () => {
    const { macroRepository } = context.runtime;
    await expect(
      macroRepository.saveMacros([createEmptyMacro('a', 'A', 0)], [], [{ sql: 'INVALID' }]),
    ).rejects.toThrow();
    expect(await macroRepository.listSummaries()).toEqual([]);
  });

  test('saving an older copy keeps the enabled state and the last run', async () => {
    const { macroRepository, runs } = context.runtime;
    const macro = await context.saveMacro([]);
    await runs.startRun({ macro }).result;
    await macroRepository.setEnabled(macro.id, false);
    await macroRepository.saveMacros([macro]);
    expect(await macroRepository.findMacro(macro.id)).toMatchObject({
      enabled: false,
      lastRunStatus: 'ok',
    });
  });

  test('deleting a macro leaves no row of it', async () => {
    const { run } = await context.runSteps([buildStep('throttleRun')], {
      triggerData: { text: 'Hello' },
    });
    await context.runtime.deleteMacro(run.macroId);
    const [{ rowCount }] = await database.queryRows(
      `SELECT (SELECT COUNT(*) FROM documents WHERE macro_id IS NOT NULL OR run_id IS NOT NULL) + (SELECT COUNT(*) FROM run_step_logs) AS rowCount`,
    );
    expect(rowCount).toBe(0);
  });
});

test('a document larger than a row survives, with its surrogate pairs', async () => {
  const documents = new DocumentCollection(database, 'test');
  const text = '😀'.repeat(700_000);
  await documents.saveDocument('key', text);
  expect((await documents.findDocument('key')) === text).toBe(true);
});

test('a global table keeps its column order across a restart', async () => {
  context.runtime.globals.store.setValue(
    'sales',
    createTable(['name', '2026'], [{ name: 'Tea', 2026: 4 }]),
  );
  await context.runtime.globals.flush();
  const { runtime } = await createTestRuntime({ database });
  expect(getColumnNames(runtime.globals.store.findValue('sales'))).toEqual(['name', '2026']);
});

test('an invalid setting takes its default and the others are kept', async () => {
  const settings = await loadSettingsStore({
    getItem: async () => '{"theme":"light","logRetentionDays":500}',
  });
  expect(settings.getState()).toMatchObject({ theme: 'light', logRetentionDays: 14 });
});
