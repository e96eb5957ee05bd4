// The groups of the Uploads screen, each with what can be done to all of it.

import { useTranslation } from 'react-i18next';
import { confirm } from '../../services/notices';
import { useGo } from '../../navigation/routes';
import { discardItems, holdItems, retryItems } from './queue/actions';
import {
  isHeld,
  isUnderWay,
  needsAlbum,
  NEW_TRAIL_DRAFT,
  remedyFor,
  type QueueItem,
} from './queue/item';

type Action = { label: string; run: (items: QueueItem[]) => unknown };
export type Section = { title: string; items: QueueItem[]; actions: Action[] };

const idsOf = (items: QueueItem[]) => items.map(({ id }) => id);

export function useSections(all: QueueItem[]): Section[] {
  const { t } = useTranslation();
  const go = useGo();

  const retry: Action = { label: t('uploads.retryAll'), run: (items) => retryItems(idsOf(items)) };
  const newTrail: Action = {
    label: t('uploads.newTrail'),
    run: async (items) => {
      await holdItems(idsOf(items), NEW_TRAIL_DRAFT);
      go.navigate('Proposal');
    },
  };
  const remove: Action = {
    label: t('uploads.removeAll'),
    run: async (items) => {
      const sure = await confirm({
        title: t('uploads.removeQuestion', { count: items.length }),
        message: t('uploads.removeHint'),
        confirmLabel: t('uploads.remove'),
        destructive: true,
      });
      if (sure) await discardItems(idsOf(items));
    },
  };

  const refused = all.filter((item) => item.state === 'failed' && !needsAlbum(item));
  const canRetry = refused.some((item) => remedyFor(item) === 'retry');
  const sections = [
    ['noAlbum', all.filter(needsAlbum), [newTrail, remove]],
    ['failed', refused, canRetry ? [retry, remove] : [remove]],
    ['underWay', all.filter(isUnderWay), [remove]],
    ['held', all.filter(isHeld), [newTrail, remove]],
    ['ready', all.filter(({ state }) => state === 'ready'), []],
  ] as const;
  return sections
    .filter(([, items]) => items.length > 0)
    .map(([name, items, actions]) => ({
      title: t(`uploads.sections.${name}`),
      items,
      actions: [...actions],
    }));
}
