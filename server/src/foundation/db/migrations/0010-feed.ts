import { sql } from 'kysely';
import type { Migration } from './builder';

export const feed: Migration = async ({ index }) => {
  await index('trails', 'public', ['updatedAt', 'id'], {
    where: sql`"visibility" = 'public' and "hidden" = 0`,
  });
  await index('trails', 'listed', ['ownerId', 'updatedAt', 'id', 'visibility', 'hidden'], {
    where: sql`"visibility" in ('public', 'friends') and "hidden" = 0`,
  });
  await index('follows', 'friends', ['followerId', 'mutual', 'followeeId']);
};
