// What an upload's `meta` says about time and place, as the columns that keep it.

import {
  isZone,
  matchedReading,
  parseClock,
  parseInstant,
  parseRecordedInstant,
  positionOf,
  validOffset,
  type CameraClock,
  type CaptureTime,
  type UploadMeta,
} from '@travel-memory/core';
import type { Context } from '../../foundation/context';
import type { Db } from '../../foundation/db';
import { optionalTime } from '../../foundation/views';
import { staleIfAdded } from './stale';
import { cameraTimeOf, timesInTrail, withTimes } from './times';

type Meta = Omit<UploadMeta, 'clientId'>;
/** `clocks` are matches that are not stored yet. */
export type Origin = { trailId: string | null; uploaderId: string; clocks?: CameraClock[] };

const clockText = (text?: string | null) => (text && parseClock(text) !== null ? text : null);

/** Reads the uploader's matched cameras once, and then turns any `meta` into columns. */
export async function metaToColumns(ctx: Context, db: Db, origin: Origin) {
  const { trailId, uploaderId, clocks = [] } = origin;
  const stored = trailId
    ? await db
        .selectFrom('cameraClocks')
        .selectAll()
        .where('trailId', '=', trailId)
        .where('uploaderId', '=', uploaderId)
        .execute()
    : [];
  const matches = [...clocks, ...stored];
  const zones = new Map<string, boolean>();

  return (meta: Meta) => {
    const zone = meta.deviceZone ?? '';
    zones.set(zone, zones.get(zone) ?? isZone(zone));
    const clock = parseClock(meta.localTime);
    const match = matches.find(({ camera }) => camera === meta.camera);
    return {
      localTime: (clock ?? parseRecordedInstant(meta.localTime)) === null ? null : meta.localTime!,
      offsetMinutes: validOffset(meta.offsetMinutes),
      cameraAt: cameraTimeOf(meta),
      gpsAt: parseInstant(meta.gpsTime),
      fileDate: optionalTime(parseInstant(meta.fileDate)),
      deviceZone: zones.get(zone) ? zone : null,
      nameTime: clockText(meta.nameTime),
      timeCorrections:
        match && clock !== null ? JSON.stringify([matchedReading(clock, match)]) : null,
      ...(positionOf(meta) ?? { lat: null, lng: null }),
      camera: meta.camera || null,
      createdAt: ctx.now(),
    };
  };
}

/** The times that these photos would get if they were all uploaded now. Stores nothing. */
export async function previewTimes(
  ctx: Context,
  origin: Origin,
  metas: Meta[],
): Promise<(CaptureTime & { placeStale: boolean })[]> {
  const recorded = metas.map(await metaToColumns(ctx, ctx.db, origin));
  const stale = await staleIfAdded(ctx, origin, recorded);
  const photos = withTimes(
    ctx,
    recorded.map((photo) => (stale.has(photo) ? { ...photo, placeStale: 1 } : photo)),
  );
  const times = origin.trailId ? await timesInTrail(ctx, ctx.db, origin.trailId, photos) : photos;
  return times.map(({ takenAt, utcOffsetMinutes, timeSource }, index) => ({
    takenAt,
    utcOffsetMinutes,
    timeSource,
    placeStale: stale.has(recorded[index]!),
  }));
}
