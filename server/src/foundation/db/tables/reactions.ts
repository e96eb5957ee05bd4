// Likes and comments. `withheld` means what it does on a photo.

import type { Generated } from 'kysely';

type Reaction = { trailId: string; withheld: Generated<number>; createdAt: number };

export type ReactionTables = {
  likes: Reaction & { userId: string };
  comments: Reaction & { id: string; authorId: string; clientId: string; text: string };
};
