// The keys that react-native-web leaves out: Enter on a link, Space to choose, arrows in a menu,
// a grid or a group, and Tab through a long list.

import { trackFocus } from './focus.web';
import { onKeyInGroup } from './groups.web';
import { tabInSeenOrder } from './listOrder.web';

export { useFocusReturn } from './focus.web';
export { gridItem } from './groups.web';

const CHOICES = '[role=checkbox], [role=radio], [role=switch], [role=tab], [role=menuitem]';
const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

function onKeyDown(event: KeyboardEvent) {
  const { target, key } = event;
  if (!(target instanceof HTMLElement)) return;
  onKeyInGroup(event, target);
  if (key === 'Tab') tabInSeenOrder(event, target);
  if (key === 'Enter' && target.matches('[role=link]:not(a)')) {
    // Or the same stroke would go on to press the new screen's Back, which has the focus by then.
    event.preventDefault();
    if (!event.repeat) target.click();
  }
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
