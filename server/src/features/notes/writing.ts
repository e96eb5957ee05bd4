// Writing a note, and changing its words, time or album.

import { MINUTE, notesApi, parseClock, shownClock, type NoteEdit } from '@travel-memory/core';
import { allow } from '../../foundation/access';
import type { Db, Row } from '../../foundation/db';
import { forbidden, found, HttpError, notFound } from '../../foundation/errors';
import type { Feature } from '../../foundation/http';
import { newId } from '../../foundation/ids';
import { changeTrail } from '../../foundation/summaries';
import { photoNearest, tieToPhoto } from '../../foundation/summaries/notes';
import { checkRoomForNote } from './room';
import { noteView } from './view';

/** A clock reading has no offset of its own: it takes that of the photos around it. */
async function timeOf(
  db: Db,
  trailId: string,
  clock: number,
  offsetMinutes?: number,
  otherwise = 0,
) {
  const offsetNear = async (offset: number) =>
    (await photoNearest(db, { trailId }, clock - offset * MINUTE))?.utcOffsetMinutes ?? otherwise;
  // The first answer can be from up to a day away, and so from another zone.
  const utcOffsetMinutes = offsetMinutes ?? (await offsetNear(await offsetNear(otherwise)));
  return { takenAt: clock - utcOffsetMinutes * MINUTE, utcOffsetMinutes };
}

function reworded(userId: string, note: Row<'notes'>, edit: NoteEdit) {
  const { title = note.title, text = note.text, revision = note.revision } = edit;
  if (title === note.title && text === note.text) return {};
  if (note.authorId !== userId) throw forbidden('Only its author can change a note’s words.');
  if (revision !== note.revision)
    throw new HttpError(409, 'edited_since', 'This note was changed on another device.');
  return { title, text, revision: revision + 1 };
}

export const writingRoutes: Feature = (route, ctx) => {
  route(notesApi.createNote, allow.editAlbum, async ({ userId, subject, recheck, body }) => {
    await ctx.throttle('note', userId);
    return changeTrail(ctx, subject.trail.id, async (tx, { id: trailId }) => {
      const albumId = (await recheck(tx)).album.id;
      const request = { authorId: userId, trailId, clientId: body.clientId };
      const earlier = await tx
        .selectFrom('notes')
        .selectAll()
        .where((eb) => eb.and(request))
        .executeTakeFirst();
      if (earlier) return noteView(earlier);

      await checkRoomForNote(tx, trailId);
      const time = await timeOf(tx, trailId, found(parseClock(body.localTime)), body.offsetMinutes);
      const tie = await tieToPhoto(tx, { albumId, ...time });
      const { title = '', text } = body;
      const note = await tx
        .insertInto('notes')
        .values({
          id: newId(),
          albumId,
          title,
          text,
          createdAt: ctx.now(),
          ...request,
          ...time,
          ...tie,
        })
        .returningAll()
        .executeTakeFirstOrThrow();
      return noteView(note);
    });
  });

  route(notesApi.editNote, allow.changeNote, async ({ userId, viewer, subject, recheck, body }) => {
    await ctx.throttle('note', userId);
    return changeTrail(ctx, subject.trail.id, async (tx, trail) => {
      const { note } = await recheck(tx);
      const edited = { ...note, ...reworded(userId, note, body) };
      if (body.albumId && body.albumId !== note.albumId) {
        const { album } = await allow.editAlbum.check(tx, viewer, body.albumId);
        if (album.trailId !== trail.id) throw notFound();
        edited.albumId = album.id;
      }
      if (body.localTime || body.offsetMinutes !== undefined) {
        const clock = parseClock(body.localTime) ?? shownClock(note);
        const time = await timeOf(tx, trail.id, clock, body.offsetMinutes, note.utcOffsetMinutes);
        Object.assign(edited, time);
      }
      if (edited.albumId !== note.albumId || edited.takenAt !== note.takenAt)
        Object.assign(edited, await tieToPhoto(tx, edited));
      await tx.updateTable('notes').set(edited).where('id', '=', note.id).execute();
      return noteView(edited);
    });
  });
};
