import { act, render, screen, waitFor } from '@testing-library/react-native';
import { chatApi, peopleApi, reactionsApi } from '@travel-memory/core';
import { App } from './App';
import { queryClient } from '../data/client';
import { addPhoto, makeTrail, signIn, signUp } from '../testing';
import { navigator } from './linking';
import { rootScreens, sharedScreens } from './screens';

const PISA = { lat: 43.7228, lng: 10.4017 };

/** A browser draws text that is outside a `Text`. A phone does not. */
function looseText(node): string[] {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(looseText);
  return !node || node.type === 'Text' ? [] : looseText(node.children);
}

test('the whole app opens every screen, with its content and without a complaint', async () => {
  const [mara, ken] = await Promise.all([signIn('Mara'), signUp('Ken')]);
  const { trail, subTrail, album } = await makeTrail(mara, { visibility: 'public' });
  const photo = await addPhoto(mara, album.id, { localTime: '2026-05-03T11:50:00', ...PISA });
  const { id } = trail;
  await ken.call(peopleApi.follow, { params: { id: mara.id } });
  await ken.call(reactionsApi.postComment, { params: { id }, body: { text: 'Lovely light' } });
  const chat = await ken.call(chatApi.openConversation, { body: { userId: mara.id } });
  await ken.call(chatApi.sendMessage, { params: { id: chat.id }, body: { text: 'Back yet?' } });

  // Each screen, a text that it shows once loaded, and its parameters.
  const visits = {
    Explore: ['Coast week'],
    Search: ['Find people and trails'],
    Create: ['From photos'],
    Messages: ['Back yet?'],
    Me: ['Coast week'],
    NotFound: ['Not available'],
    PlaceFeed: ['Coast week', { placeKey: 'Pisa|Tuscany|Italy' }],
    Comments: ['Lovely light', { id }],
    Trail: ['Day 1 · Sun 3 May', { id }],
    SubTrail: ['Day 1 · Sun 3 May', { id: subTrail.id }],
    Album: ['Sun 3 May', { id: album.id }],
    Viewer: ['1 of 1', { kind: 'album', id: album.id, photoId: photo.id }],
    LayerForm: ['Save', { kind: 'trail', id }],
    Note: ['New note', { trailId: id, id: 'new', at: '0', offset: '0' }],
    Organise: ['Beach', { id }],
    Visibility: ['Save', { id }],
    CoEditors: ['Invite co-editors', { kind: 'album', id: album.id }],
    Proposal: ['No photos picked'],
    Uploads: ['Nothing is waiting to upload'],
    Profile: ['Message', { id: ken.id }],
    Follows: ['Ken', { id: mara.id, list: 'followers' }],
    Conversation: ['Back yet?', { id: chat.id }],
    Notifications: [/^Ken commented/],
    Settings: [mara.email],
    EditProfile: ['Save'],
    ChangePassword: ['Save'],
    BlockedUsers: ['You have not blocked anyone'],
    Homes: ['No homes yet'],
    Credits: ['GeoNames'],
    DeleteAccount: ['Delete my account'],
  };
  expect(Object.keys(visits).sort()).toEqual(
    ['Viewer', ...Object.keys({ ...rootScreens, ...sharedScreens })].sort(),
  );

  const warnings = jest.spyOn(console, 'warn');
  render(<App />);
  await waitFor(() => expect(navigator.isReady()).toBe(true));
  for (const [name, [text, params]] of Object.entries(visits)) {
    act(() => navigator.navigate(name, params));
    expect(navigator.getCurrentRoute().name).toBe(name);
    await screen.findAllByText(text);
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    expect(looseText(screen.toJSON())).toEqual([]);
    act(() => navigator.canGoBack() && navigator.goBack());
  }
  expect(warnings).not.toHaveBeenCalled();
});
