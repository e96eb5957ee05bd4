import { File, Paths } from 'expo-file-system';
import { JPEG_URI } from '../../../testing';
import { resize } from '../images/process';
import { sortOut } from './sortOut';

const mockDecoded: File[] = [];
const mockBytes: Buffer[] = [];
jest.mock('expo-image-manipulator', () => {
  const { File } = require('expo-file-system');
  const image = { width: 8, height: 8, release() {}, saveAsync: async () => ({ uri: 'saved' }) };
  const context = { release() {}, resize: () => context, renderAsync: async () => image };
  function manipulate(source) {
    if (typeof source === 'string') {
      mockDecoded.push(new File(source));
      mockBytes.push(Buffer.from(new File(source).bytesSync()));
    }
    return context;
  }
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
});

const JPEG = Buffer.from(JPEG_URI.split(',')[1], 'base64');

function picked(name: string, bytes: Buffer | string = JPEG) {
  const file = new File(Paths.cache, name);
  file.write(bytes);
  return { name, bytes: bytes.length, mimeType: '', content: file.uri };
}

test('on a phone, sidecars join their photos and their copies are deleted', async () => {
  const takeout = { photoTakenTime: { timestamp: '1777795200' }, description: 'Boats' };
  const { photos, originals, putAway } = await sortOut([
    picked('a.jpg'),
    picked('a-edited.jpg'),
    picked('a.jpg.json', JSON.stringify(takeout)),
    picked('b.jpg'),
    picked('b.jpg.json', JSON.stringify({ ...takeout, archived: true })),
    picked('c.jpg'),
    picked('c-edited.jpg', 'An edit that cannot be read replaces nothing'),
    picked('c.xmp', 'Nor is a broken sidecar a failure'),
  ]);
  expect(photos.map(({ name, sidecar }) => [name, sidecar?.caption])).toEqual([
    ['a-edited.jpg', 'Boats'],
    ['c.jpg', undefined],
    ['c-edited.jpg', undefined],
  ]);
  expect({ originals, putAway }).toMatchObject({
    originals: [{ name: 'a.jpg' }],
    putAway: [{ name: 'b.jpg' }],
  });
  const exists = (name: string) => new File(Paths.cache, name).exists;
  expect(['a.jpg', 'a.jpg.json', 'c.xmp'].map(exists)).toEqual([true, false, false]);
});

test("a phone's decoder gets Adobe RGB with a profile, in a copy that is then deleted", async () => {
  await resize(picked('wide.jpg').content, {
    format: 'jpeg',
    orientation: 1,
    needsAdobeProfile: true,
  });
  expect(mockBytes[0].includes('ICC_PROFILE')).toBe(true);
  expect(mockDecoded[0].exists).toBe(false);
});
