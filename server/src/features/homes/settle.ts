// The one step after photos are written. Until it has run, others are shown no new position.

import { isOpenToStrangers } from '@travel-memory/core';
import { group } from 'd3-array';
import type { Context } from '../../foundation/context';
import { hold, transact, type Tx } from '../../foundation/db';
import { inChunks } from './cells';
import { findHomes } from './finding';
import { hideInTrail, hideInTrails, homesIn } from './hiding';
import { PLACE_COLUMNS, storeShown } from './shown';

const cellsOf = (photos: { cell: number | null }[]) => [
  ...new Set(photos.flatMap(({ cell }) => cell ?? [])),
];

/** Finds the homes that these photos complete, hides what those cover, and stores what is shown. */
export async function settlePlaces(ctx: Context, tx: Tx, trailId: string, photoIds: string[]) {
  const photos = await inChunks(photoIds, (ids) =>
    tx
      .selectFrom('photos')
      .select(PLACE_COLUMNS)
      .where('id', 'in', ids)
      .where((eb) => eb('lat', 'is not', null).or('cell', 'is not', null))
      .execute(),
  );
  if (photos.length === 0) return;
  const trail = await tx
    .selectFrom('trails')
    .selectAll()
    .where('id', '=', trailId)
    .executeTakeFirstOrThrow();
  const homes = isOpenToStrangers(trail) ? await homesIn(tx, trailId) : [];
  await storeShown(ctx, tx, trail.ownerId, photos);

  await hold(tx, { users: photos.flatMap(({ placerId }) => placerId ?? []) });
  const counted = photos.filter(({ day }) => day !== null);
  for (const [userId, theirs] of group(counted, (photo) => photo.uploaderId))
    await findHomes(ctx, tx, userId, cellsOf(theirs));
  const cells = cellsOf(photos);
  if (cells.length > 0) await hideInTrail(ctx, tx, trail, { cells, homes });
}

/** A migration asks for this, for photos that were stored before homes were. */
const FIND_HOMES = 'find-homes';

export function handleFirstSearch(ctx: Context) {
  ctx.jobs.handle<string>(FIND_HOMES, (userId) =>
    transact(ctx.db, async (tx) => {
      await hold(tx, { users: [userId] });
      const theirs = tx.selectFrom('photos').distinct().where('placerId', '=', userId);
      await findHomes(ctx, tx, userId, cellsOf(await theirs.select('cell').execute()));
      const trailIds = (await theirs.select('trailId').execute()).map(({ trailId }) => trailId);
      await hideInTrails(ctx, tx, trailIds);
    }),
  );
}
