// Banners over a layer's photos about times and places that look wrong, each with its remedy.

import type { Scope } from '@travel-memory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDraft } from '../../components/forms/useDraft';
import { useHomeQuestions } from '../../data/homes';
import { useOutline } from '../../data/outline';
import { usePhotoHints } from '../../data/photos';
import { useAccount } from '../../services/api';
import { joined } from '../../services/format';
import { HomeQuestionCard } from '../homes';
import { cameraSubject, dismissalsOf } from './dismissals';
import { HintBanner, type Hint } from './HintBanner';
import { HintLine } from './HintLine';
import { useCorrect } from './useCorrect';
import { useCorrections } from './useCorrections';

type Props = {
  scope: Scope;
  /** One line sums them up until it is pressed. */
  folded?: boolean;
};

/** `subjects` are what a dismissal covers: these photos or this camera, and no later ones. */
type Dismissible = Hint & { subjects: string[]; summary: string };

function Hints({ trailId, scope, folded }: Props & { trailId: string }) {
  const { t } = useTranslation();
  const { data } = usePhotoHints(trailId, scope);
  const [question] = useHomeQuestions(trailId).data ?? [];
  const { open, element } = useCorrections(trailId);
  const { correct } = useCorrect(trailId);
  const [dismissed, setDismissed] = useState<string[]>();
  const [unfolded, setUnfolded] = useState(false);
  useDraft(dismissalsOf(trailId), dismissed, setDismissed);
  if (!data) return null;

  const { blankedIds, undatedIds, namedCount, unzonedCameras } = data;
  const dating = namedCount > 0 ? 'dateFromNames' : 'dateFromAlbum';
  const hints: Dismissible[] = [
    {
      subjects: blankedIds.map((id) => `place ${id}`),
      summary: t('corrections.hints.unplaced', { count: blankedIds.length }),
      icon: 'map-marker-off-outline',
      text: t('corrections.hints.blanked', { count: blankedIds.length }),
      remedy: t('corrections.menu.setPlace'),
      onPress: () => open(blankedIds, 'setPlace'),
    },
    {
      subjects: undatedIds.map((id) => `time ${id}`),
      summary: t('corrections.hints.dateless', { count: undatedIds.length }),
      icon: 'calendar-question',
      text: t('corrections.hints.undated', { count: undatedIds.length }),
      remedy: t(`corrections.menu.${dating}`),
      onPress: () => correct(undatedIds, { action: dating }),
    },
    ...unzonedCameras.map(({ camera, photoId }) => ({
      subjects: [cameraSubject(camera)],
      summary: t('corrections.hints.clock'),
      icon: 'camera-timer',
      text: t('corrections.hints.unzoned', { camera }),
      remedy: t('corrections.menu.matchClock'),
      onPress: () => open([photoId], 'matchClock'),
    })),
  ];
  const seen = new Set(dismissed);
  const pending = hints.filter(({ subjects }) => subjects.some((subject) => !seen.has(subject)));
  if (folded && !unfolded) {
    const summaries = new Set(pending.map(({ summary }) => summary));
    const matters = joined([question && t('homes.question.title'), ...summaries]);
    return matters ? <HintLine matters={matters} onPress={() => setUnfolded(true)} /> : null;
  }
  // One at a time, so that the photos stay in view.
  const [hint] = pending;
  return (
    <>
      {question && <HomeQuestionCard question={question} />}
      {hint && !question && (
        <HintBanner
          {...hint}
          style={styles.banner}
          onDismiss={() => setDismissed([...new Set([...seen, ...hint.subjects])])}
        />
      )}
      {element}
    </>
  );
}

export function CorrectionHints({ scope, folded }: Props) {
  const userId = useAccount().id;
  const outline = useOutline(scope).data;
  const contributes = outline?.people.some((person) => person.id === userId);
  return outline && contributes ? (
    <Hints trailId={outline.trail.id} scope={scope} folded={folded} />
  ) : null;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: 16, marginVertical: 6 },
});
