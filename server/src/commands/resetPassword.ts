// There is no mail service, so a forgotten password is reset by the operator.

import { randomBytes } from 'node:crypto';
import { transact } from '../foundation/db';
import { OperatorError } from '../foundation/errors';
import { insertJob } from '../foundation/jobs';
import { CLOSE_SOCKETS, hashPassword } from '../foundation/sessions';
import type { Settings } from '../foundation/settings';
import { withExistingStorage } from './stored';

export const resetPassword = (settings: Settings, typed: string) =>
  withExistingStorage(settings, async ({ db }) => {
    const handle = typed.trim().toLowerCase().replace(/^@/, '');
    const password = randomBytes(9).toString('hex');
    const passwordHash = await hashPassword(password);
    await transact(db, async (tx) => {
      const user = await tx
        .updateTable('users')
        .set({ passwordHash })
        .where('handle', '=', handle)
        .returning('id')
        .executeTakeFirst();
      if (!user) throw new OperatorError(`No account has the handle ${handle}.`);
      const ended = await tx
        .deleteFrom('sessions')
        .where('userId', '=', user.id)
        .returning('id')
        .execute();
      await insertJob(
        tx,
        CLOSE_SOCKETS,
        ended.map(({ id }) => id),
        Date.now(),
      );
    });
    console.log(`The new password of ${handle} is ${password}`);
  });
