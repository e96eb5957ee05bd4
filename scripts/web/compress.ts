// Writes a .br and a .gz beside each text file, so that the server never compresses them itself.

import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { filesIn } from './files';

export async function precompress(out: string) {
  const files = await filesIn(out, /\.(js|css|html|svg|json|wasm)$/);
  await Promise.all(
    files.map(async (file) => {
      const content = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
      await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
    }),
  );
}
