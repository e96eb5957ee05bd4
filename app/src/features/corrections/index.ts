// Changing photos after they are uploaded: caption, time, place and deletion.

export { CorrectionHints } from './CorrectionHints';
export { canEditPhoto } from './selection';
export { useConfirmedDelete } from './useConfirmedDelete';
export { useCorrect } from './useCorrect';
export { useCorrections } from './useCorrections';
