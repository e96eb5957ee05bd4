// What a proposal is made from, and the shape that it is kept and edited in.

import type { UploadMeta } from '../api/uploads';
import type { JourneyPhoto, PlaceName } from '../journey/photo';

/** `isTown` is for a town that has no region, and so looks like one. */
export type ProposalPlace = PlaceName & { isTown?: boolean };

/** A picked photo whose time and place are resolved. */
export type ProposalPhoto = Pick<
  JourneyPhoto,
  'id' | 'takenAt' | 'utcOffsetMinutes' | 'timeSource' | 'lat' | 'lng' | 'stalePin'
> & { place: ProposalPlace | null } & Pick<
    UploadMeta,
    'nameTime' | 'camera' | 'localTime' | 'offsetMinutes'
  >;

/** `home` and `other` hold whatever is on no trip, with or without a usual place. */
export type TripKind = 'trip' | 'home' | 'other';

export const groupings = ['place', 'day', 'month'] as const;
export type Grouping = (typeof groupings)[number];

type PlannedLayer = {
  /** The layer's id when it is saved already. */
  key: string;
  saved: boolean;
  /** Null while the name follows the photos. */
  title: string | null;
};
export type PlannedAlbum = PlannedLayer & { photoIds: string[] };
export type PlannedSubTrail = PlannedLayer & { albums: PlannedAlbum[] };

/** Which picked photo goes where. Plain data, so that it can be stored as it is. */
export type Plan = PlannedSubTrail[];

/** The part of an existing trail that photos are being added to. */
export type FilingTarget = {
  subTrails: { id: string; title: string; albums: { id: string; title: string }[] }[];
  photos: (ProposalPhoto & { albumId: string })[];
  /** The highest layer that may be added. With `nothing` there must be an album. */
  mayAdd: 'subTrails' | 'albums' | 'nothing';
};

export const NEW_TRAIL: FilingTarget = { subTrails: [], photos: [], mayAdd: 'subTrails' };
