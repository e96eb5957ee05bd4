import { withoutSideFiles } from './sideFiles';

const kept = (...paths: string[]) =>
  withoutSideFiles(paths.map((path) => ({ path }))).map(({ path }) => path);

test('system files, thumbnail stores and sidecars are left behind', () => {
  expect(
    kept(
      '/Trip/._IMG_1.jpg',
      '/Trip/desktop.ini',
      '/Trip/.thumbnails/1.jpg',
      '/Trip/Day 1/@eaDir/IMG_1.jpg/SYNOPHOTO_THUMB_M.jpg',
      '/Trip/__MACOSX/IMG_1.jpg',
      '/Trip/IMG_1.AAE',
      '/Trip/IMG_1.jpg.json',
      '/IMG_1.xmp',
      './._IMG_2.jpg',
    ),
  ).toEqual([]);
});

test('a raw file or a clip is left behind only beside its photo', () => {
  expect(
    kept('/a/1.HEIC', '/a/1.MOV', '/a/2.jpg', '/a/2.CR3', '/a/3.CR3', '/a/4.mov', '/a/b/1.MOV'),
  ).toEqual(['/a/1.HEIC', '/a/2.jpg', '/a/3.CR3', '/a/4.mov', '/a/b/1.MOV']);
});

test('anything that could be a photo stays, also in a hidden folder that was itself dropped', () => {
  const paths = ['/.private/1.jpg', './2.jpg', '/3.jpg', '/Trip/no extension', '/Trip/notes.txt'];
  expect(kept(...paths)).toEqual(paths);
});
