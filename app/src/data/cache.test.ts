import { cachedTrail, patchTrail } from './cache';
import { queryClient } from './client';

const trail = (id: string, likeCount = 0) => ({ id, likeCount });

afterEach(() => queryClient.clear());

test('a change reaches every copy of a trail, and touches nothing else', () => {
  const untouched = { items: [trail('c')] };
  queryClient.setQueryData(['content', 'feed'], {
    pages: [{ items: [trail('a'), trail('b')] }, untouched],
  });
  queryClient.setQueryData(['content', 'outline'], { trail: trail('a'), people: [{ id: 'a' }] });

  patchTrail('a', ({ likeCount }) => ({ likeCount: likeCount + 1 }));

  const { pages } = queryClient.getQueryData(['content', 'feed']);
  expect(pages[0].items).toEqual([trail('a', 1), trail('b')]);
  expect(pages[1]).toBe(untouched);
  expect(queryClient.getQueryData(['content', 'outline'])).toEqual({
    trail: trail('a', 1),
    people: [{ id: 'a' }],
  });
});

test('the newest copy of a trail is the one that is found', () => {
  queryClient.setQueryData(['content', 'old'], [trail('a', 1)], { updatedAt: 1 });
  queryClient.setQueryData(['content', 'new'], [trail('a', 2)], { updatedAt: 2 });
  expect(cachedTrail('a')).toEqual(trail('a', 2));
  expect(cachedTrail('b')).toBeUndefined();
});
