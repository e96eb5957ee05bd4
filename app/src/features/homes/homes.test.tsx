import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { layersApi, photosApi } from '@travel-memory/core';
import { addPhoto, makeTrail, press, renderScreen, shows, signIn } from '../../testing';
import { VisibilityScreen } from '../sharing/VisibilityScreen';

const DOOR = { lat: 43.4731, lng: 11.8602 };
const TOWER = { lat: 43.723, lng: 10.3966 };

test('the phone’s map shows what strangers will see before a trail becomes Public', async () => {
  const mara = await signIn();
  const { trail, album } = await makeTrail(mara);
  const params = { id: trail.id };
  await addPhoto(mara, album.id, { localTime: '2026-05-05T08:00:00', ...DOOR });
  await addPhoto(mara, album.id, { localTime: '2026-05-05T12:00:00', ...TOWER });
  renderScreen(VisibilityScreen, 'Visibility', params);

  await press(/^Public/, 'radio');
  fireEvent(await screen.findByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 400 } },
  });
  await waitFor(() => expect(screen.getAllByTestId('map-marker')).toHaveLength(2));
  await press(/^Hide: .*First stop/);
  await shows('Hidden: others see only the town');
  expect(screen.getAllByTestId('map-lock')).toHaveLength(1);
  await press('Choose Public');
  await press('Save');
  await waitFor(async () =>
    expect((await mara.call(layersApi.getTrail, { params })).visibility).toBe('public'),
  );
  const { items } = await mara.call(photosApi.listTrailPhotos, { params });
  expect(items.map(({ placeHidden }) => placeHidden)).toEqual([true, false]);
});

test('a trail without places has nothing to check', async () => {
  const mara = await signIn();
  const { trail, album } = await makeTrail(mara);
  await addPhoto(mara, album.id);
  renderScreen(VisibilityScreen, 'Visibility', { id: trail.id });
  await press(/^Public/, 'radio');
  await waitFor(() => expect(screen.queryByText('Check the map first')).toBeNull());
  expect(screen.getByRole('radio', { name: /^Public/ })).toBeChecked();
});
