// The ground on which a home hides other people's photos: its town, and 300 m around it.

import { cellCentre, metresBetween, placeKey, type Place } from '@travel-memory/core';
import type { Places } from '../../foundation/places';

/** No town reaches this far from its centre. */
const FURTHEST_METRES = 80_000;

const keyOf = (place: Place | null) => place && placeKey(place);

/** Far from any town, the region stands for it. Where the gazetteer cannot tell, the answer is yes. */
export function townAround(places: Places, homeCell: number): (cell: number) => boolean {
  try {
    const { place, town } = places.name(cellCentre(homeCell));
    return (cell) => {
      const at = cellCentre(cell);
      if (town && metresBetween(at, town) > FURTHEST_METRES) return false;
      return places.nextDoor(at)?.some((near) => keyOf(near) === keyOf(place)) ?? true;
    };
  } catch {
    return () => true;
  }
}
