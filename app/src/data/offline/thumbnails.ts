// Keeps the thumbnails of an opened trail, so that offline it shows more than what was scrolled to.

import { useEffect } from 'react';
import { photoPath } from '../pictures';
import { useOnline } from '../../services/api';
import { keepPicture } from '../../services/offline/pictures';

/** After the first screen has loaded, and not for a passing glance. */
const DELAY_MS = 2000;
/** Some 10 MB. A longer trail keeps that many, spread evenly. */
const MOST = 400;

export function useKeptThumbnails(photos: readonly { id: string }[] | undefined) {
  const online = useOnline();
  useEffect(() => {
    if (!photos || !online) return;
    let wanted = true;
    const step = Math.ceil(photos.length / MOST);
    const keep = async () => {
      // One at a time, which leaves the connection to the pictures in view.
      for (const { id } of photos.filter((_, index) => index % step === 0)) {
        if (wanted) await keepPicture(photoPath(id, 'thumb'));
      }
    };
    const timer = setTimeout(() => void keep().catch(() => undefined), DELAY_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [photos, online]);
}
