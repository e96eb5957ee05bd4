// An album's photos as the rows of its grid: a heading for each day, then its tiles.

import { daysOf, type JourneyPhoto } from '@travel-memory/core';
import type { QueueItem } from '../uploads';

export type Tile = JourneyPhoto | QueueItem;

/** `date` is like `2026-05-05`, or null for queued photos whose date has not been read. */
export type DayRow = { kind: 'day'; key: string; date: string | null; photos: JourneyPhoto[] };
export type GridRow = DayRow | { kind: 'tiles'; key: string; tiles: Tile[] };

export const isStored = (tile: Tile): tile is JourneyPhoto => 'uploaderId' in tile;

export const dayRowsOf = (photos: JourneyPhoto[]): DayRow[] =>
  daysOf(photos).map((day) => ({
    kind: 'day',
    key: day.first.id,
    date: day.date,
    photos: day.photos,
  }));

/** Queued photos come last in their day, which they open if it has no photo yet. */
export function gridRowsOf(days: DayRow[], pending: QueueItem[], columns: number): GridRow[] {
  const sections = days.map((day) => ({ day, tiles: [...day.photos] as Tile[] }));
  for (const item of pending) {
    const date = item.day;
    const section = sections.find(({ day }) => day.date === date);
    if (section) {
      section.tiles.push(item);
      continue;
    }
    const later = sections.findIndex(({ day }) => !day.date || (date && day.date > date));
    const day: DayRow = { kind: 'day', key: `queued ${date}`, date, photos: [] };
    sections.splice(later < 0 ? sections.length : later, 0, { day, tiles: [item] });
  }
  return sections.flatMap(({ day, tiles }) => [
    day,
    ...Array.from({ length: Math.ceil(tiles.length / columns) }, (_, index): GridRow => ({
      kind: 'tiles',
      key: `${day.key} ${index}`,
      tiles: tiles.slice(index * columns, (index + 1) * columns),
    })),
  ]);
}
