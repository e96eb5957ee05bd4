// A map with its buttons, filling the space that it is given.

import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/controls/Button';
import { useWide } from '../../components/frame/layout';
import { useColors } from '../../theme';
import { canPinch, MapSurface } from './surface/MapSurface';
import type { SurfaceProps } from './surface/types';
import type { MapCamera } from './useCamera';
import { useMapColors } from './useMapTheme';

type Action = { icon: string; label: string; onPress: () => void };

type Props = PropsWithChildren<
  Omit<SurfaceProps, 'size' | 'target' | 'onMoved'> & {
    camera: MapCamera;
    actions?: Action[]; /** Also where the map could be pinched. */
    zoomButtons?: boolean; /** Lies over the map, beneath the top row. */
    inset?: ReactNode;
  }
>;

export function MapFrame({
  camera,
  actions = [],
  zoomButtons,
  inset,
  children,
  ...surface
}: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { land } = useMapColors();
  const { size, target, steer } = camera;
  // On a small map that can be pinched, zoom buttons would only be in the way.
  const zooming: Action[] =
    useWide() || !canPinch() || zoomButtons
      ? [
          { icon: 'plus', label: t('map.zoomIn'), onPress: () => steer.zoomBy(1) },
          { icon: 'minus', label: t('map.zoomOut'), onPress: () => steer.zoomBy(-1) },
        ]
      : [];

  const buttons = (list: Action[]) =>
    list.map((action) => (
      <IconButton
        key={action.icon}
        {...action}
        size={22}
        mode="outlined"
        iconColor={colors.onSurface}
        containerColor={colors.surface}
        style={[styles.button, { borderColor: colors.outlineVariant }]}
      />
    ));

  return (
    <View testID="map" onLayout={steer.onLayout} style={[styles.frame, { backgroundColor: land }]}>
      {size && target && (
        <MapSurface {...surface} size={size} target={target} onMoved={steer.onMoved} />
      )}
      <View style={styles.top}>
        <View style={styles.lead}>{children}</View>
        {buttons(actions)}
      </View>
      {inset}
      <View style={styles.zooming}>{buttons(zooming)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 160, overflow: 'hidden' },
  top: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 6,
    padding: 8,
    pointerEvents: 'box-none',
  },
  lead: { flex: 1, alignItems: 'flex-start', gap: 8, pointerEvents: 'box-none' },
  zooming: { position: 'absolute', right: 8, bottom: 24, gap: 6 },
  button: { borderRadius: 12 },
});
