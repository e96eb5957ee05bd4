// A photo as the API shows it. The true position of a hidden one is only for its uploader.

import { shownPosition, type Homes, type Photo } from '@travel-memory/core';
import type { Row } from '../../foundation/db';
import { isoTime } from '../../foundation/views';

export function photoView(photo: Row<'photos'>, viewerId: string, homes: Homes): Photo {
  const shown = shownPosition(photo, homes);
  const { lat, lng } = photo.uploaderId === viewerId ? photo : shown;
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
    district: shown.placeHidden ? null : photo.district,
    region: photo.region,
    country: photo.country,
    placeHidden: shown.placeHidden,
    camera: photo.camera,
    caption: photo.caption,
    status: 'ready',
    createdAt: isoTime(photo.createdAt),
  };
}
