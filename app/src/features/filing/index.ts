// From picked photos to a trail: the Create tab, the proposal, and "Add photos" on a trail.

export { FilingHost } from './FilingHost';
export { RegroupButton } from './sheets/RegroupSheet';
export { UnfiledNotice } from './UnfiledNotice';
export { useAddPhotos } from './useAddPhotos';
