// A photo as the API shows it. The true position of a hidden one is only for its uploader.

import type { Photo } from '@travel-memory/core';
import type { Row } from '../../foundation/db';
import { isoTime } from '../../foundation/views';

export function photoView(photo: Row<'photos'>, viewerId: string): Photo {
  const { lat, lng } =
    photo.uploaderId === viewerId ? photo : { lat: photo.shownLat, lng: photo.shownLng };
  return {
    id: photo.id,
    albumId: photo.albumId,
    trailId: photo.trailId,
    uploaderId: photo.uploaderId,
    storageKey: photo.storageKey,
    thumbKey: photo.thumbKey,
    width: photo.width,
    height: photo.height,
    color: photo.color,
    takenAt: isoTime(photo.takenAt),
    utcOffsetMinutes: photo.utcOffsetMinutes,
    timeSource: photo.timeSource,
    lat,
    lng,
    placeName: photo.placeName,
    ...(photo.placeNear === 1 && !photo.placeHidden && { placeNear: true }),
    district: photo.shownDistrict,
    region: photo.region,
    country: photo.country,
    placeHidden: photo.placeHidden === 1,
    placeStale: photo.placeStale === 1,
    stopName: photo.placeHidden ? null : photo.stopName,
    starred: photo.starred === 1,
    camera: photo.camera,
    caption: photo.caption,
    status: photo.uploading ? 'uploading' : 'ready',
    createdAt: isoTime(photo.createdAt),
  };
}
