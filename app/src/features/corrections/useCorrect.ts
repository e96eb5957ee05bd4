// Makes a correction: asks first where it must, says what it did, and offers to take it back.

import type { Correction } from '@travel-memory/core';
import { useCallback } from 'react';
import { confirm, toast, type Question } from '../../services/notices';
import { reportFailure, requireOnline, useAction } from '../../data/action';
import { correctPhotos } from '../../data/photos';
import { t } from '../../i18n';
import { offerRefiling, refile } from './refile';

type Action = Correction['action'];
/** The server's answer to a correction. */
type Made = { photoIds: string[]; step: number };

/** `refiles` marks a change of clock, which can leave photos in the wrong albums. */
const clockChange = { message: 'timeChanged', undo: 'undoTime', refiles: true } as const;
const dating = { message: 'timeChanged', undo: 'undoTime' } as const;
const placeChange = { message: 'placeChanged', undo: 'undoPlace' } as const;
const outcomes = {
  setTime: clockChange,
  shift: clockChange,
  setZone: clockChange,
  matchClock: clockChange,
  dateFromNames: dating,
  dateFromAlbum: dating,
  setPlace: placeChange,
  setEachPlace: placeChange,
  nameStop: { message: 'named', undo: 'undoName' },
  clearName: { message: 'unnamed', undo: 'undoName' },
  undoName: { message: 'undone' },
  removePlace: { message: 'placeRemoved' },
  // Undoing it would show a place without asking.
  hidePlace: { message: 'placeHidden' },
  revealPlace: { message: 'placeRevealed', undo: 'undoReveal' },
  undoReveal: { message: 'placeHidden' },
  confirmPlace: { message: 'placeConfirmed', undo: 'undoConfirm' },
  undoConfirm: { message: 'undone' },
  undoTime: { message: 'undone' },
  undoPlace: { message: 'undone' },
} as const satisfies Record<Action | 'matchClock' | 'clearName', object>;

function questionFor(action: Action, count: number): Question | undefined {
  if (action !== 'revealPlace' && action !== 'removePlace') return undefined;
  return {
    title: t(`corrections.ask.${action}.title`, { count }),
    message: t(`corrections.ask.${action}.message`),
    confirmLabel: t(`corrections.ask.${action}.confirm`),
    destructive: action === 'removePlace',
  };
}

/** The toast outlives the sheet that made the change, so this uses no hook. */
export async function announce(trailId: string, made: Made, action: keyof typeof outcomes) {
  const { photoIds, step } = made;
  if (photoIds.length === 0) return toast(t('corrections.unchanged'));
  const outcome = outcomes[action];
  const text = t(`corrections.${outcome.message}`, { count: photoIds.length });
  if (!('undo' in outcome)) return toast(text);
  const moved = 'refiles' in outcome ? await offerRefiling(trailId, photoIds) : [];
  if (!moved) return;

  const onPress = (): unknown =>
    requireOnline() &&
    correctPhotos(trailId, photoIds, { action: outcome.undo, step }).then(
      async () => (await refile(trailId, moved, 'from')) && toast(t('corrections.undone')),
      (error: unknown) => reportFailure(error, onPress),
    );
  toast(text, { label: t('corrections.undo'), onPress });
}

type Request = { photoIds: string[]; correction: Correction };

export function useCorrect(trailId: string, onDone?: () => void) {
  const { run, isPending } = useAction({
    mutationFn: ({ photoIds, correction }: Request) => correctPhotos(trailId, photoIds, correction),
    onSuccess(made, { correction }) {
      onDone?.();
      void announce(trailId, made, correction.action);
    },
  });
  const correct = useCallback(
    async (photoIds: string[], correction: Correction) => {
      // A second tap would shift the times twice.
      if (isPending || !requireOnline()) return;
      const question = questionFor(correction.action, photoIds.length);
      if (!question || (await confirm(question))) await run({ photoIds, correction });
    },
    [isPending, run],
  );
  return { correct, isPending };
}
