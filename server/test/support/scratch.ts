// Temporary things that go when the test ends.

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { spawnServer } from './process';
import { startTestServer } from './server';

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

/** A connected socket. Rejects if the server refuses it. */
export async function scratchSocket(url: string, token: unknown, options = {}) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    ...options,
  });
  onTestFinished(() => void socket.close());
  await new Promise((resolve, reject) =>
    socket.once('connect', () => resolve(undefined)).once('connect_error', reject),
  );
  return socket;
}
