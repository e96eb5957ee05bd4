// Rows that own stored images.

import type { ClockMatch, PlacePrivacy, TimeLinks, TimeSource } from '@travel-memory/core';
import type { Generated } from 'kysely';

type StoredImage = {
  id: string;
  storageKey: string;
  thumbKey: string;
  bytes: number;
  color: string;
  createdAt: number;
};

/** Only `features/homes` writes these. */
type ShownPlace = {
  /** All that may be told to anyone but the uploader. While hidden: the town's centre, if any. */
  shownLat: number | null;
  shownLng: number | null;
  shownDistrict: string | null;
  placeHidden: Generated<number>;
  /** Who gave the position, its cell, and the day that it adds there. As secret as the position. */
  placerId: string | null;
  cell: number | null;
  day: number | null;
};

export type PhotoTables = {
  photos: StoredImage &
    TimeLinks &
    ShownPlace & {
      albumId: string;
      trailId: string;
      uploaderId: string;
      clientId: string;
      sha256: string | null;
      width: number;
      height: number;
      /** The highest becomes the automatic cover, unless another photo is starred. */
      coverScore: number;
      starred: Generated<number>;
      /** Differs little between near-identical shots. Null until the photo has today's score. */
      likeness: string | null;
      /** 1 while only the thumbnail has arrived. */
      uploading: Generated<number>;
      takenAt: number;
      utcOffsetMinutes: number;
      timeSource: TimeSource;
      /** These five are as the device sent them. The three above are worked out from them. */
      localTime: string | null;
      offsetMinutes: number | null;
      fileDate: string | null;
      deviceZone: string | null;
      nameTime: string | null;
      /** The camera's own clock less its offset tag, and the GPS stamp. No correction moves them. */
      cameraAt: number | null;
      gpsAt: number | null;
      /** A JSON list of readings. The last is in force. */
      timeCorrections: string | null;
      lat: number | null;
      lng: number | null;
      placeName: string | null;
      /** Within a large city. It is as secret as the position. */
      district: string | null;
      /** 1 if `placeName` is a guess. It is as secret as the position. */
      placeNear: Generated<number>;
      region: string | null;
      country: string | null;
      townLat: number | null;
      townLng: number | null;
      placePrivacy: Generated<PlacePrivacy>;
      /** What `placePrivacy` was before the place was last revealed. */
      earlierPrivacy: PlacePrivacy | null;
      /** Who set the position by hand: the uploader or the trail's owner. */
      placedBy: string | null;
      /** 1 if the file arrived with its position wiped, until someone sets or removes the place. */
      placeBlanked: Generated<number>;
      /** 1 while the name of the place could not be looked up. */
      placePending: Generated<number>;
      /** 1 if the position is a stale fix. Never while the uploader has confirmed it. */
      placeStale: Generated<number>;
      placeConfirmed: Generated<number>;
      /** What someone called the photo's stop. It is as secret as the position. */
      stopName: string | null;
      /** A JSON list of the names that `stopName` replaced. As secret as it. */
      earlierNames: string | null;
      /** A JSON list of the places that corrections replaced, the camera's own first. */
      earlierPlaces: string | null;
      camera: string | null;
      caption: string;
      /** 1 while the uploader is pending deletion, or in a block with the trail's owner. */
      withheld: Generated<number>;
    };
  /** Applies to what this person uploads to this trail from this camera. */
  cameraClocks: ClockMatch & {
    trailId: string;
    uploaderId: string;
    camera: string;
    /** The trail's version that made this match. */
    step: number;
    /** A JSON list of the matches that it replaced. */
    earlierMatches: string | null;
  };
  /** A picked cover (with a trail) or an avatar (without). */
  pictures: StoredImage & { ownerId: string; trailId: string | null };
};
