import { screen, userEvent } from '@testing-library/react-native';
import { peopleApi } from '@travel-memory/core';
import { press, renderScreen, shows, signIn, signUp } from '../../testing';
import { BlockedUsersScreen } from './BlockedUsersScreen';

test('someone who blocked first is blocked by handle, and listed by it alone', async () => {
  const [mara, ken] = [await signIn(), await signUp('Ken')];
  await ken.call(peopleApi.block, { params: { id: mara.id } });
  renderScreen(BlockedUsersScreen, 'BlockedUsers');
  await press('Block by handle');
  await userEvent.paste(screen.getByLabelText('Handle'), 'nobody');
  await press('Block');
  await shows('Nobody has this handle');
  await userEvent.paste(screen.getByLabelText('Handle'), `@${ken.handle}`);
  await press('Block');
  expect(await screen.findByRole('button', { name: `Unblock ${ken.handle}` })).toBeOnTheScreen();
  expect(screen.queryByText('Ken')).toBeNull();
});
