import { deletionQuestion } from './questions';

const nothing = { subTrailCount: 0, albumCount: 0, photoCount: 0, noteCount: 0, uploaders: [] };
const asked = (withheldPhotoCount: number) =>
  deletionQuestion('Beach', { ...nothing, withheldPhotoCount }, 'me').message;

test('a layer with withheld photos is not called empty', () => {
  expect(asked(0)).toBe('There is nothing in it.');
  expect(asked(3)).toMatch(/^It holds 3 photos that are hidden for now.*deleted too, for good.$/);
});

test('nor is one with notes', () => {
  const contents = { ...nothing, withheldPhotoCount: 0, noteCount: 2 };
  expect(deletionQuestion('Beach', contents, 'me').message).toBe(
    'This also deletes 2 notes, for good.',
  );
});
