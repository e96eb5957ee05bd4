// Ties navigation to URLs, and remembers where the user was going while they are asked to sign in.

import {
  CommonActions,
  createNavigationContainerRef,
  type LinkingOptions,
  type NavigationAction,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import { currentAccount, useSession } from '../services/api';
import { isGateScreen, pathTo, screenAt, screenIn, stateAt, type State } from './paths';
import { isTabRoot, tabOf } from './tabs';

export const navigator = createNavigationContainerRef<ParamListBase>();

/** A link is for whoever signs in. The screens of an ended session are `onlyFor` its account. */
let destination: { path: string; state: State | NavigationState; onlyFor?: string } | undefined;

/** The screen that stands between the user and the app, if any. */
export function gateOf({ status, account }: ReturnType<typeof useSession.getState>) {
  if (status !== 'signedIn') return 'SignIn';
  return account?.status === 'pendingDeletion' ? 'PendingDeletion' : undefined;
}

/** The link that the app was last opened with while someone was signed in. */
let opened: string | undefined;

function destinationAfter(ended: ReturnType<typeof useSession.getState>): typeof destination {
  const state = navigator.isReady() && navigator.getRootState();
  if (!state || gateOf(ended)) return undefined;
  const path = pathTo(screenIn(state));
  // A session that had ended before the link was opened has no screens of its own.
  if (!ended.accessToken && path === opened) return { path, state: stateAt(path) };
  return { path, state, onlyFor: ended.account?.id };
}

useSession.subscribe((now, before) => {
  if (before.status !== 'signedIn' || now.status === 'signedIn') return;
  destination = now.status === 'expired' ? destinationAfter(before) : undefined;
});

/** Once the gate has opened. */
export function resumeJourney() {
  const { id } = currentAccount();
  if (destination && (destination.onlyFor ?? id) === id && navigator.isReady())
    navigator.resetRoot(destination.state);
  destination = undefined;
}

export const linking: LinkingOptions<ParamListBase> = {
  prefixes: ['travelmemory://'],
  getStateFromPath(path) {
    const gate = gateOf(useSession.getState());
    if (!gate) {
      opened = pathTo(screenAt(path));
      return stateAt(path);
    }
    const { name } = screenAt(path);
    if (!isGateScreen(name) && name !== 'Explore') destination = { path, state: stateAt(path) };
    return { routes: [{ name: gate === 'SignIn' && name === 'SignUp' ? name : gate }] };
  },
  getPathFromState(state) {
    const screen = screenIn(state);
    // The link stays in the address bar, where a reload finds it.
    return screen.name === 'SignIn' && destination ? destination.path : pathTo(screen);
  },
};

/** Carries out what the sender's own navigator cannot: going to another tab, or into the open one. */
export function redirect(action: NavigationAction) {
  const { name } = (action.payload ?? {}) as { name?: string };
  const [tabs, viewer] = navigator.getRootState()?.routes ?? [];
  if (!name || tabs?.name !== 'Tabs' || action.target) return;
  if (isTabRoot(name)) {
    const params = { screen: tabOf(name), params: { screen: name, pop: true } };
    navigator.dispatch(CommonActions.navigate('Tabs', params, { pop: true }));
    return;
  }
  const target = tabs.state?.routes[tabs.state.index ?? 0]?.state?.key;
  if (viewer) navigator.goBack();
  if (target) navigator.dispatch({ ...action, target });
}
