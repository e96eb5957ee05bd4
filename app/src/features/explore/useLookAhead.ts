// Fetches what the reader of a feed may want next: the covers below, and the trails in view.
// On a metered connection, only the trail that was tapped.

import { useIsFocused } from '@react-navigation/native';
import type { FeedCard } from '@travel-memory/core';
import { useEffect, useRef } from 'react';
import { prefetchOpening, readTrailAhead } from '../../data/ahead';
import { coverPath, prefetchPictures, wasPrefetched } from '../../data/pictures';
import { isMetered } from '../../services/api';
import { openingPictures } from '../timeline';

/** How many cards below the last one in view have their covers fetched. */
const COVERS_AHEAD = 6;
/** Cards that stay in view this long are being looked at. */
const REST_MS = 400;
/** The list of a longer trail's photos is too large to fetch on a guess. */
const MOST_PHOTOS = 20_000;

export async function prefetchTrail(id: string) {
  await prefetchOpening(id, openingPictures((await readTrailAhead(id)) ?? []));
}

/** Call the result with the positions of the cards in view. */
export function useLookAhead(cards: FeedCard[]) {
  const rest = useRef<ReturnType<typeof setTimeout>>(undefined);
  const focused = useIsFocused();
  useEffect(() => () => clearTimeout(rest.current), [focused]);

  return (inView: number[]) => {
    clearTimeout(rest.current);
    if (!focused || isMetered()) return;
    const below = (inView.at(-1) ?? 0) + 1;
    const covers = cards
      .slice(below, below + COVERS_AHEAD)
      .flatMap(({ cover }) => (cover ? coverPath(cover, 'card') : []))
      .filter((path) => !wasPrefetched(path));
    void prefetchPictures(covers);

    rest.current = setTimeout(() => {
      for (const { id, photoCount } of cards.slice(inView[0], below))
        if (photoCount <= MOST_PHOTOS) void prefetchTrail(id);
    }, REST_MS);
  };
}
