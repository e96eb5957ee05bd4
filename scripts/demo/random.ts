// Seeded chance, so that the demo is the same on every machine.

import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof randomFrom>;

export function randomFrom(seed: string) {
  let draws = 0;
  let bytes = Buffer.alloc(0);
  function next(): number {
    if (draws % 16 === 0) bytes = createHash('sha256').update(`${seed} ${draws}`).digest();
    return bytes.readUInt16BE((draws++ % 16) * 2) / 2 ** 16;
  }
  return {
    between: (low: number, high: number) => low + next() * (high - low),
    chance: (share: number) => next() < share,
    pick: <T>(choices: readonly [T, ...T[]]): T =>
      choices[Math.floor(next() * choices.length)] ?? choices[0],
  };
}
