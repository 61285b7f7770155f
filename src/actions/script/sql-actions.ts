import { UserError } from '../../i18n/user-error';
import { getColumnNames } from '../../macro/values/table';
import type { BoundStatement } from '../../platform/script';
import {
  assertDigitsSurvive,
  buildImportStatements,
  createStatement,
  quoteIdentifier,
} from '../../script/sql-tables';
import { defineAction, defineGroup } from '../define-action';
import {
  defineChoiceParam,
  defineRowsParam,
  defineTableParam,
  defineTextParam,
  defineValueParam,
  makeOptional,
} from '../params';
import { timeoutSeconds } from './script-params';
import { defineDatabaseParam, defineSqlParam } from './sql-params';

const database = defineDatabaseParam();
const sql = defineSqlParam();

/** Each step has a connection of its own, so the totals are those of the step. */
const CHANGES_STATEMENT = createStatement(
  'SELECT total_changes() AS changedRowCount, last_insert_rowid() AS lastRowId',
);
const changesOutput = {
  type: 'json',
  defaultName: 'changes',
  mock: { changedRowCount: 1, lastRowId: 1 },
} as const;
const EXPENSE_ROWS = [{ item: 'Coffee', price: 3.5 }];

const executeSql = defineAction({
  type: 'executeSql',
  icon: 'database',
  params: { sql, database, timeoutSeconds },
  effects: ['userDatabases'],
  output: changesOutput,
  risks: ['dataLoss'],
  suggestedNextTypes: ['querySql'],
  example: { sql: 'CREATE TABLE IF NOT EXISTS expenses (item TEXT, price REAL)' },
  async executeStep(params, { userDatabases }) {
    const executeStatements = userDatabases.openDatabase(params.database);
    return (
      await executeStatements([...params.sql(), CHANGES_STATEMENT], params.timeoutSeconds)
    )[0];
  },
});

const querySql = defineAction({
  type: 'querySql',
  icon: 'database-search',
  params: { sql, database, timeoutSeconds },
  effects: ['userDatabases'],
  output: { type: 'table', defaultName: 'rows', mock: EXPENSE_ROWS },
  suggestedNextTypes: ['writeCsvFile'],
  example: { sql: "SELECT 'Coffee' AS item, 3.5 AS price" },
  executeStep: (params, { userDatabases }) =>
    userDatabases.openDatabase(params.database)(params.sql(), params.timeoutSeconds),
});

const querySqlValue = defineAction({
  type: 'querySqlValue',
  icon: 'sigma',
  params: { sql, database, fallbackValue: makeOptional(defineValueParam()), timeoutSeconds },
  effects: ['userDatabases'],
  output: { type: 'any', defaultName: 'value', mock: 1 },
  example: { sql: 'SELECT count(*) FROM sqlite_master' },
  async executeStep({ fallbackValue, ...params }, { userDatabases }) {
    const executeStatements = userDatabases.openDatabase(params.database);
    const table = await executeStatements(params.sql(), params.timeoutSeconds);
    if (table.length === 0 && fallbackValue === undefined) {
      throw new UserError('sql.error.noRows');
    }
    return table[0]?.[getColumnNames(table)[0]!] ?? fallbackValue ?? null;
  },
});

const runSqlTransaction = defineAction({
  type: 'runSqlTransaction',
  icon: 'database-zap',
  params: {
    sql: defineSqlParam({ localNames: ['row'] }),
    table: makeOptional(defineTableParam()),
    database,
    timeoutSeconds,
  },
  effects: ['userDatabases'],
  output: changesOutput,
  risks: ['dataLoss'],
  example: {
    sql: 'CREATE TABLE IF NOT EXISTS expenses (item TEXT, price REAL);\nINSERT INTO expenses VALUES ({{row.item}}, {{row.price}})',
    table: EXPENSE_ROWS,
  },
  async executeStep({ table, ...params }, { userDatabases, clock }) {
    const statements: BoundStatement[] = table ? [] : params.sql();
    for (const row of table ?? []) {
      statements.push(...params.sql({ row }));
      await clock.yieldControl();
    }
    const executeStatements = userDatabases.openDatabase(params.database);
    return (await executeStatements([...statements, CHANGES_STATEMENT], params.timeoutSeconds))[0];
  },
});

const importSqlTable = defineAction({
  type: 'importSqlTable',
  icon: 'database-backup',
  params: {
    table: defineTableParam(),
    tableName: defineTextParam({ isIdentifier: true, placeholder: 'expenses' }),
    ifExists: defineChoiceParam({ options: ['append', 'replace', 'fail'] }),
    database,
    timeoutSeconds,
  },
  effects: ['userDatabases'],
  output: { type: 'number', defaultName: 'rowCount', mock: 1 },
  risks: ['dataLoss'],
  suggestedNextTypes: ['querySql'],
  example: { table: EXPENSE_ROWS, tableName: 'expenses' },
  async executeStep({ table, tableName, ifExists, ...params }, { userDatabases }) {
    const executeStatements = userDatabases.openDatabase(params.database);
    const quotedName = quoteIdentifier(tableName);
    if (ifExists === 'replace') {
      const dropStatement = createStatement(`DROP TABLE IF EXISTS ${quotedName}`);
      const statements = [dropStatement, ...buildImportStatements(tableName, table)];
      await executeStatements(statements, params.timeoutSeconds);
      return table.length;
    }
    const infoStatement = createStatement(`PRAGMA table_info(${quotedName})`);
    const existingColumns = await executeStatements([infoStatement], params.timeoutSeconds);
    if (existingColumns.length > 0 && ifExists === 'fail') {
      throw new UserError('sql.error.tableExists', { name: tableName });
    }
    if (existingColumns.length === 0 || table.length > 0) {
      assertDigitsSurvive(table, existingColumns);
      await executeStatements(buildImportStatements(tableName, table), params.timeoutSeconds);
    }
    return table.length;
  },
});

const listSqlTables = defineAction({
  type: 'listSqlTables',
  icon: 'table-properties',
  params: { database, timeoutSeconds },
  effects: ['userDatabases'],
  output: { type: 'list', defaultName: 'tableNames', mock: ['expenses'] },
  example: {},
  async executeStep(params, { userDatabases }) {
    const statement = createStatement(
      "SELECT name FROM sqlite_master WHERE type IN ('table', 'view') AND name NOT GLOB 'sqlite_*' ORDER BY name",
    );
    const executeStatements = userDatabases.openDatabase(params.database);
    const rows = await executeStatements([statement], params.timeoutSeconds);
    return rows.map(({ name }) => name ?? null);
  },
});

const queryTableWithSql = defineAction({
  type: 'queryTableWithSql',
  icon: 'table',
  params: {
    table: defineTableParam(),
    sql: defineSqlParam({ defaultValue: 'SELECT * FROM data' }),
    otherTables: defineRowsParam({
      fields: { name: defineTextParam({ isIdentifier: true }), table: defineTableParam() },
      isAdvanced: true,
    }),
    timeoutSeconds,
  },
  effects: ['memoryDatabase'],
  output: { type: 'table', defaultName: 'rows', mock: EXPENSE_ROWS },
  suggestedNextTypes: ['writeCsvFile'],
  example: { table: EXPENSE_ROWS, sql: 'SELECT item, sum(price) AS total FROM data GROUP BY item' },
  executeStep({ table, otherTables, ...params }, { memoryDatabase }) {
    const sources = [{ name: 'data', table }, ...otherTables];
    const names = sources.map(({ name }) => name.toLowerCase());
    const repeatedName = names.find((name, index) => names.indexOf(name) !== index);
    if (repeatedName !== undefined) {
      throw new UserError('sql.error.tableExists', { name: repeatedName });
    }
    const imports = sources.flatMap((source) => buildImportStatements(source.name, source.table));
    return memoryDatabase.executeStatements([...imports, ...params.sql()], params.timeoutSeconds);
  },
});

export const sqlActions = defineGroup('script', 'sql', [
  executeSql,
  querySql,
  querySqlValue,
  runSqlTransaction,
  importSqlTable,
  listSqlTables,
  queryTableWithSql,
]);
