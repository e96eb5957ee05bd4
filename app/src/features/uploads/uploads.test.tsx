import { act, screen, waitFor } from '@testing-library/react-native';
import { layersApi, photosApi, uploadsApi } from '@travel-memory/core';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { readFileSync } from 'node:fs';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { beginSession, forgetSession, signOutWarnings } from '../../services/api';
import {
  failNext,
  JPEG_URI,
  makeTrail,
  press,
  renderScreen,
  setOffline,
  signIn,
} from '../../testing';
import { discardItems, pickPicture, UploadPanel, UploadsHost, usePhotoPicker } from '.';
import { wipeQueue } from './queue/actions';
import { queue } from './queue/state';
import * as uplink from './queue/uplink';
import { UploadsScreen } from './UploadsScreen';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

// Every original decodes to 4032 by 3024, and every saved image is the same small JPEG.
const mockSaved = [];
jest.mock('expo-image-manipulator', () => {
  const { File, Paths } = require('expo-file-system');
  const context = (size) => ({
    release() {},
    resize: context,
    renderAsync: async () => ({
      ...size,
      release() {},
      async saveAsync({ format }) {
        const file = new File(Paths.cache, `${mockSaved.push({ ...size, format })}.${format}`);
        file.write(Buffer.from(process.env.TEST_JPEG_URI.split(',')[1], 'base64'));
        return { uri: file.uri, ...size };
      },
    }),
  });
  return {
    SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
    ImageManipulator: { manipulate: () => context({ width: 4032, height: 3024 }) },
  };
});

const android = Platform.OS === 'android';
const HEIC = readFileSync(require.resolve('../../../../e2e/fixtures/red-corner.heic'));
const JPEG = Buffer.from(JPEG_URI.split(',')[1], 'base64');
const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAAC0lEQVR4nGNgAAIAAAUAAXpeqz8AAAAASUVORK5CYII=',
  'base64',
);
const distinct = (name: string) => ({ name, bytes: Buffer.concat([JPEG, Buffer.from(name)]) });

function permit(granted: boolean, accessPrivileges = granted ? 'all' : 'none') {
  // Up to Android 12 this asks for storage, which the app does not declare and its pickers do not need.
  jest
    .mocked(ImagePicker.requestMediaLibraryPermissionsAsync)
    .mockResolvedValue({ granted: granted && !android, accessPrivileges });
  jest
    .spyOn(PermissionsAndroid, 'request')
    .mockResolvedValue(granted ? 'granted' : 'never_ask_again');
}

/** Both pickers answer with these files, each in its own shape. */
function onPhone(...originals: { name: string; bytes: Buffer; exif?: object }[]) {
  const filesIn = (folder: Directory) =>
    originals.map(({ name, bytes }) => {
      folder.create({ idempotent: true });
      const file = new File(folder, name);
      file.write(bytes);
      return file;
    });
  jest.spyOn(File, 'pickFileAsync').mockImplementation(async () => ({
    canceled: false,
    result: filesIn(new Directory(Paths.document, 'camera')),
  }));
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockImplementation(async () => ({
    canceled: false,
    assets: filesIn(new Directory(Paths.cache, 'ImagePicker')).map((file, index) => ({
      uri: file.uri,
      type: 'image',
      width: 4032,
      height: 3024,
      fileName: file.name,
      fileSize: file.size,
      mimeType: 'image/jpeg',
      exif: originals[index].exif ?? {},
    })),
  }));
}

function Album({ route }) {
  const pick = usePhotoPicker();
  const albumId = route.params.id;
  return (
    <>
      <UploadsHost />
      <UploadPanel albumIds={[albumId]} onAddPhotos={() => pick({ albumId })} />
    </>
  );
}

async function openAlbum() {
  const me = await signIn();
  const { album } = await makeTrail(me);
  const params = { id: album.id };
  const photos = async () => (await me.call(photosApi.listAlbumPhotos, { params })).items;
  return { me, params, photos, ...renderScreen(Album, 'Album', params) };
}

beforeEach(() => {
  mockSaved.length = 0;
  jest.clearAllMocks();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(android ? 34 : '18.0');
  permit(true);
  // The network reads a form's files from the phone, which here is Expo's file system in memory.
  jest
    .spyOn(require('node:fs/promises'), 'readFile')
    .mockImplementation((path) => new File(`file://${path}`).bytes());
});

test('a picked photo is read from its own bytes, resized twice and sent', async () => {
  permit(true, 'limited');
  // Android's picker names HEIC bytes .jpeg.
  onPhone({ name: android ? 'IMG_1.jpeg' : 'IMG_1.HEIC', bytes: HEIC });
  const { photos } = await openAlbum();
  await press('Add photos');

  await screen.findByText('1 photo added');
  expect(await photos()).toMatchObject([
    { takenAt: '2026-05-05T06:10:00.000Z', utcOffsetMinutes: 120, lat: 44.1, lng: 9.75 },
  ]);
  expect(mockSaved).toEqual([
    { width: 2048, height: 1536, format: 'jpeg' },
    { width: 400, height: 300, format: 'jpeg' },
  ]);
  if (android) expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
  else
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        quality: 1,
        preferredAssetRepresentationMode: 'current',
        selectionLimit: 50,
      }),
    );
});

test('acceptance 12: Denied photo access', async () => {
  permit(false);
  onPhone(distinct('a.jpg'));
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openAlbum();
  await press('Add photos');

  await screen.findByText(android ? 'Photo locations are off' : 'Photo access is off');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(File.pickFileAsync).not.toHaveBeenCalled();
  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
  expect(screen.queryByText('Open settings')).toBeNull();
});

test('the picker’s own exif fills in for a file that has none', async () => {
  const shared = {
    DateTimeOriginal: '2024:01:15 08:30:00',
    GPSLatitudeRef: 'S',
    GPSLongitudeRef: 'W',
  };
  const exif = android
    ? { ...shared, SubSecTimeOriginal: '25', GPSLatitude: -22.9519, GPSLongitude: -43.2105 }
    : {
        ...shared,
        SubsecTimeOriginal: '25',
        OffsetTimeOriginal: '-03:00',
        GPSLatitude: 22.9519,
        GPSLongitude: 43.2105,
      };
  const wiped = { GPSLatitude: 0, GPSLatitudeRef: 'N', GPSLongitude: 0, GPSLongitudeRef: 'E' };
  onPhone({ ...distinct('rio.jpg'), exif }, { ...distinct('wiped.jpg'), exif: wiped });
  permit(!android);
  const { photos } = await openAlbum();
  await press('Add photos');
  if (android) await press('Continue without places');

  await screen.findByText('2 photos added');
  expect(await photos()).toMatchObject([
    { takenAt: '2024-01-15T11:30:00.250Z', lat: -22.9519, lng: -43.2105 },
    { timeSource: 'upload', lat: null },
  ]);
});

test('queued photos outlive a restart and a cleared cache, and one can be cancelled', async () => {
  onPhone(distinct('a.jpg'), distinct('b.jpg'));
  const { me, params, photos, unmount } = await openAlbum();
  setOffline(true);
  await press('Add photos');
  await screen.findByText('2 photos waiting for a connection');
  await press('Cancel b.jpg');
  const stored = new Directory(Paths.document, 'uploads', me.id);
  await waitFor(() => expect(stored.list()).toHaveLength(1));
  unmount();
  for (const entry of Paths.cache.list()) entry.delete();

  renderScreen(Album, 'Album', params);
  await screen.findByText('1 photo waiting for a connection');
  failNext(uploadsApi.uploadPhoto, 'drop');
  setOffline(false);
  await screen.findByText('1 photo added');
  expect(await photos()).toHaveLength(1);
});

test.each([
  [413, 'Larger than 25 MB'],
  [403, 'You can no longer add to this album'],
])('a refusal with %i says why, and Retry sends the photo again', async (status, reason) => {
  onPhone(distinct('a.jpg'), { name: 'notes.jpg', bytes: Buffer.from('Buy film') });
  await openAlbum();
  failNext(uploadsApi.uploadPhoto, status);
  await press('Add photos');
  await screen.findByText(reason);
  await screen.findByText('This file is not an image');
  expect(screen.queryByLabelText('Retry notes.jpg')).toBeNull();
  await press('Retry a.jpg');
  await screen.findByText('1 photo added · 1 failed');
});

test('photos whose album is gone are kept, and can start a new trail', async () => {
  onPhone(distinct('a.jpg'));
  const { me, params, unmount } = await openAlbum();
  await me.call(layersApi.deleteAlbum, { params });
  await press('Add photos');
  await screen.findByText('The album is no longer there');
  expect(screen.queryByText('Retry')).toBeNull();
  unmount();

  const Uploads = () => (
    <>
      <UploadsHost />
      <UploadsScreen />
    </>
  );
  const { navigations } = renderScreen(Uploads, 'Uploads');
  await press('Put in a new trail: Need another album');
  await screen.findByText('Waiting for an album');
  await waitFor(() => expect(navigations).toMatchObject([{ name: 'Proposal' }]));
});

test('signing out warns about unsent photos, and leaves none on the phone', async () => {
  onPhone(distinct('a.jpg'));
  const { me } = await openAlbum();
  setOffline(true);
  await press('Add photos');
  await waitFor(() =>
    expect(signOutWarnings()).toEqual([expect.stringMatching(/^1 photo has not/)]),
  );
  await act(forgetSession);
  expect(new Directory(Paths.document, 'uploads', me.id).list()).toEqual([]);
});

test('a photo left as a preview is warned of at sign-out, and completed when added again', async () => {
  const files = ['a', 'b', 'c', 'd'].map((name) => distinct(`${name}.jpg`));
  onPhone(...files);
  const { me, params, photos, unmount } = await openAlbum();
  const slow = jest.spyOn(uplink, 'goesQuickly').mockReturnValue(false);
  files.forEach(() => failNext(uploadsApi.uploadImage, 400));
  await press('Add photos');
  await screen.findByText('4 failed');
  expect((await photos()).map(({ status }) => status)).toEqual(Array(4).fill('uploading'));
  expect(signOutWarnings()).toEqual([
    expect.stringMatching(/^4 photos have not.* 4 photos show only/),
  ]);

  unmount();
  await wipeQueue(me.id);
  renderScreen(Album, 'Album', params);
  await press('Add photos');
  await screen.findByText('4 photos added');
  expect((await photos()).map(({ status }) => status)).toEqual(Array(4).fill('ready'));
  slow.mockRestore();
});

test('a cancellation that is unsent at sign-out goes at that account’s next sign-in', async () => {
  const me = await signIn();
  const { album } = await makeTrail(me);
  const params = { id: album.id };
  const photos = async () => (await me.call(photosApi.listAlbumPhotos, { params })).items;
  onPhone(distinct('a.jpg'));
  const { unmount } = renderScreen(Album, 'Album', params);
  await press('Add photos');
  await screen.findByText('1 photo added');
  const ids = queue.getState().items.map(({ id }) => id);
  setOffline(true);
  await act(() => discardItems(ids));
  unmount();
  await act(forgetSession);
  setOffline(false);
  expect(await photos()).toHaveLength(1);

  await beginSession(me.session);
  renderScreen(Album, 'Album', params);
  await waitFor(async () => expect(await photos()).toEqual([]));
});

test('a queue stored by 0.2.0 opens whole, and a file that it never copied is named', async () => {
  const me = await signIn();
  const { album } = await makeTrail(me);
  const encoding = { format: 'jpeg', orientation: 1 };
  const stages = {
    lost: [{ state: 'reading', copy: 'none' }, []],
    unread: [{ state: 'reading', copy: 'original' }, ['original']],
    unsized: [{ state: 'queued', copy: 'original', encoding }, ['original']],
    unsent: [{ state: 'queued', copy: 'resized', encoding }, ['image', 'thumb']],
  };
  Object.entries(stages).forEach(([name, [stage, parts]], order) => {
    const id = `${name}-${me.id}`;
    const folder = new Directory(Paths.document, 'uploads', me.id, id);
    folder.create({ intermediates: true });
    for (const part of parts) new File(folder, part).write(distinct(name).bytes);
    const meta = { clientId: id, sha256: stage.encoding && String(order).repeat(64) };
    const placing = { id, accountId: me.id, destination: { albumId: album.id }, order };
    const rest = { progress: 0, reason: null, day: null, width: 4, height: 3, brokenResizes: 0 };
    const item = { storedFormat: 1, name: `${name}.jpg`, meta, ...placing, ...stage, ...rest };
    new File(folder, 'item.json').write(JSON.stringify(item));
  });
  renderScreen(Album, 'Album', { id: album.id });
  await screen.findByText('lost.jpg was not copied before the app closed. Pick it again.');
  await screen.findByText('3 photos added · 1 failed');
});

test('the pickers’ copies of originals go once they are used, and any others at sign-out', async () => {
  const copies = (folder: Directory = Paths.cache): string[] =>
    folder.list().flatMap((entry) => (entry instanceof Directory ? copies(entry) : entry.name));
  await signIn();
  onPhone(distinct('avatar.jpg'));
  await pickPicture();
  expect(copies()).not.toContain('avatar.jpg');

  for (const folder of ['ImagePicker', 'ImageManipulator', 'picked']) {
    new Directory(Paths.cache, folder).create({ idempotent: true });
    new File(Paths.cache, folder, 'left.jpg').write(JPEG);
  }
  expect(copies()).toContain('left.jpg');
  await forgetSession();
  expect(copies()).not.toContain('left.jpg');
});

test('a picture that may be transparent is not saved as JPEG', async () => {
  onPhone({ name: 'logo.png', bytes: PNG });
  const picture = await pickPicture();
  expect(picture.form.getParts()).toMatchObject([{ fieldName: 'image', uri: picture.uri }]);
  expect(mockSaved[0].format).toBe('webp');
});
