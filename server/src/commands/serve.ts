// Serves until a signal, then lets the requests under way finish.

import { Session } from 'node:inspector/promises';
import { SECOND } from '@travel-memory/core';
import type { Settings } from '../foundation/settings';
import { startServer } from '../start';

const GRACE = 10 * SECOND;

/** Starting leaves 30 MiB that V8 would keep. This session is in-process, and opens no port. */
async function releaseMemory() {
  const session = new Session();
  session.connect();
  await session.post('HeapProfiler.collectGarbage');
  // Not from within its own callback, where it would wait for itself.
  setImmediate(() => session.disconnect());
}

export async function serve(settings: Settings) {
  const server = await startServer(settings);
  setTimeout(releaseMemory, SECOND).unref();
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
