// Changing photos after they are uploaded: caption, time, place and deletion.

export { CorrectionHints } from './CorrectionHints';
export { canEditPhoto } from './selection';
export { useConfirmedDelete } from './useConfirmedDelete';
export { useCorrections } from './useCorrections';
