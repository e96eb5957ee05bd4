// A tab's content. Phones put a tab that is not in front out of reach by themselves.

import type { PropsWithChildren } from 'react';

export const TabScene = ({ children }: PropsWithChildren) => children;
