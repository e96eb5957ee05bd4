// What happens before the first screen is drawn.

import { Linking } from 'react-native';
import { prepareExplore } from '../data/feed';
import {
  freshAccessToken,
  restoreSession,
  useSession,
  watchAbandoned,
  watchConnection,
} from '../services/api';
import { watchForCrashes } from '../services/crashes';
import { completeKeyboardSupport } from '../services/keyboard';
import { gateOf } from './linking';

async function opensExplore() {
  const link = await Linking.getInitialURL();
  return !link || /\/\/[^/]*\/?$/.test(link);
}

/** Never waits for the network. What it asks for travels while the screen is drawn. */
export async function start() {
  watchForCrashes();
  watchConnection();
  completeKeyboardSupport();
  // Whatever stops the old session from being read, signing in again is the way forward.
  await restoreSession().catch(() => undefined);
  if (useSession.getState().status === 'starting') useSession.setState({ status: 'signedOut' });
  watchAbandoned();
  if (gateOf(useSession.getState()) || !(await opensExplore())) return;
  freshAccessToken().catch(() => undefined);
  await prepareExplore();
}
