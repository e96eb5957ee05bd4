// Each trail's journey in brief. Every feed page needs twenty, so they are stored, and built again
// on the first read after a change.

import type { Digest, LatLng } from '@travel-memory/core';
import type { Context } from '../../foundation/context';
import { preparedForIds, transact } from '../../foundation/db';
import { blockedAmong } from './blocked';
import { digestOf, wholeBrief, type StoredDigest } from './brief';
import { areFew, loadPieces, unpackAll } from './cache';
import type { Piece } from './pieces';
import type { JourneyTrail } from './read';

export type RoutedDigest = Digest & { route: LatLng[] };

async function writeDigest(pieces: Piece[]) {
  const briefs = areFew(pieces)
    ? [wholeBrief(await unpackAll(pieces))]
    : pieces.map(({ brief }) => brief);
  return JSON.stringify(digestOf(briefs));
}

/** Many readers can wait for the same pieces. */
const texts = new WeakMap<Piece[], Promise<string>>();
const digestText = (pieces: Piece[]) =>
  texts.get(pieces) ?? texts.set(pieces, writeDigest(pieces)).get(pieces)!;

const idsOf = (trails: JourneyTrail[]) => trails.map(({ id }) => id);

async function rebuild(ctx: Context, trails: JourneyTrail[]) {
  const built = await Promise.all(
    trails.map(async (trail) => ({
      trailId: trail.id,
      version: trail.version,
      json: await digestText(await loadPieces(ctx, trail)),
    })),
  );
  await transact(ctx.db, async (tx) => {
    // A trail that was changed or deleted meanwhile, or is being so now, gets nothing stored.
    const query = tx
      .selectFrom('trails')
      .select(['id', 'version'])
      .where('id', 'in', idsOf(trails));
    const held = await ctx.engine.lockRows(query, { skipLocked: true }).execute();
    const versions = new Map(held.map(({ id, version }) => [id, version]));
    const current = built.filter(({ trailId, version }) => versions.get(trailId) === version);
    if (current.length === 0) return;
    await tx
      .insertInto('digests')
      .values(current)
      .onConflict((conflict) =>
        conflict.column('trailId').doUpdateSet((eb) => ({
          version: eb.ref('excluded.version'),
          json: eb.ref('excluded.json'),
        })),
      )
      .execute();
  });
  return built;
}

const storedDigests = preparedForIds()((db, ids) =>
  db.selectFrom('digests').selectAll().where('trailId', 'in', ids),
);

async function readOrRebuild(
  ctx: Context,
  trails: JourneyTrail[],
): Promise<Map<string, StoredDigest>> {
  const versions = new Map(trails.map(({ id, version }) => [id, version]));
  const stored = await storedDigests(ctx.db, idsOf(trails), {});
  const rows = stored.filter(({ trailId, version }) => versions.get(trailId) === version);
  const stale = trails.filter(({ id }) => !rows.some(({ trailId }) => trailId === id));
  if (stale.length > 0) rows.push(...(await rebuild(ctx, stale)));
  return new Map(rows.map(({ trailId, json }) => [trailId, JSON.parse(json) as StoredDigest]));
}

/**
 * A digest for each of the trails, in one query if none has changed. With `viewerId`, highlights by
 * anyone in a block with them are left out. Not for use inside a transaction.
 */
export async function loadDigests(
  ctx: Context,
  trails: JourneyTrail[],
  viewerId?: string,
): Promise<Map<string, RoutedDigest>> {
  const stored = await readOrRebuild(
    ctx,
    trails.filter((trail) => trail.photoCount > 0),
  );
  const guestIds = trails.flatMap(({ id, ownerId }) =>
    (stored.get(id)?.highlights ?? [])
      .map(({ uploaderId }) => uploaderId)
      .filter((uploaderId) => uploaderId !== ownerId),
  );
  const blocked = viewerId ? await blockedAmong(ctx.db, viewerId, guestIds) : [];
  return new Map(
    trails.map(({ id }) => {
      const digest = stored.get(id) ?? digestOf([]);
      const highlights = digest.highlights
        .filter(({ uploaderId }) => !blocked.includes(uploaderId))
        .map((photo) => ({ id: photo.id, color: photo.color }));
      return [id, { ...digest, highlights }];
    }),
  );
}
