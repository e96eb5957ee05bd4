// What users change about their own account: profile, picture and password.

import { settingsApi } from '@travel-memory/core';
import { allow } from '../../foundation/access';
import type { Context } from '../../foundation/context';
import { hold, isDuplicate, transact, type Tx } from '../../foundation/db';
import { HttpError, invalidField } from '../../foundation/errors';
import type { Feature } from '../../foundation/http';
import { personChanged } from '../../foundation/live';
import { receivePicture, removePictures } from '../pictures';
import { endSessions, hashPassword, passwordMatches } from '../../foundation/sessions';
import { accountOf, accountView, searchTextOf } from '../../foundation/views';

export async function holdUser(tx: Tx, id: string) {
  await hold(tx, { users: [id] });
  return tx.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

async function replaceAvatar(ctx: Context, tx: Tx, userId: string, avatarId: string | null) {
  const before = await holdUser(tx, userId);
  await tx.updateTable('users').set({ avatarId }).where('id', '=', userId).execute();
  await removePictures(ctx, tx, [before.avatarId]);
  personChanged(tx, userId);
}

export const ownAccount: Feature = (route, ctx) => {
  const { db } = ctx;

  route(settingsApi.editProfile, allow.member, ({ userId, body }) =>
    transact(db, async (tx) => {
      // Two people who take each other's handles would each wait for the other to give theirs up.
      if (body.handle) {
        const holders = await tx
          .selectFrom('users')
          .select('id')
          .where('handle', '=', body.handle)
          .execute();
        await hold(tx, { users: holders.map(({ id }) => id) });
      }
      const user = { ...(await holdUser(tx, userId)), ...body };
      await tx
        .updateTable('users')
        .set({ ...body, searchText: searchTextOf(user) })
        .where('id', '=', userId)
        .execute();
      personChanged(tx, userId);
      return accountView(user);
    }).catch((error: unknown) => {
      const handle = 'This handle is taken';
      throw isDuplicate(error) ? new HttpError(409, 'taken', handle, { handle }) : error;
    }),
  );

  route(settingsApi.setAvatar, allow.member, async ({ userId, request }) => {
    await receivePicture(ctx, request, {
      attach: (tx, { id }) => replaceAvatar(ctx, tx, userId, id),
    });
    return accountOf(db, userId);
  });

  route(settingsApi.removeAvatar, allow.member, async ({ userId }) => {
    await transact(db, (tx) => replaceAvatar(ctx, tx, userId, null));
    return accountOf(db, userId);
  });

  route(settingsApi.changePassword, allow.member, async ({ userId, sessionId, body }) => {
    await ctx.throttle('password', userId);
    const user = await db
      .selectFrom('users')
      .select('passwordHash')
      .where('id', '=', userId)
      .executeTakeFirst();
    if (!(await passwordMatches(user?.passwordHash, body.currentPassword)))
      throw invalidField('currentPassword', 'This is not your current password');
    const passwordHash = await hashPassword(body.newPassword);
    await transact(db, async (tx) => {
      await tx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
      await endSessions(ctx, tx, { userId, except: sessionId });
    });
  });
};
