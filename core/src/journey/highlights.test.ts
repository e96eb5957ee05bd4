import { expect, test } from 'vitest';
import { photoAt } from '../../test/journeys';
import { highlightsOf } from './highlights';
import { markStacks } from './stacks';
import { packJourney, unpackJourney } from './wire';

const NOON = '2026-05-05T12:00+02:00';
const graded = (...grades: number[]) => grades.map((grade) => photoAt(NOON, { grade }));

test('a dark stretch gives no highlight while others have good photos', () => {
  const photos = graded(0, 1, 2, 12, 15, 14, 11);
  expect(highlightsOf(photos, 2)).toEqual([photos[4], photos[5]]);
});

test('stars get in however close together they are', () => {
  const photos = graded(1, 2, 12, 16, 13, 12);
  photos[0].starred = photos[1].starred = true;
  expect(highlightsOf(photos, 3)).toEqual([photos[0], photos[1], photos[3]]);
});

test('a slow pan does not fold into one stack, and guessed times into none', () => {
  const photos = [...graded(9, 9, 9, 9), photoAt(NOON, { timeSource: 'upload' })];
  markStacks(photos, (index) => '45677'[index].repeat(36));
  const [first, , third] = photos.map(({ id }) => id);
  expect(photos.map(({ stackId }) => stackId)).toEqual([first, first, third, third, undefined]);
});

test('stars, stacks, names and stale pins come through the wire', () => {
  const photos = graded(3, 9, 20, 0);
  Object.assign(photos[0], { stackId: photos[0].id, starred: true });
  Object.assign(photos[1], { stalePin: { lat: 50.5, lng: 8.25 }, uploading: true });
  Object.assign(photos[2], { stackId: photos[0].id, stopName: 'Gran’s', lat: 35, lng: 139 });
  expect(unpackJourney(packJourney(photos))).toEqual(photos);
});
