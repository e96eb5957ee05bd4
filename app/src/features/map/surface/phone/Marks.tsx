// What stands on a phone's map: a photo's pin, the route's two ends, and the cursor.

import { routeEndGlyphs } from '@travel-memory/core';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import Svg, { Circle, Path } from 'react-native-svg';
import { Picture } from '../../../../components/pictures/Picture';
import { photoPath } from '../../../../data/pictures';
import { placeLabel } from '../../../../services/placeLabel';
import { useColors } from '../../../../theme';
import { END_SIZE, PIN_LIFT, PIN_SIZE, type MapPhoto } from '../../plot';
import { useMapColors } from '../../useMapTheme';
import { pinCount } from '../../words';

const BADGE_ROOM = 10;
const TIP = 10;
/** Android draws a marker into a bitmap, so the badges must lie inside this box. */
export const PIN_BOX = {
  width: PIN_SIZE + 2 * BADGE_ROOM,
  height: BADGE_ROOM + PIN_SIZE + PIN_LIFT,
};

/** What a stop's name takes up beyond that box: above it, and on each side. */
export const NAME_ROOM = { top: 36, side: 34 };

type Props = { photo: MapPhoto; count: number; name?: string; onDisplay?: () => void };

export function PinMark({ photo, count, name, onDisplay }: Props) {
  const { frame, route, onRoute } = useMapColors();
  const badge = { backgroundColor: route, borderColor: frame };
  const oneLine = { numberOfLines: 1, allowFontScaling: false, style: { color: onRoute } };
  return (
    <View collapsable={false} style={PIN_BOX}>
      <View style={[styles.tip, { backgroundColor: frame }]} />
      <View style={[styles.frame, { backgroundColor: frame }]}>
        {photo.unsent ? (
          <View style={[styles.picture, { backgroundColor: photo.color }]} />
        ) : (
          <Picture
            path={photoPath(photo.id, 'thumb')}
            color={photo.color}
            transition={0}
            onDisplay={onDisplay}
            style={styles.picture}
          />
        )}
      </View>
      {count > 1 && (
        <View style={[styles.badge, styles.count, badge]}>
          <Text variant="labelSmall" allowFontScaling={false} style={{ color: onRoute }}>
            {pinCount(count)}
          </Text>
        </View>
      )}
      {!!name && (
        <View style={styles.nameRoom}>
          <View style={[styles.name, { backgroundColor: route }]}>
            <Text variant="labelSmall" {...oneLine}>
              {name}
            </Text>
            {photo.place && (
              <Text variant="bodySmall" {...oneLine}>
                {placeLabel(photo.place)}
              </Text>
            )}
          </View>
        </View>
      )}
      {photo.placeHidden && (
        <View testID="map-lock" style={[styles.badge, styles.lock, badge]}>
          <Icon source="lock" size={11} color={onRoute} />
        </View>
      )}
    </View>
  );
}

export function EndMark({ kind }: { kind: 'start' | 'end' }) {
  const { route, onRoute } = useMapColors();
  const [fill, ink] = kind === 'start' ? [route, onRoute] : [onRoute, route];
  return (
    <Svg width={END_SIZE} height={END_SIZE} viewBox="0 0 24 24">
      <Circle cx={12} cy={12} r={11} fill={fill} stroke={ink} strokeWidth={2} />
      <Path d={routeEndGlyphs[kind]} fill={ink} />
    </Svg>
  );
}

export function CursorMark() {
  const look = { backgroundColor: useColors().tertiary, borderColor: useMapColors().frame };
  return <View style={[styles.cursor, look]} />;
}

const styles = StyleSheet.create({
  frame: { margin: BADGE_ROOM, width: PIN_SIZE, height: PIN_SIZE, padding: 2, borderRadius: 11 },
  picture: { flex: 1, borderRadius: 9 },
  tip: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: PIN_LIFT - 4,
    width: TIP,
    height: TIP,
    transform: [{ rotate: '45deg' }],
  },
  badge: {
    position: 'absolute',
    minWidth: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  nameRoom: {
    position: 'absolute',
    bottom: PIN_BOX.height + 2,
    left: -NAME_ROOM.side,
    right: -NAME_ROOM.side,
    alignItems: 'center',
  },
  name: { alignItems: 'center', paddingHorizontal: 7, borderRadius: 8 },
  count: { top: 0, right: 0, paddingHorizontal: 4 },
  lock: { bottom: PIN_LIFT - 5, left: 3 },
  cursor: { width: END_SIZE, height: END_SIZE, borderRadius: END_SIZE / 2, borderWidth: 4 },
});
