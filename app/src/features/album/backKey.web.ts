// The Escape key, for leaving a mode without leaving the screen.

/** Returns the function that stops listening. */
export function onBackKey(action: () => void): () => void {
  const listener = ({ key }: KeyboardEvent) => {
    // An open menu or sheet takes the key first.
    if (key === 'Escape' && !document.querySelector('[aria-modal="true"]')) action();
  };
  document.addEventListener('keydown', listener);
  return () => document.removeEventListener('keydown', listener);
}
