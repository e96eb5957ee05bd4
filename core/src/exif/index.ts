// Reading a photo's bytes. An entry of its own, so that browsers load it only in the upload workers.

export type { Capture } from './capture';
export { withoutExif, type ImageFormat } from './container';
export { readPhoto, type FileFault, type PhotoFacts } from './read';
export { isAbsurd, storedSizes, type Size } from './size';
export type { Tags } from './tags';
