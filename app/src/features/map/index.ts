// What other features use of the map.

export { exportGpx } from './exportGpx';
export { JourneyMap } from './JourneyMap';
export { PlacePicker } from './PlacePicker';
export { positionLabel } from './position';
export { PreviewMap } from './PreviewMap';
export { RoutePicture } from './RoutePicture';
export { spotIcons } from './words';
