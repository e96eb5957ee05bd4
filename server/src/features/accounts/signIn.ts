// Starting a session with a password.

import type { accountsApi, BodyOf } from '@travel-memory/core';
import type { Context } from '../../foundation/context';
import { hold, transact, type Db } from '../../foundation/db';
import { HttpError } from '../../foundation/errors';
import { passwordMatches, startSession } from '../../foundation/sessions';

const wrong = () => new HttpError(401, 'wrong_credentials', 'The email or password is wrong.');

export async function signIn(ctx: Context, { email, password }: BodyOf<typeof accountsApi.signIn>) {
  const find = (db: Db) =>
    db
      .selectFrom('users')
      .select(['id', 'passwordHash'])
      .where('email', '=', email)
      .executeTakeFirst();
  const user = await find(ctx.db);
  if (!(await passwordMatches(user?.passwordHash, password)) || !user) throw wrong();
  return transact(ctx.db, async (tx) => {
    await hold(tx, { users: [user.id] });
    // A password that was changed while it was being checked must not leave a session behind.
    if ((await find(tx))?.passwordHash !== user.passwordHash) throw wrong();
    return startSession(ctx, tx, user.id);
  });
}
