// Several people change their trails at random. No answer gives a hidden position to anyone but its
// uploader, and nobody else uncovers one.

import { cellKey, DAY, unpackJourney } from '@travel-memory/core';
import { sum } from 'd3-array';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { uploadForm } from './support';
import { CAFE, cast, FLORENCE, HOME, timeOn } from './support/homes';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const reader = await server.signUp('Reader');

const SPOTS = [HOME, HOME, HOME, CAFE, FLORENCE, { lat: 30.6, lng: -102.6 }];
const DAYS = [0, 1, 2, 3, 4, 5, 40, 80];

const anyStep = fc.record({
  action: fc.constantFrom(
    ...Array(12).fill('upload'),
    ...['delete', 'shift', 'undoTime', 'setPlace', 'setPlace', 'undoPlace', 'removePlace'],
    ...['hidePlace', 'revealPlace', 'undoReveal', 'caption', 'merge', 'audience', 'audience'],
    ...['mark', 'unmark', 'answer', 'nameStop', 'nameStop', 'nameStop', 'undoName'],
  ),
  who: fc.nat(2),
  where: fc.nat(1),
  which: fc.nat(1000),
  spot: fc.constantFrom(...SPOTS),
  day: fc.constantFrom(...DAYS),
});

const storedPhotos = (trails) =>
  server.ctx.db
    .selectFrom('photos')
    .selectAll()
    .where(
      'trailId',
      'in',
      trails.map(({ id }) => id),
    )
    .orderBy('clientId')
    .execute();

/** Everything about a trail that holds positions, as text. What is refused is read too. */
async function answersTo(user, { path, album }) {
  const text = async (url: string) => {
    const { body } = await user.send('GET', url);
    if (Buffer.isBuffer(body)) return body.toString();
    const packed = body.journey ?? (url.endsWith('/journey') && !body.error && body);
    return JSON.stringify([body, packed && unpackJourney(packed)]);
  };
  const parts = ['', '/photos', '/journey', '/route.gpx', '/photo-hints', '/public-preview'];
  const urls = [...parts.map((part) => path + part), `/albums/${album.id}/photos`, '/feed'];
  return (await Promise.all(urls.map(text))).join();
}

/** The names that `user` is offered at each spot, and for these photos. */
async function namesFor(user, photos) {
  const answers = await Promise.all([
    ...[...new Set(SPOTS)].map((near) => user.send('POST', '/places/named', { q: 'stop', near })),
    ...photos.map(({ id }) => user.send('GET', `/photos/${id}/name-suggestions`)),
  ]);
  return answers.flatMap(({ body }) => body.items ?? []);
}

/** A position of its own for each step, which outlasts a digest's rounding and is no mean of others. */
const markedNear = ({ lat, lng }, step: number) => ({
  lat: Number((lat + (step + 1) * 1e-5).toFixed(5)),
  lng: Number((lng + ((step * step * step) % 101) * 1e-5).toFixed(5)),
});

async function play(steps) {
  const { trailOf, ...named } = await cast(server, reader);
  const people = Object.values(named);
  const trails = [await trailOf(people[0]), await trailOf(people[1], 'private')];
  let before = [];
  const seen = { hidden: 0, hiddenNames: 0, offeredNames: 0 };
  const secretNames = new Map<string, string>();

  for (const [index, { action, who, where, which, spot, day }] of steps.entries()) {
    const [user, trail, owner] = [people[who], trails[where], people[where]];
    const inTrail = before.filter((photo) => photo.trailId === trail.id);
    const mine = inTrail.filter((photo) => user === owner || photo.uploaderId === user.id);
    const id = mine[which % mine.length]?.id ?? 'nothing-here';
    const correct = (more = {}) =>
      user.send('POST', `${trail.path}/corrections`, {
        photoIds: [id],
        correction: { action, ...more },
      });
    const onHome = async (list: string, send) => {
      const [home] = await user.all(list);
      return home ? send(`/homes/${home.id}`) : { status: 200 };
    };
    const actions = {
      upload: async () => {
        const meta = {
          clientId: String(1000 + index),
          localTime: timeOn(day),
          ...markedNear(spot, index),
        };
        return user.send('POST', `/albums/${trail.album.id}/photos`, await uploadForm(meta));
      },
      delete: () => user.send('DELETE', `/photos/${id}`),
      caption: () => user.send('PATCH', `/photos/${id}`, { caption: `Step ${index}` }),
      shift: () => correct({ milliseconds: day * DAY }),
      nameStop: () => correct({ name: `Stop ${index} of ${trail.id}` }),
      setPlace: () => correct(markedNear(spot, index)),
      audience: () =>
        owner.send('PATCH', trail.path, { visibility: ['public', 'friends', 'public'][which % 3] }),
      async merge() {
        const url = `/sub-trails/${trail.subTrail.id}/albums`;
        const from = await owner.post(url, { title: 'For a moment' });
        await owner.send('POST', `/albums/${from.id}/photo-moves`, { photoIds: [id] });
        return owner.send('POST', `/albums/${from.id}/merge`, { intoId: trail.album.id });
      },
      mark: () => user.send('POST', '/me/homes', spot),
      unmark: () => onHome('/me/homes', (url) => user.send('DELETE', url)),
      answer: () =>
        onHome('/me/home-questions', (url) =>
          user.send('PUT', `${url}/answer`, { isHome: which % 2 === 0 }),
        ),
    };
    expect((await (actions[action] ?? correct)()).status).toBeLessThan(500);

    const after = await storedPhotos(trails);
    for (const photo of after) {
      const wasHidden = before.find((each) => each.id === photo.id)?.placeHidden;
      if (!wasHidden || photo.placeHidden || photo.lat === null) continue;
      expect([action, user.id]).toEqual([
        expect.stringMatching(/^(revealPlace|answer)$/),
        photo.uploaderId,
      ]);
    }
    for (const { id, placeHidden, lat, stopName } of after) {
      // A name is secret from when it is hidden until its position is shown.
      if (placeHidden && stopName) secretNames.set(stopName, id);
      if (!placeHidden && lat !== null)
        for (const [name, of] of secretNames) if (of === id) secretNames.delete(name);
    }
    await expectFrequentHidden(after);
    before = after;

    if (index % 15 < 14) continue;
    const hidden = after.filter((photo) => photo.placeHidden);
    seen.hidden += hidden.length;
    seen.hiddenNames += secretNames.size;
    for (const viewer of [reader, ...people]) {
      const offered = await namesFor(
        viewer,
        after.filter((photo) => photo.stopName),
      );
      seen.offeredNames += offered.length;
      const answers = await Promise.all(trails.map((each) => answersTo(viewer, each)));
      const text = [...answers, JSON.stringify(offered)].join();
      expect([...secretNames.keys()].filter((name) => text.includes(name))).toEqual([]);
      for (const { id } of hidden.slice(0, 2))
        expect(
          (await viewer.send('GET', `/photos/${id}/name-suggestions`)).body.items ?? [],
        ).toEqual([]);
      const numbers = new Set(text.match(/-?\d+\.\d+/g)?.map(Number));
      for (const photo of hidden)
        expect(numbers.has(photo.lat) && numbers.has(photo.lng), photo.clientId).toBe(
          photo.uploaderId === viewer.id,
        );
    }
  }
  // The next game uses the same positions, and reads the same feed.
  for (const trail of trails) await trail.setAudience('private');
  return seen;
}

/** Nothing in a public trail is shown at a spot of its own person's, unless they chose so. */
async function expectFrequentHidden(photos) {
  const { db } = server.ctx;
  const open = await db
    .selectFrom('trails')
    .select('id')
    .where('visibility', '=', 'public')
    .execute();
  const cells = await db
    .selectFrom('homeCells')
    .innerJoin('homes', 'id', 'homeId')
    .select(['homes.userId', 'cell'])
    .where('standing', '!=', 'declined')
    .execute();
  const exposed = photos.filter(
    (photo) =>
      photo.placePrivacy === 'auto' &&
      photo.lat !== null &&
      open.some(({ id }) => id === photo.trailId) &&
      cells.some(
        ({ userId, cell }) =>
          userId === (photo.placedBy ?? photo.uploaderId) && cell === cellKey(photo),
      ),
  );
  expect(exposed).toEqual([]);
}

test('no hidden position or name reaches anyone else, and only its uploader uncovers it', async () => {
  const games = [];
  const anyGame = fc.noBias(fc.array(anyStep, { minLength: 105, maxLength: 105 }));
  await fc.assert(
    fc.asyncProperty(anyGame, async (steps) => void games.push(await play(steps))),
    { seed: 2026, numRuns: 4, endOnFailure: true },
  );
  expect(sum(games, (seen) => seen.hidden)).toBeGreaterThan(100);
  expect(sum(games, (seen) => seen.hiddenNames)).toBeGreaterThan(10);
  expect(sum(games, (seen) => seen.offeredNames)).toBeGreaterThan(10);
}, 120_000);
