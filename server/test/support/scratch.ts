// Temporary things that go when the test ends.

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { spawnServer } from './process';
import { startTestServer } from './server';
import { connectSocket } from './sockets';

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'travel-memory-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function scratchServer(...options: Parameters<typeof startTestServer>) {
  const server = await startTestServer(...options);
  onTestFinished(server.close);
  return server;
}

export async function scratchProcess(...options: Parameters<typeof spawnServer>) {
  const server = await spawnServer(...options);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

export async function scratchSocket(...options: Parameters<typeof connectSocket>) {
  const { socket } = await connectSocket(...options);
  onTestFinished(() => void socket.close());
  return socket;
}
