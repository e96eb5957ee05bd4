// Inviting someone to albums. The trail is held, so the limit on co-editors survives any race.

import { limits } from '@travel-memory/core';
import { allow, memberViewer } from '../../foundation/access';
import { checkRoomBeside } from '../../foundation/allowances';
import type { Context } from '../../foundation/context';
import { chunksOf, hold, type Row, type Tx } from '../../foundation/db';
import { found, HttpError } from '../../foundation/errors';
import { newId } from '../../foundation/ids';
import { notify } from '../../foundation/live';
import { revokeEmptyInvites, seatsIn } from './editors';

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

/** Answers with the id of the one invite that offers every album which they do not edit yet. */
export async function sendInvite(
  ctx: Context,
  tx: Tx,
  trail: Row<'trails'>,
  albums: Album[],
  toId: string,
): Promise<string> {
  await hold(tx, { users: [trail.ownerId, toId] });
  const { displayName } = await followedUser(tx, trail.ownerId, toId);
  const seats = await seatsIn(tx, trail.id);
  const theirs = new Map(
    seats.filter(({ userId }) => userId === toId).map((seat) => [seat.albumId, seat.inviteId]),
  );
  const offered = albums.filter(({ id }) => theirs.get(id) !== null);
  if (offered.length === 0)
    throw new HttpError(409, 'already_editor', `${displayName} is a co-editor already.`);
  const [earlier, ...more] = new Set(offered.map(({ id }) => theirs.get(id)));
  if (earlier && more.length === 0) return earlier;

  const others = new Map<string, number>();
  for (const { albumId, userId } of seats)
    if (userId !== toId) others.set(albumId, (others.get(albumId) ?? 0) + 1);
  const full = offered.find(({ id }) => (others.get(id) ?? 0) >= limits.editorsPerAlbum);
  if (full)
    throw new HttpError(
      409,
      'album_full',
      `“${full.title}” can have at most ${limits.editorsPerAlbum} co-editors, counting invites that are still open.`,
    );

  // Invites to single albums give way to the one for the whole trail, so that one answer is enough.
  const replaced = [earlier, ...more].flatMap((id) => id ?? []);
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
      albumId: found(offered[0]).id,
      trailId: trail.id,
      fromId: trail.ownerId,
      toId,
      status: 'pending',
      createdAt: ctx.now(),
    })
    .execute();
  for (const rows of chunksOf(offered.map(({ id }) => ({ inviteId, albumId: id }))))
    await tx.insertInto('invitedAlbums').values(rows).execute();
  await notify(ctx, tx, [toId], {
    type: 'invite',
    actorId: trail.ownerId,
    targetId: inviteId,
    title: trail.title,
  });
  return inviteId;
}
