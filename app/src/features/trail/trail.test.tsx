import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { layersApi, photosApi } from '@travel-memory/core';
import { ScrollView } from 'react-native';
import { queryClient } from '../../data/client';
import {
  addPhoto,
  failNext,
  makeTrail,
  press,
  renderScreen,
  shows,
  signIn,
  signUp,
} from '../../testing';
import { SubTrailScreen } from './SubTrailScreen';
import { TrailScreen } from './TrailScreen';

const GENOA = { lat: 44.4056, lng: 8.9463 };
const PISA = { lat: 43.7228, lng: 10.4017 };
const ATHENS = { lat: 37.9755, lng: 23.7348 };

const tiles = () => screen.getAllByRole('button', { name: /^Photo at/ });
const openTrail = ({ id }, params = {}) => renderScreen(TrailScreen, 'Trail', { id, ...params });

test('a trip reads as days, stops, legs, gaps and a change of the clocks', async () => {
  const mara = await signIn('Mara');
  const { trail, album } = await makeTrail(mara, { description: 'Down the coast.' });
  await addPhoto(mara, album.id, { localTime: '2026-05-03T11:50:00', ...PISA });
  await addPhoto(mara, album.id, { localTime: '2026-05-09T09:00:00', ...ATHENS });
  const { id } = await addPhoto(mara, album.id, { localTime: '2026-05-03T10:00:00', ...GENOA });
  await mara.call(photosApi.editPhoto, { params: { id }, body: { caption: 'Coffee first.' } });
  const { navigations } = openTrail(trail);

  for (const text of [
    'Day 1 · Sun 3 May',
    '3–9 May 2026',
    'Down the coast.',
    /^7 days · 1,\d+ km · 3 places · 3 photos$/,
    'Coffee first.',
    '139 km · 1 h 50 min',
    '6 days later',
    /^1,\d+ km$/,
    'Clocks go forward 1 h · UTC+3',
    'Day 7 · Sat 9 May',
  ])
    await shows(text);

  await press('Photo at 10:00, Genoa');
  await press('Open album Beach', 'link');
  expect(navigations).toEqual([
    { name: 'Viewer', params: { kind: 'trail', id: trail.id, photoId: id } },
    { name: 'Album', params: { id: album.id } },
  ]);
});

test('a party without GPS is one stop that opens to every photo with its time', async () => {
  const mara = await signIn();
  const { trail, subTrail, album } = await makeTrail(mara);
  for (let minute = 0; minute < 7; minute++)
    await addPhoto(mara, album.id, { localTime: `2026-05-05T20:0${minute}:00` });
  const { navigations } = renderScreen(SubTrailScreen, 'SubTrail', { id: subTrail.id });

  await shows('Evening');
  expect(tiles()).toHaveLength(4);
  await press('Show all 7 photos');
  expect(tiles()).toHaveLength(7);
  expect(screen.getByRole('button', { name: 'Photo at 20:03' })).toHaveTextContent('20:03');
  await userEvent.press(screen.getAllByRole('button', { name: 'Show fewer' })[0]);
  expect(tiles()).toHaveLength(4);

  await press(/Coast week/, 'link');
  expect(navigations).toEqual([{ name: 'Trail', params: { id: trail.id } }]);
});

test('past the header, the day sticks, and the scrubber and the list of days move on', async () => {
  const mara = await signIn();
  const { trail, album } = await makeTrail(mara);
  for (const day of [3, 4, 5, 6, 7, 8])
    await addPhoto(mara, album.id, { localTime: `2026-05-0${day}T10:00:00` });
  openTrail(trail);
  await shows('Day 1 · Sun 3 May');

  const [list] = within(screen.getByTestId('timeline')).UNSAFE_getAllByType(ScrollView);
  const size = { width: 390, height: 844 };
  const scrollTo = ({ y }) =>
    fireEvent.scroll(list, {
      nativeEvent: { contentOffset: { x: 0, y }, contentSize: size, layoutMeasurement: size },
    });
  // As on a phone, the event comes after the call, never in the middle of React's work.
  jest
    .spyOn(list.instance, 'scrollTo')
    .mockImplementation((to) => queueMicrotask(() => scrollTo(to)));
  scrollTo({ y: 150 });

  const scrubber = await screen.findByRole('slider', { name: 'Scroll through the days' });
  fireEvent(scrubber, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await press('Day 2 · Mon 4 May, Day 1 › Beach. Jump to a day');
  await press('Day 3 · Tue 5 May, 1 photo');
  await waitFor(() => expect(scrubber).toHaveAccessibilityValue({ text: 'Day 3 · Tue 5 May' }));
});

test('the uploader hides a stop, and is asked before revealing it', async () => {
  const mara = await signIn();
  const { trail, album } = await makeTrail(mara);
  await addPhoto(mara, album.id, { localTime: '2026-05-03T10:00:00', ...GENOA });
  openTrail(trail);

  await press('Change this stop: Genoa');
  await press('Hide this place', 'menuitem');
  await shows('Exact place hidden');
  await press('Change this stop: Genoa');
  await press('Reveal this place', 'menuitem');
  await shows(/gives away the address/);
  await press('Reveal');
  await shows('Liguria, Italy');
});

test('a place is told once, and stops are named, joined and parted again by Undo', async () => {
  const mara = await signIn();
  const { trail, album } = await makeTrail(mara);
  for (const hour of [10, 15])
    await addPhoto(mara, album.id, { localTime: `2026-05-03T${hour}:00:00`, ...PISA });
  openTrail(trail);
  await shows('Afternoon');
  expect(screen.getAllByText(/Pisa/)).toHaveLength(1);

  await userEvent.press(screen.getAllByRole('button', { name: 'Change this stop: Pisa' })[0]);
  await press('Name this stop', 'menuitem');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'The tower');
  await press('Save');
  await shows('Pisa, Tuscany, Italy');
  await press('Change this stop: Pisa');
  await press('Name this stop', 'menuitem');
  await screen.findByRole('button', { name: 'The tower. One of your stops' });
  await press('Close');

  await press('Change this stop: The tower');
  await press('Join with the next stop', 'menuitem');
  await press('Save');
  await screen.findByRole('button', { name: 'Photo at 15:00, The tower, Pisa' });
  expect(screen.getAllByRole('button', { name: /^Change this stop/ })).toHaveLength(1);
  await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());
  await press('Undo');
  await shows('Afternoon');
  await shows('The tower');

  await press('Change this stop: Pisa');
  await press('Correct time or place', 'menuitem');
  await press('Set place');
  fireEvent.changeText(await screen.findByLabelText('Search for a town'), 'the tow');
  await press(/^The tower/);
  await shows('The tower, Pisa');
});

test('the timeline narrows to its starred photos, and a ride is one entry', async () => {
  const mara = await signIn();
  const { trail, album } = await makeTrail(mara);
  for (const at of [0, 1, 2]) {
    const position = { lat: PISA.lat + at / 100, lng: PISA.lng };
    await addPhoto(mara, album.id, { localTime: `2026-05-03T10:0${at}:00`, ...position });
  }
  const { id } = await addPhoto(mara, album.id, { localTime: '2026-05-04T10:30:00', ...GENOA });
  await mara.call(photosApi.editPhoto, { params: { id }, body: { starred: true } });
  openTrail(trail);
  await shows('On the way');
  await shows('2.2 km · 2 min');

  await press('Filter the timeline');
  await press('Starred', 'menuitem');
  await waitFor(() => expect(tiles()).toHaveLength(1));
  await shows('Day 2 · Mon 4 May');
  await press('Starred. Show everything');
  await waitFor(() => expect(tiles()).toHaveLength(4));
});

test('a reader goes from a stop to the map and back, and can change nothing', async () => {
  const mara = await signUp('Mara');
  const { trail, album } = await makeTrail(mara, { visibility: 'public' });
  await addPhoto(mara, album.id, { localTime: '2026-05-03T10:00:00', ...GENOA });
  await signIn('Ken');
  const { currentRoute } = openTrail(trail);

  await shows('Day 1 · Sun 3 May');
  expect(screen.queryByRole('button', { name: /Add photos|Change this stop/ })).toBeNull();
  await press('Show on map: Genoa');
  expect(currentRoute().params.view).toBe('map');
  expect(screen.queryByText('Day 1 · Sun 3 May')).toBeNull();
  await press('Show in timeline');
  await shows('Day 1 · Sun 3 May');
});

test('an empty trail shows its layers and leads on to photos or a sub-trail', async () => {
  const { trail } = await makeTrail(await signIn());
  const { navigations } = openTrail(trail);
  await shows('No photos yet');
  expect(screen.getByRole('link', { name: /Day 1/ })).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /Beach/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add photos' })).toBeOnTheScreen();
  await press('New sub-trail');
  expect(navigations).toEqual([
    { name: 'LayerForm', params: { kind: 'subTrail', parentId: trail.id } },
  ]);
});

test('the header comes at once from the tapped card, and a failed load can be retried', async () => {
  const { trail } = await makeTrail(await signIn(), { description: 'Down the coast.' });
  queryClient.setQueryData(['list', 'feed'], { items: [trail] });
  failNext(layersApi.getOutline, 400);
  openTrail(trail);
  expect(screen.getByText('Down the coast.')).toBeOnTheScreen();
  await press('Retry');
  await shows('No photos yet');
});

test('a private trail is not available to others, whatever their device remembers', async () => {
  const { trail } = await makeTrail(await signUp('Mara'));
  await signIn('Ken');
  queryClient.setQueryData(['list', 'feed'], { items: [trail] });
  openTrail(trail);
  await shows('Not available');
  expect(screen.queryByText('Coast week')).toBeNull();
});

test('with the keyboard up, no list around a sheet takes the tap that was meant for it', async () => {
  const mara = await signIn();
  const { trail, album } = await makeTrail(mara);
  await addPhoto(mara, album.id, { localTime: '2026-05-05T10:00:00', placeBlanked: true });
  openTrail(trail);
  await press('To check: 1 without a place');
  await press('Set place');

  const lists = [];
  for (let view = await screen.findByText('Use this place'); view; view = view.parent)
    if (view.type === 'RCTScrollView') lists.push(view.props.keyboardShouldPersistTaps);
  expect(lists).toEqual(['handled']);
});
