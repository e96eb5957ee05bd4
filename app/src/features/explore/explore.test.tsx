import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { layersApi, peopleApi, reactionsApi } from '@travel-memory/core';
import { RefreshControl } from 'react-native';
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
import { CommentsScreen } from '../comments/CommentsScreen';
import { ExploreScreen } from './ExploreScreen';
import { PlaceFeedScreen } from './PlaceFeedScreen';

/** Other tests share the server, so this one reads only the trails of someone it follows. */
async function followedTrail(title: string) {
  const mara = await signUp('Mara');
  const me = await signIn('Ken');
  await me.call(peopleApi.follow, { params: { id: mara.id } });
  return { mara, me, ...(await makeTrail(mara, { title, visibility: 'public' })) };
}

async function showFollowing() {
  const rendered = renderScreen(ExploreScreen, 'Explore');
  await press('Show trails from: Everyone');
  await userEvent.press(await screen.findByText('Following'));
  return rendered;
}

test('a card shows the trip, and pulling down brings newer ones', async () => {
  const { mara, album } = await followedTrail('Coast week');
  await addPhoto(mara, album.id, { localTime: '2026-05-03T09:00:00', lat: 44.407, lng: 8.934 });
  await addPhoto(mara, album.id, { localTime: '2026-05-09T18:00:00', lat: 43.548, lng: 10.31 });
  const { navigations } = await showFollowing();
  const card = within(await screen.findByLabelText('Coast week'));
  expect(card.getByText(/^7 days · .* · 2 photos$/)).toBeOnTheScreen();

  await makeTrail(mara, { title: 'Newer', visibility: 'public' });
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(await screen.findByText('Newer')).toBeOnTheScreen();

  await press(/^Ends in Livorno/, 'link');
  expect(navigations[0]).toMatchObject({
    name: 'PlaceFeed',
    params: { placeKey: 'Livorno|Tuscany|Italy' },
  });
});

test('a like that fails is taken back and can be retried, and offline it is refused', async () => {
  const { mara, trail } = await followedTrail('Liked');
  await showFollowing();
  failNext(reactionsApi.like, 500);
  await press('Like, 0 likes');
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByRole('button', { name: 'Like, 0 likes' })).toBeOnTheScreen();

  await press('Retry');
  await waitFor(async () =>
    expect((await mara.call(layersApi.getTrail, { params: { id: trail.id } })).likeCount).toBe(1),
  );
  await act(() => setOffline(true));
  await press('Unlike, 1 like');
  expect(await screen.findByText(/Try this again when you are connected/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Unlike, 1 like' })).toBeOnTheScreen();
});

test('a place with no trails says so', async () => {
  await signIn();
  renderScreen(PlaceFeedScreen, 'PlaceFeed', { placeKey: 'Nowhere||Italy' });
  expect(await screen.findByText(/No trail that you can see/)).toBeOnTheScreen();
  expect(screen.getByText('Through Nowhere')).toBeOnTheScreen();
});

test('a comment survives a failure, and only one’s own can be deleted', async () => {
  const { mara, trail } = await followedTrail('Talked about');
  await mara.call(reactionsApi.postComment, {
    params: { id: trail.id },
    body: { text: 'Welcome' },
  });
  renderScreen(CommentsScreen, 'Comments', { id: trail.id });
  await screen.findByText('Welcome');
  await userEvent.paste(screen.getByLabelText('Add a comment'), 'Lovely');
  failNext(reactionsApi.postComment, 'drop');
  await press('Send');
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Lovely');

  await act(() => setOffline(false));
  await press('Retry');
  await press('Delete comment by Ken');
  expect(screen.queryByRole('button', { name: 'Delete comment by Mara' })).toBeNull();
  await press('Delete');
  await waitFor(() => expect(screen.queryByText('Lovely')).toBeNull());
});
