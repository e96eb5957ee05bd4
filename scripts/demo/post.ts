// Creates one sample trail, and paints and uploads its photos.

import { randomUUID } from 'node:crypto';
import {
  filingApi,
  layersApi,
  sharingApi,
  photosApi,
  runsOf,
  uploadsApi,
} from '@travel-memory/core';
import { paint } from './paint';
import type { Cast, Member } from './social';
import { tellStory, type PostedPhoto } from './story';
import { photosOf, type SamplePhoto, type SampleTrail } from './trails/sample';

async function upload({ call }: Member, albumId: string, { painting, meta, caption }: SamplePhoto) {
  const body = new FormData();
  body.append('meta', JSON.stringify({ clientId: randomUUID(), camera: 'Sample camera', ...meta }));
  for (const [part, bytes] of Object.entries(await paint(painting))) {
    body.append(part, new Blob([bytes], { type: 'image/jpeg' }), `${part}.jpg`);
  }
  const { id } = await call(uploadsApi.uploadPhoto, { params: { id: albumId }, body });
  if (caption) await call(photosApi.editPhoto, { params: { id }, body: { caption } });
  return id;
}

/** Answers with the ids of the photos. */
async function fillAlbum(cast: Cast, owner: Member, albumId: string, photos: SamplePhoto[]) {
  for (const guest of new Set(photos.map(({ uploader }) => cast[uploader]))) {
    if (guest === owner) continue;
    const request = { params: { id: albumId }, body: { toId: guest.id } };
    const { id } = await owner.call(sharingApi.inviteToAlbum, request);
    await guest.call(sharingApi.acceptInvite, { params: { id } });
  }
  return Promise.all(photos.map((photo) => upload(cast[photo.uploader], albumId, photo)));
}

/** The automatic covers of drawings are much alike, so each sub-trail takes its last album's. */
async function coverSubTrails({ call }: Member, trailId: string) {
  const { albums } = await call(layersApi.getOutline, { params: { id: trailId } });
  for (const [id, coverPhotoId] of new Map(
    albums.map((album) => [album.subTrailId, album.coverPhotoId]),
  )) {
    await call(layersApi.editSubTrail, { params: { id }, body: { coverPhotoId } });
  }
}

/** Answers with the trail's id. */
export async function postTrail(cast: Cast, sample: SampleTrail): Promise<string> {
  const { title, description, visibility = 'public' } = sample;
  const owner = cast[sample.owner];
  const runsBy = (photos: SamplePhoto[], layer: 'subTrail' | 'album') =>
    runsOf(photos, (photo, run) => photo[layer] !== run.first[layer]);
  const subTrails = runsBy(photosOf(sample), 'subTrail').map(({ first, photos }) => ({
    title: first.subTrail,
    albums: runsBy(photos, 'album'),
  }));

  const { trailId, albumIds } = await owner.call(filingApi.createTrailWithLayers, {
    body: {
      clientId: randomUUID(),
      title,
      description: `${description} (Sample)`,
      visibility,
      allowedUserIds: visibility === 'custom' ? [cast.ken.id, cast.ines.id] : [],
      subTrails: subTrails.map((subTrail) => ({
        title: subTrail.title,
        albums: subTrail.albums.map(({ first }) => ({ title: first.album })),
      })),
    },
  });
  const albums = subTrails.flatMap((subTrail) => subTrail.albums);
  const posted: PostedPhoto[] = [];
  for (const [index, albumId] of albumIds.flat().entries()) {
    const photos = albums[index]?.photos ?? [];
    const photoIds = await fillAlbum(cast, owner, albumId, photos);
    posted.push(...photos.map((photo, at) => ({ ...photo, albumId, id: photoIds[at] ?? '' })));
    await owner.call(layersApi.editAlbum, {
      params: { id: albumId },
      body: { coverPhotoId: photoIds[0] },
    });
    const coverPhotoId = photoIds[photos.findIndex(({ isCover }) => isCover)];
    if (coverPhotoId)
      await owner.call(layersApi.editTrail, { params: { id: trailId }, body: { coverPhotoId } });
  }
  await tellStory(cast, sample, trailId, posted);
  await coverSubTrails(owner, trailId);
  return trailId;
}
