import { chunk } from 'es-toolkit';
import { UserError } from '../i18n/user-error';
import { convertToText } from '../macro/values/conversion';
import { createTable, getColumnNames, type Table } from '../macro/values/table';
import { getField, type ValueObject } from '../macro/values/value';
import type { BoundStatement, SqlCell, SqlResult } from '../platform/script';
import { convertToCell, MAX_PARAMETER_COUNT } from './sql-binding';

/** Digits that a numeric column would store as a different number. */
const IDENTIFIER_DIGITS_PATTERN = /^(0\d+|\+\d+|\d{19,})$/;

export function quoteIdentifier(name: string): string {
  return `"${name.replaceAll('"', '""').replaceAll('\0', '')}"`;
}

export function createStatement(sql: string): BoundStatement {
  return { sql, parameters: [] };
}

/** A repeated column name, as a join gives, gets a number: `id`, `id_2`. */
export function convertResultToTable({ columnNames, rows }: SqlResult): Table {
  const uniqueNames: string[] = [];
  for (const columnName of columnNames) {
    let name = columnName;
    for (let number = 2; uniqueNames.includes(name); number++) {
      name = `${columnName}_${number}`;
    }
    uniqueNames.push(name);
  }
  return createTable(
    uniqueNames,
    rows.map((cells) =>
      Object.fromEntries(uniqueNames.map((name, index) => [name, cells[index]!])),
    ),
  );
}

function getCell(row: ValueObject, columnName: string): SqlCell {
  return convertToCell(getField(row, columnName) ?? null);
}

/** A column that mixes numbers and text has no type, so that SQLite converts neither. */
function inferColumnType(table: Table, columnName: string): 'NUMERIC' | 'TEXT' | '' {
  const cells = table.map((row) => getCell(row, columnName));
  const hasText = cells.some((cell) => typeof cell === 'string' && cell !== '');
  if (cells.some((cell) => typeof cell === 'number')) {
    return hasText ? '' : 'NUMERIC';
  }
  return hasText ? 'TEXT' : '';
}

/** Creates tableName unless it exists, and inserts the rows in batches. */
export function buildImportStatements(tableName: string, table: Table): BoundStatement[] {
  const columns = getColumnNames(table).map((name) => ({
    name,
    quotedName: quoteIdentifier(name),
    type: inferColumnType(table, name),
  }));
  if (columns.length === 0 || columns.length > MAX_PARAMETER_COUNT) {
    throw new UserError('sql.error.columnCount', { name: tableName, max: MAX_PARAMETER_COUNT });
  }
  const target = quoteIdentifier(tableName);
  const definitions = columns.map(({ quotedName, type }) => `${quotedName} ${type}`).join(', ');
  const quotedNames = columns.map(({ quotedName }) => quotedName).join(', ');
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const listCells = (row: ValueObject): SqlCell[] =>
    columns.map(({ name, type }) => {
      const cell = getCell(row, name);
      // SQLite sorts empty text above every number.
      return cell === '' && type === 'NUMERIC' ? null : cell;
    });
  return [
    createStatement(`CREATE TABLE IF NOT EXISTS ${target} (${definitions})`),
    ...chunk(table, Math.floor(MAX_PARAMETER_COUNT / columns.length)).map((rows) => ({
      sql: `INSERT INTO ${target} (${quotedNames}) VALUES ${rows.map(() => placeholders).join(', ')}`,
      parameters: rows.flatMap(listCells),
    })),
  ];
}

/** Throws when a numeric column of existingColumns (`PRAGMA table_info`) would alter a value. */
export function assertDigitsSurvive(table: Table, existingColumns: Table): void {
  const numericNames = existingColumns
    .filter(({ type }) => !/^$|CHAR|CLOB|TEXT|BLOB/i.test(convertToText(type ?? '')))
    .map(({ name }) => convertToText(name ?? '').toLowerCase());
  const columnNames = getColumnNames(table).filter((name) =>
    numericNames.includes(name.toLowerCase()),
  );
  for (const column of columnNames) {
    const value = table
      .map((row) => getCell(row, column))
      .find((cell) => typeof cell === 'string' && IDENTIFIER_DIGITS_PATTERN.test(cell));
    if (value) {
      throw new UserError('sql.error.numericColumn', { column, value });
    }
  }
}
