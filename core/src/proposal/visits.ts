// Grouping by place: a visit to a town is an album, and a stage of the journey is a sub-trail.

import { bucketsOf, cheapest, lastOf, type Filled } from './lists';
import { byCaptureTime, daysIn, metresApart, timeBetween, townOf, type Shot } from './shots';

export type Visit = Filled<Shot>;

/** Fewer photos than this were taken in passing, when the rest of the day has many more. */
const VISIT_PHOTOS = 3;
const CROWDED_DAY_TOWNS = 4;
/** A stay with this many photos a day gets an album for each day. */
const PHOTOS_PER_FULL_DAY = 8;
/** A longer pause ends a stage of a journey. */
const PAUSE_DAYS = 3;
const STAGE_VISITS = 4;
const STAGE_METRES = 200_000;

/** A photo from the train window or from a suburb joins the visit closest to it in time. */
function visitsOfDay(shots: Shot[]): Visit[] {
  const visits = bucketsOf(shots, townOf);
  const crowded = visits.length > CROWDED_DAY_TOWNS;
  for (const guest of [...visits].sort((a, b) => a.length - b.length)) {
    if (guest.length >= VISIT_PHOTOS) continue;
    const host = cheapest(visits, (other) => {
      const lone = guest.length === 1 && metresApart(guest[0], other[0]) < STAGE_METRES;
      const minor = crowded || lone || other.length >= guest.length * 3;
      if (other === guest || !minor) return Infinity;
      return Math.min(
        ...[other[0], lastOf(other)].map((s) => timeBetween(s.photo, guest[0].photo)),
      );
    });
    if (!host) continue;
    host.push(...guest);
    visits.splice(visits.indexOf(guest), 1);
  }
  return visits;
}

/** Days in the same town are one visit, also around a day trip, until the journey moves on. */
export function visitsOf(shots: Shot[]): Visit[] {
  const visits: Visit[] = [];
  let previousDay = -Infinity;
  for (const day of bucketsOf(shots, (shot) => shot.day)) {
    const since = Math.min(previousDay, day[0].day - 2);
    const recent = visits.filter((visit) => lastOf(visit).day >= since);
    for (const visit of visitsOfDay(day)) {
      const stay = recent.find((other) => townOf(other[0]) === townOf(visit[0]));
      if (stay) stay.push(...visit);
      else visits.push(visit);
    }
    previousDay = day[0].day;
  }
  return visits.map((visit) => visit.sort((a, b) => byCaptureTime(a.photo, b.photo)));
}

/** How clearly the journey moves on between two visits. From 1, they are different stages. */
function breakBetween(before: Visit, after: Visit): number {
  const days = after[0].day - lastOf(before).day;
  if (days > PAUSE_DAYS) return Number.MAX_SAFE_INTEGER;
  const distance = metresApart(lastOf(before), after[0]) / STAGE_METRES;
  return days > 0 ? distance + 0.05 : distance / 2;
}

/** Cuts at the clearest break until the stages are short, and spares a lone short visit. */
function stagesOf(visits: Visit[]): Visit[][] {
  const standsAlone = (side: Visit[]) => side.length > 1 || daysIn(side[0] ?? []) > 1;
  const cuts = visits.slice(1).map((after, index) => {
    const sides = [visits.slice(0, index + 1), visits.slice(index + 1)];
    const strength = breakBetween(visits[index] ?? after, after);
    const balance = Math.min(index + 1, visits.length - index - 1) / visits.length;
    return { sides, balance, strength: sides.every(standsAlone) ? strength : strength / 8 };
  });
  const needed = visits.length > STAGE_VISITS ? cuts : cuts.filter((cut) => cut.strength >= 1);
  const cut = cheapest(needed, ({ strength, balance }) => -(strength + 0.01) * Math.sqrt(balance));
  return cut ? cut.sides.flatMap(stagesOf) : [visits];
}

function albumsOf(visit: Visit): Visit[] {
  const days = bucketsOf(visit, (shot) => shot.day);
  return visit.length >= days.length * PHOTOS_PER_FULL_DAY ? days : [visit];
}

export function groupByPlace(shots: Shot[]): Visit[][] {
  return stagesOf(visitsOf(shots)).map((stage) =>
    stage.flatMap(albumsOf).sort((a, b) => byCaptureTime(a[0].photo, b[0].photo)),
  );
}
