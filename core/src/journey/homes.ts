// Finds the spots that are taken for a home, and conceals the photos taken there.

import { isLocated, RADIANS, type LatLng } from '../geo/sphere';
import { localDayOf } from './days';

type Sighting = {
  takenAt: number;
  utcOffsetMinutes: number;
  lat: number | null;
  lng: number | null;
};

/** Whether a position is at a home. */
export type Homes = (at: LatLng) => boolean;
export const noHomes: Homes = () => false;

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

function cellKey(at: LatLng): number {
  const columns = columnsIn(rowOf(at));
  return keyOf(rowOf(at), columnOf(at, columns), columns);
}

/** The cell of a position, and every cell within one cell's width of that cell. */
function spotAround(at: LatLng): number[] {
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
    if (!isLocated(photo)) continue;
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

/** A home is a spot photographed on five or more days, spread over a month or more. */
export function homesOf(photos: readonly Sighting[]): Homes {
  const cells = cellsOf(photos);
  const homeCells = new Set<number>();
  for (const { at } of cells.values()) {
    const spot = spotAround(at);
    if (isLivedIn(spot, cells)) for (const key of spot) homeCells.add(key);
  }
  return homeCells.size === 0 ? noHomes : (at) => homeCells.has(cellKey(at));
}

export type Concealable = {
  lat: number | null;
  lng: number | null;
  townLat: number | null;
  townLng: number | null;
  /** The uploader's choice. */
  placePrivacy: 'auto' | 'hidden' | 'shown';
};

export type ShownPosition = { lat: number | null; lng: number | null; placeHidden: boolean };

/** The position that anyone may be told. */
export function shownPosition(photo: Concealable, homes: Homes): ShownPosition {
  const placeHidden =
    isLocated(photo) &&
    (photo.placePrivacy === 'hidden' || (photo.placePrivacy === 'auto' && homes(photo)));
  return placeHidden
    ? { lat: photo.townLat, lng: photo.townLng, placeHidden }
    : { lat: photo.lat, lng: photo.lng, placeHidden };
}
