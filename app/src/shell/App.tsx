// The app: finds out who is signed in, then opens the screen that was asked for.

import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { EmptyState } from '../components/states/EmptyState';
import { enableOfflineReading } from '../data/offline';
import { t } from '../i18n';
import { linking, navigator, redirect } from './linking';
import { RootStack } from './RootStack';
import { Providers } from './Providers';
import { serverProblem } from '../services/api';
import { leaveBreadcrumb } from '../services/crashes/report';
import { start } from './start';
import './listeners';

const documentTitle = {
  formatter: (options?: { title?: string }) =>
    [...new Set([options?.title, t('common.appName')])].filter(Boolean).join(' · '),
};

export function App() {
  const [starting, setStarting] = useState(true);

  useEffect(() => {
    if (serverProblem) return;
    const stop = enableOfflineReading();
    void start().finally(() => setStarting(false));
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
