// Each screen's URL. A URL names one screen, whichever tab it is open in.

import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import type { Routes } from '../navigation/routes';
import { isTabRoot, rootOf, tabOf, type TabRoot } from './tabs';

export type State = PartialState<NavigationState>;
type Leaf = { name: string; params?: object };

const screens = {
  SignIn: 'sign-in',
  SignUp: 'sign-up',
  PendingDeletion: 'pending-deletion',
  NotFound: 'not-available',
  Explore: '',
  Search: 'search',
  Create: 'create',
  Messages: 'messages',
  Me: 'profile',
  PlaceFeed: 'places/:placeKey',
  Comments: 'trails/:id/comments',
  Trail: 'trails/:id',
  SubTrail: 'sub-trails/:id',
  Album: 'albums/:id',
  Viewer: 'photos/:photoId',
  LayerForm: 'edit/:kind(trail|subTrail|album)',
  Note: 'trails/:trailId/notes/:id',
  Organise: 'trails/:id/organise',
  Visibility: 'trails/:id/visibility',
  CoEditors: 'co-editors/:kind(trail|album)/:id',
  Proposal: 'create/from-photos',
  Uploads: 'uploads',
  Profile: 'users/:id',
  Follows: 'users/:id/:list(followers|following)',
  Conversation: 'messages/:id',
  Notifications: 'notifications',
  Settings: 'settings',
  EditProfile: 'settings/profile',
  ChangePassword: 'settings/password',
  BlockedUsers: 'settings/blocked',
  Homes: 'settings/homes',
  Credits: 'settings/credits',
  DeleteAccount: 'settings/delete-account',
} satisfies Record<keyof Routes, string>;

/** The tab that a link opens in, by the first part of its path. */
const homes: Record<string, TabRoot> = {
  create: 'Create',
  uploads: 'Create',
  messages: 'Messages',
  settings: 'Me',
};
const layerScreens: Record<string, string> = {
  trail: 'Trail',
  subTrail: 'SubTrail',
  album: 'Album',
};
const NOT_FOUND: Leaf = { name: 'NotFound' };

export const isGateScreen = (name: string) =>
  ['SignIn', 'SignUp', 'PendingDeletion'].includes(name);

export function screenAt(path: string): Leaf {
  try {
    const route = getStateFromPath(path, { screens })?.routes[0];
    return route ? { name: route.name, params: route.params } : NOT_FOUND;
  } catch {
    // A broken percent-escape.
    return NOT_FOUND;
  }
}

export function screenIn(state: State | NavigationState): Leaf {
  const { name = 'Tabs', params } = findFocusedRoute(state) ?? {};
  // A navigator has no state of its own until something has happened in it.
  const root = name === 'Tabs' ? 'Explore' : rootOf(name);
  return root ? { name: root } : { name, params };
}

export const pathTo = ({ name, params }: Leaf) =>
  getPathFromState({ routes: [{ name, params: withoutBlanks(params) }] }, { screens });

const withoutBlanks = (params?: object) =>
  params && Object.fromEntries(Object.entries(params).filter(([, value]) => value !== undefined));

function inTab(root: TabRoot, above: Leaf[]): State['routes'][number] {
  const stack = { index: above.length, routes: [{ name: root }, ...above] };
  return { name: 'Tabs', state: { routes: [{ name: tabOf(root), state: stack }] } };
}

/** A linked screen with something beneath it, so that Back never leaves the app. */
export function stateAt(path: string): State {
  const screen = screenAt(path);
  if (isGateScreen(screen.name)) return { routes: [inTab('Explore', [])] };
  if (isTabRoot(screen.name)) return { routes: [inTab(screen.name, [])] };
  if (screen.name === 'Viewer') {
    const { kind = '', id } = screen.params as { kind?: string; id?: string };
    const name = layerScreens[kind];
    if (!name || !id) return { routes: [inTab('Explore', [NOT_FOUND])] };
    return { index: 1, routes: [inTab('Explore', [{ name, params: { id } }]), screen] };
  }
  if (screen.name === 'Note') {
    const id = (screen.params as Routes['Note']).trailId;
    return { routes: [inTab('Explore', [{ name: 'Trail', params: { id } }, screen])] };
  }
  const [section = ''] = screens[screen.name as keyof Routes].split('/');
  return { routes: [inTab(homes[section] ?? 'Explore', [screen])] };
}
