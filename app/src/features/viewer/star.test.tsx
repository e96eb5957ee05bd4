import { screen, waitFor } from '@testing-library/react-native';
import { photosApi } from '@travel-memory/core';
import { addPhoto, makeTrail, press, renderScreen, signIn } from '../../testing';
import { ViewerScreen } from './ViewerScreen';

test('an uploader stars a photo, and stands by a place that looks stale', async () => {
  const mara = await signIn();
  const { album } = await makeTrail(mara);
  const add = (time: string, lat: number, lng: number) =>
    addPhoto(mara, album.id, { localTime: `2025-04-06T${time}`, offsetMinutes: 540, lat, lng });
  await add('09:20', 35.71, 139.79);
  const { id } = await add('09:30', 50.11, 8.68);
  await add('09:40', 35.72, 139.79);
  renderScreen(ViewerScreen, 'Viewer', { kind: 'album', id: album.id, photoId: id });

  await press('Star photo');
  await screen.findByRole('button', { name: 'Remove star' });
  await waitFor(async () =>
    expect((await mara.call(photosApi.getPhoto, { params: { id } })).starred).toBe(true),
  );

  expect(screen.getByText(/Off the route/)).toBeVisible();
  await press(/The place is right/);
  await screen.findByText(/Frankfurt/);
  await press('Undo');
  await screen.findByText(/Off the route/);
});
