import fc from 'fast-check';
import { buildStep, createTestRuntime } from '../../../test/support/test-runtime';
import { getColumnNames } from '../../macro/values/table';

jest.setTimeout(30_000);

const ENDLESS_QUERY =
  'WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n) SELECT count(*) FROM n';
const PROPERTY_OPTIONS = { seed: 4, numRuns: 60 };
const sqlLikeText = fc.string({
  unit: fc.constantFrom(...'\'"`[];?%\\\n ї0😀', '--', '/*', '{{x}}', 'DROP TABLE t'),
});

let app;
beforeAll(async () => {
  app = await createTestRuntime();
});

function queryRows(sql, inputs = {}) {
  return app.runAction('querySql', { sql }, inputs);
}

test('any text stays a value, outside and inside quotes', async () => {
  const sql = "SELECT {{x}} AS bare, '{{x}}' AS quoted, 'it''s %{{x}}-{{x}};' AS mixed";
  const property = fc.asyncProperty(sqlLikeText, async (x) => {
    expect(await queryRows(sql, { x })).toEqual([
      { bare: x, quoted: x, mixed: `it's %${x}-${x};` },
    ]);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('any column name and cell survive an import', async () => {
  const property = fc.asyncProperty(sqlLikeText, sqlLikeText, async (name, cell) => {
    const table = [{ [`c${name}`]: cell }];
    expect(await app.runAction('queryTableWithSql', { table: '{{table}}' }, { table })).toEqual(
      table,
    );
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ["SELECT 'abc' LIKE '%{{x}}%'", { x: 'b' }, 1],
  ['SELECT 2 IN ({{x}})', { x: [1, 2] }, 1],
  ['SELECT 2 IN ({{x}})', { x: [] }, 0],
  ['SELECT typeof({{x}})', { x: 5 }, 'integer'],
  ['SELECT {{x}}', { x: true }, 1],
  ["-- it's {{x}};\nSELECT /* ; */ {{y}};", { x: 1, y: 2 }, 2],
  ['SELECT 9223372036854775807', {}, '9223372036854775807'],
])('%s with %j gives %j', async (sql, inputs, expected) => {
  expect(await app.runAction('querySqlValue', { sql }, inputs)).toBe(expected);
});

test.each([
  ["ATTACH 'other.db' AS other", 'not available'],
  ["SELECT 1; /* */ aTtAcH 'other.db' AS other", 'not available'],
  ["VACUUM INTO 'copy.db'", 'not available'],
  ['SELECT "load_extension" /**/ (\'x\')', 'not available'],
  ["PRAGMA temp_store_directory = '.'", 'not available'],
  ["EXPLAIN PRAGMA temp_store_directory = '.'", 'not available'],
  ["PRAGMA table_info.temp_store_directory = '.'", 'not available'],
  ['CREATE VIRTUAL TABLE v USING csv(filename=x)', 'not available'],
  ['COMMIT', 'Leave out BEGIN'],
  ['{{x}}', 'not the SQL itself'],
  ['SELECT * FROM "{{x}}"', 'table or column name'],
  ['SELECT ?', 'Insert a variable'],
  ["SELECT 'a", 'never closed'],
  ['SELECT * FROM macros', 'no such table'],
])('refuses %s', async (sql, message) => {
  await expect(queryRows(sql, { x: 'SELECT 1' })).rejects.toThrow(message);
});

test('a database name cannot be a path', async () => {
  const params = { database: '../databases/tapwren' };
  await expect(app.runAction('listSqlTables', params)).rejects.toThrow('cannot name a database');
});

test('executeSql runs every statement, a trigger included', async () => {
  const sql = `CREATE TABLE a (x); CREATE TABLE b (x);
    CREATE TRIGGER copy AFTER INSERT ON a BEGIN INSERT INTO b SELECT CASE WHEN 1 THEN new.x END; END;
    INSERT INTO a VALUES (7)`;
  expect(await app.runAction('executeSql', { sql })).toEqual({ changedRowCount: 2, lastRowId: 1 });
  expect(await queryRows('SELECT x FROM b')).toEqual([{ x: 7 }]);
});

test('runSqlTransaction runs its statements for each row', async () => {
  const sql = 'CREATE TABLE IF NOT EXISTS each (x); INSERT INTO each VALUES ({{row.x}})';
  await app.runAction('runSqlTransaction', { sql, table: [{ x: 1 }, { x: 2 }] });
  expect(await queryRows('SELECT sum(x) AS total FROM each')).toEqual([{ total: 3 }]);
});

test('a failed transaction changes nothing', async () => {
  const sql = 'CREATE TABLE u (x UNIQUE); INSERT INTO u VALUES (1); INSERT INTO u VALUES (1)';
  const database = 'failed';
  await expect(app.runAction('runSqlTransaction', { sql, database })).rejects.toThrow('UNIQUE');
  expect(await app.runAction('listSqlTables', { database })).toEqual([]);
});

test('listSqlTables lists the tables of one database', async () => {
  await app.runAction('executeSql', { sql: 'CREATE TABLE z (x)', database: 'Нотатки' });
  expect(await app.runAction('listSqlTables', { database: 'нотатки' })).toEqual(['z']);
});

test('an import keeps leading zeros and long ids', async () => {
  const table = [{ code: '007', id: '12345678901234567890', price: 1.5 }];
  await app.runAction('importSqlTable', { table, tableName: 'order "items"' });
  expect(await queryRows('SELECT * FROM "order ""items"""')).toEqual(table);
});

test('an import refuses to put leading zeros into a numeric column', async () => {
  await app.runAction('importSqlTable', { table: [{ code: 1 }], tableName: 'codes' });
  const params = { table: [{ code: '007' }], tableName: 'codes' };
  await expect(app.runAction('importSqlTable', params)).rejects.toThrow('would change “007”');
});

test.each([
  ['append', 4000],
  ['replace', 2000],
])('a second import with %s leaves %d rows', async (ifExists, expected) => {
  const inputs = { table: Array.from({ length: 2000 }, (_, index) => ({ index, text: 'a' })) };
  const params = { table: '{{table}}', tableName: 'items', database: ifExists, ifExists };
  await app.runAction('importSqlTable', params, inputs);
  await app.runAction('importSqlTable', params, inputs);
  const sql = 'SELECT count(*) FROM items';
  expect(await app.runAction('querySqlValue', { sql, database: ifExists })).toBe(expected);
});

test('queryTableWithSql joins tables and keeps repeated column names apart', async () => {
  const rows = await app.runAction('queryTableWithSql', {
    table: [{ id: 1, owner: 2 }],
    otherTables: [{ name: 'people', table: [{ id: 2 }] }],
    sql: 'SELECT * FROM data JOIN people ON people.id = owner',
  });
  expect(rows).toEqual([{ id: 1, owner: 2, id_2: 2 }]);
});

test('an empty result keeps its columns', async () => {
  expect(getColumnNames(await queryRows('SELECT 1 AS b, 2 AS a WHERE 0'))).toEqual(['b', 'a']);
});

test('querySqlValue needs a fallback when there is no row', async () => {
  const sql = 'SELECT 1 WHERE 0';
  await expect(app.runAction('querySqlValue', { sql })).rejects.toThrow('no rows');
  expect(await app.runAction('querySqlValue', { sql, fallbackValue: 0 })).toBe(0);
});

test('a result over the limit is refused', async () => {
  await expect(queryRows('SELECT hex(zeroblob(17000000))')).rejects.toThrow('20 MB');
});

test('an endless query ends at the timeout', async () => {
  const params = { sql: ENDLESS_QUERY, timeoutSeconds: 1 };
  await expect(app.runAction('querySql', params)).rejects.toThrow('took too long');
});

test('Stop ends an endless query, and the next query runs', async () => {
  const step = buildStep('querySql', { sql: ENDLESS_QUERY, timeoutSeconds: 600 });
  const { runId, result } = app.runtime.runs.startRun({ macro: await app.saveMacro([step]) });
  await new Promise((resolve) => setTimeout(resolve, 300));
  await app.runtime.runs.stopRun(runId);
  expect((await result).run.status).toBe('stopped');
  expect(await queryRows('SELECT 1 AS a')).toEqual([{ a: 1 }]);
});
