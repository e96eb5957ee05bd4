// The photos whose thumbnails a screen is waiting to show.

const waiting = new Map<string, number>();

export const isAwaited = (id: string): boolean => waiting.has(id);

/** Returns the function that ends the wait. */
export function awaitThumb(id: string): () => void {
  waiting.set(id, (waiting.get(id) ?? 0) + 1);
  return () => {
    const left = (waiting.get(id) ?? 1) - 1;
    if (left > 0) waiting.set(id, left);
    else waiting.delete(id);
  };
}
