// Writes a street map of one tile, laid out as the PMTiles 3 specification says.

import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { toMapPoint, type LatLng } from '@travel-memory/core';
import { zxyToTileId } from 'pmtiles';
import encoder from 'vt-pbf';

const ZOOM = 10;
const HEADER_BYTES = 127;

function varint(value: number): number[] {
  return value < 128 ? [value] : [(value % 128) + 128, ...varint(Math.floor(value / 128))];
}

type Landmark = LatLng & { name: string; kind: string };

/** The tile around `at` is all water, with these landmarks, in the layers of Protomaps base maps. */
export function writeStreetMap(path: string, at: LatLng, landmarks: Landmark[] = []) {
  const { x, y } = toMapPoint(at);
  const address = { z: ZOOM, x: Math.floor(x * 2 ** ZOOM), y: Math.floor(y * 2 ** ZOOM) };
  const square = [
    [0, 0],
    [4096, 0],
    [4096, 4096],
    [0, 4096],
    [0, 0],
  ];
  const within = (share: number) => Math.round(((share * 2 ** ZOOM) % 1) * 4096);
  const points = landmarks.map(({ name, kind, ...position }) => {
    const point = toMapPoint(position);
    return { type: 1, geometry: [[within(point.x), within(point.y)]], tags: { name, kind } };
  });
  const layers = {
    water: { features: [{ type: 3, geometry: [square], tags: { kind: 'lake' } }] },
    pois: { features: points },
  };
  const tile = Buffer.from(encoder.fromGeojsonVt(layers, { version: 2, extent: 4096 }));
  const data = gzipSync(tile);
  // One entry: its id, run length, length, and offset plus one.
  const id = zxyToTileId(address.z, address.x, address.y);
  const directory = gzipSync(Buffer.from([1, id, 1, data.length, 1].flatMap(varint)));

  const header = Buffer.alloc(HEADER_BYTES);
  header.write('PMTiles\x03');
  const dataAt = HEADER_BYTES + directory.length;
  [HEADER_BYTES, directory.length, dataAt, 0, dataAt, 0, dataAt, data.length, 1, 1, 1].forEach(
    (value, index) => header.writeBigUInt64LE(BigInt(value), 8 + 8 * index),
  );
  // Clustered, gzip for directory and tile, vector tiles, and the two zooms.
  header.set([1, 2, 2, 1, ZOOM, ZOOM], 96);
  [at.lng - 0.5, at.lat - 0.5, at.lng + 0.5, at.lat + 0.5].forEach((degrees, index) =>
    header.writeInt32LE(Math.round(degrees * 1e7), 102 + 4 * index),
  );
  writeFileSync(path, Buffer.concat([header, directory, data]));
  return { address, tile };
}
