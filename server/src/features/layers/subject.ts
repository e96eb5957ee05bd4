// Lets one piece of code serve a trail, a sub-trail and an album alike.

import { sql, type SqlBool } from 'kysely';
import type { Checked } from '../../foundation/access';
import type { Context } from '../../foundation/context';
import type { LayerRow, Row, Tx } from '../../foundation/db';
import { changeTrail, claimTrail } from '../../foundation/summaries';

/** What the access rules load: a trail, and the sub-trail or album if the route is about one. */
export type Subject = { trail: Row<'trails'>; subTrail?: Row<'subTrails'>; album?: Row<'albums'> };

export function layerIn({ trail, subTrail, album }: Subject): {
  table: 'trails' | 'subTrails' | 'albums';
  row: LayerRow;
} {
  if (album) return { table: 'albums', row: album };
  return subTrail ? { table: 'subTrails', row: subTrail } : { table: 'trails', row: trail };
}

function inLayer(table: 'photos' | 'notes', { trail, subTrail, album }: Subject) {
  const albumId = sql.id(table, 'albumId');
  if (album) return sql<SqlBool>`${albumId} = ${album.id}`;
  if (!subTrail) return sql<SqlBool>`${sql.id(table, 'trailId')} = ${trail.id}`;
  return sql<SqlBool>`${albumId} in (select "id" from "albums" where "subTrailId" = ${subTrail.id})`;
}

/** Conditions on `photos` and on `notes`. */
export const photosIn = (subject: Subject) => inLayer('photos', subject);
export const notesIn = (subject: Subject) => inLayer('notes', subject);

/**
 * Runs `work` with the trail held and the access rule checked afresh. The trail moves up the feed
 * only if `work` says that something changed. Answers with the rows as they then are.
 */
export const changeLayer = <Found extends Subject>(
  ctx: Context,
  { subject, recheck }: Checked<Found>,
  work: (tx: Tx, subject: Found) => Promise<boolean>,
): Promise<Found> =>
  changeTrail(
    ctx,
    subject.trail.id,
    async (tx, { id }) => {
      if (await work(tx, await recheck(tx))) await claimTrail(tx, id, ctx.now());
      return recheck(tx);
    },
    { quiet: true },
  );
