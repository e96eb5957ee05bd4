// Private messages. When an account is purged, its side and its messages go, and the other's stay.

import type { Generated } from 'kysely';

export type ChatTables = {
  /** Two rows share an id: one for each member. */
  conversations: {
    id: string;
    userId: string;
    /** Null once that account is purged. */
    otherId: string | null;
    /** 0 until someone writes. */
    lastMessageAt: Generated<number>;
    /** The `sentAt` of the other's newest message, and of the newest that this member has read. */
    receivedAt: Generated<number>;
    readAt: Generated<number>;
  };
  messages: {
    id: string;
    conversationId: string;
    senderId: string;
    clientId: string | null;
    text: string;
    /** Strictly rising within a conversation. */
    sentAt: number;
  };
};
