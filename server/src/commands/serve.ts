// Serves until a signal, then lets the requests under way finish.

import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { SECOND } from '@travel-memory/core';
import type { Settings } from '../foundation/settings';
import { startServer } from '../start';

const GRACE = 10 * SECOND;

/** Starting leaves 30 MiB of garbage, and V8 gives none back until it has had a full collection. */
function collectGarbage() {
  setFlagsFromString('--expose-gc');
  (runInNewContext('gc') as () => void)();
}

export async function serve(settings: Settings) {
  const server = await startServer(settings);
  setTimeout(collectGarbage, SECOND).unref();
  let stopping = false;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => {
      // Under npm one Ctrl+C arrives twice.
      if (stopping) return;
      stopping = true;
      setTimeout(() => server.app.server.closeAllConnections(), GRACE).unref();
      void server.close().then(() => console.log('Stopped.'));
    });

  const { databaseUrl, s3, dataDir } = settings;
  console.log(`Database: ${databaseUrl ? 'PostgreSQL' : `SQLite in ${dataDir}`}`);
  console.log(`Photos: ${s3 ? `bucket ${s3.bucket}` : dataDir}`);
  console.log(`Travel Memory is running at ${server.url}`);
}
