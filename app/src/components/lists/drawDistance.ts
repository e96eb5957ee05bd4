// How far beyond the screen a list draws. Nothing at first, so that what is in view shows sooner.

import { useEffect, useState } from 'react';

/** FlashList's own. */
const USUAL = 250;

export function useDrawDistance(distance = USUAL) {
  // Not useDeferredValue: FlashList crashes when React abandons one of its renders.
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true));
    return () => clearTimeout(timer);
  }, []);
  return drawn ? distance : 0;
}
