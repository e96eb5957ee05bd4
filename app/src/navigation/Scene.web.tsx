// A screen's content, out of reach of the keyboard and screen readers while it is not in front.

import { useIsFocused } from '@react-navigation/native';
import type { CSSProperties, PropsWithChildren } from 'react';

/** A detached screen has no size in a browser, so its list would lose its place. */
export const sceneOptions = { detachPreviousScreen: false };

export function Scene({ children }: PropsWithChildren) {
  const resting = !useIsFocused();
  return (
    <div inert={resting} data-resting={resting || undefined} style={fill}>
      {children}
    </div>
  );
}

const fill: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 };
