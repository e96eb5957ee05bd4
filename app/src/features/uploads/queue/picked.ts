// Picked files that the queue has no copy of yet. Only this tab can read them, and only while it is open.

import type { Content } from '../images/types';
import type { QueueItem } from './item';

const held = new Map<string, { content: Content; onLetGo: () => void }>();

export const pickedContent = (id: string): Content | undefined => held.get(id)?.content;

export const isAtHand = ({ id, copy }: QueueItem): boolean => copy !== 'none' || held.has(id);

/** Resolves when the file is no longer needed. */
export const holdPicked = (id: string, content: Content): Promise<void> =>
  new Promise((onLetGo) => held.set(id, { content, onLetGo }));

export function letGo(id: string): void {
  held.get(id)?.onLetGo();
  held.delete(id);
}

export const letGoAll = (): void => [...held.keys()].forEach(letGo);
