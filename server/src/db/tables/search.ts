export type SearchTables = {
  /** `folded` is the query through `foldText`, so that other spellings of it share one entry. */
  searchEntries: { userId: string; folded: string; query: string; at: number };
};
