// Deletes photos after saying how many go, and whose.

import type { Outline } from '@travel-memory/core';
import { confirm, toast } from '../../services/notices';
import { requireOnline } from '../../data/action';
import { useDeletePhotos } from '../../data/photos';
import { t } from '../../i18n';
import { useAccount } from '../../services/api';
import { idsOf } from './selection';

type Doomed = readonly { id: string; uploaderId: string }[];

function whoseTheyAre(photos: Doomed, outline: Outline, userId: string): string[] {
  const counts = new Map<string, number>();
  for (const { uploaderId } of photos) {
    if (uploaderId !== userId) counts.set(uploaderId, (counts.get(uploaderId) ?? 0) + 1);
  }
  const others = [...counts].map(([id, count]) => {
    const person = outline.people.find((each) => each.id === id);
    return { count, name: person?.displayName ?? t('corrections.delete.someone') };
  });
  if (!others[0]) return [];
  if (photos.length === 1) return [t('corrections.delete.other', others[0])];
  const shares = others.map((share) => t('corrections.delete.share', share)).join(', ');
  return [t('corrections.delete.others', { shares })];
}

export function useConfirmedDelete(outline: Outline) {
  const userId = useAccount().id;
  const { run } = useDeletePhotos();
  return async (photos: Doomed): Promise<boolean> => {
    const count = photos.length;
    const deleted =
      requireOnline() &&
      (await confirm({
        title: t('corrections.delete.title', { count }),
        message: [...whoseTheyAre(photos, outline, userId), t('corrections.delete.final')].join(
          ' ',
        ),
        confirmLabel: t('common.delete'),
        destructive: true,
      })) &&
      (await run({ trailId: outline.trail.id, photoIds: idsOf(photos) }));
    if (deleted) toast(t('corrections.delete.done', { count }));
    return deleted;
  };
}
