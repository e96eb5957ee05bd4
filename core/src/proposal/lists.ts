// List operations that grouping needs, and that Hermes and Node 20 lack.

export type Filled<T> = [T, ...T[]];

export const isFilled = <T>(items: T[]): items is Filled<T> => items.length > 0;

export const lastOf = <T>(items: Filled<T>): T => items[items.length - 1] ?? items[0];

/** Groups in the order of their first members. */
export function bucketsOf<T>(items: readonly T[], keyOf: (item: T) => unknown): Filled<T>[] {
  const buckets = new Map<unknown, Filled<T>>();
  for (const item of items) {
    const key = keyOf(item);
    const bucket = buckets.get(key);
    if (bucket) bucket.push(item);
    else buckets.set(key, [item]);
  }
  return [...buckets.values()];
}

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

export const countDistinct = <T>(items: readonly T[], keyOf: (item: T) => unknown): number =>
  new Set(items.map(keyOf)).size;
