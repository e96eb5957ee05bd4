// Tells people that the owner is deleting their photos: how many, and from which album.

import { greatest, group, sum } from 'd3-array';
import { seatsTaken } from '../access';
import type { Context } from '../context';
import { chunksOf, type Row, type Tx } from '../db';
import { notify } from './notify';

/** Some of a trail's albums, or some of its photos. */
type Part = { albumIds: string[] } | { ids: string[] };

async function sharesOf(tx: Tx, trail: Row<'trails'>, part?: Part) {
  const [column, ids] = !part
    ? (['photos.trailId', [trail.id]] as const)
    : 'ids' in part
      ? (['photos.id', part.ids] as const)
      : (['photos.albumId', part.albumIds] as const);
  const shares = [];
  for (const some of chunksOf([...new Set(ids)]))
    shares.push(
      await tx
        .selectFrom('photos')
        .innerJoin('albums', 'albums.id', 'photos.albumId')
        .select(['uploaderId', 'albumId', 'albums.title'])
        .select((eb) => eb.fn.countAll<number>().as('photos'))
        .where(column, 'in', some)
        .where('albums.trailId', '=', trail.id)
        .where('uploaderId', '!=', trail.ownerId)
        .groupBy(['uploaderId', 'albumId', 'albums.title'])
        .execute(),
    );
  return group(shares.flat(), ({ uploaderId }) => uploaderId);
}

/**
 * Call before anything goes, while the photos can be counted and co-editors may still be told the
 * titles. Without a `part` the whole trail goes, and co-editors who added nothing hear of it too.
 */
export async function notifyOfDeletion(ctx: Context, tx: Tx, trail: Row<'trails'>, part?: Part) {
  const shares = await sharesOf(tx, trail, part);
  const editors = part ? [] : await seatsTaken(tx, trail.id).execute();
  for (const userId of new Set([...shares.keys(), ...editors.map((seat) => seat.userId)])) {
    const theirs = shares.get(userId) ?? [];
    await notify(ctx, tx, [userId], {
      type: part ? 'photosDeleted' : 'trailDeleted',
      actorId: trail.ownerId,
      targetId: trail.id,
      title: trail.title,
      albumTitle: greatest(theirs, ({ photos }) => photos)?.title,
      albumCount: new Set(theirs.map(({ albumId }) => albumId)).size,
      photoCount: sum(theirs, ({ photos }) => photos),
    });
  }
}
