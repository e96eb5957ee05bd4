// What a proposal asks of the server.

import type { ResponseOf } from '../api/endpoint';
import type { filingApi, Layout } from '../api/filing';
import type { UploadMeta } from '../api/uploads';
import { parseClock } from '../capture';
import type { ProposedAlbum, Proposal } from './describe';
import type { ProposalPhoto } from './types';

type Previewed = ResponseOf<typeof filingApi.previewPhotos>['photos'][number];

/** Only what decides a photo's time and place. Its file's date counts only without a clock reading. */
export function previewMetaOf(meta: Omit<UploadMeta, 'clientId'>) {
  const { localTime, offsetMinutes, deviceZone, lat, lng, camera, gpsTime } = meta;
  const fileDate = parseClock(localTime) === null ? meta.fileDate : undefined;
  return { localTime, offsetMinutes, fileDate, deviceZone, lat, lng, camera, gpsTime };
}

/** Written out key by key: copies made by spreading take three times as long to group. */
export const proposalPhotoOf = (
  id: string,
  meta: Omit<UploadMeta, 'clientId'>,
  previewed: Previewed,
): ProposalPhoto => ({
  id,
  takenAt: Date.parse(previewed.takenAt),
  utcOffsetMinutes: previewed.utcOffsetMinutes,
  timeSource: previewed.timeSource,
  lat: previewed.lat,
  lng: previewed.lng,
  place: previewed.place,
  stalePin: previewed.stalePin,
  nameTime: meta.nameTime,
  camera: meta.camera,
  localTime: meta.localTime,
  offsetMinutes: meta.offsetMinutes,
});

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
