// Each trail's journey in brief, as it was at one version. It can always be built again.

export type DigestTables = {
  digests: { trailId: string; version: number; json: string };
};
