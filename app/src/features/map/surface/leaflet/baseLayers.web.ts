// What lies under the route in a browser: our own world map, squared paper, and any street map.

import { BASEMAP_MAX_ZOOM, mapColors, mapsApi, PAPER_ZOOM } from '@travel-memory/core';
import type { Endpoint, MapColors, MapTheme, StreetMap } from '@travel-memory/core';
import L from 'leaflet';
import {
  CircleSymbolizer,
  GroupSymbolizer,
  leafletLayer,
  LineSymbolizer,
  OffsetTextSymbolizer,
  PolygonSymbolizer,
  type Feature,
  type LabelRule,
  type LeafletLayerOptions,
  type PaintRule,
} from 'protomaps-leaflet';
import { t } from '../../../../i18n';
import { serverUrl } from '../../../../services/api';
import { MAX_ZOOM } from '../../plot';

/** Further out, the built-in map is as good, and has no edge where an extract ends. */
const STREETS_FROM_ZOOM = 11;
const CITY_POPULATION = 250_000;
/** Tiles are drawn from the middle outwards, this much later for each step, to share out the work. */
const TILE_DELAY_MS = 24;
const SQUARE_PIXELS = 32;

type TileLayer = L.GridLayer & { renderTile(tile: L.Coords, ...rest: unknown[]): Promise<void> };

/** The library takes a tile just across the date line to be a world away, and delays it by minutes. */
function measuredRoundTheGlobe(tile: L.Coords): L.Coords {
  const distanceTo = (middle: L.Point) => {
    const across = Math.abs(tile.x - middle.x);
    return Math.hypot(Math.min(across, 2 ** tile.z - across), tile.y - middle.y);
  };
  return Object.assign(tile, { distanceTo });
}

function tileLayer({ path }: Endpoint, options: LeafletLayerOptions): L.Layer {
  const layer = leafletLayer({
    url: `${serverUrl}/api${path.replace(/:(\w)/g, '{$1}')}`,
    maxZoom: MAX_ZOOM,
    updateWhenZooming: false,
    tileDelay: TILE_DELAY_MS,
    ...options,
  }) as unknown as TileLayer;
  const renderTile = layer.renderTile.bind(layer);
  layer.renderTile = (tile, ...rest) => renderTile(measuredRoundTheGlobe(tile), ...rest);
  // Asked for before the library does: opaque tiles need no blending while the map zooms.
  return layer.on('tileloadstart', ({ tile }) =>
    (tile as unknown as HTMLCanvasElement).getContext('2d', { alpha: false }),
  );
}

function squaredPaper({ land, grid }: MapColors): CanvasPattern {
  const square = new OffscreenCanvas(SQUARE_PIXELS, SQUARE_PIXELS);
  const context = square.getContext('2d')!;
  context.fillStyle = grid;
  context.fillRect(0, 0, SQUARE_PIXELS, SQUARE_PIXELS);
  context.fillStyle = land;
  context.fillRect(1, 1, SQUARE_PIXELS, SQUARE_PIXELS);
  return context.createPattern(square, 'repeat')!;
}

function paintRules({ land, water, coast, border }: MapColors): PaintRule[] {
  const shore = { stroke: coast, width: 0.8 };
  return [
    { dataLayer: 'sea', symbolizer: new PolygonSymbolizer({ fill: water }) },
    { dataLayer: 'land', symbolizer: new PolygonSymbolizer({ fill: land, ...shore }) },
    {
      dataLayer: 'rivers',
      symbolizer: new LineSymbolizer({ color: coast, width: 1.2 }),
      minzoom: 4,
      // Closer in, a river would be drawn kilometres from where it flows.
      maxzoom: 9,
    },
    { dataLayer: 'lakes', symbolizer: new PolygonSymbolizer({ fill: water, ...shore }) },
    {
      dataLayer: 'borders',
      symbolizer: new LineSymbolizer({ color: border, width: 1 }),
      minzoom: 2,
    },
  ];
}

function labelRules({ label, land }: MapColors): LabelRule[] {
  const font = (_zoom: number, town?: Feature) =>
    `${Number(town?.props.population) >= CITY_POPULATION ? '500 13px' : '400 12px'} Roboto, sans-serif`;
  const symbolizer = new GroupSymbolizer([
    new CircleSymbolizer({ radius: 2, fill: label }),
    new OffsetTextSymbolizer({
      font,
      fill: label,
      stroke: land,
      width: 1.5,
      lineHeight: 1.2,
      offsetX: 5,
      offsetY: 4,
    }),
  ]);
  return [
    { dataLayer: 'towns', symbolizer, sort: (a, b) => Number(b.population) - Number(a.population) },
  ];
}

/** Squared paper lies under everything, and shows at the scale of a walk or where a tile is missing. */
export function worldLayer(theme: MapTheme): L.Layer {
  const colors = mapColors[theme];
  return tileLayer(mapsApi.worldTile, {
    attribution: t('map.credit'),
    maxDataZoom: BASEMAP_MAX_ZOOM,
    // The library uses this as a canvas's fill style, which can be a pattern too.
    backgroundColor: squaredPaper(colors) as unknown as string,
    paintRules: paintRules(colors).map((rule) => ({ maxzoom: PAPER_ZOOM - 1, ...rule })),
    labelRules: labelRules(colors),
  });
}

export function streetLayer({ bounds, minZoom, maxZoom }: StreetMap, theme: MapTheme): L.Layer {
  return tileLayer(mapsApi.streetTile, {
    attribution: t('map.streetCredit'),
    flavor: theme,
    lang: 'en',
    zIndex: 2,
    bounds: L.latLngBounds([bounds.south, bounds.west], [bounds.north, bounds.east]),
    // A vector tile is shown one zoom deeper than its own.
    minZoom: Math.max(STREETS_FROM_ZOOM, minZoom + 1),
    maxDataZoom: maxZoom,
  });
}
