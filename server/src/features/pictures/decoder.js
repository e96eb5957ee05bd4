// A program of its own: reads an image, and writes it upright and within the given side, as a PNG.

import process from 'node:process';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';

const side = Number(process.argv[2]);
sharp.cache(false);
sharp(await buffer(process.stdin), { failOn: 'error', limitInputPixels: false })
  .autoOrient()
  .resize(side, side, { fit: 'inside', withoutEnlargement: true })
  .png({ compressionLevel: 0 })
  .pipe(process.stdout);
