// Private messages.

import { useUnread } from '../../data/notifications';

export { connectChat } from './outbox';

export const useHasUnreadMessages = () => useUnread('conversations') > 0;
