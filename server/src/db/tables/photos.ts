// Rows that own stored images.

import type { TimeSource } from '@travel-memory/core';
import type { Generated } from 'kysely';

type StoredImage = {
  id: string;
  storageKey: string;
  thumbKey: string;
  bytes: number;
  color: string;
  createdAt: number;
};

export type PhotoTables = {
  photos: StoredImage & {
    albumId: string;
    trailId: string;
    uploaderId: string;
    clientId: string;
    sha256: string | null;
    width: number;
    height: number;
    /** The highest becomes the automatic cover. */
    coverScore: number;
    takenAt: number;
    utcOffsetMinutes: number;
    timeSource: TimeSource;
    lat: number | null;
    lng: number | null;
    placeName: string | null;
    region: string | null;
    country: string | null;
    townLat: number | null;
    townLng: number | null;
    /** The uploader's choice. `auto` hides the position only where it looks like a home. */
    placePrivacy: Generated<'auto' | 'hidden' | 'shown'>;
    camera: string | null;
    caption: string;
    /** 1 while the uploader is pending deletion, or in a block with the trail's owner. */
    hidden: Generated<number>;
  };
  /** A picked cover (with a trail) or an avatar (without). */
  pictures: StoredImage & { ownerId: string; trailId: string | null };
};
