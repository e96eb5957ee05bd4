// Route geometry holds for any route, the poles and the date line included.

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { arcBetween, isLongHop, positionBetween } from './arc';
import { boundsInView, cameraFor, pixelsFor } from './camera';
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
          for (const { lat, lng } of piece.points) {
            expect(Math.abs(lng - middle)).toBeLessThan(180.0001);
            expect(Math.abs(lat)).toBeLessThanOrEqual(90);
          }
          for (const [a, b] of steps(piece.points))
            expect(Math.abs(a.lng - b.lng)).toBeLessThan(180.0001);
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
