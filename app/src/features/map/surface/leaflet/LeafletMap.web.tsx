// Keeps a Leaflet map in step with its props.

import 'leaflet/dist/leaflet.css';
import './map.css';
import { lngNear, mapColors, middleLng, type LatLng } from '@travel-memory/core';
import L from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStreetMap } from '../../../../data/maps';
import { useUnits } from '../../../../services/units';
import { useColors } from '../../../../theme';
import { MAX_ZOOM, MIN_ZOOM, type MapPhoto } from '../../plot';
import { useMapTheme } from '../../useMapTheme';
import type { SurfaceProps } from '../types';
import { streetLayer, worldLayer } from './baseLayers.web';
import { onCopy, showCursor, showPins, showRoute } from './overlays.web';

function shownOn(map: L.Map, item: L.Layer | L.Control) {
  item.addTo(map);
  return () => void item.remove();
}

/** A route is fitted between whole zooms. Zooming by hand ends on one, where tiles are sharpest. */
function lookAt(map: L.Map, centre: LatLng, zoom: number) {
  map.options.zoomSnap = 0;
  map.setView(centre, zoom);
  map.options.zoomSnap = 1;
}

function Contents({ map, plot, size, target, cursor, ...on }: SurfaceProps & { map: L.Map }) {
  const theme = useMapTheme();
  const units = useUnits();
  const streets = useStreetMap();
  const copy = plot.bounds ? middleLng(plot.bounds) : 0;

  const onPressPin = useEffectEvent((photos: MapPhoto[]) => on.onPressPin?.(photos));
  const onMoved = useEffectEvent(() =>
    on.onMoved({ centre: map.getCenter(), zoom: map.getZoom() }),
  );
  const onClick = useEffectEvent(({ latlng: { lat, lng } }: L.LeafletMouseEvent) =>
    on.onPressGround?.({ lat: Math.max(-90, Math.min(90, lat)), lng: lngNear(lng) }),
  );

  useEffect(() => void map.invalidateSize({ animate: false }), [map, size]);
  useEffect(() => {
    const go = () => lookAt(map, onCopy(target.centre, copy), target.zoom);
    // Leaflet drops a move that is asked for while it zooms.
    if (!map.getPane('mapPane')?.classList.contains('leaflet-zoom-anim')) return void go();
    map.once('moveend', go);
    return () => void map.off('moveend', go);
  }, [map, target, copy]);
  useEffect(() => {
    const handlers = {
      moveend: () => onMoved(),
      click: (event: L.LeafletMouseEvent) => onClick(event),
    };
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map]);

  useEffect(() => shownOn(map, worldLayer(theme)), [map, theme]);
  useEffect(
    () => (streets ? shownOn(map, streetLayer(streets, theme)) : undefined),
    [map, streets, theme],
  );
  useEffect(
    () => shownOn(map, L.control.scale({ metric: units === 'km', imperial: units !== 'km' })),
    [map, units],
  );
  useEffect(() => showRoute(map, plot, copy), [map, plot, copy]);
  useEffect(() => showPins(map, plot, copy, (photos) => onPressPin(photos)), [map, plot, copy]);
  useEffect(() => showCursor(map, cursor, copy), [map, cursor, copy]);
  return null;
}

export default function LeafletMap(props: SurfaceProps) {
  const element = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map>();
  const [first] = useState(props);
  const colors = { ...mapColors[useMapTheme()], cursor: useColors().tertiary };

  useEffect(() => {
    const animated = !matchMedia('(prefers-reduced-motion: reduce)').matches;
    const made = L.map(element.current!, {
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      zoomControl: false,
      trackResize: false,
      zoomAnimation: animated,
      // Fading keeps two zooms' tiles on screen at once, which halves the frame rate without a GPU.
      fadeAnimation: false,
      // With no route there is no copy of the world to prefer, so the map keeps to the first.
      worldCopyJump: !first.plot.bounds,
    });
    lookAt(made, first.target.centre, first.target.zoom);
    made.attributionControl.setPrefix(false);
    setMap(made);
    // After the contents have taken themselves off it.
    return () => queueMicrotask(() => made.remove());
  }, [first]);

  const palette = Object.entries(colors).map(([name, color]) => [`--map-${name}`, color]);
  return (
    <div className="map" style={Object.fromEntries(palette)}>
      <div ref={element} role="region" aria-label={props.label} />
      {map && <Contents map={map} {...props} />}
    </div>
  );
}
