// The originals that someone has added to a trail before, and that an upload would skip.

import type { Db } from '../../foundation/db';

export async function uploadedAmong(
  db: Db,
  trailId: string,
  uploaderId: string,
  sha256s: string[],
) {
  if (sha256s.length === 0) return [];
  const rows = await db
    .selectFrom('photos')
    .select('sha256')
    .where('trailId', '=', trailId)
    .where('uploaderId', '=', uploaderId)
    .where('sha256', 'in', sha256s)
    .execute();
  return rows.flatMap(({ sha256 }) => sha256 ?? []);
}
