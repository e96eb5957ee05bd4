// Makes a whole collection of photos from a short description of its runs.

import { cameraJpeg } from './images';

/** `photos` pictures from the clock reading `start` on, moving evenly from `from` to `to`. */
export type Run = {
  start: string;
  photos: number;
  everyMinutes: number;
  offset?: string | null;
  camera?: string;
  from?: [lat: number, lng: number];
  to?: [lat: number, lng: number];
};

const SMALL = { width: 64, height: 48 };

function shotsOf({ start, photos, everyMinutes, offset, camera, from, to = from }: Run) {
  return Array.from({ length: photos }, (_, index) => {
    const clock = Date.parse(`${start}Z`) + index * everyMinutes * 60_000;
    const along = (axis: 0 | 1) =>
      from && to && from[axis] + ((to[axis] - from[axis]) * index) / Math.max(1, photos - 1);
    const time = new Date(clock).toISOString().slice(0, 19);
    return { time, offset: offset ?? undefined, camera, lat: along(0), lng: along(1) };
  });
}

export function collectionOf(runs: Run[], undated = 0) {
  const shots = [...runs.flatMap(shotsOf), ...Array.from({ length: undated }, () => ({}))];
  return Promise.all(
    shots.map((shot, index) => {
      const color = `hsl(${(index * 47) % 360}, 45%, 55%)`;
      return cameraJpeg(`IMG_${1000 + index}.jpg`, { ...shot, ...SMALL, color });
    }),
  );
}
