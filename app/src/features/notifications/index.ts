// Notifications.

export const LiveHost = () => null;
export { NotificationBell } from './NotificationBell';
