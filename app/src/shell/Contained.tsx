// Keeps a crash inside the tab where it happened, and offers to draw that tab again.

import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/states/EmptyState';
import { reportCrash } from '../services/crashes';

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

export function Contained({ children }: PropsWithChildren) {
  return (
    <ErrorBoundary FallbackComponent={Crashed} onError={(error) => reportCrash(error)}>
      {children}
    </ErrorBoundary>
  );
}
