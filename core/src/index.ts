// What app and server share: the API's schemas, the limits and the pure logic.

export * from './allowances';
export * from './api';
export * from './capture';
export { timeInName } from './exif/clock';
export * from './geo';
export * from './journey';
export * from './limits';
export * from './look';
export * from './permissions';
export * from './proposal';
export * from './text';
export * from './units';
