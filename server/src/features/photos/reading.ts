// Reading a photo, and the paged photos of a layer.

import { mayEditPhoto, photosApi, type PhotoDetail } from '@travel-memory/core';
import { allow, canSeeContribution, memberViewer } from '../../foundation/access';
import type { Context } from '../../foundation/context';
import { readPage, type Row } from '../../foundation/db';
import type { Feature } from '../../foundation/http';
import { undoablePlace } from './patches';
import { photoView } from './view';

type Subject = { trail: Row<'trails'>; subTrail?: { id: string }; album?: { id: string } };

const PHOTOS_PER_PAGE = 100;

export function photoDetail(
  userId: string,
  { trail, photo }: { trail: Row<'trails'>; photo: Row<'photos'> },
): PhotoDetail {
  const editable = mayEditPhoto(userId, trail, photo);
  return {
    ...photoView(photo, userId),
    canUndoPlace: editable && undoablePlace(photo, userId) !== undefined,
  };
}

/** The photos that this user can see in a trail, or in one of its sub-trails or albums. */
export function visiblePhotos(
  { db }: Context,
  userId: string,
  trailId: string,
  within: { subTrailId?: string; albumId?: string },
) {
  const { subTrailId, albumId } = within;
  const photos = db.selectFrom('photos').where(canSeeContribution(memberViewer(userId), 'photos'));
  const albums = db.selectFrom('albums').select('id').where('trailId', '=', trailId);
  if (albumId) return photos.where('albumId', '=', albums.where('id', '=', albumId));
  const inTrail = photos.where('trailId', '=', trailId);
  return subTrailId
    ? inTrail.where('albumId', 'in', albums.where('subTrailId', '=', subTrailId))
    : inTrail;
}

export const readingRoutes: Feature = (route, ctx) => {
  async function list({
    userId,
    subject,
    query,
  }: {
    userId: string;
    subject: Subject;
    query: { cursor?: string };
  }) {
    const { trail, subTrail, album } = subject;
    const within = { subTrailId: subTrail?.id, albumId: album?.id };
    const page = await readPage(visiblePhotos(ctx, userId, trail.id, within).selectAll(), {
      by: ['takenAt', 'createdAt', 'id'],
      keyOf: ({ takenAt, createdAt, id }) => [takenAt, createdAt, id],
      direction: 'asc',
      cursor: query.cursor,
      size: PHOTOS_PER_PAGE,
    });
    return { ...page, items: page.items.map((photo) => photoView(photo, userId)) };
  }

  route(photosApi.listTrailPhotos, allow.viewTrail, list);
  route(photosApi.listSubTrailPhotos, allow.viewSubTrail, list);
  route(photosApi.listAlbumPhotos, allow.viewAlbum, list);
  route(photosApi.getPhoto, allow.viewPhoto, ({ userId, subject }) => photoDetail(userId, subject));
};
