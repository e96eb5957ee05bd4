// Flattens a story into the rows of a list. An opened stop becomes many rows, so that 500 photos
// at one party are drawn only as they come into view.

import {
  hasPhotos,
  runsOf,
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
  | { kind: 'stop'; entry: StoryStop; open: boolean; headings: (string | undefined)[] }
  | { kind: 'photos'; photos: JourneyPhoto[] }
  | { kind: 'stopEnd'; entry: StoryStop }
);

export type RowOf<Kind extends Row['kind']> = Extract<Row, { kind: Kind }>;

const TILES = { stop: 5, walk: 10, ride: 4 };

/** How many photos a closed stop shows. */
export const tilesOf = ({ kind }: StoryStop) => TILES[kind];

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

/** Gives the headings that a stop opens. Ask about each stop once, in order. */
function chapterFinder({ scope, outline }: Options) {
  const layers = layersByAlbum(outline);
  // A trail's only sub-trail is named just above the timeline.
  const [only, ...others] = outline.subTrails;
  const begun = new Set([scope.id, others.length === 0 && !only?.description && only?.id]);
  return ({ opensAlbum, first }: StoryStop): { subTrail?: SubTrail; album?: Album } => {
    const { album, subTrail } = (opensAlbum && layers.get(first.albumId)) || {};
    if (!album || !subTrail) return {};
    const begins = !begun.has(subTrail.id) && adds(subTrail, outline.trail);
    begun.add(subTrail.id);
    return { ...(begins && { subTrail }), ...(adds(album, subTrail) && { album }) };
  };
}

/** Weeks later, an hour's difference is summer time, and not worth a line. */
const clockChangeAt = ({ clockChangeMinutes: change }: StoryStop, { daysSkipped }: StoryDay) =>
  daysSkipped > SEASONAL_GAP_DAYS && Math.abs(change) <= 60 ? 0 : change;

export function rowsOf(story: StoryDay<TimelineInsert>[], options: Options): Row[] {
  const { outline, opened, columns } = options;
  const chapterAt = chapterFinder(options);
  const rows: Row[] = [];
  // The header has these.
  let headings = [outline.trail.title, outline.subTrails[0]?.title];

  function addStop(entry: StoryStop, day: StoryDay, dayIndex: number) {
    const { id } = entry.first;
    const at = { dayIndex, entry };
    const clockChange = clockChangeAt(entry, day);
    if (entry.leg || clockChange !== 0)
      rows.push({ kind: 'passage', key: `to ${id}`, ...at, clockChange });

    const { subTrail, album } = chapterAt(entry);
    if (subTrail || album) {
      rows.push({ kind: 'chapter', key: `in ${id}`, ...at, subTrail, album });
      headings.push(subTrail?.title, album?.title);
    }

    const open = opened.has(id) && entry.shown.length > tilesOf(entry);
    rows.push({ kind: 'stop', key: id, ...at, open, headings });
    headings = [];
    if (!open) return;
    for (const { first, photos } of linesOf(entry.shown, columns))
      rows.push({ kind: 'photos', key: `from ${first.id}`, ...at, photos });
    rows.push({ kind: 'stopEnd', key: `end ${id}`, ...at });
  }

  story.forEach((day, dayIndex) => {
    const { first, entries, daysSkipped } = day;
    const at = { dayIndex, entry: entries[0]! };
    if (daysSkipped > 0)
      rows.push({ kind: 'gap', key: `gap ${first.id}`, ...at, days: daysSkipped + 1 });
    rows.push({ kind: 'day', key: `day ${first.id}`, ...at, day });
    for (const entry of entries)
      if (hasPhotos(entry)) addStop(entry, day, dayIndex);
      else rows.push({ kind: 'insert', key: entry.id, dayIndex, entry });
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
