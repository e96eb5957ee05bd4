import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  notificationsApi,
  peopleApi,
  reactionsApi,
  searchApi,
  sharingApi,
} from '@travel-memory/core';
import {
  failNext,
  makeTrail,
  press,
  renderScreen,
  requests,
  shows,
  signIn,
  signUp,
} from '../../testing';
import { NotificationsScreen } from '../notifications/NotificationsScreen';
import { SearchScreen } from '../search/SearchScreen';
import { FollowsScreen } from './FollowsScreen';
import { ProfileScreen } from './ProfileScreen';

const about = ({ id }: { id: string }) => ({ params: { id } });

test('the own profile starts with 0 trails, and lists what is shared with the user', async () => {
  const [mara, ken] = [await signIn(), await signUp('Ken')];
  const { trail } = await makeTrail(ken, { visibility: 'custom', allowedUserIds: [mara.id] });
  const { navigations } = renderScreen(ProfileScreen, 'Me');
  await shows('0 trails');
  await shows('No trails yet');
  await press('Shared with me');
  await press(/Coast week/);
  expect(navigations).toEqual([{ name: 'Trail', ...about(trail) }]);
});

test('following back reveals friends’ trails, and a failed follow is taken back', async () => {
  const [mara, ken] = [await signIn(), await signUp('Ken')];
  await makeTrail(ken, { visibility: 'friends' });
  await ken.call(peopleApi.follow, about(mara));
  const { navigations } = renderScreen(ProfileScreen, 'Profile', { id: ken.id });
  await shows('No trails to show');
  failNext(peopleApi.follow, 503);
  await press('Follow');
  await shows('Failed with 503');
  await shows('0 followers');
  await press('Retry');
  await shows('Coast week');
  await shows('1 follower');
  await press('Message');
  await waitFor(() => expect(navigations).toMatchObject([{ name: 'Conversation' }]));
});

test('blocking asks first, and leaves the profile', async () => {
  const [mara, ken] = [await signIn(), await signUp('Ken')];
  const { currentRoute } = renderScreen(ProfileScreen, 'Profile', { id: ken.id });
  await press('More');
  await userEvent.press(screen.getByRole('menuitem', { name: 'Block' }));
  await shows('Block Ken?');
  await press('Block');
  await waitFor(() => expect(currentRoute()?.name).toBe('Start'));
  await expect(ken.call(peopleApi.getProfile, about(mara))).rejects.toMatchObject({ status: 404 });
});

test('a follower’s row opens their profile', async () => {
  const [mara, ken] = [await signIn(), await signUp('Ken')];
  await ken.call(peopleApi.follow, about(mara));
  const { navigations } = renderScreen(FollowsScreen, 'Follows', {
    id: mara.id,
    list: 'followers',
  });
  await press(/Ken/);
  expect(navigations).toEqual([{ name: 'Profile', ...about(ken) }]);
});

test('search waits for two characters, and remembers a query that led somewhere', async () => {
  const [mara, ken] = [await signIn(), await signUp('Ken')];
  const { trail } = await makeTrail(ken, { title: `Kyoto ${ken.handle}`, visibility: 'public' });
  const { navigations } = renderScreen(SearchScreen, 'Search');
  const type = (text: string) =>
    userEvent.paste(screen.getByPlaceholderText('Memories, people and trails'), text);
  await type('k');
  await press('Find');
  await shows('Find people and trails');
  expect(requests.filter((request) => /search\/(users|trails)/.test(request))).toEqual([]);

  await type(ken.handle);
  await shows(`@${ken.handle}`);
  await press(/Kyoto/);
  expect(navigations).toEqual([{ name: 'Trail', ...about(trail) }]);
  await press('Clear the text');
  await shows(ken.handle);
  await press('Clear recent searches');
  await shows('Find people and trails');
  expect((await mara.call(searchApi.listRecent)).items).toEqual([]);
});

test('notifications open their targets, take an answer to an invite, and become read', async () => {
  const [mara, ken] = [await signIn(), await signUp('Ken')];
  const { trail } = await makeTrail(mara, { visibility: 'public' });
  const { album } = await makeTrail(ken, { title: 'Honshu' });
  await ken.call(peopleApi.follow, about(mara));
  await ken.call(reactionsApi.like, about(trail));
  await ken.call(sharingApi.inviteToAlbum, { ...about(album), body: { toId: mara.id } });
  const { navigations } = renderScreen(NotificationsScreen, 'Notifications');
  await press(/Ken started following you/);
  await press(/Ken liked “Coast week”/);
  await press('Accept');
  await press('Open album');
  expect(navigations).toEqual([
    { name: 'Profile', ...about(ken) },
    { name: 'Trail', ...about(trail) },
    { name: 'Album', ...about(album) },
  ]);
  await waitFor(async () =>
    expect((await mara.call(notificationsApi.getUnread)).notifications).toBe(0),
  );
});
