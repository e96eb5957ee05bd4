// A journey's photos told as a story.

export { TimePill } from './cards/TimePill';
export { CARD_MARGIN } from './rowContext';
export type { TimelineInsert } from './rows';
export { Timeline, type TimelineControls } from './Timeline';
