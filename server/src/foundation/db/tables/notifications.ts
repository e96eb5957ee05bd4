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
    albumTitle: string | null;
    albumCount: Generated<number>;
    photoCount: Generated<number>;
    noteCount: Generated<number>;
    /** With `contributed`, which has a row for each co-editor: 1 if they accepted an invite. */
    joined: Generated<number>;
    read: Generated<number>;
    createdAt: number;
  };
};
