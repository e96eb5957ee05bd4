// A phone that has just landed can stamp a photo with the last position that it knew: a stale fix.

import { group } from 'd3-array';
import { metresBetween, type LatLng } from '../geo/sphere';
import { HOUR, MINUTE } from '../units';

/** A position as one person's camera recorded it. */
export type Fix = LatLng & {
  camera: string | null;
  /** The camera's clock, less its offset tag if it has one. */
  cameraAt: number;
  tagged: boolean;
  /** The instant that the clock stands for: by its tag, or else in the zone at the position. */
  takenAt: number;
  gpsAt: number | null;
};

/** No nearer photo can contradict a position. */
export const STALE_METRES = 50_000;
const TOP_METRES_PER_HOUR = 1_200_000;
const WITNESS_REACH = 30 * MINUTE;
const VOTER_REACH = 3 * HOUR;
const VOTERS_EACH_WAY = 12;
/** A stamp this close to the photo's own time belongs to a fresh fix. */
const FRESH = 5 * MINUTE;

/** No fix further off than this on the camera's clock has a say in a verdict. */
export const STALE_REACH = VOTER_REACH + 2 * WITNESS_REACH;

function isTooFar(a: LatLng, b: LatLng, time: number): boolean {
  const metres = metresBetween(a, b);
  return metres > STALE_METRES && metres > (Math.abs(time) / HOUR) * TOP_METRES_PER_HOUR;
}

const gap = (a: Fix, b: Fix) => Math.abs(a.cameraAt - b.cameraAt);
const clash = (a: Fix, b: Fix) => isTooFar(a, b, gap(a, b));
const isFresh = ({ gpsAt, takenAt }: Fix) => gpsAt !== null && Math.abs(takenAt - gpsAt) <= FRESH;
/** To about a metre. */
const spotOf = ({ lat, lng }: LatLng) => Math.round(lat * 1e5) * 1e8 + Math.round(lng * 1e5);

/** Each fix with the photos that contradict it: those just across the jumps before and after it. */
function disputes(fixes: Fix[]): [suspect: number, witness: number][] {
  const found: [number, number][] = [];
  for (let after = 1; after < fixes.length; after++) {
    if (!clash(fixes[after - 1]!, fixes[after]!)) continue;
    for (const [witness, step] of [
      [after - 1, 1],
      [after, -1],
    ] as const) {
      const contradicts = (fix?: Fix) =>
        !!fix && gap(fix, fixes[witness]!) <= WITNESS_REACH && clash(fix, fixes[witness]!);
      for (let at = witness + step; contradicts(fixes[at]); at += step) {
        found.push([at, witness]);
        if (fixes[at + step] && clash(fixes[at]!, fixes[at + step]!)) break;
      }
    }
  }
  return found;
}

/** Its stamp is old enough for the camera to have travelled from there to the witness. */
function hasOldStamp(suspect: Fix, witness: Fix): boolean {
  if (suspect.gpsAt === null || isFresh(suspect)) return false;
  const age = (witness.gpsAt ?? witness.takenAt) - suspect.gpsAt;
  return age > WITNESS_REACH && !isTooFar(suspect, witness, age);
}

/**
 * A photo sides with whichever of the two it could have been taken with. A repeat of either's exact
 * position is the same fix again and has no vote, unless the camera came back to the witness.
 */
function isOutvoted(fixes: Fix[], at: number, witnessAt: number, stale: Set<Fix>): boolean {
  const [suspect, witness] = [fixes[at]!, fixes[witnessAt]!];
  // A clock without a tag may just have been set to another zone.
  if (stale.has(witness) || (!suspect.tagged && isFresh(suspect))) return false;
  const [against, behind] = [new Set<number>(), new Set<number>()];
  const [first, last] = [Math.min(at, witnessAt), Math.max(at, witnessAt)];
  for (let index = first - VOTERS_EACH_WAY; index <= last + VOTERS_EACH_WAY; index++) {
    // Only those next to either of the two vote.
    if (index > first + VOTERS_EACH_WAY) index = Math.max(index, last - VOTERS_EACH_WAY);
    const voter = fixes[index];
    if (!voter || stale.has(voter) || gap(voter, suspect) > VOTER_REACH) continue;
    const opposes = clash(voter, suspect);
    const supports = clash(voter, witness);
    const beyond = (index - at) * (witnessAt - at) < 0;
    if (opposes && !supports && (beyond || spotOf(voter) !== spotOf(witness)))
      against.add(spotOf(voter));
    if (supports && !opposes && spotOf(voter) !== spotOf(suspect)) behind.add(spotOf(voter));
  }
  // Two phones of one model, or a day lived twice over the date line, have many on both sides.
  return against.size > 2 * behind.size;
}

/** The stale ones among one person's fixes. Their order changes no result. */
export function staleFixes<F extends Fix>(all: readonly F[]): Set<F> {
  const found = new Set<F>();
  // Clocks with a tag and without one cannot be compared.
  for (const fixes of group(all, ({ camera, tagged }) => `${tagged} ${camera ?? ''}`).values()) {
    fixes.sort(
      (a, b) =>
        a.cameraAt - b.cameraAt ||
        a.lat - b.lat ||
        a.lng - b.lng ||
        (a.gpsAt ?? 0) - (b.gpsAt ?? 0),
    );
    const disputed = disputes(fixes);
    const byStamp = new Set<Fix>();
    for (const [at, witness] of disputed)
      if (hasOldStamp(fixes[at]!, fixes[witness]!)) byStamp.add(fixes[at]!);
    for (const [at, witness] of disputed)
      if (byStamp.has(fixes[at]!) || isOutvoted(fixes, at, witness, byStamp)) found.add(fixes[at]!);
  }
  return found;
}
