// Private messages.

export const useHasUnreadMessages = (): boolean => false;
