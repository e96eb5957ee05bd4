// Finds the spots that someone keeps coming back to, as sets of small cells.

import { RADIANS, type LatLng } from '../geo/sphere';

/** A cell on a local date. Null for a day that does not count. */
export type Sighting = { cell: number; day: number | null };

export type FrequentSpot = {
  centre: number;
  cells: number[];
  /** Its days span a month, as a holiday's seldom do. */
  lasting: boolean;
};

const FREQUENT_DAYS = 5;
/** The shortest month, from its first day to its last. */
const LASTING_DAYS = 28;

/** About 110 m. A spot is a cell with those around it, which allows for poor GPS indoors. */
const CELL_DEGREES = 0.001;
const MOST_COLUMNS = 360 / CELL_DEGREES;

/** Rows nearer the poles have fewer columns, so that cells stay square. */
const columnsIn = (row: number) =>
  Math.max(1, Math.floor(MOST_COLUMNS * Math.cos(row * CELL_DEGREES * RADIANS)));
const keyOf = (row: number, column: number, columns: number) =>
  row * MOST_COLUMNS + (((column % columns) + columns) % columns);

function addressOf(cell: number) {
  const row = Math.floor(cell / MOST_COLUMNS);
  return { row, column: cell - row * MOST_COLUMNS, columns: columnsIn(row) };
}

/** How far apart the keys of cells are that lie so many rows apart. */
export const cellsInRows = (rows: number) => rows * MOST_COLUMNS;

/** These keys are stored, so a change to them needs a migration. */
export function cellKey(at: LatLng): number {
  const row = Math.round(at.lat / CELL_DEGREES);
  const columns = columnsIn(row);
  return keyOf(row, Math.floor(((at.lng + 180) / 360) * columns), columns);
}

export function cellCentre(cell: number): LatLng {
  const { row, column, columns } = addressOf(cell);
  return { lat: row * CELL_DEGREES, lng: ((column + 0.5) / columns) * 360 - 180 };
}

/** A cell, and every cell within one cell's width of it. */
export function spotAround(cell: number): number[] {
  const own = addressOf(cell);
  const keys = [];
  for (let row = own.row - 1; row <= own.row + 1; row++) {
    const columns = columnsIn(row);
    const west = Math.floor(((own.column - 1) * columns) / own.columns);
    // At a pole, a row is too short to go round without meeting itself.
    const east = Math.min(west + columns, Math.ceil(((own.column + 2) * columns) / own.columns));
    for (let column = west; column < east; column++) keys.push(keyOf(row, column, columns));
  }
  return keys;
}

export const spotsAround = (cells: Iterable<number>): number[] => [
  ...new Set([...cells].flatMap(spotAround)),
];

/** The spots photographed on five or more days. They overlap, and the busiest centre comes first. */
export function frequentSpots(sightings: readonly Sighting[]): FrequentSpot[] {
  const daysIn = new Map<number, Set<number>>();
  for (const { cell, day } of sightings)
    if (day !== null) daysIn.set(cell, (daysIn.get(cell) ?? new Set<number>()).add(day));

  const found = [];
  for (const [centre, own] of daysIn) {
    const cells = spotAround(centre);
    const days = new Set<number>();
    for (const cell of cells) daysIn.get(cell)?.forEach((day) => days.add(day));
    if (days.size < FREQUENT_DAYS) continue;
    const sorted = [...days].sort((a, b) => a - b);
    const lasting = sorted.at(-1)! - sorted[0]! + 1 >= LASTING_DAYS;
    found.push({ spot: { centre, cells, lasting }, busy: own.size });
  }
  return found.sort((a, b) => b.busy - a.busy).map(({ spot }) => spot);
}
