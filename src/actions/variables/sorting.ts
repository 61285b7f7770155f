import type { StepClock } from '../../engine/step-context';
import { convertToNumber, convertToText, readNumber } from '../../macro/values/conversion';
import type { Value } from '../../macro/values/value';
import { defineChoiceParam } from '../params';
import { mapItems } from './iteration';

const SORT_ORDERS = ['natural', 'numeric', 'locale'] as const;
type SortOrder = (typeof SORT_ORDERS)[number];

export const SORT_ORDER_PARAM = defineChoiceParam({
  options: SORT_ORDERS,
  optionKeyPrefix: 'data.sortOrder',
  labelKey: 'data.sortOrder',
  isAdvanced: true,
});

export interface SortCriterion<Item> {
  getValue(item: Item): Value;
  direction: 'ascending' | 'descending';
  sortOrder: SortOrder;
}

/** null is a blank value. */
type SortKey = number | string | null;
type IndexComparator = (leftIndex: number, rightIndex: number) => number;

const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+(?:Z|[+-]\d\d:\d\d)$/;
const RUN_LENGTH = 1_024;
const MERGE_BATCH_SIZE = 2_048;

/** Prefixes digits with their count, so that "item 2" precedes "item 10" as plain text. */
function encodeDigits(digits: string): string {
  const significantDigits = digits[0] === '0' ? digits.replace(/^0+/, '') : digits;
  return `0${String.fromCharCode(0x30 + significantDigits.length)}${significantDigits}`;
}

function createNaturalKey(text: string): string {
  const isInstant = INSTANT_PATTERN.test(text) && !Number.isNaN(Date.parse(text));
  const lowerText = (isInstant ? new Date(text).toISOString() : text).toLowerCase();
  // Accents are ignored on Latin letters only: й is a letter of its own.
  const plainText = lowerText.replace(/[\u00C0-\u024Fё]/g, (letter) => letter.normalize('NFD')[0]!);
  return plainText.replace(/\d+/g, encodeDigits);
}

function createSortKey(value: Value, sortOrder: SortOrder): SortKey {
  if (typeof value === 'number') {
    return value;
  }
  const text = convertToText(value).trim();
  if (text === '') {
    return null;
  }
  if (sortOrder === 'numeric') {
    return convertToNumber(text);
  }
  // Longer digit strings are ids, which a number would round.
  const number = text.length <= 15 || text.includes('.') ? readNumber(text) : undefined;
  return number ?? (sortOrder === 'natural' ? createNaturalKey(text) : text);
}

/** Numbers precede text, and blank values come last in both directions. */
function createComparator(
  keys: SortKey[],
  sign: number,
  collator?: Intl.Collator,
): IndexComparator {
  return (leftIndex, rightIndex) => {
    const left = keys[leftIndex] as SortKey;
    const right = keys[rightIndex] as SortKey;
    if (left === right) {
      return 0;
    }
    if (left === null || right === null) {
      return left === null ? 1 : -1;
    }
    if (typeof left !== typeof right) {
      return typeof left === 'number' ? -sign : sign;
    }
    if (collator && typeof left === 'string') {
      return sign * collator.compare(left, right as string);
    }
    return left < right ? -sign : sign;
  };
}

async function mergeRuns(
  left: number[],
  right: number[],
  compare: IndexComparator,
  clock: StepClock,
): Promise<number[]> {
  const merged: number[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  const hasBoth = (): boolean => leftIndex < left.length && rightIndex < right.length;
  while (hasBoth()) {
    for (let count = 0; count < MERGE_BATCH_SIZE && hasBoth(); count++) {
      const isLeftFirst = compare(left[leftIndex]!, right[rightIndex]!) <= 0;
      merged.push(isLeftFirst ? left[leftIndex++]! : right[rightIndex++]!);
    }
    await clock.yieldControl();
  }
  return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
}

/** A stable merge sort. Array.prototype.sort cannot pause for Stop, so it sorts only short runs. */
async function sortIndexes(
  indexes: number[],
  compare: IndexComparator,
  clock: StepClock,
): Promise<number[]> {
  if (indexes.length <= RUN_LENGTH) {
    await clock.yieldControl();
    return indexes.sort(compare);
  }
  const middle = indexes.length >> 1;
  const left = await sortIndexes(indexes.slice(0, middle), compare, clock);
  const right = await sortIndexes(indexes.slice(middle), compare, clock);
  return mergeRuns(left, right, compare, clock);
}

/** Returns a sorted copy. Each later criterion breaks the ties of the earlier ones. */
export async function sortItems<Item>(
  items: Item[],
  criteria: SortCriterion<Item>[],
  locale: string,
  clock: StepClock,
): Promise<Item[]> {
  const comparators: IndexComparator[] = [];
  for (const { getValue, direction, sortOrder } of criteria) {
    const keys = await mapItems(items, clock, (item) => createSortKey(getValue(item), sortOrder));
    const collator =
      sortOrder === 'locale' ? new Intl.Collator(locale, { numeric: true }) : undefined;
    comparators.push(createComparator(keys, direction === 'ascending' ? 1 : -1, collator));
  }
  const compare = comparators.reduce(
    (compareFirst, compareNext) => (left, right) =>
      compareFirst(left, right) || compareNext(left, right),
  );
  const indexes = await sortIndexes(
    items.map((_item, index) => index),
    compare,
    clock,
  );
  return indexes.map((index) => items[index]!);
}
