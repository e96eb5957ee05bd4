// Keeps what is being typed on the device until it is saved.

import { useEffect, useEffectEvent, useRef } from 'react';
import { clearDraft, loadDraft, saveDraft } from '../../services/drafts';

/** `value` is undefined while there is nothing worth keeping. What was kept is given to `restore`. */
export function useDraft<Value>(
  name: string | undefined,
  value: Value | undefined,
  restore: (value: Value) => unknown,
) {
  const stored = useRef(false);
  const text = JSON.stringify(value) as string | undefined;
  const onLoaded = useEffectEvent((draft: Value) => value === undefined && restore(draft));

  useEffect(() => {
    if (!name) return;
    let current = true;
    void loadDraft<Value>(name).then((draft) => current && draft !== undefined && onLoaded(draft));
    return () => {
      current = false;
      stored.current = false;
    };
  }, [name]);

  useEffect(() => {
    if (!name) return;
    if (text !== undefined) void saveDraft(name, JSON.parse(text));
    else if (stored.current) void clearDraft(name);
    stored.current = text !== undefined;
  }, [name, text]);
}
