// Inviting someone to an album or a trail. The trail is held, so the limit on co-editors survives any race.

import { limits } from '@travel-memory/core';
import { rollup } from 'd3-array';
import { allow, memberViewer } from '../../foundation/access';
import { checkRoomBeside } from '../../foundation/allowances';
import type { Context } from '../../foundation/context';
import { hold, type Row, type Tx } from '../../foundation/db';
import { HttpError } from '../../foundation/errors';
import { newId } from '../../foundation/ids';
import { notify } from '../../foundation/live';
import { albumsOf, covers, offerAlbums, revokeEmptyInvites, seatsIn, type Seat } from './editors';

type Album = Pick<Row<'albums'>, 'id' | 'title'>;

async function followedUser(tx: Tx, ownerId: string, userId: string) {
  const { user } = await allow.viewUser.check(tx, memberViewer(ownerId), userId);
  const follow = await tx
    .selectFrom('follows')
    .select('createdAt')
    .where((eb) => eb.and({ followerId: ownerId, followeeId: userId }))
    .executeTakeFirst();
  if (!follow) throw new HttpError(403, 'not_followed', 'You can invite only people you follow.');
  return user;
}

/** A seat in the whole trail counts in each of its albums, later ones too. */
function checkSeatFree(others: Seat[], albums: Album[], trail: Row<'trails'>) {
  const usersIn = rollup(
    others,
    (seats) => seats.map(({ userId }) => userId),
    ({ albumId }) => albumId,
  );
  const everywhere = usersIn.get(null) ?? [];
  const full = (albums.length > 0 ? albums : [trail]).find(
    ({ id }) => new Set([...everywhere, ...(usersIn.get(id) ?? [])]).size >= limits.editorsPerAlbum,
  );
  if (full)
    throw new HttpError(
      409,
      'album_full',
      `“${full.title}” can have at most ${limits.editorsPerAlbum} co-editors, counting invites that are still open.`,
    );
}

/** Invites to one album, or without it to the whole trail. Answers with the invite that offers it. */
export async function sendInvite(
  ctx: Context,
  tx: Tx,
  { trail, album }: { trail: Row<'trails'>; album?: Album },
  toId: string,
): Promise<string> {
  await hold(tx, { users: [trail.ownerId, toId] });
  const { displayName } = await followedUser(tx, trail.ownerId, toId);
  const seats = await seatsIn(tx, trail.id);
  const theirs = seats.filter(({ userId }) => userId === toId);
  const earlier = theirs.filter((seat) => covers(seat, album?.id ?? null));
  if (earlier.some(({ inviteId }) => !inviteId))
    throw new HttpError(409, 'already_editor', `${displayName} is a co-editor already.`);
  if (earlier[0]?.inviteId) return earlier[0].inviteId;

  const albums = album ? [album] : await albumsOf(tx, trail.id);
  const others = seats.filter(({ userId }) => userId !== toId);
  checkSeatFree(others, albums, trail);

  // Invites to single albums give way to the one for the whole trail, so that one answer is enough.
  const replaced = album ? [] : [...new Set(theirs.flatMap(({ inviteId }) => inviteId ?? []))];
  if (replaced.length > 0) {
    await tx.deleteFrom('invitedAlbums').where('inviteId', 'in', replaced).execute();
    await revokeEmptyInvites(ctx, tx, trail.id);
  }

  await checkRoomBeside(
    'invites',
    tx.selectFrom('invites').where((eb) => eb.and({ fromId: trail.ownerId, status: 'pending' })),
  );
  const inviteId = newId();
  await tx
    .insertInto('invites')
    .values({
      id: inviteId,
      albumId: albums[0]?.id,
      wholeTrail: Number(!album),
      trailId: trail.id,
      fromId: trail.ownerId,
      toId,
      status: 'pending',
      createdAt: ctx.now(),
    })
    .execute();
  if (album) await offerAlbums(tx, inviteId, [album.id]);
  await notify(ctx, tx, [toId], {
    type: 'invite',
    actorId: trail.ownerId,
    targetId: inviteId,
    title: trail.title,
  });
  return inviteId;
}
