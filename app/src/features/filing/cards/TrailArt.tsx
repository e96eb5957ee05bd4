// Three prints pinned along a route: what "From photos" makes.

import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { landscapes, useColors } from '../../../theme';

const PRINTS = [
  { x: 72, y: 96, turn: -8, pin: 166, colors: landscapes[0] },
  { x: 288, y: 84, turn: 7, pin: 156, colors: landscapes[2] },
  { x: 180, y: 68, turn: -1, pin: 140, colors: landscapes[1] },
];
const ROUTE =
  'M-130 168C-70 180-50 146-10 150S40 168 72 166S140 138 180 140S250 160 288 156S345 132 370 136S440 166 490 150';
const RIDGES = [
  'M-44 8l16-14 12 8 20-20 16 16 10-6 14 14v30h-88z',
  'M-44 20c16-12 30-8 44-2s30-2 44-6v24h-88z',
  'M-44 30c24-8 50 4 88-4v10h-88z',
];

export function TrailArt() {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.primaryContainer }]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 190" preserveAspectRatio="xMidYMid meet">
        <Path
          d={ROUTE}
          fill="none"
          stroke={colors.primary}
          strokeWidth={3}
          strokeDasharray="1 8"
          strokeLinecap="round"
        />
        {PRINTS.map(({ x, y, turn, pin, colors: [sky, sun, ...hills] }) => (
          <G key={x}>
            <Path d={`M${x} ${y}V${pin}`} stroke={colors.primary} strokeWidth={1.5} />
            <Circle
              cx={x}
              cy={pin}
              r={7}
              fill={colors.primary}
              stroke={colors.onBrand}
              strokeWidth={3}
            />
            <G transform={`translate(${x} ${y}) rotate(${turn})`}>
              <Rect x={-49} y={-41} width={98} height={88} rx={7} fill={colors.onBrand} />
              <Rect x={-44} y={-36} width={88} height={72} fill={sky} />
              <Circle cx={turn > 0 ? 26 : -22} cy={-21} r={7} fill={sun} />
              {RIDGES.map((ridge, index) => (
                <Path key={ridge} d={ridge} fill={hills[index]} />
              ))}
            </G>
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 360 / 190, maxHeight: 260 },
});
