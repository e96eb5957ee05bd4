// FlashList reuses a row that scrolled away for the next one and leaves it where it was in the page,
// so Tab would skip it. This puts the rows in the order in which they are seen.

const ROWS = 'div[style^="flex-direction"][style*="position: absolute"]';

function sortRows(list: Element) {
  const rows = [...list.querySelectorAll<HTMLElement>(`:scope > ${ROWS}`)].sort(
    (a, b) => a.offsetTop - b.offsetTop || a.offsetLeft - b.offsetLeft,
  );
  // A row that is moved loses the focus, so the others go around that one.
  const focused = rows.findIndex((row) => row.contains(document.activeElement));
  const fixed = Math.max(0, focused);
  rows.slice(fixed).reduce((last, row) => {
    if (last.nextSibling !== row) last.after(row);
    return row;
  });
  rows.slice(0, fixed + 1).reduceRight((next, row) => {
    if (next.previousSibling !== row) next.before(row);
    return row;
  });
}

export function sortListRows() {
  const lists = new Set([...document.querySelectorAll(ROWS)].map((row) => row.parentElement));
  for (const list of lists) if (list) sortRows(list);
}
