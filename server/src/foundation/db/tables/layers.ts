// Rows of the three layers, and of who shares them.

import type { Invite, Visibility } from '@travel-memory/core';
import type { Generated } from 'kysely';

/** Written only by `summaries`. */
type Summary = {
  photoCount: Generated<number>;
  startAt: number | null;
  startOffsetMinutes: number | null;
  endAt: number | null;
  endOffsetMinutes: number | null;
  /** The same four, of the photos whose time is no guess. */
  knownStartAt: number | null;
  knownStartOffsetMinutes: number | null;
  knownEndAt: number | null;
  knownEndOffsetMinutes: number | null;
  /** The automatic cover. */
  bestPhotoId: string | null;
  coverPhotoId: string | null;
  coverColor: string | null;
};

export type LayerColumns = Summary & {
  id: string;
  title: string;
  description: string;
  /** The owner's choice of cover: one of the layer's photos, or a picture, which wins. */
  pickedPhotoId: string | null;
  pictureId: string | null;
  /** The automatic cover that the proposal showed. It gives way to those, and to a star. */
  proposedPhotoId: string | null;
  createdAt: number;
};

export type LayerTables = {
  trails: LayerColumns & {
    ownerId: string;
    /** The title, through `foldText`. */
    searchText: string;
    visibility: Visibility;
    /** 1 while the owner's account is pending deletion. */
    withheld: Generated<number>;
    likeCount: Generated<number>;
    commentCount: Generated<number>;
    version: Generated<number>;
    updatedAt: number;
  };
  /** The custom list. It counts only while the visibility is `custom`. */
  trailViewers: { trailId: string; userId: string };
  subTrails: LayerColumns & { trailId: string; order: number };
  albums: LayerColumns & { trailId: string; subTrailId: string; order: number };
  albumEditors: { albumId: string; userId: string; trailId: string };
  /** Co-editors of every album, later ones too. They have no rows in `albumEditors`. */
  trailEditors: { trailId: string; userId: string };
  /** The album that now holds the photos of a merged one. */
  albumMerges: { id: string; intoId: string };
  /** The towns of an album's photos. Written only by `summaries`. */
  albumPlaces: { albumId: string; placeKey: string; trailId: string; searchText: string };
  invites: {
    id: string;
    /** The first album that was offered, which may be gone. */
    albumId: string | null;
    /** 1 if it offers the whole trail, and so has no rows in `invitedAlbums`. */
    wholeTrail: Generated<number>;
    trailId: string;
    fromId: string;
    toId: string;
    status: Invite['status'];
    createdAt: number;
  };
  /** What an invite to albums offers. One that is left with no album is revoked. */
  invitedAlbums: { inviteId: string; albumId: string };
};
