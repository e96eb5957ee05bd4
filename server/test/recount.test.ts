// Random sequences of everything that changes a trail, some of it at once. After every step, each
// count, date, cover and order must equal what a plain walk over the photos gives.

import { unpackJourney } from '@travel-memory/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addCoEditor, createLayers, uploadForm } from './support';
import { addAlbum, filesOf, pictureForm } from './support/reshaping';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const { db } = server.ctx;

const pick = (list, n: number) => list[n % list.length] ?? { id: 'AAAAAAAAAAAA' };
const some = (list, n: number) => [pick(list, n), ...list.filter((_, at) => (n >> (at % 16)) & 1)];
const ids = (list) => list.map(({ id }) => id);
const PLACES = [{}, { lat: 44.135, lng: 9.684 }, { lat: 35.68, lng: 139.69 }];

/** Each takes the world as it was before the step and three numbers to choose by. */
const operations = {
  async upload(w, a, b, c) {
    const meta = {
      localTime: `2026-05-0${1 + (c % 5)}T1${b % 3}:00:00`,
      deviceZone: 'America/New_York',
      ...pick(PLACES, c >> 4),
    };
    const path = `/albums/${pick(w.albums, a).id}/photos`;
    return pick(w.people, b >> 2).send('POST', path, await uploadForm(meta));
  },
  write: (w, a, b, c) =>
    pick(w.people, b >> 2).send('POST', `/albums/${pick(w.albums, a).id}/notes`, {
      clientId: `${a} ${b} ${c}`,
      text: 'Rain',
      localTime: `2026-05-0${1 + (c % 5)}T1${b % 3}:05:00`,
    }),
  moveNote: (w, a, b) =>
    w.owner.send('PATCH', `/notes/${pick(w.notes, a).id}`, { albumId: pick(w.albums, b).id }),
  deleteNote: (w, a) => w.owner.send('DELETE', `/notes/${pick(w.notes, a).id}`),
  deletePhoto: (w, a) => w.owner.send('DELETE', `/photos/${pick(w.photos, a).id}`),
  retime: (w, a, b) =>
    w.owner.send('PATCH', `/photos/${pick(w.photos, a).id}`, {
      takenAt: `2026-05-0${1 + (b % 9)}T12:00:00Z`,
    }),
  addSubTrail: (w) => w.owner.send('POST', `${w.path}/sub-trails`, { title: 'Day' }),
  addAlbum: (w, a) =>
    w.owner.send('POST', `/sub-trails/${pick(w.subTrails, a).id}/albums`, { title: 'Album' }),
  deleteAlbum: (w, a) => w.owner.send('DELETE', `/albums/${pick(w.albums, a).id}`),
  deleteSubTrail: (w, a) =>
    w.owner.send('DELETE', `/sub-trails/${pick(w.subTrails.slice(1), a).id}`),
  placeSubTrail: (w, a, b) =>
    w.owner.send('PATCH', `/sub-trails/${pick(w.subTrails, a).id}`, { order: b % 4 }),
  placeAlbum: (w, a, b, c) =>
    w.owner.send('PATCH', `/albums/${pick(w.albums, a).id}`, {
      subTrailId: pick(w.subTrails, c).id,
      order: b % 4,
    }),
  sort: (w) => w.owner.send('POST', `${w.path}/sort`),
  move: (w, a, b) =>
    w.owner.send('POST', `/albums/${pick(w.albums, a).id}/photo-moves`, {
      photoIds: ids(some(w.photos, b)),
    }),
  split(w, a, b) {
    const { albumId } = pick(w.photos, a);
    const photoIds = ids(
      some(
        w.photos.filter((photo) => photo.albumId === albumId),
        b,
      ),
    );
    return w.owner.send('POST', `/albums/${albumId}/split`, { title: 'Half', photoIds });
  },
  merge: (w, a, b) =>
    w.owner.send('POST', `/albums/${pick(w.albums, a).id}/merge`, { intoId: pick(w.albums, b).id }),
  async cover(w, a, b, c) {
    const photo = pick(w.photos, a);
    const album = w.albums.find(({ id }) => id === photo.albumId);
    const path = pick([w.path, `/sub-trails/${album?.subTrailId}`, `/albums/${album?.id}`], b);
    if (c % 4 === 0) return w.owner.send('PUT', `${path}/cover`, await pictureForm());
    return w.owner.send('PATCH', path, { coverPhotoId: c % 4 === 1 ? null : photo.id });
  },
  async invite(w, a) {
    const guest = pick(w.guests, a);
    await w.owner.send('PUT', `/users/${guest.id}/follow`);
    const sent = await w.owner.send('POST', `${w.path}/invites`, { toIds: [guest.id] });
    return sent.status > 200
      ? sent
      : guest.send('POST', `/invites/${sent.body.invites[0].id}/accept`);
  },
  revoke: (w, a, b) =>
    w.owner.send('DELETE', `/albums/${pick(w.albums, a).id}/co-editors/${pick(w.guests, b).id}`),
  leave: (w, a, b, c) =>
    pick(w.guests, b).send('POST', `/albums/${pick(w.albums, a).id}/leave`, {
      removePhotos: c % 2 === 0,
    }),
  toggleBlock(w, a) {
    const { id } = pick(w.guests, a);
    return w.owner.send(w.blocked.includes(id) ? 'DELETE' : 'PUT', `/users/${id}/block`);
  },
  async toggleAccount(w, a) {
    const guest = pick(w.guests, a);
    if (!w.leaving.includes(guest.id)) return guest.send('DELETE', '/me', { handle: guest.handle });
    await guest.renew();
    return guest.send('POST', '/me/cancel-deletion');
  },
};
const DESTRUCTIVE = ['deletePhoto', 'deleteNote', 'deleteAlbum', 'deleteSubTrail', 'leave'];

async function look(owner, guests, trailId: string) {
  const path = `/trails/${trailId}`;
  const of = (table) => db.selectFrom(table).selectAll().where('trailId', '=', trailId).execute();
  const blocks = await db
    .selectFrom('blocks')
    .selectAll()
    .where('blockerId', '=', owner.id)
    .execute();
  const blocked = blocks.map(({ blockedId }) => blockedId);
  const leaving = ids(
    await db.selectFrom('users').select('id').where('status', '!=', 'active').execute(),
  );
  // Ids are random, so anything that is picked from is put in an order that is not.
  const stored = (await of('photos')).sort((a, b) => a.createdAt - b.createdAt);
  const storedNotes = (await of('notes')).sort((a, b) => a.createdAt - b.createdAt);
  const rows = [
    ...(await db.selectFrom('trails').selectAll().where('id', '=', trailId).execute()),
    ...(await of('subTrails')),
    ...(await of('albums')),
  ];
  return {
    ...(await owner.get(`${path}/outline`)),
    owner,
    guests,
    people: [owner, ...guests],
    path,
    blocked,
    leaving,
    stored,
    storedNotes,
    notes: storedNotes.filter(({ authorId }) => ![...blocked, ...leaving].includes(authorId)),
    listedNotes: await owner.all(`${path}/notes`),
    journey: unpackJourney(await owner.get(`${path}/journey`)),
    photos: stored.filter(({ uploaderId }) => ![...blocked, ...leaving].includes(uploaderId)),
    choices: new Map(rows.map((row) => [row.id, row])),
  };
}

function checkLayer(w, layer, albums) {
  const photos = w.photos.filter(({ albumId }) => ids(albums).includes(albumId));
  const times = photos.map(({ takenAt }) => takenAt).sort((a, b) => a - b);
  const iso = (time?: number) => (time === undefined ? null : new Date(time).toISOString());
  const { pickedPhotoId, pictureId } = w.choices.get(layer.id);
  const [best] = photos.sort(
    (a, b) => b.coverScore - a.coverScore || a.takenAt - b.takenAt || (a.id < b.id ? -1 : 1),
  );
  const cover = photos.find(({ id }) => id === pickedPhotoId) ?? best;
  expect([layer.photoCount, layer.startAt, layer.endAt, layer.cover?.id]).toEqual([
    photos.length,
    iso(times[0]),
    iso(times.at(-1)),
    pictureId ?? cover?.id,
  ]);
  if (photos.length === 0) return;
  const offsetsAt = (time) =>
    photos.filter(({ takenAt }) => takenAt === time).map((photo) => photo.utcOffsetMinutes);
  expect(offsetsAt(times[0])).toContain(layer.startOffsetMinutes);
  expect(offsetsAt(times.at(-1))).toContain(layer.endOffsetMinutes);
}

const albumsOf = (w, { id }) => w.albums.filter(({ subTrailId }) => subTrailId === id);
const siblingLists = (w) => [w.subTrails, ...w.subTrails.map((subTrail) => albumsOf(w, subTrail))];

function checkSummaries(w) {
  const route = (photos) => photos.map(({ id, albumId, takenAt }) => [id, albumId, takenAt]);
  const inOrder = [...w.photos].sort(
    (a, b) => a.takenAt - b.takenAt || a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1),
  );
  expect(route(w.journey)).toEqual(route(inOrder));
  expect(ids(w.listedNotes).sort()).toEqual(ids(w.notes).sort());
  for (const { photoId, albumId, photoTakenAt } of w.storedNotes.filter((note) => note.photoId))
    expect(w.stored.find(({ id }) => id === photoId)).toMatchObject({
      albumId,
      takenAt: photoTakenAt,
    });
  checkLayer(w, w.trail, w.albums);
  for (const subTrail of w.subTrails) checkLayer(w, subTrail, albumsOf(w, subTrail));
  for (const album of w.albums) checkLayer(w, album, [album]);
  for (const siblings of siblingLists(w))
    expect(siblings.map(({ order }) => order)).toEqual([...siblings.keys()]);
}

/** What must hold between the world before a step and after it. */
function checkStep(before, after, names: string[]) {
  const did = (...wanted: string[]) => names.some((name) => wanted.includes(name));
  if (!did(...DESTRUCTIVE))
    for (const kind of ['stored', 'storedNotes'])
      expect(ids(after[kind])).toEqual(expect.arrayContaining(ids(before[kind])));
  if (!did('invite', 'toggleAccount'))
    for (const album of before.albums)
      expect(album.editorIds).toEqual(
        expect.arrayContaining(after.albums.find(({ id }) => id === album.id)?.editorIds ?? []),
      );
  if (!did('placeSubTrail', 'placeAlbum', 'sort')) {
    const lasting = (one, other) => ids(one.albums).filter((id) => ids(other.albums).includes(id));
    expect(lasting(after, before)).toEqual(lasting(before, after));
  }
  if (names.join() === 'sort')
    for (const starts of siblingLists(after).map((list) =>
      list.map(({ startAt }) => startAt ?? 'last'),
    ))
      expect(starts).toEqual([...starts].sort());
}

const choice = fc.nat(2 ** 16);
const COMMON = [
  'upload',
  'upload',
  'upload',
  'upload',
  'upload',
  'addAlbum',
  'invite',
  'cover',
  'write',
];
const operation = fc.tuple(
  fc.constantFrom(...Object.keys(operations), ...COMMON),
  choice,
  choice,
  choice,
);
const steps = fc.array(fc.array(operation, { minLength: 1, maxLength: 3 }), {
  minLength: 40,
  maxLength: 40,
});

test(
  'every count, date, cover, order and route equals a recount',
  { timeout: 120_000 },
  async () => {
    const succeeded = new Set<string>();
    const property = fc.asyncProperty(fc.noBias(steps), async (sequence) => {
      const [owner, ...guests] = await Promise.all(['Owner', 'Ken', 'Jo'].map(server.signUp));
      const { trail, subTrail, album } = await createLayers(owner);
      for (const { id } of [album, await addAlbum(owner, subTrail.id, 'Cliffs')])
        for (const guest of guests) await addCoEditor(owner, guest, id);

      let world = await look(owner, guests, trail.id);
      for (const step of sequence) {
        const before = world;
        await Promise.all(
          step.map(async ([name, ...numbers]) => {
            const { status } = await operations[name](before, ...numbers);
            expect(status, name).toBeLessThan(500);
            if (status < 300) succeeded.add(name);
          }),
        );
        world = await look(owner, guests, trail.id);
        checkSummaries(world);
        checkStep(
          before,
          world,
          step.map(([name]) => name),
        );
      }

      const pictures = [...world.choices.values()].filter(({ pictureId }) => pictureId);
      const files = (await Promise.all(world.people.map((user) => filesOf(server, user)))).flat();
      expect(files).toHaveLength(2 * (world.stored.length + pictures.length));
    });
    await fc.assert(property, { seed: 20260505, numRuns: 5, endOnFailure: true });
    expect([...succeeded].sort()).toEqual(Object.keys(operations).sort());
  },
);
