// Reads the street-level map that an operator can supply as a .pmtiles file.

import { closeSync, openSync, readSync } from 'node:fs';
import { open } from 'node:fs/promises';
import type { StreetMap } from '@travel-memory/core';
import { bytesToHeader, PMTiles, TileType } from 'pmtiles';
import { errorText, OperatorError } from '../../foundation/errors';
import type { TileAddress } from '../../foundation/places';

const HEADER_BYTES = 127;
const SIGNATURE = 'PMTiles\x03';

/** Read at start-up, so that a wrong file stops the server with one clear line. */
function readCoverage(path: string): StreetMap {
  const bytes = new Uint8Array(HEADER_BYTES);
  const refuse = (why: string) => new OperatorError(`Cannot use BASEMAP_FILE ${path}: ${why}`);
  try {
    const file = openSync(path, 'r');
    readSync(file, bytes);
    closeSync(file);
  } catch (error) {
    throw refuse(errorText(error));
  }
  if (!Buffer.from(bytes).toString('latin1').startsWith(SIGNATURE))
    throw refuse('it is not a PMTiles file of version 3.');
  const { tileType, minZoom, maxZoom, minLon, minLat, maxLon, maxLat } = bytesToHeader(
    bytes.buffer,
  );
  if (tileType !== TileType.Mvt) throw refuse('it must hold vector tiles.');
  return { bounds: { west: minLon, south: minLat, east: maxLon, north: maxLat }, minZoom, maxZoom };
}

export function openStreets(path: string) {
  const coverage = readCoverage(path);
  const archive = new PMTiles({
    getKey: () => path,
    async getBytes(offset, length) {
      const file = await open(path);
      const { buffer, bytesRead } = await file
        .read(new Uint8Array(length), 0, length, offset)
        .finally(() => file.close());
      return { data: buffer.buffer.slice(0, bytesRead) };
    },
  });
  return {
    coverage,
    /** Empty where the file has nothing. */
    tile: async ({ z, x, y }: TileAddress) =>
      Buffer.from((await archive.getZxy(z, x, y))?.data ?? new ArrayBuffer(0)),
  };
}
