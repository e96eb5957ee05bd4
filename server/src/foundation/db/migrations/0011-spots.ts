// How versions 0.1.0 and 0.2.0 found the spots that someone kept coming back to. Migrations need
// that rule as it was, so this file is never changed.

type LatLng = { lat: number; lng: number };
type Sighting = LatLng & { takenAt: number; utcOffsetMinutes: number };

const RADIANS = Math.PI / 180;
const localDayOf = ({ takenAt, utcOffsetMinutes }: Sighting) =>
  Math.floor((takenAt + utcOffsetMinutes * 60_000) / 86_400_000);

const HOME_DAYS = 5;
/** The shortest month. */
const HOME_SPREAD_DAYS = 28;

/** About 110 m. A spot is a cell with those around it, which allows for poor GPS indoors. */
const CELL_DEGREES = 0.001;
const MOST_COLUMNS = 360 / CELL_DEGREES;

/** `days` stops growing at HOME_DAYS, which is all that the rule needs to know. */
type Cell = { at: LatLng; firstDay: number; lastDay: number; days: number[] };

const rowOf = (at: LatLng) => Math.round(at.lat / CELL_DEGREES);
/** Rows nearer the poles have fewer columns, so that cells stay square. */
const columnsIn = (row: number) =>
  Math.max(1, Math.floor(MOST_COLUMNS * Math.cos(row * CELL_DEGREES * RADIANS)));
const columnOf = (at: LatLng, columns: number) => Math.floor(((at.lng + 180) / 360) * columns);
const keyOf = (row: number, column: number, columns: number) =>
  row * MOST_COLUMNS + (((column % columns) + columns) % columns);

export function cellKey(at: LatLng): number {
  const columns = columnsIn(rowOf(at));
  return keyOf(rowOf(at), columnOf(at, columns), columns);
}

/** The cell of a position, and every cell within one cell's width of that cell. */
export function spotAround(at: LatLng): number[] {
  const ownColumns = columnsIn(rowOf(at));
  const ownColumn = columnOf(at, ownColumns);
  const keys = [];
  for (let row = rowOf(at) - 1; row <= rowOf(at) + 1; row++) {
    const columns = columnsIn(row);
    const west = Math.floor(((ownColumn - 1) * columns) / ownColumns);
    const east = Math.ceil(((ownColumn + 2) * columns) / ownColumns);
    for (let column = west; column < east; column++) keys.push(keyOf(row, column, columns));
  }
  return keys;
}

function cellsOf(photos: readonly Sighting[]): Map<number, Cell> {
  const cells = new Map<number, Cell>();
  for (const photo of photos) {
    const key = cellKey(photo);
    const day = localDayOf(photo);
    const cell = cells.get(key);
    if (!cell) {
      cells.set(key, { at: photo, firstDay: day, lastDay: day, days: [day] });
      continue;
    }
    cell.firstDay = Math.min(cell.firstDay, day);
    cell.lastDay = Math.max(cell.lastDay, day);
    if (cell.days.length < HOME_DAYS && !cell.days.includes(day)) cell.days.push(day);
  }
  return cells;
}

function isLivedIn(spot: number[], cells: Map<number, Cell>): boolean {
  let firstDay = Infinity;
  let lastDay = -Infinity;
  for (const key of spot) {
    const cell = cells.get(key);
    if (!cell) continue;
    firstDay = Math.min(firstDay, cell.firstDay);
    lastDay = Math.max(lastDay, cell.lastDay);
  }
  return (
    lastDay - firstDay >= HOME_SPREAD_DAYS &&
    new Set(spot.flatMap((key) => cells.get(key)?.days ?? [])).size >= HOME_DAYS
  );
}

/** The cells of each spot that was photographed on five or more days, spread over a month or more. */
export function livedInCells(photos: readonly Sighting[]): Set<number> {
  const found = new Set<number>();
  const [first] = photos;
  // Most trails are short, and a spread of a month puts some photo half a month from any other.
  const isFar = (photo: Sighting) =>
    Math.abs(localDayOf(photo) - localDayOf(first ?? photo)) >= HOME_SPREAD_DAYS / 2;
  if (!photos.some(isFar)) return found;
  const cells = cellsOf(photos);
  for (const { at } of cells.values()) {
    const spot = spotAround(at);
    if (isLivedIn(spot, cells)) for (const key of spot) found.add(key);
  }
  return found;
}
