// The screens that every tab's stack holds, and the first screen of each tab. Each is behind a
// function, so that its modules run only when it is opened.

import type { ComponentType } from 'react';
import { AlbumScreen } from '../features/album/AlbumScreen';
import { ConversationScreen } from '../features/chat/ConversationScreen';
import { MessagesScreen } from '../features/chat/MessagesScreen';
import { CommentsScreen } from '../features/comments/CommentsScreen';
import { ExploreScreen } from '../features/explore/ExploreScreen';
import { PlaceFeedScreen } from '../features/explore/PlaceFeedScreen';
import { CreateScreen } from '../features/filing/CreateScreen';
import { ProposalScreen } from '../features/filing/ProposalScreen';
import { HomesScreen } from '../features/homes/HomesScreen';
import { LayerFormScreen } from '../features/layers/LayerFormScreen';
import { OrganiseScreen } from '../features/layers/OrganiseScreen';
import { NoteScreen } from '../features/notes/NoteScreen';
import { NotificationsScreen } from '../features/notifications/NotificationsScreen';
import { FollowsScreen } from '../features/people/FollowsScreen';
import { ProfileScreen } from '../features/people/ProfileScreen';
import { SearchScreen } from '../features/search/SearchScreen';
import { BlockedUsersScreen } from '../features/settings/BlockedUsersScreen';
import { ChangePasswordScreen } from '../features/settings/ChangePasswordScreen';
import { CreditsScreen } from '../features/settings/CreditsScreen';
import { DeleteAccountScreen } from '../features/settings/DeleteAccountScreen';
import { EditProfileScreen } from '../features/settings/EditProfileScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { CoEditorsScreen } from '../features/sharing/CoEditorsScreen';
import { VisibilityScreen } from '../features/sharing/VisibilityScreen';
import { SubTrailScreen } from '../features/trail/SubTrailScreen';
import { TrailScreen } from '../features/trail/TrailScreen';
import { UploadsScreen } from '../features/uploads/UploadsScreen';
import { NotFoundScreen } from './NotFoundScreen';
import type { Routes, ScreenProps } from '../navigation/routes';

type Screens = { [Name in keyof Routes]?: () => ComponentType<ScreenProps<Name>> };

export const rootScreens = {
  Explore: () => ExploreScreen,
  Search: () => SearchScreen,
  Create: () => CreateScreen,
  Messages: () => MessagesScreen,
  Me: () => ProfileScreen,
};

export const sharedScreens = {
  NotFound: () => NotFoundScreen,
  PlaceFeed: () => PlaceFeedScreen,
  Comments: () => CommentsScreen,
  Trail: () => TrailScreen,
  SubTrail: () => SubTrailScreen,
  Album: () => AlbumScreen,
  LayerForm: () => LayerFormScreen,
  Note: () => NoteScreen,
  Organise: () => OrganiseScreen,
  Visibility: () => VisibilityScreen,
  CoEditors: () => CoEditorsScreen,
  Proposal: () => ProposalScreen,
  Uploads: () => UploadsScreen,
  Profile: () => ProfileScreen,
  Follows: () => FollowsScreen,
  Conversation: () => ConversationScreen,
  Notifications: () => NotificationsScreen,
  Settings: () => SettingsScreen,
  EditProfile: () => EditProfileScreen,
  ChangePassword: () => ChangePasswordScreen,
  Homes: () => HomesScreen,
  BlockedUsers: () => BlockedUsersScreen,
  Credits: () => CreditsScreen,
  DeleteAccount: () => DeleteAccountScreen,
} satisfies Screens;
