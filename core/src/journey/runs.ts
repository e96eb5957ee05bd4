// Cuts a list of photos into runs of neighbours. Days and stops are both such runs.

/** Never empty. */
export type Run<P> = { photos: P[]; first: P; last: P };

/** `startsAnew` is asked once about each photo after the first, in order. */
export function runsOf<P>(
  photos: readonly P[],
  startsAnew: (photo: P, run: Run<P>) => boolean,
): Run<P>[] {
  const runs: Run<P>[] = [];
  let run: Run<P> | undefined;
  for (const photo of photos) {
    if (run && !startsAnew(photo, run)) {
      run.photos.push(photo);
      run.last = photo;
    } else {
      run = { photos: [photo], first: photo, last: photo };
      runs.push(run);
    }
  }
  return runs;
}
