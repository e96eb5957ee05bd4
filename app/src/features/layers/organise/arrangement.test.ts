import fc from 'fast-check';
import { dropAt, rowsOf, stepsOf, withMove } from './arrangement';

/** From lists like ['A', 'a1', 'a2']: a sub-trail, then its albums. */
const outlineOf = (shape: string[][]) => ({
  subTrails: shape.map(([id], order) => ({ id, order })),
  albums: shape.flatMap(([subTrailId, ...ids]) =>
    ids.map((id, order) => ({ id, order, subTrailId })),
  ),
});
const idsOf = (outline) =>
  rowsOf(outline)
    .map(({ layer }) => layer.id)
    .join(' ');
const indexOf = (outline, id: string) => rowsOf(outline).findIndex(({ layer }) => layer.id === id);

test.each([
  ['a1', 0, 'A a1 a2 B C c1'],
  ['a1', 1, 'A a2 a1 B C c1'],
  ['a1', 2, 'A a2 B a1 C c1'],
  ['a1', 99, 'A a2 B C c1 a1'],
  ['c1', -99, 'A c1 a1 a2 B C'],
  ['A', 2, 'A a1 a2 B C c1'],
  ['A', 3, 'B A a1 a2 C c1'],
  ['C', -4, 'C c1 A a1 a2 B'],
])('%s dragged by %d rows gives %s', (id, rows, expected) => {
  const outline = outlineOf([['A', 'a1', 'a2'], ['B'], ['C', 'c1']]);
  const from = indexOf(outline, id);
  const drop = dropAt(rowsOf(outline), from, from + rows);
  expect(idsOf(drop ? withMove(outline, drop) : outline)).toBe(expected);
});

test('a step down always changes the order, and a step up then undoes it', () => {
  const sizes = fc.array(fc.nat(3), { minLength: 1, maxLength: 4 });
  const property = fc.property(sizes, (counts) => {
    const outline = outlineOf(
      counts.map((count, at) => [
        `S${at}`,
        ...Array.from({ length: count }, (_, n) => `a${at}${n}`),
      ]),
    );
    for (const [index, row] of rowsOf(outline).entries()) {
      const { down } = stepsOf(rowsOf(outline), index);
      const last = row.kind === 'album' ? rowsOf(outline).at(-1).layer : outline.subTrails.at(-1);
      expect(!down).toBe(row.layer === last);
      if (!down) continue;
      const moved = withMove(outline, down);
      expect(idsOf(moved)).not.toBe(idsOf(outline));
      expect(withMove(moved, stepsOf(rowsOf(moved), indexOf(moved, row.layer.id)).up)).toEqual(
        outline,
      );
    }
  });
  fc.assert(property, { seed: 4, numRuns: 40 });
});
