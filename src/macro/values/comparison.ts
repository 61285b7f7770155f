import { isEqual } from 'es-toolkit';
import { convertToNumber, convertToText, readBoolean, readNumber } from './conversion';
import type { Value } from './value';

/** Digits that a number cannot hold: a leading zero ("007") or more than 15 of them. */
const IDENTIFIER_PATTERN = /^\s*(0\d|\+|-?\d{16})/;
const ISO_DATE_PATTERN = /^\d{4}-\d\d-\d\d(T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d))?$/;
const TIME_OF_DAY_PATTERN = /^(\d\d?):(\d\d)(?::(\d\d))?$/;

export function isEmptyValue(value: Value): boolean {
  if (typeof value === 'object') {
    return value === null || (Array.isArray(value) ? value : Object.keys(value)).length === 0;
  }
  return typeof value === 'string' && value.trim() === '';
}

/** "123" equals 123 and "1.50" equals "1.5", but the texts "007" and "7" differ. */
export function areValuesEqual(left: Value, right: Value): boolean {
  if (left === right) {
    return true;
  }
  if (typeof left === 'object' && typeof right === 'object') {
    return isEqual(left, right);
  }
  if (typeof left === 'boolean' || typeof right === 'boolean') {
    return readBoolean(left) === readBoolean(right);
  }
  if (
    typeof left === 'string' &&
    typeof right === 'string' &&
    (IDENTIFIER_PATTERN.test(left) || IDENTIFIER_PATTERN.test(right))
  ) {
    return false;
  }
  const leftNumber = readNumber(left);
  return leftNumber === undefined
    ? convertToText(left) === convertToText(right)
    : leftNumber === readNumber(right);
}

function readSecondOfDay(text: string): number | undefined {
  const match = TIME_OF_DAY_PATTERN.exec(text);
  return match
    ? Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3] ?? 0)
    : undefined;
}

/** Orders two numbers, ISO dates or times of day. Throws for anything else, naming the value. */
export function compareValues(left: Value, right: Value): number {
  if (typeof left === 'string' && typeof right === 'string') {
    if (ISO_DATE_PATTERN.test(left) && ISO_DATE_PATTERN.test(right)) {
      return Date.parse(left) - Date.parse(right);
    }
    const leftSecond = readSecondOfDay(left);
    const rightSecond = readSecondOfDay(right);
    if (leftSecond !== undefined && rightSecond !== undefined) {
      return leftSecond - rightSecond;
    }
  }
  return convertToNumber(left) - convertToNumber(right);
}

/** Tests a list for an item, and any other value for a part of its text. */
export function containsValue(container: Value, item: Value): boolean {
  return Array.isArray(container)
    ? container.some((candidate) => areValuesEqual(candidate, item))
    : convertToText(container).includes(convertToText(item));
}
