// Building blocks of a plan, and bringing a stored one up to date.

import type { FilingTarget, Plan, PlannedAlbum, PlannedSubTrail } from './types';

export const albumsInPlan = (plan: Plan) => plan.flatMap((subTrail) => subTrail.albums);

/** A key named after a photo stays the same when the plan is made again with more photos. */
function unusedKey(plan: Plan, wanted: string): string {
  const taken = (key: string) =>
    plan.some((subTrail) => subTrail.key === key || subTrail.albums.some((a) => a.key === key));
  let key = wanted;
  for (let count = 2; taken(key); count += 1) key = `${wanted}:${count}`;
  return key;
}

export function newPlannedAlbum(plan: Plan, photoId: string): PlannedAlbum {
  return { key: unusedKey(plan, `album:${photoId}`), saved: false, title: null, photoIds: [] };
}

export function newPlannedSubTrail(plan: Plan, photoId: string): PlannedSubTrail {
  return { key: unusedKey(plan, `stage:${photoId}`), saved: false, title: null, albums: [] };
}

/** Nothing new is created empty. */
export function withoutEmptyLayers(plan: Plan): Plan {
  return plan
    .map((subTrail) => ({
      ...subTrail,
      albums: subTrail.albums.filter((album) => album.saved || album.photoIds.length > 0),
    }))
    .filter((subTrail) => subTrail.saved || subTrail.albums.length > 0);
}

/** The saved layers as they are now, with each kept new one behind the layer that it followed. */
export function weave<Layer extends { key: string; saved: boolean }>(
  saved: Layer[],
  kept: Layer[],
) {
  const woven = [...saved];
  let position = 0;
  for (const layer of kept) {
    if (!layer.saved) woven.splice(position, 0, layer);
    position = woven.findIndex(({ key }) => key === layer.key) + 1 || position;
  }
  return woven;
}

/**
 * A fresh copy of what was kept, less the photos and the saved layers that are gone since.
 * Photos that lose their album are filed again.
 */
export function refreshedPlan(kept: Plan, target: FilingTarget, photoIds: Set<string>): Plan {
  const remaining = (album?: PlannedAlbum) =>
    album?.photoIds.filter((id) => photoIds.has(id)) ?? [];
  const copyOf = (albums: PlannedAlbum[] = []) =>
    albums.map((album) => ({ ...album, photoIds: remaining(album) }));
  const keptAlbums = new Map(albumsInPlan(kept).map((album) => [album.key, album]));

  const saved = target.subTrails.map(({ id, title, albums }) => ({
    key: id,
    saved: true,
    title,
    albums: weave<PlannedAlbum>(
      albums.map((album) => ({
        key: album.id,
        saved: true,
        title: album.title,
        photoIds: remaining(keptAlbums.get(album.id)),
      })),
      target.mayAdd === 'nothing' ? [] : copyOf(kept.find(({ key }) => key === id)?.albums),
    ),
  }));
  const added = target.mayAdd === 'subTrails' ? kept : [];
  return withoutEmptyLayers(
    weave<PlannedSubTrail>(
      saved,
      added.map((subTrail) => ({ ...subTrail, albums: copyOf(subTrail.albums) })),
    ),
  );
}
