// Long work on the thread that draws, in turns short enough that the screen keeps answering.

const TURN_MS = 20;

export const nextTurn = () => new Promise<void>((resolve) => setTimeout(resolve));

/** One after the other, also when `each` answers later. */
export async function mapInTurns<Value, Result>(
  values: Iterable<Value>,
  each: (value: Value, index: number) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  let turnEnds = Date.now() + TURN_MS;
  for (const value of values) {
    results.push(await each(value, results.length));
    if (Date.now() < turnEnds) continue;
    await nextTurn();
    turnEnds = Date.now() + TURN_MS;
  }
  return results;
}
