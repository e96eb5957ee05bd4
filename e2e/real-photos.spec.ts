// Sends the photos under PHOTO_SAMPLES through the app. Each subfolder has an expected.json.

import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { DateTime } from 'luxon';
import { button, createLayers, expect, pickFiles, test } from './support';
import { photosByHash, sha256Of } from './support/stored';

const root = process.env.PHOTO_SAMPLES!;
const samples = readdirSync(root)
  .filter((folder) => existsSync(join(root, folder, 'expected.json')))
  .flatMap((folder) =>
    JSON.parse(readFileSync(join(root, folder, 'expected.json'), 'utf8')).map((sample) => ({
      ...sample,
      path: join(root, folder, sample.file),
    })),
  );

async function upload(page: Page, files) {
  await pickFiles(page.getByRole('button', { name: 'Add photos' }), files);
  const outcome = page.getByText(/^\d+ photos? added|\d+ failed/);
  await expect(outcome).toHaveText(`${files.length} photos added`, { timeout: 170_000 });
}

function checkTime(photo, sample) {
  const clock = sample.localTime ?? sample.fallbackTime;
  if (!clock && sample.gpsUtc && sample.lat !== null) {
    const time = { timeSource: 'exif', takenAt: new Date(sample.gpsUtc).toISOString() };
    return expect.soft(photo, sample.file).toMatchObject(time);
  }
  if (!clock) {
    expect.soft(photo.timeSource, sample.file).toBe('file');
    const gap = Date.parse(photo.takenAt) - statSync(sample.path).mtimeMs;
    return expect.soft(Math.abs(gap), sample.file).toBeLessThan(1_000);
  }
  expect.soft(photo.timeSource, sample.file).toBe('exif');
  const reading = `${clock}.${(sample.subSec ?? '').slice(0, 3).padEnd(3, '0')}`;
  const instant = sample.utc ?? (sample.offset && reading + sample.offset);
  if (instant) return expect.soft(Date.parse(photo.takenAt), sample.file).toBe(Date.parse(instant));
  const shown = DateTime.fromISO(photo.takenAt).toUTC(photo.utcOffsetMinutes);
  expect.soft(shown.toISO({ includeOffset: false }), sample.file).toBe(reading);
}

function checkPlace(photo, sample) {
  for (const axis of ['lat', 'lng']) {
    if (sample[axis] === null) expect.soft(photo[axis], sample.file).toBeNull();
    else expect.soft(photo[axis], sample.file).toBeCloseTo(sample[axis], 5);
  }
}

function checkShape(photo, sample) {
  const scale = Math.min(1, 2048 / Math.max(sample.width, sample.height));
  expect
    .soft([photo.width, photo.height], sample.file)
    .toEqual([Math.round(sample.width * scale), Math.round(sample.height * scale)]);
}

const BATCH = 45;

for (let start = 0; start < samples.length; start += BATCH) {
  const batch = samples.slice(start, start + BATCH);

  test(`time, place and shape of ${batch[0].file} to ${batch.at(-1).file}`, async ({
    server,
    open,
  }) => {
    test.setTimeout(180_000);
    const owner = await server.signUp();
    const { album } = await createLayers(owner);
    await upload(
      await open(owner, `/albums/${album.id}`),
      batch.map(({ path }) => path),
    );

    const photos = await photosByHash(server, owner, `/albums/${album.id}/photos`);
    const byHash = new Map(batch.map((sample) => [sha256Of(readFileSync(sample.path)), sample]));
    const inOrder = [...photos].map(([sha256, photo]) => {
      const sample = byHash.get(sha256);
      checkTime(photo, sample);
      checkPlace(photo, sample);
      checkShape(photo, sample);
      return sample;
    });
    expect(inOrder).toHaveLength(batch.length);
    for (const group of new Set(batch.map((sample) => sample.group).filter(Boolean))) {
      const order = inOrder.filter((sample) => sample.group === group).map((each) => each.order);
      expect.soft(order, group).toEqual(order.toSorted());
    }
  });
}

const walk = samples.filter(({ file }) => file.startsWith('walk/'));

test('a walk picked in shuffled order becomes a timeline and a route that outlast a restart', async ({
  server,
  open,
  openElsewhere,
}) => {
  test.skip(walk.length === 0, 'The samples have no walk/ folder');
  const times = walk.map(({ localTime }) => localTime.slice(11, 16)).sort();
  // Renamed too, since the queue works through a batch by name.
  const shuffled = walk
    .map(({ path }) => readFileSync(path))
    .map((buffer) => ({ name: `${sha256Of(buffer)}.jpg`, mimeType: 'image/jpeg', buffer }));
  const owner = await server.signUp();
  const { trail, album } = await createLayers(owner);
  await upload(await open(owner, `/albums/${album.id}`), shuffled);

  await server.restart();
  const page = await openElsewhere(owner, `/trails/${trail.id}`, {
    viewport: { width: 390, height: 3000 },
  });
  const tiles = page.getByTestId('timeline').getByRole('button', { name: /^Photo at/ });
  await expect(tiles).toHaveCount(walk.length);
  const asRead = await tiles.evaluateAll((all) =>
    all
      .map((tile) => ({ time: tile.ariaLabel!.slice(9, 14), box: tile.getBoundingClientRect() }))
      .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
      .map(({ time }) => time),
  );
  expect(asRead).toEqual(times);

  await page.getByRole('button', { name: 'Map', exact: true }).click();
  await expect(page.locator('.map-route').first()).toBeVisible();
  await expect(page.getByText(/^No location/)).toBeHidden();
});

test('the walk goes from picked to published, with its first stop hidden', async ({
  server,
  open,
  openElsewhere,
}) => {
  test.skip(walk.length === 0, 'The samples have no walk/ folder');
  const [mara, sam] = await Promise.all(['Mara', 'Sam'].map(server.signUp));
  const page = await open(mara, '/create');
  await pickFiles(
    button(page, /^From photos/),
    walk.map(({ path }) => path),
  );
  await button(page, 'Who can see this trail: Private').click();
  await page.getByRole('radio', { name: /^Public/ }).click();
  await button(page, /^Hide: .*First stop/).click();
  await button(page, 'Choose Public').click();
  await button(page, 'Create trail and upload').click();
  await expect(page.getByText('Anyone signed in can see this')).toBeVisible();
  await expect.poll(async () => (await sam.all('/feed'))[0]?.photoCount).toBe(walk.length);

  const [trail] = await sam.all('/feed');
  const photos = await sam.all(`/trails/${trail.id}/photos`);
  const inOrder = walk.toSorted((a, b) => a.localTime.localeCompare(b.localTime));
  expect(photos[0].placeHidden).toBe(true);
  expect(photos.some(({ placeHidden }) => !placeHidden)).toBe(true);
  for (const [index, photo] of photos.entries()) {
    if (photo.placeHidden) expect(photo.lat).not.toBeCloseTo(inOrder[index].lat, 5);
    else checkPlace(photo, inOrder[index]);
  }

  const reader = await openElsewhere(sam);
  await reader.getByRole('link', { name: /^Open .*Arezzo/ }).click();
  await expect(reader.getByText(/Exact place hidden/).first()).toBeVisible();
});
