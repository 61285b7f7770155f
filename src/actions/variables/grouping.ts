import type { StepClock } from '../../engine/step-context';
import { formatJson } from '../../formats/json';
import { isIdentifierText } from '../../formats/number-text';
import { readNumber } from '../../macro/values/conversion';
import type { Value } from '../../macro/values/value';
import { forEachItem } from './iteration';

export type EqualityKey = string | number;

/** A Map key that treats values as conditions do: 123 equals "123", and "007" differs from "7". */
export function getEqualityKey(value: Value, ignoreCase: boolean): EqualityKey {
  if (typeof value === 'number') {
    return value;
  }
  const text =
    typeof value === 'object' && value !== null
      ? formatJson(value, { indentSize: 0, areKeysSorted: true })
      : String(value ?? '');
  const number = readNumber(text);
  if (number !== undefined && !isIdentifierText(text.trim())) {
    return number;
  }
  return ignoreCase ? text.toLowerCase() : text;
}

/** Groups keep the order of their first items. */
export async function groupItems<Item>(
  items: Item[],
  clock: StepClock,
  getKey: (item: Item) => EqualityKey,
): Promise<Map<EqualityKey, Item[]>> {
  const groups = new Map<EqualityKey, Item[]>();
  await forEachItem(items, clock, (item) => {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  });
  return groups;
}

/** Keeps one item for each key, in the order of the items that remain. */
export async function deduplicateItems<Item>(
  items: Item[],
  clock: StepClock,
  getKey: (item: Item) => EqualityKey,
  keptItem: 'first' | 'last' = 'first',
): Promise<Item[]> {
  const seenKeys = new Set<EqualityKey>();
  const uniqueItems: Item[] = [];
  await forEachItem(keptItem === 'first' ? items : [...items].reverse(), clock, (item) => {
    const key = getKey(item);
    if (!seenKeys.has(key)) {
      seenKeys.add(key);
      uniqueItems.push(item);
    }
  });
  return keptItem === 'first' ? uniqueItems : uniqueItems.reverse();
}
