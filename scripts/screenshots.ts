// Takes the README's picture, docs/screens.png: five phone screens of the built app on demo data.

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { launchOptions } from '../e2e/support/chromium';
import { cameraJpeg } from '../e2e/support/images';
import { PHONE, pickFiles, signIn } from '../e2e/support/pages';
import { readSettings } from '../server/src/foundation/settings';
import { startServer } from '../server/src/start';
import { fillDemo } from './demo';
import { paint } from './demo/paint';
import { honshu } from './demo/trails/world';
import { photosOf } from './demo/trails/sample';

const OUT = fileURLToPath(new URL('../docs/screens.png', import.meta.url));
const GAP = 20;
const UNDER_TOP_BAR = 69;

/** The sample's photos as files from a camera, with their times and positions in EXIF. */
const cameraRoll = () =>
  Promise.all(
    photosOf(honshu).map(async ({ painting, meta: { localTime, lat, lng } }, index) => {
      const shot = { time: localTime.slice(0, 19), lat: lat ?? undefined, lng: lng ?? undefined };
      const tagged = await cameraJpeg(`IMG_${index}.jpg`, { ...shot, width: 900, height: 600 });
      const input = await sharp((await paint(painting)).image)
        .resize(900, 600)
        .toBuffer();
      const buffer = await sharp(tagged.buffer).composite([{ input }]).keepExif().toBuffer();
      return { ...tagged, buffer };
    }),
  );

async function takeScreens(page: Page): Promise<Buffer[]> {
  const screens: Buffer[] = [];
  const named = (role: 'button' | 'link' | 'tab', name: string | RegExp) =>
    page.getByRole(role, { name }).first();
  async function scroll(pixels: number) {
    await page.mouse.move(PHONE.width / 2, PHONE.height / 2);
    await page.mouse.wheel(0, pixels);
  }
  async function take() {
    await page.mouse.move(0, 0);
    // Pictures load and fade in, and the map draws its tiles, with nothing to announce the end.
    await page.waitForTimeout(3000);
    screens.push(await page.screenshot());
  }

  await take();
  await named('link', /Coast week/).click();
  await named('button', /^Photo at/).waitFor();
  const toToggle = ((await named('button', /^Timeline$/).boundingBox())?.y ?? 0) - UNDER_TOP_BAR;
  await scroll(toToggle);
  await take();
  await scroll(-toToggle);
  await named('button', /^Map$/).click();
  await take();
  await named('button', /^Timeline$/).click();
  await named('link', /^Cinque Terre/).click();
  await named('link', /Cliff path/).click();
  await take();
  await named('tab', 'Create').click();
  await pickFiles(named('button', 'From photos'), await cameraRoll());
  await named('button', 'Create trail and upload').waitFor();
  await page.waitForTimeout(5000);
  await take();
  // The proposal goes before the album, which was on the way.
  return screens.toSpliced(3, 2, ...screens.slice(3).reverse());
}

async function writeStrip(screens: Buffer[]) {
  const { width, height } = PHONE;
  const svg = (rect: string) =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect x="0.5" y="0.5" width="${width - 1}" height="${height - 1}" rx="26" ${rect}/></svg>`,
    );
  const framed = screens.map(async (screen, index) => ({
    input: await sharp(screen)
      .resize(width, height)
      .composite([
        { input: svg('fill="#fff"'), blend: 'dest-in' },
        { input: svg('fill="none" stroke="#9fb0bd"') },
      ])
      .toBuffer(),
    left: index * (width + GAP),
    top: 0,
  }));
  const size = { width: screens.length * (width + GAP) - GAP, height };
  await sharp({ create: { ...size, channels: 4, background: '#0000' } })
    .composite(await Promise.all(framed))
    .png({ palette: true, effort: 10 })
    .toFile(OUT);
}

const dataDir = mkdtempSync(join(tmpdir(), 'travel-memory-screens-'));
const server = await startServer(readSettings({ PORT: '0', DATA_DIR: dataDir }));
const browser = await chromium.launch(launchOptions());
try {
  const account = await fillDemo(server.url);
  const page = await browser.newPage({ viewport: PHONE, deviceScaleFactor: 2, locale: 'en-IE' });
  await signIn(page, server.url, account);
  await writeStrip(await takeScreens(page));
  console.log(`Wrote ${OUT}`);
} finally {
  await browser.close();
  await server.close();
  rmSync(dataDir, { recursive: true });
}
