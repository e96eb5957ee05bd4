export { diskStore } from './disk';
export { handleFileRemoval, removeFilesAfterCommit } from './removal';
export type { FileStore } from './store';
