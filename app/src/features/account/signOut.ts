// Signing out: asks first if something would be lost, then wipes the device and ends the session.

import { confirm } from '../../services/notices';
import { t } from '../../i18n';
import { leaveSession, signOutWarnings } from '../../services/api';

export async function signOut(): Promise<void> {
  const message = signOutWarnings().join('\n\n');
  const question = {
    title: t('account.signOutTitle'),
    message,
    confirmLabel: t('account.signOut'),
    destructive: true,
  };
  if (message && !(await confirm(question))) return;
  await leaveSession();
}
