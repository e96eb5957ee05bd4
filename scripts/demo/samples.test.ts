import { positionOf, titleField, visibilities } from '@travel-memory/core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { paint, type Scene } from './paint';
import { scenes } from './paint/scenes';
import { people } from './people';
import { sampleTrails } from './trails';
import { photosOf } from './trails/sample';
import { stories } from './trails/stories';

test('the samples cover every level of visibility', () => {
  const levels = new Set(sampleTrails.map(({ visibility = 'public' }) => visibility));
  expect(levels).toEqual(new Set(visibilities));
});

test.each(sampleTrails)('$title is a sound table in time order', (sample) => {
  const photos = photosOf(sample);
  const times = photos.map(({ meta }) => meta.localTime);
  expect(times).toEqual(times.toSorted());
  expect(photos.filter(({ isCover }) => isCover)).toHaveLength(Math.min(1, photos.length));
  const stops = photos.map(({ when }) => when);
  const told = stories[sample.title]?.map(({ when }) => when) ?? [];
  expect([told.length > 0, stops]).toEqual([stops.length > 0, expect.arrayContaining(told)]);
  for (const { subTrail, album, uploader, meta } of photos) {
    expect([subTrail, album].every((title) => titleField.safeParse(title).success)).toBe(true);
    expect(people).toHaveProperty(uploader);
    expect(positionOf(meta) === null).toBe(meta.lat === null);
  }
});

test('every scene paints a picture with something in it', async () => {
  for (const scene of Object.keys(scenes) as Scene[]) {
    const { thumb } = await paint({ scene, hour: 19, seed: scene });
    expect((await sharp(thumb).stats()).entropy, scene).toBeGreaterThan(5);
  }
});
