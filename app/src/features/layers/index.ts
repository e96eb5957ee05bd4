// Creating, editing, arranging and deleting the three layers.

export { DestinationSheet } from './DestinationSheet';
export { LayerMenu } from './LayerMenu';
export { whosePhotos } from './questions';
export { summaryOf } from './words';
