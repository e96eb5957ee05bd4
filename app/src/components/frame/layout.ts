// The sizes that screens share, and whether there is room for more than a phone's layout.

import { useWindowDimensions } from 'react-native';

export const TOP_BAR_HEIGHT = 60;
export const TAB_BAR_HEIGHT = 68;
export const RAIL_WIDTH = 88;

/** The widest that a screen's content grows: a column of text or rows, a grid, or a map. */
export const contentWidths = { narrow: 720, wide: 1240, full: '100%' } as const;
export type ContentWidth = keyof typeof contentWidths;

const WIDE_FROM = 840;
const TALL_FROM = 760;

export const useWide = () => useWindowDimensions().width >= WIDE_FROM;

/** Whether a header must give way, so that photos show without scrolling. */
export const useShort = () => useWindowDimensions().height < TALL_FROM;
