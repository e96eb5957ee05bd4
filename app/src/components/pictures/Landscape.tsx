// Hills under a sun, in one of a few moods: the picture for whatever has none of its own.

import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { landscapes, pickFor } from '../../theme';

type Props = { seed: string; style?: StyleProp<ViewStyle> };

const RIDGES = [
  'M0 118 38 96l30 14 52-46 34 30 26-12 44 34 40-38 56 40v82H0z',
  'M0 142c34-24 62-26 98-8s62 14 98-4 78-16 124 10v60H0z',
  'M0 170c52-18 96-12 150 2s112 6 170-14v42H0z',
];

export function Landscape({ seed, style }: Props) {
  const [sky, sun, ...hills] = pickFor(seed, landscapes);
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: sky }, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 320 200"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}>
        <Circle
          cx={pickFor(`${seed}sun`, [84, 176, 208, 236])}
          cy={56}
          r={17}
          fill={sun}
          opacity={0.85}
        />
        {RIDGES.map((ridge, index) => (
          <Path key={ridge} d={ridge} fill={hills[index]} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
