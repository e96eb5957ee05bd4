// Invites and co-editors as the API shows them.

import type { CoEditor, Invite } from '@travel-memory/core';
import { canSeeUser } from '../../foundation/access';
import type { Db, Row } from '../../foundation/db';
import { isoTime, personColumns, personView } from '../../foundation/views';
import { seatsIn } from './editors';

export async function readInvite(db: Db, id: string): Promise<Invite> {
  const invite = await db
    .selectFrom('invites')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  // Someone who declined must not go on hearing what the album is called.
  const open = invite.status === 'pending' || invite.status === 'accepted';
  const albums = open
    ? await db
        .selectFrom('invitedAlbums')
        .innerJoin('albums', 'albums.id', 'invitedAlbums.albumId')
        .select(['id', 'title'])
        .where('inviteId', '=', id)
        .orderBy('id')
        .execute()
    : [];
  return {
    ...invite,
    albumIds: albums.map((album) => album.id),
    albumTitle: albums.length === 1 ? (albums[0]?.title ?? null) : null,
    createdAt: isoTime(invite.createdAt),
  };
}

export async function visiblePeople(db: Db, viewerId: string, userIds: string[]) {
  if (userIds.length === 0) return [];
  const users = await db
    .selectFrom('users')
    .select(personColumns)
    .where('id', 'in', [...new Set(userIds)])
    .where(canSeeUser(viewerId))
    .orderBy('handle')
    .execute();
  return users.map(personView);
}

export async function readCoEditors(db: Db, trail: Row<'trails'>): Promise<CoEditor[]> {
  const seats = await seatsIn(db, trail.id);
  const people = await visiblePeople(
    db,
    trail.ownerId,
    seats.map(({ userId }) => userId),
  );
  return people.map((person) => {
    const theirs = seats.filter(({ userId }) => userId === person.id);
    const albumIds = (invited: boolean) =>
      theirs.filter((seat) => !!seat.inviteId === invited).map((seat) => seat.albumId);
    return { person, albumIds: albumIds(false), invitedAlbumIds: albumIds(true) };
  });
}
