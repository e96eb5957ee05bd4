// What the scrubber's handle needs in a browser: keys, and a drag that selects and scrolls nothing.

import type { KeyboardEvent } from 'react';

const STEPS: Record<string, number> = {
  ArrowUp: -1,
  ArrowLeft: -1,
  ArrowDown: 1,
  ArrowRight: 1,
  PageUp: -10,
  PageDown: 10,
  Home: -Infinity,
  End: Infinity,
};

export const stepping = (step: (by: number) => void) => ({
  tabIndex: 0,
  'aria-orientation': 'vertical',
  onKeyDown(event: KeyboardEvent) {
    const by = STEPS[event.key];
    if (!by) return;
    event.preventDefault();
    step(by);
  },
});

export const handleStyle = { cursor: 'grab', touchAction: 'none', userSelect: 'none' };
