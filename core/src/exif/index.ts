// Reading a photo's bytes. An entry of its own, so that browsers load it only in the upload workers.

export { withAdobeProfile } from './adobeRgb';
export type { Capture } from './capture';
export { isWhole, withoutExif, type ImageFormat, type ReadRange } from './container';
export { heifColors } from './heifColors';
export { readHead, readPhoto, type FileFault, type PhotoFacts } from './read';
export { readSidecar, type Sidecar } from './sidecar';
export { isAbsurd, storedSizes, type Size } from './size';
export type { Beside, Tags } from './tags';
export { toneMap } from './toneMap';
