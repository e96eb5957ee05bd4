// The size of a photo on the stage.

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

const USUAL_LARGEST_SCALE = 4;
/** A tiny image blown up to fill a desktop is only a blur. */
const MOST_ENLARGEMENT = 4;

export function fitted(photo: Size, stage: Size): Size {
  const scale = Math.min(stage.width / photo.width, stage.height / photo.height, MOST_ENLARGEMENT);
  return { width: photo.width * scale, height: photo.height * scale };
}

/** Enough to see every pixel, and for a panorama to fill the stage. */
export function largestScale(photo: Size, stage: Size): number {
  const { width, height } = fitted(photo, stage);
  return Math.max(
    USUAL_LARGEST_SCALE,
    photo.width / width,
    stage.width / width,
    stage.height / height,
  );
}
