// Keeps the thumbnails and the map of an opened trail, so that offline it shows more than was looked at.
// Not on a metered connection.

import type { JourneyPhoto } from '@travel-memory/core';
import { useMemo } from 'react';
import { useMetered } from '../../services/api';
import { keepPicture } from '../../services/offline/pictures';
import { tilesUnder } from '../../services/offline/tiles';
import { photoPath } from '../pictures';
import { useInBackground } from './background';

/** After the first screen has loaded, and not for a passing glance. */
const DELAY_MS = 2000;
/** Some 10 MB. A longer trail keeps that many, spread evenly. */
const MOST = 400;

function pathsOf(photos: readonly JourneyPhoto[]) {
  const step = Math.ceil(photos.length / MOST);
  const kept = photos.filter((_, index) => index % step === 0);
  return [...tilesUnder(kept), ...kept.map(({ id }) => photoPath(id, 'thumb'))];
}

export function useKeptThumbnails(photos: readonly JourneyPhoto[] | undefined) {
  const metered = useMetered();
  const paths = useMemo(
    () => (photos && !metered ? pathsOf(photos) : undefined),
    [photos, metered],
  );
  useInBackground(paths, keepPicture, DELAY_MS);
}
