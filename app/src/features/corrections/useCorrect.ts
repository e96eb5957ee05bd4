// Makes a correction, says what it did, and offers to take it back.

import type { Correction } from '@travel-memory/core';
import { toast } from '../../components/notices';
import { reportFailure, requireOnline, useAction } from '../../data/action';
import { correctPhotos } from '../../data/photos';
import { t } from '../../i18n';

const timeChange = { message: 'timeChanged', undo: 'undoTime' } as const;
const placeChange = { message: 'placeChanged', undo: 'undoPlace' } as const;
const outcomes = {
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
export function offerUndo(message: string, undo: () => Promise<unknown>) {
  const onPress = (): unknown =>
    requireOnline() &&
    undo().then(
      () => toast(t('corrections.undone')),
      (error: unknown) => reportFailure(error, onPress),
    );
  toast(message, { label: t('corrections.undo'), onPress });
}

export function announce(trailId: string, photoIds: string[], action: Correction['action']) {
  if (photoIds.length === 0) return toast(t('corrections.unchanged'));
  const { message, undo } = outcomes[action];
  const text = t(`corrections.${message}`, { count: photoIds.length });
  if (undo) offerUndo(text, () => correctPhotos(trailId, photoIds, { action: undo }));
  else toast(text);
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
