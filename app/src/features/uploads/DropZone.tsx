// Phones have nothing to drop photos from.

import type { PropsWithChildren } from 'react';
import type { Destination } from './queue/item';

export type Props = PropsWithChildren<{
  /** Without one, nothing can be dropped. */
  destination?: Destination | null;
  /** Called when a drop has put files in the queue. */
  onDrop?: () => void;
}>;

export const canDrop: boolean = false;

export const DropZone = ({ children }: Props) => children;
