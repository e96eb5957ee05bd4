// Finds who is calling. The session is read on every call, so ending it takes effect at once.

import { prepared, type Db } from '../db';
import { HttpError, sessionEnded } from '../errors';
import type { Purpose, Tokens } from './tokens';

export type Caller = { userId: string; sessionId: string };
export type Admission = { whilePendingDeletion?: boolean };

const sessionById = prepared<{ id: string }>()((db, { id }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.userId', 'users.status'])
    .where('sessions.id', '=', id),
);

export async function checkSession(
  db: Db,
  sessionId: string,
  { whilePendingDeletion = false }: Admission = {},
): Promise<Caller> {
  const [session] = await sessionById(db, { id: sessionId });
  if (!session) throw sessionEnded();
  if (session.status !== 'active' && !whilePendingDeletion)
    throw new HttpError(
      403,
      'pending_deletion',
      'This account is being deleted. Cancel that to use it.',
    );
  return { userId: session.userId, sessionId };
}

export async function authenticate(
  { db, tokens }: { db: Db; tokens: Tokens },
  purpose: Purpose,
  token: string | undefined,
  admission?: Admission,
): Promise<Caller> {
  const { sessionId } = await tokens.read(purpose, token);
  return checkSession(db, sessionId, admission);
}
