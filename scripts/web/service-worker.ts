// Bundles the service worker, with the list of the files that the app needs in order to start.

import { build } from 'esbuild';
import { readFile } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { filesIn, hashOf } from './files';

export async function writeServiceWorker(entry: string, out: string) {
  const page = await readFile(join(out, 'index.html'), 'utf8');
  const linked = page.match(/(?<=(?:src|href)=")\/[^"]+/g) ?? [];
  // Fonts, drawings, the date pickers, the map, the viewer's gestures, and the worker that prepares uploads.
  const used = await filesIn(
    out,
    /(icons-\w+|roboto-latin-\d+-[\w-]+)\.woff2$|(plain|Pickers|LeafletMap|GestureStrip)-\w+\.js$|^assets.*\.svg$/,
  );
  const urls = [
    '/index.html',
    ...linked,
    ...used.map((file) => `/${relative(out, file).replaceAll(sep, '/')}`),
  ];
  const files = await Promise.all(
    [...new Set(urls)].map(async (url) => ({
      url,
      // With no revision, Workbox takes the copy that the browser has just downloaded.
      revision: url.startsWith('/_expo/') ? null : hashOf(await readFile(join(out, url))),
    })),
  );
  await build({
    entryPoints: [entry],
    outfile: join(out, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { SHELL_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
  });
}
