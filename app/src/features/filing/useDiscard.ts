// Drops what is not wanted of a proposal: all of it, or on leaving the photos that were left out.

import { useEffect, useEffectEvent } from 'react';
import { t } from '../../i18n';
import { useGo } from '../../navigation/routes';
import { confirm } from '../../services/notices';
import { audienceOf } from '../sharing';
import { discardItems } from '../uploads';
import { takeBack } from './attempts';
import { abandonDraft } from './draft';
import type { ProposalState } from './useProposal';

export function useDiscard(state: ProposalState) {
  const { draftId, choices, chooseAudience, held, items, usable } = state;
  const go = useGo();

  const dropLeftOut = useEffectEvent(async () => {
    const { leftOutIds } = choices.current();
    if (leftOutIds.length === 0) return;
    await Promise.all([discardItems(leftOutIds), choices.change({ leftOutIds: [] })]);
  });
  useEffect(() => go.addListener('beforeRemove', () => void dropLeftOut()), [go]);

  return async function discard() {
    const sure = await confirm({
      title: t('filing.edit.discardTitle', { count: usable.length || items.length }),
      message: t('filing.edit.discardMessage'),
      confirmLabel: t('filing.edit.discard'),
      destructive: true,
    });
    if (!sure) return;
    await abandonDraft(draftId, takeBack);
    chooseAudience(audienceOf());
    await discardItems(held.map(({ id }) => id));
    if (go.canGoBack()) go.goBack();
  };
}
