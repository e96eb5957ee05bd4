// Makes a correction, says what it did, and offers to take it back.

import type { Correction } from '@travel-memory/core';
import { toast } from '../../services/notices';
import { reportFailure, requireOnline, useAction } from '../../data/action';
import { correctPhotos } from '../../data/photos';
import { t } from '../../i18n';
import { moveMisfiled, offerRefiling } from './refile';

const timeChange = { message: 'timeChanged', undo: 'undoTime' } as const;
const placeChange = { message: 'placeChanged', undo: 'undoPlace' } as const;
const outcomes = {
  setTime: timeChange,
  shift: timeChange,
  setZone: timeChange,
  dateFromNames: timeChange,
  dateFromAlbum: timeChange,
  setPlace: placeChange,
  setEachPlace: placeChange,
  removePlace: { message: 'placeRemoved', undo: null },
  hidePlace: { message: 'placeHidden', undo: null },
  revealPlace: { message: 'placeRevealed', undo: 'hidePlace' },
  undoTime: { message: 'undone', undo: null },
  undoPlace: { message: 'undone', undo: null },
} as const satisfies Record<Correction['action'], object>;

/** The toast outlives the sheet that made the change, so this uses no hook. */
function offerUndo(message: string, undo: () => Promise<unknown>) {
  const onPress = (): unknown =>
    requireOnline() &&
    undo().then(
      () => toast(t('corrections.undone')),
      (error: unknown) => reportFailure(error, onPress),
    );
  toast(message, { label: t('corrections.undo'), onPress });
}

/** For a change of clock, which can leave photos in the wrong albums. Undo takes back both. */
export async function announceClock(
  trailId: string,
  photoIds: string[],
  undo: () => Promise<unknown>,
) {
  const moved = await offerRefiling(trailId, photoIds);
  if (!moved) return;
  const message = t('corrections.timeChanged', { count: photoIds.length });
  offerUndo(message, () => moveMisfiled(moved, 'from').then(undo));
}

export function announce(trailId: string, photoIds: string[], action: Correction['action']) {
  if (photoIds.length === 0) return toast(t('corrections.unchanged'));
  const { message, undo } = outcomes[action];
  const text = t(`corrections.${message}`, { count: photoIds.length });
  if (!undo) return toast(text);
  const takeBack = () => correctPhotos(trailId, photoIds, { action: undo });
  if (action === 'shift' || action === 'setZone') void announceClock(trailId, photoIds, takeBack);
  else offerUndo(text, takeBack);
}

type Request = { photoIds: string[]; correction: Correction };

export function useCorrect(trailId: string, onDone?: () => void) {
  const { run, isPending } = useAction({
    mutationFn: ({ photoIds, correction }: Request) => correctPhotos(trailId, photoIds, correction),
    onSuccess({ photoIds }, { correction }) {
      onDone?.();
      announce(trailId, photoIds, correction.action);
    },
  });
  // A second tap would shift the times twice.
  const correct = (photoIds: string[], correction: Correction) =>
    void (isPending || run({ photoIds, correction }));
  return { correct, isPending };
}
