// Homes in trails that several people add to. Nobody can find another's home by trying positions,
// and no visitor's photo gives it away.

import { DAY, unpackJourney } from '@travel-memory/core';
import { describe, expect, test } from 'vitest';
import { addCoEditor, createLayers, uploadPhoto } from './support';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const [mara, ken, ines, reader] = await Promise.all(
  ['Mara', 'Ken', 'Ines', 'Reader'].map(server.signUp),
);

/** All three are in Arezzo, over a kilometre apart. */
const HOME = { lat: 43.47412, lng: 11.86733 };
const OTHER_HOME = { lat: 43.45531, lng: 11.87214 };
const CAFE = { lat: 43.46532, lng: 11.88412 };
const FLORENCE = { lat: 43.77311, lng: 11.25602 };
const MONTHS = [1, 2, 3, 4, 5];

/** Mara's public trail, which Ken and Ines can add to. */
async function sharedTrail() {
  const { trail, album } = await createLayers(mara, { visibility: 'public' });
  for (const editor of [ken, ines]) await addCoEditor(mara, editor, album.id);
  const path = `/trails/${trail.id}`;
  const journey = async () => unpackJourney(await reader.get(`${path}/journey`));

  async function add(user, at, months = [6]) {
    const photos = [];
    for (const month of months)
      photos.push(
        await uploadPhoto(user, album.id, { localTime: `2026-0${month}-01T10:00:00`, ...at }),
      );
    return photos;
  }
  const idsOf = (photos) => photos.map(({ id }) => id);
  return {
    path,
    add,
    correct: (user, photos, correction) =>
      user.post(`${path}/corrections`, { photoIds: idsOf(photos), correction }),
    remove: (user, photos) => user.post(`${path}/photo-deletions`, { photoIds: idsOf(photos) }),
    seen: async () =>
      (await journey()).map(({ lat, lng, place, placeHidden }) => ({
        lat,
        lng,
        place,
        placeHidden,
      })),
    hidden: (photos, viewer = reader) =>
      Promise.all(photos.map(async ({ id }) => (await viewer.get(`/photos/${id}`)).placeHidden)),
  };
}
type Trail = Awaited<ReturnType<typeof sharedTrail>>;

const secrets: Record<string, (trail: Trail, at: object) => Promise<unknown>> = {
  'a home': ({ add }, at) => add(ken, at, MONTHS),
  'a home that two people photographed': async ({ add }, at) => {
    await add(ken, at, [1, 2, 3]);
    await add(ines, at, [4, 5]);
  },
  'a home whose times were all corrected': async ({ add, correct }, at) =>
    correct(ken, await add(ken, at, MONTHS), { action: 'shift', milliseconds: DAY }),
  'a stop hidden by hand': async ({ add, correct }, at) =>
    correct(ken, await add(ken, at), { action: 'hidePlace' }),
};

const guesses: Record<string, (trail: Trail) => Promise<unknown>> = {
  'adding a photo there': ({ add }) => add(mara, HOME),
  'adding four days there': ({ add }) => add(mara, HOME, [6, 7, 8, 9]),
  'adding a home there': ({ add }) => add(mara, HOME, MONTHS),
  'moving their other photos there': async ({ add, correct }) =>
    correct(mara, await add(ken, FLORENCE, [6, 7, 8, 9]), { action: 'setPlace', ...HOME }),
};

describe.each(Object.keys(secrets))('%s', (secret) => {
  test.each(Object.keys(guesses))('cannot be found by %s', async (guess) => {
    const [right, wrong] = await Promise.all(
      [HOME, OTHER_HOME].map(async (at) => {
        const trail = await sharedTrail();
        await secrets[secret](trail, at);
        await trail.add(ken, CAFE, [6]);
        await guesses[guess](trail);
        return trail.seen();
      }),
    );
    expect(right).toEqual(wrong);
  });
});

test('a hidden stop cannot be found by spreading its uploader’s other photos over more days', async () => {
  const { add, correct, hidden } = await sharedTrail();
  await correct(ken, await add(ken, CAFE), { action: 'hidePlace' });
  const open = await add(ken, CAFE, [1, 1, 1, 1]);
  for (const [index, photo] of open.entries())
    await correct(mara, [photo], { action: 'shift', milliseconds: index * 10 * DAY });
  expect(await hidden(open)).toEqual([false, false, false, false]);
});

describe('in the town of someone’s home', () => {
  test('a visitor’s photos are hidden, except where the resident shows a photo too', async () => {
    const { add, hidden } = await sharedTrail();
    const visits = [];
    for (const at of [HOME, OTHER_HOME, CAFE, FLORENCE, { lat: 0, lng: -150 }])
      visits.push(...(await add(ines, at)));
    const home = await add(ken, HOME, MONTHS);
    expect(await hidden(visits)).toEqual([true, true, true, false, false]);

    const outing = await add(ken, CAFE);
    expect(await hidden(visits)).toEqual([true, true, false, false, false]);
    expect(await hidden([home[0], ...outing])).toEqual([true, false]);
  });

  test('a visitor’s photo is hidden when the line between two towns runs past the house', async () => {
    const { near } = server.ctx.places;
    const house = { ...HOME };
    const garden = () => ({ lat: house.lat + 0.0005, lng: house.lng });
    while (near(house).name === near(garden()).name) house.lat += 0.0005;
    const { add, hidden } = await sharedTrail();
    await add(ken, house, MONTHS);
    expect(await hidden(await add(ines, garden()))).toEqual([true]);
  });

  test('the resident’s photos stay shown, though a visitor’s day helped to find the home', async () => {
    const { add, hidden } = await sharedTrail();
    const home = [...(await add(ines, HOME, [1])), ...(await add(ken, HOME, [2, 3, 4, 5]))];
    const later = [...(await add(ken, HOME)), ...(await add(ken, CAFE))];
    expect(await hidden([...home, ...later])).toEqual([true, true, true, true, true, true, false]);
  });

  test.each(['deletes the resident’s photos', 'makes the trail private'])(
    'a visitor’s photo stays hidden when the owner %s',
    async (how) => {
      const { path, add, remove, hidden } = await sharedTrail();
      const home = await add(ken, HOME, MONTHS);
      const visit = await add(ines, HOME);
      if (how.startsWith('deletes')) await remove(mara, home);
      else await mara.patch(path, { visibility: 'private' });
      expect(await hidden(visit, mara)).toEqual([true]);
    },
  );
});

test('a shared home stays hidden, new photos too, when one of the two takes theirs away', async () => {
  const { add, remove, hidden } = await sharedTrail();
  const kens = await add(ken, HOME, [1, 2]);
  await remove(ines, await add(ines, HOME, [3, 4, 5]));
  expect(await hidden([...kens, ...(await add(ken, HOME))])).toEqual([true, true, true]);
});

test('a photo that its uploader moves away from home is shown, and hides nothing there', async () => {
  const { add, correct, hidden } = await sharedTrail();
  const [moved] = await add(ken, HOME, MONTHS);
  const trip = await add(ines, FLORENCE);
  await correct(ken, [moved], { action: 'setPlace', ...FLORENCE });
  expect(await hidden([moved, ...trip])).toEqual([false, false]);
  await correct(ken, [moved], { action: 'undoPlace' });
  expect(await hidden([moved])).toEqual([true]);
});
