// Creating, editing, arranging and deleting the three layers.

export { Breadcrumb } from './Breadcrumb';
export { DestinationSheet } from './DestinationSheet';
export { LayerMenu } from './LayerMenu';
export { listOf, summaryOf } from './words';
