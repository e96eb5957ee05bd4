// One change to the queue, in the form that is also sent to other tabs.

import type { Change, QueueItem } from './item';

export type Update = {
  added?: QueueItem[];
  changed?: [id: string, change: Change][];
  removed?: string[];
};
