// Remembers what each installed or built thing was made from, so that nothing is made twice.
// Plain JavaScript with no imports from packages: it runs before anything is installed.

import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

const IRRELEVANT = /^(node_modules|\.expo|ios|android|testing)$|\.test\.tsx?$/;

function hashInto(hash, path) {
  if (!statSync(join(root, path)).isDirectory())
    return hash.update(path).update(readFileSync(join(root, path)));
  for (const name of readdirSync(join(root, path)).sort())
    if (!IRRELEVANT.test(name)) hashInto(hash, `${path}/${name}`);
  return hash;
}

export function tracked({ inputs, output, record, salt = '' }) {
  const fingerprint = () =>
    inputs.reduce(hashInto, createHash('sha256').update(salt)).digest('hex');
  const file = join(root, record);
  const exists = () => existsSync(join(root, output));
  return {
    exists,
    isCurrent: () => exists() && existsSync(file) && readFileSync(file, 'utf8') === fingerprint(),
    /** Answers with a function to call once the making has succeeded. */
    begin() {
      const before = fingerprint();
      rmSync(file, { force: true });
      return () => {
        mkdirSync(dirname(file), { recursive: true });
        writeFileSync(file, before);
      };
    },
  };
}

export const packages = tracked({
  inputs: ['package-lock.json'],
  output: 'node_modules/tsx',
  record: 'node_modules/.installed',
  // Native modules are compiled for one major version of Node.
  salt: process.versions.modules,
});
