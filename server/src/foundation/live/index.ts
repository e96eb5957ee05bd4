export { personChanged, reactionsChanged, tiesChanged, trailChanged } from './changes';
export { notify } from './notify';
export type { LiveSocket } from './server';
