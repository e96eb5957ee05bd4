// Says that a form shows a draft and not what is saved, and offers to drop it.

import { useTranslation } from 'react-i18next';
import { InlineNotice } from '../states/InlineNotice';

export function RestoredNotice({ onDiscard }: { onDiscard: () => unknown }) {
  const { t } = useTranslation();
  const action = {
    label: t('common.draft.discard'),
    spoken: t('common.draft.discardSpoken'),
    onPress: () => onDiscard(),
  };
  return <InlineNotice icon="history" text={t('common.draft.restored')} action={action} />;
}
