// Users as the API shows them.

import { foldText, type Account, type Person } from '@travel-memory/core';
import { preparedForIds, type Db, type Row } from '../db';
import { found } from '../errors';
import { isoTime, optionalTime } from './time';

export const personColumns = [
  'users.id',
  'users.handle',
  'users.displayName',
  'users.avatarId',
] as const;

export const personView = (
  user: Pick<Row<'users'>, 'id' | 'handle' | 'displayName' | 'avatarId'>,
): Person => ({
  id: user.id,
  handle: user.handle,
  displayName: user.displayName,
  avatarUrl: user.avatarId && `/api/pictures/${user.avatarId}/thumb`,
});

export const accountView = (user: Row<'users'>): Account => ({
  ...personView(user),
  email: user.email,
  bio: user.bio,
  status: user.status,
  deletionRequestedAt: optionalTime(user.deletionRequestedAt),
  createdAt: isoTime(user.createdAt),
});

export const accountOf = async (db: Db, userId: string) =>
  accountView(
    found(await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst()),
  );

export const searchTextOf = ({ handle, displayName }: Pick<Person, 'handle' | 'displayName'>) =>
  foldText(`${handle} ${displayName}`);

const usersWithIds = preparedForIds()((db, ids) =>
  db.selectFrom('users').select(personColumns).where('id', 'in', ids),
);

/** Checks no access: the caller already knows that these people may be shown. */
export async function peopleById(db: Db, ids: string[]): Promise<Map<string, Person>> {
  const users = await usersWithIds(db, ids, {});
  return new Map(users.map((user) => [user.id, personView(user)]));
}
