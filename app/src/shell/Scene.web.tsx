// A screen's content, out of reach of the keyboard and screen readers while it is not in front.

import { useIsFocused } from '@react-navigation/native';
import type { CSSProperties, PropsWithChildren } from 'react';
import { useFocusReturn } from '../services/keyboard';

/** A detached screen has no size in a browser, so its list would lose its place. */
export const sceneOptions = { detachPreviousScreen: false };

export function Scene({ children }: PropsWithChildren) {
  const resting = !useIsFocused();
  const scene = useFocusReturn<HTMLDivElement>(!resting);
  return (
    <div ref={scene} inert={resting} data-resting={resting || undefined} style={fill}>
      {children}
    </div>
  );
}

const fill: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 };
