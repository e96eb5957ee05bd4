// Rules for trails, sub-trails and albums. Visibility is the trail's; the layers beneath inherit it.

import { prepared, type Db, type Row } from '../db';
import { forbidden, found } from '../errors';
import { canSeeTrail, canSeeUser } from './conditions';
import { memberRule, type Rule } from './rule';

const visibleTrail = prepared<{ userId: string; id: string }>()((db, { userId, id }) =>
  db.selectFrom('trails').selectAll().where('id', '=', id).where(canSeeTrail(userId)),
);

const viewTrail = memberRule(async (db, userId, id) => ({
  trail: found((await visibleTrail(db, { userId, id }))[0]),
}));

const viewSubTrail = memberRule(async (db, userId, id) => {
  const subTrail = found(
    await db.selectFrom('subTrails').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  return { subTrail, ...(await viewTrail.check(db, userId, subTrail.trailId)) };
});

const viewAlbum = memberRule(async (db, userId, id) => {
  const album = found(
    await db.selectFrom('albums').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  return { album, ...(await viewTrail.check(db, userId, album.trailId)) };
});

/** What a rule loaded, and the way to run it again once the trail is held. */
export type Checked<Subject> = { subject: Subject; recheck: (tx: Db) => Promise<Subject> };

type InTrail = { trail: Row<'trails'> };

/** Narrows a viewing rule to the trail's owner and, if given, those who pass `alsoIf`. */
export function forOwner<Subject extends InTrail>(
  view: Rule<Subject>,
  refusal: string,
  alsoIf?: (db: Db, userId: string, subject: Subject) => boolean | Promise<boolean>,
) {
  return memberRule(async (db, userId, id) => {
    const subject = await view.check(db, userId, id);
    if (subject.trail.ownerId === userId || (await alsoIf?.(db, userId, subject))) return subject;
    throw forbidden(refusal);
  });
}

async function edits(
  db: Db,
  where: { userId: string } & ({ albumId: string } | { trailId: string }),
) {
  const editor = db
    .selectFrom('albumEditors')
    .innerJoin('users', 'users.id', 'albumEditors.userId')
    .select('userId')
    .where((eb) => eb.and(where))
    // An upload that began before its account asked for deletion must not land, unhidden, after.
    .where('users.status', '=', 'active');
  return (await editor.limit(1).executeTakeFirst()) !== undefined;
}

/** An invitee sees the invite before they may see its trail. */
const viewInvite = memberRule(async (db, userId, id) => ({
  invite: found(
    await db
      .selectFrom('invites')
      .innerJoin('users as sender', 'sender.id', 'invites.fromId')
      .innerJoin('users as invitee', 'invitee.id', 'invites.toId')
      .selectAll('invites')
      .where('invites.id', '=', id)
      .where((eb) => eb.or({ fromId: userId, toId: userId }))
      .where(canSeeUser(userId, 'sender'))
      .where(canSeeUser(userId, 'invitee'))
      .executeTakeFirst(),
  ),
}));

const answerInvite = memberRule(async (db, userId, id) => {
  const subject = await viewInvite.check(db, userId, id);
  if (subject.invite.toId !== userId) throw forbidden('Only the invited person can answer.');
  return subject;
});

const notOwner = <Subject extends InTrail>(edit: Rule<Subject>) =>
  memberRule(async (db, userId, id) => {
    const subject = await edit.check(db, userId, id);
    if (subject.trail.ownerId === userId)
      throw forbidden('The owner cannot leave their own trail.');
    return subject;
  });

const ONLY_OWNER = 'Only the owner of this trail can do that.';
const ONLY_EDITORS = 'Only the owner and co-editors can do that.';

/** The owner, or a co-editor of any of its albums. */
const editTrail = forOwner(viewTrail, ONLY_EDITORS, (db, userId, { trail }) =>
  edits(db, { userId, trailId: trail.id }),
);

/** The owner, or one of its co-editors. */
const editAlbum = forOwner(viewAlbum, ONLY_EDITORS, (db, userId, { album }) =>
  edits(db, { userId, albumId: album.id }),
);

export const layerRules = {
  viewTrail,
  viewSubTrail,
  viewAlbum,
  viewTrailMedia: { ...viewTrail, caller: 'media' } satisfies Rule<InTrail>,
  ownTrail: forOwner(viewTrail, ONLY_OWNER),
  ownSubTrail: forOwner(viewSubTrail, ONLY_OWNER),
  ownAlbum: forOwner(viewAlbum, ONLY_OWNER),
  editTrail,
  editAlbum,
  coEditTrail: notOwner(editTrail),
  coEditAlbum: notOwner(editAlbum),
  viewInvite,
  answerInvite,
};
