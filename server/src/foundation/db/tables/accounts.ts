// Rows about people and their relations.

import type { Account } from '@travel-memory/core';
import type { Generated } from 'kysely';

export type AccountTables = {
  secrets: { name: string; value: string };
  users: {
    id: string;
    email: string;
    handle: string;
    passwordHash: string;
    displayName: string;
    bio: string;
    /** Handle and name, through `foldText`. */
    searchText: string;
    avatarId: string | null;
    status: Account['status'];
    deletionRequestedAt: number | null;
    storedBytes: Generated<number>;
    createdAt: number;
  };
  sessions: {
    id: string;
    userId: string;
    /** The newest refresh token that has been used. */
    generation: Generated<number>;
    usedAt: number;
  };
  follows: {
    followerId: string;
    followeeId: string;
    /** 1 on both rows while each follows the other: the two are friends. */
    mutual: Generated<number>;
    createdAt: number;
  };
  blocks: {
    blockerId: string;
    blockedId: string;
    /** 1 if the blocker could not see them at the time, and so may learn only their handle. */
    unseen: Generated<number>;
    createdAt: number;
  };
};
