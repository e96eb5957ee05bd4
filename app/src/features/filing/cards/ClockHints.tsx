// Warns of a camera that may have been left on home time, and shows those that have been matched.

import type { DoubtedCamera } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../../services/format';
import { requireOnline } from '../../../data/action';
import { HintBanner } from '../../corrections';
import type { Draft } from '../draft';
import type { Editing } from '../sheets/EditSheet';
import type { Edits } from '../edits';

type Props = {
  doubted: DoubtedCamera[];
  draft: Draft;
  edits: Edits;
  onEdit: (editing: Editing) => void;
};

export function ClockHints({ doubted, draft: { clocks, trustedCameras }, edits, onEdit }: Props) {
  const { t } = useTranslation();
  const settled = [...trustedCameras, ...clocks.map(({ camera }) => camera)];
  // One at a time, so that the albums stay in view.
  const doubt = doubted.find(({ camera }) => !settled.includes(camera));

  function warning({ camera, guess }: DoubtedCamera) {
    const question = t('corrections.hints.unzoned', { camera });
    if (!guess) return question;
    const shift = formatDuration(Math.abs(guess.shift));
    return `${question} ${t(guess.shift > 0 ? 'filing.clock.later' : 'filing.clock.earlier', { shift })}`;
  }

  return (
    <>
      {doubt && (
        <HintBanner
          icon="camera-timer"
          text={warning(doubt)}
          remedy={t('corrections.menu.matchClock')}
          onPress={() => requireOnline() && onEdit({ type: 'clock', doubt })}
          onDismiss={() => edits.trust(doubt.camera)}
        />
      )}
      {clocks.map(({ camera }) => (
        <HintBanner
          key={camera}
          settled
          icon="clock-check-outline"
          text={t('filing.clock.matched', { camera })}
          remedy={t('filing.clock.unmatch')}
          onPress={() => requireOnline() && edits.setClock(camera, null)}
        />
      ))}
    </>
  );
}
