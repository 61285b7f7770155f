import { isValueObject, type Value, type ValueObject } from './value';

/** A table is a list of row objects. */
export type Table = ValueObject[];

// Row objects alone cannot hold the column order (JavaScript sorts keys such as "2024" first) or
// the columns of an empty table.
const declaredColumnNames = new WeakMap<Value[], string[]>();

/** Declares the columns of rows, in order, and returns rows. */
export function createTable(columnNames: string[], rows: Table): Table {
  declaredColumnNames.set(rows, columnNames);
  return rows;
}

export function getDeclaredColumnNames(list: Value[]): string[] | undefined {
  return declaredColumnNames.get(list);
}

/** Returns the declared columns, followed by any other key of any row. */
export function getColumnNames(table: Table): string[] {
  const columnNames = new Set(declaredColumnNames.get(table));
  for (const row of table) {
    for (const columnName in row) {
      columnNames.add(columnName);
    }
  }
  return [...columnNames];
}

/** Constant time: inspects the first and the last item only. */
export function isTable(value: Value): value is Table {
  if (!Array.isArray(value)) {
    return false;
  }
  return value.length === 0
    ? declaredColumnNames.has(value)
    : isValueObject(value[0]) && isValueObject(value[value.length - 1]);
}
