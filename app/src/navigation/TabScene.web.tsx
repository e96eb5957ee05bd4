// A tab's content, out of reach of the keyboard and screen readers while it is not in front.

import { useIsFocused } from '@react-navigation/native';
import type { CSSProperties, PropsWithChildren } from 'react';

export function TabScene({ children }: PropsWithChildren) {
  const resting = !useIsFocused();
  return (
    <div inert={resting} data-resting={resting || undefined} style={fill}>
      {children}
    </div>
  );
}

const fill: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 };
