// How far beyond the screen a list draws. Nothing at first, so that what is in view shows sooner.

import { useDeferredValue } from 'react';

/** FlashList's own. */
const USUAL = 250;

export const useDrawDistance = (distance = USUAL) => useDeferredValue(distance, 0);
