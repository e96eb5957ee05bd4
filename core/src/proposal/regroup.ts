// Proposes layers afresh for the photos of a saved trail, and keeps whatever people wrote.

import type { Regrouping } from '../api/filing';
import type { Layer, Outline } from '../api/models';
import { arrangePhotos } from './arrange';
import { describePlan, type ProposedAlbum } from './describe';
import { bucketsOf, lastOf, type Filled } from './lists';
import { byDateKnown, isDated } from './shots';
import { suggestedTitles } from './suggested';
import type { FilingTarget, Grouping, ProposalPhoto } from './types';
import type { Vocabulary } from './vocabulary';

type Filed = FilingTarget['photos'][number];

/** With an `id`, it is a saved layer that goes on. */
type Regrouped = { id?: string; title: string; photos: ProposalPhoto[] };
export type RegroupedSubTrail = Regrouped & { albums: Regrouped[] };

export type RegroupedTrail = {
  grouping: Grouping;
  subTrails: RegroupedSubTrail[];
  /** Sub-trails that may go once they are empty. */
  replacedSubTrailIds: string[];
};

/** Most of the photos from its time are in other albums, so someone has gathered it by hand. */
function isTheme(own: Filled<Filed>, all: Filed[]): boolean {
  const dated = own.filter(isDated) as Filled<Filed>;
  if (dated.length === 0) return false;
  const during = (photo: Filed) =>
    isDated(photo) && photo.takenAt >= dated[0].takenAt && photo.takenAt <= lastOf(dated).takenAt;
  return all.filter(during).length > dated.length * 2;
}

type Heir<Proposed> = Regrouped & { from: Proposed };
type Saved = { layer: Layer; photos: Filled<Filed>; typed: boolean; mustStay: boolean };

/** Each saved layer goes on as the new one that has its first photo, unless another was first. */
function inherit<Proposed extends ProposedAlbum>(proposed: Proposed[], saved: Saved[]) {
  const heirs = proposed.map((from): Heir<Proposed> => ({ ...from, from }));
  const byPhoto = new Map(heirs.flatMap((heir) => heir.photos.map(({ id }) => [id, heir])));
  const crowdedOut: (Saved & { heir: Heir<Proposed> })[] = [];
  for (const one of [...saved].sort((a, b) => Number(b.mustStay) - Number(a.mustStay))) {
    const heir = byPhoto.get(one.photos[0].id)!;
    if (!heir.id)
      Object.assign(heir, { id: one.layer.id }, one.typed && { title: one.layer.title });
    else if (one.mustStay) crowdedOut.push({ ...one, heir });
  }
  return { heirs, crowdedOut };
}

/**
 * A layer with a typed title, a description or co-editors is never merged away, and keeps that
 * title. A themed album is left as it is.
 */
export function regroupTrail(
  outline: Pick<Outline, 'subTrails' | 'albums'>,
  journey: readonly Filed[],
  wanted: Grouping | null,
  words: Vocabulary,
): RegroupedTrail {
  const albumById = new Map(outline.albums.map((album) => [album.id, album]));
  const all = journey.filter(({ albumId }) => albumById.has(albumId)).sort(byDateKnown);
  const isSuggested = suggestedTitles(all, words);
  function savedOf(layer: Layer & { editorIds?: string[] }, photos: Filled<Filed>): Saved {
    const typed = !isSuggested(layer.title);
    const mustStay = typed || !!layer.description || !!layer.editorIds?.length;
    return { layer, photos, typed, mustStay };
  }

  const savedAlbums = bucketsOf(all, ({ albumId }) => albumId)
    .map((own) => savedOf(albumById.get(own[0].albumId)!, own))
    .filter(({ typed, photos }) => !typed || !isTheme(photos, all));
  const photos = savedAlbums.flatMap((album) => album.photos).sort(byDateKnown);
  const parentOf = ({ albumId }: Filed) => albumById.get(albumId)!.subTrailId;
  const savedSubTrails = bucketsOf(photos, parentOf).map((own) =>
    savedOf(
      outline.subTrails.find(({ id }) => id === parentOf(own[0]))!,
      own,
    ),
  );

  const arranged = arrangePhotos(photos, { grouping: wanted });
  const { subTrails } = describePlan(photos, arranged, words);
  const albums = inherit(
    subTrails.flatMap((subTrail) => subTrail.albums),
    savedAlbums,
  );
  for (const { layer, photos: own, heir } of albums.crowdedOut) {
    const ids = new Set(own.map(({ id }) => id));
    const kept = heir.photos.filter(({ id }) => ids.has(id));
    heir.photos = heir.photos.filter(({ id }) => !ids.has(id));
    albums.heirs.push({ id: layer.id, title: layer.title, photos: kept, from: heir.from });
  }

  const stages = inherit(subTrails, savedSubTrails);
  const result = stages.heirs.map((heir) => ({
    ...heir,
    albums: heir.from.albums.flatMap((album) => albums.heirs.filter(({ from }) => from === album)),
  }));
  // A sub-trail that must stay takes the albums from its first one on.
  for (const { layer, photos: own, heir } of stages.crowdedOut) {
    const index = result.findLastIndex(({ from }) => from === heir.from);
    const shared = result[index]!.albums;
    const at = shared.findIndex((album) => album.photos.includes(own[0]));
    if (at > 0)
      result.splice(index + 1, 0, {
        ...heir,
        id: layer.id,
        title: layer.title,
        albums: shared.splice(at),
      });
  }
  return {
    grouping: arranged.grouping,
    replacedSubTrailIds: savedSubTrails.flatMap(({ layer, mustStay }) =>
      mustStay ? [] : layer.id,
    ),
    subTrails: result.map(({ id, title, albums: inside }) => ({
      id,
      title,
      albums: inside,
      photos: inside.flatMap((album) => album.photos).sort(byDateKnown),
    })),
  };
}

export const regroupingOf = ({ subTrails, replacedSubTrailIds }: RegroupedTrail): Regrouping => ({
  replacedSubTrailIds,
  subTrails: subTrails.map(({ id, title, albums }) => ({
    id,
    title,
    albums: albums.map((album) => ({
      id: album.id,
      title: album.title,
      photoIds: album.photos.map((photo) => photo.id),
    })),
  })),
});
