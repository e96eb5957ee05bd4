// One row of the Organise screen: a slice of its sub-trail's card, with a handle and a menu.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { TOUCH_SIZE, useColors } from '../../../theme';
import { LayerLine } from '../LayerLine';
import type { Row } from './arrangement';

type Props = {
  row: Row;
  menu: ReactNode;
  lifted: boolean;
  onGrab: () => void;
  onLetGo: () => void;
};

export function OrganiseRow({ row, menu, lifted, onGrab, onLetGo }: Props) {
  const colors = useColors();
  const heading = row.kind === 'subTrail';
  const atRest = heading ? colors.stop : colors.elevation.level2;
  return (
    <View
      style={[
        styles.row,
        heading && styles.opensCard,
        row.endsCard && styles.endsCard,
        lifted && styles.lifted,
        { backgroundColor: lifted ? colors.primaryContainer : atRest },
      ]}>
      <View
        aria-hidden
        testID={`handle ${row.layer.title}`}
        style={styles.handle}
        onStartShouldSetResponder={() => true}
        onResponderGrant={onGrab}
        onResponderRelease={onLetGo}>
        <Icon source="drag-vertical" size={24} color={colors.onSurfaceVariant} />
      </View>
      <LayerLine layer={row.layer} heading={heading} />
      {menu}
    </View>
  );
}

const HEIGHT = 60;
const RADIUS = 15;
/** Browsers must neither scroll nor select text from here. Phones ignore these. */
const grabbable = { touchAction: 'none', userSelect: 'none', cursor: 'grab' } as object;

const styles = StyleSheet.create({
  row: { height: HEIGHT, flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  opensCard: { marginTop: 12, borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  endsCard: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  lifted: { borderRadius: RADIUS },
  handle: {
    ...grabbable,
    width: TOUCH_SIZE,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
