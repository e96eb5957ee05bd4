// The keys that react-native-web leaves out: Enter on a link, Space to choose, arrows in a menu,
// and Tab through a long list.

import { trackFocus } from './focus.web';
import { sortListRows } from './rowOrder.web';

export { useFocusReturn } from './focus.web';

const CHOICES = '[role=checkbox], [role=radio], [role=switch], [role=tab], [role=menuitem]';
const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

function onKeyDown(event: KeyboardEvent) {
  const { target, key } = event;
  if (key === 'Tab') return sortListRows();
  if (!(target instanceof HTMLElement)) return;
  if (key === 'Enter' && !event.repeat && target.matches('[role=link]:not(a)')) target.click();
  if (!(target instanceof HTMLDivElement) || !target.matches(CHOICES)) return;
  const step = STEPS[key];
  const items = [...(target.closest('[role=menu]')?.querySelectorAll<HTMLElement>(CHOICES) ?? [])];
  if (key === ' ') {
    event.preventDefault();
    if (!event.repeat) target.click();
  } else if (step && items.length > 0) {
    event.preventDefault();
    items.at((items.indexOf(target) + step) % items.length)?.focus();
  }
}

export function completeKeyboardSupport() {
  trackFocus();
  // Before a pressable stops the event.
  addEventListener('keydown', onKeyDown, true);
}
