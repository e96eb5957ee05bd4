// The map in a browser: Leaflet, which is fetched only when a map is first shown.

import { lazy, Suspense } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/states/EmptyState';
import { reloadIfOutdated } from '../../../services/newVersion';
import type { SurfaceProps } from './types';

export const canPinch = () => true;

const load = () => lazy(() => import('./leaflet/LeafletMap.web'));
/** Replaced on Retry, because a lazy component remembers that it failed. */
const loaded = { Map: load() };
const reload = () => Object.assign(loaded, { Map: load() });

const Leaflet = (props: SurfaceProps) => <loaded.Map {...props} />;

function Failed({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const retry = { label: t('common.retry'), onPress: resetErrorBoundary };
  return <EmptyState icon="map-outline" title={t('map.loadFailed')} actions={[retry]} />;
}

export function MapSurface(props: SurfaceProps) {
  return (
    <ErrorBoundary FallbackComponent={Failed} onError={reloadIfOutdated} onReset={reload}>
      <Suspense>
        <Leaflet {...props} />
      </Suspense>
    </ErrorBoundary>
  );
}
