import type { NotificationType } from '@travel-memory/core';
import type { Generated } from 'kysely';

export type NotificationTables = {
  notifications: {
    id: string;
    userId: string;
    type: NotificationType;
    actorId: string;
    targetId: string;
    /** A notification of a comment is deleted with it. */
    commentId: string | null;
    title: string | null;
    read: Generated<number>;
    createdAt: number;
  };
};
