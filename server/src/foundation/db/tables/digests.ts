// What speeds up reading a trail's journey. All of it can be built again.

export type DigestTables = {
  /** Each trail's journey in brief, as it was at one version. */
  digests: { trailId: string; version: number; json: string };
  /** Where a large trail's photos have changed, numbered without gaps. Triggers add to it. */
  photoChanges: { trailId: string; number: number; takenAt: number; createdAt: number };
};
