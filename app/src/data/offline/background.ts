// Fetches ahead for offline use, one thing at a time, which leaves the connection to what is in view.

import { useEffect } from 'react';
import { useOnline } from '../../services/api';

/** Starts over when `items` or the connection change, and stops at the first failure. */
export function useInBackground<Item>(
  items: readonly Item[] | undefined,
  keep: (item: Item) => Promise<unknown>,
  delayMs: number,
) {
  const online = useOnline();
  useEffect(() => {
    if (!items || !online) return;
    let wanted = true;
    const keepAll = async () => {
      for (const item of items) if (wanted) await keep(item);
    };
    const timer = setTimeout(() => void keepAll().catch(() => undefined), delayMs);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [items, keep, delayMs, online]);
}
