// Judges a picture that is already stored.

import type { Look } from '@travel-memory/core';
import type { Context } from '../../foundation/context';
import { lookAt } from './clean';
import { lightWork } from './workers';

/** Undefined if its file is gone or damaged. */
export async function lookOfStored(
  ctx: Context,
  ownerId: string,
  key: string,
): Promise<Look | undefined> {
  const bytes = await ctx.files.get(key);
  return bytes && lightWork(ownerId, () => lookAt(bytes)).catch(() => undefined);
}
