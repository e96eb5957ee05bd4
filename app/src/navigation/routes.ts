// Every screen and its parameters. Features import this, and nothing else of navigation.

import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { Scope } from '@travel-memory/core';

type LayerParams = { id: string; view?: 'timeline' | 'map'; photoId?: string };

export type Routes = {
  SignIn: undefined;
  SignUp: undefined;
  PendingDeletion: undefined;
  NotFound: undefined;

  Explore: undefined;
  Search: undefined;
  Create: undefined;
  Messages: undefined;
  Me: undefined;

  PlaceFeed: { placeKey: string };
  Comments: { id: string };
  Trail: LayerParams;
  SubTrail: LayerParams;
  Album: { id: string };
  Viewer: Scope & { photoId: string };
  LayerForm: { kind: Scope['kind']; id?: string; parentId?: string };
  /** A saved note or a draft by its id, or a new one at a time in milliseconds and its offset. */
  Note: {
    trailId: string;
    id: string;
    at?: string;
    offset?: string;
    albumId?: string;
    subTrailId?: string;
  };
  Organise: { id: string };
  Visibility: { id: string };
  CoEditors: { kind: 'trail' | 'album'; id: string };
  Proposal: { trailId?: string; subTrailId?: string } | undefined;
  Uploads: undefined;
  Profile: { id: string };
  Follows: { id: string; list: 'followers' | 'following' };
  Conversation: { id: string };
  Notifications: undefined;
  Settings: undefined;
  EditProfile: undefined;
  ChangePassword: undefined;
  BlockedUsers: undefined;
  Homes: undefined;
  Credits: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;

/** Reaches any screen from any other. Going to a tab's first screen switches to that tab. */
export const useGo = () => useNavigation<StackNavigationProp<Routes>>();
