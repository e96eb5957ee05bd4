// Marks a home, by its position or by a photo that was taken there.

import { useCallback } from 'react';
import { requireOnline, useAction } from '../../data/action';
import { markHome } from '../../data/homes';
import { t } from '../../i18n';
import { confirm, toast } from '../../services/notices';

export function useMarkHome() {
  const { run: markAt } = useAction({
    mutationFn: markHome,
    onSuccess: () => toast(t('homes.added')),
  });
  const markByPhoto = useCallback(
    async (photoId: string) =>
      requireOnline() &&
      (await confirm({
        title: t('homes.mark.title'),
        message: t('homes.mark.message'),
        confirmLabel: t('homes.mark.confirm'),
      })) &&
      markAt({ photoId }),
    [markAt],
  );
  return { markAt, markByPhoto };
}
