// A phone has no keys or wheel for the viewer to listen to.

import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Point } from './zoom';

export type DesktopInput = {
  stage: RefObject<View | null>;
  /** By the name of the key. */
  keys: Record<string, () => void>;
  onWheel: (by: number, at: Point) => void;
};

export const useDesktopInput: (input: DesktopInput) => void = () => undefined;
