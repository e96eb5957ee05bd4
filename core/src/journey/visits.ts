// What a run of photos shows: a stop, a walk, or a ride in a car or a train.

import { pairs } from 'd3-array';
import { isLocated, metresBetween } from '../geo/sphere';
import { MINUTE } from '../units';
import { metresAlong } from './digest';
import { isTimeGuessed, type JourneyPhoto } from './photo';
import { runsOf } from './runs';
import { kmPerHour, stopOf, stopsOf, type Stop } from './stops';

export type Visit = Stop<JourneyPhoto> & { kind: 'stop' | 'walk' | 'ride'; name: string | null };

/** From the last position of one halt to the first of the next. */
type Hop = { milliseconds: number; speed: number };

type Way = {
  kind: Visit['kind'];
  /** A longer halt is a stop of its own. */
  longestHalt: number;
  takes: (hop: Hop) => boolean;
  /** Whether these halts are enough to be sure. */
  shownBy: (halts: Visit[], metres: number) => boolean;
};

const FASTEST_WALK = 9;
const MOTORWAY_SPEED = 70;

const ride: Way = {
  kind: 'ride',
  longestHalt: 2 * MINUTE,
  // Either way, there was no time to park and get out.
  takes: ({ milliseconds, speed }) =>
    speed > FASTEST_WALK && milliseconds <= (speed >= MOTORWAY_SPEED ? 30 : 10) * MINUTE,
  shownBy: (halts, metres) =>
    metres >= 1000 &&
    (halts.length > 2 || halts.at(-1)!.first.takenAt - halts[0]!.last.takenAt <= 2 * MINUTE),
};

const walk: Way = {
  kind: 'walk',
  longestHalt: 30 * MINUTE,
  takes: ({ milliseconds, speed }) => speed <= FASTEST_WALK && milliseconds <= 45 * MINUTE,
  shownBy: (halts, metres) => metres >= 500 && photosOf(halts).filter(isLocated).length > 2,
};

const photosOf = (halts: Visit[]) => halts.flatMap((halt) => halt.photos);

/** It has the name of its first named photo. */
function visitOf({ photos, first, last, centre }: Stop<JourneyPhoto>, kind: Visit['kind']): Visit {
  const name = photos.find((photo) => photo.stopName)?.stopName ?? null;
  return { photos, first, last, centre, kind, name };
}

/** Cuts a stop where one name gives way to another for good. Names that alternate share it. */
function byName(stop: Stop<JourneyPhoto>): Visit[] {
  const { photos } = stop;
  const whole = visitOf(stop, 'stop');
  if (whole.name === null) return [whole];
  const lastWith = new Map(photos.map((photo, index) => [photo.stopName, index]));
  let [index, namedUntil] = [-1, -1];
  const startsAnew = ({ stopName }: JourneyPhoto) => {
    index++;
    if (!stopName) return false;
    const follows = namedUntil >= 0 && index > namedUntil;
    namedUntil = Math.max(namedUntil, lastWith.get(stopName)!);
    return follows;
  };
  startsAnew(photos[0]!);
  return runsOf(photos, startsAnew).map((run) => visitOf(stopOf(run.photos), 'stop'));
}

function hopBetween(from: Visit, to: Visit): Hop | null {
  const [start, end] = [from.photos.filter(isLocated).at(-1), to.photos.find(isLocated)];
  if (!start || !end) return null;
  const milliseconds = end.takenAt - start.takenAt;
  return { milliseconds, speed: kmPerHour(metresBetween(start, end), milliseconds) };
}

/** Two people who are apart take turns in a timeline, and seem to dart to and fro. */
function movesAsOne(halts: Visit[]): boolean {
  if (new Set(photosOf(halts).map((photo) => photo.uploaderId)).size === 1) return true;
  const changes = pairs(halts).filter(([a, b]) => a.last.uploaderId !== b.first.uploaderId);
  const centres = halts.map((halt) => halt.centre!);
  const headway = metresBetween(centres[0]!, centres.at(-1)!) / metresAlong(centres);
  return changes.length < halts.length - 1 || (halts.length > 2 && headway > 0.5);
}

/** Makes one visit of each chain of stops that was covered in this way. */
function gather(visits: Visit[], way: Way): Visit[] {
  const isBrief = ({ kind, first, last }: Visit) =>
    kind === 'stop' && last.takenAt - first.takenAt <= way.longestHalt;
  const goesOn = (from: Visit, to: Visit) => {
    const hop = isBrief(from) && isBrief(to) && from.name === to.name && hopBetween(from, to);
    return !!hop && way.takes(hop);
  };
  return runsOf(visits, (visit, chain) => !goesOn(chain.last, visit)).flatMap(
    ({ photos: chain }) => {
      if (chain.length === 1) return chain;
      const photos = photosOf(chain);
      const sure = way.shownBy(chain, metresAlong(photos.filter(isLocated)));
      return sure && (way === walk || movesAsOne(chain))
        ? visitOf(stopOf(photos), way.kind)
        : chain;
    },
  );
}

/** Neighbours with one name are one stop, and a ride goes on after a gap in its photos. */
const belongTogether = (a: Visit, b: Visit) =>
  a.name === b.name &&
  (a.name !== null ||
    (a.kind === 'ride' && b.kind === 'ride' && b.first.takenAt - a.last.takenAt <= 45 * MINUTE));

/** Takes photos in capture order that are all hidden or all shown, and all guessed or all dated. */
export function visitsOf(photos: readonly JourneyPhoto[]): Visit[] {
  const stops = stopsOf(photos).flatMap(byName);
  // Neither a town's centre nor a guessed time gives a speed.
  const exact = photos[0] && !photos[0].placeHidden && !isTimeGuessed(photos[0]);
  const visits = exact ? [ride, walk].reduce(gather, stops) : stops;
  return runsOf(visits, (visit, run) => !belongTogether(run.last, visit)).map(
    ({ photos: parts, first }) => {
      if (parts.length === 1) return first;
      const alike = parts.every(({ kind }) => kind === first.kind);
      return visitOf(stopOf(photosOf(parts)), alike ? first.kind : 'stop');
    },
  );
}
