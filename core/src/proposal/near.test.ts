// Names where the town is only a guess.

import { expect, test } from 'vitest';
import { propose, taken } from '../../test/proposals';
import { distinctPlaces } from '../journey/photo';

const near = (photos: ReturnType<typeof taken>) =>
  photos.map((photo) => ({
    ...photo,
    lat: photo.lat! + 0.05,
    place: { ...photo.place!, near: true },
  }));

test('a day outside a town is named as near it, and one that enters it is not', () => {
  const hills = near(taken('Hakone', '2026-05-09T09:00', 6));
  expect(propose(hills).title).toBe('Near Hakone, 9 May 2026');
  const lunch = taken('Hakone', '2026-05-09T12:00', 2);
  expect(propose([...hills, ...lunch]).title).toBe('Hakone, 9 May 2026');
});

test('a list has each town once, and as a guess only if it was never entered', () => {
  const [nara, kyoto] = ['Nara', 'Kyoto'].map((name) => ({ name, region: name, country: 'Japan' }));
  const [nearNara, nearKyoto] = [nara!, kyoto!].map((place) => ({ ...place, near: true }));
  expect(distinctPlaces([nearNara!, nearKyoto!, nara!, nearNara!])).toEqual([nara, nearKyoto]);
});
