// Picking photos, and the queue that reads, resizes and sends them.

export { BroughtAlong } from './brought/BroughtAlong';
export { canDrop, DropZone } from './DropZone';
export { isQueueInView, useShowsQueue } from './inView';
export { PendingTile } from './PendingTile';
export { pickPicture } from './pickPicture';
export { discardItems, fileItems, holdItems, onDraftEmptied } from './queue/actions';
export { draftOf, NEW_TRAIL_DRAFT, type Destination, type QueueItem } from './queue/item';
export { QueuedThumb } from './QueuedThumb';
export { useJudging, useScores } from './scores';
export { UploadPanel } from './UploadPanel';
export { UploadRow } from './UploadRow';
export { UploadsHost } from './UploadsHost';
export { usePhotoPicker } from './usePhotoPicker';
export { usePendingPhotos, useQueue, useQueueLoaded } from './useQueue';
