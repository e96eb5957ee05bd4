import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { filingApi, layersApi, peopleApi, photosApi } from '@travel-memory/core';
import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import { Button } from '../../components/controls/Button';
import {
  addPhoto,
  failNext,
  makeTrail,
  press,
  renderScreen,
  setOffline,
  signIn,
} from '../../testing';
import { saveDraft } from '../../services/drafts';
import { CorrectionHints } from '../corrections';
import { UploadsHost } from '../uploads';
import { pickFiles } from '../uploads/pick/picker';
import { FilingHost, UnfiledNotice, useAddPhotos } from '.';
import { CreateScreen } from './CreateScreen';
import { ProposalScreen } from './ProposalScreen';

jest.mock('../uploads/pick/picker', () => ({ pickFiles: jest.fn() }));

// A picked file holds what would be read from its tags, as JSON.
jest.mock('../uploads/images/process', () => {
  const { File, Paths } = require('expo-file-system');
  const size = { width: 4, height: 3 };
  const copy = () => {
    const file = new File(Paths.cache, require('node:crypto').randomUUID());
    file.write('resized');
    return file.uri;
  };
  return {
    imageSlots: 4,
    fingerprint: async (uri) =>
      require('node:crypto').createHash('sha256').update(new File(uri).textSync()).digest('hex'),
    async inspect(uri) {
      const text = new File(uri).textSync();
      const sha256 = require('node:crypto').createHash('sha256').update(text).digest('hex');
      return { capture: JSON.parse(text), sha256, ...size, format: 'jpeg', orientation: 1 };
    },
    resize: async () => ({ ...size, image: copy(), thumb: copy() }),
    appendImage: (form, name) => form.append(name, { uri: process.env.TEST_JPEG_URI, name }),
  };
});

const GENOA = { lat: 44.4095, lng: 8.9265 };
const VERNAZZA = { lat: 44.1351, lng: 9.684 };
const taken = (at: object, day: string, hour: number) => ({
  ...at,
  localTime: `2026-${day}T${hour}:00:00`,
});
const TRIP = [taken(GENOA, '05-03', 10), taken(GENOA, '05-03', 11), taken(VERNAZZA, '05-05', 10)];

async function pick(button: string | RegExp, captures: object[]) {
  const files = captures.map((capture, index) => {
    const file = new File(Paths.cache, randomUUID());
    file.write(JSON.stringify(capture));
    return { name: `IMG_${index}.jpg`, bytes: 100, mimeType: 'image/jpeg', content: file.uri };
  });
  jest.mocked(pickFiles).mockResolvedValue({ files });
  await press(button);
}

function open(Screen, name, params?) {
  const WithQueue = (props) => (
    <>
      <UploadsHost />
      <FilingHost />
      <Screen {...props} />
    </>
  );
  return renderScreen(WithQueue, name, params);
}

async function propose(captures: object[], params?: object) {
  const view = open(ProposalScreen, 'Proposal', params);
  await pick('Pick photos', captures);
  return view;
}

const albumRow = (title: string, count: number) =>
  screen.findByRole('button', { name: new RegExp(`^${title}, .* ${count} photos?(, New)?$`) });

async function expectAlbums(me, id: string, expected: Record<string, number>) {
  await waitFor(async () => {
    const { albums } = await me.call(layersApi.getOutline, { params: { id } });
    expect(albums.map(({ title, photoCount }) => [title, photoCount])).toEqual(
      Object.entries(expected),
    );
  });
}

test('Create leads to a proposal, and keeps the way back to it', async () => {
  await signIn();
  const { navigations } = open(CreateScreen, 'Create');
  await pick(/^From photos/, []);
  await press(/^Empty trail/);
  await pick(/^From photos/, TRIP);
  await screen.findByText('3 photos are waiting for albums');
  await press('Continue: Unfinished trail');
  expect(navigations.map(({ name }) => name)).toEqual(['LayerForm', 'Proposal', 'Proposal']);
});

test('a proposal is reshaped, named and created', async () => {
  const me = await signIn();
  const { navigations } = await propose([...TRIP, { camera: 'A chat app' }]);
  await screen.findByDisplayValue('Genoa and Vernazza, May 2026');

  await press('Choose album');
  fireEvent.press((await screen.findAllByRole('button', { name: /^Vernazza, / })).at(-1));
  await albumRow('Vernazza', 2);

  await press('Change album Vernazza');
  await press('Merge into…', 'menuitem');
  fireEvent.press((await screen.findAllByRole('button', { name: /^Genoa, / })).at(-1));
  await albumRow('Genoa and Vernazza', 4);
  await press('Undo');

  fireEvent.press(await albumRow('Genoa', 2));
  await press(/^IMG_0/, 'checkbox');
  await press('Select to the end');
  await screen.findByText('2 selected');
  await press('Select none');
  await press(/^IMG_0/, 'checkbox');
  await press('Leave out');

  fireEvent.changeText(screen.getByLabelText('Title'), 'x'.repeat(81));
  await screen.findByText('Use at most 80 characters');
  expect(screen.getByRole('button', { name: 'Create trail and upload' })).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Coast week');
  await press('Create trail and upload');

  await waitFor(() => expect(navigations).toMatchObject([{ name: 'Trail' }]));
  await expectAlbums(me, navigations[0].params.id, { Genoa: 1, Vernazza: 2 });
  const { items } = await me.call(peopleApi.listTrails, { params: { id: me.id } });
  expect(items).toMatchObject([{ title: 'Coast week', visibility: 'private' }]);
});

test('photos picked offline are proposed on reconnect, and a refusal loses nothing', async () => {
  await signIn();
  open(ProposalScreen, 'Proposal');
  await screen.findByText('No photos picked');
  setOffline(true);
  await pick('Pick photos', [...TRIP, TRIP[0]]);
  await screen.findByText('3 photos are kept on this device');
  setOffline(false);

  await albumRow('Vernazza', 1);
  setOffline(true);
  await pick('Pick more photos', [taken(VERNAZZA, '05-05', 11)]);
  await screen.findByText(/^1 more photo is kept/);
  expect(screen.getByRole('button', { name: 'Create trail and upload' })).toBeDisabled();
  setOffline(false);
  await albumRow('Vernazza', 2);

  await press('Grouping: By place');
  await press('By month', 'menuitem');
  failNext(filingApi.createTrailWithLayers, 409);
  await press('Create trail and upload');
  await screen.findByText('Failed with 409');
  await albumRow('May', 4);
  await screen.findByRole('button', { name: 'Grouping: By month' });
});

test('Undo brings back what was left out, and is offered for the last step alone', async () => {
  await signIn();
  await propose(TRIP);
  const noUndo = () => expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  async function leaveOutVernazza() {
    fireEvent.press(await albumRow('Vernazza', 1));
    await press(/^IMG_2/, 'checkbox');
    await press('Leave out');
    await screen.findByText(/^2 photos ·/);
  }
  await press('Change album Genoa');
  await press('Rename', 'menuitem');
  fireEvent.changeText(screen.getByDisplayValue('Genoa'), 'Harbour');
  await press('Save');
  await leaveOutVernazza();
  await press('Undo');
  await albumRow('Vernazza', 1);
  await albumRow('Harbour', 2);
  noUndo();

  await leaveOutVernazza();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Coast week');
  noUndo();
});

test('photos that wait for albums are announced at the next start', async () => {
  await signIn();
  const { unmount } = await propose(TRIP);
  await albumRow('Vernazza', 1);
  unmount();
  const { navigations } = open(() => null, 'Explore');
  await screen.findByText('3 photos are waiting for albums');
  await press('Review');
  expect(navigations).toMatchObject([{ name: 'Proposal' }]);
});

test('photos added to a sub-trail stay within it', async () => {
  const me = await signIn();
  const { trail, subTrail, album } = await makeTrail(me);
  const other = await me.call(layersApi.createSubTrail, {
    params: { id: trail.id },
    body: { title: 'Later' },
  });
  const far = await me.call(layersApi.createAlbum, {
    params: { id: other.id },
    body: { title: 'Far' },
  });
  await addPhoto(me, album.id, taken(GENOA, '05-03', 12));
  await addPhoto(me, far.id, taken({ lat: 41.9, lng: 12.48 }, '05-20', 12));

  const { navigations } = await propose(TRIP, { trailId: trail.id, subTrailId: subTrail.id });
  await press('Upload 3 photos');
  await expectAlbums(me, trail.id, { Beach: 3, Vernazza: 1, Far: 1 });
  expect(navigations).toEqual([{ name: 'SubTrail', params: { id: subTrail.id } }]);
});

test('"Add photos" on an empty trail opens its proposal, and the trail shows what waits', async () => {
  const me = await signIn();
  const { id } = await me.call(layersApi.createTrail, { body: { title: 'Empty' } });
  const scope = { kind: 'trail', id } as const;
  const Trail = () => (
    <>
      <Button onPress={useAddPhotos(scope)}>Add photos</Button>
      <UnfiledNotice scope={scope} />
    </>
  );
  const { navigations } = open(Trail, 'Trail', { id });
  await pick('Add photos', TRIP);
  await screen.findByText('3 photos are waiting for albums');
  expect(navigations).toEqual([{ name: 'Proposal', params: { trailId: id } }]);
});

test('photos for a trail that is deleted meanwhile can become a new one', async () => {
  const me = await signIn();
  const { trail } = await makeTrail(me);
  await propose(TRIP, { trailId: trail.id });
  await albumRow('Vernazza', 1);
  await me.call(layersApi.deleteTrail, { params: { id: trail.id } });
  await press('Upload 3 photos');
  await press('Make a new trail from them');
  await screen.findByDisplayValue('Genoa and Vernazza, May 2026');
});

test('a camera is matched against the trail’s own photos, and that can be undone', async () => {
  const me = await signIn();
  const { trail, album } = await makeTrail(me);
  await addPhoto(me, album.id, taken(GENOA, '05-03', 10));
  await propose([taken({ camera: 'Nikon' }, '05-01', 10)], { trailId: trail.id });

  async function match() {
    await press('Match this camera’s clock');
    await press(/right time: Sun 3 May, 10:00/, 'radio');
    await press('Match 1 photo');
    await screen.findByRole('button', { name: 'Beach, Sun 3 May, 10:00 · 1 photo' });
  }
  await match();
  await press('Reset');
  await screen.findByRole('button', { name: /Fri 1 May, 10:00/ });
  await match();
  await press('Upload 1 photo');

  await expectAlbums(me, trail.id, { Beach: 2 });
  const { items } = await me.call(photosApi.listTrailPhotos, { params: { id: trail.id } });
  expect(items.map(({ takenAt }) => takenAt)).toEqual(Array(2).fill('2026-05-03T08:00:00.000Z'));
});

test('a camera that was vouched for in the proposal is not asked about on the trail', async () => {
  const me = await signIn();
  const unzoned = ['Canon', 'Nikon'].map((camera, n) => taken({ camera }, '05-03', 12 + n));
  const { navigations, unmount } = await propose([TRIP[0], ...unzoned]);
  await screen.findByText(/^Canon records no time zone/);
  await press('Dismiss');
  await press('Create trail and upload');
  await waitFor(() => expect(navigations).toHaveLength(1));
  const { id } = navigations[0].params;
  await expectAlbums(me, id, { Sunday: 3 });

  unmount();
  renderScreen(() => <CorrectionHints scope={{ kind: 'trail', id }} />);
  await screen.findByText(/^Nikon records no time zone/);
});

test('a draft that version 0.1.0 left unfinished opens with its choices, but private', async () => {
  await signIn();
  await saveDraft('filing:new', {
    title: 'Begun before',
    grouping: 'month',
    plan: null,
    undo: null,
    audience: { visibility: 'public', allowedUserIds: [] },
    attempt: null,
    lastOrder: Number.MAX_SAFE_INTEGER,
  });
  await propose(TRIP);
  await screen.findByDisplayValue('Begun before');
  await albumRow('May', 3);
  await screen.findByRole('button', { name: /: Private$/ });
  await press('Discard what was restored');
  await screen.findByDisplayValue('Genoa and Vernazza, May 2026');
});

describe('a camera roll', () => {
  const LYON = { lat: 45.764, lng: 4.8357 };
  const ROME = { lat: 41.9, lng: 12.48 };
  const ROLL = [
    ...['03-01', '03-20', '04-10', '06-01', '07-20'].map((day) => taken(LYON, day, 18)),
    ...TRIP,
    ...[10, 11, 12].map((hour) => taken(ROME, '07-01', hour)),
  ];
  const trailsOf = async (me) =>
    (await me.call(peopleApi.listTrails, { params: { id: me.id } })).items
      .map(({ title, photoCount, visibility }) => `${title}: ${photoCount}, ${visibility}`)
      .sort();

  test('becomes the ticked trails in one tap, once each, and home is not shared', async () => {
    const me = await signIn();
    const { navigations } = await propose(ROLL);
    await screen.findByText('2 trips found');
    await press(/^Genoa and Vernazza, May 2026, 3/);
    await albumRow('Vernazza', 1);
    await press('Rename Genoa and Vernazza, May 2026');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Coast week');
    await press('Save');
    await press('Rome, 1 July 2026', 'checkbox');
    await press(/: Private$/);
    await press(/^Friends/, 'radio');

    failNext(filingApi.createTrailWithLayers, 503);
    await press('Create 2 trails and upload');
    await press('Try again');
    await waitFor(() => expect(navigations).toMatchObject([{ name: 'Profile' }]));
    await waitFor(async () =>
      expect(await trailsOf(me)).toEqual([
        'At home in Lyon, 2026: 5, private',
        'Coast week: 3, friends',
      ]),
    );
  });

  test('can be kept as one, and split again', async () => {
    await signIn();
    await propose(ROLL);
    await press('Keep as one');
    await screen.findByRole('button', { name: 'Create trail and upload' });
    await press('Split into 3 trails');
    await screen.findByRole('button', { name: 'Create 3 trails and upload' });
  });
});

test('photos that the trail has already are not proposed again', async () => {
  const me = await signIn();
  const { navigations, unmount } = await propose(TRIP);
  await press('Create trail and upload');
  await waitFor(() => expect(navigations).toHaveLength(1));
  const { id } = navigations[0].params;
  await expectAlbums(me, id, { Genoa: 2, Vernazza: 1 });
  unmount();

  await propose([...TRIP, taken(VERNAZZA, '05-05', 11)], { trailId: id });
  await screen.findByText('3 photos are in this trail already, and are left out.');
  await screen.findByRole('button', { name: 'Upload 1 photo' });
});

test('leaving out the whole first batch keeps the title and the audience', async () => {
  await signIn();
  await propose([TRIP[0]]);
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Coast week');
  await press(/: Private$/);
  await press(/^Friends/, 'radio');
  fireEvent.press(await albumRow('Sunday morning', 1));
  await press(/^IMG_0/, 'checkbox');
  await press('Leave out');
  await pick('Pick photos', [TRIP[2]]);
  await screen.findByDisplayValue('Coast week');
  await screen.findByRole('button', { name: /: Friends/ });
});
