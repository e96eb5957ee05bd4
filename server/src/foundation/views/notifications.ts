// One person's notifications as the API shows them.

import type { Notification, NotificationType, Person } from '@travel-memory/core';
import { group, sum } from 'd3-array';
import { canSeeTrail, contributionsTo, memberViewer } from '../access';
import type { Db, Row } from '../db';
import { personColumns, personView } from './people';
import { isoTime } from './time';

type Stored = Row<'notifications'> & { actor: Person };

/** Their target is something other than a trail. */
const TRAILLESS: NotificationType[] = ['follow', 'invite', 'message'];

async function openTrails(db: Db, userId: string, ids: string[]) {
  if (ids.length === 0) return new Set();
  const trails = await db
    .selectFrom('trails')
    .select('id')
    .where('id', 'in', ids)
    .where(canSeeTrail(memberViewer(userId)))
    .execute();
  return new Set(trails.map(({ id }) => id));
}

async function contributorsOf(db: Db, ownerId: string, trailIds: string[]) {
  if (trailIds.length === 0) return undefined;
  const rows = await contributionsTo(db, ownerId)
    .select([...personColumns, 'targetId', 'joined', 'photoCount'])
    .where('targetId', 'in', trailIds)
    .orderBy('photoCount', 'desc')
    .orderBy('handle')
    .execute();
  return group(rows, ({ targetId }) => targetId);
}

export async function notificationViews(
  db: Db,
  userId: string,
  rows: Stored[],
): Promise<Notification[]> {
  const targetsOf = (wanted: (type: NotificationType) => boolean) =>
    rows.filter(({ type }) => wanted(type)).map(({ targetId }) => targetId);
  const ofTrails = targetsOf((type) => !TRAILLESS.includes(type));
  const ofCoEditors = targetsOf((type) => type === 'contributed');
  const open = await openTrails(db, userId, ofTrails);
  const contributors = await contributorsOf(db, userId, ofCoEditors);

  return rows.map((row) => {
    const people = (row.type === 'contributed' && contributors?.get(row.targetId)) || undefined;
    return {
      ...row,
      photoCount: people ? sum(people, (each) => each.photoCount) : row.photoCount,
      joined: people?.filter((each) => each.joined).map(personView),
      added: people?.filter((each) => each.photoCount > 0).map(personView),
      trailGone: ofTrails.includes(row.targetId) && !open.has(row.targetId),
      read: row.read === 1,
      createdAt: isoTime(row.createdAt),
    };
  });
}
