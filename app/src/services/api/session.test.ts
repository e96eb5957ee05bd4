import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { accountsApi, layersApi, MINUTE } from '@travel-memory/core';
import { failNext, requests, setOffline, signIn } from '../../testing';
import { loadDraft, saveDraft } from '../drafts';
import { toast, useNotices } from '../notices';
import { beginSession, call, forgetSession, restoreSession, useSession } from '.';

const refreshes = () => requests.filter((request) => request.endsWith('/refresh')).length;

function passMinutes(minutes: number) {
  const now = Date.now.bind(Date);
  jest.spyOn(Date, 'now').mockImplementation(() => now() + minutes * MINUTE);
}

afterEach(() => jest.restoreAllMocks());

test('a token near its end is refreshed once, however many requests wait for it', async () => {
  const mara = await signIn();
  passMinutes(14.5);
  const accounts = await Promise.all([
    call(accountsApi.me),
    call(accountsApi.me),
    call(accountsApi.me),
  ]);
  expect(accounts.map(({ id }) => id)).toEqual([mara.id, mara.id, mara.id]);
  expect(refreshes()).toBe(1);
});

test('a phone whose clock is wrong does not refresh at every request', async () => {
  await signIn();
  passMinutes(600);
  await call(accountsApi.me);
  await call(accountsApi.me);
  expect(refreshes()).toBe(1);
});

test('a refused token is replaced, and the request is made again', async () => {
  await signIn();
  failNext(layersApi.createTrail, 401);
  const trail = await call(layersApi.createTrail, { body: { title: 'Coast week' } });
  expect(trail.title).toBe('Coast week');
  expect(refreshes()).toBe(1);
});

test('a refresh that the server could not answer signs nobody out', async () => {
  await signIn();
  passMinutes(20);
  failNext(accountsApi.refresh, 503);
  await expect(call(accountsApi.me)).rejects.toMatchObject({ status: 503, temporary: true });
  failNext(accountsApi.refresh, 'drop');
  await expect(call(accountsApi.me)).rejects.toMatchObject({ offline: true });
  await expect(call(accountsApi.me)).resolves.toMatchObject({ displayName: 'Mara' });
});

test('a cold start with no network opens signed in', async () => {
  const mara = await signIn();
  useSession.setState({ status: 'starting' }, true);
  setOffline(true);
  await restoreSession();
  expect(useSession.getState()).toMatchObject({ status: 'signedIn', account: { id: mara.id } });
});

test('drafts outlive an ended session until someone else signs in, and go at sign-out', async () => {
  const mara = await signIn();
  await saveDraft('comment', 'Lovely');
  toast('Moved', { label: 'Undo', onPress() {} });
  await mara.call(accountsApi.signOut);
  await expect(call(accountsApi.me)).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState().status).toBe('expired');
  expect(useNotices.getState().toast).toBeUndefined();
  await beginSession(mara.session);
  expect(await loadDraft('comment')).toBe('Lovely');

  await expect(call(accountsApi.me)).rejects.toMatchObject({ status: 401 });
  await signIn('Ken');
  await saveDraft('comment', 'Mine');
  const drafts = async () => (await AsyncStorage.getAllKeys()).filter((key) => /^draft:/.test(key));
  await waitFor(async () => expect(await drafts()).toEqual([expect.not.stringContaining(mara.id)]));
  await forgetSession();
  await saveDraft('comment', 'Too late');
  expect(await drafts()).toEqual([]);
});
