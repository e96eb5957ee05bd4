import { pathTo, screenIn, stateAt } from './paths';

test.each([
  ['/', 'Explore'],
  ['/profile', 'Me'],
  ['/trails/abc?view=map', 'Trail'],
  ['/trails/abc/comments', 'Comments'],
  ['/users/abc/followers', 'Follows'],
  ['/photos/p?kind=album&id=a', 'Viewer'],
  ['/edit/subTrail?parentId=abc', 'LayerForm'],
  ['/settings/password', 'ChangePassword'],
])('%s opens %s and is written back the same', (path, name) => {
  const screen = screenIn(stateAt(path));
  expect(screen.name).toBe(name);
  expect(pathTo(screen)).toBe(path);
});

test.each(['/nowhere', '/users/abc/enemies', '/edit/planet', '/photos/p', '/trails/%E0%A4%A'])(
  '%s is not available',
  (path) => {
    expect(screenIn(stateAt(path)).name).toBe('NotFound');
  },
);

test('a place keeps its slashes, accents and percent signs through a URL', () => {
  const screen = {
    name: 'PlaceFeed',
    params: { placeKey: 'Biel/Bienne|Zürich 100%|Switzerland?' },
  };
  expect(screenIn(stateAt(pathTo(screen)))).toEqual(screen);
});
