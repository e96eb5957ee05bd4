// Runs the built `travel-memory` command as its own process, as an operator would.

import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { sum } from 'd3-array';
import { clientFor } from './client';

const BUILT = fileURLToPath(new URL('../../../dist/server/cli.js', import.meta.url));

type Variables = Record<string, string | undefined>;
/** Nothing of the developer's own settings gets through. */
const environment = (variables: Variables) => ({
  PATH: process.env.PATH,
  PORT: '0',
  RATE_LIMITS: 'off',
  ...variables,
});

export function runCommand(args: string[], variables: Variables, cli = BUILT) {
  return new Promise<{ code: number; stdout: string; stderr: string }>((resolve) =>
    execFile(
      process.execPath,
      [cli, ...args],
      { env: environment(variables), timeout: 50_000 },
      (error, stdout, stderr) => resolve({ code: error ? Number(error.code) : 0, stdout, stderr }),
    ),
  );
}

const kibibytes = (pid: number | string | undefined, field: string) =>
  Number(readFileSync(`/proc/${pid}/status`, 'utf8').match(`${field}:\\s+(\\d+)`)?.[1]);

/** Past this heap the server dies, as it would on a small machine. */
export const MEMORY_CAP = { NODE_OPTIONS: '--max-old-space-size=256' };

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;

export async function spawnServer(variables: Variables & { DATA_DIR: string }, cli = BUILT) {
  const child = spawn(process.execPath, [cli], { env: environment(variables) });
  const exited = once(child, 'exit');
  let output = '';
  child.stderr.on('data', (text) => (output += text));
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      output += `${line}\n`;
      const address = line.match(/running at (\S+)/)?.[1];
      if (address) resolve(address);
    });
    void exited.then(() => reject(new Error(`The server did not start: ${output}`)));
  });

  return {
    url,
    ...clientFor(url),
    output: () => output,
    /** Resident memory in MiB, now or at its peak. Linux only. */
    memory: (when: 'now' | 'peak' = 'now') =>
      kibibytes(child.pid, when === 'now' ? 'VmRSS' : 'VmHWM') / 1024,
    /** The same now, with the processes that it has started. What they share counts once. */
    memoryWithChildren() {
      const children = readFileSync(`/proc/${child.pid}/task/${child.pid}/children`, 'utf8');
      const ownOf = (pid: string) => {
        try {
          return kibibytes(pid, 'RssAnon') || 0;
        } catch {
          return 0;
        }
      };
      return (kibibytes(child.pid, 'VmRSS') + sum(children.split(' '), ownOf)) / 1024;
    },
    /** Answers with the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0] as number | null;
    },
  };
}
