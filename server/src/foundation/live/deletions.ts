// Tells people that the owner is deleting their photos and notes: how many, and from which album.

import { greatest, group, sum } from 'd3-array';
import { sql } from 'kysely';
import { contributors, seatsTaken } from '../access';
import type { Context } from '../context';
import { chunksOf, type Row, type Tx } from '../db';
import { notify } from './notify';

/** Some of a trail's albums, or some of its photos. */
type Part = { albumIds: string[] } | { ids: string[] };

/** How many rows each person but the owner has in each album. */
async function sharesOf(tx: Tx, table: 'photos' | 'notes', trail: Row<'trails'>, part?: Part) {
  const [column, ids] = !part
    ? (['trailId', [trail.id]] as const)
    : 'ids' in part
      ? (['id', part.ids] as const)
      : (['albumId', part.albumIds] as const);
  const userId = sql.ref<string>(contributors[table]);
  const shares = [];
  for (const some of chunksOf([...new Set(ids)]))
    shares.push(
      await tx
        .selectFrom(`${table as 'photos'} as added`)
        .innerJoin('albums', 'albums.id', 'added.albumId')
        .select([userId.as('userId'), 'albumId', 'albums.title'])
        .select((eb) => eb.fn.countAll<number>().as('rows'))
        .where(`added.${column}`, 'in', some)
        .where('albums.trailId', '=', trail.id)
        .where(userId, '!=', trail.ownerId)
        .groupBy([userId, 'albumId', 'albums.title'])
        .execute(),
    );
  return shares.flat().map((share) => ({ ...share, table }));
}

/**
 * Call before anything goes, while the photos can be counted and co-editors may still be told the
 * titles. Without a `part` the whole trail goes, and co-editors who added nothing hear of it too.
 */
export async function notifyOfDeletion(ctx: Context, tx: Tx, trail: Row<'trails'>, part?: Part) {
  const photos = await sharesOf(tx, 'photos', trail, part);
  const notes = part && 'ids' in part ? [] : await sharesOf(tx, 'notes', trail, part);
  const shares = group([...photos, ...notes], ({ userId }) => userId);
  const editors = part ? [] : await seatsTaken(tx, trail.id).execute();
  for (const userId of new Set([...shares.keys(), ...editors.map((seat) => seat.userId)])) {
    const theirs = shares.get(userId) ?? [];
    const count = (wanted: string) =>
      sum(theirs, ({ table, rows }) => (table === wanted ? rows : 0));
    await notify(ctx, tx, [userId], {
      type: part ? 'photosDeleted' : 'trailDeleted',
      actorId: trail.ownerId,
      targetId: trail.id,
      title: trail.title,
      albumTitle: greatest(theirs, ({ rows }) => rows)?.title,
      albumCount: new Set(theirs.map(({ albumId }) => albumId)).size,
      photoCount: count('photos'),
      noteCount: count('notes'),
    });
  }
}
