// Creating an account.

import type { accountsApi, BodyOf } from '@travel-memory/core';
import type { Context } from '../../foundation/context';
import { HttpError } from '../../foundation/errors';
import { newId } from '../../foundation/ids';
import { hashPassword } from '../../foundation/sessions';
import { searchTextOf } from '../../foundation/views';

export async function createAccount(
  ctx: Context,
  body: BodyOf<typeof accountsApi.signUp>,
): Promise<string> {
  const { email, handle, displayName, password } = body;
  const created = await ctx.db
    .insertInto('users')
    .values({
      id: newId(),
      email,
      handle,
      displayName,
      passwordHash: await hashPassword(password),
      bio: '',
      searchText: searchTextOf(body),
      status: 'active',
      createdAt: ctx.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (created) return created.id;

  const holders = await ctx.db
    .selectFrom('users')
    .select(['email', 'handle'])
    .where((eb) => eb.or({ email, handle }))
    .execute();
  const fields: Record<string, string> = {};
  if (holders.some((user) => user.email === email))
    fields.email = 'This email already has an account';
  if (holders.some((user) => user.handle === handle)) fields.handle = 'This handle is taken';
  throw new HttpError(409, 'taken', Object.values(fields).join('. '), fields);
}
