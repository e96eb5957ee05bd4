// FlashList reuses a row that scrolled away and leaves it where it was in the page, so the browser
// would tab through the rows out of order. This sends the focus to what is seen next.

import { groups } from 'd3-array';
import { tabbable } from 'tabbable';

const ROW = 'div[style^="flex-direction"][style*="position: absolute"]';

const rowOf = (stop: Element) => stop.closest<HTMLElement>(ROW);

function byPosition(a: Element, b: Element) {
  const [one, other] = [rowOf(a), rowOf(b)];
  return one && other ? one.offsetTop - other.offsetTop || one.offsetLeft - other.offsetLeft : 0;
}

export function tabInSeenOrder(event: KeyboardEvent, from: HTMLElement) {
  const inPage = tabbable(from.closest('[aria-modal=true]') ?? document.body);
  if (!inPage.includes(from)) return;
  const asSeen = groups(inPage, (stop) => rowOf(stop)?.parentElement ?? stop).flatMap(([, stops]) =>
    stops.sort(byPosition),
  );
  const nextIn = (stops: typeof inPage) => stops[stops.indexOf(from) + (event.shiftKey ? -1 : 1)];
  const next = nextIn(asSeen);
  if (!next || next === nextIn(inPage)) return;
  event.preventDefault();
  next.focus();
}
