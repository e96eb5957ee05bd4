// The route as a small picture, beside the places where it starts and ends.

import type { FeedCard } from '@travel-memory/core';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useGo } from '../../../navigation/routes';
import { useColors } from '../../../theme';
import { RoutePicture } from '../../map';
import { PlaceLink } from './PlaceLink';
import { ROUTE_HEIGHT } from './size';

type Props = { card: FeedCard };

export const hasRoute = ({ digest }: FeedCard) =>
  digest.startPlace !== null || digest.distanceMetres > 0;

export function RouteStrip({ card }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const go = useGo();
  const { startPlace, endPlace, placeCount } = card.digest;
  const onePlace = placeCount === 1;
  return (
    <View style={[styles.strip, { borderColor: colors.outlineVariant }]}>
      <Pressable
        role="link"
        aria-label={t('explore.map', { title: card.title })}
        onPress={() => go.push('Trail', { id: card.id, view: 'map' })}
        style={styles.picture}>
        <RoutePicture trail={card} />
      </Pressable>
      {startPlace && (
        <View style={styles.places}>
          <PlaceLink place={startPlace} kind={onePlace ? 'around' : 'start'} />
          {endPlace && !onePlace && (
            <>
              <Divider style={styles.divider} />
              <PlaceLink place={endPlace} kind="finish" />
            </>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: ROUTE_HEIGHT,
    flexDirection: 'row',
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  picture: { flex: 1 },
  places: { flex: 1.1 },
  divider: { marginHorizontal: 12 },
});
