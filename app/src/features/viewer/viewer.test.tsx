import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { photosApi } from '@travel-memory/core';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import {
  addPhoto,
  failNext,
  makeTrail,
  press,
  renderScreen,
  setOffline,
  signIn,
  signUp,
} from '../../testing';
import { ViewerScreen } from './ViewerScreen';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const AREZZO = { lat: 43.4674, lng: 11.8851 };

async function trailOfThree(owner) {
  const layers = await makeTrail(owner, { visibility: 'public' });
  const add = (meta) => addPhoto(owner, layers.album.id, meta);
  const photos = [
    await add({ localTime: '2026-05-05T08:00:00', camera: 'Pixel', ...AREZZO }),
    await add({ localTime: '2026-05-05T09:00:00', camera: 'Canon' }),
    await add({ fileDate: '2026-05-05T10:00:00Z' }),
  ];
  const open = (index: number) =>
    renderScreen(ViewerScreen, 'Viewer', {
      kind: 'album',
      id: layers.album.id,
      photoId: photos[index].id,
    });
  return { ...layers, photos, open };
}

/** A slow drag past the photo's edge, as the zoom library reports one. */
async function drag(x: number, y = 0) {
  const zoom = await screen.findByTestId('zoom');
  fireEvent(zoom, 'overPanning', x, y);
  fireEvent(zoom, 'panEnd', { velocityX: 0 });
}

test('a reader swipes through the photos, sees their facts, and cannot change them', async () => {
  const { open, subTrail, photos } = await trailOfThree(await signUp('Mara'));
  await signIn('Ken');
  const { navigations, currentRoute } = open(0);
  await screen.findByText('1 of 3');
  for (const fact of [/Tue 5 May 2026, 08:00/, 'Arezzo, Italy', 'Added by Mara'])
    expect(screen.getByText(fact)).toBeVisible();
  expect(screen.queryByRole('button', { name: /Edit|Delete|Save|caption/ })).toBeNull();
  await press(/Show on map/);
  expect(navigations).toEqual([
    { name: 'SubTrail', params: { id: subTrail.id, view: 'map', photoId: photos[0].id } },
  ]);

  for (const by of [300, -30]) await drag(by);
  expect(screen.getByText('1 of 3')).toBeVisible();
  for (const by of [-300, -300, -300]) await drag(by);
  expect(screen.getByText('3 of 3')).toBeVisible();
  expect(screen.getByText(/12:00.*Guess: file date/)).toBeVisible();
  await drag(0, 200);
  expect(currentRoute().name).toBe('Start');
});

test('a zoomed photo is not closed by a drag past its edge', async () => {
  (await trailOfThree(await signIn())).open(1);
  fireEvent(await screen.findByTestId('zoom'), 'update', { scale: 3 });
  await drag(0, 200);
  expect(screen.getByText('2 of 3')).toBeVisible();
});

test('the owner saves a photo through the share sheet, and deletes it', async () => {
  const download = jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_, file) => file);
  const { open, photos } = await trailOfThree(await signIn());
  open(1);
  await press('Save to device');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/2026-05-05_09-00-00\.jpg$/),
      expect.anything(),
    ),
  );
  const [url, , { headers }] = download.mock.calls[0];
  expect([url, headers.Authorization]).toEqual([
    expect.stringContaining(`/photos/${photos[1].id}/image`),
    expect.stringMatching(/^Bearer /),
  ]);

  await press('Delete photo');
  await press('Delete');
  expect(await screen.findByText('2 of 2')).toBeVisible();
  expect(screen.getByText(/12:00/)).toBeVisible();
});

test('a caption survives a failed save, and offline there is no editing', async () => {
  (await trailOfThree(await signIn())).open(0);
  await press(/Add a caption/);
  fireEvent.changeText(await screen.findByLabelText('Caption'), 'Coffee');
  failNext(photosApi.editPhoto, 500);
  await press('Save');
  await press('Retry');
  expect(await screen.findByRole('button', { name: /Edit caption/ })).toBeVisible();
  expect(screen.getByText('Coffee')).toBeVisible();

  await setOffline(true);
  await press('Edit photo');
  expect(await screen.findByText(/You are offline. Try this again/)).toBeOnTheScreen();
});

test('a corrected photo stays in view at its new position, until that is undone', async () => {
  (await trailOfThree(await signIn())).open(0);
  await press('Edit photo');
  await press('Set date and time');
  fireEvent.changeText(screen.getByLabelText('Time'), '25:00');
  await press('Save');
  expect(await screen.findByRole('alert', { name: /like 18:30/ })).toBeVisible();
  fireEvent.changeText(screen.getByLabelText('Time'), '9:30');
  await press('Save');
  expect(await screen.findByText('2 of 3')).toBeVisible();
  await press('Undo');
  expect(await screen.findByText('1 of 3')).toBeVisible();
});

test('a suggested place is applied only when accepted, and removed only after a question', async () => {
  (await trailOfThree(await signIn())).open(1);
  await press('Edit photo');
  await press('Suggest a place');
  expect(screen.getByRole('checkbox', { name: /Arezzo/ })).toBeChecked();
  expect(screen.getByText('No location', { includeHiddenElements: true })).toBeTruthy();
  await press('Use for 1 photo');
  await screen.findByText('Place set');
  expect(screen.getByText('Arezzo, Italy')).toBeVisible();

  await press('Edit photo');
  await press('Remove place');
  await screen.findByText(/camera recorded is erased too/);
  fireEvent.press(screen.getAllByRole('button', { name: 'Remove place' }).at(-1));
  expect(await screen.findByText('No location')).toBeVisible();
});

test('a photo that is not in the album is not available', async () => {
  const { album } = await makeTrail(await signIn());
  renderScreen(ViewerScreen, 'Viewer', { kind: 'album', id: album.id, photoId: 'gone' });
  expect(await screen.findByText('Not available')).toBeVisible();
});
