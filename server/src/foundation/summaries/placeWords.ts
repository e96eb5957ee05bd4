// A trail's places as words on its own row, so that search reads one table.

import type { Tx } from '../db';

export async function summarisePlaceWords(tx: Tx, trailId: string) {
  const places = await tx
    .selectFrom('albumPlaces')
    .select('searchText')
    .distinct()
    .where('trailId', '=', trailId)
    .execute();
  const words = new Set(places.flatMap(({ searchText }) => searchText.split(' ')));
  const placeWords = [...words].sort().join(' ');
  await tx
    .updateTable('trails')
    .set({ placeWords })
    .where('id', '=', trailId)
    .where('placeWords', '!=', placeWords)
    .execute();
}
