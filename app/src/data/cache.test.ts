import { cachedTrail, patchTrail } from './cache';
import { queryClient } from './client';

const trail = (id: string, likeCount = 0) => ({ id, likeCount });

afterEach(() => queryClient.clear());

test('a change reaches every copy of a trail, and touches nothing else', () => {
  const untouched = { items: [trail('c')] };
  queryClient.setQueryData(['list', 'feed'], {
    pages: [{ items: [trail('a'), trail('b')] }, untouched],
  });
  queryClient.setQueryData(['trail', 'a', 'outline'], { trail: trail('a'), people: [{ id: 'a' }] });

  patchTrail('a', ({ likeCount }) => ({ likeCount: likeCount + 1 }));

  const { pages } = queryClient.getQueryData(['list', 'feed']);
  expect(pages[0].items).toEqual([trail('a', 1), trail('b')]);
  expect(pages[1]).toBe(untouched);
  expect(queryClient.getQueryData(['trail', 'a', 'outline'])).toEqual({
    trail: trail('a', 1),
    people: [{ id: 'a' }],
  });
});

test('the newest copy of a trail is the one that is found', () => {
  queryClient.setQueryData(['list', 'old'], [trail('a', 1)], { updatedAt: 1 });
  queryClient.setQueryData(['list', 'new'], [trail('a', 2)], { updatedAt: 2 });
  expect(cachedTrail('a')).toEqual(trail('a', 2));
  expect(cachedTrail('b')).toBeUndefined();
});
