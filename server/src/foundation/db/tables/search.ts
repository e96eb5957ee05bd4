import type { Generated } from 'kysely';

export type SearchTables = {
  /** Each word of the trail's places once, folded. Written only by `summaries`. */
  trails: { placeWords: Generated<string> };
  /** `folded` is the query through `foldText`, so that other spellings of it share one entry. */
  searchEntries: { userId: string; folded: string; query: string; at: number };
};
