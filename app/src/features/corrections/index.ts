// Changing photos after they are uploaded: caption, time, place and deletion.

export { CorrectionHints } from './CorrectionHints';
export { trustCameras } from './dismissals';
export { HintBanner } from './HintBanner';
export { idsOf, midmost, type Step } from './selection';
export { ClockSheet } from './steps/ClockSheet';
export { storedPicture } from './steps/MatchClockStep';
export { TimeSheet } from './steps/TimeSheet';
export { useConfirmedDelete } from './useConfirmedDelete';
export { useCorrect } from './useCorrect';
export { useCorrections } from './useCorrections';
