import { HOUR } from '@travel-memory/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addCoEditor, createLayers, uploadPhoto } from './support';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const [mara, ken] = await Promise.all(['Mara', 'Ken'].map(server.signUp));

const AREZZO = { lat: 43.4674, lng: 11.8851 };
const SIENA = { lat: 43.3186, lng: 11.3306 };

async function newTrail() {
  const { trail, album } = await createLayers(mara);
  await addCoEditor(mara, ken, album.id);
  const path = `/trails/${trail.id}`;
  const add = async (time: string, meta = {}): Promise<string> =>
    (await uploadPhoto(ken, album.id, { localTime: `2026-05-05T${time}:00`, ...meta })).id;
  const phone = { camera: 'Pixel', offsetMinutes: 0 };
  return {
    path,
    add,
    phones: [await add('12:00', phone), await add('15:00', phone)],
    shoot: (time: string) => add(time, { camera: 'Canon' }),
    match: (id: string, referenceId: string) =>
      ken.put(`/photos/${id}/camera/match`, { referenceId }),
    correct: (photoIds: string[], correction: object, by = ken) =>
      by.send('POST', `${path}/corrections`, { photoIds, correction }),
  };
}

const timesOf = (...ids: string[]) =>
  Promise.all(ids.map(async (id) => (await ken.get(`/photos/${id}`)).takenAt.slice(11, 16)));

test('undoing a second clock match brings back the first, for later uploads too', async () => {
  const { phones, shoot, match, correct } = await newTrail();
  const early = await shoot('08:00');
  await match(early, phones[0]);
  const { photoIds, step } = await match(early, phones[1]);
  const between = await shoot('09:00');
  expect(await timesOf(early, between)).toEqual(['15:00', '16:00']);

  await correct(photoIds, { action: 'undoTime', step });
  const late = await shoot('10:00');
  expect(await timesOf(early, between, late)).toEqual(['12:00', '13:00', '14:00']);

  // A match is one step for its whole camera, whichever of its photos is chosen.
  await correct([late], { action: 'undoTime' });
  const last = await shoot('11:00');
  expect(await timesOf(early, between, late, last)).toEqual(['08:00', '09:00', '10:00', '11:00']);
  expect((await ken.get(`/photos/${last}/camera`)).matched).toBe(false);
});

test('the last correction of a selection is one step, not the last of each photo', async () => {
  const { phones, shoot, match, correct } = await newTrail();
  const both = [await shoot('08:00'), await shoot('09:00')];
  await match(both[0], phones[0]);
  await correct([both[1]], { action: 'shift', milliseconds: HOUR });
  expect((await correct(both, { action: 'undoTime' })).body.photoIds).toEqual([both[1]]);
  expect(await timesOf(...both, await shoot('10:00'))).toEqual(['12:00', '13:00', '14:00']);
});

test.each([
  ['undoTime', { action: 'shift', milliseconds: HOUR }, { localTime: '2026-05-05T20:00:00' }],
  ['undoPlace', { action: 'setPlace', ...AREZZO }, SIENA],
  ['undoPlace', { action: 'setPlace', ...AREZZO }, { lat: null, lng: null }],
])('%s of a step is refused once someone corrects a photo again', async (action, first, edit) => {
  const { path, phones, correct } = await newTrail();
  const { step } = (await correct(phones, first)).body;
  await mara.patch(`/photos/${phones[1]}`, edit);
  const before = await ken.all(`${path}/photos`);
  const { status, body } = await correct(phones, { action, step });
  expect([status, body.error.code]).toEqual([409, 'corrected_since']);
  expect(await ken.all(`${path}/photos`)).toEqual(before);
});

test('any corrections, undone in reverse, pass through every earlier state', async () => {
  const timeSteps = fc.constantFrom(
    { action: 'shift', milliseconds: HOUR },
    { action: 'setTime', localTime: '2026-05-06T07:00:00' },
    { action: 'setZone', zone: 'Asia/Tokyo', keep: 'clock' },
    { action: 'match', phone: 0 },
    { action: 'match', phone: 1 },
  );
  const placeSteps = fc.constantFrom(
    ...[AREZZO, SIENA].map((at) => ({ action: 'setPlace', ...at })),
  );
  const chosen = fc.subarray([0, 1, 2], { minLength: 1 });
  const steps = fc.array(fc.tuple(fc.oneof(timeSteps, timeSteps, placeSteps), chosen), {
    minLength: 4,
    maxLength: 7,
  });
  const holds = fc.asyncProperty(steps, async (script) => {
    const { path, phones, add, shoot, match, correct } = await newTrail();
    const ids = [
      await shoot('08:00'),
      await add('09:00', { camera: 'Canon', placeBlanked: true }),
      await add('10:00', { camera: 'Canon', ...SIENA }),
    ];
    const state = async () => [
      await ken.all(`${path}/photos`),
      await ken.get(`${path}/photo-hints`),
      (await ken.get(`/photos/${ids[0]}/camera`)).matched,
    ];
    const made = [];
    for (const [correction, indexes] of script) {
      const before = await state();
      const photoIds = indexes.map((index) => ids[index]);
      const answer =
        'phone' in correction
          ? await match(photoIds[0], phones[correction.phone])
          : (await correct(photoIds, correction)).body;
      const action = correction.action === 'setPlace' ? 'undoPlace' : 'undoTime';
      made.unshift({ before, action, ...answer });
    }
    for (const { before, action, photoIds, step } of made) {
      await correct(photoIds, { action, step });
      expect(await state()).toEqual(before);
    }
  });
  await fc.assert(holds, { seed: 14, numRuns: 8 });
});
