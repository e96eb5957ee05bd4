// A plan while it is being filled: where each photo is so far, and adding layers in time order.

import { albumsInPlan, newPlannedAlbum, newPlannedSubTrail } from './plan';
import { isDated } from './shots';
import type { FilingTarget, Plan, PlannedAlbum, PlannedSubTrail, ProposalPhoto } from './types';

export type PlanBuilder = ReturnType<typeof buildPlan>;

/** Fills `plan` in place. */
export function buildPlan(plan: Plan, target: FilingTarget, photos: readonly ProposalPhoto[]) {
  const albumByPhoto = new Map<string, PlannedAlbum>();
  const contents = new Map<PlannedAlbum, ProposalPhoto[]>();
  const starts = new Map<PlannedAlbum, number>();

  function note(album: PlannedAlbum, photo: ProposalPhoto) {
    albumByPhoto.set(photo.id, album);
    if (!contents.get(album)?.push(photo)) contents.set(album, [photo]);
    if (isDated(photo)) starts.set(album, Math.min(starts.get(album) ?? Infinity, photo.takenAt));
  }

  const albums = albumsInPlan(plan);
  const albumByKey = new Map(albums.map((album) => [album.key, album]));
  const planned = new Map(albums.flatMap((album) => album.photoIds.map((id) => [id, album])));
  for (const photo of target.photos) {
    const album = albumByKey.get(photo.albumId);
    if (album) note(album, photo);
  }
  for (const photo of photos) {
    const album = planned.get(photo.id);
    if (album) note(album, photo);
  }

  const startsAfter = (photo: ProposalPhoto) => (album: PlannedAlbum) =>
    isDated(photo) && (starts.get(album) ?? -Infinity) > photo.takenAt;

  function insert<T>(list: T[], item: T, isLater: (other: T) => boolean): T {
    const index = list.findIndex(isLater);
    list.splice(index < 0 ? list.length : index, 0, item);
    return item;
  }

  return {
    plan,
    albumOf: (photo: ProposalPhoto) => albumByPhoto.get(photo.id),
    photosIn: (album: PlannedAlbum) => contents.get(album) ?? [],
    parentOf: (album?: PlannedAlbum) => album && plan.find(({ albums }) => albums.includes(album)),
    put(album: PlannedAlbum, photo: ProposalPhoto) {
      album.photoIds.push(photo.id);
      note(album, photo);
    },
    addAlbum: (subTrail: PlannedSubTrail, first: ProposalPhoto) =>
      insert(subTrail.albums, newPlannedAlbum(plan, first.id), startsAfter(first)),
    addSubTrail: (first: ProposalPhoto) =>
      insert(plan, newPlannedSubTrail(plan, first.id), ({ albums }) => {
        const dated = albums.filter((album) => starts.has(album));
        const undatedOnly = dated.length === 0 && albums.some((album) => contents.has(album));
        return undatedOnly || (dated.length > 0 && dated.every(startsAfter(first)));
      }),
  };
}
