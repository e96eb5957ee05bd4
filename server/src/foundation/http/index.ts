export { invalidInput, toHttpError } from './errors';
export type { Call, Feature, Route } from './route';
