// Decides which photos are hidden for the sake of a home.
//
// Whether one person's photo is hidden never depends on the true position of another's hidden one,
// or anyone could find a home by trying positions. So a home hides a spot of its resident's photos,
// but the whole town of everyone else's: the town is shown anyway.

import type { Visibility } from '../api/models';
import { frequentSpots, spotAround, type Sighting } from './spots';

/**
 * `hidden` and `shown` are the uploader's choices. An `auto` photo is shown until it becomes
 * `shared`, at a spot where several people's days add up, or `home`, by any other rule here.
 */
export type PlacePrivacy = 'auto' | 'home' | 'shared' | 'hidden' | 'shown';

export const hidesPlace = (privacy: PlacePrivacy): boolean =>
  privacy !== 'auto' && privacy !== 'shown';

/** Whether people whom the owner never chose can see the trail. Homes are hidden only then. */
export const isOpenToStrangers = (trail: { visibility: Visibility }): boolean =>
  trail.visibility === 'public';

/** Photos in one trail. A position belongs to the person who gave it, whoever's photo it is on. */
export type Placed = Sighting & { placerId: string; placePrivacy: PlacePrivacy };

/** What a spot is to one person. `declined`: they said that it is not their home. */
export type Standing = 'frequent' | 'home' | 'declined';

export type HomeFacts = {
  standingOf: (placed: Placed) => Standing | undefined;
  /** The homes at which the trail holds a hidden photo. */
  homes: { userId: string; isInTown: (cell: number) => boolean }[];
};

export const placedKey = (placerId: string, cell: number): string => `${placerId} ${cell}`;

const keysOf = (list: readonly Placed[]) =>
  new Set(list.map(({ placerId, cell }) => placedKey(placerId, cell)));

/** What each of an open trail's `auto` photos must become, by `placedKey`. The rest stay shown. */
export function placesToHide(all: readonly Placed[], { standingOf, homes }: HomeFacts) {
  const verdicts = new Map<string, 'home' | 'shared'>();
  let open = all.filter(({ placePrivacy }) => placePrivacy === 'auto');
  function hide(as: 'home' | 'shared', applies: (placed: Placed) => boolean) {
    for (const placed of open.filter(applies))
      verdicts.set(placedKey(placed.placerId, placed.cell), as);
    open = open.filter(({ placerId, cell }) => !verdicts.has(placedKey(placerId, cell)));
  }
  const isUndeclined = (placed: Placed) => standingOf(placed) !== 'declined';

  const shared = keysOf(all.filter(({ placePrivacy }) => placePrivacy === 'shared'));
  const returnsToShared = ({ placerId, cell }: Placed) =>
    shared.size > 0 && spotAround(cell).some((near) => shared.has(placedKey(placerId, near)));
  hide(
    'home',
    (placed) => isUndeclined(placed) && (!!standingOf(placed) || returnsToShared(placed)),
  );

  if (homes.length > 0) {
    const shown = keysOf([...open, ...all.filter(({ placePrivacy }) => placePrivacy === 'shown')]);
    hide('home', ({ placerId, cell }) =>
      homes.some(
        ({ userId, isInTown }) =>
          userId !== placerId && !shown.has(placedKey(userId, cell)) && isInTown(cell),
      ),
    );
  }

  // One person's days alone would have made a spot of their own.
  if (open.some(({ placerId }) => placerId !== open[0]?.placerId)) {
    const busy = new Set(frequentSpots(open.filter(isUndeclined)).flatMap(({ cells }) => cells));
    hide('shared', (placed) => busy.has(placed.cell) && isUndeclined(placed));
  }
  return verdicts;
}
