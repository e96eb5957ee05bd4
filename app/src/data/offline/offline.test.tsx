import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Text } from 'react-native';
import { QueryState } from '../../components/states/QueryState';
import { Screen } from '../../components/frame/Screen';
import { forgetSession } from '../../services/api';
import { makeTrail, renderScreen, setOffline, signIn, signUp } from '../../testing';
import { queryClient } from '../client';
import { useOutline } from '../outline';
import { enableOfflineReading } from '.';
import { findAnswers, saveAnswers } from './answers';

let stop: () => void;
beforeAll(() => void (stop = enableOfflineReading()));
afterAll(() => stop());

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
  const { trail } = await makeTrail(ken, { visibility: 'public' });
  const reader = await signIn();
  const view = open(trail.id);
  await waitFor(async () => expect(await findAnswers([trail.id])).toHaveLength(1));
  view.unmount();
  queryClient.clear();
  return { ken, trail, reader };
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

test('a trail made private leaves the device at the next contact, without being opened', async () => {
  const { ken, trail, reader } = await openedEarlier();
  const feed = { userId: reader.id, key: ['content', 'feed'], updatedAt: 1 };
  await saveAnswers([{ ...feed, data: { items: [trail, { id: 'another' }] } }]);
  await ken.call(
    { method: 'PATCH', path: '/trails/:id' },
    { params: { id: trail.id }, body: { visibility: 'private' } },
  );
  Image.clearDiskCache.mockClear();
  setOffline(true);
  setOffline(false);

  await waitFor(() => expect(Image.clearDiskCache).toHaveBeenCalled());
  expect(await findAnswers(['content'])).toEqual([
    { ...feed, data: { items: [{ id: 'another' }] } },
  ]);
});

test('signing out wipes answers and pictures', async () => {
  await openedEarlier();
  Image.clearDiskCache.mockClear();
  await forgetSession();
  expect(await findAnswers(['content'])).toEqual([]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test('past the size limit, the oldest answers go', async () => {
  const { id: userId } = await signIn();
  for (const name of ['a', 'b', 'c']) {
    await saveAnswers([{ userId, key: ['big', name], data: 'x'.repeat(1000), updatedAt: 1 }], 2500);
  }
  expect((await findAnswers(['big'])).map(({ key }) => key[1]).sort()).toEqual(['b', 'c']);
});
