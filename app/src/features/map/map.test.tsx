// The map as a phone draws it, with the real clustering library over a stand-in for the native view.

import { act, fireEvent, screen, within } from '@testing-library/react-native';
import type { JourneyPhoto } from '@travel-memory/core';
import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Modal, Platform } from 'react-native';
import { forgetSession } from '../../services/api';
import { addPhoto, makeTrail, renderScreen, signIn, press } from '../../testing';
import { exportGpx, JourneyMap, PlacePicker } from '.';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const genoa = { lat: 44.41, lng: 8.93 };
const vernazza = { lat: 44.135, lng: 9.684 };
const pisa = { lat: 43.72, lng: 10.4 };
const nowhere = { lat: null, lng: null };
const scope = { kind: 'trail', id: 'trail' } as const;

const withMapsKey = (hasMapsKey: boolean) =>
  void (Constants.expoConfig = { extra: { hasMapsKey } });
const layOut = () =>
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 440 } },
  });
const labelsOf = (testId: string) =>
  screen
    .queryAllByTestId(testId)
    .map((mark) => mark.props.accessibilityLabel)
    .sort();
const region = () => screen.getByLabelText('Map of the route').props.region;

beforeEach(() => withMapsKey(true));

/** One photo an hour, from 08:00 on 5 May. */
async function showJourney(shots: Partial<JourneyPhoto>[], props = {}) {
  const me = await signIn();
  const photos = shots.map((shot, index) => ({
    id: `photo${index}`,
    albumId: 'album',
    uploaderId: me.id,
    takenAt: Date.UTC(2026, 4, 5, 8 + index),
    utcOffsetMinutes: 0,
    timeSource: 'exif',
    place: null,
    color: '#336699',
    ...shot,
  }));
  const outline = { trail: { ownerId: 'someone else' }, subTrails: [], albums: [] };
  const view = renderScreen(() => <JourneyMap {...{ scope, photos, outline, ...props }} />);
  layOut();
  return view;
}

test('each located photo has a marker, joined in capture order, and a marker opens its photo', async () => {
  const { navigations } = await showJourney([genoa, pisa, nowhere, vernazza]);
  expect(labelsOf('map-marker')).toEqual(
    ['08:00', '09:00', '11:00'].map((time) => `Photo, Tue 5 May 2026, ${time}`),
  );
  expect(screen.getByTestId('map-route').props.coordinates).toEqual(
    [genoa, pisa, vernazza].map(({ lat, lng }) => ({ latitude: lat, longitude: lng })),
  );
  expect(screen.getByLabelText('Start of the route').props.coordinate.latitude).toBe(genoa.lat);
  expect(screen.getByLabelText('End of the route').props.coordinate.latitude).toBe(vernazza.lat);
  expect(within(screen.getByTestId('no-location')).getByLabelText(/10:00/)).toBeTruthy();

  await press('Photo, Tue 5 May 2026, 09:00');
  expect(navigations).toEqual([{ name: 'Viewer', params: { ...scope, photoId: 'photo1' } }]);
});

test('a cluster zooms in, and one that cannot split lists its photos', async () => {
  const nextDoor = { lat: 44.138, lng: 9.69 };
  await showJourney([genoa, vernazza, vernazza, nextDoor]);
  await press(/^3 photos/);
  expect(region().longitudeDelta).toBeLessThan(0.05);
  expect(labelsOf('map-marker')).toEqual(['Photo, Tue 5 May 2026, 11:00']);

  await press(/^2 photos/);
  expect(screen.getByRole('heading', { name: '2 photos' })).toBeTruthy();
  expect(screen.getByRole('button', { name: /10:00/ })).toBeTruthy();
});

test('the list of a spot closes before the full-screen map that it lies on', async () => {
  await showJourney([pisa, pisa], { onShowInTimeline() {} });
  await press('Full screen');
  layOut();
  await press(/^2 photos/);
  const modals = () => screen.UNSAFE_queryAllByType(Modal);
  expect(modals()).toHaveLength(2);

  const modalTurns = jest.requireMock('../../components/overlays/modalTurns');
  const turn = jest.spyOn(modalTurns, 'whenModalsAllow').mockImplementationOnce(() => {});
  fireEvent.press(screen.getByText('Show in timeline'));
  expect(modals()).toHaveLength(1);
  act(turn.mock.lastCall[0]);
  expect(modals()).toHaveLength(0);
});

test('a flight over the Pacific is a dashed arc, cut at the date line and framed on it', async () => {
  await showJourney([
    { lat: 35.68, lng: 139.69 },
    { lat: 37.77, lng: -122.42 },
  ]);
  const [west, east] = screen.getAllByTestId('map-hop').map((line) => line.props);
  expect(west.lineDashPattern).toBeDefined();
  expect([west.coordinates.at(-1).longitude, east.coordinates[0].longitude]).toEqual([180, -180]);
  expect(region().longitude).toBeCloseTo(-171.4, 0);
  expect(labelsOf('map-marker')).toHaveLength(2);
});

test('a hidden place shows a lock, and "Set place" offers only photos that the user may edit', async () => {
  const onSetPlace = jest.fn();
  await showJourney([{ ...genoa, placeHidden: true }, nowhere, { ...nowhere, uploaderId: 'ken' }], {
    onSetPlace,
  });
  expect(within(screen.getByLabelText(/exact place hidden/)).getByTestId('map-lock')).toBeTruthy();
  fireEvent.press(screen.getByText('Set place'));
  expect(onSetPlace).toHaveBeenCalledWith(['photo1'], 'setPlace');
});

test('several photos with no location can have their places suggested', async () => {
  const onSetPlace = jest.fn();
  await showJourney([genoa, nowhere, nowhere], { onSetPlace });
  fireEvent.press(screen.getByText('Set place'));
  fireEvent.press(await screen.findByText(/suggest places/));
  expect(onSetPlace).toHaveBeenCalledWith(['photo1', 'photo2'], 'suggestPlaces');
});

test('replay moves along the route, pauses, and ends at the last photo', async () => {
  await showJourney([genoa, vernazza, pisa]);
  jest.useFakeTimers();
  const wait = (milliseconds: number) => act(() => jest.advanceTimersByTime(milliseconds));
  const cursorLng = () => screen.getByLabelText('Current position').props.coordinate.longitude;
  try {
    await press('Replay the route');
    wait(1000);
    expect(cursorLng()).toBeGreaterThan(genoa.lng);
    expect(cursorLng()).toBeLessThan(vernazza.lng);
    wait(300);
    await press('Pause the replay');
    wait(5000);
    expect(cursorLng()).toBe(vernazza.lng);
    await press('Replay the route');
    wait(1300);
    expect(cursorLng()).toBe(pisa.lng);
    expect(screen.getByLabelText('Replay the route')).toBeTruthy();
  } finally {
    jest.useRealTimers();
  }
});

test('without a Maps key, Android draws the route on a plain background', async () => {
  withMapsKey(false);
  await showJourney([genoa, vernazza, { lat: 44.138, lng: 9.69 }]);
  expect(screen.UNSAFE_queryAllByType('MapView')).toHaveLength(Platform.OS === 'android' ? 0 : 1);
  expect(screen.getByTestId('map-route')).toBeTruthy();
  await press(/^2 photos/);
  expect(labelsOf('map-marker')).toHaveLength(2);
});

test('a place is picked by name or by a tap', async () => {
  await signIn();
  const onPick = jest.fn();
  renderScreen(() => <PlacePicker visible onPick={onPick} />);
  layOut();
  fireEvent.changeText(screen.getByLabelText('Search for a town'), 'paris, tex');
  fireEvent.press(await screen.findByText('Texas, United States'));
  fireEvent.press(screen.getByText('Use this place'));
  expect(onPick.mock.lastCall[0].lng).toBeCloseTo(-95.56, 1);

  const coordinate = { latitude: vernazza.lat, longitude: vernazza.lng };
  fireEvent.press(screen.getByLabelText('Map for choosing a place'), {
    nativeEvent: { coordinate },
  });
  await screen.findByText('Vernazza');
  fireEvent.press(screen.getByText('Use this place'));
  expect(onPick).toHaveBeenLastCalledWith(vernazza, expect.objectContaining({ name: 'Vernazza' }));
});

test('GPX goes to the share sheet under a safe name, and is wiped at sign-out', async () => {
  const me = await signIn();
  const { trail, album } = await makeTrail(me, { title: '../Côte: d’Azur?' });
  await addPhoto(me, album.id, genoa);
  await exportGpx(trail);
  const file = new File(Paths.cache, 'shared', 'Côte d Azur.gpx');
  expect(shareAsync).toHaveBeenCalledWith(
    file.uri,
    expect.objectContaining({ mimeType: 'application/gpx+xml' }),
  );
  expect(await file.text()).toContain('<trkpt lat="44.410000" lon="8.930000">');

  await forgetSession();
  expect(file.exists).toBe(false);
});
