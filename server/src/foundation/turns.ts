// Long work is cut into slices, and the slices of all such work take turns with ordinary requests.

import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

/** A pause shorter than this cannot be timed. */
const SHORTEST_PAUSE = 2;

let queue = Promise.resolve();

/**
 * Await it before each slice, outside any transaction. One slice runs at a time, and is followed by
 * a pause of half its length: a request needs many turns, and would otherwise meet a slice in each.
 */
export function giveWay(): Promise<void> {
  const turn = queue.then(() => nextTurn());
  queue = turn.then(async () => {
    const start = performance.now();
    await nextTurn();
    const pause = (performance.now() - start) / 2;
    if (pause >= SHORTEST_PAUSE) await sleep(pause);
  });
  return turn;
}
