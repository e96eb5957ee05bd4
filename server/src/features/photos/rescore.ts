// Gives photos that an earlier version stored what an upload gets today: a score, a likeness, and a
// verdict on their fix.

import type { Look } from '@travel-memory/core';
import type { Context } from '../../foundation/context';
import { chunksOf, transact, updateEach } from '../../foundation/db';
import { claimTrail, summarise } from '../../foundation/summaries';
import { lookOfStored } from '../pictures';
import { visitTrails } from './everyTrail';
import { settleFixes } from './stale';
import { cameraTimeOf } from './times';

/** A migration asks for this. */
const JUDGE_PHOTOS = 'judge-photos';
const TRAILS_PER_JOB = 20;
const PHOTOS_PER_STEP = 250;

async function judgeTrail(ctx: Context, trailId: string, stopping: AbortSignal) {
  const photos = await ctx.db
    .selectFrom('photos')
    .select(['id', 'uploaderId', 'thumbKey', 'localTime', 'offsetMinutes'])
    .where('trailId', '=', trailId)
    .where('likeness', 'is', null)
    .orderBy('takenAt')
    .execute();
  for (const chunk of chunksOf(photos, PHOTOS_PER_STEP)) {
    const judged: ((typeof photos)[number] & { cameraAt: number | null; look?: Look })[] = [];
    for (const photo of chunk) {
      stopping.throwIfAborted();
      const look = await lookOfStored(ctx, photo.uploaderId, photo.thumbKey);
      judged.push({ ...photo, cameraAt: cameraTimeOf(photo), look });
    }
    const edits = judged.map(({ id, cameraAt, look }) => ({
      id,
      patch: { cameraAt, ...(look && { coverScore: look.coverScore, likeness: look.likeness }) },
    }));
    await transact(ctx.db, async (tx) => {
      if (!(await claimTrail(tx, trailId))) return;
      await updateEach(ctx.engine, tx, 'photos', edits);
      await settleFixes(ctx, tx, trailId, judged);
      await summarise(tx, trailId);
    });
  }
}

export function handleRescoring(ctx: Context) {
  ctx.jobs.long<string>(JUDGE_PHOTOS, (afterId, stopping) =>
    visitTrails(ctx, { job: JUDGE_PHOTOS, afterId, size: TRAILS_PER_JOB }, (id) =>
      judgeTrail(ctx, id, stopping),
    ),
  );
}
