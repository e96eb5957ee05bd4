// Reads the street-level map that an operator can supply as a .pmtiles file.

import { open } from 'node:fs/promises';
import type { StreetMap } from '@travel-memory/core';
import { PMTiles, TileType } from 'pmtiles';
import type { TileAddress } from '../places';

export type Streets = {
  coverage: StreetMap;
  /** Empty where the file has nothing. */
  tile(address: TileAddress): Promise<Buffer>;
  close(): Promise<void>;
};

export async function openStreets(path: string): Promise<Streets> {
  const file = await open(path);
  const archive = new PMTiles({
    getKey: () => path,
    async getBytes(offset, length) {
      const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
      return { data: buffer.buffer.slice(0, bytesRead) };
    },
  });
  try {
    const { tileType, minZoom, maxZoom, minLon, minLat, maxLon, maxLat } =
      await archive.getHeader();
    if (tileType !== TileType.Mvt) throw new Error('it holds pictures, not vector tiles');
    const bounds = { west: minLon, south: minLat, east: maxLon, north: maxLat };
    return {
      coverage: { bounds, minZoom, maxZoom },
      tile: async ({ z, x, y }) =>
        Buffer.from((await archive.getZxy(z, x, y))?.data ?? new ArrayBuffer(0)),
      close: () => file.close(),
    };
  } catch (error) {
    await file.close();
    throw error;
  }
}
