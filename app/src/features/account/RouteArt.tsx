// A route with three photos along it, over hills: what the app makes, in one drawing.

import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { landscapes, useColors } from '../../theme';

const PHOTOS = [
  { x: 78, y: 82, tilt: -7, colors: landscapes[2] },
  { x: 196, y: 62, tilt: 4, colors: landscapes[1] },
  { x: 312, y: 76, tilt: -4, colors: landscapes[3] },
];

export function RouteArt() {
  const colors = useColors();
  const [, , , farHills, nearHills] = landscapes[0];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 390 130" preserveAspectRatio="xMidYMax slice">
        <Path d="M0 84 46 58l44 22 62-44 58 40 48-26 54 30 40-34 38 20v64H0z" fill={farHills} />
        <Path d="M0 104c60-22 110-14 180-10s140-20 210-4v41H0z" fill={nearHills} />
        <Path
          d="M-4 116c40-2 52-10 82-10s76-20 118-20 76 14 116 14 56-8 82-14"
          fill="none"
          stroke={colors.onBrand}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray="0.1 6"
        />
        {PHOTOS.map(({ x, y, tilt, colors: [sky, sun, far, , near] }) => (
          <G key={x} transform={`translate(${x} ${y})`}>
            <Circle
              cy={24}
              r={4.5}
              fill={colors.warning}
              stroke={colors.onBrand}
              strokeWidth={1.5}
            />
            <G transform={`rotate(${tilt})`}>
              <Rect x={-25} y={-32} width={50} height={46} rx={6} fill={colors.onBrand} />
              <Rect x={-22} y={-29} width={44} height={40} rx={3} fill={sky} />
              <Circle cx={11} cy={-19} r={4} fill={sun} />
              <Path d="M-22-2l14-14 12 11 7-5 11 9v9h-44z" fill={far} />
              <Path d="M-22 2c14-6 28 2 44-2v8q0 3-3 3h-38q-3 0-3-3z" fill={near} />
            </G>
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 3, overflow: 'hidden' },
});
