// The order of sub-trails and albums. Among its siblings, each has a position from 0 with no gaps.

import type { Row, Tx } from '../../foundation/db';
import { found } from '../../foundation/errors';

type Table = 'subTrails' | 'albums';
type Sibling = { id: string; order: number; startAt: number | null };

const siblings = (tx: Tx, table: Table, parentId: string): Promise<Sibling[]> =>
  tx
    .selectFrom(table as 'albums')
    .select(['id', 'order', 'startAt'])
    .where(table === 'albums' ? 'subTrailId' : 'trailId', '=', parentId)
    .orderBy('order')
    .execute();

/** Says whether anything moved. */
async function number(tx: Tx, table: Table, rows: Sibling[]) {
  const moved = [...rows.entries()].filter(([order, row]) => row.order !== order);
  for (const [order, { id }] of moved)
    await tx.updateTable(table).set({ order }).where('id', '=', id).execute();
  return moved.length > 0;
}

export const closeGaps = async (tx: Tx, table: Table, parentId: string) =>
  number(tx, table, await siblings(tx, table, parentId));

export async function place(tx: Tx, table: Table, parentId: string, row: Sibling, order: number) {
  const others = (await siblings(tx, table, parentId)).filter(({ id }) => id !== row.id);
  return number(tx, table, [...others.slice(0, order), row, ...others.slice(order)]);
}

/** An album that goes to another sub-trail without a position comes last there. */
export async function placeAlbum(
  tx: Tx,
  album: Row<'albums'>,
  { subTrailId = album.subTrailId, order }: { subTrailId?: string; order?: number },
) {
  if (subTrailId === album.subTrailId)
    return order !== undefined && place(tx, 'albums', subTrailId, album, order);
  found(
    await tx
      .selectFrom('subTrails')
      .select('id')
      .where('id', '=', subTrailId)
      .where('trailId', '=', album.trailId)
      .executeTakeFirst(),
  );
  await tx.updateTable('albums').set({ subTrailId }).where('id', '=', album.id).execute();
  await place(tx, 'albums', subTrailId, album, order ?? Infinity);
  await closeGaps(tx, 'albums', album.subTrailId);
  return true;
}

const UNDATED = Number.MAX_SAFE_INTEGER;

/** Layers with no photos go last, and ties keep their order. Says whether anything moved. */
export async function sortByDate(tx: Tx, trailId: string) {
  const sort = (table: Table, rows: Sibling[]) =>
    number(
      tx,
      table,
      rows.sort((a, b) => (a.startAt ?? UNDATED) - (b.startAt ?? UNDATED)),
    );
  const subTrails = await siblings(tx, 'subTrails', trailId);
  let moved = await sort('subTrails', subTrails);
  for (const { id } of subTrails)
    moved = (await sort('albums', await siblings(tx, 'albums', id))) || moved;
  return moved;
}
