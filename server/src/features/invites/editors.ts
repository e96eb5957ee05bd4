// Who edits which albums, who is invited to, and how both end. Writes need the trail to be held.

import type { Context } from '../../foundation/context';
import type { Db, Tx } from '../../foundation/db';
import { noticesChanged } from '../../foundation/live';
import { claimTrail } from '../../foundation/summaries';

export async function coEditorIds(db: Db, trailId: string) {
  const rows = await db
    .selectFrom('albumEditors')
    .select('userId')
    .distinct()
    .where('trailId', '=', trailId)
    .execute();
  return rows.map(({ userId }) => userId);
}

/** One person in one album: as its co-editor, or by an invite that waits for an answer. */
export type Seat = { albumId: string; userId: string; inviteId: string | null };

export function seatsIn(db: Db, trailId: string): Promise<Seat[]> {
  return db
    .selectFrom('invites')
    .innerJoin('invitedAlbums', 'invitedAlbums.inviteId', 'invites.id')
    .select(['invitedAlbums.albumId', 'toId as userId'])
    .select((eb) => eb.ref('inviteId').$castTo<string | null>().as('inviteId'))
    .where('trailId', '=', trailId)
    .where('status', '=', 'pending')
    .unionAll(
      db
        .selectFrom('albumEditors')
        .select((eb) => ['albumId', 'userId', eb.lit(null).as('inviteId')])
        .where('trailId', '=', trailId),
    )
    .execute();
}

/** Call after albums or offers have gone. */
export async function revokeEmptyInvites(ctx: Context, tx: Tx, trailId: string) {
  const revoked = await tx
    .updateTable('invites')
    .set({ status: 'revoked' })
    .where('trailId', '=', trailId)
    .where('status', 'in', ['pending', 'accepted'])
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('invitedAlbums').select('albumId').whereRef('inviteId', '=', 'invites.id'),
        ),
      ),
    )
    .returning('toId')
    .execute();
  noticesChanged(
    ctx,
    tx,
    revoked.map(({ toId }) => toId),
  );
}

/** Ends someone's co-editing and invites in one album, or without `albumId` in all of them. */
export async function unseat(
  ctx: Context,
  tx: Tx,
  trailId: string,
  userId: string,
  albumId?: string,
) {
  const inAlbum = albumId ? { albumId } : {};
  await tx
    .deleteFrom('albumEditors')
    .where((eb) => eb.and({ trailId, userId, ...inAlbum }))
    .execute();
  await tx
    .deleteFrom('invitedAlbums')
    .where((eb) => eb.and(inAlbum))
    .where(
      'inviteId',
      'in',
      tx
        .selectFrom('invites')
        .select('id')
        .where('trailId', '=', trailId)
        .where('toId', '=', userId),
    )
    .execute();
  await revokeEmptyInvites(ctx, tx, trailId);
}

/** For a block: ends invites and co-editing between two people, both ways. */
export async function endCoEditing(ctx: Context, tx: Tx, a: string, b: string) {
  for (const [ownerId, userId] of [
    [a, b],
    [b, a],
  ] as const) {
    const trails = await tx
      .selectFrom('trails')
      .select('id')
      .where('ownerId', '=', ownerId)
      .where(
        'id',
        'in',
        tx
          .selectFrom('invites')
          .select('trailId')
          .where('toId', '=', userId)
          .union(tx.selectFrom('albumEditors').select('trailId').where('userId', '=', userId)),
      )
      .orderBy('id')
      .execute();
    for (const { id } of trails) if (await claimTrail(tx, id)) await unseat(ctx, tx, id, userId);
  }
}

/** A split keeps its co-editors, and an invite to the album covers both halves. */
export async function copySeats(tx: Tx, fromAlbumId: string, toAlbumId: string) {
  const editors = await tx
    .selectFrom('albumEditors')
    .selectAll()
    .where('albumId', '=', fromAlbumId)
    .execute();
  const offers = await tx
    .selectFrom('invitedAlbums')
    .innerJoin('invites', 'invites.id', 'invitedAlbums.inviteId')
    .select('inviteId')
    .where('invitedAlbums.albumId', '=', fromAlbumId)
    .where('status', 'in', ['pending', 'accepted'])
    .execute();
  const copies = <Row>(rows: Row[]) => rows.map((row) => ({ ...row, albumId: toAlbumId }));
  if (editors.length > 0) await tx.insertInto('albumEditors').values(copies(editors)).execute();
  if (offers.length > 0) await tx.insertInto('invitedAlbums').values(copies(offers)).execute();
}
