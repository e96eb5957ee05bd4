// A journey's photos told as a story.

export { TimePill } from './cards/TimePill';
export { openingPictures } from './opening';
export { CARD_MARGIN, CARD_RADIUS } from './rowContext';
export type { TimelineInsert } from './rows';
export { Timeline, type TimelineControls } from './Timeline';
