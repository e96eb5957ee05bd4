// The transaction that every edit and deletion of photos runs in, and the writing of edits.

import {
  changeablePhotos,
  checkSelection,
  type Checked,
  type Selection,
  type Viewer,
} from '../../foundation/access';
import type { Context } from '../../foundation/context';
import { transact, updateEach, type Db, type Row, type Tx } from '../../foundation/db';
import { changeTrail, summarise } from '../../foundation/summaries';
import { settlePlaces } from '../homes';
import { retryNaming } from './naming';
import type { Patch } from './patches';
import { settleFixes } from './stale';
import { settleTimes, timesOf } from './times';

type Photo = Row<'photos'>;
type InTrail = { trail: Row<'trails'> };

/** `work` gets the route's subject as it is once the trail is held and access has been checked again. */
export function changePhotos<Subject extends InTrail, Result>(
  ctx: Context,
  call: { userId: string; subject: Subject; recheck: (tx: Db) => Promise<Subject> },
  work: (tx: Tx, subject: Subject) => Promise<Result>,
): Promise<Result> {
  return changeTrail(ctx, call.subject.trail.id, async (tx) => work(tx, await call.recheck(tx)));
}

/** The same for the photos that a body names. A refusal comes before the trail is held. */
export async function changeSelection<Result>(
  ctx: Context,
  call: Checked<InTrail> & { viewer: Viewer; userId: string; body: Selection },
  work: (tx: Tx, trail: Row<'trails'>, photos: Photo[]) => Promise<Result>,
): Promise<Result> {
  const { viewer, subject, body } = call;
  await checkSelection(ctx.db, viewer, subject.trail, body);
  return changePhotos(ctx, call, async (tx, { trail }) =>
    work(tx, trail, await changeablePhotos(tx, viewer, trail, body)),
  );
}

/** Only these can turn the verdict on a stale fix. */
const FIX_COLUMNS = ['lat', 'lng', 'placedBy', 'placeConfirmed', 'placeStale'];

const rehearsals = new WeakSet<Tx>();

class Rehearsed extends Error {}

/** Runs `work` for its answer or refusal alone. Nothing is kept, so `patchPhotos` spares the writing. */
export async function rehearse<Result>(ctx: Context, work: (tx: Tx) => Promise<Result>) {
  let result!: Result;
  await transact(ctx.db, async (tx) => {
    rehearsals.add(tx);
    result = await work(tx);
    throw new Rehearsed();
  }).catch((error: unknown) => {
    if (!(error instanceof Rehearsed)) throw error;
  });
  return result;
}

/** The part of a patch that the photo does not have already. */
function changedFields(photo: Photo, patch: Patch): Patch {
  const changed: Record<string, unknown> = {};
  for (const column of Object.keys(patch) as (keyof Photo)[])
    if (patch[column] !== photo[column]) changed[column] = patch[column];
  return changed;
}

/** Answers with the ids of the photos that their patch really changed. */
export async function patchPhotos(
  ctx: Context,
  tx: Tx,
  trailId: string,
  photos: Photo[],
  patchOf: (photo: Photo) => Patch,
): Promise<string[]> {
  const edits = photos
    .map((before) => ({ before, patch: changedFields(before, patchOf(before)) }))
    .filter(({ patch }) => Object.keys(patch).length > 0)
    .map(({ before, patch }) => ({ id: before.id, before, patch, after: { ...before, ...patch } }));
  const ids = edits.map(({ id }) => id);
  if (ids.length === 0 || rehearsals.has(tx)) return ids;
  const replaced = edits.map(({ before }) => before);
  const written = edits.map(({ after }) => after);
  const times = timesOf(ctx, written);
  for (const [index, { before, patch, after }] of edits.entries()) {
    Object.assign(patch, changedFields(before, times[index] ?? {}));
    Object.assign(after, patch);
  }
  await updateEach(ctx.engine, tx, 'photos', edits);
  const moved = await settleTimes(ctx, tx, trailId, { written, replaced });
  const relocated = edits.filter(({ patch }) => FIX_COLUMNS.some((column) => column in patch));
  await settleFixes(
    ctx,
    tx,
    trailId,
    relocated.map(({ after }) => after),
  );
  await settlePlaces(ctx, tx, trailId, ids);
  await retryNaming(ctx, tx, trailId, written);
  await summarise(
    tx,
    trailId,
    [...written, ...moved].map(({ albumId }) => albumId),
  );
  return ids;
}
