// The top of a trail or a sub-trail: its cover and its description.

import {
  figuresOf,
  type JourneyPhoto,
  type Layer,
  type Outline,
  type Scope,
  type Trail,
} from '@travel-memory/core';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../../services/units';
import { UnfiledNotice } from '../../filing';
import { Breadcrumb, Description } from '../../layers';
import { figuresLabel } from './figures';
import { Hero } from './Hero';

type Props = {
  scope: Scope;
  trail: Trail;
  layer: Layer;
  outline?: Outline;
  photos?: JourneyPhoto[];
};

export function Header({ scope, trail, layer, outline, photos }: Props) {
  const units = useUnits();
  const figures = useMemo(() => figuresOf(photos ?? []), [photos]);
  return (
    <>
      {scope.kind === 'subTrail' && outline && (
        <Breadcrumb scope={scope} outline={outline} style={styles.inset} />
      )}
      <Hero
        trail={trail}
        layer={layer}
        outline={outline}
        figures={figuresLabel(figures, layer.photoCount, units)}
      />
      {!!layer.description && (
        <View style={[styles.inset, styles.description]}>
          <Description text={layer.description} />
        </View>
      )}
      <View style={styles.inset}>
        <UnfiledNotice scope={scope} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: 16 },
  description: { marginTop: 10 },
});
