// What every row of a timeline needs to know and can do, without passing it through the list.

import type { JourneyPhoto, Moment, Person, StoryStop } from '@travel-memory/core';
import { createContext, useContext } from 'react';
import type { MenuItem } from '../../components/controls/PopupMenu';

export type RowTools = {
  /** A card's width, which its photos fill. */
  photosWidth: number;
  columns: number;
  /** Whose badge a photo carries. The owner’s carry none. */
  creditOf: (photo: JourneyPhoto) => Person | undefined;
  openPhoto: (photo: JourneyPhoto) => void;
  showOnMap: (stop: StoryStop) => void;
  setOpen: (stop: StoryStop, open: boolean) => void;
  /** Empty for those who may change nothing about the stop. */
  menuOf: (stop: StoryStop) => MenuItem[];
  /** Starts a note at this moment. Undefined for those who may not add to its album. */
  writerAt: (moment: Moment) => (() => void) | undefined;
};

export const CARD_MARGIN = 16;
export const CARD_PADDING = 12;
export const CARD_RADIUS = 16;
export const PHOTO_GAP = 2;
export const DAY_BAR_HEIGHT = 46;

export const RowContext = createContext<RowTools | null>(null);

export function useRowContext(): RowTools {
  const rowTools = useContext(RowContext);
  if (!rowTools) throw new Error('A timeline row was drawn outside a timeline');
  return rowTools;
}
