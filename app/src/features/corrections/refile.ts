// After a wrong clock is put right, offers to move its photos to the albums that they now fall in.

import { mayAddPhotos, misfiledAmong, movesOf, type MisfiledPhoto } from '@travel-memory/core';
import { confirm } from '../../services/notices';
import { reportFailure } from '../../data/action';
import { queryClient } from '../../data/client';
import { cachedJourney, journeyQuery } from '../../data/journey';
import { movePhotos } from '../../data/layers';
import { outlineQuery } from '../../data/outline';
import { t } from '../../i18n';
import { currentAccount } from '../../services/api';

/** Says whether the photos were moved. One that someone has moved elsewhere stays there. */
export async function refile(trailId: string, misfiled: MisfiledPhoto[], end: 'from' | 'to') {
  if (misfiled.length === 0) return true;
  const scope = { kind: 'trail', id: trailId } as const;
  try {
    await queryClient.fetchQuery({ ...journeyQuery(scope), staleTime: 0 });
    const albumIds = new Map(cachedJourney(scope)?.map(({ id, albumId }) => [id, albumId]));
    const waiting = misfiled.filter(
      (photo) => albumIds.get(photo.id) === photo[end === 'to' ? 'from' : 'to'],
    );
    for (const { albumId, photoIds } of movesOf(waiting, end)) await movePhotos(albumId, photoIds);
    return true;
  } catch (error) {
    reportFailure(error, () => refile(trailId, misfiled, end));
    return false;
  }
}

/** Answers with the photos that the user chose to move, or null when moving them failed. */
export async function offerRefiling(
  trailId: string,
  photoIds: string[],
): Promise<MisfiledPhoto[] | null> {
  const scope = { kind: 'trail', id: trailId } as const;
  const outline = queryClient.getQueryData(outlineQuery(scope).queryKey);
  const albums = outline?.albums ?? [];
  const userId = currentAccount()?.id ?? '';
  const open = new Set(
    albums
      .filter((album) => outline && mayAddPhotos(userId, outline.trail, [album]))
      .map(({ id }) => id),
  );
  const misfiled = misfiledAmong(cachedJourney(scope) ?? [], photoIds).filter(
    ({ from, to }) => open.has(from) && open.has(to),
  );
  const count = misfiled.length;
  const wanted =
    count > 0 &&
    (await confirm({
      title: t('corrections.refile.title', { count }),
      message: t('corrections.refile.message', { count }),
      confirmLabel: t('corrections.refile.move', { count }),
      cancelLabel: t('corrections.refile.leave'),
    }));
  if (!wanted) return [];
  return (await refile(trailId, misfiled, 'to')) ? misfiled : null;
}
