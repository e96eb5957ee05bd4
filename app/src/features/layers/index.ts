// Creating, editing, arranging and deleting the three layers.

export { Breadcrumb } from './Breadcrumb';
export { Description } from './Description';
export { DestinationSheet } from './DestinationSheet';
export { LayerMenu } from './LayerMenu';
export { listOf, summaryOf } from './words';
