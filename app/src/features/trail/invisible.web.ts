// Puts a pane out of sight and of the keyboard's reach while it keeps its size and scroll position.

export const invisible = { opacity: 0, pointerEvents: 'none', visibility: 'hidden' };
