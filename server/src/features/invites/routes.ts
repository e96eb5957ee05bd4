// Inviting, answering, revoking and leaving. None of it moves a trail up the feed.

import { sharingApi } from '@travel-memory/core';
import { allow, type Checked } from '../../foundation/access';
import type { Row, Tx } from '../../foundation/db';
import { HttpError } from '../../foundation/errors';
import type { Feature } from '../../foundation/http';
import { removePhotos } from '../photos';
import { noticesChanged, notify, tellOwner } from '../../foundation/live';
import { changeTrail, claimTrail } from '../../foundation/summaries';
import { coEditorIds, seatInAlbums, seatInTrail, unseat } from './editors';
import { sendInvite } from './send';
import { readCoEditors, readInvite, visiblePeople } from './views';

type Shared = { trail: Row<'trails'>; album?: Row<'albums'> };

/** Those that Undo could still bring back go too. */
async function removeNotes(tx: Tx, authorId: string, { trail, album }: Shared) {
  const theirs = { authorId, trailId: trail.id, ...(album && { albumId: album.id }) };
  const from = (table: 'notes' | 'deletedNotes') =>
    tx
      .deleteFrom(table as 'notes')
      .where((eb) => eb.and(theirs))
      .returning('id')
      .execute();
  await from('deletedNotes');
  return from('notes');
}

export const invites: Feature = (route, ctx) => {
  const { db } = ctx;
  const quietly = <Result>(
    trailId: string,
    work: (tx: Tx, trail: Row<'trails'>) => Promise<Result>,
  ) => changeTrail(ctx, trailId, work, { quiet: true });

  route(sharingApi.listPeople, allow.member, async ({ userId, body }) => ({
    people: await visiblePeople(db, userId, body.userIds),
  }));

  route(sharingApi.listCoEditors, allow.ownTrail, async ({ subject }) => ({
    coEditors: await readCoEditors(db, subject.trail),
  }));

  route(sharingApi.inviteToAlbum, allow.ownAlbum, ({ subject, recheck, body }) =>
    quietly(subject.trail.id, async (tx) =>
      readInvite(tx, await sendInvite(ctx, tx, await recheck(tx), body.toId)),
    ),
  );

  route(sharingApi.inviteToTrail, allow.ownTrail, ({ subject, recheck, body }) =>
    quietly(subject.trail.id, async (tx) => {
      const { trail } = await recheck(tx);
      const sent = [];
      for (const toId of new Set(body.toIds))
        sent.push(await readInvite(tx, await sendInvite(ctx, tx, { trail }, toId)));
      return { invites: sent };
    }),
  );

  route(sharingApi.getInvite, allow.viewInvite, ({ params }) => readInvite(db, params.id));

  const answer =
    (status: 'accepted' | 'declined') =>
    ({ subject, recheck }: Checked<{ invite: Row<'invites'> }>) =>
      quietly(subject.invite.trailId, async (tx, trail) => {
        const { id, trailId, toId: userId, status: before } = (await recheck(tx)).invite;
        if (before === status) return readInvite(tx, id);
        if (before !== 'pending')
          throw new HttpError(409, 'invite_closed', 'This invite is no longer open.');
        await tx.updateTable('invites').set({ status }).where('id', '=', id).execute();
        noticesChanged(ctx, tx, [userId]);
        const invite = await readInvite(tx, id);
        if (status === 'declined') return invite;
        if (invite.wholeTrail) await seatInTrail(tx, { trailId, userId });
        else await seatInAlbums(tx, { trailId, userId }, invite.albumIds);
        await tellOwner(ctx, tx, trail, userId, { joined: true });
        return invite;
      });
  route(sharingApi.acceptInvite, allow.answerInvite, answer('accepted'));
  route(sharingApi.declineInvite, allow.answerInvite, answer('declined'));

  const revoke = ({ subject, recheck, params }: Checked<Shared> & { params: { userId: string } }) =>
    quietly(subject.trail.id, async (tx) => {
      const { trail, album } = await recheck(tx);
      // While they are still a co-editor, and so may be told the titles.
      if ((await coEditorIds(tx, trail.id, album?.id)).includes(params.userId))
        await notify(ctx, tx, [params.userId], {
          type: 'editorRemoved',
          actorId: trail.ownerId,
          targetId: trail.id,
          title: trail.title,
          albumTitle: album?.title,
        });
      await unseat(ctx, tx, trail.id, params.userId, album?.id);
    });
  route(sharingApi.revokeAlbumEditor, allow.ownAlbum, revoke);
  route(sharingApi.revokeTrailEditor, allow.ownTrail, revoke);

  const leave = (call: Checked<Shared> & { userId: string; body: { removePhotos: boolean } }) =>
    quietly(call.subject.trail.id, async (tx) => {
      const { trail, album } = await call.recheck(tx);
      await unseat(ctx, tx, trail.id, call.userId, album?.id);
      if (!call.body.removePhotos) return;
      const theirs = { trailId: trail.id, uploaderId: call.userId, albumIds: album && [album.id] };
      const notes = await removeNotes(tx, call.userId, { trail, album });
      if ((await removePhotos(ctx, tx, theirs)).length + notes.length > 0)
        await claimTrail(tx, trail.id, ctx.now());
    });
  route(sharingApi.leaveAlbum, allow.coEditAlbum, leave);
  route(sharingApi.leaveTrail, allow.coEditTrail, leave);
};
