// A journey's photos told as a story.

export { daysInWords } from './labels';
export { Timeline, type TimelineControls } from './Timeline';
