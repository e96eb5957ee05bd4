// One correction for more photos than fit in a short transaction. It is rehearsed first, which
// brings out any refusal and tells which photos will change, and is then carried out in steps.

import type { Correction } from '@travel-memory/core';
import { changeablePhotos, checkSelection, memberViewer } from '../../foundation/access';
import type { Context } from '../../foundation/context';
import { chunksOf, type Row, type Tx } from '../../foundation/db';
import { found } from '../../foundation/errors';
import { inSteps, PHOTOS_PER_STEP } from '../../foundation/jobs/steps';
import { claimTrail } from '../../foundation/summaries';
import { giveWay } from '../../foundation/turns';
import { changePhotos, changeSelection, rehearse } from './change';

export type CorrectionRequest = {
  trailId: string;
  userId: string;
  photoIds: string[];
  correction: Correction;
  step: number;
};
/** Answers with the ids of the photos that changed. */
type Correct = (
  ctx: Context,
  tx: Tx,
  photos: Row<'photos'>[],
  request: CorrectionRequest,
) => Promise<string[]>;
type Call = Parameters<typeof changeSelection>[1] & { body: { correction: Correction } };

/** Whether it means the same for each photo, whatever else is selected. */
async function isDivisible(ctx: Context, trailId: string, correction: Correction) {
  if (correction.action === 'dateFromNames' || correction.action === 'dateFromAlbum') return false;
  if (!correction.action.startsWith('undo') || correction.action === 'undoReveal') return true;
  // Without a number, the step is the latest in the whole selection.
  const step = 'step' in correction ? correction.step : undefined;
  if (step === undefined) return false;
  // A clock match is undone for its whole camera, which has steps of its own.
  const clocks = ctx.db.selectFrom('cameraClocks').select('step');
  return !(await clocks.where((eb) => eb.and({ trailId, step })).executeTakeFirst());
}

/** The same request for the photos at these indexes of its selection. */
function partOf(request: CorrectionRequest, indexes: number[]): CorrectionRequest {
  const { photoIds, correction } = request;
  const pick = <Item>(list: Item[]) => indexes.map((index) => list[index]!);
  return {
    ...request,
    photoIds: pick(photoIds),
    correction:
      'positions' in correction
        ? { ...correction, positions: pick(correction.positions) }
        : correction,
  };
}

/** Each photo once and by time, so that a step has few neighbours and outdates few pieces. */
async function inTimeOrder(ctx: Context, request: CorrectionRequest) {
  const indexes = new Map(request.photoIds.map((id, index) => [id, index]));
  await giveWay();
  const photos = await ctx.db
    .selectFrom('photos')
    .select('id')
    .where('id', 'in', request.photoIds)
    .orderBy('takenAt')
    .execute();
  return photos.map(({ id }) => indexes.get(id)!);
}

export function correctionOfAnySize(correct: Correct) {
  async function correctPart(ctx: Context, tx: Tx, trail: Row<'trails'>, part: CorrectionRequest) {
    const selection = { photoIds: part.photoIds, skipMissing: true };
    const photos = await changeablePhotos(tx, memberViewer(part.userId), trail, selection);
    return correct(ctx, tx, photos, part);
  }

  const correctInSteps = inSteps<CorrectionRequest>('correct-photos', async (ctx, tx, request) => {
    const indexes = [...request.photoIds.keys()];
    const trail = found(await claimTrail(tx, request.trailId));
    await correctPart(ctx, tx, trail, partOf(request, indexes.splice(0, PHOTOS_PER_STEP)));
    return indexes.length > 0 ? partOf(request, indexes) : undefined;
  });

  return async (ctx: Context, call: Call) => {
    const { userId, viewer, subject, body } = call;
    const { photoIds, correction } = body;
    const asked = { trailId: subject.trail.id, userId, photoIds, correction };
    if (photoIds.length <= PHOTOS_PER_STEP || !(await isDivisible(ctx, asked.trailId, correction)))
      return changeSelection(ctx, call, async (tx, { version: step }, photos) => ({
        photoIds: await correct(ctx, tx, photos, { ...asked, step }),
        step,
      }));

    await checkSelection(ctx.db, viewer, subject.trail, body);
    const request = { ...asked, step: subject.trail.version + 1 };
    const indexes = await inTimeOrder(ctx, request);
    const changed: string[] = [];
    for (const some of chunksOf(indexes, PHOTOS_PER_STEP)) {
      await giveWay();
      const part = partOf(request, some);
      changed.push(...(await rehearse(ctx, (tx) => correctPart(ctx, tx, subject.trail, part))));
    }
    return changePhotos(ctx, call, async (tx, { trail: { version: step } }) => {
      await correctInSteps(ctx, tx, { ...partOf(request, indexes), step });
      return { photoIds: changed, step };
    });
  };
}
