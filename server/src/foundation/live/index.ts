export { personChanged, reactionsChanged, tiesChanged, trailChanged } from './changes';
export { tellOwner } from './contributions';
export { notifyOfDeletion } from './deletions';
export { eraseNotifications, noticesChanged, notify } from './notify';
export type { LiveSocket } from './server';
