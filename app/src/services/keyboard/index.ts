// Phones handle a hardware keyboard themselves.

import type { Ref } from 'react';

export function completeKeyboardSupport(): void {}

/** The props of a photo in a grid, among which the arrow keys move. */
export const gridItem = {};

/** The ref for a part of the page that takes the keyboard's focus when it comes to the front. */
export const useFocusReturn = <Part>(_inFront: boolean): Ref<Part> => null;
