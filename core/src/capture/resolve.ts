// Decides the instant of each photo in a trail, and the offset that it is shown in.

import type { TimeSource } from '../api/models';
import { isTimeGuessed } from '../journey/photo';
import { DAY, HOUR, MINUTE } from '../units';
import { zoneRules, type ZoneRules } from './clock';
import { readingOf, type Capture } from './clockReading';

/** The furthest that a neighbour can be and still lend its offset. */
export const NEIGHBOUR_REACH = 2 * DAY;
const HOME_TIME_REACH = HOUR;
const HOME_TIME_MINUTES = 120;

export type CaptureTime = { takenAt: number; utcOffsetMinutes: number; timeSource: TimeSource };

/**
 * How a photo depends on its neighbours and they on it; null where it does not. Clock offsets pass
 * between photos near by clock reading, and the zone to show between photos near by instant.
 * What a photo lends never depends on what it borrows, so a change reaches only its neighbours.
 */
export type TimeLinks = {
  lendsClockAt: number | null;
  borrowsClockAt: number | null;
  lendsZoneAt: number | null;
  borrowsZoneAt: number | null;
};

export type ResolvedTime = CaptureTime & { links: TimeLinks };

/** A photo's time as it would be with no neighbours. */
type Alone = ResolvedTime & { clockOffset: number; hasClock: boolean };
type Loan = { at: number; offset: number };

const isOnHomeTime = (tag: number, local: number) => Math.abs(tag - local) >= HOME_TIME_MINUTES;

function resolveAlone(capture: Capture, zones: ZoneRules): Alone {
  const { reading, timeSource } = readingOf(capture);
  const { positionZone } = capture;
  const { chosenZone } = reading;
  // A ship keeps the time of its ports, not that of its longitude.
  const ownZone = chosenZone ?? (positionZone?.onLand ? positionZone.zone : undefined);
  const zone = ownZone ?? reading.matchedZone ?? capture.deviceZone ?? 'UTC';

  const hasClock = 'clock' in reading;
  const tag = hasClock && !chosenZone ? reading.offsetMinutes : null;
  const clockOffset = hasClock
    ? (tag ?? zones.atClock(zone, reading.clock))
    : zones.atInstant(zone, reading.instant);
  const takenAt = hasClock ? reading.clock - clockOffset * MINUTE : reading.instant;
  const clock = takenAt + clockOffset * MINUTE;

  const local = tag !== null && positionZone ? zones.atInstant(zone, takenAt) : clockOffset;
  const knowsOffset = tag !== null || ownZone !== undefined;
  const trusted = !isTimeGuessed({ timeSource });
  return {
    takenAt,
    utcOffsetMinutes:
      isOnHomeTime(clockOffset, local) && positionZone?.onLand ? local : clockOffset,
    timeSource,
    clockOffset,
    hasClock,
    links: {
      lendsClockAt: knowsOffset && trusted ? clock : null,
      borrowsClockAt: knowsOffset ? null : clock,
      lendsZoneAt: positionZone?.onLand && trusted ? takenAt : null,
      borrowsZoneAt: ownZone === undefined && (tag !== null || !hasClock) ? takenAt : null,
    },
  };
}

/** Finds the offset of the nearest lender within reach. Ties go to the earlier one. */
function lenders(all: { at: number | null; offset: number }[]) {
  const loans = all
    .filter((loan): loan is Loan => loan.at !== null)
    // Of two equal clock readings, the one further east happened first.
    .sort((a, b) => a.at - b.at || b.offset - a.offset)
    .filter((loan, index, sorted) => loan.at !== sorted[index - 1]?.at);

  return (at: number | null, reach: number): number | undefined => {
    if (at === null) return undefined;
    let [low, high] = [0, loans.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((loans[middle]?.at ?? Infinity) < at) low = middle + 1;
      else high = middle;
    }
    const distance = (loan?: Loan) => Math.abs((loan?.at ?? Infinity) - at);
    const [before, after] = [loans[low - 1], loans[low]];
    const nearest = distance(before) <= distance(after) ? before : after;
    return distance(nearest) <= reach ? nearest?.offset : undefined;
  };
}

/** Gives each photo back with its time. The order of `photos` changes no result. */
export function resolveTimes<T extends Capture>(photos: readonly T[]): (T & ResolvedTime)[] {
  const zones = zoneRules();
  const entries = photos.map((photo) => ({ photo, own: resolveAlone(photo, zones) }));
  const clockOffsetNear = lenders(
    entries.map(({ own }) => ({ at: own.links.lendsClockAt, offset: own.clockOffset })),
  );
  const zoneOffsetNear = lenders(
    entries.map(({ own }) => ({ at: own.links.lendsZoneAt, offset: own.utcOffsetMinutes })),
  );

  return entries.map(({ photo, own }) => {
    const { links, timeSource, clockOffset } = own;
    let { takenAt, utcOffsetMinutes } = own;
    const borrowed = clockOffsetNear(links.borrowsClockAt, NEIGHBOUR_REACH);
    if (!own.hasClock) {
      const local = zoneOffsetNear(links.borrowsZoneAt, NEIGHBOUR_REACH);
      utcOffsetMinutes = local ?? borrowed ?? utcOffsetMinutes;
    } else if (borrowed !== undefined) {
      takenAt += (clockOffset - borrowed) * MINUTE;
      utcOffsetMinutes = borrowed;
    } else {
      const local = zoneOffsetNear(links.borrowsZoneAt, HOME_TIME_REACH);
      if (local !== undefined && isOnHomeTime(clockOffset, local)) utcOffsetMinutes = local;
    }
    return Object.assign({}, photo, { takenAt, utcOffsetMinutes, timeSource, links });
  });
}
