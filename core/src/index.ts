// What app and server share: the API's schemas, the limits and the pure logic.

export * from './api/accounts';
export * from './api/endpoint';
export * from './api/fields';
export * from './api/journeys';
export * from './api/layers';
export * from './api/models';
export * from './api/system';
export * from './api/uploads';
export * from './capture';
export * from './geo/arc';
export * from './geo/camera';
export * from './geo/mercator';
export * from './geo/route';
export * from './geo/sphere';
export * from './journey/days';
export * from './journey/digest';
export * from './journey/homes';
export * from './journey/photo';
export * from './journey/runs';
export * from './journey/stops';
export * from './journey/story';
export * from './journey/wire';
export * from './limits';
export * from './text';
export * from './units';
