import { expect, test } from 'vitest';
import { HOUR } from '../units';
import { movesOf, misfiledAmong } from './misfiled';

/** Photos as `id album hour`. Those whose id starts with c were corrected, and with g are guesses. */
function misfiled(...lines: string[]) {
  const photos = lines.map((line) => {
    const [id, albumId, hour] = line.split(' ');
    const timeSource = id.startsWith('g') ? 'file' : 'exif';
    return { id, albumId, takenAt: Number(hour) * HOUR, timeSource };
  });
  return misfiledAmong(
    photos,
    photos.map(({ id }) => id).filter((id) => id.startsWith('c')),
  );
}

test('a corrected photo follows the photos that it was taken with', () => {
  const found = misfiled('p1 a 9', 'c1 a 9.5', 'c2 a 16', 'p2 b 16.2', 'c3 a 16.9', 'p3 d 17');
  expect(movesOf(found, 'to')).toEqual([
    { albumId: 'b', photoIds: ['c2'] },
    { albumId: 'd', photoIds: ['c3'] },
  ]);
  expect(movesOf(found, 'from')).toEqual([{ albumId: 'a', photoIds: ['c2', 'c3'] }]);
});

test.each([
  ['its album covers that time too', ['p1 food 15', 'c1 food 16', 'p2 b 16.1']],
  ['its album holds only corrected photos', ['c1 film 16', 'p1 b 16.1']],
  ['nothing was taken near it', ['p1 a 9', 'c1 a 13', 'p2 b 16']],
  ['its neighbour’s time is a guess', ['p1 a 9', 'c1 a 16', 'g1 b 16']],
])('it stays when %s', (_, lines) => {
  expect(misfiled(...lines)).toEqual([]);
});
