// Draws a route over land and water, as the small map on a feed card.

import {
  boundsInView,
  cameraFor,
  GPS_NOISE_METRES,
  lngNear,
  mapColors,
  middleLng,
  PAPER_ZOOM,
  pixelsFor,
  routeBounds,
  routeEndGlyphs,
  routeLines,
  splitAtMapEdge,
  staysWithin,
  toMapPoint,
  WORLD_PIXELS,
} from '@travel-memory/core';
import type { Camera, LatLng, MapColors, MapPoint, MapTheme } from '@travel-memory/core';
import { SHAPES_MAX_ZOOM, TILE_EXTENT, type Path, type ShapeStore } from '../../foundation/places';

/** Wide, with the route in its middle, so that a card can crop it to any shape from 5:4 up. */
const SIZE = { width: 320, height: 112 };
const ROUTE_AREA = { width: 140, height: SIZE.height };
const PADDING = 16;
const SHARPNESS = 2.5;
const END_RADIUS = 9;
/** A single spot has no shape of its own, so it is shown in its region. */
const SPOT_ZOOM = 5;
/** A picture this small shows a town's walk at a lower zoom than a screen does. */
const PAPER_FROM_ZOOM = PAPER_ZOOM - 2.5;

const pathData = (paths: Path[]) => paths.map((path) => `M${path.join(' ')}`).join('');

function paper({ land, grid }: MapColors): string {
  return `<pattern id="squares" width="14" height="14" x="6" y="7" patternUnits="userSpaceOnUse">
      <path d="M.5 0v14M0 .5h14" stroke="${grid}" stroke-width=".8"/></pattern>
    <rect width="100%" height="100%" fill="${land}"/>
    <rect width="100%" height="100%" fill="url(#squares)"/>`;
}

function ground(camera: Camera, shapes: ShapeStore, colors: MapColors): string {
  const z = Math.max(0, Math.min(SHAPES_MAX_ZOOM, Math.floor(camera.zoom)));
  const count = 2 ** z;
  const side = WORLD_PIXELS * 2 ** (camera.zoom - z);
  const unit = TILE_EXTENT / side;
  const { west, north } = boundsInView(camera, SIZE);
  const left = toMapPoint({ lat: north, lng: west }).x * count;
  const top = toMapPoint(camera.centre).y * count - SIZE.height / 2 / side;

  let [fills, lines] = ['', ''];
  for (let x = Math.floor(left); x < left + SIZE.width / side; x++) {
    for (let y = Math.floor(top); y < top + SIZE.height / side; y++) {
      const tile = shapes.tile({ z, x: ((x % count) + count) % count, y });
      const frame = `x="${(x - left) * side}" y="${(y - top) * side}" width="${side}" height="${side}"
        viewBox="0 0 ${TILE_EXTENT} ${TILE_EXTENT}"`;
      // Fills overlap their neighbours, which hides the seams; lines are cut off at the tile.
      fills += `<svg ${frame} overflow="visible"><path d="${pathData(tile.land)}" fill="${colors.land}"/></svg>`;
      lines += `<svg ${frame} fill="none" stroke-width="${0.6 * unit}" stroke-linejoin="round">
        <path d="${pathData(tile.land)}" stroke="${colors.coast}"/>
        <path d="${pathData(z >= 4 ? tile.rivers : [])}" stroke="${colors.coast}"/>
        <path d="${pathData(tile.lakes)}" fill="${colors.water}"/>
        <path d="${pathData(z >= 1 ? tile.borders : [])}" stroke="${colors.border}"/></svg>`;
    }
  }
  return `<rect width="100%" height="100%" fill="${colors.water}"/>${fills}${lines}`;
}

function routeEnd(kind: 'start' | 'end', { x, y }: MapPoint, { route, onRoute }: MapColors) {
  const [fill, ink] = kind === 'start' ? [route, onRoute] : [onRoute, route];
  return `<g transform="translate(${x} ${y}) scale(${END_RADIUS / 12}) translate(-12 -12)">
    <circle cx="12" cy="12" r="11" fill="${fill}" stroke="${ink}" stroke-width="2"/>
    <path d="${routeEndGlyphs[kind]}" fill="${ink}"/></g>`;
}

function routeSvg(route: LatLng[], theme: MapTheme, shapes: ShapeStore): string {
  const colors = mapColors[theme];
  const bounds = routeBounds(route)!;
  const [first, last] = [route[0]!, route.at(-1)!];
  const isSpot = staysWithin(route, GPS_NOISE_METRES);
  const camera = cameraFor(bounds, ROUTE_AREA, PADDING, isSpot ? SPOT_ZOOM : Infinity);
  const middle = middleLng(bounds);
  const pixel = pixelsFor(camera, SIZE);

  const lines = routeLines(route).flatMap((line) => splitAtMapEdge(line, middle));
  const stroke = (dashed: boolean, attributes: string) => {
    const paths = lines
      .filter((line) => line.dashed === dashed)
      .map((line): Path => line.points.map(pixel).map(({ x, y }) => [x, y]));
    return `<path d="${pathData(paths)}" ${attributes}/>`;
  };
  const [start, end] = [first, last].map(({ lat, lng }) =>
    pixel({ lat, lng: lngNear(lng, middle) }),
  );
  // A round trip ends where it began, and one mark says so better than two on top of each other.
  const endsApart = Math.hypot(start!.x - end!.x, start!.y - end!.y) > END_RADIUS;

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIZE.width} ${SIZE.height}"
      width="${SIZE.width * SHARPNESS}" height="${SIZE.height * SHARPNESS}">
    ${camera.zoom >= PAPER_FROM_ZOOM ? paper(colors) : ground(camera, shapes, colors)}
    <g fill="none" stroke="${colors.route}" stroke-linejoin="round" stroke-linecap="round">
      ${stroke(false, `stroke="${colors.onRoute}" stroke-width="5" opacity=".8"`)}
      ${stroke(false, 'stroke-width="2.5"')}
      ${stroke(true, 'stroke-width="2" stroke-dasharray="3 4.5"')}
    </g>
    ${endsApart ? routeEnd('end', end!, colors) : ''}${routeEnd('start', start!, colors)}</svg>`;
}

/** `route` has one position or more. */
export async function drawRoute(route: LatLng[], theme: MapTheme, shapes: ShapeStore) {
  // Loaded on first use, to keep start-up quick and small.
  const { default: sharp } = await import('sharp');
  return sharp(Buffer.from(routeSvg(route, theme, shapes)))
    .webp({ quality: 82, effort: 2 })
    .toBuffer();
}
