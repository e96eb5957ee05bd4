// Inviting co-editors, answering an invite, and ending co-editing from either side.

import * as z from 'zod';
import { limits } from '../limits';
import { endpoint } from './endpoint';
import { idField } from './fields';
import { personSchema, timeSchema } from './models';

export const inviteSchema = z.object({
  id: z.string(),
  /** The first album that was offered. Null if the trail had none to offer yet. */
  albumId: z.string().nullable(),
  /** It also covers later albums, and lets the invitee's photos start new ones. */
  wholeTrail: z.boolean(),
  /** Every album on offer: one answer covers them all. */
  albumIds: z.array(z.string()),
  /** Set while just one album is on offer, and not the whole trail. */
  albumTitle: z.string().nullable(),
  trailId: z.string(),
  fromId: z.string(),
  toId: z.string(),
  status: z.enum(['pending', 'accepted', 'declined', 'revoked']),
  createdAt: timeSchema,
});
export type Invite = z.infer<typeof inviteSchema>;

const coEditorSchema = z.object({
  person: personSchema,
  albumIds: z.array(z.string()),
  /** The albums whose invite they have not answered yet. */
  invitedAlbumIds: z.array(z.string()),
  /** Whether they co-edit the whole trail, later albums included, or are invited to. */
  wholeTrail: z.enum(['editor', 'invited']).nullable(),
});
export type CoEditor = z.infer<typeof coEditorSchema>;

const leaveSchema = z.object({ removePhotos: z.boolean().default(false) });

export const sharingApi = {
  listPeople: endpoint({
    method: 'POST',
    path: '/user-lookups',
    summary: 'The names behind a custom list, leaving out anyone whom the caller cannot see',
    body: z.object({ userIds: z.array(idField).max(limits.allowedUsers) }),
    response: z.object({ people: z.array(personSchema) }),
  }),
  listCoEditors: endpoint({
    method: 'GET',
    path: '/trails/:id/co-editors',
    summary: "Who edits which of a trail's albums, and who has been invited to",
    response: z.object({ coEditors: z.array(coEditorSchema) }),
  }),
  inviteToAlbum: endpoint({
    method: 'POST',
    path: '/albums/:id/invites',
    summary: 'Invite someone you follow to co-edit an album',
    keyed: true,
    body: z.object({ toId: idField }),
    response: inviteSchema,
  }),
  inviteToTrail: endpoint({
    method: 'POST',
    path: '/trails/:id/invites',
    summary: 'Invite people you follow to a whole trail, later albums included, all or none',
    keyed: true,
    body: z.object({ toIds: z.array(idField).min(1).max(limits.editorsPerAlbum) }),
    response: z.object({ invites: z.array(inviteSchema) }),
  }),
  getInvite: endpoint({
    method: 'GET',
    path: '/invites/:id',
    summary: 'An invite, for its sender or its invitee',
    response: inviteSchema,
  }),
  acceptInvite: endpoint({
    method: 'POST',
    path: '/invites/:id/accept',
    summary: 'Accept an invite, and see the whole trail',
    response: inviteSchema,
  }),
  declineInvite: endpoint({
    method: 'POST',
    path: '/invites/:id/decline',
    summary: 'Decline an invite',
    response: inviteSchema,
  }),
  revokeAlbumEditor: endpoint({
    method: 'DELETE',
    path: '/albums/:id/co-editors/:userId',
    summary: "End someone's co-editing of an album, or withdraw their invite. Their photos stay",
  }),
  revokeTrailEditor: endpoint({
    method: 'DELETE',
    path: '/trails/:id/co-editors/:userId',
    summary: "End someone's co-editing and invites in a whole trail. Their photos stay",
  }),
  leaveAlbum: endpoint({
    method: 'POST',
    path: '/albums/:id/leave',
    summary: 'Stop co-editing an album, with or without removing your photos and notes from it',
    keyed: true,
    body: leaveSchema,
  }),
  leaveTrail: endpoint({
    method: 'POST',
    path: '/trails/:id/leave',
    summary:
      'Stop co-editing a whole trail, with or without removing your photos and notes from it',
    keyed: true,
    body: leaveSchema,
  }),
};
