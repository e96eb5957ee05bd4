// On the Create tab: a proposal that was left unfinished, for a new trail or an existing one.

import { useTranslation } from 'react-i18next';
import { cachedTrail } from '../../../data/cache';
import { useGo } from '../../../navigation/routes';
import { NEW_TRAIL_DRAFT, type QueueItem } from '../../uploads';
import { useFilingDraft } from '../draft';
import { proposalParams } from '../held';
import { HeldCard } from './HeldCard';

type Props = { draftId: string; items: QueueItem[] };

export function UnfinishedCard({ draftId, items }: Props) {
  const { t } = useTranslation();
  const go = useGo();
  const { draft } = useFilingDraft(draftId, items);

  function title() {
    if (draftId === NEW_TRAIL_DRAFT) return draft?.title?.trim() || t('filing.create.unfinished');
    const trail = cachedTrail(draftId);
    return trail
      ? t('filing.held.forTrail', { title: trail.title })
      : t('filing.held.forUnknownTrail');
  }

  return (
    <HeldCard
      items={items}
      title={title()}
      detail={t('filing.held.waiting', { count: items.length })}
      action={t('filing.held.continue')}
      onPress={() => go.navigate('Proposal', proposalParams(draftId))}
    />
  );
}
