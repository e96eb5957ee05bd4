// Shows a query's data, or says why it cannot: loading, offline, failed or not available.

import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useGo } from '../../navigation/routes';
import { hasStatus, messageOf, useOnline } from '../../services/api';
import { EmptyState } from './EmptyState';

type Props<Data> = {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & { refetch: () => unknown };
  /** In place of the spinner. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

export function Loading() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} style={styles.loading} />;
}

export function NotAvailable() {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <EmptyState
      icon="eye-off-outline"
      title={t('common.notAvailable.title')}
      hint={t('common.notAvailable.hint')}
      actions={[
        {
          label: t('common.notAvailable.action'),
          onPress: () => go.navigate('Explore', undefined, { pop: true }),
        },
      ]}
    />
  );
}

export function QueryState<Data>({ query, skeleton, children }: Props<Data>) {
  const { t } = useTranslation();
  const online = useOnline();
  if (hasStatus(query.error, 404)) return <NotAvailable />;
  if (query.data !== undefined) return children(query.data);
  if (!online && !query.isFetching) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('common.offline.title')}
        hint={t('common.offline.hint')}
      />
    );
  }
  if (!query.error || query.isFetching) return skeleton ?? <Loading />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.errors.load')}
      hint={messageOf(query.error)}
      actions={[{ label: t('common.retry'), onPress: query.refetch }]}
    />
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, padding: 24 },
});
