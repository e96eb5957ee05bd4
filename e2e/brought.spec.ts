// What comes with people's photos: sidecars, edits, captions and other colour spaces.

import { readFile } from 'node:fs/promises';
import { toneMap } from '@travel-memory/core/exif';
import sharp from 'sharp';
import { button, cameraJpeg, createLayers, expect, pickFiles, test } from './support';
import { drop } from './support/drop';
import { colorGap, photosByHash, quadrantsOf, sha256Of } from './support/stored';

const file = (name: string, content: Buffer | string) => ({
  name,
  mimeType: '',
  buffer: Buffer.from(content),
});
const shot = async (name: string, time?: string) =>
  (await cameraJpeg(name, { time, width: 60, height: 40 })).buffer;

const takeout = (instant: string, fields = {}) =>
  JSON.stringify({
    photoTakenTime: { timestamp: String(Date.parse(instant) / 1000) },
    geoData: { latitude: 44.4095, longitude: 8.9265 },
    ...fields,
  });
const xmp = (caption: string) =>
  `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description xmlns:dc="http://purl.org/dc/elements/1.1/" dc:description="${caption}"/></rdf:RDF></x:xmpmeta>`;

test('a Takeout folder becomes a trail, without its bin and its edited originals', async ({
  server,
  open,
}) => {
  const mara = await server.signUp('Mara');
  const page = await open(mara, '/create');
  await expect(button(page, /^From photos/)).toBeVisible();
  const edit = await shot('edit');
  await drop(page, {
    'Takeout/archive_browser.html': '<html>',
    'Takeout/Genoa/metadata.json': '{"title":"Genoa"}',
    'Takeout/Genoa/a.jpg': await shot('a'),
    'Takeout/Genoa/a-edited.jpg': edit,
    'Takeout/Genoa/a.jpg.supplemental-metadata.json': takeout('2026-05-03T08:00Z', {
      description: 'Boats',
    }),
    'Takeout/Genoa/a(1).jpg': await shot('another a'),
    'Takeout 2/Genoa/a.jpg.supplemental-metadata(1).json': takeout('2026-05-03T09:00Z'),
    'Takeout/Bin/b.jpg': await shot('b'),
    'Takeout/Bin/b.jpg.json': takeout('2026-05-03T10:00Z', { trashed: true }),
  });
  await expect(page.getByLabel('Title', { exact: true })).toHaveValue('Genoa, 3 May 2026');
  await expect(page.getByText('1 trashed or archived photo left out')).toBeVisible();
  await expect(page.getByText('1 original left out for its edit')).toBeVisible();
  await expect(page.getByText('1 caption came along')).toBeVisible();
  await button(page, 'Create trail and upload').click();
  await expect(page.getByText('2 photos added')).toBeVisible();

  const path = `${new URL(page.url()).pathname}/photos`;
  const photos = await photosByHash(server, mara, path);
  expect([...photos.keys()][0]).toBe(sha256Of(edit));
  const inGenoa = { timeSource: 'exif', utcOffsetMinutes: 120, placeName: 'Genoa' };
  expect([...photos.values()]).toMatchObject([
    { ...inGenoa, takenAt: '2026-05-03T08:00:00.000Z', caption: 'Boats' },
    { ...inGenoa, takenAt: '2026-05-03T09:00:00.000Z', caption: '' },
  ]);
  await button(page, 'Remove').click();
  await expect.poll(() => mara.all(path)).toMatchObject([{ caption: '' }, { caption: '' }]);
});

test('both of a pair can be kept, and captions removed while they are being sent', async ({
  server,
  open,
}) => {
  const mara = await server.signUp('Mara');
  const { album } = await createLayers(mara);
  const page = await open(mara, `/albums/${album.id}`);
  const captions = async () =>
    (await mara.all(`/albums/${album.id}/photos`)).map(({ caption }) => caption);

  let answer = () => {};
  const held = new Promise<void>((resolve) => (answer = resolve));
  await page.route('**/api/albums/*/photos', async (route) => {
    if (route.request().method() === 'POST') await held;
    await route.continue();
  });
  const chooser = page.waitForEvent('filechooser');
  const sending = page.waitForRequest(
    (request) => request.method() === 'POST' && request.url().endsWith('/photos'),
  );
  await pickFiles(button(page, 'Add photos'), [
    file('IMG_0001.JPG', await shot('original', '2026-05-03T10:00:00')),
    file('IMG_E0001.JPG', await shot('edit', '2026-05-03T10:00:00')),
    // The same name from another day is another photo.
    file('IMG_0002.JPG', await shot('one', '2026-05-03T11:00:00')),
    file('IMG_E0002.JPG', await shot('other', '2026-05-04T11:00:00')),
    file('IMG_0002.JPG.xmp', xmp('Private')),
  ]);
  expect(await (await chooser).element().getAttribute('accept')).toContain('.json,.xmp');
  await sending;
  await expect(page.getByRole('progressbar', { name: 'IMG_0002.JPG' })).toBeVisible();
  await expect(page.getByText('1 caption came along')).toBeVisible();
  await button(page, 'Remove').click();
  await button(page, 'Keep both').click();
  answer();
  await expect(page.getByText('4 photos added')).toBeVisible();
  await expect.poll(captions).toEqual(['', '', '', '']);
  await expect(page.getByText(/came along|left out/)).toHaveCount(0);
});

/**
 * Says what a HEIC's numbers mean, in place of its optional `pixi` property. They are also called
 * YCgCo, which turns the fixture's full blue into a middling green that a tone curve can move.
 */
function declared(heic: Buffer, primaries: number, transfer: number): Buffer {
  const codes = String.fromCharCode(0, primaries, 0, transfer, 0, 8, 128);
  const colr = Buffer.from(`\0\0\0\x13colrnclx${codes}`, 'latin1');
  const [at, iloc] = [heic.indexOf('pixi') - 4, heic.indexOf('iloc')];
  const hdr = Buffer.concat([heic.subarray(0, at), colr, heic.subarray(at + 16)]);
  const sizes = ['meta', 'iprp', 'ipco'].map((type) => heic.indexOf(type) - 4);
  for (const number of [...sizes, iloc + 16, iloc + 34]) {
    hdr.writeUInt32BE(heic.readUInt32BE(number) + colr.length - 16, number);
  }
  return hdr;
}

test('Adobe RGB and HDR HEIF are stored in their true colours', async ({ server, open }) => {
  const mara = await server.signUp('Mara');
  const { album } = await createLayers(mara);
  const page = await open(mara, `/albums/${album.id}`);
  const adobe = await sharp({
    create: { width: 64, height: 48, channels: 3, background: { r: 172, g: 44, b: 44 } },
  })
    .withExif({ IFD4: { InteroperabilityIndex: 'R03' } })
    .jpeg()
    .toBuffer();
  const heic = await readFile(new URL('fixtures/red-corner.heic', import.meta.url));
  const originals = [adobe, declared(heic, 1, 13), declared(heic, 9, 16)];
  await pickFiles(
    button(page, 'Add photos'),
    originals.map((bytes, at) => file(`${at}.HIF`, bytes)),
  );
  await expect(page.getByText('3 photos added')).toBeVisible({ timeout: 30_000 });

  const photos = await photosByHash(server, mara, `/albums/${album.id}/photos`);
  const [red, stored, mapped] = await Promise.all(
    originals.map(async (bytes) => (await quadrantsOf(mara, photos.get(sha256Of(bytes)).id))[3]!),
  );
  expect(colorGap(red!, [200, 40, 40])).toBeLessThan(6);
  const wanted = Uint8ClampedArray.of(...stored!, 255);
  toneMap(wanted, { primaries: 'bt2020', transfer: 'pq' });
  expect(colorGap(stored!, [...wanted])).toBeGreaterThan(20);
  expect(colorGap(mapped!, [...wanted])).toBeLessThan(8);
});
