import type { Generated } from 'kysely';

export type JobTables = {
  jobs: {
    id: string;
    kind: string;
    /** JSON. */
    payload: string;
    runAt: number;
    leasedUntil: Generated<number>;
    attempts: Generated<number>;
  };
};
