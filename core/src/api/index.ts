// The API: each route's schemas, and the live events.

export * from './accounts';
export * from './chat';
export * from './corrections';
export * from './endpoint';
export * from './feed';
export * from './fields';
export * from './filing';
export * from './homes';
export * from './journeys';
export * from './layers';
export * from './live';
export * from './maps';
export * from './models';
export * from './notes';
export * from './notifications';
export * from './offline';
export * from './people';
export * from './photos';
export * from './reactions';
export * from './reshaping';
export * from './search';
export * from './sharing';
export * from './system';
export * from './uploads';
