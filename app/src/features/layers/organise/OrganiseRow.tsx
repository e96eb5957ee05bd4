// One row of the Organise screen: a slice of its sub-trail's card, with a handle and a menu.

import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { Icon } from 'react-native-paper';
import { TOUCH_SIZE, useColors } from '../../../theme';
import { LayerLine } from '../LayerLine';
import { ROW_HEIGHT, type Row } from './arrangement';

type Props = {
  row: Row;
  handleProps?: ViewProps;
  menu?: ReactNode;
  faded?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function OrganiseRow({ row, handleProps, menu, faded, style }: Props) {
  const colors = useColors();
  return (
    <View style={style}>
      <View style={[styles.row, faded && styles.faded]}>
        <View
          aria-hidden
          testID={`handle ${row.layer.title}`}
          style={styles.handle}
          {...handleProps}>
          <Icon source="drag-vertical" size={24} color={colors.onSurfaceVariant} />
        </View>
        <LayerLine layer={row.layer} heading={row.kind === 'subTrail'} />
        {menu}
      </View>
    </View>
  );
}

/** Browsers must neither scroll nor select text from here. Phones ignore these. */
const grabbable = { touchAction: 'none', userSelect: 'none', cursor: 'grab' } as object;

const styles = StyleSheet.create({
  row: { height: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  faded: { opacity: 0.3 },
  handle: {
    ...grabbable,
    width: TOUCH_SIZE,
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
