// What follows when a person says that a spot is their home, or that it is not.

import { limits, placedKey, spotAround } from '@travel-memory/core';
import { group } from 'd3-array';
import { canSeeTrail, memberViewer } from '../../foundation/access';
import type { Context } from '../../foundation/context';
import { chunksOf, hold, type Db, type Row, type Tx } from '../../foundation/db';
import { HttpError } from '../../foundation/errors';
import { newId } from '../../foundation/ids';
import { claimTrail } from '../../foundation/summaries';
import { cellsOfHomes, claimsOf, cover } from './cells';
import { hideAtHome } from './hiding';
import { settlePlaces } from './settle';

type Home = Pick<Row<'homes'>, 'id' | 'userId'>;

/** The person's own photos that are hidden at their spots, and not by choice, in trails they see. */
export const hiddenAtHomes = (db: Db, userId: string) =>
  db
    .selectFrom('homeCells')
    .innerJoin('photos', (join) =>
      join.onRef('placerId', '=', 'userId').onRef('photos.cell', '=', 'homeCells.cell'),
    )
    .innerJoin('trails', 'trails.id', 'photos.trailId')
    .where('userId', '=', userId)
    .whereRef('uploaderId', '=', 'placerId')
    .where('placePrivacy', 'in', ['home', 'shared'])
    .where(canSeeTrail(memberViewer(userId)));

const answer = (tx: Tx, { id }: Home, standing: 'home' | 'declined') =>
  tx
    .updateTable('homes')
    .set({ standing, answered: 1 })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

export async function confirmHome(ctx: Context, tx: Tx, home: Home) {
  const confirmed = await answer(tx, home, 'home');
  await hideAtHome(ctx, tx, home.userId, { homeIds: [home.id] });
  return confirmed;
}

export async function markHome(ctx: Context, tx: Tx, userId: string, centre: number) {
  await hold(tx, { users: [userId] });
  const known = (await claimsOf(tx, [userId], [centre])).get(placedKey(userId, centre));
  const isNew = !known || known.standing === 'declined';
  const id = isNew ? newId() : known.id;
  if (isNew) {
    const marked = await tx
      .selectFrom('homes')
      .select('id')
      .where((eb) => eb.and({ userId, standing: 'home', answered: 1 }))
      .execute();
    if (marked.length >= limits.homesPerAccount)
      throw new HttpError(
        409,
        'too_many_homes',
        `You can mark up to ${limits.homesPerAccount} homes. Remove one first.`,
      );
    await tx
      .insertInto('homes')
      .values({ id, userId, centre, standing: 'home', answered: 1, createdAt: ctx.now() })
      .execute();
  }
  await cover(
    tx,
    spotAround(centre).map((cell) => ({ userId, cell, homeId: id })),
  );
  return confirmHome(ctx, tx, { id, userId });
}

/** The answer is kept only where there are photos, which would find the spot again. */
export async function declineHome(tx: Tx, home: Home) {
  const photo = await tx
    .selectFrom('photos')
    .select('id')
    .where('placerId', '=', home.userId)
    .where('cell', 'in', cellsOfHomes(tx, [home.id]))
    .limit(1)
    .executeTakeFirst();
  if (photo) await answer(tx, home, 'declined');
  else await tx.deleteFrom('homes').where('id', '=', home.id).execute();
}

/** Those that another's home covers are hidden again at once. */
export async function showPhotosAt(ctx: Context, tx: Tx, { id, userId }: Home) {
  const hidden = hiddenAtHomes(tx, userId)
    .select(['photos.id', 'trailId'])
    .where('homeId', '=', id);
  await hold(tx, { trails: (await hidden.execute()).map(({ trailId }) => trailId) });
  // Read again, now that nobody can change them.
  for (const [trailId, photos] of group(await hidden.execute(), (photo) => photo.trailId)) {
    const ids = photos.map((photo) => photo.id);
    await claimTrail(tx, trailId);
    for (const chunk of chunksOf(ids))
      await tx
        .updateTable('photos')
        .set({ placePrivacy: 'auto' })
        .where('id', 'in', chunk)
        .execute();
    await settlePlaces(ctx, tx, trailId, ids);
  }
}
