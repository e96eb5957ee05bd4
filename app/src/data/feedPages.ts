// The pages of a feed that the reader holds, and how a newer reading of them is merged in.

import type { InfiniteData } from '@tanstack/react-query';
import type { FeedPage } from '@travel-memory/core';
import { descending } from 'd3-array';

/** `headAt` is the time of the card that a page began with when it was fetched, even if that has gone since. */
type HeldPage = FeedPage & { headAt?: string };
export type Pages = InfiniteData<HeldPage, string | null>;

/** A card that two pages hold counts once, where it came first. */
export function cardsOf(data?: Pick<Pages, 'pages'>) {
  const cards = data?.pages.flatMap((page) => page.items) ?? [];
  return [...new Map(cards.map((card) => [card.id, card])).values()];
}

export const endOf = (page: FeedPage) => page.items.at(-1)?.updatedAt ?? '';

/** Cards keep their order, and none is put above the first: the reader asks for those. */
export function filled(held: Pages, fresh: HeldPage[]): Pages {
  const before = new Map(cardsOf(held).map((card) => [card.id, card]));
  const top = cardsOf(held)[0]?.updatedAt ?? '';
  const cards = new Map(before);
  for (const card of cardsOf({ pages: fresh })) {
    const { updatedAt } = before.get(card.id) ?? card;
    if (updatedAt <= top) cards.set(card.id, { ...card, updatedAt });
  }
  const waiting = [...cards.values()].sort((a, b) => descending(a.updatedAt, b.updatedAt));
  const pages = fresh.map((page, index) => {
    const isLast = index === fresh.length - 1;
    const { length } = waiting.filter(({ updatedAt }) => isLast || updatedAt >= endOf(page));
    return { ...page, items: waiting.splice(0, length), headAt: held.pages[0]?.headAt };
  });
  return { pages, pageParams: [null, ...fresh.slice(0, -1).map((page) => page.nextCursor)] };
}
