// What can be found in one trail, read once for each of its versions. It is the same for every
// reader, and holds only what everyone who sees the trail is shown.

import { localDayOf } from '@travel-memory/core';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../foundation/context';
import { readBulk } from '../../foundation/db';
import { giveWay } from '../../foundation/turns';
import { dictionary, NO_TERM, type Term } from './terms';

/** A note, an album, or a run of photos that search cannot tell apart. */
export type Moment = {
  kind: 'photo' | 'note' | 'album';
  id: string;
  albumId: string;
  authorId: string | null;
  photoCount: number;
  color?: string;
  takenAt: number;
  utcOffsetMinutes: number;
  day: number;
  /** A caption, or all of a note. */
  writing: number;
  album: number;
  month: number;
  /** Whose photo gives the place: a note has that of the photo that it follows. */
  placedBy: string | null;
  stop: number;
  district: number;
  town: number;
};

export type Moments = { terms: Term[]; moments: Moment[]; authorIds: string[] };

export const NO_PLACE = { placedBy: null, stop: NO_TERM, district: NO_TERM, town: NO_TERM };
const PHOTOS_AT_ONCE = 2500;
const NOTES_AT_ONCE = 100;
const PHOTO_COLUMNS = [
  'id',
  'albumId',
  'uploaderId',
  'color',
  'takenAt',
  'createdAt',
  'utcOffsetMinutes',
  'caption',
  'stopName',
  'shownDistrict',
  'placeName',
  'region',
  'country',
  'placeHidden',
  'placeStale',
] as const;
const SAME_RUN = ['albumId', 'authorId', 'day', 'writing', 'stop', 'district', 'town'] as const;

type InOrder = { takenAt: number; createdAt: number; id: string };

/** In timeline order, letting other requests in between one batch and the next. */
async function* inBatches<Item extends InOrder>(
  size: number,
  read: (past: ReturnType<typeof sql<SqlBool>>) => Promise<Item[]>,
) {
  for (let past = sql<SqlBool>`true`; ;) {
    await giveWay();
    const rows = await read(past);
    yield rows;
    const last = rows[size - 1];
    if (!last) return;
    past = sql`("takenAt", "createdAt", "id") > (${last.takenAt}, ${last.createdAt}, ${last.id})`;
  }
}

export async function readMoments(ctx: Context, trailId: string): Promise<Moments> {
  const { db } = ctx;
  const terms = dictionary(ctx);
  const shownIn = <Table extends 'photos' | 'notes'>(table: Table, size: number) =>
    db
      .selectFrom<'photos' | 'notes'>(table)
      .where('trailId', '=', trailId)
      .where('withheld', '=', 0)
      .orderBy('takenAt')
      .orderBy('createdAt')
      .orderBy('id')
      .limit(size);

  const albums = await db
    .selectFrom('albums')
    .select(['id', 'title'])
    .where('trailId', '=', trailId)
    .orderBy('id')
    .execute();
  const albumTerms = new Map(albums.map(({ id, title }) => [id, terms.text(title)]));

  const moments: Moment[] = [];
  const runOf = new Map<string | null, Moment>();
  type Written = InOrder & { albumId: string; utcOffsetMinutes: number; color?: string };
  function momentOf(
    kind: Moment['kind'],
    row: Written,
    authorId: string | null,
    writing: number,
    place: Pick<Moment, keyof typeof NO_PLACE>,
  ): Moment {
    const day = localDayOf(row);
    return {
      kind,
      id: row.id,
      albumId: row.albumId,
      authorId,
      photoCount: Number(kind === 'photo'),
      color: row.color,
      takenAt: row.takenAt,
      utcOffsetMinutes: row.utcOffsetMinutes,
      day,
      writing,
      album: albumTerms.get(row.albumId) ?? NO_TERM,
      month: kind === 'album' ? NO_TERM : terms.month(day),
      placedBy: place.placedBy,
      stop: place.stop,
      district: place.district,
      town: place.town,
    };
  }

  const photos = shownIn('photos', PHOTOS_AT_ONCE).select(PHOTO_COLUMNS);
  for await (const batch of inBatches(PHOTOS_AT_ONCE, (past) =>
    readBulk(ctx, photos.where(past), PHOTO_COLUMNS),
  ))
    for (const photo of batch) {
      const { placeName: name, region, country, placeStale, uploaderId } = photo;
      const moment = momentOf('photo', photo, uploaderId, terms.text(photo.caption), {
        placedBy: uploaderId,
        stop: photo.placeHidden ? NO_TERM : terms.text(photo.stopName),
        district: placeStale ? NO_TERM : terms.text(photo.shownDistrict),
        town: placeStale || !name ? NO_TERM : terms.town({ name, region, country }),
      });
      const run = moments.at(-1);
      if (run && SAME_RUN.every((field) => run[field] === moment[field])) run.photoCount++;
      else moments.push(moment);
      runOf.set(photo.id, moments.at(-1)!);
    }

  const notes = shownIn('notes', NOTES_AT_ONCE).select([
    'id',
    'albumId',
    'authorId',
    'takenAt',
    'createdAt',
    'utcOffsetMinutes',
    'title',
    'text',
    'photoId',
  ]);
  for await (const batch of inBatches(NOTES_AT_ONCE, (past) => notes.where(past).execute()))
    for (const note of batch) {
      const writing = terms.note(`${note.title} ${note.text}`);
      const place = runOf.get(note.photoId) ?? NO_PLACE;
      moments.push(momentOf('note', note, note.authorId, writing, place));
    }
  moments.sort((a, b) => a.takenAt - b.takenAt);

  for (const { id } of albums) {
    const row = { id, albumId: id, takenAt: 0, createdAt: 0, utcOffsetMinutes: 0 };
    moments.push(momentOf('album', row, null, NO_TERM, NO_PLACE));
  }
  const authorIds = [...new Set(moments.flatMap(({ authorId }) => authorId ?? []))];
  return { terms: terms.terms, moments, authorIds };
}
