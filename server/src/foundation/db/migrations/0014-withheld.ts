// "Hidden" is said of a photo's place. A row that nobody may see for now is "withheld".

import type { Migration } from './builder';

export const withheld: Migration = async ({ db }) => {
  for (const table of ['trails', 'photos', 'comments', 'likes'])
    await db.schema.alterTable(table).renameColumn('hidden', 'withheld').execute();
};
