// A feed as its screen needs it: the cards, the next page ahead of time, and whether there are newer trails.

import type { FlashListRef } from '@shopify/flash-list';
import type { FeedCard, FeedChoice } from '@travel-memory/core';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useAction } from '../../data/action';
import { fillFeed, isInDoubt, restartFeed, useFeedCheck, useFeedPages } from '../../data/feed';
import { useAccount } from '../../services/api';
import { useLookAhead } from './useLookAhead';

export type Feed = ReturnType<typeof useFeed>;

export function useFeed(choice: FeedChoice) {
  const me = useAccount();
  const list = useRef<FlashListRef<FeedCard>>(null);
  const pages = useFeedPages(choice);
  const check = useFeedCheck(choice, pages.data !== undefined);
  const cards = pages.data?.cards ?? [];
  const newest = check.data?.newest;
  const hasNewer =
    !!newest && newest.id !== cards[0]?.id && newest.updatedAt >= (cards[0]?.updatedAt ?? '');

  const restart = useAction({
    mutationFn: async () => {
      await restartFeed(choice);
      list.current?.scrollToOffset({ offset: 0, animated: false });
      await check.refetch();
    },
  });

  // Nobody loses their place when the list is empty, or at its top and just opened from the saved
  // copy, changed by a follow, or missing the reader's own new trail.
  const checkedBefore = useRef(false);
  const afterCheck = useEffectEvent(() => {
    const atTop = (list.current?.getAbsoluteLastScrollOffset() ?? 0) <= 0;
    const expected = !checkedBefore.current || isInDoubt(choice) || newest?.ownerId === me.id;
    checkedBefore.current = true;
    const replaceable = cards.length === 0 || (hasNewer && atTop && expected);
    if (!check.isFetchedAfterMount) return;
    if (replaceable) restartFeed(choice).catch(() => undefined);
    else if (isInDoubt(choice)) void fillFeed(choice);
  });
  useEffect(() => {
    if (check.dataUpdatedAt) afterCheck();
  }, [check.dataUpdatedAt]);

  const lookAhead = useLookAhead(cards);

  async function loadMore() {
    if (!pages.hasNextPage || pages.isFetchingNextPage) return;
    await pages.fetchNextPage();
    await check.refetch();
  }

  return {
    list,
    pages,
    hasNewer: hasNewer && cards.length > 0,
    refresh: () => restart.run(),
    refreshing: restart.isPending,
    lookAhead,
    loadMore,
  };
}
