import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from './App';
import { reportCrash } from '../services/crashes';
import { press, shows, signIn } from '../testing';
import { navigator } from './linking';
import { rootScreens } from './screens';

jest.mock('../services/crashes');

afterEach(() => jest.restoreAllMocks());

test('a crash stays in its tab, is reported, and Retry draws the tab again', async () => {
  const fault = new Error('A broken screen');
  const Search = rootScreens.Search();
  let broken = true;
  function Fragile() {
    if (broken) throw fault;
    return <Search />;
  }
  rootScreens.Search = () => Fragile;
  // React logs what a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  await signIn();
  render(<App />);
  await waitFor(() => expect(navigator.isReady()).toBe(true));
  const openTab = (root) => act(() => navigator.navigate(root));

  openTab('Search');
  await shows('Something went wrong on this screen');
  expect(reportCrash).toHaveBeenCalledWith(fault);
  openTab('Messages');
  await shows('No messages yet');

  broken = false;
  openTab('Search');
  await press('Retry');
  await shows('Find people and trails');
  expect(screen.queryByText('Something went wrong on this screen')).toBeNull();
});
