export * from './client';
export * from './factories';
export * from './server';
export * from './process';
export * from './sockets';
