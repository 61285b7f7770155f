import type { VariableScope } from '../../engine/variables/variable-scope';
import { UserError } from '../../i18n/user-error';
import { convertToTable } from '../../macro/values/conversion';
import {
  getColumnNames,
  getDeclaredColumnNames,
  isTable,
  type Table,
} from '../../macro/values/table';
import { getField, setField, type Value, type ValueObject } from '../../macro/values/value';
import { truncateText } from '../../macro/values/value-preview';
import {
  defineConditionsParam,
  defineMatchModeParam,
  defineParam,
  describeAnyValue,
  type ConditionTest,
  type MatchMode,
} from '../params';

export const EXAMPLE_TABLE: Table = [
  { name: 'Tea', price: 4 },
  { name: 'Coffee', price: 9 },
];
export const EXAMPLE_CONDITIONS = [
  { leftOperand: '{{row.price}}', operator: 'greaterThan', rightOperand: 5 },
];
export const TABLE_OUTPUT = { type: 'table' as const, defaultName: 'table', mock: EXAMPLE_TABLE };

export const ROW_NAMES = ['row', 'index'];
export const ROW_CONDITION_PARAMS = {
  conditions: defineConditionsParam({ localNames: ROW_NAMES }),
  matchMode: defineMatchModeParam(),
};

/** Resolves in constant time, for actions that read one row and often run in a loop. */
export const INDEXED_TABLE_PARAM = defineParam(
  'table',
  { labelKey: 'data.table' as const },
  {
    parseValue: (value) => (isTable(value) ? value : convertToTable(value)),
    describeValue: describeAnyValue,
  },
);

export function createRowTest(params: {
  conditions: ConditionTest;
  matchMode: MatchMode;
}): (row: ValueObject, index: number) => boolean {
  return (row, index) => params.conditions(params.matchMode, { row, index: index + 1 });
}

/** Returns the variable's own table. Change it only inside variables.mutateValue. */
export function getTableVariable(variables: VariableScope, name: string): Table {
  const table = variables.getValue(name);
  if (!Array.isArray(table) || (table.length > 0 && !isTable(table))) {
    throw new UserError('dataError.notTableVariable', { name });
  }
  return table as Table;
}

/** Throws for a misspelt column. An empty list with no declared columns accepts any name. */
export function assertColumns(table: Table, columnNames: string[]): void {
  const declaredNames = getDeclaredColumnNames(table) ?? [];
  const isUnknown = (name: string): boolean =>
    !declaredNames.includes(name) && !table.some((row) => Object.hasOwn(row, name));
  const columnName =
    table.length + declaredNames.length > 0 ? columnNames.find(isUnknown) : undefined;
  if (columnName !== undefined) {
    throw new UserError('dataError.columnNotFound', {
      columnName,
      columnNames: truncateText(getColumnNames(table).join(', '), 200),
    });
  }
}

export function assertDistinctColumns(columnNames: string[]): void {
  const seenNames = new Set<string>();
  for (const columnName of columnNames) {
    if (seenNames.has(columnName)) {
      throw new UserError('dataError.duplicateColumn', { columnName });
    }
    seenNames.add(columnName);
  }
}

/** A missing cell is empty text. */
export function getCell(row: ValueObject | undefined, columnName: string): Value {
  const cell = row && getField(row, columnName);
  return cell === undefined ? '' : cell;
}

export function createRow(
  columnNames: string[],
  getValue: (columnName: string, index: number) => Value,
): ValueObject {
  const row: ValueObject = {};
  for (let index = 0; index < columnNames.length; index++) {
    setField(row, columnNames[index]!, getValue(columnNames[index]!, index));
  }
  return row;
}

/** position counts from 1, or from the end when negative. */
export function findRow(table: Table, position: number): ValueObject | undefined {
  return table[position < 0 ? table.length + position : position - 1];
}

export function createRowNotFoundError(table: Table, position: number): UserError {
  return new UserError('dataError.rowNotFound', { position, count: table.length });
}
