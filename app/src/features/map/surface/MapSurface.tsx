// The map on a phone: the system's own, or a plain one where Android has no key for Google's.

import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { PlainMap } from './phone/PlainMap';
import { SystemMap } from './phone/SystemMap';
import type { SurfaceProps } from './types';

/** Without a key, Google's map ends the whole app as soon as it is shown. */
const hasSystemMap = () =>
  Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasMapsKey === true;

export const canPinch = hasSystemMap;

export function MapSurface(props: SurfaceProps) {
  return hasSystemMap() ? <SystemMap {...props} /> : <PlainMap {...props} />;
}
