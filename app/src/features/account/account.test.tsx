import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { accountsApi } from '@travel-memory/core';
import { call, onSignOut, restoreSession, revokeAbandoned, useSession } from '../../services/api';
import { loadDraft, saveDraft } from '../../services/drafts';
import {
  failNext,
  PASSWORD,
  press,
  renderScreen,
  setOffline,
  signIn,
  signUp,
  type TestUser,
} from '../../testing';
import { SignInScreen, signOut, SignUpScreen } from '.';
import { enter } from './enter';

const fill = (label: string, text: string) => userEvent.paste(screen.getByLabelText(label), text);
const status = () => useSession.getState().status;
const ended = (user: TestUser) =>
  waitFor(() => expect(user.call(accountsApi.me)).rejects.toMatchObject({ status: 401 }));

test('sign-up says what is wrong beside each field, whether the app or the server noticed', async () => {
  const ken = await signUp('Ken');
  renderScreen(SignUpScreen, 'SignUp');
  await fill('Email', `new-${ken.email}`);
  await fill('Password', 'short');
  await fill('Handle', ken.handle);
  await fill('Display name', 'Mara');
  await press('Create account');
  expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 8 characters');

  await fill('Password', PASSWORD);
  await press('Create account');
  expect(await screen.findByText(/handle is taken/i)).toBeOnTheScreen();

  await fill('Handle', `${ken.handle}_2`);
  await press('Create account');
  await waitFor(() => expect(status()).toBe('signedIn'));
});

test('sign-in keeps what was typed through a wrong password and a failure', async () => {
  const mara = await signUp();
  renderScreen(SignInScreen, 'SignIn');
  await fill('Email', mara.email);
  await fill('Password', 'not the password');
  await press('Sign in');
  expect(await screen.findByRole('alert')).toHaveTextContent(/password/);

  await fill('Password', PASSWORD);
  failNext(accountsApi.signIn, 503);
  await press('Sign in');
  await press('Retry');
  await waitFor(() => expect(useSession.getState().account?.id).toBe(mara.id));
});

test('signing out asks first when something would be lost, and then ends the session', async () => {
  const mara = await signIn();
  const wipe = jest.fn();
  const stop = onSignOut({ warning: () => '2 photos are not sent', wipe });
  renderScreen(() => null);

  const declined = signOut();
  expect(await screen.findByText('2 photos are not sent')).toBeOnTheScreen();
  await press('Cancel');
  await declined;
  expect(status()).toBe('signedIn');

  const accepted = signOut();
  await press('Sign out');
  await accepted;
  stop();
  expect(status()).toBe('signedOut');
  expect(wipe).toHaveBeenCalledWith(mara.id);
  await ended(mara);
});

test('signing out offline wipes at once, and the session ends before the next one begins', async () => {
  const mara = await signIn();
  await saveDraft('comment', 'Lovely');
  setOffline(true);
  await signOut();
  expect(status()).toBe('signedOut');
  expect(await loadDraft('comment')).toBeUndefined();
  await expect(revokeAbandoned()).rejects.toMatchObject({ offline: true });

  useSession.setState({ status: 'starting' }, true);
  await restoreSession();
  expect(status()).toBe('starting');

  setOffline(false);
  await expect(mara.call(accountsApi.me)).resolves.toMatchObject({ id: mara.id });
  await enter(accountsApi.signIn, { email: mara.email, password: PASSWORD });
  await ended(mara);
  await revokeAbandoned();
  await expect(call(accountsApi.me)).resolves.toMatchObject({ id: mara.id });
});
