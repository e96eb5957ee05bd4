// Serves until a signal, then lets the requests under way finish.

import { SECOND } from '@travel-memory/core';
import type { Settings } from '../foundation/settings';
import { startServer } from '../start';

const GRACE = 10 * SECOND;

export async function serve(settings: Settings) {
  const server = await startServer(settings);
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
