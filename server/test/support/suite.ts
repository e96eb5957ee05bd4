// One server for a whole test file.

import { afterAll } from 'vitest';
import { startTestServer } from './server';

export async function serverForFile(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  afterAll(() => server.close());
  return server;
}
