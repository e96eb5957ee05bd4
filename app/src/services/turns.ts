// Long work on the thread that draws, in turns short enough that the screen keeps answering.

import { range } from 'd3-array';

const TURN_MS = 20;

export const nextTurn = () => new Promise<void>((resolve) => setTimeout(resolve));

export const inSlices = <Value>(values: Value[], size: number): Value[][] =>
  range(0, values.length, size).map((start) => values.slice(start, start + size));

/** One after the other, also when `each` answers later. */
export async function mapInTurns<Value, Result>(
  values: Iterable<Value>,
  each: (value: Value, index: number) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  let turnEnds = Date.now() + TURN_MS;
  for (const value of values) {
    if (Date.now() >= turnEnds) {
      await nextTurn();
      turnEnds = Date.now() + TURN_MS;
    }
    results.push(await each(value, results.length));
  }
  return results;
}
