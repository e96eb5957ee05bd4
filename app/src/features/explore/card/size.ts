// Every card of a feed is the same size, so nothing shifts as pages and pictures arrive.

import { TOUCH_SIZE } from '../../../theme';

export const CARD_GAP = 16;
export const CARD_RADIUS = 20;
export const ROUTE_HEIGHT = 2 * TOUCH_SIZE + 8;
export const FOOTER_HEIGHT = TOUCH_SIZE + 4;

const NARROWEST_CARD = 310;
const MOST_COLUMNS = 3;

export type CardSize = { columns: number; width: number; coverHeight: number };

export function cardSizeFor(listWidth: number): CardSize {
  const room = listWidth - CARD_GAP;
  const columns = Math.max(
    1,
    Math.min(MOST_COLUMNS, Math.floor(room / (NARROWEST_CARD + CARD_GAP))),
  );
  const width = Math.floor(room / columns) - CARD_GAP;
  return { columns, width, coverHeight: Math.round(width * 0.6) };
}
