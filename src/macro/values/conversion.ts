import type { TranslationKey } from '../../i18n/translation-key';
import { UserError } from '../../i18n/user-error';
import { isTable, type Table } from './table';
import { isValueObject, type Value, type ValueType } from './value';
import { previewValue } from './value-preview';

const NUMBER_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const BOOLEAN_WORDS = new Map([
  ...['true', 'yes', 'on', '1'].map((word) => [word, true] as const),
  ...['false', 'no', 'off', '0', ''].map((word) => [word, false] as const),
]);
const ERROR_PREVIEW_LENGTH = 120;

/** Creates an error whose text names the offending value as `{value}`. */
export function createValueError(key: TranslationKey, value: Value): UserError {
  return new UserError(key, { value: previewValue(value, ERROR_PREVIEW_LENGTH) });
}

export function getValueType(value: Value): ValueType {
  switch (typeof value) {
    case 'string':
      return 'text';
    case 'number':
      return 'number';
    case 'boolean':
      return 'bool';
    default:
      if (Array.isArray(value)) {
        return isTable(value) ? 'table' : 'list';
      }
      return 'json';
  }
}

export function convertToText(value: Value): string {
  if (value === null) {
    return '';
  }
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}

/** Reads a number, or text in plain decimal notation. Grouped and localized text is not a number. */
export function readNumber(value: Value): number | undefined {
  if (typeof value === 'number') {
    return value;
  }
  const isNumericText = typeof value === 'string' && NUMBER_PATTERN.test(value.trim());
  return isNumericText && Number.isFinite(Number(value)) ? Number(value) : undefined;
}

export function convertToNumber(value: Value): number {
  const number = readNumber(value);
  if (number === undefined) {
    throw createValueError('error.notNumber', value);
  }
  return number;
}

/** Rejects NaN and infinities, and removes binary rounding noise: 0.1 + 0.2 gives 0.3. */
export function normalizeNumber(number: number): number {
  if (Number.isInteger(number)) {
    return number === 0 ? 0 : number;
  }
  if (!Number.isFinite(number)) {
    throw new UserError('error.notFinite');
  }
  return Number(number.toPrecision(15));
}

export function readBoolean(value: Value): boolean | undefined {
  return typeof value === 'boolean'
    ? value
    : BOOLEAN_WORDS.get(
        previewValue(value ?? '', 20)
          .trim()
          .toLowerCase(),
      );
}

export function convertToBoolean(value: Value): boolean {
  const boolean = readBoolean(value);
  if (boolean === undefined) {
    throw createValueError('error.notBool', value);
  }
  return boolean;
}

function parseJsonText(value: Value, errorKey: TranslationKey): Value {
  if (typeof value !== 'string') {
    return value;
  }
  try {
    return JSON.parse(value) as Value;
  } catch {
    throw createValueError(errorKey, value);
  }
}

/** Parses text as JSON and returns any other value unchanged. */
export function convertToJson(value: Value): Value {
  return parseJsonText(value, 'error.notJson');
}

export function convertToList(value: Value): Value[] {
  const list = parseJsonText(value, 'error.notList');
  if (!Array.isArray(list)) {
    throw createValueError('error.notList', value);
  }
  return list;
}

export function convertToTable(value: Value): Table {
  const rows = parseJsonText(value, 'error.notTable');
  if (!Array.isArray(rows) || !rows.every(isValueObject)) {
    throw createValueError('error.notTable', value);
  }
  return rows;
}

export const VALUE_CONVERTERS: Record<ValueType, (value: Value) => Value> = {
  text: convertToText,
  number: convertToNumber,
  bool: convertToBoolean,
  list: convertToList,
  table: convertToTable,
  json: convertToJson,
};
