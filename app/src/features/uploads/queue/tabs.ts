// A phone runs one copy of the app, so there is nobody to share the queue with.

import type { Update } from './update';

export const tellOtherTabs = (_update: Update): void => {};

export const hearOtherTabs = (_listener: (update: Update) => void): void => {};

export const exclusively = (_id: string, work: () => Promise<void>): Promise<boolean> =>
  work().then(() => true);

export const whenFree = (_name: string, work: () => Promise<void>): Promise<void> => work();

export const whileCopying = whenFree;
