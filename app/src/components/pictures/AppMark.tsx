// The app's icon: a route that ends in a pin.

import { Image } from 'expo-image';
import icon from '../../../assets/icon.svg';

type Props = { size: number };

export function AppMark({ size }: Props) {
  return <Image source={icon} accessibilityLabel="" style={{ width: size, height: size }} />;
}
