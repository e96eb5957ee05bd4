export { notify } from './notify';
export type { LiveSocket } from './server';
