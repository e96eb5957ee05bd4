// Invites and co-editors as the API shows them.

import type { CoEditor, Invite } from '@travel-memory/core';
import { group } from 'd3-array';
import { canSeeUser } from '../../foundation/access';
import type { Db, Row } from '../../foundation/db';
import { isoTime, personColumns, personView } from '../../foundation/views';
import { albumsOf, seatsIn } from './editors';

function albumsOffered(db: Db, { id, trailId, status, wholeTrail }: Row<'invites'>) {
  // Someone who declined must not go on hearing what the album is called.
  if (status !== 'pending' && status !== 'accepted') return [];
  if (wholeTrail) return albumsOf(db, trailId);
  return db
    .selectFrom('invitedAlbums')
    .innerJoin('albums', 'albums.id', 'invitedAlbums.albumId')
    .select(['id', 'title'])
    .where('inviteId', '=', id)
    .orderBy('id')
    .execute();
}

export async function readInvite(db: Db, id: string): Promise<Invite> {
  const invite = await db
    .selectFrom('invites')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const albums = await albumsOffered(db, invite);
  const wholeTrail = invite.wholeTrail === 1;
  return {
    ...invite,
    wholeTrail,
    albumIds: albums.map((album) => album.id),
    albumTitle: albums.length === 1 && !wholeTrail ? (albums[0]?.title ?? null) : null,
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
  const seats = group(await seatsIn(db, trail.id), ({ userId }) => userId);
  const people = await visiblePeople(db, trail.ownerId, [...seats.keys()]);
  const everyAlbum = (await albumsOf(db, trail.id)).map(({ id }) => id);
  return people.map((person) => {
    const theirs = seats.get(person.id) ?? [];
    const albumIds = (invited: boolean) =>
      theirs
        .filter((seat) => !!seat.inviteId === invited)
        .flatMap((seat) => seat.albumId ?? everyAlbum);
    const edited = new Set(albumIds(false));
    const whole = theirs.find(({ albumId }) => albumId === null);
    return {
      person,
      albumIds: [...edited],
      invitedAlbumIds: albumIds(true).filter((id) => !edited.has(id)),
      wholeTrail: whole ? (whole.inviteId ? 'invited' : 'editor') : null,
    };
  });
}
