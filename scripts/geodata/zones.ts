// Packs geo-tz's outlines of time zones into a file that is half its size and needs no decoding.

import { setCache } from 'geo-tz/all';
import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import { unitsOf } from '../../server/src/foundation/places/zones';
import { readPackageText, writeGeodata } from './files';

/** The zones that fill it, where its outlines are stored, or its four quarters. */
type Quarter = number[] | { pos: number } | { [letter: string]: Quarter };
type Outlines = FeatureCollection<Polygon | MultiPolygon, { tzid: string }>;

/** Nothing is thinned, so neighbours still share every point and no gap opens between them. */
function packRings(quarter: string, geometry: Polygon | MultiPolygon): Buffer {
  const toUnits = unitsOf(quarter);
  const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
  const numbers = rings.flatMap((ring) => [
    ring.length,
    ...ring.flatMap(([lng, lat]) => toUnits(lng!, lat!).map(Math.round)),
  ]);
  return Buffer.from(Int16Array.from(numbers).buffer);
}

export function writeZones(dir: string): void {
  const { timezones, lookup } = JSON.parse(
    readPackageText('geo-tz', '../data/timezones.geojson.index.json'),
  ) as { timezones: string[]; lookup: Quarter };

  writeGeodata(dir, 'zones', (db) => {
    db.exec(`CREATE TABLE pieces (quarter TEXT, zone TEXT, rings BLOB);
      CREATE INDEX piecesByQuarter ON pieces (quarter)`);
    const addPiece = db.prepare('INSERT INTO pieces VALUES (?, ?, ?)');

    function addFilled(name: string, quarter: Quarter) {
      if (Array.isArray(quarter))
        for (const index of quarter) addPiece.run(name, timezones[index], null);
      else if (!('pos' in quarter))
        for (const [letter, part] of Object.entries(quarter)) addFilled(name + letter, part);
    }
    addFilled('', lookup);

    // Preloading hands every quarter with a border in it to the cache.
    function addOutlined(name: string, { features }: Outlines) {
      for (const { properties, geometry } of features)
        addPiece.run(name, properties.tzid, packRings(name, geometry));
    }
    setCache({ preload: true, store: { get: () => undefined, set: addOutlined } });
  });
}
