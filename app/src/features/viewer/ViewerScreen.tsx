// A photo, full screen, among all the photos of the trail, sub-trail or album that it was opened from.

import type { Outline } from '@travel-memory/core';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Loading, NotAvailable, QueryState } from '../../components/states/QueryState';
import { Screen } from '../../components/frame/Screen';
import { useJourney } from '../../data/journey';
import { useOutline } from '../../data/outline';
import type { Routes, ScreenProps } from '../../navigation/routes';
import { hasStatus } from '../../services/api';
import { useColors } from '../../theme';
import { PhotoPager } from './PhotoPager';
import { usePosition } from './usePosition';

/** Safari stops a page that rewrites its address too often. */
const ADDRESS_DELAY_MS = 350;

/** An album has no map of its own. */
function mapFor({ kind, id }: Routes['Viewer'], outline: Outline) {
  const subTrailId = outline.albums.find((album) => album.id === id)?.subTrailId;
  return {
    screen: kind === 'trail' ? ('Trail' as const) : ('SubTrail' as const),
    id: subTrailId ?? id,
  };
}

export function ViewerScreen({ route: { params }, navigation }: ScreenProps<'Viewer'>) {
  const { t } = useTranslation();
  const colors = useColors();
  const scope = { kind: params.kind, id: params.id };
  const journey = useJourney(scope);
  const outline = useOutline(scope);
  const position = usePosition(journey.data ?? [], params.photoId);
  const photoId = position?.photo.id;

  useEffect(() => {
    if (!photoId || photoId === params.photoId) return;
    const timer = setTimeout(
      () => navigation.isFocused() && navigation.setParams({ photoId }),
      ADDRESS_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [navigation, photoId, params.photoId]);

  if (!position || !outline.data || hasStatus(journey.error, 404)) {
    return (
      <Screen title={t('viewer.title')}>
        <QueryState query={outline}>
          {() => (
            <QueryState query={journey}>
              {() => (journey.isFetching ? <Loading /> : <NotAvailable />)}
            </QueryState>
          )}
        </QueryState>
      </Screen>
    );
  }

  const map = mapFor(params, outline.data);
  // A held Escape key must not go on to close the screens beneath.
  const close = () => navigation.isFocused() && navigation.goBack();
  return (
    <View
      role="dialog"
      aria-label={t('viewer.title')}
      onAccessibilityEscape={close}
      style={[styles.fill, { backgroundColor: colors.viewerBackground }]}>
      <StatusBar style="light" />
      <PhotoPager
        outline={outline.data}
        position={position}
        onShowOnMap={() =>
          navigation.navigate(map.screen, { id: map.id, view: 'map', photoId }, { pop: true })
        }
        onClose={close}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
