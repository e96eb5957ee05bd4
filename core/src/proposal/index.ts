// From picked photos to a proposed trail: grouping, names and the user's edits.

export { arrangePhotos } from './arrange';
export * from './clocks';
export * from './covers';
export * from './describe';
export * from './edits';
export * from './regroup';
export * from './requests';
export { weave } from './plan';
export { byDateKnown, isDated } from './shots';
export * from './misfiled';
export * from './trips';
export * from './types';
export * from './vocabulary';
