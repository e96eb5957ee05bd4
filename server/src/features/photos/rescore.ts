// Gives photos that an earlier version stored what an upload gets today: a score, a likeness, and a
// verdict on their fix.

import type { Look } from '@travel-memory/core';
import type { Context } from '../../foundation/context';
import { chunksOf, transact, updateEach } from '../../foundation/db';
import { claimTrail, summarise } from '../../foundation/summaries';
import { lookOfStored } from '../pictures';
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
  ctx.jobs.long<string>(JUDGE_PHOTOS, async (afterId, stopping) => {
    const trails = await ctx.db
      .selectFrom('trails')
      .select('id')
      .where('id', '>', afterId)
      .orderBy('id')
      .limit(TRAILS_PER_JOB)
      .execute();
    for (const { id } of trails) await judgeTrail(ctx, id, stopping);
    const last = trails[TRAILS_PER_JOB - 1];
    if (last) await transact(ctx.db, (tx) => ctx.jobs.enqueue(tx, JUDGE_PHOTOS, last.id));
  });
}
