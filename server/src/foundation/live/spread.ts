// Gathers what happens on this node, and passes it in batches to the watchers on every node.

import { SECOND } from '@travel-memory/core';
import { listeners, type Happening } from './changes';
import type { LiveServer, Needs } from './server';
import { createWatchers } from './watchers';

const GATHER_MS = 50;
/** However much happens, a node sends one batch in this time, which names each thing once. */
const BATCH_EVERY = SECOND;

/** Returns the function that stops it. */
export function spreadChanges(io: LiveServer, { db, engine, log }: Needs) {
  const watchers = createWatchers(io, db, (err) =>
    log.warn({ err }, 'Open screens could not be told of a change'),
  );
  const gathered = new Map<string, Happening & { at: number }>();
  let timer: NodeJS.Timeout | undefined;
  let sentAt = -Infinity;

  function send() {
    timer = undefined;
    sentAt = performance.now();
    const batch = [...gathered.values()].map(({ at, ...rest }) => ({ ...rest, age: sentAt - at }));
    gathered.clear();
    watchers.tell(batch);
    if (engine.pool) io.serverSideEmit('happened', batch);
  }

  io.on('happened', watchers.tell);
  listeners.set(db, (happening) => {
    const at = performance.now();
    gathered.set(Object.values(happening).join(), { ...happening, at });
    timer ??= setTimeout(send, Math.max(GATHER_MS, sentAt + BATCH_EVERY - at));
  });

  return () => {
    listeners.delete(db);
    clearTimeout(timer);
    return watchers.stop();
  };
}
