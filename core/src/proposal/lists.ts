// List operations that grouping needs.

import { greatest, group, rollup } from 'd3-array';

export type Filled<T> = [T, ...T[]];

export const isFilled = <T>(items: T[]): items is Filled<T> => items.length > 0;

export const lastOf = <T>(items: Filled<T>): T => items[items.length - 1] ?? items[0];

/** Groups in the order of their first members. */
export const bucketsOf = <T>(items: readonly T[], keyOf: (item: T) => unknown) =>
  [...group(items, keyOf).values()] as Filled<T>[];

/** The item with the lowest cost, the earliest on a tie. An infinite cost rules an item out. */
export function cheapest<T>(items: readonly T[], costOf: (item: T) => number): T | undefined {
  let best: T | undefined;
  let lowest = Infinity;
  for (const item of items) {
    const cost = costOf(item);
    if (cost < lowest) [best, lowest] = [item, cost];
  }
  return best;
}

/** The value that most items have, the earliest on a tie. Those without one do not count. */
export function commonest<T, Value>(items: readonly T[], valueOf: (item: T) => Value | undefined) {
  const counts = rollup(items, (same) => same.length, valueOf);
  counts.delete(undefined);
  return greatest(counts, ([, count]) => count)?.[0];
}

/** In items that rise in time, the index of the first at `time` or later. */
export function firstFrom<T>(items: readonly T[], time: number, timeOf: (item: T) => number) {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (timeOf(items[middle] as T) < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

export const countDistinct = <T>(items: readonly T[], keyOf: (item: T) => unknown): number =>
  new Set(items.map(keyOf)).size;
