// Where a sub-trail or an album sits, with the way up to each layer above it.

import type { Outline, Scope } from '@travel-memory/core';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { layerOf } from '../../data/outline';
import { useGo } from '../../navigation/routes';
import { TOUCH_SIZE, useColors } from '../../theme';

type Props = { scope: Scope; outline: Outline; style?: StyleProp<ViewStyle> };

export function Breadcrumb({ scope, outline, style }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const go = useGo();
  const album = outline.albums.find(({ id }) => id === scope.id);
  const subTrail = outline.subTrails.find(({ id }) => id === album?.subTrailId);
  const above = [
    { screen: 'Trail', layer: outline.trail },
    ...(subTrail ? [{ screen: 'SubTrail', layer: subTrail } as const] : []),
  ] as const;

  /** Back to that screen if it is beneath this one, so that going up never piles up screens. */
  function open(screen: 'Trail' | 'SubTrail', id: string) {
    const { routes, index } = go.getState();
    const beneath = routes.findIndex(
      ({ name, params }) => name === screen && params && 'id' in params && params.id === id,
    );
    if (beneath >= 0) go.pop(index - beneath);
    else go.push(screen, { id });
  }

  return (
    <View role="navigation" aria-label={t('layers.breadcrumb')} style={[styles.row, style]}>
      {above.map(({ screen, layer: { id, title } }) => (
        <Fragment key={id}>
          <TouchableRipple role="link" onPress={() => open(screen, id)} style={styles.link}>
            <Text variant="labelLarge" numberOfLines={1} style={{ color: colors.primary }}>
              {title}
            </Text>
          </TouchableRipple>
          <Icon source="chevron-right" size={18} color={colors.onSurfaceVariant} />
        </Fragment>
      ))}
      <Text
        variant="labelLarge"
        numberOfLines={1}
        style={[styles.here, { color: colors.onSurfaceVariant }]}>
        {layerOf(outline, scope)?.title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  link: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    flexShrink: 1,
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'center',
  },
  here: { flexShrink: 1 },
});
