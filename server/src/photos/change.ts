// The transaction that every edit and deletion of photos runs in, and the writing of edits.

import type { Context } from '../context';
import type { Db, Row, Tx } from '../db';
import { changeTrail, summarise } from '../summaries';
import { keepHomesHidden } from './homes';
import { retryNaming } from './naming';
import type { Patch } from './patches';
import { settleTimes, withTimes } from './times';

type Photo = Row<'photos'>;
type InTrail = { trail: Row<'trails'> };

/** `work` gets the route's subject as it is once the trail is held and access has been checked again. */
export function changePhotos<Subject extends InTrail, Result>(
  ctx: Context,
  call: { userId: string; subject: Subject; recheck: (tx: Db) => Promise<Subject> },
  work: (tx: Tx, subject: Subject) => Promise<Result>,
): Promise<Result> {
  return changeTrail(ctx, call.subject.trail.id, async (tx, trail) => {
    await keepHomesHidden(ctx, tx, trail, call.userId);
    return work(tx, await call.recheck(tx));
  });
}

const differences = (before: Photo, after: Photo): Patch =>
  Object.fromEntries(
    Object.entries(after).filter(([column, value]) => value !== before[column as keyof Photo]),
  );

const isEmpty = (patch: Patch) => Object.keys(patch).length === 0;

/** Answers with the ids of the photos that their patch really changed. */
export async function patchPhotos(
  ctx: Context,
  tx: Tx,
  trailId: string,
  photos: Photo[],
  patchOf: (photo: Photo) => Patch,
): Promise<string[]> {
  const edits = photos
    .map((before) => ({ before, after: { ...before, ...patchOf(before) } }))
    .filter(({ before, after }) => !isEmpty(differences(before, after)));
  const replaced = edits.map(({ before }) => before);
  const written = withTimes(
    ctx,
    edits.map(({ after }) => after),
  );
  for (const [index, before] of replaced.entries()) {
    const patch = differences(before, written[index] ?? before);
    await tx.updateTable('photos').set(patch).where('id', '=', before.id).execute();
  }
  const moved = await settleTimes(ctx, tx, trailId, { written, replaced });
  await retryNaming(ctx, tx, trailId, written);
  await summarise(
    tx,
    trailId,
    [...written, ...moved].map(({ albumId }) => albumId),
  );
  return written.map(({ id }) => id);
}
