// All that an account pending deletion can do: cancel that, or sign out.

import { DAY, limits } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/states/EmptyState';
import { formatDate } from '../../services/format';
import { Screen } from '../../components/frame/Screen';
import { useCancelDeletion } from '../../data/account';
import { useAccount } from '../../services/api';
import { signOut } from '../account';

export function PendingDeletionScreen() {
  const { t } = useTranslation();
  const { handle, deletionRequestedAt } = useAccount();
  const cancel = useCancelDeletion();
  // Once it is cancelled, this screen is drawn once more on its way out.
  if (!deletionRequestedAt) return null;
  const date = formatDate(Date.parse(deletionRequestedAt) + limits.deletionGraceDays * DAY);
  return (
    <Screen title={t('common.appName')} loading={cancel.isPending} scroll>
      <EmptyState
        icon="account-clock-outline"
        title={t('settings.deletion.pending')}
        hint={t('settings.deletion.pendingHint', { handle, date })}
        actions={[
          { label: t('settings.deletion.cancel'), onPress: cancel.run },
          { label: t('account.signOut'), onPress: signOut },
        ]}
      />
    </Screen>
  );
}
