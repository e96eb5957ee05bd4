// Who edits which albums, who is invited to, and how both end. Writes need the trail to be held.

import { coEditing, seatsTaken } from '../../foundation/access';
import type { Context } from '../../foundation/context';
import { chunksOf, type Db, type Row, type Tx } from '../../foundation/db';
import { noticesChanged } from '../../foundation/live';
import { claimTrail } from '../../foundation/summaries';

/** The co-editors of one album, or without `albumId` of any. */
export async function coEditorIds(db: Db, trailId: string, albumId?: string) {
  const seats = await seatsTaken(db, trailId).execute();
  const wanted = seats.filter((seat) => !albumId || covers(seat, albumId));
  return [...new Set(wanted.map(({ userId }) => userId))];
}

/**
 * One person in one album, or with a null album in the whole trail: as a co-editor, or by an invite
 * that waits for an answer.
 */
export type Seat = { albumId: string | null; userId: string; inviteId: string | null };

export const covers = (seat: Pick<Seat, 'albumId'>, albumId: string | null) =>
  seat.albumId === null || seat.albumId === albumId;

export async function seatsIn(db: Db, trailId: string): Promise<Seat[]> {
  const offered = await db
    .selectFrom('invites')
    .leftJoin('invitedAlbums', 'invitedAlbums.inviteId', 'invites.id')
    .select(['invitedAlbums.albumId', 'toId as userId', 'invites.id as inviteId'])
    .where('trailId', '=', trailId)
    .where('status', '=', 'pending')
    .where((eb) => eb('wholeTrail', '=', 1).or('invitedAlbums.albumId', 'is not', null))
    .execute();
  const taken = await seatsTaken(db, trailId).execute();
  return [...offered, ...taken.map((seat) => ({ ...seat, inviteId: null }))];
}

export const albumsOf = (db: Db, trailId: string) =>
  db
    .selectFrom('albums')
    .select(['id', 'title'])
    .where('trailId', '=', trailId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

type Editor = Row<'trailEditors'>;

export async function seatInAlbums(tx: Tx, editor: Editor, albumIds: string[]) {
  for (const ids of chunksOf(albumIds))
    await tx
      .insertInto('albumEditors')
      .values(ids.map((albumId) => ({ ...editor, albumId })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
}

export async function seatInTrail(tx: Tx, editor: Editor) {
  await tx
    .deleteFrom('albumEditors')
    .where((eb) => eb.and(editor))
    .execute();
  await tx.insertInto('trailEditors').values(editor).execute();
}

export async function offerAlbums(tx: Tx, inviteId: string, albumIds: string[]) {
  for (const rows of chunksOf(albumIds.map((albumId) => ({ inviteId, albumId }))))
    await tx.insertInto('invitedAlbums').values(rows).execute();
}

/** Someone's seat in a whole trail, and their invite to it, now cover only these albums. */
async function narrow(tx: Tx, editor: Editor, albumIds: string[]) {
  const seated = await tx
    .deleteFrom('trailEditors')
    .where((eb) => eb.and(editor))
    .returning('userId')
    .executeTakeFirst();
  if (seated) await seatInAlbums(tx, editor, albumIds);
  const invites = await tx
    .updateTable('invites')
    .set({ wholeTrail: 0 })
    .where((eb) => eb.and({ trailId: editor.trailId, toId: editor.userId, wholeTrail: 1 }))
    .where('status', 'in', ['pending', 'accepted'])
    .returning('id')
    .execute();
  for (const { id } of invites) await offerAlbums(tx, id, albumIds);
}

/** Call after albums or offers have gone. */
export async function revokeEmptyInvites(ctx: Context, tx: Tx, trailId: string) {
  const revoked = await tx
    .updateTable('invites')
    .set({ status: 'revoked' })
    .where('trailId', '=', trailId)
    .where('status', 'in', ['pending', 'accepted'])
    .where('wholeTrail', '=', 0)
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

/**
 * Ends someone's co-editing and invites in one album, or without `albumId` in all of them. Whoever
 * had the whole trail and loses one album keeps the others, and gets no later ones.
 */
export async function unseat(
  ctx: Context,
  tx: Tx,
  trailId: string,
  userId: string,
  albumId?: string,
) {
  const kept = albumId ? (await albumsOf(tx, trailId)).map(({ id }) => id) : [];
  await narrow(tx, { trailId, userId }, kept);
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
          .union(
            tx.selectFrom(coEditing.as('editors')).select('trailId').where('userId', '=', userId),
          ),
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
