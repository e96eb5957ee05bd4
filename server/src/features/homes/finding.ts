// Finds a person's frequent spots among their photos in all trails, and stores them.

import {
  cellKey,
  frequentSpots,
  isLocated,
  isTimeGuessed,
  localDayOf,
  placedKey,
  spotAround,
  spotsAround,
  type CaptureTime,
  type Sighting,
} from '@travel-memory/core';
import type { Context } from '../../foundation/context';
import { chunksOf, type Db, type Row, type Tx } from '../../foundation/db';
import { newId } from '../../foundation/ids';
import { claimsOf, cover, surroundings, type Claim } from './cells';
import { hideAtHome } from './hiding';

/** The spots that photos in `cells` are part of. `unsaved` sightings count with the stored ones. */
async function search(db: Db, userId: string, cells: number[], unsaved: Sighting[] = []) {
  const around = surroundings(cells);
  const claims = await claimsOf(db, [userId], around);
  const claimAt = (cell: number) => claims.get(placedKey(userId, cell));
  const isDecided = (cell: number) => (claimAt(cell)?.standing ?? 'frequent') !== 'frequent';
  // Most of a diary is taken at home, where there is nothing left to find.
  if (cells.every((cell) => spotAround(cell).every(isDecided))) return { claims, spots: [] };

  const stored = await db
    .selectFrom('photos')
    .select(['cell', 'day'])
    .distinct()
    .where('placerId', '=', userId)
    .$if(!!around, (query) => query.where('cell', 'in', around!))
    .$narrowType<{ cell: number }>()
    .execute();
  const sightings = [...stored, ...unsaved].filter(
    ({ cell }) => claimAt(cell)?.standing !== 'declined',
  );
  const centres = new Set(spotsAround(cells));
  const visited = new Set(sightings.map(({ cell }) => cell));
  const spots = frequentSpots(sightings)
    .filter(({ centre }) => centres.has(centre))
    .map((spot) => ({ ...spot, visited: spot.cells.filter((cell) => visited.has(cell)) }));
  return { claims, spots };
}

/** Stores what the person's photos in `cells` complete, and hides it in all of their open trails. */
export async function findHomes(ctx: Context, tx: Tx, userId: string, cells: number[]) {
  const { claims, spots } = await search(tx, userId, cells);
  const added: Claim[] = [];
  const covered: Row<'homeCells'>[] = [];
  const promoted: string[] = [];
  for (const { centre, cells, visited, lasting } of spots) {
    // A spot that shares photos with a known one is the same, and is not asked about again.
    let home = [centre, ...visited]
      .map((cell) => claims.get(placedKey(userId, cell)))
      .find(Boolean);
    if (!home) added.push((home = { id: newId(), userId, centre, standing: 'frequent' }));
    for (const cell of cells.filter((cell) => !claims.has(placedKey(userId, cell)))) {
      claims.set(placedKey(userId, cell), home);
      covered.push({ userId, cell, homeId: home.id });
    }
    if (!lasting || home.standing === 'home') continue;
    home.standing = 'home';
    promoted.push(home.id);
  }

  const unanswered = { answered: 0, createdAt: ctx.now() };
  for (const chunk of chunksOf(added.map((home) => ({ ...home, ...unanswered }))))
    await tx.insertInto('homes').values(chunk).execute();
  await cover(tx, covered);
  for (const ids of chunksOf(promoted))
    await tx.updateTable('homes').set({ standing: 'home' }).where('id', 'in', ids).execute();
  await hideAtHome(ctx, tx, userId, { cells: covered.map(({ cell }) => cell), homeIds: promoted });
}

/** Which of these would be hidden if the person added them all to an open trail. Stores nothing. */
export async function hiddenIfOpen(
  db: Db,
  userId: string,
  photos: (CaptureTime & { lat: number | null; lng: number | null })[],
): Promise<boolean[]> {
  const unsaved = photos.filter(isLocated).map((photo) => ({
    cell: cellKey(photo),
    day: isTimeGuessed(photo) ? null : localDayOf(photo),
  }));
  if (unsaved.length === 0) return photos.map(() => false);
  const cells = [...new Set(unsaved.map(({ cell }) => cell))];
  const { claims, spots } = await search(db, userId, cells, unsaved);
  const found = new Set(spots.flatMap((spot) => spot.cells));
  return photos.map((photo) => {
    if (!isLocated(photo)) return false;
    const claim = claims.get(placedKey(userId, cellKey(photo)));
    return claim ? claim.standing !== 'declined' : found.has(cellKey(photo));
  });
}
