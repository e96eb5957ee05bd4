// Geometry on the globe and on a map.

export * from './arc';
export * from './camera';
export * from './look';
export * from './mercator';
export * from './route';
export * from './sphere';
export * from './visible';
