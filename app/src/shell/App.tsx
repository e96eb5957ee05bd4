// The app: finds out who is signed in, then opens the screen that was asked for.

import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { EmptyState } from '../components/states/EmptyState';
import { enableOfflineReading } from '../data/offline';
import { t } from '../i18n';
import { linking, navigator, redirect } from './linking';
import { RootStack } from './RootStack';
import { Providers } from './Providers';
import {
  restoreSession,
  serverProblem,
  useSession,
  watchAbandoned,
  watchConnection,
} from '../services/api';
import { watchForCrashes } from '../services/crashes';
import { leaveBreadcrumb } from '../services/crashes/report';
import { completeKeyboardSupport } from '../services/keyboard';

const documentTitle = {
  formatter: (options?: { title?: string }) =>
    [...new Set([options?.title, t('common.appName')])].filter(Boolean).join(' · '),
};

async function start() {
  watchForCrashes();
  watchConnection();
  completeKeyboardSupport();
  // Whatever stops the old session from being read, signing in again is the way forward.
  await restoreSession().catch(() => undefined);
  if (useSession.getState().status === 'starting') useSession.setState({ status: 'signedOut' });
  watchAbandoned();
}

export function App() {
  const starting = useSession((session) => session.status === 'starting');

  useEffect(() => {
    if (serverProblem) return;
    const stop = enableOfflineReading();
    void start();
    return stop;
  }, []);

  if (serverProblem) {
    return (
      <Providers>
        <EmptyState icon="server-off" title={serverProblem} />
      </Providers>
    );
  }
  if (starting) return null;
  return (
    <Providers
      ref={navigator}
      linking={linking}
      onStateChange={() => leaveBreadcrumb('navigation', navigator.getCurrentRoute()?.name ?? '')}
      onUnhandledAction={redirect}
      documentTitle={documentTitle}>
      <StatusBar style="auto" />
      <RootStack />
    </Providers>
  );
}
