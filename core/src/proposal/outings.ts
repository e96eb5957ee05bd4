// Divides one day into visits: a walk is one, whichever villages it passes, and a drive is none.

import { isLocated, metresBetween, type LatLng } from '../geo/sphere';
import { runsOf } from '../journey/runs';
import { HOUR, MINUTE } from '../units';
import { bucketsOf, cheapest, commonest, isFilled, lastOf, type Filled } from './lists';
import { byShotTime, metresApart, timeBetween, townOf, type Shot } from './shots';

export type Visit = Filled<Shot>;

/** Fewer photos than this were taken in passing, when the rest of the day has many more. */
const VISIT_PHOTOS = 3;
/** So were those of a shorter halt. */
const VISIT_TIME = 5 * MINUTE;
/** A day with more visits is a drive or a round, and its smaller ones join the others. */
const VISITS_PER_DAY = 3;
const FULL_VISIT_PHOTOS = 20;
const SAME_DRIVE_METRES = 200_000;
const WALK = { metresPerHour: 7000, longestGap: 2 * HOUR, longestMetres: 6000, anyPace: 1000 };

const positionOf = ({ photo, spot }: Shot): LatLng | null => (isLocated(photo) ? photo : spot);

function isOnFoot(from: Shot, to: Shot): boolean {
  const [a, b] = [positionOf(from), positionOf(to)];
  const gap = timeBetween(from.photo, to.photo);
  if (!a || !b || gap > WALK.longestGap) return false;
  const reach = Math.min(WALK.longestMetres, (WALK.metresPerHour * gap) / HOUR);
  return metresBetween(a, b) <= Math.max(WALK.anyPace, reach);
}

/** The town that most of a visit was spent in. */
export const mainTownOf = (shots: Shot[]) => commonest(shots, townOf);

function timeApart(shot: Shot, visit: Visit): number {
  const [at, from, to] = [shot, visit[0], lastOf(visit)].map(({ photo }) => photo.takenAt);
  return Math.max(0, from! - at!, at! - to!);
}

/** A photo from the train window or from a suburb joins the visit closest to it in time. */
export function visitsOfDay(shots: Filled<Shot>): Visit[] {
  const stopped = shots.filter((shot) => !shot.passing);
  if (!isFilled(stopped)) return [shots];
  const walks = runsOf(stopped, (shot, walk) => !isOnFoot(walk.last, shot));
  const visits = bucketsOf(walks, ({ photos }) => mainTownOf(photos)).map(
    (inTown) => inTown.flatMap(({ photos }) => photos) as Visit,
  );

  for (const guest of [...visits].sort((a, b) => a.length - b.length)) {
    const crowded = visits.length > VISITS_PER_DAY && guest.length < FULL_VISIT_PHOTOS;
    const brief =
      guest.length < VISIT_PHOTOS || timeBetween(guest[0].photo, lastOf(guest).photo) < VISIT_TIME;
    if (!crowded && !brief) continue;
    const host = cheapest(visits, (other) => {
      const lone = guest.length === 1 && metresApart(guest[0], other[0]) < SAME_DRIVE_METRES;
      const minor = crowded || lone || other.length >= guest.length * 3;
      if (other === guest || !minor) return Infinity;
      return Math.min(timeApart(guest[0], other), timeApart(lastOf(guest), other));
    });
    if (!host) continue;
    host.push(...guest);
    host.sort(byShotTime);
    visits.splice(visits.indexOf(guest), 1);
  }

  const passing = shots.filter((shot) => shot.passing);
  const hosts = passing.map((shot) => cheapest(visits, (visit) => timeApart(shot, visit)));
  passing.forEach((shot, index) => hosts[index]?.push(shot));
  return visits.map((visit) => visit.sort(byShotTime)).sort((a, b) => byShotTime(a[0], b[0]));
}
