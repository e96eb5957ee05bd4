// The geometry of a photo on the stage. Points are measured from the centre of the stage.

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Zoom = Point & { scale: number };

export const UNZOOMED: Zoom = { x: 0, y: 0, scale: 1 };
const LARGEST_SCALE = 8;
const DOUBLE_TAP_SCALE = 2.5;
/** A tiny image blown up to fill a desktop is only a blur. */
const MOST_ENLARGEMENT = 4;

const clamp = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));

export function fitted(photo: Size, stage: Size): Size {
  const scale = Math.min(stage.width / photo.width, stage.height / photo.height, MOST_ENLARGEMENT);
  return { width: photo.width * scale, height: photo.height * scale };
}

/** Enough for a panorama to fill the stage. */
function fillingScale(photo: Size, stage: Size): number {
  const { width, height } = fitted(photo, stage);
  return Math.max(stage.width / width, stage.height / height);
}

/** Scales so that what was under `from` is under `to`, without pulling the photo off an edge. */
export function zoomed(
  zoom: Zoom,
  move: { from: Point; to: Point; by: number },
  photo: Size,
  stage: Size,
): Zoom {
  const { from, to, by } = move;
  const scale = clamp(zoom.scale * by, 1, Math.max(LARGEST_SCALE, fillingScale(photo, stage)));
  const { width, height } = fitted(photo, stage);
  const along = (axis: keyof Point, overhang: number) => {
    const room = Math.max(0, overhang / 2);
    return clamp(to[axis] - ((from[axis] - zoom[axis]) * scale) / zoom.scale, -room, room) + 0;
  };
  return {
    scale,
    x: along('x', width * scale - stage.width),
    y: along('y', height * scale - stage.height),
  };
}

export function doubleTapped(zoom: Zoom, at: Point, photo: Size, stage: Size): Zoom {
  if (zoom.scale > 1) return UNZOOMED;
  const by = clamp(fillingScale(photo, stage), DOUBLE_TAP_SCALE, LARGEST_SCALE);
  return zoomed(zoom, { from: at, to: at, by }, photo, stage);
}
