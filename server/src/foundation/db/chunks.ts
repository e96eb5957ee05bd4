// Both engines cap the parameters of one statement, so long lists go in pieces. A selection of
// photos needs none: its ids are a third of SQLite's cap.

export function* chunksOf<Item>(items: readonly Item[], size = 500): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
