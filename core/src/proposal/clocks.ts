// Cameras that may have been left on home time, and a guess at how far out their clocks are.

import type { CameraClock } from '../api/filing';
import { matchClock, parseClock, type CaptureTime } from '../capture';
import { isLocated } from '../geo/sphere';
import { HOUR, MINUTE } from '../units';
import { bucketsOf, cheapest, firstFrom, type Filled } from './lists';
import { byCaptureTime, isDated } from './shots';
import type { ProposalPhoto } from './types';

type Timed = { takenAt: number; utcOffsetMinutes?: number };

/** Every difference between two zones, to the half hour. */
const SHIFTS = Array.from({ length: 97 }, (_, index) => ((index - 48) * HOUR) / 2);
const TOGETHER = 10 * MINUTE;
/** A guess needs this many occasions on which both cameras were out, and this lead over the next. */
const FEWEST_OCCASIONS = 3;
const CLEAR_LEAD = 1.3;

/** What to add to a camera's times, and the two photos that are then closest. */
export type ClockGuess<Photo> = { shift: number; photo: Photo; reference: Photo };

/** Tries shifts on photos against references, both in capture order. */
function shiftsOf<Photo extends Timed>(photos: readonly Photo[], references: readonly Photo[]) {
  function pairOf(photo: Photo, shift: number) {
    const at = photo.takenAt + shift;
    const next = firstFrom(references, at, ({ takenAt }) => takenAt);
    const gapTo = ({ takenAt }: Photo) => Math.abs(takenAt - at);
    const reference = cheapest(references.slice(Math.max(0, next - 1), next + 1), gapTo);
    return reference && gapTo(reference) <= TOGETHER
      ? [{ photo, reference, gap: gapTo(reference) }]
      : [];
  }

  // A burst counts once, or one chance meeting would outweigh a week.
  const occasions = bucketsOf(photos, ({ takenAt }) => Math.floor(takenAt / TOGETHER));
  const scoreOf = (shift: number) =>
    occasions.filter(([photo]) => pairOf(photo, shift).length > 0).length;

  function guessWith(shift: number): ClockGuess<Photo> | null {
    const pairs = photos.flatMap((photo) => pairOf(photo, shift));
    const closest = cheapest(pairs, ({ gap }) => gap);
    return closest ? { shift, photo: closest.photo, reference: closest.reference } : null;
  }

  /** People use both cameras at the same sights, so the right shift brings the most photos together. */
  function clearest(): ClockGuess<Photo> | null {
    const scored = SHIFTS.map((shift) => ({ shift, score: scoreOf(shift) }));
    const best = cheapest(scored, ({ score }) => -score);
    if (!best || best.score < Math.max(FEWEST_OCCASIONS, occasions.length / 3)) return null;
    const rivals = scored.filter(({ shift }) => Math.abs(shift - best.shift) >= HOUR);
    const isClear = rivals.every(({ score }) => score * CLEAR_LEAD + 1 < best.score);
    return isClear ? guessWith(best.shift) : null;
  }

  return { scoreOf, guessWith, clearest };
}

/**
 * Judges zone by zone, since a camera that is right where a trip begins is often left on that time.
 * Both lists are in capture order. Null when no shift stands out.
 */
export function guessClock<Photo extends Timed>(
  photos: readonly Photo[],
  references: readonly Photo[],
): ClockGuess<Photo> | null {
  const zones = bucketsOf(photos, (photo) => photo.utcOffsetMinutes).map((inZone) => {
    const shifts = shiftsOf(inZone, references);
    return { shifts, offset: (inZone[0].utcOffsetMinutes ?? 0) * MINUTE, guess: shifts.clearest() };
  });
  const judged = zones.flatMap(({ guess, offset }) =>
    guess ? { guess, aheadOfUtc: offset - guess.shift } : [],
  );
  const right = judged.find(({ guess }) => guess.shift === 0);
  const wrong = judged.find(({ guess }) => guess.shift !== 0);
  // One match serves a whole camera, so it must not spoil a zone in which the clock was right.
  const spoils = judged.some(
    ({ guess, aheadOfUtc }) => guess.shift === 0 && aheadOfUtc !== wrong?.aheadOfUtc,
  );
  if (!right || (wrong && !spoils)) return wrong?.guess ?? null;
  if (judged.some(({ aheadOfUtc }) => aheadOfUtc !== right.aheadOfUtc)) return right.guess;

  // A few photos are enough to show that it stayed on the time that was right before.
  for (const { shifts, offset } of zones) {
    const shift = offset - right.aheadOfUtc;
    if (shifts.scoreOf(shift) > shifts.scoreOf(0) + 1) return shifts.guessWith(shift);
  }
  return right.guess;
}

export type DoubtedCamera = {
  camera: string;
  photos: Filled<ProposalPhoto>;
  /** Photos whose time can be trusted, in capture order. */
  references: ProposalPhoto[];
  guess: ClockGuess<ProposalPhoto> | null;
};

/** The two photos were taken minutes apart, and a camera on another zone's time is not minutes out. */
const exact = ({ shift, photo, reference }: ClockGuess<ProposalPhoto>) => ({
  shift,
  photo,
  reference: { ...reference, takenAt: photo.takenAt + shift },
});

const knowsZone = (photo: ProposalPhoto) =>
  isLocated(photo) || typeof photo.offsetMinutes === 'number';

/**
 * Picked cameras that never record a zone or a position, when there are photos to check them against
 * and those do not bear them out. `filed` are the photos that the trail has already.
 */
export function doubtedCameras(
  picked: readonly ProposalPhoto[],
  filed: readonly ProposalPhoto[] = [],
): DoubtedCamera[] {
  const cameras = bucketsOf(picked.filter(isDated).sort(byCaptureTime), ({ camera }) => camera);
  const zoned = cameras.filter((photos) => photos.some(knowsZone));
  const references = [...zoned.flat(), ...filed.filter(isDated).filter(isLocated)];
  if (references.length === 0) return [];
  references.sort(byCaptureTime);

  return cameras.flatMap((photos) => {
    const [{ camera, timeSource }] = photos;
    if (!camera || timeSource === 'manual' || zoned.includes(photos)) return [];
    const guess = guessClock(photos, references);
    return guess?.shift === 0 ? [] : { camera, photos, references, guess: guess && exact(guess) };
  });
}

/** The clock of the camera that took `photo`, given that `reference` was taken at the same moment. */
export function clockFrom(photo: ProposalPhoto, reference: CaptureTime): CameraClock | null {
  const clock = parseClock(photo.localTime);
  return photo.camera && clock !== null
    ? { camera: photo.camera, ...matchClock(clock, reference) }
    : null;
}
