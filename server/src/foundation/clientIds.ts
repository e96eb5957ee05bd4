// A request's `clientId` names what it makes, so that it can be repeated or taken back. A request and
// its cancellation both hold the sender, so whichever comes second sees the first.

import { createHash } from 'node:crypto';
import { DAY } from '@travel-memory/core';
import { hold, type Row, type Tx } from './db';
import { HttpError } from './errors';

/** Far longer than a request can be under way. */
const CANCELLATION_LIFE = 7 * DAY;

export type IdAt = (...position: number[]) => string;

/** Ids follow from the `clientId`, so a repeat names the layers that it made before. */
export const idsFor =
  (scopeId: string, clientId: string): IdAt =>
  (...position) =>
    createHash('sha256')
      .update(JSON.stringify([scopeId, clientId, position]))
      .digest('base64url')
      .slice(0, 12);

/** For layers in a trail. A co-editor's `clientId` never names what someone else has made. */
export const layerIdsFor = (trail: Row<'trails'>, userId: string, clientId: string) =>
  idsFor(userId === trail.ownerId ? trail.id : `${trail.id} ${userId}`, clientId);

export async function recordCancelled(tx: Tx, userId: string, clientIds: string[], now: number) {
  await hold(tx, { users: [userId] });
  await tx
    .deleteFrom('cancellations')
    .where('userId', '=', userId)
    .where('createdAt', '<', now - CANCELLATION_LIFE)
    .execute();
  await tx
    .insertInto('cancellations')
    .values(clientIds.map((clientId) => ({ userId, clientId, createdAt: now })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Call in the transaction that makes what the request asks for. */
export async function refuseCancelled(tx: Tx, userId: string, clientId: string) {
  await hold(tx, { users: [userId] });
  const cancelled = await tx
    .selectFrom('cancellations')
    .select('clientId')
    .where('userId', '=', userId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
  if (cancelled) throw new HttpError(409, 'cancelled', 'You cancelled this.');
}

/** The id for the trail that a request makes, and that trail if an earlier try has `made` it. */
export async function trailOfRequest(tx: Tx, userId: string, clientId: string) {
  await refuseCancelled(tx, userId, clientId);
  const id = idsFor(userId, clientId)();
  const own = tx.selectFrom('trails').selectAll().where('ownerId', '=', userId);
  return { id, made: await own.where('id', '=', id).executeTakeFirst() };
}
