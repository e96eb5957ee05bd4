// Creating an account.

import type { accountsApi, BodyOf } from '@travel-memory/core';
import type { Context } from '../../foundation/context';
import { transact } from '../../foundation/db';
import { HttpError } from '../../foundation/errors';
import { newId } from '../../foundation/ids';
import { hashPassword, startSession } from '../../foundation/sessions';
import { searchTextOf } from '../../foundation/views';

const taken = (field: string, message: string) =>
  new HttpError(409, 'taken', message, { [field]: message });

export async function signUp(ctx: Context, body: BodyOf<typeof accountsApi.signUp>) {
  const { email, handle, displayName } = body;
  const passwordHash = await hashPassword(body.password);
  return transact(ctx.db, async (tx) => {
    const created = await tx
      .insertInto('users')
      .values({
        id: newId(),
        email,
        handle,
        displayName,
        passwordHash,
        bio: '',
        searchText: searchTextOf(body),
        status: 'active',
        createdAt: ctx.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (created) return startSession(ctx, tx, created.id);

    // Naming the email beside a taken handle would let anyone ask who is a member and leave no trace.
    const holder = tx.selectFrom('users').select('id').where('handle', '=', handle);
    throw (await holder.executeTakeFirst())
      ? taken('handle', 'This handle is taken')
      : taken('email', 'This email already has an account');
  });
}
