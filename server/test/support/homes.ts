// Places and trails for the tests of homes.

import { unpackJourney } from '@travel-memory/core';
import type { TestUser } from './client';
import { addCoEditor, createLayers, uploadPhoto } from './factories';
import type { TestServer } from './server';

/** All three are in Arezzo, over a kilometre apart. */
export const HOME = { lat: 43.47412, lng: 11.86733 };
export const OTHER_HOME = { lat: 43.45531, lng: 11.87214 };
export const CAFE = { lat: 43.46532, lng: 11.88412 };
export const FLORENCE = { lat: 43.77311, lng: 11.25602 };

/** Days are counted from 1 February 2026. */
export const WEEK = [0, 1, 2, 3, 4];
export const MONTHS = [0, 30, 60, 90, 120];
export const timeOn = (day: number) =>
  new Date(Date.UTC(2026, 1, 1 + day, 10)).toISOString().slice(0, 19);

export const idsOf = (photos: { id: string }[]) => photos.map(({ id }) => id);

/** New people, since homes outlast trails. `trailOf` makes a trail that the others can add to. */
export async function cast(server: TestServer, reader: TestUser) {
  const [mara, ken, ines] = await Promise.all(['Mara', 'Ken', 'Ines'].map(server.signUp));

  async function trailOf(owner: TestUser, visibility = 'public') {
    const { trail, subTrail, album } = await createLayers(owner, { visibility });
    for (const editor of [mara, ken, ines])
      if (editor !== owner) await addCoEditor(owner, editor, album.id);
    const path = `/trails/${trail.id}`;
    return {
      id: trail.id,
      path,
      subTrail,
      album,
      async add(user: TestUser, meta: object, days = [200]) {
        const photos = [];
        for (const day of days)
          photos.push(await uploadPhoto(user, album.id, { localTime: timeOn(day), ...meta }));
        return photos;
      },
      correct: (user: TestUser, photos, correction: object) =>
        user.post(`${path}/corrections`, { photoIds: idsOf(photos), correction }),
      remove: (user: TestUser, photos) =>
        user.post(`${path}/photo-deletions`, { photoIds: idsOf(photos) }),
      setAudience: (level: string) => owner.patch(path, { visibility: level }),
      seen: async () =>
        unpackJourney(await reader.get(`${path}/journey`)).map(
          ({ lat, lng, place, placeHidden }) => ({ lat, lng, place, placeHidden }),
        ),
      hidden: (photos) =>
        Promise.all(photos.map(async ({ id }) => (await owner.get(`/photos/${id}`)).placeHidden)),
    };
  }
  return { mara, ken, ines, trailOf };
}
