// The writes that were made with an `Idempotency-Key`.

export type WriteKeyTables = {
  writeKeys: {
    userId: string;
    keyHash: string;
    /** Signed with the key, which is not stored, so that nothing in the request can be guessed from it. */
    requestHash: string;
    /** As JSON. */
    resultIds: string;
    createdAt: number;
  };
};
