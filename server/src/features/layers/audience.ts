// Who can see a trail: its level and its custom list.

import type { TrailEdit, Visibility } from '@travel-memory/core';
import { canSeeUser } from '../../foundation/access';
import type { Context } from '../../foundation/context';
import type { Row, Tx } from '../../foundation/db';
import { notFound } from '../../foundation/errors';
import { coEditorIds } from '../invites';
import { notify } from '../../foundation/live';
import { hideOnOpening } from '../homes';

export async function setCustomList(tx: Tx, trail: Row<'trails'>, userIds: string[]) {
  const listed = tx.selectFrom('trailViewers').select('userId').where('trailId', '=', trail.id);
  // The owner cannot see someone who is pending deletion, so a list without them does not remove them.
  const leaving =
    trail.visibility === 'custom'
      ? await listed
          .innerJoin('users', 'users.id', 'userId')
          .where('status', '=', 'pendingDeletion')
          .execute()
      : [];
  const kept = leaving.map(({ userId }) => userId);
  const wanted = [...new Set(userIds)].filter((id) => id !== trail.ownerId && !kept.includes(id));
  await tx
    .deleteFrom('trailViewers')
    .where('trailId', '=', trail.id)
    .$if(kept.length > 0, (query) => query.where('userId', 'not in', kept))
    .execute();
  if (wanted.length === 0) return;
  const users = await tx
    .selectFrom('users')
    .select('id')
    .where('id', 'in', wanted)
    .where(canSeeUser(trail.ownerId))
    .execute();
  if (users.length < wanted.length) throw notFound();
  await tx
    .insertInto('trailViewers')
    .values(wanted.map((userId) => ({ trailId: trail.id, userId })))
    .execute();
}

/** Whom a level short of public lets in, besides the owner and the co-editors. */
async function admitted(tx: Tx, { id, ownerId }: Row<'trails'>, level: Visibility) {
  if (level !== 'custom' && level !== 'friends') return [];
  const rows = await (
    level === 'custom'
      ? tx.selectFrom('trailViewers').select('userId').where('trailId', '=', id)
      : tx
          .selectFrom('follows')
          .select('followeeId as userId')
          .where('followerId', '=', ownerId)
          .where('mutual', '=', 1)
  ).execute();
  return rows.map(({ userId }) => userId);
}

/** Says whether the audience widened. If so, the co-editors are told. */
export async function changeAudience(ctx: Context, tx: Tx, trail: Row<'trails'>, edit: TrailEdit) {
  const { visibility = trail.visibility } = edit;
  const moved = visibility !== trail.visibility;
  if (!moved && !edit.allowedUserIds) return false;

  const editors = await coEditorIds(tx, trail.id);
  const before = new Set([...editors, ...(await admitted(tx, trail, trail.visibility))]);
  // A list must not come back to life when the trail is made custom again, long after.
  const list = edit.allowedUserIds ?? (trail.visibility === 'custom' ? [] : undefined);
  if (list) await setCustomList(tx, { ...trail, visibility }, list);
  await tx.updateTable('trails').set({ visibility }).where('id', '=', trail.id).execute();
  if (moved) await hideOnOpening(ctx, tx, { ...trail, visibility });

  const widened =
    trail.visibility !== 'public' &&
    (visibility === 'custom'
      ? (await admitted(tx, trail, visibility)).some((id) => !before.has(id))
      : moved && visibility !== 'private');
  if (widened)
    await notify(ctx, tx, editors, {
      type: 'audienceWidened',
      actorId: trail.ownerId,
      targetId: trail.id,
      title: edit.title ?? trail.title,
    });
  return widened;
}
