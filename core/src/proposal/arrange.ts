// Files picked photos: beside the photos that they belong with, and the rest in new albums.

import { foldText } from '../text';
import { HOUR } from '../units';
import { chooseGrouping, groupShots } from './grouping';
import { cheapest, firstFrom, isFilled, lastOf, type Filled } from './lists';
import { albumsInPlan, refreshedPlan } from './plan';
import { shelvesOf, type Shelves } from './shelves';
import { metresApart, shotsOf, timeBetween, type Shot } from './shots';
import { NEW_TRAIL } from './types';
import type {
  FilingTarget,
  Grouping,
  Plan,
  PlannedAlbum,
  PlannedSubTrail,
  ProposalPhoto,
} from './types';
import { fileUndated } from './undated';

type Options = {
  /** The one that fits, unless given. */
  grouping?: Grouping | null;
  /** A plan that the user has edited. Its photos stay where they are. */
  kept?: Plan | null;
  target?: FilingTarget;
};

/** Ten kilometres between two photos weigh as much as an hour. */
const TIME_PER_METRE = HOUR / 10_000;
const SAME_AREA_METRES = 25_000;

/** The filed photos just before and just after a moment. */
function neighboursOf({ photo }: Shot, filed: Shot[]): Shot[] {
  const next = firstFrom(filed, photo.takenAt, (shot) => shot.photo.takenAt);
  return filed.slice(Math.max(0, next - 1), next + 1);
}

function closestAlbum(shelves: Shelves, shot: Shot, filed: Shot[]) {
  const closest = cheapest(
    neighboursOf(shot, filed),
    (other) => timeBetween(shot.photo, other.photo) + metresApart(shot, other) * TIME_PER_METRE,
  );
  return closest && shelves.albumOf(closest.photo);
}

/** An album with photos from before and after, in the same area, holds those between too. */
function enclosingAlbum(shelves: Shelves, group: Filled<Shot>, filed: Shot[]) {
  const [before, after] = neighboursOf(group[0], filed);
  if (!before || !after || after.photo.takenAt < lastOf(group).photo.takenAt) return undefined;
  const album = shelves.albumOf(before.photo);
  const inArea = Math.min(metresApart(group[0], before), metresApart(group[0], after));
  return album === shelves.albumOf(after.photo) && inArea < SAME_AREA_METRES ? album : undefined;
}

/** An album that was made by hand ahead of its photos, and named after their town. */
function waitingAlbum(shelves: Shelves, group: Filled<Shot>, titled: PlannedAlbum[]) {
  const town = group.find((shot) => shot.spot)?.spot?.place?.name;
  if (!town) return undefined;
  return titled.find(
    (album) => !isFilled(shelves.photosIn(album)) && foldText(album.title ?? '') === foldText(town),
  );
}

function fileDated(shelves: Shelves, shots: Shot[], grouping: Grouping, target: FilingTarget) {
  const isFiled = (shot: Shot) => shelves.albumOf(shot.photo) !== undefined;
  const filed = shots.filter(isFiled);
  const stages = groupShots(shots, grouping);

  // A trail made by hand and still empty takes photos that fit its only sub-trail or album.
  const sole = <T>(layers: T[], groups: unknown[] = []) =>
    filed.length === 0 && layers.length === 1 && groups.length === 1 ? layers[0] : undefined;
  const soleSubTrail = target.mayAdd === 'albums' ? shelves.plan[0] : sole(shelves.plan, stages);
  const soleAlbum = sole(albumsInPlan(shelves.plan), stages.flat());
  const anyAlbum = albumsInPlan(shelves.plan)[0];
  const titled = albumsInPlan(shelves.plan).filter(({ title }) => title);

  for (const stage of stages) {
    const filedInStage = filed.length > 0 ? stage.flat().filter(isFiled) : [];
    filedInStage.sort((a, b) => a.photo.takenAt - b.photo.takenAt);
    let added: PlannedSubTrail | undefined;
    const parentFor = (shot: Shot) =>
      shelves.parentOf(closestAlbum(shelves, shot, filedInStage)) ??
      soleSubTrail ??
      (added ??= shelves.addSubTrail(shot.photo));

    for (const group of stage) {
      const filedInGroup = group.filter(isFiled);
      let shared = enclosingAlbum(shelves, group, filed) ?? waitingAlbum(shelves, group, titled);
      for (const shot of group.filter((other) => !isFiled(other))) {
        const album =
          closestAlbum(shelves, shot, filedInGroup) ??
          (shared ??= soleAlbum) ??
          (target.mayAdd === 'nothing' ? (closestAlbum(shelves, shot, filed) ?? anyAlbum) : null) ??
          (shared = shelves.addAlbum(parentFor(shot), shot.photo));
        shelves.put(album, shot.photo);
      }
    }
  }
}

export function arrangePhotos(
  photos: readonly ProposalPhoto[],
  { grouping, kept, target = NEW_TRAIL }: Options = {},
): { plan: Plan; grouping: Grouping } {
  const plan = refreshedPlan(kept ?? [], target, new Set(photos.map((photo) => photo.id)));
  const shelves = shelvesOf(plan, target, photos);
  // The trail's photos outside the target's albums have no say.
  const shots = shotsOf([...target.photos.filter(shelves.albumOf), ...photos]);
  const chosen = grouping ?? chooseGrouping(shots);
  fileDated(shelves, shots, chosen, target);
  fileUndated(shelves, photos, target);
  return { plan, grouping: chosen };
}
