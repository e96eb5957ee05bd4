// Hands the focus to a screen or pane that comes to the front, or whose focused control has gone:
// where it last was, or its first control.

import { useEffect, useRef } from 'react';

const REMEMBERED = 100;

/** Newest first. Empty while a pointer is in use. */
let visited: HTMLElement[] = [];
const partsInFront = new Set<HTMLElement>();

const isHidden = (element: Element) => element.closest('[inert], [aria-hidden=true]') !== null;

function returnFocus(part: HTMLElement) {
  const focused = document.activeElement;
  const lost = !focused || focused === document.body || isHidden(focused);
  if (!lost || visited.length === 0) return;
  const controls = [...visited, ...part.querySelectorAll<HTMLElement>('[tabindex="0"]')];
  controls.find((each) => part.contains(each) && !isHidden(each))?.focus({ preventScroll: true });
}

/** A modal looks after its own focus. */
function recoverFocus() {
  if (document.activeElement !== document.body || visited[0]?.isConnected) return;
  const part = [...partsInFront].findLast((each) => !isHidden(each));
  if (part && !document.querySelector('[aria-modal=true]')) returnFocus(part);
}

export function trackFocus() {
  // No event tells that the focused element was removed.
  const changes = new MutationObserver(() => setTimeout(recoverFocus));
  addEventListener(
    'pointerdown',
    () => {
      visited = [];
      changes.disconnect();
    },
    true,
  );
  addEventListener(
    'keydown',
    ({ target }) => {
      if (!(target instanceof HTMLElement)) return;
      const others = visited.filter((other) => other !== target && other.isConnected);
      visited = [target, ...others].slice(0, REMEMBERED);
      changes.observe(document.body, { childList: true, subtree: true });
    },
    true,
  );
}

export function useFocusReturn<Part>(inFront: boolean) {
  const part = useRef<Part>(null);
  useEffect(() => {
    const element = part.current;
    if (!inFront || !(element instanceof HTMLElement)) return;
    partsInFront.add(element);
    returnFocus(element);
    return () => void partsInFront.delete(element);
  }, [inFront]);
  return part;
}
