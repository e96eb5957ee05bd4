// Sends the pictures under PHOTO_CASES through the app. Its expected.json has each one's right result.

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DateTime } from 'luxon';
import { button, createLayers, expect, pickFiles, test } from './support';
import { colorGap, photosByHash, quadrantsOf } from './support/stored';

const root = process.env.PHOTO_CASES ?? '';
test.skip(!root, 'PHOTO_CASES names no folder');

const cases = root ? JSON.parse(readFileSync(join(root, 'expected.json'), 'utf8')) : [];
const pathsOf = (some) =>
  some.flatMap(({ file, sidecar }) => [file, sidecar].filter(Boolean).map((n) => join(root, n)));

function check(photo, right) {
  const soft = (value: unknown, what: string) => expect.soft(value, `${right.file}: ${what}`);
  const shown = DateTime.fromISO(photo.takenAt).toUTC(photo.utcOffsetMinutes);
  soft(shown.toISO()?.slice(0, 19), 'clock').toBe(right.shownTime ?? right.localTime);
  if (right.utc) soft(Date.parse(photo.takenAt), 'instant').toBe(Date.parse(right.utc));
  soft(photo, 'facts').toMatchObject({
    timeSource: 'exif',
    width: right.width,
    height: right.height,
    lat: right.lat === null ? null : expect.closeTo(right.lat, 5),
    lng: right.lng === null ? null : expect.closeTo(right.lng, 5),
    caption: right.caption ?? '',
    placeStale: !!right.offRoute,
    ...(right.country && { country: right.country }),
  });
  if (right.accept) soft(photo.placeName, 'place').toMatch(new RegExp(right.accept.join('|')));
}

function checkColors(found: number[][], { file, quadrantsSrgb, tolerance, minSaturation }) {
  for (const [at, color] of found.entries()) {
    const [low, high] = [Math.min(...color), Math.max(...color)];
    const right = quadrantsSrgb[at];
    if (tolerance) expect.soft(colorGap(color, right), file).toBeLessThanOrEqual(tolerance);
    if (minSaturation && new Set(right).size > 1) {
      expect.soft((high - low) / high, file).toBeGreaterThanOrEqual(minSaturation);
      expect.soft(color.indexOf(high), file).toBe(right.indexOf(Math.max(...right)));
    }
  }
}

test('every picture gets its right time, place, caption and colours', async ({ server, open }) => {
  const owner = await server.signUp();
  const { album } = await createLayers(owner);
  const page = await open(owner, `/albums/${album.id}`);
  const kept = cases.filter(({ leftOut }) => !leftOut);
  await pickFiles(button(page, 'Add photos'), pathsOf(cases));
  await expect(page.getByText(`${kept.length} photos added`)).toBeVisible({ timeout: 60_000 });
  const captions = kept.filter(({ caption }) => caption).length;
  await expect(page.getByText(new RegExp(`^${captions} captions? came along`))).toBeVisible();
  await expect(button(page, 'Keep both')).toBeVisible();

  const photos = await photosByHash(server, owner, `/albums/${album.id}/photos`);
  expect([...photos.keys()].sort()).toEqual(kept.map(({ sha256 }) => sha256).sort());
  for (const right of kept) {
    const photo = photos.get(right.sha256);
    check(photo, right);
    if (right.quadrantsSrgb) checkColors(await quadrantsOf(owner, photo.id), right);
  }
  const inOrder = [...photos.keys()].map((hash) => kept.find(({ sha256 }) => sha256 === hash));
  for (const name of new Set(kept.map(({ group }) => group).filter(Boolean))) {
    const order = inOrder.filter(({ group }) => group === name).map((right) => right.order);
    expect.soft(order, name).toEqual(order.toSorted());
  }
});

test('a stale fix is no part of the title, the stops or the distance', async ({ server, open }) => {
  const page = await open(await server.signUp(), '/create');
  await pickFiles(
    button(page, /^From photos/),
    pathsOf(cases.filter(({ group }) => group === 'stale')),
  );
  await expect(page.getByLabel('Title', { exact: true })).toHaveValue(/^(Tokyo|Taito), /);
  await button(page, 'Create trail and upload').click();
  await expect(page.getByText('5 photos added')).toBeVisible({ timeout: 30_000 });
  await expect(page.getByRole('button', { name: /^Photo at/ }).first()).toBeVisible();
  await expect(page.getByText(/Kelsterbach|Frankfurt|\d{2} km/)).toHaveCount(0);
});
