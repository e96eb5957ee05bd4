// Rules for trails, sub-trails and albums. Visibility is the trail's; the layers beneath inherit it.

import { mayAddPhotos, mayStartLayers } from '@travel-memory/core';
import { prepared, type Db, type Row } from '../db';
import { forbidden, found } from '../errors';
import { canSeeTrail, canSeeUser } from './conditions';
import { memberRule, type Rule } from './rule';
import type { Viewer } from './viewer';

const visibleTrail = prepared<Viewer & { id: string }>()((db, { id, ...viewer }) =>
  db.selectFrom('trails').selectAll().where('id', '=', id).where(canSeeTrail(viewer)),
);

const mergeOf = prepared<{ id: string }>()((db, { id }) =>
  db.selectFrom('albumMerges').select('intoId').where('id', '=', id),
);

const viewTrail = memberRule(async (db, viewer, id) => ({
  trail: found((await visibleTrail(db, { id, ...viewer }))[0]),
}));

const viewSubTrail = memberRule(async (db, viewer, id) => {
  const subTrail = found(
    await db.selectFrom('subTrails').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  return { subTrail, ...(await viewTrail.check(db, viewer, subTrail.trailId)) };
});

const viewAlbum = memberRule(async (db, viewer, id) => {
  const album = found(
    await db.selectFrom('albums').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  return { album, ...(await viewTrail.check(db, viewer, album.trailId)) };
});

/** What a rule loaded, and the way to run it again once the trail is held. */
export type Checked<Subject> = { subject: Subject; recheck: (tx: Db) => Promise<Subject> };

type InTrail = { trail: Row<'trails'> };

/** Narrows a viewing rule to the trail's owner and, if given, those who pass `alsoIf`. */
export function forOwner<Subject extends InTrail>(
  view: Rule<Subject>,
  refusal: string,
  alsoIf?: (db: Db, viewer: Viewer, subject: Subject) => boolean | Promise<boolean>,
) {
  return memberRule(async (db, viewer, id) => {
    const subject = await view.check(db, viewer, id);
    if (subject.trail.ownerId === viewer.userId || (await alsoIf?.(db, viewer, subject)))
      return subject;
    throw forbidden(refusal);
  });
}

/** Who co-edits what in a trail. A null album is the whole trail, and is that person's only seat. */
export const seatsTaken = (db: Db, trailId: string) =>
  db
    .selectFrom('albumEditors')
    .select((eb) => [eb.ref('albumId').$castTo<string | null>().as('albumId'), 'userId'])
    .where('trailId', '=', trailId)
    .unionAll(
      db
        .selectFrom('trailEditors')
        .select((eb) => [eb.lit(null).as('albumId'), 'userId'])
        .where('trailId', '=', trailId),
    );

/** The trail and the album, or any of its albums, with the viewer as their editor where that is so. */
async function seatsOf(
  db: Db,
  { userId }: Viewer,
  { trail, album }: InTrail & { album?: Row<'albums'> },
) {
  const theirs = { userId, trailId: trail.id };
  const seats = await db
    .selectFrom('users')
    .select(({ exists, selectFrom }) => [
      exists(
        selectFrom('trailEditors')
          .select('userId')
          .where((eb) => eb.and(theirs)),
      ).as('inTrail'),
      exists(
        selectFrom('albumEditors')
          .select('userId')
          .where((eb) => eb.and(album ? { userId, albumId: album.id } : theirs)),
      ).as('inAlbum'),
    ])
    .where('id', '=', userId)
    // An upload that began before its account asked for deletion must not land, not withheld, after.
    .where('status', '=', 'active')
    .executeTakeFirst();
  return {
    trail: { ownerId: trail.ownerId, editorIds: seats?.inTrail ? [userId] : [] },
    albums: [{ editorIds: seats?.inAlbum ? [userId] : [] }],
  };
}

async function mayAdd(db: Db, viewer: Viewer, subject: InTrail) {
  const { trail, albums } = await seatsOf(db, viewer, subject);
  return mayAddPhotos(viewer.userId, trail, albums);
}

/** An invitee sees the invite before they may see its trail. */
const viewInvite = memberRule(async (db, viewer, id) => ({
  invite: found(
    await db
      .selectFrom('invites')
      .innerJoin('users as sender', 'sender.id', 'invites.fromId')
      .innerJoin('users as invitee', 'invitee.id', 'invites.toId')
      .selectAll('invites')
      .where('invites.id', '=', id)
      .where((eb) => eb.or({ fromId: viewer.userId, toId: viewer.userId }))
      .where(canSeeUser(viewer.userId, 'sender'))
      .where(canSeeUser(viewer.userId, 'invitee'))
      .executeTakeFirst(),
  ),
}));

const answerInvite = memberRule(async (db, viewer, id) => {
  const subject = await viewInvite.check(db, viewer, id);
  if (subject.invite.toId !== viewer.userId) throw forbidden('Only the invited person can answer.');
  return subject;
});

const notOwner = <Subject extends InTrail>(edit: Rule<Subject>) =>
  memberRule(async (db, viewer, id) => {
    const subject = await edit.check(db, viewer, id);
    if (subject.trail.ownerId === viewer.userId)
      throw forbidden('The owner cannot leave their own trail.');
    return subject;
  });

const ONLY_OWNER = 'Only the owner of this trail can do that.';
const ONLY_EDITORS = 'Only the owner and co-editors can do that.';

/** The owner, or a co-editor of any of its albums. */
const editTrail = forOwner(viewTrail, ONLY_EDITORS, mayAdd);

/** The owner, or one of its co-editors. */
const editAlbum = forOwner(viewAlbum, ONLY_EDITORS, mayAdd);

/** An upload that was bound for a merged album follows the merge, if its sender may add there. */
const uploadToAlbum = memberRule(async (db, viewer, id) =>
  editAlbum.check(db, viewer, (await mergeOf(db, { id }))[0]?.intoId ?? id),
);

const startLayers = forOwner(
  viewTrail,
  'Only the owner and co-editors of the whole trail can do that.',
  async (db, viewer, subject) =>
    mayStartLayers(viewer.userId, (await seatsOf(db, viewer, subject)).trail),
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
  uploadToAlbum,
  startLayers,
  coEditTrail: notOwner(editTrail),
  coEditAlbum: notOwner(editAlbum),
  viewInvite,
  answerInvite,
};
