// Keeps what is being typed on the device until it is saved.

import { useEffect, useRef } from 'react';
import { clearDraft, loadDraft, saveDraft } from '../../services/drafts';

/** `value` is undefined while there is nothing worth keeping. What was kept is given to `restore`. */
export function useDraft<Value>(
  name: string | undefined,
  value: Value | undefined,
  restore: (value: Value) => unknown,
) {
  const latest = useRef({ value, restore });
  const stored = useRef(false);
  useEffect(() => {
    latest.current = { value, restore };
  });

  useEffect(() => {
    if (!name) return;
    let current = true;
    void loadDraft<Value>(name).then((draft) => {
      if (current && draft !== undefined && latest.current.value === undefined)
        latest.current.restore(draft);
    });
    return () => {
      current = false;
      stored.current = false;
    };
  }, [name]);

  useEffect(() => {
    if (!name) return;
    if (value !== undefined) void saveDraft(name, value);
    else if (stored.current) void clearDraft(name);
    stored.current = value !== undefined;
  }, [name, value]);
}
