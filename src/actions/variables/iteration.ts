import type { StepClock } from '../../engine/step-context';
import { LIMITS } from '../../macro/limits';
import type { Value } from '../../macro/values/value';
import { createValueTooLargeError, measureValue } from '../../macro/values/value-copy';

/** The number of items between two chances for Stop and the UI. */
export const BATCH_SIZE = 256;

export async function forEachItem<Item>(
  items: readonly Item[],
  clock: StepClock,
  visit: (item: Item, index: number) => void,
): Promise<void> {
  const visitBatch = (startIndex: number): void => {
    const endIndex = Math.min(items.length, startIndex + BATCH_SIZE);
    for (let index = startIndex; index < endIndex; index++) {
      visit(items[index]!, index);
    }
  };
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    visitBatch(startIndex);
    await clock.yieldControl();
  }
}

export async function filterItems<Item>(
  items: readonly Item[],
  clock: StepClock,
  isKept: (item: Item, index: number) => boolean,
): Promise<Item[]> {
  const keptItems: Item[] = [];
  await forEachItem(items, clock, (item, index) => {
    if (isKept(item, index)) {
      keptItems.push(item);
    }
  });
  return keptItems;
}

export async function mapItems<Item, Result>(
  items: readonly Item[],
  clock: StepClock,
  transform: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachItem(items, clock, (item, index) => results.push(transform(item, index)));
  return results;
}

/** Refuses a result by its predicted size, before it is built. */
export function assertSize(size: number): void {
  if (size > LIMITS.valueBytes) {
    throw createValueTooLargeError();
  }
}

/** Returns a function that passes each part of a result through, and throws once they exceed the limit. */
export function createSizeGuard(): <Part extends Value>(part: Part) => Part {
  let size = 0;
  return (part) => {
    size += measureValue(part);
    assertSize(size);
    return part;
  };
}

/** Replaces the content of list in place with a subset of it, and returns the number of items removed. */
export function replaceItems<Item>(list: Item[], keptItems: Item[]): number {
  const removedCount = list.length - keptItems.length;
  keptItems.forEach((item, index) => (list[index] = item));
  list.length = keptItems.length;
  return removedCount;
}
