// How maps look. The server's route pictures and the app's maps draw with the same colours.

export const mapThemes = ['light', 'dark'] as const;
export type MapTheme = (typeof mapThemes)[number];

const light = {
  land: '#f3f1e9',
  water: '#bfdff3',
  coast: '#a3c8df',
  border: '#c4bfb0',
  grid: '#e2dfd1',
  label: '#4f5b66',
  route: '#0077aa',
  onRoute: '#ffffff',
  frame: '#ffffff',
  shadow: 'rgba(15, 28, 38, 0.4)',
};
export type MapColors = typeof light;

export const mapColors: Record<MapTheme, MapColors> = {
  light,
  dark: {
    land: '#2b333a',
    water: '#10222f',
    coast: '#2f4655',
    border: '#535f69',
    grid: '#38424b',
    label: '#b4c0ca',
    route: '#7fcbf5',
    onRoute: '#0c2230',
    frame: '#e1e8ee',
    shadow: 'rgba(0, 0, 0, 0.6)',
  },
};

/** From this zoom on, the built-in coastlines are too coarse to trust, and maps show squared paper. */
export const PAPER_ZOOM = 13;

/** SVG paths in a 24-unit square: a star where a route starts, and a flag where it ends. */
export const routeEndGlyphs = {
  start: 'M12 5.6l1.9 4.2 4.5.5-3.4 3.1 1 4.5-4-2.3-4 2.3 1-4.5-3.4-3.1 4.5-.5z',
  end: 'M7.6 6.4h9.6l-2 3.2 2 3.2h-8v5.2h-1.6z',
};
