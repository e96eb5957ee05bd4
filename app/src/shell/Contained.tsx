// Keeps a crash inside the tab where it happened, and offers to draw that tab again.

import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/states/EmptyState';
import { reportCrash } from '../services/crashes';
import { reloadIfOutdated } from '../services/newVersion';

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.errors.crash')}
      actions={[{ label: t('common.retry'), onPress: resetErrorBoundary }]}
    />
  );
}

function onError(error: unknown) {
  reloadIfOutdated(error);
  reportCrash(error);
}

export function Contained({ children }: PropsWithChildren) {
  return (
    <ErrorBoundary FallbackComponent={Crashed} onError={onError}>
      {children}
    </ErrorBoundary>
  );
}
