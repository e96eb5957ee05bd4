/* The browser's map. Its colours arrive as variables, from the theme. */

.map,
.map .leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: var(--map-land);
  color: var(--map-label);
  font-family: Roboto, sans-serif;
}

.map .leaflet-container .leaflet-tile {
  mix-blend-mode: normal;
}

/* Scaled tiles would show hairlines between them, so they overlap a little. */
.map .leaflet-tile-container:not([style*='scale(1)']) .leaflet-tile {
  width: 257px !important;
  height: 257px !important;
}

.map .leaflet-container[data-globe] {
  background: var(--map-water);
}

/* Smoothing the tiles for the quarter second of a zoom costs more than it shows. */
.leaflet-zoom-anim .leaflet-tile {
  image-rendering: pixelated;
}

/* The map's own outline would lie beneath its tiles. */
.map:has(> :focus-visible)::after {
  content: '';
  position: absolute;
  inset: 0;
  border: 2px solid var(--map-route);
  pointer-events: none;
}

.map-casing {
  stroke: var(--map-onRoute);
  stroke-width: 7;
}

.map-route {
  stroke: var(--map-route);
  stroke-width: 3.5;
}

.map-hop {
  stroke-width: 2.5;
  stroke-dasharray: 5 8;
}

.map-pin {
  position: relative;
  display: block;
  width: 100%;
  height: 100%;
  padding: 2px;
  border: 0;
  border-radius: 11px;
  background: var(--map-frame);
  box-shadow: 0 1px 4px var(--map-shadow);
  font:
    500 11px/17px Roboto,
    sans-serif;
  white-space: nowrap;
  cursor: pointer;
}

.map .map-pin:focus-visible {
  outline: 3px solid var(--map-route);
  outline-offset: 1px;
}

.map .leaflet-container .map-pin img {
  position: relative;
  display: block;
  width: 100%;
  height: 100%;
  border-radius: 9px;
  object-fit: cover;
}

/* The tip, and the dot on the route that it points at. */
.map-pin::before,
.map-pin::after {
  content: '';
  position: absolute;
  left: calc(50% - 5px);
  box-sizing: border-box;
  width: 10px;
  height: 10px;
}

.map-pin::before {
  bottom: -4px;
  background: var(--map-frame);
  rotate: 45deg;
}

.map-pin::after {
  bottom: -19px;
  border: 2.5px solid var(--map-route);
  border-radius: 50%;
  background: var(--map-onRoute);
}

.map-count,
.map-time,
.map-lock {
  position: absolute;
  box-sizing: border-box;
  border: 1.5px solid var(--map-frame);
  border-radius: 10px;
  background: var(--map-route);
  color: var(--map-onRoute);
}

.map-count {
  top: -9px;
  right: -9px;
  min-width: 20px;
  padding: 0 5px;
}

.map-time {
  display: none;
  top: -12px;
  left: 50%;
  padding: 0 5px;
  border: 1px solid var(--map-route);
  background: var(--map-onRoute);
  color: var(--map-route);
  line-height: 15px;
  translate: -50%;
}

.map-name {
  position: absolute;
  bottom: calc(100% + 12px);
  left: 50%;
  padding: 2px 7px;
  border-radius: 8px;
  background: var(--map-route);
  color: var(--map-onRoute);
  line-height: 14px;
  pointer-events: none;
  translate: -50%;
}

.map-name > * {
  display: block;
  max-width: 120px;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.map-name span {
  font-weight: 400;
}

[data-paper] .map-time {
  display: block;
}

.map-lock {
  bottom: -5px;
  left: -7px;
  width: 20px;
  height: 20px;
}

.map-lock svg,
.map-terminus svg {
  display: block;
  fill: currentColor;
}

.map-terminus {
  border-radius: 50%;
  box-shadow: inset 0 0 0 2px;
}

.map-start {
  background: var(--map-route);
  color: var(--map-onRoute);
}

.map-end {
  background: var(--map-onRoute);
  color: var(--map-route);
}

.map-cursor {
  box-sizing: border-box;
  height: 100%;
  border: 3px solid var(--map-frame);
  border-radius: 50%;
  background: var(--map-cursor);
  box-shadow: 0 0 0 7px color-mix(in srgb, var(--map-cursor) 35%, transparent);
}

.map .map-title {
  display: grid;
  margin: 0 0 6px 10px;
  pointer-events: none;
  text-shadow:
    0 0 3px var(--map-land),
    0 0 3px var(--map-land);
}

.map-title strong {
  font-size: 20px;
  font-weight: 500;
  line-height: 24px;
}

.map .leaflet-left .leaflet-control-scale {
  margin: 0 0 8px 10px;
}

.map .leaflet-control-scale-line {
  border: solid var(--map-label);
  border-width: 0 1px 1px;
  background: none;
  color: inherit;
  font-size: 11px;
  text-shadow: 0 0 3px var(--map-land);
}

.map .leaflet-container .leaflet-control-attribution {
  border-top-left-radius: 6px;
  background: var(--map-land);
  color: inherit;
  font-size: 10px;
}
