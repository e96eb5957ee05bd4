import { editsAmong, sidecarFinder } from './names';

/** The path of the sidecar that the photo gets. */
const sidecarOf = (photo: string, paths: string[], titles: string[] = []) =>
  sidecarFinder(paths.map((path, at) => ({ path, sidecar: { caption: path, title: titles[at] } })))(
    photo,
  )?.caption;

const long = (length: number) => 'abcdefghij'.repeat(6).slice(0, length);

test.each([
  ['a.jpg', 'a.jpg.json'],
  ['A.JPG', 'a.jpg.supplemental-metadata.json'],
  [`${long(35)}.jpg`, `${long(35)}.jpg.supple.json`],
  [`${long(41)}.jpg`, `${long(41)}.jpg..json`],
  [`${long(44)}.jpg`, `${long(44)}.j.json`],
  [`${long(45)}.jpg`, `${long(45)}..json`],
  [`${long(47)}.jpg`, `${long(46)}.json`],
  [`${long(55)}.jpg`, `${long(55)}.jpg.supplemental-metadata.json`],
  [`${long(47)}(1).jpg`, `${long(46)}(1).json`],
  [`${long(35)}(2).jpg`, `${long(35)}.jpg.supple(2).json`],
  [`🌅${long(45)}.jpg`, `🌅${long(44)}.json`],
  [`${long(45)}🌅.jpg`, `${long(45)}.json`],
  ['a(1).jpg', 'a.jpg(1).json'],
  ['a(1).jpg', 'a.jpg.supplemental-metadata(1).json'],
  ['a(1).jpg', 'a(1).jpg.supplemental-metadata.json'],
  ['a (1)(1).jpg', 'a (1).jpg(1).json'],
  ['a.jpg', 'a.json'],
  ['a.jpg', 'a.supplemental-metadata.json'],
  ['a-edited.jpg', 'a.HEIC.json'],
  ['a-edited(1).jpg', 'a.jpg(1).json'],
  ['a(1)-bearbeitet.jpg', 'a.jpg(1).json'],
  ['été-modifié.jpg'.normalize('NFD'), 'été.jpg.json'],
  ['a-EFFECTS-edited.jpg', 'a.jpg.json'],
  [`${long(43)}-edi.jpg`, `${long(43)}.jp.json`],
  ['IMG_1.HEIC', 'IMG_1.xmp'],
  ['IMG_1.HEIC', 'IMG_1.HEIC.xmp'],
])('%s gets %s', (photo, sidecar) => {
  expect(sidecarOf(`/Trip/${photo}`, [`/Trip/${sidecar}`])).toBe(`/Trip/${sidecar}`);
});

test.each([
  ['/a(1).jpg', '/a.jpg.json'],
  ['/a.jpg', '/a.jpg(1).json'],
  ['/a.jpg', '/a(1).jpg.json'],
  ['/a-edited.jpg', '/a.jpg(1).json'],
  [`/${long(47)}(1).jpg`, `/${long(46)}.json`],
  ['/a.jpg', '/a.png.json'],
  ['/IMG_E2207.JPG', '/IMG_2207.xmp'],
  ['/Rome/a.jpg', '/Oslo/a.jpg.json'],
  ['/Ann/100CANON/a.jpg', '/Bo/100CANON/a.xmp'],
])('%s never gets %s', (photo, sidecar) => expect(sidecarOf(photo, [sidecar])).toBeUndefined());

test("a sidecar may be in another part of the export, and the photo's own part comes first", () => {
  const parts = ['/Takeout/Rome/a.jpg.json', '/Takeout 2/Rome/a.jpg.json'];
  expect(sidecarOf('/Takeout/Rome/a.jpg', parts)).toBe(parts[0]);
  expect(sidecarOf('/Takeout 3/Rome/a.jpg', parts.slice(1))).toBe(parts[1]);
});

test('long names that were cut to the same are told apart by title', () => {
  const paths = [`/${long(46)}.json`, `/${long(46)}(1).json`];
  const titles = [`${long(46)}1 more.jpg`, `${long(46)}2 more.jpg`];
  expect([1, 2].map((n) => sidecarOf(`/${long(46)}${n}.jpg`, paths, titles))).toEqual(paths);
});

test('an edit is paired with the original in its folder', () => {
  const pairs = [
    ['/IMG_2207.HEIC', '/IMG_E2207.JPG'],
    ['/a.jpg', '/a-edited.jpg'],
    ['/a(1).jpg', '/a-編集済み(1).jpg'],
    ['/DSC_1.jpg', '/DSC_1-Edit-2.jpg'],
    ['/PXL_1.jpg', '/PXL_1~2.jpg'],
  ];
  const others = ['/b.jpg', '/b-effects.jpg', '/b(1).jpg', '/Other/b-edited.jpg'];
  const found = editsAmong([...pairs.flat(), ...others].map((path) => ({ path })));
  expect(found.map(({ original, edit }) => [original.path, edit.path])).toEqual(pairs);
});
