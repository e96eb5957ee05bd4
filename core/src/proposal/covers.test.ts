import { expect, test } from 'vitest';
import { propose, taken } from '../../test/proposals';
import {
  automaticCover,
  automaticCoversByPhoto,
  chooseCover,
  coverCandidates,
  coversByPhoto,
} from '.';

const photos = [
  ...taken('Genoa', '2026-05-03T10:00', 3),
  ...taken('Vernazza', '2026-05-05T10:00', 3),
];
const [first, second, , fourth] = photos.map(({ id }) => id);
const proposal = propose(photos);
const [genoa, vernazza] = proposal.subTrails[0].albums;

test('a layer has one cover, and one photo can be the cover of several', () => {
  let choices = chooseCover([], genoa, first);
  choices = chooseCover(choices, genoa, second);
  choices = chooseCover(choices, { kind: 'trail', photos, saved: false }, second);
  expect(coversByPhoto(choices, proposal, true)).toEqual({ [second]: ['trail', 'album'] });
  expect(coversByPhoto(chooseCover(choices, genoa), proposal, true)).toEqual({
    [second]: ['trail'],
  });
});

test('albums that become one keep the newer choice, and a photo left out is no cover', () => {
  const choices = chooseCover(chooseCover([], vernazza, fourth), genoa, first);
  const merged = (kept: typeof photos) => propose(kept, { grouping: 'month' });
  expect(coversByPhoto(choices, merged(photos), true)).toEqual({ [first]: ['album'] });
  expect(coversByPhoto(choices, merged(photos.slice(1)), true)).toEqual({ [fourth]: ['album'] });
});

test('the automatic cover is the best so far, and is sent along unless it is poor', () => {
  expect(automaticCover(genoa, {})).toBeUndefined();
  const scores = { [first]: 300, [second]: 700, [fourth]: 20 };
  expect(automaticCover(vernazza, scores)).toBe(fourth);
  expect(automaticCoversByPhoto(scores, proposal, false)).toEqual({
    [second]: ['subTrail', 'album'],
  });
});

test('a large layer has few candidates, and more while all are poor', () => {
  const layer = { ...genoa, photos: taken('Genoa', '2026-05-03T10:00', 200) };
  const scoring = (score: number) => Object.fromEntries(layer.photos.map(({ id }) => [id, score]));
  expect(coverCandidates(layer, scoring(600))).toHaveLength(12);
  expect(coverCandidates(layer, scoring(10))).toHaveLength(48);
  expect(coverCandidates({ ...genoa, photos: [] }, {})).toEqual([]);
});
