// A grid of photos or a group of options is one stop for Tab, and the arrow keys move within it.
// Otherwise hundreds of photos would stand between the first one and the buttons beneath.

const ITEMS = ':is([role=radio], [data-grid-item])[tabindex="0"]';

export const gridItem = { dataSet: { gridItem: '' } };

/** In the order in which they are seen, which a list that recycles its rows does not keep. */
function groupOf(item: HTMLElement) {
  const group = item.closest('[role=radiogroup], [aria-modal=true]') ?? document;
  return [...group.querySelectorAll<HTMLElement>(ITEMS)]
    .filter((each) => !each.closest('[inert]'))
    .map((element) => {
      const { left, top } = element.getBoundingClientRect();
      return { element, left, top: Math.round(top) };
    })
    .sort((a, b) => a.top - b.top || a.left - b.left);
}

function neighbourOf(item: HTMLElement, key: string) {
  const items = groupOf(item);
  const index = items.findIndex(({ element }) => element === item);
  const here = items[index];
  const ahead = /Right|Down/.test(key) ? items.slice(index + 1) : items.slice(0, index).reverse();
  if (!here || /Left|Right/.test(key)) return ahead[0];
  const nextTop = ahead.find(({ top }) => top !== here.top)?.top;
  const aside = ({ left }: typeof here) => Math.abs(left - here.left);
  return ahead.filter(({ top }) => top === nextTop).sort((a, b) => aside(a) - aside(b))[0];
}

/** The options that Tab passes on its way into a group: all but the chosen one, or the first in view. */
function passedIn(group: Element) {
  const options = [...group.querySelectorAll<HTMLElement>(ITEMS)];
  const { left } = group.getBoundingClientRect();
  const entry =
    options.find(({ ariaChecked }) => ariaChecked === 'true') ??
    options.find((option) => option.getBoundingClientRect().right > left);
  return options.filter((option) => option !== entry);
}

function steerTab(from: HTMLElement) {
  const own = from.matches(ITEMS) ? groupOf(from).map(({ element }) => element) : [];
  const others = [...document.querySelectorAll('[role=radiogroup]')].flatMap(passedIn);
  const passed = [...own, ...others].filter((element) => element !== from);
  const setTabIndex = (value: number) => passed.forEach((element) => (element.tabIndex = value));
  setTabIndex(-1);
  // By the time that the focus leaves, the browser has chosen where it goes.
  const restore = () => setTabIndex(0);
  from.addEventListener('blur', restore, { once: true });
  setTimeout(restore);
}

export function onKeyInGroup(event: KeyboardEvent, item: HTMLElement) {
  if (event.altKey || event.ctrlKey || event.metaKey) return;
  if (event.key === 'Tab') return steerTab(item);
  if (!item.matches(ITEMS)) return;
  const next = event.key.startsWith('Arrow') && neighbourOf(item, event.key)?.element;
  if (!next) return;
  event.preventDefault();
  next.focus({ preventScroll: true });
  next.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  if (next.closest('[role=radiogroup]')) next.click();
}
