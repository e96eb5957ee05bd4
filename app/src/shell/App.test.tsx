import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from './App';
import { navigator } from './linking';
import { makeTrail, PASSWORD, signIn, signUp } from '../testing';

const currentScreen = () => navigator.getCurrentRoute()?.name;

test('a link waits for sign-in, then opens above Explore', async () => {
  const mara = await signUp();
  const { album } = await makeTrail(mara);
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`travelmemory://albums/${album.id}`);
  render(<App />);
  await userEvent.paste(await screen.findByLabelText('Email'), mara.email);
  await userEvent.paste(screen.getByLabelText('Password'), PASSWORD);
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByRole('heading', { name: 'Beach' })).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(currentScreen()).toBe('Explore');
});

test('every tab opens, and any screen can be reached from the photo viewer', async () => {
  const mara = await signIn();
  const { album } = await makeTrail(mara);
  render(<App />);
  // Paper's bar takes no presses until it has been laid out.
  fireEvent(await screen.findByTestId('bottom-navigation-bar'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 68 } },
  });
  for (const [name, root] of [
    ['Search', 'Search'],
    ['Create', 'Create'],
    ['Messages', 'Messages'],
    ['Profile', 'Me'],
  ]) {
    await userEvent.press(screen.getByRole('tab', { name }));
    expect(currentScreen()).toBe(root);
  }

  act(() => navigator.navigate('Viewer', { kind: 'album', id: album.id, photoId: 'none' }));
  act(() => navigator.navigate('Settings'));
  expect(currentScreen()).toBe('Settings');
  act(() => navigator.navigate('Search'));
  expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
});
