import fc from 'fast-check';
import { expect, test } from 'vitest';
import { english, taken, TOWNS, type Town } from '../../test/proposals';
import { regroupTrail, type ProposalPhoto } from '.';

type Album = [title: string, photos: ProposalPhoto[], more?: object];

/** Each album's id is its title. */
function regrouped(...albums: Album[]) {
  const layer = (title: string) => ({ id: title, title, description: '' });
  const outline = {
    subTrails: [layer('Photos')],
    albums: albums.map(([title, , more]) => ({ ...layer(title), subTrailId: 'Photos', ...more })),
  };
  const journey = albums.flatMap(([albumId, photos]) => photos.map((one) => ({ ...one, albumId })));
  const { subTrails } = regroupTrail(outline as never, journey, null, english);
  return subTrails.flatMap((subTrail) => subTrail.albums);
}
const lines = (...albums: Album[]) =>
  regrouped(...albums).map(
    ({ id, title, photos }) => `${id ?? 'new'}: ${title} (${photos.length})`,
  );
const rome = (day: number, hour = 10) => taken('Rome', `2026-05-${day}T${hour}:00`, 4);

test('an album of several days is parted, and goes on as the first of them', () => {
  expect(lines(['Friday', [...rome(15), ...rome(16)]])).toEqual([
    'Friday: Friday 15 May (4)',
    'new: Saturday 16 May (4)',
  ]);
});

test('a typed title stays, and an album that someone wrote in is never merged away', () => {
  expect(
    lines(
      ['Rome', rome(15)],
      ['Nonna’s 80th', rome(15, 12)],
      ['Rome (2)', rome(15, 14), { description: 'It rained' }],
      ['🍝', rome(16)],
    ),
  ).toEqual(['Nonna’s 80th: Nonna’s 80th (8)', 'Rome (2): Rome (2) (4)', '🍝: 🍝 (4)']);
});

test('an album gathered by hand from across the trip is left out of it', () => {
  const food = [15, 17].flatMap((day) => taken('Rome', `2026-05-${day}T09:00`));
  expect(lines(['Food', food], ['May', [...rome(15), ...rome(16)]]).join()).not.toContain('Food');
});

test('every photo is filed once, and every album with co-editors goes on', () => {
  const town = fc.constantFrom(...(Object.keys(TOWNS) as Town[]));
  const shots = fc.array(fc.tuple(town, fc.integer({ min: 10, max: 20 })), { minLength: 1 });
  fc.assert(
    fc.property(fc.array(shots, { minLength: 1, maxLength: 5 }), (all) => {
      const albums = all.map((own, index): Album => [
        `Photos ${index}`,
        own.flatMap(([where, day]) => taken(where, `2026-05-${day}T10:00`, 2)),
        { editorIds: ['ken'] },
      ]);
      const after = regrouped(...albums);
      const ids = (photos: ProposalPhoto[]) => photos.map(({ id }) => id).sort();
      expect(ids(after.flatMap(({ photos }) => photos))).toEqual(
        ids(albums.flatMap((one) => one[1])),
      );
      expect(after.flatMap(({ id }) => id ?? []).sort()).toEqual(albums.map(([title]) => title));
      expect(after.filter(({ photos }) => photos.length === 0)).toEqual([]);
    }),
    { seed: 16, numRuns: 100 },
  );
});
