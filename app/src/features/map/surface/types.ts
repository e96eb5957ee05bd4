// What every kind of map is given. Each only draws; what a press means is decided above it.

import type { Camera, LatLng, Size } from '@travel-memory/core';
import type { StoreApi } from 'zustand';
import type { MapPhoto, Plot } from '../plot';

/** The dot on the map. A store, so that it can move on every frame without anything else redrawing. */
export type Cursor = StoreApi<{ at: LatLng | null }>;

export type SurfaceProps = {
  label: string;
  plot: Plot;
  size: Size;
  /** The map goes here whenever this is a new object. */
  target: Camera;
  cursor: Cursor;
  onMoved: (camera: Camera) => void;
  /** The pin's photos, in capture order. */
  onPressPin?: (photos: MapPhoto[]) => void;
  onPressGround?: (at: LatLng) => void;
};
