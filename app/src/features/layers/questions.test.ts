import { deletionQuestion } from './questions';

const nothing = { subTrailCount: 0, albumCount: 0, photoCount: 0, uploaders: [] };
const asked = (withheldPhotoCount: number) =>
  deletionQuestion('Beach', { ...nothing, withheldPhotoCount }, 'me').message;

test('a layer with withheld photos is not called empty', () => {
  expect(asked(0)).toBe('There is nothing in it.');
  expect(asked(3)).toMatch(/^It holds 3 photos that are hidden for now.*deleted too, for good.$/);
});
