// Homes in trails that several people add to. Nobody can find another's home by trying positions,
// and no visitor's photo gives it away.

import { DAY } from '@travel-memory/core';
import { describe, expect, test } from 'vitest';
import { CAFE, cast, FLORENCE, HOME, MONTHS, OTHER_HOME, WEEK } from './support/homes';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const reader = await server.signUp('Reader');

/** Mara's public trail, which Ken and Ines can add to. */
async function sharedTrail() {
  const people = await cast(server, reader);
  return { ...people, ...(await people.trailOf(people.mara)) };
}
type Trail = Awaited<ReturnType<typeof sharedTrail>>;

const secrets: Record<string, (trail: Trail, at: object) => Promise<unknown>> = {
  'a home': ({ ken, add }, at) => add(ken, at, MONTHS),
  'a frequent spot': ({ ken, add }, at) => add(ken, at, WEEK),
  'a marked home that is not in the trail': ({ ken }, at) => ken.post('/me/homes', at),
  'a home that two people photographed': async ({ ken, ines, add }, at) => {
    await add(ken, at, [0, 30, 60]);
    await add(ines, at, [90, 120]);
  },
  'a home whose times were all corrected': async ({ ken, add, correct }, at) =>
    correct(ken, await add(ken, at, MONTHS), { action: 'shift', milliseconds: DAY }),
  'a stop hidden by hand': async ({ ken, add, correct }, at) =>
    correct(ken, await add(ken, at), { action: 'hidePlace' }),
};

const FOUR_DAYS = [210, 220, 230, 240];
const guesses: ((trail: Trail) => Promise<unknown>)[] = [
  ({ mara, add }) => add(mara, HOME, [210]),
  async ({ mara, ken, add, correct }) =>
    correct(mara, await add(ken, FLORENCE, FOUR_DAYS), { action: 'setPlace', ...HOME }),
  ({ mara, add }) => add(mara, HOME, FOUR_DAYS),
  ({ mara, add }) => add(mara, HOME, MONTHS),
];

test.each(Object.keys(secrets))(
  '%s cannot be found by adding photos there, or by moving its resident’s',
  async (secret) => {
    const [right, wrong] = await Promise.all(
      [HOME, OTHER_HOME].map(async (at) => {
        const trail = await sharedTrail();
        await secrets[secret](trail, at);
        await trail.add(trail.ken, CAFE, [205]);
        const answers = [];
        for (const guess of guesses) answers.push(await guess(trail).then(trail.seen));
        return answers;
      }),
    );
    expect(right).toEqual(wrong);
  },
);

test('a hidden stop cannot be found by spreading its uploader’s other photos over more days', async () => {
  const { mara, ken, add, correct, hidden } = await sharedTrail();
  await correct(ken, await add(ken, CAFE), { action: 'hidePlace' });
  const open = await add(ken, CAFE, [1, 1, 1, 1]);
  for (const [index, photo] of open.entries())
    await correct(mara, [photo], { action: 'shift', milliseconds: index * 10 * DAY });
  expect(await hidden(open)).toEqual([false, false, false, false]);
});

test('a place that the owner sets on another’s photo is judged against the owner’s homes', async () => {
  const { mara, ken, add, correct, hidden } = await sharedTrail();
  await ken.post('/me/homes', HOME);
  await mara.post('/me/homes', FLORENCE);
  const [atKens, atMaras] = await add(ken, {}, [1, 2]);
  await correct(mara, [atKens], { action: 'setPlace', ...HOME });
  await correct(mara, [atMaras], { action: 'setPlace', ...FLORENCE });
  expect(await hidden([atKens, atMaras])).toEqual([false, true]);
});

describe('in the town of someone’s home', () => {
  test('a visitor’s photos are hidden, except where the resident shows a photo too', async () => {
    const { ken, ines, add, hidden } = await sharedTrail();
    const visits = [];
    for (const at of [HOME, OTHER_HOME, CAFE, FLORENCE, { lat: 0, lng: -150 }])
      visits.push(...(await add(ines, at)));
    const outing = await add(ken, CAFE);
    const home = await add(ken, HOME, MONTHS);
    expect(await hidden(visits)).toEqual([true, true, false, false, false]);
    expect(await hidden([home[0], ...outing])).toEqual([true, false]);
  });

  test('they are hidden only in a trail that holds a photo hidden at the home', async () => {
    const { ken, ines, add, hidden } = await sharedTrail();
    await ken.post('/me/homes', HOME);
    await add(ken, OTHER_HOME);
    const visit = await add(ines, CAFE);
    expect(await hidden(visit)).toEqual([false]);
    await add(ken, { ...HOME, hidePlace: true });
    expect(await hidden([...visit, ...(await add(ines, HOME))])).toEqual([true, true]);
  });

  test('a visitor’s photo is hidden when the line between two towns runs past the house', async () => {
    const { near } = server.ctx.places;
    const house = { ...HOME };
    const garden = () => ({ lat: house.lat + 0.0005, lng: house.lng });
    while (near(house).name === near(garden()).name) house.lat += 0.0005;
    const { ken, ines, add, hidden } = await sharedTrail();
    await add(ken, house, MONTHS);
    expect(await hidden(await add(ines, garden()))).toEqual([true]);
  });

  test('a visitor’s photo stays hidden whatever the resident and the owner do', async () => {
    const { mara, ken, ines, add, remove, hidden, setAudience } = await sharedTrail();
    const home = await add(ken, HOME, MONTHS);
    const visit = await add(ines, HOME);
    const [{ id }] = await ken.all('/me/homes');
    await ken.put(`/homes/${id}/answer`, { isHome: false });
    await remove(mara, home);
    await setAudience('private');
    expect(await hidden(visit)).toEqual([true]);
  });

  test('a photo that is moved away from home hides nothing where it goes', async () => {
    const { ken, ines, add, correct, hidden } = await sharedTrail();
    const [moved] = await add(ken, HOME, MONTHS);
    await correct(ken, [moved], { action: 'setPlace', ...FLORENCE });
    expect(await hidden([moved, ...(await add(ines, FLORENCE))])).toEqual([true, false]);
  });
});

describe('several people’s days at one spot', () => {
  test('hide it in that trail, new photos too, though one of them takes theirs away', async () => {
    const { ken, ines, add, remove, hidden, trailOf } = await sharedTrail();
    const kens = await add(ken, HOME, [1, 2]);
    await remove(ines, await add(ines, HOME, [3, 4, 5]));
    const later = [...(await add(ken, HOME)), ...(await add(ken, CAFE))];
    expect(await hidden([...kens, ...later])).toEqual([true, true, true, false]);
    expect(await (await trailOf(ken)).add(ken, HOME)).toMatchObject([{ placeHidden: false }]);
  });

  test('in a hotel leave the friends’ sightseeing on the map, and each can show their own', async () => {
    const { mara, ken, ines, add, hidden } = await sharedTrail();
    const hotel = [];
    const sights = [];
    for (const day of WEEK)
      for (const [index, friend] of [mara, ken, ines].entries()) {
        hotel.push(...(await add(friend, HOME, [day])));
        const sight = { lat: CAFE.lat - day * 0.004, lng: CAFE.lng + index * 0.002 };
        sights.push(...(await add(friend, sight, [day])));
      }
    expect(await hidden(hotel)).not.toContain(false);
    expect(await hidden(sights)).not.toContain(true);

    const [{ id }] = await ken.all('/me/home-questions');
    await ken.put(`/homes/${id}/answer`, { isHome: false });
    expect(await hidden(hotel)).toEqual(hotel.map((photo) => photo.uploaderId !== ken.id));
  });
});
