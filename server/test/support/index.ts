export * from './client';
export * from './factories';
export * from './server';
export * from './process';
