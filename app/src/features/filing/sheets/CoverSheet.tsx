// Chooses which of its photos a proposed layer shows as its cover.

import type { CoveredLayer } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { useChosenCover } from '../thumbs';
import { PhotoGrid } from './PhotoGrid';

type Props = {
  layer: CoveredLayer & { title: string };
  onChoose: (photoId?: string) => void;
  onDismiss: () => void;
};

export function CoverSheet({ layer, onChoose, onDismiss }: Props) {
  const { t } = useTranslation();
  const chosen = useChosenCover(layer);
  return (
    <Sheet
      visible
      tall
      title={t('filing.cover.title', { title: layer.title })}
      onDismiss={onDismiss}
      footer={chosen && <Button onPress={() => onChoose()}>{t('filing.cover.automatic')}</Button>}>
      <PhotoGrid
        photos={layer.photos}
        role="radio"
        checked={(id) => id === chosen}
        onPress={onChoose}
      />
    </Sheet>
  );
}
