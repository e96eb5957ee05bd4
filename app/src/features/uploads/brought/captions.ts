// The captions that came along with picked photos, and taking them off again at any stage.

import { create } from 'zustand';
import { reportFailure } from '../../../data/action';
import { removeCaptions } from '../../../data/captions';
import { changeEach } from '../queue/actions';
import { albumOf, mayHaveArrived, type QueueItem } from '../queue/item';
import { queue, shown } from '../queue/state';

/** Outlasts its item, which leaves the queue soon after it has arrived. */
export type Arrived = { id: string; albumId: string; photoId: string; caption: string };

export const useCaptions = create(() => ({
  arrived: [] as Arrived[],
  /** Items whose caption has been kept or removed. */
  answered: new Set<string>(),
}));

const seen = new Set<string>();
const dropped = new Set<string>();

export const bringsCaption = ({ meta, state }: QueueItem): boolean =>
  !!meta.caption && state !== 'failed' && state !== 'ready';

export function keepCaptions(ids: string[]): void {
  const chosen = new Set(ids);
  useCaptions.setState(({ arrived, answered }) => ({
    arrived: arrived.filter(({ id }) => !chosen.has(id)),
    answered: new Set([...answered, ...ids]),
  }));
}

const erase = (photos: { photoId: string; caption?: string }[]): Promise<void> =>
  removeCaptions(photos).catch((error) => reportFailure(error, () => erase(photos)));

export async function dropCaptions(ids: string[]): Promise<void> {
  const chosen = new Set(ids);
  const arrived = useCaptions.getState().arrived.filter(({ id }) => chosen.has(id));
  keepCaptions(ids);
  for (const id of ids) dropped.add(id);
  // An empty caption marks a photo that the server may be taking with the old one right now.
  await changeEach((item) =>
    chosen.has(item.id)
      ? { meta: { ...item.meta, caption: mayHaveArrived(item) ? '' : null } }
      : null,
  );
  if (arrived.length > 0) await erase(arrived);
}

shown.subscribe(({ items }) => {
  if (!queue.getState().accountId) return useCaptions.setState({ arrived: [] });
  const fresh = items.flatMap((item) => {
    const { id, photoId, duplicate, meta } = item;
    if (!photoId || duplicate || typeof meta.caption !== 'string' || seen.has(id)) return [];
    seen.add(id);
    return { id, albumId: albumOf(item) ?? '', photoId, caption: meta.caption };
  });
  const { arrived, answered } = useCaptions.getState();
  const late = fresh.filter(({ id, caption }) => !caption || dropped.has(id));
  const open = fresh.filter(({ id, caption }) => caption && !answered.has(id));
  if (late.length > 0) void erase(late.map(({ photoId }) => ({ photoId })));
  if (open.length > 0) useCaptions.setState({ arrived: [...arrived, ...open] });
});
