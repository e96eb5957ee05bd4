// Route geometry holds for any route, the poles and the date line included.

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { arcBetween, isLongHop, positionAlong, positionBetween } from './arc';
import { boundsInView, cameraFor, pixelsFor, positionAtPixel } from './camera';
import { lngNear } from './mercator';
import {
  middleLng,
  routeBounds,
  routeLines,
  simplifyRoute,
  splitAtMapEdge,
  unwrapRoute,
} from './route';
import { metresBetween, type LatLng } from './sphere';
import { lineFinder } from './visible';

const degrees = (max: number) =>
  fc.integer({ min: -max * 1e4, max: max * 1e4 }).map((n) => n / 1e4);
const position = fc.record({ lat: degrees(90), lng: degrees(180) });
const nearDateLine = fc.record({ lat: degrees(1), lng: degrees(1).map((n) => lngNear(180 + n)) });
const route = fc.array(fc.oneof(position, nearDateLine), { minLength: 1, maxLength: 12 });
const holds = (property: fc.IProperty<unknown>) => fc.assert(property, { seed: 5, numRuns: 200 });
const steps = (points: LatLng[]) =>
  points.slice(1).map((to, index) => [points[index]!, to] as const);
const lengthOf = (points: LatLng[]) =>
  steps(points).reduce((sum, [a, b]) => sum + metresBetween(a, b), 0);

const tokyo = { lat: 35.68, lng: 139.69 };
const sanFrancisco = { lat: 37.77, lng: -122.42 };

describe('unwrapping', () => {
  test('moves no position, and leaves no step longer than half the globe', () =>
    holds(
      fc.property(route, (points) => {
        const flat = unwrapRoute(points);
        flat.forEach((point, index) =>
          expect(metresBetween(point, points[index]!)).toBeLessThan(0.01),
        );
        for (const [a, b] of steps(flat)) expect(Math.abs(a.lng - b.lng)).toBeLessThan(180.0001);
      }),
    ));
});

describe('lines', () => {
  test('an arc is as long as the distance that it spans', () =>
    holds(
      fc.property(position, position, (from, to) => {
        expect(lengthOf(arcBetween(from, to))).toBeCloseTo(metresBetween(from, to), -1);
      }),
    ));

  test('they join up, cover the whole distance, and only long hops are dashed', () =>
    holds(
      fc.property(route, (points) => {
        const lines = routeLines(points);
        expect(lengthOf(lines.flatMap((line) => line.points))).toBeCloseTo(lengthOf(points), -2);
        const hops = steps(points).filter(([a, b]) => isLongHop(a, b));
        expect(lines.filter((line) => line.dashed)).toHaveLength(hops.length);
      }),
    ));

  test('cut at the edge of any map, they stay on it and never run back across it', () =>
    holds(
      fc.property(route, degrees(180), (points, middle) => {
        for (const piece of routeLines(points).flatMap((line) => splitAtMapEdge(line, middle))) {
          const spans = [
            ...piece.points.flatMap(({ lat, lng }) => [2 * lat, lng - middle]),
            ...steps(piece.points).map(([a, b]) => a.lng - b.lng),
          ];
          expect(Math.max(...spans.map(Math.abs))).toBeLessThan(180.0001);
        }
      }),
    ));

  test('a traveller on a long hop has come its share of the distance', () =>
    holds(
      fc.property(position, position, fc.nat(100), (from, to, percent) => {
        fc.pre(isLongHop(from, to));
        const come = metresBetween(from, positionBetween(from, to, percent / 100));
        expect(come).toBeCloseTo((metresBetween(from, to) * percent) / 100, -1);
      }),
    ));

  test('a traveller crosses the date line the short way', () => {
    const half = positionBetween({ lat: -17, lng: 179.9 }, { lat: -17, lng: -179.9 }, 0.5);
    expect(half.lat).toBeCloseTo(-17);
    expect(half.lng).toBeCloseTo(180);
  });
});

describe('replay', () => {
  test('is at each photo in turn, and stays at the ends beyond them', () =>
    holds(
      fc.property(route, (points) => {
        points.forEach((point, index) =>
          expect(positionAlong(points, index)).toEqual({ ...point }),
        );
        expect(positionAlong(points, -1)).toEqual({ ...points[0] });
        expect(positionAlong(points, points.length + 0.5)).toEqual({ ...points.at(-1) });
      }),
    ));
});

describe('a view', () => {
  const size = { width: 400, height: 300 };
  const near = fc.record({ lat: degrees(0.5), lng: degrees(0.5) });
  const camera = fc.record({ centre: near, zoom: fc.integer({ min: 4, max: 14 }) });

  test('is given a line close to every position in it', () =>
    holds(
      fc.property(
        fc.uniqueArray(near, { minLength: 2, maxLength: 40, selector: (at) => at.lng }),
        camera,
        (points, from) => {
          const pixel = pixelsFor(from, size);
          const drawn = lineFinder(routeLines(points))(boundsInView(from, size), from.zoom).flatMap(
            (line) => line.points.map(pixel),
          );
          for (const { x, y } of points.map(pixel))
            if (x > 2 && x < 398 && y > 2 && y < 298)
              expect(Math.min(...drawn.map((at) => Math.hypot(at.x - x, at.y - y)))).toBeLessThan(
                2.01,
              );
        },
      ),
    ));

  test('is given little of a long route, from near or far', () => {
    const find = lineFinder(
      routeLines(Array.from({ length: 10_000 }, (_, step) => ({ lat: 0, lng: step / 1000 }))),
    );
    for (const zoom of [4, 16]) {
      const lines = find(boundsInView({ centre: { lat: 0, lng: 5 }, zoom }, size), zoom);
      expect(lines).toHaveLength(1);
      expect(lines[0].points.length).toBeLessThan(70);
    }
  });

  test('turns a pixel back into its position', () =>
    holds(
      fc.property(near, camera, (at, from) => {
        expect(
          metresBetween(at, positionAtPixel(from, size, pixelsFor(from, size)(at))),
        ).toBeLessThan(0.01);
      }),
    ));
});

describe('bounds', () => {
  test('a camera fitted to them has every position in view', () =>
    holds(
      fc.property(route, (points) => {
        const size = { width: 390, height: 300 };
        const bounds = routeBounds(points)!;
        expect(Math.abs(middleLng(bounds))).toBeLessThan(180.0001);
        const pixel = pixelsFor(cameraFor(bounds, size, 20, 16), size);
        for (const { lat, lng } of points) {
          const { x, y } = pixel({ lat, lng: lngNear(lng, middleLng(bounds)) });
          expect(Math.abs(x - 195)).toBeLessThan(175.01);
          expect(Math.abs(y - 150)).toBeLessThan(130.01);
        }
      }),
    ));

  test('a flight over the Pacific is framed on the Pacific, with the top of its arc', () => {
    const bounds = routeBounds([tokyo, sanFrancisco])!;
    expect(bounds.east - bounds.west).toBeCloseTo(97.89);
    expect(bounds.north).toBeGreaterThan(48);
    const size = { width: 400, height: 400 };
    expect(boundsInView(cameraFor(bounds, size, 0, 16), size).west).toBeCloseTo(bounds.west);
  });

  test('a trip round the world gets the whole map, and no route gets none', () => {
    const london = { lat: 51.5, lng: -0.12 };
    expect(routeBounds([london, tokyo, sanFrancisco, london])).toMatchObject({
      west: -180,
      east: 180,
    });
    expect(routeBounds([])).toBeNull();
  });
});

describe('simplifying', () => {
  test('keeps both ends and the order, within the limit', () =>
    holds(
      fc.property(route, fc.integer({ min: 2, max: 12 }), (points, limit) => {
        const kept = simplifyRoute(points, limit);
        expect(kept.length).toBeLessThanOrEqual(limit);
        expect([kept[0], kept.at(-1)]).toEqual([points[0], points.at(-1)]);
        let next = 0;
        for (const { lat, lng } of points)
          if (lat === kept[next]?.lat && lng === kept[next]?.lng) next++;
        expect(next).toBe(kept.length);
      }),
    ));

  test('keeps the far end of an outing among thousands of photos', () => {
    const out = Array.from({ length: 3000 }, (_, step) => ({ lat: 44 + step / 1e4, lng: 9 }));
    const kept = simplifyRoute([...out, ...out.toReversed()], 5);
    expect(Math.max(...kept.map(({ lat }) => lat))).toBeCloseTo(44.3, 2);
  });
});
