import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { accountsApi, peopleApi, settingsApi } from '@travel-memory/core';
import { Linking } from 'react-native';
import { beginSession, currentAccount, send, useSession } from '../../services/api';
import { setUnits } from '../../services/units';
import { PASSWORD, press, renderScreen, shows, signIn, signUp } from '../../testing';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { CreditsScreen } from './CreditsScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { PendingDeletionScreen } from './PendingDeletionScreen';
import { SettingsScreen } from './SettingsScreen';

const fill = (label: string, text: string) => userEvent.paste(screen.getByLabelText(label), text);
const signedOut = () => waitFor(() => expect(useSession.getState().status).toBe('signedOut'));
const sessionFor = (email: string, password: string) =>
  send(accountsApi.signIn, { body: { email, password } });

test('settings switch the units and sign out', async () => {
  await signIn();
  setUnits('km');
  renderScreen(SettingsScreen, 'Settings');
  await userEvent.press(screen.getByRole('switch', { name: /Use miles/, checked: false }));
  await shows('Distances are in miles');
  await press('Sign out');
  await signedOut();
});

test('editing the profile says when a handle is taken, and then saves', async () => {
  const [mara, ken] = [await signIn(), await signUp('Ken')];
  renderScreen(EditProfileScreen, 'EditProfile');
  await fill('Bio', 'Trains and coasts');
  await fill('Handle', ken.handle);
  await press('Save');
  await shows('This handle is taken');
  await fill('Handle', mara.handle);
  await press('Save');
  await shows('Profile saved');
  expect(currentAccount().bio).toBe('Trains and coasts');
});

test('editing the profile opens on what another device set, and writes none of it back', async () => {
  const mara = await signIn();
  const editElsewhere = (body) => mara.call(settingsApi.editProfile, { body });
  await editElsewhere({ displayName: 'Mara Rossi' });
  renderScreen(EditProfileScreen, 'EditProfile');
  await screen.findByDisplayValue('Mara Rossi');
  await editElsewhere({ bio: 'Trains' });
  const handle = `${mara.handle}_2`;
  await fill('Handle', handle);
  await press('Save');
  await shows('Profile saved');
  expect(currentAccount()).toMatchObject({ displayName: 'Mara Rossi', bio: 'Trains', handle });
});

test('changing the password needs the current one', async () => {
  const mara = await signIn();
  renderScreen(ChangePasswordScreen, 'ChangePassword');
  await fill('Current password', 'a guess');
  await fill('New password', 'a better password');
  await press('Save');
  await shows('This is not your current password');
  await fill('Current password', PASSWORD);
  await press('Save');
  await shows('Password changed');
  expect((await sessionFor(mara.email, 'a better password')).user.id).toBe(mara.id);
});

test('a blocked user can be unblocked', async () => {
  const [mara, ken] = [await signIn(), await signUp('Ken')];
  await mara.call(peopleApi.block, { params: { id: ken.id } });
  renderScreen(BlockedUsersScreen, 'BlockedUsers');
  await press('Unblock Ken');
  await shows('You have not blocked anyone');
});

test('a credit opens its source', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderScreen(CreditsScreen, 'Credits');
  await press(/GeoNames/);
  expect(openURL).toHaveBeenCalledWith('https://www.geonames.org');
});

test('deleting takes the handle and signs out; signing in again offers to cancel', async () => {
  const mara = await signIn();
  const { unmount } = renderScreen(DeleteAccountScreen, 'DeleteAccount');
  await fill('Handle', 'someone_else');
  await press('Delete my account');
  expect(await screen.findByRole('alert')).toHaveTextContent(`Type ${mara.handle} to confirm`);
  await fill('Handle', `@${mara.handle}`);
  await press('Delete my account');
  await signedOut();
  unmount();

  await beginSession(await sessionFor(mara.email, PASSWORD));
  renderScreen(PendingDeletionScreen, 'PendingDeletion');
  await press('Cancel deletion');
  await waitFor(() => expect(currentAccount().status).toBe('active'));
});
