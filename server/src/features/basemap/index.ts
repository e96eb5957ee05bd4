// Serves the browser's base map. None of it depends on who asks.

import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { BASEMAP_MAX_ZOOM, DAY, mapsApi, SECOND } from '@travel-memory/core';
import { allow } from '../../foundation/access';
import { found, notFound } from '../../foundation/errors';
import type { Call, Feature } from '../../foundation/http';
import type { TileAddress } from '../../foundation/places';
import { openStreets } from './streets';
import { worldTile } from './worldTiles';

export { openLandmarks, type Landmark } from './landmarks';

type TileCall = Call<typeof mapsApi.worldTile | typeof mapsApi.streetTile, void>;

const KEPT_SECONDS = (7 * DAY) / SECOND;

function addressOf({ params }: TileCall, maxZoom: number): TileAddress {
  const whole = (text: string) => (/^\d{1,9}$/.test(text) ? Number(text) : NaN);
  const [z, x, y] = [whole(params.z), whole(params.x), whole(params.y)];
  if (z <= maxZoom && x < 2 ** z && y < 2 ** z) return { z, x, y };
  throw notFound();
}

async function sendTile({ request, reply }: TileCall, tile: Buffer) {
  reply.headers({ 'cache-control': `private, max-age=${KEPT_SECONDS}`, vary: 'accept-encoding' });
  if (!/\bgzip\b/.test(String(request.headers['accept-encoding']))) return tile;
  reply.header('content-encoding', 'gzip');
  return promisify(gzip)(tile);
}

export const basemap: Feature = (route, { places, settings }) => {
  const streets = settings.basemapFile ? openStreets(settings.basemapFile) : null;

  route(mapsApi.basemap, allow.member, () => ({ streets: streets?.coverage ?? null }));

  route(mapsApi.worldTile, allow.memberMedia, (call) =>
    sendTile(call, worldTile(addressOf(call, BASEMAP_MAX_ZOOM), places.shapes, places.towns)),
  );

  route(mapsApi.streetTile, allow.memberMedia, async (call) => {
    const { coverage, tile } = found(streets);
    return sendTile(call, await tile(addressOf(call, coverage.maxZoom)));
  });
};
