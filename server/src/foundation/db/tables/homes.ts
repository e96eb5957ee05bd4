// The spots that a person keeps coming back to, or has marked.

import type { Standing } from '@travel-memory/core';

export type HomeTables = {
  homes: {
    id: string;
    userId: string;
    /** The cell at its middle. */
    centre: number;
    standing: Standing;
    /** 1 once the person has said whether it is their home. */
    answered: number;
    createdAt: number;
  };
  /** The ground that each covers. */
  homeCells: { userId: string; cell: number; homeId: string };
};
