// In a third person's trail, two people in a block do not see each other's photos.

import { notBlocked } from '../../foundation/access';
import type { Db } from '../../foundation/db';

/** Those of `uploaderIds` whose photos the viewer must not get. */
export async function blockedAmong(db: Db, viewerId: string, uploaderIds: Iterable<string>) {
  const others = [...new Set(uploaderIds)].filter((id) => id !== viewerId);
  if (others.length === 0) return [];
  const blocked = await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', others)
    .where((eb) => eb.not(notBlocked(viewerId, eb.ref('users.id'))))
    .orderBy('id')
    .execute();
  return blocked.map(({ id }) => id);
}
