// Starts the real server for a test: in memory, or on PostgreSQL when TEST_DATABASE_URL is set.

import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { readSettings } from '../../src/foundation/settings';
import { startServer } from '../../src/start';
import { clientFor } from './client';

/** A new, empty PostgreSQL database. */
export async function createDatabase(adminUrl: string) {
  const name = `test_${randomBytes(6).toString('hex')}`;
  async function run(statement: string) {
    const admin = new pg.Client(adminUrl);
    await admin.connect();
    await admin.query(statement).finally(() => admin.end());
  }
  await run(`create database ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return { url: url.href, drop: () => run(`drop database ${name} with (force)`) };
}

type Options = {
  /** Settings, by their environment names. */
  env?: Record<string, string>;
  /** A database file in `dataDir`, which `restart` needs. */
  onDisk?: boolean;
  /** Where to make the database; null for SQLite. */
  postgres?: string | null;
};

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export async function startTestServer(options: Options = {}) {
  const { env, onDisk = false, postgres = process.env.TEST_DATABASE_URL } = options;
  const dataDir = mkdtempSync(join(tmpdir(), 'travel-memory-'));
  const database = postgres ? await createDatabase(postgres) : undefined;
  const variables = {
    PORT: '0',
    DATA_DIR: dataDir,
    DATABASE_URL: database?.url,
    RATE_LIMITS: 'off',
    ...env,
  };
  let ahead = 0;
  const launch = () =>
    startServer(readSettings(variables), { now: () => Date.now() + ahead, inMemory: !onDisk });

  let running = await launch();
  const { url } = running;
  variables.PORT = new URL(url).port;

  async function stop() {
    const closing = running.close();
    running.app.server.closeAllConnections();
    await closing;
  }
  const start = async () => void (running = await launch());

  return {
    url,
    dataDir,
    databaseUrl: database?.url,
    get ctx() {
      return running.ctx;
    },
    ...clientFor(url),
    /** Moves the server's clock on. Past 15 minutes, clients need `renew()`. */
    advanceClock: (milliseconds: number) => void (ahead += milliseconds),
    runJobs: () => running.ctx.jobs.runDue(),
    stop,
    start,
    restart: () => stop().then(start),
    async close() {
      await stop();
      await database?.drop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
