export { diskStore, syncFolder } from './disk';
export {
  allKeysOf,
  awaitsImage,
  cardKeyOf,
  fileOwners,
  requiredKeysOf,
  type FileKeys,
  type FileOwner,
} from './owned';
export { discardFiles, handleFileRemoval, removeFilesAfterCommit } from './removal';
export type { FileStore } from './store';
