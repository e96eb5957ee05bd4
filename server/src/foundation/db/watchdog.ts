// Ends queries that wait on a PostgreSQL that has stopped answering. A time limit on queries would
// also end those that are only long, such as a migration, so a new connection asks if it is there.

import { SECOND } from '@travel-memory/core';
import pg from 'pg';

const SUSPICIOUS = 2 * SECOND;
export const CONNECT_TIMEOUT = 5 * SECOND;

/** A refusal, such as for too many connections, is an answer too. */
async function answers(connectionString: string) {
  const probe = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT });
  probe.on('error', () => undefined);
  try {
    await probe.connect();
    void probe.end();
    return true;
  } catch (error) {
    return error instanceof pg.DatabaseError;
  }
}

export function createWatchdog(connectionString: string) {
  let asking: Promise<boolean> | undefined;

  return function watch<Result>(client: pg.Client, query: Promise<Result>): Promise<Result> {
    let waiting = true;
    const timer = setInterval(async () => {
      asking ??= answers(connectionString).finally(() => (asking = undefined));
      if (!(await asking) && waiting) void client.end();
    }, SUSPICIOUS);
    return query.finally(() => {
      waiting = false;
      clearInterval(timer);
    });
  };
}
