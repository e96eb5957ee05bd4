import fc from 'fast-check';
import { expect, test } from 'vitest';
import { propose, TOWNS } from '../../test/proposals';
import { titleField } from '../api/fields';
import { timeSources } from '../api/models';
import { HOUR } from '../units';
import { editPlan, groupings, type FilingTarget, type Plan, type PlanEdit } from '.';

const RUNS = { seed: 4, numRuns: 200 };

const photosOf = (prefix: string) =>
  fc
    .tuple(
      fc.constantFrom(0.1, 2, 30, 700),
      fc.array(
        fc.record({
          step: fc.nat(100),
          town: fc.option(fc.constantFrom(...Object.keys(TOWNS)), { freq: 4 }),
          suffix: fc.constantFrom('', '', '', ' 🌊'.repeat(45), null),
          utcOffsetMinutes: fc.constantFrom(120, 120, -600, 780),
          timeSource: fc.constantFrom('exif', 'exif', 'exif', ...timeSources),
        }),
        { maxLength: 60, size: 'max' },
      ),
    )
    .map(([hours, photos]) =>
      photos.map(({ step, town, suffix, ...time }, index) => {
        const [lat = null, lng = null, region = null, country = null] = town ? TOWNS[town] : [];
        const place = town && suffix !== null ? { name: town + suffix, region, country } : null;
        const takenAt = Date.UTC(2025, 11, 30) + step * hours * HOUR;
        return { id: `${prefix}${index}`, takenAt, lat, lng, place, ...time };
      }),
    );
const grouping = fc.option(fc.constantFrom(...groupings));

const targets = fc
  .tuple(photosOf('old'), fc.constantFrom('subTrails', 'albums', 'nothing'))
  .map(([photos, mayAdd]): FilingTarget => {
    const albums = [0, 1, 2].map((index) => ({ id: `album${index}`, title: `Album ${index}` }));
    return {
      mayAdd,
      subTrails: [{ id: 'saved', title: 'Saved', albums }],
      // Every fourth is in an album outside the target.
      photos: photos.map((photo, index) => ({ ...photo, albumId: `album${index % 4}` })),
    };
  });

const albumsOf = (plan: Plan) => plan.flatMap(({ albums }) => albums);
const filedIds = (plan: Plan) => albumsOf(plan).flatMap(({ photoIds }) => photoIds);

function editFrom(plan: Plan, [kind, from, to]: number[]): PlanEdit {
  const albums = albumsOf(plan);
  const album = albums[from % albums.length];
  const keyOf = (layers: { key: string }[]) => layers[to % (layers.length + 1)]?.key;
  if (kind % 4 === 0) return { type: 'rename', key: album.key, title: `Name ${to}` };
  if (kind % 4 === 1) return { type: 'moveAlbums', albumKeys: [album.key], toKey: keyOf(plan) };
  const photoIds = kind % 4 === 2 ? album.photoIds : album.photoIds.slice(0, 1);
  return { type: 'movePhotos', photoIds, toKey: keyOf(albums) };
}

function expectSound(proposal: ReturnType<typeof propose>, photos: { id: string }[]) {
  const layers = [...proposal.subTrails, ...proposal.subTrails.flatMap(({ albums }) => albums)];
  expect(filedIds(proposal.plan).sort()).toEqual(photos.map(({ id }) => id).sort());
  expect(new Set(layers.map(({ key }) => key)).size).toBe(layers.length);
  expect(layers.filter(({ saved, photos: inside }) => !saved && inside.length === 0)).toEqual([]);
  for (const { title } of [proposal, ...layers]) expect(titleField.parse(title)).toBe(title);
}

test('every photo is filed once, under a title that can be saved', () => {
  fc.assert(
    fc.property(photosOf('p'), grouping, (photos, chosen) => {
      expectSound(propose(photos, { grouping: chosen }), photos);
    }),
    RUNS,
  );
});

test('the order of picking changes nothing', () => {
  const withShuffle = photosOf('p').chain((photos) =>
    fc.tuple(fc.constant(photos), fc.shuffledSubarray(photos, { minLength: photos.length })),
  );
  fc.assert(
    fc.property(withShuffle, grouping, ([photos, shuffled], chosen) => {
      expect(propose(shuffled, { grouping: chosen })).toEqual(
        propose(photos, { grouping: chosen }),
      );
    }),
    RUNS,
  );
});

test('adding to a trail keeps its layers, and adds only what is allowed', () => {
  fc.assert(
    fc.property(photosOf('p'), targets, (photos, target) => {
      const proposal = propose(photos, { target });
      expectSound(proposal, photos);
      const saved = albumsOf(proposal.plan).filter((album) => album.saved);
      expect(saved.map(({ key }) => key)).toEqual(['album0', 'album1', 'album2']);
      if (target.mayAdd !== 'subTrails') expect(proposal.plan).toHaveLength(1);
      if (target.mayAdd === 'nothing') expect(albumsOf(proposal.plan)).toHaveLength(3);
    }),
    RUNS,
  );
});

test('edits lose no photo, and survive another batch', () => {
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(), fc.nat()), { maxLength: 8 });
  fc.assert(
    fc.property(photosOf('a'), edits, photosOf('b'), (first, choices, second) => {
      fc.pre(first.length > 0);
      const kept = choices.reduce(
        (plan, choice) => editPlan(plan, editFrom(plan, choice)),
        propose(first).plan,
      );
      expect(propose(first, { kept }).plan).toEqual(kept);

      const after = propose([...first, ...second], { kept });
      expectSound(after, [...first, ...second]);
      const lessSecond = after.plan
        .map((subTrail) => ({
          ...subTrail,
          albums: subTrail.albums
            .map((album) => ({ ...album, photoIds: album.photoIds.filter((id) => id[0] === 'a') }))
            .filter(({ photoIds }) => photoIds.length > 0),
        }))
        .filter(({ albums }) => albums.length > 0);
      expect(lessSecond).toEqual(kept);
    }),
    RUNS,
  );
});
