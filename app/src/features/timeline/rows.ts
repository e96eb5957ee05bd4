// Flattens a story into the rows of a list. An opened stop becomes many rows, so that 500 photos
// at one party are drawn only as they come into view.

import {
  hasPhotos,
  runsOf,
  startOf,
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
  | { kind: 'gap'; days: number }
  | { kind: 'passage'; entry: StoryStop; clockChange: number }
  | { kind: 'chapter'; subTrail?: SubTrail; album?: Album }
  | { kind: 'insert'; entry: TimelineInsert }
  /** `headings` are the titles that have just been read. */
  | { kind: 'stop'; entry: StoryStop; open: boolean; headings: string[] }
  | { kind: 'photos'; photos: JourneyPhoto[] }
  | { kind: 'stopEnd'; entry: StoryStop }
);

export type RowOf<Kind extends Row['kind']> = Extract<Row, { kind: Kind }>;

/** How many photos a closed stop shows. */
export const tilesOf = ({ kind }: StoryStop) => (kind === 'ride' ? 4 : 5);

type Options = {
  scope: Scope;
  outline: Outline;
  /** The ids of the first photos of the stops that are open. */
  opened: ReadonlySet<string>;
  columns: number;
};

const SEASONAL_GAP_DAYS = 14;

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

export function rowsOf(story: StoryDay<TimelineInsert>[], options: Options): Row[] {
  const { scope, outline, opened, columns } = options;
  const layers = layersByAlbum(outline);
  // A trail's only sub-trail is named just above the timeline.
  const [only, ...others] = outline.subTrails;
  const begun = new Set([scope.id, others.length === 0 && !only?.description && only?.id]);
  const rows: Row[] = [];

  story.forEach((day, dayIndex) => {
    day.entries.forEach((entry, index) => {
      const { id, albumId } = startOf(entry);
      const at = { dayIndex, entry };
      const daysSkipped = index === 0 ? day.daysSkipped : 0;
      if (daysSkipped > 0)
        rows.push({ kind: 'gap', key: `gap ${id}`, ...at, days: daysSkipped + 1 });
      if (index === 0) rows.push({ kind: 'day', key: `day ${id}`, ...at, day });
      if (!hasPhotos(entry)) return rows.push({ kind: 'insert', key: id, dayIndex, entry });

      // Weeks later, an hour's difference is summer time, and not worth a line.
      const seasonal =
        day.daysSkipped > SEASONAL_GAP_DAYS && Math.abs(entry.clockChangeMinutes) <= 60;
      const clockChange = seasonal ? 0 : entry.clockChangeMinutes;
      if (entry.leg || clockChange !== 0)
        rows.push({ kind: 'passage', key: `to ${id}`, dayIndex, entry, clockChange });

      const { album, subTrail } = (entry.opensAlbum && layers.get(albumId)) || {};
      if (album && subTrail) {
        const named = {
          subTrail: !begun.has(subTrail.id) && adds(subTrail, outline.trail) ? subTrail : undefined,
          album: adds(album, subTrail) ? album : undefined,
        };
        begun.add(subTrail.id);
        if (named.subTrail || named.album)
          rows.push({ kind: 'chapter', key: album.id, ...at, ...named });
      }

      const open = opened.has(id) && entry.shown.length > tilesOf(entry);
      const headings = album && subTrail ? [outline.trail.title, subTrail.title, album.title] : [];
      rows.push({ kind: 'stop', key: id, dayIndex, entry, open, headings });
      if (!open) return;
      for (const { first, photos } of linesOf(entry.shown, columns))
        rows.push({ kind: 'photos', key: `from ${first.id}`, ...at, photos });
      rows.push({ kind: 'stopEnd', key: `end ${id}`, dayIndex, entry });
    });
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
  return row.kind === 'stop' && !row.open ? row.entry.shown : [];
}

/** Takes the id of a photo or of an insert. */
export const rowIndexOf = (rows: Row[], id: string) =>
  rows.findIndex((row) =>
    row.kind === 'insert' ? row.entry.id === id : photosIn(row).some((photo) => photo.id === id),
  );
