// A photo without a position is never hidden, so it would go on showing a hidden stop's name.

import type { Tx } from '../../foundation/db';
import { inChunks } from './cells';

/** Takes these hidden photos' names off the unplaced photos of their trail. */
export async function forgetStopNames(tx: Tx, hiddenIds: string[]) {
  const named = await inChunks(hiddenIds, (ids) =>
    tx
      .selectFrom('photos')
      .select(['trailId', 'stopName'])
      .distinct()
      .where('id', 'in', ids)
      .where('stopName', 'is not', null)
      .execute(),
  );
  for (const { trailId, stopName } of named)
    await tx
      .updateTable('photos')
      .set({ stopName: null, earlierNames: null })
      .where('trailId', '=', trailId)
      .where('stopName', '=', stopName)
      .where('lat', 'is', null)
      .execute();
}
