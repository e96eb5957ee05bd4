export { personChanged, reactionsChanged, tiesChanged, trailChanged } from './changes';
export { eraseNotifications, noticesChanged, notify } from './notify';
export type { LiveSocket } from './server';
