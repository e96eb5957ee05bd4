// The top of a trail or a sub-trail: its cover, who made it and when, its figures and description.

import {
  figuresOf,
  HOUR,
  LONGEST_TRIP_DAYS,
  type JourneyPhoto,
  type Layer,
  type Outline,
  type Scope,
  type Trail,
} from '@travel-memory/core';
import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Cover } from '../../../components/Cover';
import { Description } from '../../../components/Description';
import { formatDateRange } from '../../../components/format';
import { useGo } from '../../../navigation/routes';
import { useAccount } from '../../../services/api';
import { TOUCH_SIZE, useColors } from '../../../theme';
import { UnfiledNotice, useAddPhotos } from '../../filing';
import { Breadcrumb } from '../../layers';
import { AudienceNotice, VisibilityBadge } from '../../sharing';
import { mayAddPhotos } from '../mayAddPhotos';
import { FigureBar } from './FigureBar';

type Props = {
  scope: Scope;
  trail: Trail;
  layer: Layer;
  outline?: Outline;
  photos?: JourneyPhoto[];
};

/** The top bar of a small phone cuts a longer title short. */
const BAR_TITLE_LENGTH = 16;

export function Header({ scope, trail, layer, outline, photos }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const go = useGo();
  const userId = useAccount().id;
  const addPhotos = useAddPhotos(scope);
  const figures = useMemo(() => figuresOf(photos ?? []), [photos]);
  const { owner } = trail;
  const [from, to] = [figures.startPlace?.name, figures.endPlace?.name];
  const route = from !== to && figures.days <= LONGEST_TRIP_DAYS && t('trail.fromTo', { from, to });
  const headline = layer.title.length > BAR_TITLE_LENGTH ? layer.title : route;
  // Later on the badge is enough, and the photos get the room.
  const [isNew] = useState(() => Date.now() - Date.parse(trail.createdAt) < HOUR);
  const onCover = { color: colors.onOverlay };

  return (
    <View style={styles.header}>
      {scope.kind === 'subTrail' && outline && (
        <Breadcrumb scope={scope} outline={outline} style={styles.breadcrumb} />
      )}
      <View style={styles.card}>
        <View style={styles.hero}>
          <Cover layer={layer} size="card" style={StyleSheet.absoluteFill} />
          <View style={styles.corners}>
            <VisibilityBadge visibility={trail.visibility} />
            {/* Without photos, the empty state leads with this button. */}
            {outline && !!photos?.length && mayAddPhotos(outline, scope, userId) && (
              <Button mode="contained" icon="image-plus" onPress={addPhotos}>
                {t('trail.addPhotos')}
              </Button>
            )}
          </View>
          <LinearGradient
            colors={['transparent', colors.overlay, colors.overlay]}
            locations={[0, 0.4, 1]}
            style={styles.scrim}>
            {!!headline && (
              <Text variant="titleMedium" style={[styles.headline, onCover]}>
                {headline}
              </Text>
            )}
            <TouchableRipple
              role="link"
              onPress={() => go.push('Profile', { id: owner.id })}
              style={styles.byline}>
              <>
                <Avatar person={owner} size={26} ring />
                <Text variant="labelLarge" numberOfLines={2} style={[styles.name, onCover]}>
                  {[owner.displayName, formatDateRange(layer)].filter(Boolean).join(' · ')}
                </Text>
              </>
            </TouchableRipple>
          </LinearGradient>
        </View>
        <FigureBar figures={figures} photoCount={layer.photoCount} />
      </View>
      {!!layer.description && <Description text={layer.description} />}
      {scope.kind === 'trail' && (isNew || trail.visibility === 'private') && (
        <AudienceNotice trail={trail} />
      )}
      <UnfiledNotice scope={scope} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingHorizontal: 16, paddingTop: 12, paddingBottom: 2 },
  breadcrumb: { marginVertical: -10 },
  card: { borderRadius: 18, overflow: 'hidden' },
  hero: { minHeight: 164, justifyContent: 'space-between' },
  corners: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'flex-start',
    padding: 10,
  },
  scrim: { paddingTop: 30, paddingHorizontal: 12 },
  headline: { marginBottom: -6, fontSize: 22, lineHeight: 27, letterSpacing: 0 },
  byline: {
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  name: { flexShrink: 1 },
});
