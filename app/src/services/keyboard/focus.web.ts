// Hands the focus to a screen or pane that comes to the front: where it last was, or its first control.

import { useEffect, useRef } from 'react';

const REMEMBERED = 100;

/** Newest first. Empty while a pointer is in use. */
let visited: HTMLElement[] = [];

export function trackFocus() {
  addEventListener('pointerdown', () => (visited = []), true);
  addEventListener(
    'keydown',
    ({ target }) => {
      if (!(target instanceof HTMLElement)) return;
      const others = visited.filter((other) => other !== target && other.isConnected);
      visited = [target, ...others].slice(0, REMEMBERED);
    },
    true,
  );
}

const isHidden = (element: Element) => element.closest('[inert], [aria-hidden=true]') !== null;

function returnFocus(part: HTMLElement) {
  const focused = document.activeElement;
  const lost = !focused || focused === document.body || isHidden(focused);
  if (!lost || visited.length === 0) return;
  const controls = [...visited, ...part.querySelectorAll<HTMLElement>('[tabindex="0"]')];
  controls.find((each) => part.contains(each) && !isHidden(each))?.focus({ preventScroll: true });
}

export function useFocusReturn<Part>(inFront: boolean) {
  const part = useRef<Part>(null);
  useEffect(() => {
    if (inFront && part.current instanceof HTMLElement) returnFocus(part.current);
  }, [inFront]);
  return part;
}
