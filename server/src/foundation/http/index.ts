export { invalidInput, toHttpError } from './errors';
export { META_BYTES } from './lists';
export { forgetOldKeys } from './once';
export type { Call, Feature, Route } from './route';
