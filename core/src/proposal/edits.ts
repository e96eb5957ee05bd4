// The changes that a user can make to a plan. Saved layers only ever receive photos and albums.

import { albumsInPlan, newPlannedAlbum, newPlannedSubTrail, withoutEmptyLayers } from './plan';
import type { Plan } from './types';

export type PlanEdit =
  /** An empty title brings the suggested one back. */
  | { type: 'rename'; key: string; title: string }
  /** Without `toKey`, to a new album after the one that they were in. All of them: a merge. */
  | { type: 'movePhotos'; photoIds: string[]; toKey?: string }
  /** Without `toKey`, to a new sub-trail beside the one that they were in. All of them: a merge. */
  | { type: 'moveAlbums'; albumKeys: string[]; toKey?: string }
  /** Takes photos out of the plan, so that they are filed afresh around the rest. */
  | { type: 'unfile'; photoIds: string[] };

function rename(plan: Plan, key: string, title: string) {
  const layer = [...plan, ...albumsInPlan(plan)].find((other) => other.key === key);
  if (layer && !layer.saved) layer.title = title.trim() || null;
}

function unfile(plan: Plan, photoIds: Set<string>) {
  for (const album of albumsInPlan(plan))
    album.photoIds = album.photoIds.filter((id) => !photoIds.has(id));
}

function movePhotos(plan: Plan, photoIds: string[], toKey?: string) {
  const moving = new Set(photoIds);
  const albums = albumsInPlan(plan);
  const found = albums.flatMap((album) => album.photoIds.filter((id) => moving.has(id)));
  const [first] = found;
  if (first === undefined) return;
  const to = toKey ? albums.find(({ key }) => key === toKey) : newPlannedAlbum(plan, first);
  if (!to) return;

  if (!toKey) {
    for (const subTrail of plan) {
      const index = subTrail.albums.findIndex((album) => album.photoIds.includes(first));
      if (index >= 0) subTrail.albums.splice(index + 1, 0, to);
    }
  }
  unfile(plan, moving);
  to.photoIds.push(...found);
}

function moveAlbums(plan: Plan, albumKeys: string[], toKey?: string) {
  const moving = albumsInPlan(plan).filter(({ key, saved }) => !saved && albumKeys.includes(key));
  const [first] = moving;
  if (!first) return;
  const to = toKey ? plan.find(({ key }) => key === toKey) : newPlannedSubTrail(plan, first.key);
  if (!to) return;

  // Keeping the albums in the order that they had across the plan keeps them in time order.
  const gathered = albumsInPlan(plan).filter((a) => moving.includes(a) || to.albums.includes(a));
  const from = plan.findIndex(({ albums }) => albums.includes(first));
  const wasFirst = plan[from]?.albums[0] === first;
  for (const other of plan) other.albums = other.albums.filter((a) => !moving.includes(a));
  to.albums = gathered;
  if (!toKey) plan.splice(wasFirst ? from : from + 1, 0, to);
}

/** An edit that names something no longer in the plan changes nothing. */
export function editPlan(original: Plan, edit: PlanEdit): Plan {
  const plan = original.map((subTrail) => ({
    ...subTrail,
    albums: subTrail.albums.map((album) => ({ ...album, photoIds: [...album.photoIds] })),
  }));
  if (edit.type === 'rename') rename(plan, edit.key, edit.title);
  else if (edit.type === 'movePhotos') movePhotos(plan, edit.photoIds, edit.toKey);
  else if (edit.type === 'unfile') unfile(plan, new Set(edit.photoIds));
  else moveAlbums(plan, edit.albumKeys, edit.toKey);
  return withoutEmptyLayers(plan);
}
