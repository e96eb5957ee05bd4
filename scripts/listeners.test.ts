import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';

const source = fileURLToPath(new URL('../app/src', import.meta.url));
const read = (file: string) => readFileSync(join(source, file), 'utf8');

test('every module that starts listening when it runs is named in shell/listeners.ts', () => {
  const named = [...read('shell/listeners.ts').matchAll(/^import '(.+)'/gm)].map(([, path]) =>
    resolve(source, 'shell', path),
  );
  const listening = readdirSync(source, { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .filter((file) => /^(onSignOut|[\w.()]+\.subscribe)\(/m.test(read(file)))
    .map((file) => join(source, file).replace(/(\.web)?\.tsx?$/, ''));
  expect(new Set(named)).toEqual(new Set(listening));
});
