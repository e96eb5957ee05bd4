// Refuses what would take an account or a trail past one of its allowances.

import { allowances, type Allowance } from '@travel-memory/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Tables } from './db';
import { HttpError } from './errors';

/** `total` includes what is being added. Take it with the account or trail held. */
export function checkAllowance(allowance: Allowance, total: number) {
  const { most, refusal } = allowances[allowance];
  if (total > most)
    throw new HttpError(409, 'limit_reached', refusal.replace('{most}', most.toLocaleString('en')));
}

/** Checks that there is room for one more beside `rows`. */
export async function checkRoomBeside<Table extends keyof Tables>(
  allowance: Allowance,
  rows: SelectQueryBuilder<Tables, Table, object>,
) {
  const { count } = await rows.select(sql<number>`count(*)`.as('count')).executeTakeFirstOrThrow();
  checkAllowance(allowance, count + 1);
}
