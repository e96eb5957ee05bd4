// What has killed the server before, done to one whose heap is capped.

import { get } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../../src/foundation/settings';
import { openStorage } from '../../src/foundation/storage';
import { createLayers, uploadPhoto } from '../support';
import { copyPhoto, toAndFro } from '../support/copies';
import { MEMORY_CAP } from '../support/process';
import { scratchFolder, scratchProcess } from '../support/scratch';

const PHOTOS = 95_000;
const SHOT = { localTime: '2026-01-01T10:00:00', lat: 40.42, lng: -3.7 };

test('95,000 photos in Madrid and Wellington by turns are read, changed and deleted within 400 MiB', async () => {
  const variables = { DATA_DIR: scratchFolder(), ...MEMORY_CAP };
  const server = await scratchProcess(variables);
  const { db, close } = await openStorage(readSettings(variables));
  onTestFinished(close);
  const [mara, reader] = [await server.signUp('Mara'), await server.signUp('Reader')];
  const { trail, album } = await createLayers(mara, { visibility: 'public' });
  const ids = await copyPhoto(db, (await uploadPhoto(mara, album.id, SHOT)).id, PHOTOS, toAndFro);
  const path = `/trails/${trail.id}`;

  const [card] = (await reader.get('/feed')).items;
  expect(card.digest.distanceMetres / PHOTOS / 1000).toBeCloseTo(19_850, -2);
  expect((await reader.send('GET', `${path}/route-picture`)).status).toBe(200);

  /** Every reader has its answer begun before any takes it. */
  const open = (encoding: string) =>
    new Promise<NodeJS.ReadableStream>((resolve) => {
      const headers = {
        authorization: `Bearer ${reader.accessToken}`,
        'accept-encoding': encoding,
      };
      get(`${server.url}/api${path}/journey`, { headers }, resolve);
    });
  async function lengthOf(answer: NodeJS.ReadableStream) {
    let length = 0;
    for await (const chunk of answer) length += chunk.length;
    return length;
  }
  const plain = await Promise.all(Array.from({ length: 60 }, (_, at) => open(at % 2 ? 'br' : '')));
  const lengths = new Set(await Promise.all(plain.map(lengthOf)));
  expect([...lengths]).toEqual([JSON.stringify(await reader.get(`${path}/journey`)).length]);

  const reads = [];
  for (let turn = 0; turn < 12; turn++) {
    await uploadPhoto(mara, album.id, { ...SHOT, localTime: `2026-02-${10 + turn}T10:00:00` });
    await mara.patch(`/photos/${ids[turn * 7000]}`, { caption: 'Here' });
    reads.push(open('gzip').then(lengthOf), reader.get('/feed'));
  }
  await Promise.all(reads);
  const { id, caption } = await reader.get(`${path}/journey`);
  expect([id.length, caption.filter(Boolean).length]).toEqual([PHOTOS + 13, 12]);

  await mara.delete(path);
  expect((await reader.get('/feed')).items).toEqual([]);
  await expect
    .poll(() => db.selectFrom('trails').select('id').execute(), { timeout: 200_000, interval: 500 })
    .toEqual([]);
  expect(server.memory('peak')).toBeLessThan(400);
});
