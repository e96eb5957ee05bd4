// Profiles, following and blocking, and what a user can change about their own account.

import * as z from 'zod';
import { limits } from '../limits';
import { endpoint, pageOf, pageQuery } from './endpoint';
import {
  currentPasswordField,
  displayNameField,
  handleField,
  newPasswordField,
  textField,
} from './fields';
import { accountSchema, personSchema, trailSchema } from './models';

/** The counts leave out whatever the reader may not see. */
export const profileSchema = personSchema.extend({
  bio: z.string(),
  followerCount: z.int(),
  followingCount: z.int(),
  trailCount: z.int(),
  followedByMe: z.boolean(),
  followsMe: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

export type FollowList = 'followers' | 'following';

/** `q` narrows the list by handle or name. */
const followsQuery = pageQuery.extend({ q: textField(limits.searchMax).optional() });

export const profileEditSchema = z.object({
  displayName: displayNameField,
  handle: handleField,
  bio: textField(limits.bioMax),
});

/** With or without the @ that a profile shows. */
export const blockHandleSchema = z.object({
  handle: z
    .string()
    .overwrite((typed) => typed.trim().replace(/^@/, ''))
    .pipe(handleField),
});

export const peopleApi = {
  getProfile: endpoint({
    method: 'GET',
    path: '/users/:id',
    summary: 'A user’s profile',
    response: profileSchema,
  }),
  listTrails: endpoint({
    method: 'GET',
    path: '/users/:id/trails',
    summary: 'The trails of a user that you may see, last updated first',
    query: pageQuery,
    response: pageOf(trailSchema),
  }),
  listSharedTrails: endpoint({
    method: 'GET',
    path: '/me/shared-trails',
    summary: 'Trails shared with you by a custom list or by co-editing',
    query: pageQuery,
    response: pageOf(trailSchema),
  }),
  followers: endpoint({
    method: 'GET',
    path: '/users/:id/followers',
    summary: 'Who follows a user, newest first',
    query: followsQuery,
    response: pageOf(personSchema),
  }),
  following: endpoint({
    method: 'GET',
    path: '/users/:id/following',
    summary: 'Whom a user follows, newest first',
    query: followsQuery,
    response: pageOf(personSchema),
  }),
  follow: endpoint({ method: 'PUT', path: '/users/:id/follow', summary: 'Follow a user' }),
  unfollow: endpoint({
    method: 'DELETE',
    path: '/users/:id/follow',
    summary: 'Stop following a user',
  }),
  block: endpoint({ method: 'PUT', path: '/users/:id/block', summary: 'Block a user' }),
  blockHandle: endpoint({
    method: 'POST',
    path: '/me/blocked',
    summary: 'Block a user by handle, also one whose profile you cannot open',
    body: blockHandleSchema,
  }),
  unblock: endpoint({ method: 'DELETE', path: '/users/:id/block', summary: 'Undo your block' }),
  listBlocked: endpoint({
    method: 'GET',
    path: '/me/blocked',
    summary: 'The users that you have blocked',
    query: pageQuery,
    response: pageOf(personSchema),
  }),
};

export const settingsApi = {
  editProfile: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change your name, handle or bio',
    body: profileEditSchema.partial(),
    response: accountSchema,
  }),
  setAvatar: endpoint({
    method: 'PUT',
    path: '/me/avatar',
    summary: 'Set your picture',
    multipart: { files: ['image'] },
    response: accountSchema,
  }),
  removeAvatar: endpoint({
    method: 'DELETE',
    path: '/me/avatar',
    summary: 'Remove your picture',
    response: accountSchema,
  }),
  changePassword: endpoint({
    method: 'POST',
    path: '/me/password',
    summary: 'Change your password and end your other sessions',
    body: z.object({ currentPassword: currentPasswordField, newPassword: newPasswordField }),
  }),
  requestDeletion: endpoint({
    method: 'DELETE',
    path: '/me',
    summary: `Hide your account now, and erase it in ${limits.deletionGraceDays} days`,
    body: z.object({ handle: handleField }),
  }),
  cancelDeletion: endpoint({
    method: 'POST',
    path: '/me/cancel-deletion',
    summary: 'Keep an account that is waiting to be erased',
    response: accountSchema,
  }),
};
