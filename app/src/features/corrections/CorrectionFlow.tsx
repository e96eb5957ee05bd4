// From a selection of photos to the menu of corrections, and on to the chosen one.

import { mayEditPhoto } from '@travel-memory/core';
import { useMemo, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { QueryState } from '../../components/states/QueryState';
import { Sheet } from '../../components/overlays/Sheet';
import { useJourney } from '../../data/journey';
import { useOutline } from '../../data/outline';
import { useAccount } from '../../services/api';
import { CorrectionMenu } from './CorrectionMenu';
import type { Step, StepProps } from './selection';
import { CaptionStep } from './steps/CaptionStep';
import { MatchClockStep } from './steps/MatchClockStep';
import { NameStep } from './steps/NameStep';
import { PlaceStep } from './steps/PlaceStep';
import { ShiftStep } from './steps/ShiftStep';
import { SuggestionsStep } from './steps/SuggestionsStep';
import { TimeStep } from './steps/TimeStep';
import { ZoneStep } from './steps/ZoneStep';

type Props = { trailId: string; photoIds: readonly string[]; step?: Step; onClose: () => void };

const steps: Record<Step, ComponentType<StepProps>> = {
  caption: CaptionStep,
  nameStop: NameStep,
  setTime: TimeStep,
  shift: ShiftStep,
  zone: ZoneStep,
  matchClock: MatchClockStep,
  setPlace: PlaceStep,
  suggestPlaces: SuggestionsStep,
};

export function CorrectionFlow({ trailId, photoIds, step: firstStep, onClose }: Props) {
  const { t } = useTranslation();
  const userId = useAccount().id;
  const outline = useOutline({ kind: 'trail', id: trailId });
  const journey = useJourney({ kind: 'trail', id: trailId });
  const [step, setStep] = useState(firstStep);
  const [wholeCamera, setWholeCamera] = useState<string[]>();

  const [first, ...rest] = useMemo(() => {
    const chosen = new Set(wholeCamera ?? photoIds);
    return (journey.data ?? []).filter(
      (photo) =>
        chosen.has(photo.id) && outline.data && mayEditPhoto(userId, outline.data.trail, photo),
    );
  }, [journey.data, outline.data, photoIds, wholeCamera, userId]);

  if (!first || !journey.data) {
    return (
      <Sheet visible title={t('corrections.title', { count: photoIds.length })} onDismiss={onClose}>
        <QueryState query={outline}>
          {() => (
            <QueryState query={journey}>
              {() => <Text>{t('corrections.notYours')}</Text>}
            </QueryState>
          )}
        </QueryState>
      </Sheet>
    );
  }
  const props: StepProps = { trailId, photos: [first, ...rest], journey: journey.data, onClose };
  if (!step) {
    return (
      <CorrectionMenu
        {...props}
        wholeCamera={!!wholeCamera}
        onWholeCamera={setWholeCamera}
        onStep={setStep}
      />
    );
  }
  const Current = steps[step];
  return <Current {...props} />;
}
