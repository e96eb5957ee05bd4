// Finding and naming the files of the browser app.

import { createHash } from 'node:crypto';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';

/** Everything under this folder has its content's hash in its name, so it can be cached for good. */
const HASHED = '_expo/static';

export async function filesIn(folder: string, pattern: RegExp) {
  const names = await readdir(folder, { recursive: true });
  return names.filter((name) => pattern.test(name)).map((name) => join(folder, name));
}

export const hashOf = (content: string | Buffer) =>
  createHash('sha256').update(content).digest('hex').slice(0, 32);

/** Returns the file's URL. */
export async function writeHashed(out: string, fileName: string, content: string | Buffer) {
  const { name, ext } = parse(fileName);
  const url = `/${HASHED}/${name}-${hashOf(content)}${ext}`;
  await mkdir(join(out, HASHED), { recursive: true });
  await writeFile(join(out, url), content);
  return url;
}
