// Files picked photos: beside the photos that they belong with, and the rest in new albums.

import { foldText } from '../text';
import { HOUR } from '../units';
import { chooseGrouping, groupShots } from './grouping';
import { bucketsOf, cheapest, firstFrom, isFilled, lastOf, type Filled } from './lists';
import { albumsInPlan, refreshedPlan } from './plan';
import { buildPlan, type PlanBuilder } from './planBuilder';
import { countryOf, metresApart, shotsOfTrail, timeBetween, type Shot } from './shots';
import { NEW_TRAIL } from './types';
import type {
  FilingTarget,
  Grouping,
  Plan,
  PlannedAlbum,
  PlannedSubTrail,
  ProposalPhoto,
} from './types';
import { savedAlbumFit } from './savedAlbums';
import { fileUndated } from './undated';
import { STAGE_METRES } from './visits';
import type { Vocabulary } from './vocabulary';

type Options = {
  /** The one that fits, unless given. */
  grouping?: Grouping | null;
  /** A plan that the user has edited. Its photos stay where they are. */
  kept?: Plan | null;
  target?: FilingTarget;
  /** To know a saved album's name for one of ours, like "Monday morning". */
  words?: Vocabulary;
};

/** Ten kilometres between two photos weigh as much as an hour. */
const TIME_PER_METRE = HOUR / 10_000;
const SAME_AREA_METRES = 25_000;

/** The filed photos just before and just after a moment. */
function neighboursOf({ photo }: Shot, filed: Shot[]): Shot[] {
  const next = firstFrom(filed, photo.takenAt, (shot) => shot.photo.takenAt);
  return filed.slice(Math.max(0, next - 1), next + 1);
}

type Fit = ReturnType<typeof savedAlbumFit>;

function closestAlbum(builder: PlanBuilder, shot: Shot, filed: Shot[], fits?: Fit) {
  const closest = cheapest(
    neighboursOf(shot, filed).filter((other) => fits?.(shot, other) ?? true),
    (other) => timeBetween(shot.photo, other.photo) + metresApart(shot, other) * TIME_PER_METRE,
  );
  return closest && builder.albumOf(closest.photo);
}

/** An album with photos from before and after, in the same area, holds those between too. */
function enclosingAlbum(builder: PlanBuilder, group: Filled<Shot>, filed: Shot[]) {
  const [before, after] = neighboursOf(group[0], filed);
  if (!before || !after || after.photo.takenAt < lastOf(group).photo.takenAt) return undefined;
  const album = builder.albumOf(before.photo);
  const inArea = Math.min(metresApart(group[0], before), metresApart(group[0], after));
  return album === builder.albumOf(after.photo) && inArea < SAME_AREA_METRES ? album : undefined;
}

/** An album that was made by hand ahead of its photos, and named after their town. */
function waitingAlbum(builder: PlanBuilder, group: Filled<Shot>, titled: PlannedAlbum[]) {
  const town = group.find((shot) => shot.spot)?.spot?.place?.name;
  if (!town) return undefined;
  return titled.find(
    (album) => !isFilled(builder.photosIn(album)) && foldText(album.title ?? '') === foldText(town),
  );
}

type Setting = { grouping: Grouping; target: FilingTarget; words?: Vocabulary };

function fileDated(builder: PlanBuilder, shots: Shot[], { grouping, target, words }: Setting) {
  const isFiled = (shot: Shot) => builder.albumOf(shot.photo) !== undefined;
  const filed = shots.filter(isFiled);
  const stages = groupShots(shots, grouping);
  const fits = savedAlbumFit(builder, filed, grouping, words);

  // A trail made by hand and still empty takes photos that fit its only sub-trail or album.
  const sole = <T>(layers: T[], groups: unknown[] = []) =>
    filed.length === 0 && layers.length === 1 && groups.length === 1 ? layers[0] : undefined;
  const soleSubTrail = target.mayAdd === 'albums' ? builder.plan[0] : sole(builder.plan, stages);
  const soleAlbum = sole(albumsInPlan(builder.plan), stages.flat());
  const anyAlbum = albumsInPlan(builder.plan)[0];
  const titled = albumsInPlan(builder.plan).filter(({ title }) => title);

  /** The name of a saved sub-trail stays, so a journey that has moved on gets a new one. */
  function sharesStage(shot: Shot, beside: Shot) {
    const parent = builder.parentOf(builder.albumOf(beside.photo));
    const movedOn = shot.day !== beside.day && metresApart(shot, beside) > STAGE_METRES;
    return !parent?.saved || !movedOn || parent.title === countryOf(shot);
  }

  for (const stage of stages) {
    const filedInStage = filed.length > 0 ? stage.flat().filter(isFiled) : [];
    filedInStage.sort((a, b) => a.photo.takenAt - b.photo.takenAt);
    let added: PlannedSubTrail | undefined;
    const parentFor = (shot: Shot) =>
      builder.parentOf(closestAlbum(builder, shot, filedInStage, sharesStage)) ??
      soleSubTrail ??
      (added ??= builder.addSubTrail(shot.photo));

    for (const group of stage) {
      const filedInGroup = group.filter(isFiled);
      const fresh = group.filter((shot) => !isFiled(shot));
      // Beside an album that is there, the later days of a stay get one each.
      const byDay = filedInGroup.length > 0 && grouping !== 'month';
      for (const part of bucketsOf(fresh, (shot) => byDay && shot.day)) {
        let shared = enclosingAlbum(builder, part, filed) ?? waitingAlbum(builder, part, titled);
        for (const shot of part) {
          const album =
            closestAlbum(builder, shot, filedInGroup, fits) ??
            (shared ??= soleAlbum) ??
            (target.mayAdd === 'nothing'
              ? (closestAlbum(builder, shot, filed) ?? anyAlbum)
              : null) ??
            (shared = builder.addAlbum(parentFor(shot), shot.photo));
          builder.put(album, shot.photo);
        }
      }
    }
  }
}

export function arrangePhotos(
  photos: readonly ProposalPhoto[],
  { grouping, kept, target = NEW_TRAIL, words }: Options = {},
): { plan: Plan; grouping: Grouping } {
  const plan = refreshedPlan(kept ?? [], target, new Set(photos.map((photo) => photo.id)));
  const builder = buildPlan(plan, target, photos);
  // The trail's photos outside the target's albums have no say.
  const shots = shotsOfTrail(target.photos.filter(builder.albumOf), photos);
  const chosen = grouping ?? chooseGrouping(shots);
  fileDated(builder, shots, { grouping: chosen, target, words });
  fileUndated(builder, photos, target);
  return { plan, grouping: chosen };
}
