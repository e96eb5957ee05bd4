// Offers a better album for the photos that nothing could be worked out for.

import { isDated } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { HintBanner } from '../../corrections';
import type { Editing } from '../sheets/EditSheet';
import type { ShownProposal } from '../trails';

type Props = { proposal: ShownProposal; onEdit: (editing: Editing) => void };

export function UndatedHint({ proposal, onEdit }: Props) {
  const { t } = useTranslation();
  const albums = proposal.subTrails.flatMap((subTrail) => subTrail.albums);
  const from = albums.find(({ saved, photos }) => !saved && !photos.some(isDated));
  if (!from || albums.length === 1) return null;
  return (
    <HintBanner
      icon="calendar-question"
      text={t('filing.proposal.undated', { count: from.photos.length })}
      remedy={t('filing.proposal.chooseAlbum')}
      onPress={() => onEdit({ type: 'movePhotos', photos: from.photos, from })}
    />
  );
}
