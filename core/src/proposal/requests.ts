// What a proposal asks of the server.

import type { Layout } from '../api/filing';
import type { UploadMeta } from '../api/uploads';
import { parseClock } from '../capture';
import type { ProposedAlbum, Proposal } from './describe';

/** Only what decides a photo's time and place. Its file's date counts only without a clock reading. */
export function previewMetaOf(meta: Omit<UploadMeta, 'clientId'>) {
  const { localTime, offsetMinutes, deviceZone, lat, lng, camera } = meta;
  const fileDate = parseClock(localTime) === null ? meta.fileDate : undefined;
  return { localTime, offsetMinutes, fileDate, deviceZone, lat, lng, camera };
}

export function layoutOf({ subTrails }: Proposal): Layout {
  const titled = ({ title }: ProposedAlbum) => ({ title });
  return subTrails.map(({ key, saved, title, albums }) =>
    saved
      ? {
          id: key,
          albums: albums.map((album) => (album.saved ? { id: album.key } : titled(album))),
        }
      : { title, albums: albums.map(titled) },
  );
}
