// In a browser the viewer follows the keyboard and the wheel, and takes over pinching from the page.

import { useEffect, useEffectEvent } from 'react';
import type { DesktopInput } from './desktopInput';

const ZOOM_PER_PIXEL = 0.003;
/** A pinch on a trackpad arrives as a wheel with Control held, in much smaller steps. */
const ZOOM_PER_PINCH_PIXEL = 0.01;

export function useDesktopInput({ stage, keys, onWheel }: DesktopInput) {
  const handleKey = useEffectEvent((event: KeyboardEvent) => {
    const action = keys[event.key];
    const elsewhere =
      event.altKey || event.ctrlKey || event.metaKey || document.querySelector('[aria-modal=true]');
    if (!action || elsewhere) return;
    event.preventDefault();
    action();
  });
  const handleWheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    const rate = event.ctrlKey ? ZOOM_PER_PINCH_PIXEL : ZOOM_PER_PIXEL;
    onWheel(Math.exp(-event.deltaY * rate), { x: event.clientX, y: event.clientY });
  });

  useEffect(() => {
    const element = stage.current as unknown as HTMLElement;
    const opener = document.activeElement;
    Object.assign(element.style, { touchAction: 'none', userSelect: 'none', outline: 'none' });
    element.setAttribute('tabindex', '-1');
    element.focus({ preventScroll: true });
    const listening = new AbortController();
    const { signal } = listening;
    document.addEventListener('keydown', (event) => handleKey(event), { signal });
    element.addEventListener('wheel', (event) => handleWheel(event), { signal, passive: false });
    return () => {
      listening.abort();
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, [stage]);
}
