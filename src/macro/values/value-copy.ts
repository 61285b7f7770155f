import { UserError } from '../../i18n/user-error';
import { LIMITS } from '../limits';
import { createTable, getDeclaredColumnNames, type Table } from './table';
import { setField, type Value, type ValueObject } from './value';

const SCALAR_SIZE = 8;

export function createValueTooLargeError(): UserError {
  return new UserError('error.valueTooLarge', { limit: LIMITS.valueBytes / 1024 / 1024 });
}

/** Approximates the size of value as JSON. Stops counting once it exceeds the value limit. */
export function measureValue(value: Value, depth = 0): number {
  if (typeof value !== 'object' || value === null) {
    return typeof value === 'string' ? value.length + 1 : SCALAR_SIZE;
  }
  if (depth > LIMITS.valueDepth) {
    throw new UserError('error.valueTooDeep', { limit: LIMITS.valueDepth });
  }
  let size = 2;
  for (const item of Array.isArray(value) ? value : Object.values(value)) {
    size += measureValue(item, depth + 1);
    if (size > LIMITS.valueBytes) {
      break;
    }
  }
  return size;
}

/** Copies value deeply. A table keeps its declared columns. */
export function copyValue<Source extends Value>(value: Source): Source;
export function copyValue(value: Value): Value {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (Array.isArray(value)) {
    const items = value.map((item) => copyValue(item));
    const columnNames = getDeclaredColumnNames(value);
    return columnNames ? createTable([...columnNames], items as Table) : items;
  }
  const copy: ValueObject = {};
  for (const key in value) {
    setField(copy, key, copyValue(value[key] ?? null));
  }
  return copy;
}
