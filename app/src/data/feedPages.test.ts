import { cardsOf, filled } from './feedPages';

/** Written as id and time, like `a9`. */
const page = (cards: string, nextCursor: string | null = null) => ({
  items: cards.split(' ').map(([id, updatedAt]) => ({ id, updatedAt })),
  nextCursor,
  ownTrailsUnlisted: false,
});
const order = (data) => cardsOf(data).map(({ id, updatedAt }) => id + updatedAt);

test('missing cards slot in by their time, while held cards stay where they are', () => {
  const held = { pages: [page('a7 b5', 'x'), page('c3')], pageParams: [null, 'x'] };
  const merged = filled(held, [page('n9 c8 a7', 'y'), page('m6 b5 o1', 'z')]);
  expect(order(merged)).toEqual(['a7', 'm6', 'b5', 'c3', 'o1']);
  expect(merged.pageParams).toEqual([null, 'y']);
  expect(merged.pages.at(-1).nextCursor).toBe('z');
});

test('a card that the next page repeats is shown once', () => {
  expect(order({ pages: [page('a7 b5'), page('b5 c3')] })).toEqual(['a7', 'b5', 'c3']);
});
