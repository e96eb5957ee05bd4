// Flattens a story into the rows of a list. An opened stop becomes many rows, so that 500 photos
// at one party are drawn only as they come into view.

import {
  hasPhotos,
  runsOf,
  startOf,
  STOP_RADIUS_METRES,
  type Album,
  type Entry,
  type Insert,
  type JourneyPhoto,
  type Outline,
  type Scope,
  type StoryDay,
  type StoryStop,
  type SubTrail,
} from '@travel-memory/core';
import type { ReactElement } from 'react';

/** Another feature's entry, which brings its own card. */
export type TimelineInsert = Insert & { card: ReactElement };

export type Row = { key: string; dayIndex: number; entry: Entry } & (
  | { kind: 'day'; day: StoryDay }
  | { kind: 'passage'; from: StoryStop; to: StoryStop; daysSkipped: number }
  | { kind: 'chapter'; subTrail?: SubTrail; album?: Album }
  | { kind: 'insert'; entry: TimelineInsert }
  | { kind: 'stop'; entry: StoryStop; open: boolean }
  | { kind: 'photos'; photos: JourneyPhoto[] }
  | { kind: 'stopEnd'; entry: StoryStop }
);

export type RowOf<Kind extends Row['kind']> = Extract<Row, { kind: Kind }>;

export const MOSAIC_TILES = 5;

type Options = {
  scope: Scope;
  outline: Outline;
  /** The ids of the first photos of the stops that are open. */
  opened: ReadonlySet<string>;
  columns: number;
};

export const hasMoved = ({ leg }: StoryStop) => (leg?.metres ?? 0) > STOP_RADIUS_METRES / 2;

/** The album of each album id, with its sub-trail. */
export function layersByAlbum({ albums, subTrails }: Outline) {
  const subTrailsById = new Map(subTrails.map((subTrail) => [subTrail.id, subTrail]));
  return new Map(
    albums.map((album) => [album.id, { album, subTrail: subTrailsById.get(album.subTrailId) }]),
  );
}

/** A heading that only repeats the one above it is left out. */
const adds = (layer: Album | SubTrail, above: { title: string }) =>
  layer.title !== above.title || layer.description !== '';

export function rowsOf(
  story: StoryDay<TimelineInsert>[],
  { scope, outline, opened, columns }: Options,
): Row[] {
  const layers = layersByAlbum(outline);
  const begun = new Set([scope.id]);
  const rows: Row[] = [];
  let previous: StoryStop | undefined;

  story.forEach((day, dayIndex) => {
    for (const entry of day.entries) {
      const { id, albumId } = startOf(entry);
      const opensDay = entry === day.entries[0];
      const heading: Row = { kind: 'day', key: `day ${id}`, dayIndex, entry, day };
      if (!hasPhotos(entry)) {
        if (opensDay) rows.push(heading);
        rows.push({ kind: 'insert', key: id, dayIndex, entry });
        continue;
      }
      const stop = entry;
      const daysSkipped = opensDay ? day.daysSkipped : 0;

      // A night in the same place needs no more than the next day's heading.
      const told = stop.leg && (!opensDay || daysSkipped > 0 || hasMoved(stop));
      if (told || stop.clockChangeMinutes !== 0) {
        rows.push({
          kind: 'passage',
          key: `to ${id}`,
          dayIndex: opensDay ? dayIndex - 1 : dayIndex,
          entry: previous ?? stop,
          from: previous ?? stop,
          to: stop,
          daysSkipped,
        });
      }
      if (opensDay) rows.push(heading);

      const { album, subTrail } = (stop.opensAlbum && layers.get(albumId)) || {};
      if (album && subTrail) {
        const named = {
          subTrail: !begun.has(subTrail.id) && adds(subTrail, outline.trail) ? subTrail : undefined,
          album: adds(album, subTrail) ? album : undefined,
        };
        begun.add(subTrail.id);
        if (named.subTrail || named.album)
          rows.push({ kind: 'chapter', key: album.id, dayIndex, entry, ...named });
      }

      const open = opened.has(id) && stop.photos.length > MOSAIC_TILES;
      rows.push({ kind: 'stop', key: id, dayIndex, entry, open });
      if (open) {
        for (const { first, photos } of linesOf(stop.photos, columns)) {
          rows.push({ kind: 'photos', key: `from ${first.id}`, dayIndex, entry, photos });
        }
        rows.push({ kind: 'stopEnd', key: `end ${id}`, dayIndex, entry });
      }
      previous = stop;
    }
  });
  return rows;
}

/** A photo with a caption has a line to itself. */
const linesOf = (photos: JourneyPhoto[], columns: number) =>
  runsOf(
    photos,
    (photo, line) => line.photos.length === columns || !!photo.caption || !!line.last.caption,
  );

function photosIn(row: Row): JourneyPhoto[] {
  if (row.kind === 'photos') return row.photos;
  return row.kind === 'stop' && !row.open ? row.entry.photos : [];
}

/** Takes the id of a photo or of an insert. */
export const rowIndexOf = (rows: Row[], id: string) =>
  rows.findIndex((row) =>
    row.kind === 'insert' ? row.entry.id === id : photosIn(row).some((photo) => photo.id === id),
  );
