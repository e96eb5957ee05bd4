// Picks what can be seen of a long route, so that drawing costs the same at any number of photos.

import { WORLD_PIXELS } from './camera';
import { toMapPoint } from './mercator';
import type { Bounds, RouteLine } from './route';
import type { LatLng } from './sphere';

/** A step shorter than this is hidden by the width of the line. */
const SMALLEST_STEP_PIXELS = 2;

/** Projects the lines once, and gives a function that cuts them down to a view. */
export function lineFinder(
  lines: readonly RouteLine[],
): (view: Bounds, zoom: number) => RouteLine[] {
  const projected = lines.map((line) => ({ ...line, flat: line.points.map(toMapPoint) }));

  return ({ west, south, east, north }, zoom) => {
    const { x: left, y: top } = toMapPoint({ lat: north, lng: west });
    const { x: right, y: bottom } = toMapPoint({ lat: south, lng: east });
    const smallest = SMALLEST_STEP_PIXELS / (WORLD_PIXELS * 2 ** zoom);
    const found: RouteLine[] = [];

    for (const { points, dashed, flat } of projected) {
      let run: LatLng[] | null = null;
      for (let kept = 0, next = 1; next < flat.length; next++) {
        const from = flat[kept]!;
        const to = flat[next]!;
        const tiny = Math.abs(to.x - from.x) + Math.abs(to.y - from.y) < smallest;
        if (tiny && next < flat.length - 1) continue;
        const outside =
          Math.max(from.x, to.x) < left ||
          Math.min(from.x, to.x) > right ||
          Math.max(from.y, to.y) < top ||
          Math.min(from.y, to.y) > bottom;
        if (outside) run = null;
        else if (run) run.push(points[next]!);
        else found.push({ points: (run = [points[kept]!, points[next]!]), dashed });
        kept = next;
      }
    }
    return found;
  };
}
