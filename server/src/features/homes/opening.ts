// Judging a large trail takes too long for the transaction that opens it. So it is judged and hidden
// beforehand, in slices, and that transaction only checks that nothing has changed since.

import { cellsInRows, isOpenToStrangers } from '@travel-memory/core';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../foundation/context';
import { chunksOf, type Db, type Row, type Tx } from '../../foundation/db';
import { PHOTOS_PER_STEP } from '../../foundation/jobs/steps';
import { changeTrail } from '../../foundation/summaries';
import { giveWay } from '../../foundation/turns';
import { claimsOf } from './cells';
import {
  hideInTrail,
  homesIn,
  photosUnder,
  placedIn,
  placersIn,
  placersOf,
  sightingsIn,
  verdictsOn,
  type Verdict,
} from './hiding';
import { storeShown } from './shown';

const PHOTOS_PER_BAND = 2000;
/** A verdict depends on cells up to three rows away. */
const MARGIN = cellsInRows(4);
const BEYOND_EVERY_CELL = 2 ** 40;
/** After that, the transaction judges the trail itself. */
const ATTEMPTS = 3;

/** The version that opening will give each trail, and its people's homes, if nothing comes between. */
const judged = new LRUCache<string, string>({ max: 100 });

/** A home can be marked without any trail's version changing. */
async function homesOf(db: Db, trailId: string) {
  const spots = await db
    .selectFrom('homeCells')
    .innerJoin('homes', 'homes.id', 'homeCells.homeId')
    .select(['homes.userId', 'standing', sql`count(*)`.as('count'), sql`sum("cell")`.as('sum')])
    .where('homeCells.userId', 'in', placersIn(trailId))
    .groupBy(['homes.userId', 'standing'])
    .orderBy('homes.userId')
    .orderBy('standing')
    .execute();
  return JSON.stringify(spots);
}

/** A band of latitude at a time. Writes nothing. */
async function judgeInBands(ctx: Context, trailId: string) {
  const { db } = ctx;
  const homes = await homesIn(db, trailId, 'every');
  const photos = placedIn(db, trailId).where('placerId', 'in', placersIn(trailId));
  const verdicts: Verdict[][] = [];
  for (let from = -BEYOND_EVERY_CELL; from < BEYOND_EVERY_CELL;) {
    await giveWay();
    const later = photos.select('cell').where('cell', '>', from).orderBy('cell');
    const next = await later.limit(1).offset(PHOTOS_PER_BAND).executeTakeFirst();
    const to = next?.cell ?? BEYOND_EVERY_CELL;
    const placed = await sightingsIn(
      photos.where('cell', '>', from - MARGIN).where('cell', '<=', to + MARGIN),
    );
    const claims = await claimsOf(db, placersOf(placed), { from: from - MARGIN, to: to + MARGIN });
    const all = verdictsOn(ctx, placed, claims, homes);
    verdicts.push(all.filter(({ cell }) => cell > from && cell <= to));
    from = to;
  }
  return verdicts.flat();
}

/** Says whether it got through without anyone else changing the trail. */
async function hideAhead(ctx: Context, trailId: string) {
  const trail = ctx.db.selectFrom('trails').select('version').where('id', '=', trailId);
  const versionNow = async () => (await trail.executeTakeFirst())?.version ?? 0;
  let version = await versionNow();
  const before = await homesOf(ctx.db, trailId);

  for (const verdicts of chunksOf(await judgeInBands(ctx, trailId), PHOTOS_PER_STEP)) {
    async function hideSome(tx: Tx, held: Row<'trails'>) {
      if (held.version !== version + 1) return undefined;
      const photos = await photosUnder(tx, trailId, verdicts, PHOTOS_PER_STEP);
      await storeShown(ctx, tx, held.ownerId, photos);
      return photos.length;
    }
    for (let hidden: number | undefined = Infinity; hidden >= PHOTOS_PER_STEP; version++) {
      await giveWay();
      hidden = await changeTrail(ctx, trailId, hideSome, { quiet: true });
      if (hidden === undefined) return false;
    }
  }
  if (version !== (await versionNow())) return false;
  judged.set(trailId, `${version + 1} ${before}`);
  return true;
}

/** Call before the transaction that opens a closed trail to strangers. */
export async function prepareToOpen(ctx: Context, trail: Row<'trails'>) {
  if (trail.photoCount <= PHOTOS_PER_BAND || isOpenToStrangers(trail)) return;
  for (let left = ATTEMPTS; left > 0 && !(await hideAhead(ctx, trail.id)); left--);
}

/** Call in that transaction, with the trail as it has just been claimed and opened. */
export async function hideOnOpening(ctx: Context, tx: Tx, trail: Row<'trails'>) {
  const known = judged.get(trail.id);
  if (!known || known !== `${trail.version} ${await homesOf(tx, trail.id)}`)
    await hideInTrail(ctx, tx, trail);
}
