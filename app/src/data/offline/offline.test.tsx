import NetInfo from '@react-native-community/netinfo';
import { act, renderHook, screen, waitFor } from '@testing-library/react-native';
import { layersApi } from '@travel-memory/core';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Text } from 'react-native';
import { QueryState } from '../../components/states/QueryState';
import { Screen } from '../../components/frame/Screen';
import { forgetSession, serverUrl, watchConnection } from '../../services/api';
import { listTexts, writeText } from '../../services/offline/textStore';
import { makeTrail, renderScreen, setOffline, signIn, signUp, addPhoto } from '../../testing';
import { prefetchOpening, readTrailAhead } from '../ahead';
import { queryClient } from '../client';
import { journeyQuery } from '../journey';
import { listKey } from '../keys';
import { useOutline } from '../outline';
import { enableOfflineReading } from '.';
import { dropOldest, savedAnswers } from './answers';
import { useKeptThumbnails } from './thumbnails';

let stop: () => void;
beforeAll(() => void (stop = enableOfflineReading()));
afterAll(() => stop());

const editTrail = (owner, id: string, body: object) =>
  owner.call(layersApi.editTrail, { params: { id }, body });

function open(id: string) {
  return renderScreen(function Title() {
    return (
      <Screen title="Trail">
        <QueryState query={useOutline({ kind: 'trail', id })}>
          {({ trail }) => <Text>{trail.title}</Text>}
        </QueryState>
      </Screen>
    );
  });
}

/** Ken's public trail, which the signed-in reader has opened in an earlier run of the app. */
async function openedEarlier() {
  const ken = await signUp('Ken');
  const { trail, album } = await makeTrail(ken, { visibility: 'public' });
  await signIn();
  const view = open(trail.id);
  await waitFor(async () => expect(await savedAnswers()).toHaveLength(1));
  view.unmount();
  queryClient.clear();
  return { ken, trail, album };
}

test('a trail opened earlier shows offline, under the banner', async () => {
  const { trail } = await openedEarlier();
  setOffline(true);
  open(trail.id);
  expect(await screen.findByText('Coast week')).toBeOnTheScreen();
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
});

test('a trail never opened says so, and loads when the network is back', async () => {
  const { trail } = await makeTrail(await signIn());
  setOffline(true);
  open(trail.id);
  expect(await screen.findByText('Not saved for offline')).toBeOnTheScreen();
  setOffline(false);
  expect(await screen.findByText('Coast week')).toBeOnTheScreen();
});

test('a trail made private leaves the device at the next contact, with only its own pictures', async () => {
  const { ken, trail, album } = await openedEarlier();
  const other = await makeTrail(ken, { visibility: 'public' });
  const photos = [await addPhoto(ken, album.id), await addPhoto(ken, other.album.id)];
  const files = new Map(
    [
      ...photos.map(({ id }) => `/api/photos/${id}/thumb`),
      `/api/trails/${trail.id}/route-picture?v=1&theme=dark`,
    ].map((path, index) => {
      const file = new File(Paths.cache, `picture${index}`);
      file.write('bytes');
      return [serverUrl + path, file];
    }),
  );
  Image.getCachePathAsync.mockImplementation(async (uri) =>
    files.get(uri)?.uri.replace('file://', ''),
  );
  await queryClient.fetchQuery(journeyQuery({ kind: 'album', id: album.id }));
  queryClient.setQueryData(listKey('feed'), { items: [trail, other.trail] });
  await waitFor(async () => expect(await savedAnswers()).toHaveLength(3));
  queryClient.clear();

  await editTrail(ken, trail.id, { visibility: 'private' });
  Image.clearDiskCache.mockClear();
  setOffline(true);
  setOffline(false);

  await waitFor(async () =>
    expect((await savedAnswers()).map(({ state }) => state.data)).toEqual([
      { items: [other.trail] },
    ]),
  );
  expect([...files.values()].map((file) => file.exists)).toEqual([false, true, false]);
  expect(Image.clearDiskCache).not.toHaveBeenCalled();
});

test('signing out wipes answers and pictures', async () => {
  await openedEarlier();
  Image.clearDiskCache.mockClear();
  await forgetSession();
  await waitFor(async () => expect(await listTexts()).toEqual([]));
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test('answers in an earlier format are removed', async () => {
  await writeText('v1.content.feed.1', '{}');
  await signIn();
  await waitFor(async () => expect(await listTexts()).toEqual([]));
});

test('past the size limit, the oldest answers go', async () => {
  await signIn();
  for (const name of ['a', 'b', 'c']) {
    queryClient.setQueryData(listKey(name), 'x'.repeat(1000));
    await waitFor(async () =>
      expect(await savedAnswers((key) => key.includes(name))).toHaveLength(1),
    );
  }
  await dropOldest(2500);
  expect((await savedAnswers()).map(({ queryKey }) => queryKey[1]).sort()).toEqual(['b', 'c']);
});

test('a trail read ahead is saved only once it is opened', async () => {
  const { trail } = await makeTrail(await signIn());
  expect(await readTrailAhead(trail.id)).toEqual([]);
  expect(await savedAnswers()).toEqual([]);
  open(trail.id);
  expect(screen.getByText('Coast week')).toBeOnTheScreen();
  await waitFor(async () => expect(await savedAnswers()).toHaveLength(1));
});

test('pictures fetched ahead go with a trail that was never opened', async () => {
  const ken = await signUp('Ken');
  const { trail } = await makeTrail(ken, { visibility: 'public' });
  await signIn();
  const file = new File(Paths.cache, 'opening');
  file.write('bytes');
  Image.getCachePathAsync.mockImplementation(async (uri) =>
    uri.endsWith('/beach/thumb') ? file.uri.replace('file://', '') : null,
  );
  await prefetchOpening(trail.id, ['/api/photos/beach/thumb']);
  await waitFor(async () => expect(await savedAnswers()).toHaveLength(1));
  queryClient.clear();

  await editTrail(ken, trail.id, { visibility: 'private' });
  setOffline(true);
  setOffline(false);
  await waitFor(async () => expect(await savedAnswers()).toEqual([]));
  expect(file.exists).toBe(false);
});

test('thumbnails are kept only once the phone is off its data plan', async () => {
  await signIn();
  watchConnection();
  const [report] = NetInfo.addEventListener.mock.lastCall;
  const connect = (isConnectionExpensive: boolean) =>
    act(async () => {
      report({ isConnected: true, details: { isConnectionExpensive } });
      await jest.advanceTimersByTimeAsync(0);
    });
  const photos = [{ id: 'beach' }];
  Image.prefetch.mockClear();
  jest.useFakeTimers();
  try {
    await connect(true);
    renderHook(() => useKeptThumbnails(photos));
    await jest.advanceTimersByTimeAsync(5000);
    expect(Image.prefetch).not.toHaveBeenCalled();
    await connect(false);
    await jest.advanceTimersByTimeAsync(5000);
    expect(Image.prefetch.mock.lastCall[0]).toBe(`${serverUrl}/api/photos/beach/thumb`);
  } finally {
    jest.useRealTimers();
  }
});
