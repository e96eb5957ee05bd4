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
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UnfiledNotice } from '../../filing';
import { Breadcrumb, Description } from '../../layers';
import { AudienceNotice } from '../../sharing';
import { FigureBar } from './FigureBar';
import { Hero } from './Hero';
import { placeLabel } from '../../../services/placeLabel';

type Props = {
  scope: Scope;
  trail: Trail;
  layer: Layer;
  outline?: Outline;
  photos?: JourneyPhoto[];
};

export function Header({ scope, trail, layer, outline, photos }: Props) {
  const { t } = useTranslation();
  const figures = useMemo(() => figuresOf(photos ?? []), [photos]);
  const { startPlace, endPlace } = figures;
  const [from, to] = [startPlace, endPlace].map((place) => (place ? placeLabel(place) : undefined));
  const travelled = startPlace?.name !== endPlace?.name && figures.days <= LONGEST_TRIP_DAYS;
  // Later on the badge is enough, and the photos get the room.
  const [isNew] = useState(() => Date.now() - Date.parse(trail.createdAt) < HOUR);

  return (
    <View style={styles.header}>
      {scope.kind === 'subTrail' && outline && (
        <Breadcrumb scope={scope} outline={outline} style={styles.breadcrumb} />
      )}
      <View style={styles.card}>
        <Hero
          trail={trail}
          layer={layer}
          route={travelled ? t('trail.fromTo', { from, to }) : undefined}
        />
        <FigureBar figures={figures} photoCount={layer.photoCount} />
      </View>
      {!!layer.description && <Description text={layer.description} />}
      {scope.kind === 'trail' && isNew && <AudienceNotice trail={trail} />}
      <UnfiledNotice scope={scope} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingHorizontal: 16, paddingTop: 8, paddingBottom: 2 },
  breadcrumb: { marginVertical: -8 },
  card: { borderRadius: 15, overflow: 'hidden' },
});
