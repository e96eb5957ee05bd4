// Trails, sub-trails and albums as the API shows them.

import type { Album, Cover, Layer, SubTrail, Trail } from '@travel-memory/core';
import { canSeeUser, seatsTaken } from '../access';
import { preparedForIds, type Db, type LayerRow, type Row } from '../db';
import { found } from '../errors';
import { peopleById } from './people';
import { isoTime, optionalTime } from './time';

function coverView({
  pictureId,
  coverPhotoId,
  pickedPhotoId,
  coverColor: color,
}: LayerRow): Cover | null {
  if (color === null) return null;
  if (pictureId) return { kind: 'picture', id: pictureId, color, automatic: false };
  return coverPhotoId
    ? { kind: 'photo', id: coverPhotoId, color, automatic: coverPhotoId !== pickedPhotoId }
    : null;
}

function knownDatesView(row: LayerRow): Layer['knownDates'] {
  const { knownStartAt, knownEndAt } = row;
  if (knownStartAt === null || (knownStartAt === row.startAt && knownEndAt === row.endAt))
    return null;
  return {
    startAt: isoTime(knownStartAt),
    endAt: optionalTime(knownEndAt),
    startOffsetMinutes: row.knownStartOffsetMinutes ?? 0,
    endOffsetMinutes: row.knownEndOffsetMinutes ?? 0,
  };
}

const layerView = (row: LayerRow, ownerId: string): Layer => ({
  id: row.id,
  ownerId,
  title: row.title,
  description: row.description,
  coverPhotoId: row.coverPhotoId,
  cover: coverView(row),
  photoCount: row.photoCount,
  startAt: optionalTime(row.startAt),
  endAt: optionalTime(row.endAt),
  startOffsetMinutes: row.startOffsetMinutes ?? 0,
  endOffsetMinutes: row.endOffsetMinutes ?? 0,
  knownDates: knownDatesView(row),
  createdAt: isoTime(row.createdAt),
});

/** The custom lists of those trails that are the viewer's own. */
async function customLists(db: Db, viewerId: string, rows: Row<'trails'>[]) {
  const own = rows.filter((row) => row.ownerId === viewerId);
  if (own.length === 0) return [];
  return db
    .selectFrom('trailViewers')
    .innerJoin('users', 'users.id', 'trailViewers.userId')
    .select(['trailId', 'userId'])
    .where(
      'trailId',
      'in',
      own.map((row) => row.id),
    )
    .where(canSeeUser(viewerId))
    .orderBy('users.handle')
    .execute();
}

const likedAmong = preparedForIds<{ viewerId: string }>()((db, ids, { viewerId }) =>
  db
    .selectFrom('likes')
    .select('trailId')
    .where('trailId', 'in', ids)
    .where('userId', '=', viewerId),
);

/** Three queries at most for a page of trails. */
export async function trailViews(
  db: Db,
  viewerId: string,
  rows: Row<'trails'>[],
): Promise<Trail[]> {
  if (rows.length === 0) return [];
  const [owners, likes, listed] = await Promise.all([
    peopleById(
      db,
      rows.map((row) => row.ownerId),
    ),
    likedAmong(
      db,
      rows.map((row) => row.id),
      { viewerId },
    ),
    customLists(db, viewerId, rows),
  ]);

  // On Node 20, adding to a spread copy takes ten times as long.
  return rows.map((row) =>
    Object.assign(layerView(row, row.ownerId), {
      owner: found(owners.get(row.ownerId)),
      visibility: row.visibility,
      allowedUserIds:
        row.ownerId === viewerId
          ? listed.filter(({ trailId }) => trailId === row.id).map(({ userId }) => userId)
          : undefined,
      likeCount: row.likeCount,
      likedByMe: likes.some(({ trailId }) => trailId === row.id),
      commentCount: row.commentCount,
      version: row.version,
      updatedAt: isoTime(row.updatedAt),
    }),
  );
}

export const trailView = async (db: Db, viewerId: string, row: Row<'trails'>): Promise<Trail> =>
  found((await trailViews(db, viewerId, [row]))[0]);

export const subTrailView = (trail: Row<'trails'>, row: Row<'subTrails'>): SubTrail => ({
  ...layerView(row, trail.ownerId),
  trailId: row.trailId,
  order: row.order,
});

/** The co-editors whom the viewer can see. */
export const editorsOf = (db: Db, viewerId: string, trailId: string) =>
  db
    .selectFrom(seatsTaken(db, trailId).as('seats'))
    .innerJoin('users', 'users.id', 'seats.userId')
    .select(['albumId', 'userId'])
    .where(canSeeUser(viewerId))
    .orderBy('users.handle')
    .execute();

export async function albumViews(
  db: Db,
  viewerId: string,
  trail: Row<'trails'>,
  rows: Row<'albums'>[],
): Promise<Album[]> {
  const editors = await editorsOf(db, viewerId, trail.id);
  const editorIds = new Map(rows.map(({ id }) => [id, [] as string[]]));
  for (const { albumId, userId } of editors)
    for (const ids of albumId ? [editorIds.get(albumId)] : editorIds.values()) ids?.push(userId);
  return rows.map((row) => ({
    ...layerView(row, trail.ownerId),
    trailId: row.trailId,
    subTrailId: row.subTrailId,
    editorIds: editorIds.get(row.id) ?? [],
    order: row.order,
  }));
}

export const albumView = async (
  db: Db,
  viewerId: string,
  trail: Row<'trails'>,
  row: Row<'albums'>,
): Promise<Album> => found((await albumViews(db, viewerId, trail, [row]))[0]);
