// Signing out: asks first if something would be lost, ends the session, then wipes the device.

import { accountsApi } from '@travel-memory/core';
import { confirm } from '../../components/notices';
import { reportFailure, requireOnline } from '../../data/action';
import { t } from '../../i18n';
import { call, forgetSession, hasStatus, signOutWarnings } from '../../services/api';

export async function signOut(): Promise<void> {
  // Only the server can end a session, and take back a browser's cookies.
  if (!requireOnline()) return;
  const message = signOutWarnings().join('\n\n');
  const question = {
    title: t('account.signOutTitle'),
    message,
    confirmLabel: t('account.signOut'),
    destructive: true,
  };
  if (message && !(await confirm(question))) return;
  try {
    await call(accountsApi.signOut);
  } catch (error) {
    if (!hasStatus(error, 401)) return reportFailure(error, signOut);
  }
  await forgetSession();
}
