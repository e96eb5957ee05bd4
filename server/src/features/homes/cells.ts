// Looks things up by cell, so that a change costs what its surroundings hold, however large the
// trail or the account is.

import { placedKey, spotsAround } from '@travel-memory/core';
import { chunksOf, type Db, type Row } from '../../foundation/db';

/** With their surroundings, more would not fit in one statement. Everything is read instead. */
const MOST_CELLS = 800;

/** Every cell of every spot that one of `cells` lies in. Undefined stands for everywhere. */
export const surroundings = (cells: number[]) =>
  cells.length > MOST_CELLS ? undefined : spotsAround(spotsAround(cells));

export async function inChunks<Key, Found>(keys: Key[], read: (keys: Key[]) => Promise<Found[]>) {
  const found = [];
  for (const chunk of chunksOf(keys)) found.push(await read(chunk));
  return found.flat();
}

export type Claim = Pick<Row<'homes'>, 'id' | 'userId' | 'centre' | 'standing'>;

/** These people's spots, by `placedKey`. The cells of one spot share one object. */
export async function claimsOf(
  db: Db,
  userIds: string[],
  cells?: number[] | { from: number; to: number },
) {
  const rows = await inChunks(userIds, (ids) =>
    db
      .selectFrom('homeCells')
      .innerJoin('homes', 'homes.id', 'homeCells.homeId')
      .select(['id', 'homes.userId', 'centre', 'standing', 'cell'])
      .where('homeCells.userId', 'in', ids)
      .where((eb) => {
        if (!cells) return eb.lit(true);
        return 'to' in cells ? eb.between('cell', cells.from, cells.to) : eb('cell', 'in', cells);
      })
      .execute(),
  );
  const byId = new Map<string, Claim>(rows.map((row) => [row.id, row]));
  return new Map(rows.map(({ id, userId, cell }) => [placedKey(userId, cell), byId.get(id)!]));
}

export const cellsOfHomes = (db: Db, homeIds: string[]) =>
  db.selectFrom('homeCells').select('cell').where('homeId', 'in', homeIds);

export async function cover(db: Db, rows: Row<'homeCells'>[]) {
  for (const chunk of chunksOf(rows))
    await db
      .insertInto('homeCells')
      .values(chunk)
      .onConflict((conflict) =>
        conflict
          .columns(['userId', 'cell'])
          .doUpdateSet((eb) => ({ homeId: eb.ref('excluded.homeId') })),
      )
      .execute();
}
