// Listing, marking and removing one's homes, and the question "Is this your home?".

import { cellCentre, homesApi, isLocated, cellKey, type Home } from '@travel-memory/core';
import { group } from 'd3-array';
import { allow } from '../../foundation/access';
import type { Context } from '../../foundation/context';
import { hold, transact, type Db, type Row, type Tx } from '../../foundation/db';
import { forbidden, found, invalidField } from '../../foundation/errors';
import type { Feature } from '../../foundation/http';
import { isoTime } from '../../foundation/views';
import { confirmHome, declineHome, hiddenAtHomes, markHome, showPhotosAt } from './answers';

function homeView(ctx: Context, { id, centre, answered, createdAt }: Row<'homes'>): Home {
  const at = cellCentre(centre);
  const { place, district } = ctx.places.name(at);
  return { id, ...at, place, district, confirmed: !!answered, createdAt: isoTime(createdAt) };
}

const homesOf = (db: Db, userId: string) =>
  db
    .selectFrom('homes')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .orderBy('id');

export const homeRoutes: Feature = (route, ctx) => {
  const changeHome = (
    { userId, params }: { userId: string; params: { id: string } },
    work: (tx: Tx, home: Row<'homes'>) => Promise<unknown>,
  ) =>
    transact(ctx.db, async (tx) => {
      await hold(tx, { users: [userId] });
      await work(
        tx,
        found(await homesOf(tx, userId).where('id', '=', params.id).executeTakeFirst()),
      );
    });

  route(homesApi.listHomes, allow.member, async ({ userId }) => {
    const homes = await homesOf(ctx.db, userId).where('standing', '=', 'home').execute();
    return { items: homes.map((home) => homeView(ctx, home)), nextCursor: null };
  });

  route(homesApi.markHome, allow.member, async ({ userId, viewer, body }) => {
    const at =
      'photoId' in body ? (await allow.viewPhoto.check(ctx.db, viewer, body.photoId)).photo : body;
    if ('uploaderId' in at && at.uploaderId !== userId)
      throw forbidden('Only a photo that you added can mark your home.');
    if (!isLocated(at)) throw invalidField('photoId', 'This photo has no place.');
    return homeView(ctx, await transact(ctx.db, (tx) => markHome(ctx, tx, userId, cellKey(at))));
  });

  route(homesApi.removeHome, allow.member, (call) => changeHome(call, declineHome));

  route(homesApi.listHomeQuestions, allow.member, async ({ userId }) => {
    const homes = await homesOf(ctx.db, userId).where('answered', '=', 0).execute();
    const counts = await hiddenAtHomes(ctx.db, userId)
      .select(['homeId', 'trailId'])
      .select((eb) => [eb.fn.countAll().as('count'), eb.fn.min<string>('photos.id').as('photoId')])
      .where('homeId', 'in', (eb) =>
        eb.selectFrom('homes').select('id').where('userId', '=', userId).where('answered', '=', 0),
      )
      .groupBy(['homeId', 'trailId'])
      .orderBy('trailId')
      .execute();
    const byHome = group(counts, ({ homeId }) => homeId);
    const items = homes.flatMap((home) => {
      const trails = byHome.get(home.id) ?? [];
      if (!trails[0]) return [];
      return {
        ...homeView(ctx, home),
        photoCount: trails.reduce((sum, { count }) => sum + Number(count), 0),
        photoId: trails[0].photoId,
        trailIds: trails.map(({ trailId }) => trailId),
      };
    });
    return { items, nextCursor: null };
  });

  route(homesApi.answerHomeQuestion, allow.member, (call) =>
    changeHome(call, async (tx, home) => {
      if (call.body.isHome) return confirmHome(ctx, tx, home);
      await declineHome(tx, home);
      await showPhotosAt(ctx, tx, home);
    }),
  );
};
