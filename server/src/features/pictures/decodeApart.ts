// Decodes a costly image in a process of its own. In the server, each thread that had decoded one
// would keep that memory for good.

import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { MINUTE } from '@travel-memory/core';
import { refusal } from './refusals';

/** It lies beside this file's source, and beside its bundle. */
const DECODER = fileURLToPath(new URL('./decoder.js', import.meta.url));

export async function decodeApart(bytes: Buffer, side: number): Promise<Buffer> {
  const running = promisify(execFile)(process.execPath, [DECODER, String(side)], {
    encoding: 'buffer',
    maxBuffer: Infinity,
    timeout: MINUTE,
  });
  // A decoder that ends before it has read everything is reported by its exit.
  running.child.stdin?.on('error', () => undefined).end(bytes);
  const { stdout } = await running.catch((error: unknown) => {
    // Only its own refusal blames the image. If it could not start or was killed, a retry may work.
    throw running.child.exitCode === 1 ? refusal('damaged_image') : error;
  });
  return stdout;
}
