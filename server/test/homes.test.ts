// One person's homes: how they are found, asked about and marked, and what keeps a photo hidden.

import { metresBetween, unpackJourney } from '@travel-memory/core';
import { describe, expect, test } from 'vitest';
import { uploadForm } from './support';
import { CAFE, cast, FLORENCE, HOME, idsOf, MONTHS, OTHER_HOME, WEEK } from './support/homes';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const reader = await server.signUp('Reader');
const people = () => cast(server, reader);

const all = (value: boolean, photos: unknown[]) => photos.map(() => value);
const questionsOf = (user) => user.all('/me/home-questions');
const answer = async (user, isHome: boolean) =>
  user.put(`/homes/${(await questionsOf(user))[0].id}/answer`, { isHome });

describe('a frequent spot', () => {
  test('takes five days in any trails, and is hidden in those that are open', async () => {
    const { mara, trailOf } = await people();
    const [open, closed, trip] = [
      await trailOf(mara),
      await trailOf(mara, 'friends'),
      await trailOf(mara),
    ];
    const shown = await open.add(mara, HOME, [0, 0, 1]);
    const friendly = await closed.add(mara, HOME, [2, 3]);
    await closed.add(mara, { ...HOME, localTime: null, fileDate: '2026-02-20T10:00:00Z' });
    expect(await open.seen()).toMatchObject([HOME, HOME, HOME]);
    expect(await questionsOf(mara)).toEqual([]);

    await closed.add(mara, { lat: HOME.lat + 0.0006, lng: HOME.lng }, [4]);
    expect((await open.seen()).map((photo) => photo.placeHidden)).toEqual(all(true, shown));
    expect(await closed.hidden(friendly)).toEqual([false, false]);
    expect(await trip.add(mara, HOME, [5])).toMatchObject([{ ...HOME, placeHidden: true }]);
    expect(await trip.add(mara, CAFE, [5])).toMatchObject([{ placeHidden: false }]);
    await closed.setAudience('public');
    expect(await closed.hidden(friendly)).toEqual([true, true]);
    expect(await mara.all('/me/homes')).toEqual([]);
  });

  test('is asked about once, and No shows it for good, but for what was hidden by choice', async () => {
    const { mara, ken, trailOf } = await people();
    const { id, add, correct, hidden } = await trailOf(mara);
    const [chosen, ...stay] = await add(mara, HOME, WEEK);
    stay.push(...(await add(mara, { lat: HOME.lat + 0.001, lng: HOME.lng }, [5])));
    await correct(mara, [chosen], { action: 'hidePlace' });
    const questions = await questionsOf(mara);
    expect(questions).toMatchObject([{ photoCount: 5, trailIds: [id], place: { name: 'Arezzo' } }]);
    expect(metresBetween(questions[0], HOME)).toBeLessThan(100);
    expect(await questionsOf(ken)).toEqual([]);

    await answer(mara, false);
    stay.push(...(await add(mara, HOME, MONTHS)));
    expect(await hidden([chosen, ...stay])).toEqual([true, ...all(false, stay)]);
    expect([await questionsOf(mara), await mara.all('/me/homes')]).toEqual([[], []]);
  });

  test('becomes a home by Yes', async () => {
    const { mara, ken, trailOf } = await people();
    const { add, hidden } = await trailOf(mara);
    await add(mara, HOME, WEEK);
    const visit = await add(ken, CAFE);
    expect(await hidden(visit)).toEqual([false]);
    await answer(mara, true);
    expect(await hidden(visit)).toEqual([true]);
    expect(await mara.all('/me/homes')).toMatchObject([{ confirmed: true }]);
    expect(await questionsOf(mara)).toEqual([]);
  });

  test('becomes a home from 1 to 28 February, and not a day sooner', async () => {
    const { mara, trailOf } = await people();
    const { add } = await trailOf(mara);
    await add(mara, HOME, [...WEEK, 26]);
    expect(await mara.all('/me/homes')).toEqual([]);
    await add(mara, HOME, [27]);
    expect(await mara.all('/me/homes')).toMatchObject([{ confirmed: false }]);
  });
});

test('a marked home hides from the first photo, and removing it uncovers none', async () => {
  const { mara, ken, trailOf } = await people();
  const { add, hidden } = await trailOf(mara);
  const home = await mara.post('/me/homes', HOME);
  expect(await mara.post('/me/homes', HOME)).toEqual(home);
  const [first] = await add(mara, HOME);
  const [stop] = await add(mara, FLORENCE);
  expect(await hidden([first, stop])).toEqual([true, false]);
  expect((await ken.send('POST', '/me/homes', { photoId: first.id })).status).toBe(403);

  const second = await mara.post('/me/homes', { photoId: stop.id });
  await mara.delete(`/homes/${home.id}`);
  expect(await mara.all('/me/homes')).toEqual([second]);
  expect(await hidden([first, stop, ...(await add(mara, HOME))])).toEqual([true, true, false]);
});

describe('a hidden photo', () => {
  test('stays so through deletions, corrections, undos, merges and audiences', async () => {
    const { mara, trailOf } = await people();
    const { album, subTrail, add, correct, remove, hidden, setAudience } = await trailOf(mara);
    const [photo, ...others] = await add(mara, HOME, WEEK);
    const into = await mara.post(`/sub-trails/${subTrail.id}/albums`, { title: 'Garden' });
    for (const change of [
      () => remove(mara, others),
      () => setAudience('friends'),
      () => mara.patch(`/photos/${photo.id}`, { caption: 'Breakfast' }),
      () => correct(mara, [photo], { action: 'shift', milliseconds: 1e10 }),
      () => correct(mara, [photo], { action: 'setPlace', ...FLORENCE }),
      () => correct(mara, [photo], { action: 'undoPlace' }),
      () => mara.post(`/albums/${album.id}/merge`, { intoId: into.id }),
    ]) {
      await change();
      expect(await hidden([photo]), String(change)).toEqual([true]);
    }
    // It was never hidden by choice, so No still shows it.
    await answer(mara, false);
    expect(await hidden([photo])).toEqual([false]);
  });

  test('can be hidden from its upload on', async () => {
    const { mara, trailOf } = await people();
    const { add, seen } = await trailOf(mara);
    await add(mara, { ...HOME, hidePlace: true });
    const { lat, lng } = server.ctx.places.near(HOME);
    expect(await seen()).toMatchObject([{ lat, lng, placeHidden: true }]);
  });

  test('has no position far from any town, and adds nothing to the distance', async () => {
    const { mara, trailOf } = await people();
    const { id, add, seen } = await trailOf(mara);
    const ranch = { lat: 30.6, lng: -102.6 };
    await add(mara, ranch, WEEK);
    await add(mara, { ...ranch, lat: ranch.lat + 0.009 }, [1, 3]);
    expect((await seen())[0]).toMatchObject({ lat: null, lng: null, placeHidden: true });
    const card = (await reader.all('/feed')).find((trail) => trail.id === id);
    expect(card.digest.distanceMetres).toBe(0);
  });

  test('is revealed, and hidden again for the same reason by Undo, which leaves the rest', async () => {
    const { mara, trailOf } = await people();
    const { add, correct, hidden } = await trailOf(mara);
    const home = await add(mara, HOME, WEEK);
    const [chosen, hotel] = await add(mara, FLORENCE, [9, 10]);
    await correct(mara, [chosen], { action: 'hidePlace' });
    const photos = [...home, chosen, hotel];
    const { photoIds } = await correct(mara, photos, { action: 'revealPlace' });
    expect(photoIds.sort()).toEqual(idsOf([...home, chosen]).sort());
    expect(await hidden(photos)).toEqual(all(false, photos));

    await correct(mara, photos, { action: 'undoReveal' });
    expect(await hidden(photos)).toEqual([...all(true, home), true, false]);
    await answer(mara, false);
    expect(await hidden(photos)).toEqual([...all(false, home), true, false]);
  });

  test.each(['private', 'public'])(
    'that was revealed while %s, and at no known home, is hidden once it is at one',
    async (visibility) => {
      const { mara, trailOf } = await people();
      const { add, correct, hidden, setAudience } = await trailOf(mara, visibility);
      const photo = await add(mara, HOME);
      for (const action of ['hidePlace', 'revealPlace']) await correct(mara, photo, { action });
      await add(mara, HOME, WEEK);
      await setAudience('public');
      expect(await hidden(photo)).toEqual([true]);
    },
  );
});

test('the preview is what strangers get once the trail is public, with the stops to check', async () => {
  const { mara, ken, trailOf } = await people();
  const { path, add, hidden, setAudience } = await trailOf(mara, 'private');
  const door = await add(mara, OTHER_HOME, [-1]);
  const stay = await add(mara, HOME, WEEK);
  const cafe = [...(await add(mara, CAFE, [5])), ...(await add(ken, CAFE, [7]))];
  await add(mara, { lat: 43.32, lng: 11.33 }, [6]);
  await add(ken, { ...FLORENCE, hidePlace: true }, [8]);

  const preview = await mara.get(`${path}/public-preview`);
  expect(preview.stops).toMatchObject([
    { reasons: ['first'], photoIds: idsOf(door), placeHidden: false },
    { reasons: ['last'], photoIds: [], othersCount: 1, placeHidden: true },
    { reasons: ['recurring'], photoIds: idsOf(stay), days: 5, placeHidden: true },
    { reasons: ['recurring'], photoIds: [cafe[0].id], othersCount: 1, days: 2 },
  ]);
  expect(JSON.stringify(preview.stops)).not.toMatch(/43\.474|43\.773/);
  expect(await hidden(stay)).toEqual(all(false, stay));
  await setAudience('public');
  expect(unpackJourney(await reader.get(`${path}/journey`))).toEqual(
    unpackJourney(preview.journey),
  );
});

test('a blocked co-editor who sends a photo again is told nothing of it', async () => {
  const { mara, ken, trailOf } = await people();
  const [shared, own] = [await trailOf(mara), await trailOf(ken)];
  const meta = { clientId: 'once', sha256: 'a'.repeat(64) };
  const [photo] = await shared.add(ken, meta);
  await mara.put(`/users/${ken.id}/block`);
  for (const { album } of [shared, own]) {
    const { status, body } = await ken.send(
      'POST',
      `/albums/${album.id}/photos`,
      await uploadForm(meta),
    );
    expect([status, JSON.stringify(body).includes(photo.id)]).toEqual([404, false]);
  }
});

test('saving a custom list keeps a member who is pending deletion', async () => {
  const { mara, ken, ines } = await people();
  const fields = { title: 'Us', visibility: 'custom', allowedUserIds: [ken.id] };
  const path = `/trails/${(await mara.post('/trails', fields)).id}`;
  await ken.send('DELETE', '/me', { handle: ken.handle });
  for (const allowedUserIds of [[ken.id], [ines.id]]) await mara.patch(path, { allowedUserIds });
  await ken.renew();
  await ken.post('/me/cancel-deletion');
  expect((await mara.get(path)).allowedUserIds.sort()).toEqual([ken.id, ines.id].sort());
});

test.each([90, -90])(
  'a home can be marked at latitude %i, where a spot goes all the way round',
  async (lat) => {
    const mara = await server.signUp('Mara');
    await mara.post('/me/homes', { lat, lng: 10 });
    expect(await mara.all('/me/homes')).toHaveLength(1);
  },
);
