// A like shows at once on every screen. Taps made while a request is under way collapse into one
// more request, for the last of them.

import { reactionsApi, type Trail } from '@travel-memory/core';
import { create } from 'zustand';
import { call } from '../services/api';
import { reportFailure, requireOnline } from './action';
import { patchTrail } from './cache';

type Liked = Pick<Trail, 'id' | 'likeCount' | 'likedByMe'>;

/** What the user wants and the server has not yet confirmed, by trail. A refetch cannot undo it. */
const useWishes = create<Record<string, boolean | undefined>>(() => ({}));

async function setLike(id: string, liked: boolean) {
  if (!requireOnline()) return;
  const underWay = useWishes.getState()[id] !== undefined;
  useWishes.setState({ [id]: liked });
  if (underWay) return;
  try {
    for (let sent: boolean | undefined; sent !== useWishes.getState()[id];) {
      sent = useWishes.getState()[id];
      const likes = await call(sent ? reactionsApi.like : reactionsApi.unlike, { params: { id } });
      patchTrail(id, likes);
      // Queries tell their screens a tick later, and the heart must not flicker in between.
      await new Promise((resolve) => setTimeout(resolve));
    }
  } catch (error) {
    const wanted = useWishes.getState()[id] ?? liked;
    reportFailure(error, () => setLike(id, wanted));
  }
  useWishes.setState({ [id]: undefined });
}

export function useLike({ id, likeCount, likedByMe }: Liked) {
  const liked = useWishes((wishes) => wishes[id]) ?? likedByMe;
  return {
    liked,
    count: likeCount + Number(liked) - Number(likedByMe),
    toggle: () => void setLike(id, !liked),
  };
}
