// Keeps a right-to-left name or title from reordering the English around it.

/** Right-to-left scripts, and the controls that force a direction. */
const TURNS_TEXT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u200f\u202a-\u202e\u2066-\u2068]/;

/**
 * Any other text comes back unchanged. The leading left-to-right mark is for browsers, which take a
 * line's direction from its first letter even inside an isolate.
 */
export const isolated = (text: string) =>
  TURNS_TEXT.test(text) ? `\u200e\u2068${text}\u2069` : text;
