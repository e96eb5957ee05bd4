// The keys that react-native-web leaves out: Space to choose, and arrows to move through a menu.

const CHOICES = '[role=checkbox], [role=radio], [role=switch], [role=tab], [role=menuitem]';
const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

function onKeyDown(event: KeyboardEvent) {
  const { target, key } = event;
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
  addEventListener('keydown', onKeyDown);
}
