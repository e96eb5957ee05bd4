// Notifications.

export const LiveHost = () => null;
