// When and where a photo was taken: the rules, and corrections to them.

export * from './clock';
export * from './correct';
export * from './clockReading';
export * from './resolve';
export * from './suggest';
export * from './undated';
