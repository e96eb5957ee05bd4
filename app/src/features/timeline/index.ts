// A journey's photos told as a story.

export { Timeline, type TimelineControls } from './Timeline';
