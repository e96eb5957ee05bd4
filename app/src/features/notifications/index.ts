// Notifications, and the live connection that brings them.

export { LiveHost } from './LiveHost';
export { NotificationBell } from './NotificationBell';
