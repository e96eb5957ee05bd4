// A screen's content. Phones put a screen that is not in front out of reach by detaching it.

import type { PropsWithChildren } from 'react';

export const sceneOptions = {};

export const Scene = ({ children }: PropsWithChildren) => children;
