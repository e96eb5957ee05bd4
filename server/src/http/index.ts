export { invalidInput } from './errors';
export type { Call, Feature, Route } from './route';
