import { lookOf } from '@travel-memory/core';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { JPEG_URI } from '../../../testing';
import { sampleOf } from './sample';

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

test('a phone reads the pixels of a small copy, and leaves no file behind', async () => {
  const copy = new File(Paths.cache, 'small.jpg');
  copy.write(Buffer.from(JPEG_URI.split(',')[1], 'base64'));
  const image = { release() {}, saveAsync: async () => copy };
  const resize = jest.fn(() => ({ renderAsync: async () => image }));
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({ release() {}, resize });

  const sample = await sampleOf('thumb.jpg', { width: 1500, height: 2000 });
  expect(resize).toHaveBeenCalledWith({ height: 200 });
  expect(sample.data).toHaveLength(sample.width * sample.height * 4);
  expect(lookOf(sample).color).toMatch(/^#(?!000000)[0-9a-f]{6}$/);
  expect(copy.exists).toBe(false);
});
