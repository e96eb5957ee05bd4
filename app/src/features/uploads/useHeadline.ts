// Where a set of uploads stands, in a few words.

import { useTranslation } from 'react-i18next';
import { joined } from '../../services/format';
import { useOnline } from '../../services/api';
import { tally, type QueueItem } from './queue/item';

export function useHeadline(items: QueueItem[]): string {
  const { t } = useTranslation();
  const online = useOnline();
  const { underWay, unsent, ready, duplicates, failed, total } = tally(items);
  if (underWay > 0 && !online) return t('uploads.headline.offline', { count: underWay });
  if (unsent > 0) return t('uploads.headline.uploading', { number: total - unsent + 1, total });
  if (underWay > 0) return t('uploads.headline.finishing', { number: ready + 1, total });
  const added = ready - duplicates;
  return joined([
    added > 0 && t('uploads.headline.added', { count: added }),
    duplicates > 0 && t('uploads.headline.duplicates', { count: duplicates }),
    failed > 0 && t('uploads.headline.failed', { count: failed }),
  ]);
}
