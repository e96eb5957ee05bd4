// A home is found from the photos at it, so changing those could uncover it. Only the uploader may.

import { homesOf, isLocated } from '@travel-memory/core';
import { chunksOf, type Row, type Tx } from '../db';

/** Call before the change: other people's photos that are concealed now then stay concealed. */
export async function keepHomesHidden(tx: Tx, trail: Row<'trails'>, actorId: string) {
  if (trail.visibility !== 'public') return;
  const located = tx
    .selectFrom('photos')
    .where('trailId', '=', trail.id)
    .where('lat', 'is not', null);
  const others = await located
    .select(['id', 'lat', 'lng'])
    .where('uploaderId', '!=', actorId)
    .where('placePrivacy', '=', 'auto')
    .execute();
  if (others.length === 0) return;

  const isHome = homesOf(
    await located.select(['takenAt', 'utcOffsetMinutes', 'lat', 'lng']).execute(),
  );
  const concealed = others.filter(isLocated).filter(isHome);
  for (const ids of chunksOf(concealed.map(({ id }) => id)))
    await tx.updateTable('photos').set({ placePrivacy: 'hidden' }).where('id', 'in', ids).execute();
}
