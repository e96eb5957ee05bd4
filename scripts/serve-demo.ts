// Serves a data folder of its own, filled with sample trails the first time.

import { existsSync, renameSync, rmSync } from 'node:fs';
import { serve } from '../server/src/commands/serve';
import { exitOnOperatorError } from '../server/src/foundation/errors';
import { readSettings, type Settings } from '../server/src/foundation/settings';
import { startServer } from '../server/src/start';
import { fillDemo } from './demo';
import { emailOf, SAMPLE_PASSWORD } from './demo/people';

/** Under another name until it is whole, so that an interrupted run starts afresh. */
async function fill({ dataDir }: Settings) {
  console.log(
    'Drawing and uploading the sample trails (about half a minute, the first time only)…',
  );
  const unfinished = `${dataDir}.unfinished`;
  rmSync(unfinished, { recursive: true, force: true });
  const server = await startServer(
    readSettings({ DATA_DIR: unfinished, PORT: '0', RATE_LIMITS: 'off' }),
  );
  await fillDemo(server.url).finally(server.close);
  renameSync(unfinished, dataDir);
}

async function run() {
  const usual = readSettings(process.env);
  const settings = {
    ...usual,
    dataDir: `${usual.dataDir}-demo`,
    databaseUrl: undefined,
    s3: undefined,
  };
  if (!existsSync(settings.dataDir)) await fill(settings);
  await serve(settings);
  console.log(
    `Everyone and everything here is a sample. Sign in as ${emailOf('mara')} with the password ${SAMPLE_PASSWORD}`,
  );
}

await run().catch(exitOnOperatorError);
