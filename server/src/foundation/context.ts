// What a running server hands to each feature.

import type { FastifyBaseLogger } from 'fastify';
import type { Db, Engine } from './db';
import type { FileStore } from './files';
import type { Jobs } from './jobs';
import type { Live } from './live/server';
import type { Places } from './places';
import type { Tokens } from './sessions/tokens';
import type { Settings } from './settings';
import type { Throttle } from './throttle';

export type Context = {
  settings: Settings;
  db: Db;
  engine: Engine;
  files: FileStore;
  jobs: Jobs;
  live: Live;
  places: Places;
  tokens: Tokens;
  throttle: Throttle;
  log: FastifyBaseLogger;
  /** Milliseconds since 1970. Every stored time comes from here, never from the database. */
  now: () => number;
};
