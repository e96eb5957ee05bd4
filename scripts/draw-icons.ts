// Renders the phones' icon and splash mark from app/assets/icon.svg. Run it after changing that.

import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const asset = (name: string) => fileURLToPath(new URL(`../app/assets/${name}`, import.meta.url));
const render = (svg: string) => sharp(Buffer.from(svg), { density: 800 }).resize(1024);

const icon = await readFile(asset('icon.svg'), 'utf8');

// iOS rounds the corners itself, and refuses an icon with transparency.
await render(icon.replace(/ rx="\d+"/, ''))
  .removeAlpha()
  .toFile(asset('icon.png'));

// Android crops to a circle two thirds as wide, over a ground of its own.
const mark = icon.replace(/<rect id="ground"[^>]*>/, '').replace('0 0 96 96', '-24 -24 144 144');
await render(mark).toFile(asset('mark.png'));
