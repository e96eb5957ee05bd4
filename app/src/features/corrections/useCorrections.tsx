// Lets any screen open the corrections for some of a trail's photos.

import { useCallback, useState } from 'react';
import { requireOnline } from '../../data/action';
import { CorrectionFlow } from './CorrectionFlow';
import type { Step } from './selection';

/** Render `element` once. Without a step, `open` shows the menu of all corrections. */
export function useCorrections(trailId: string) {
  const [request, setRequest] = useState<{ photoIds: readonly string[]; step?: Step }>();
  const open = useCallback((photoIds: readonly string[], step?: Step) => {
    if (requireOnline()) setRequest({ photoIds, step });
  }, []);
  const close = useCallback(() => setRequest(undefined), []);
  const element = request && <CorrectionFlow trailId={trailId} {...request} onClose={close} />;
  return { open, element };
}
