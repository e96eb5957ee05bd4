// Kills the server in the middle of uploads, over and over.

import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { callerFor, createLayers, plainJpeg, runCommand, uploadPhoto } from '../support';
import { scratchFolder, scratchProcess } from '../support/scratch';

const ROUNDS = 50;
const UPLOADERS = 4;

test(`${ROUNDS} rounds of kill -9 during uploads lose no acknowledged photo and leave no broken one`, async () => {
  const variables = { DATA_DIR: scratchFolder() };
  let server = await scratchProcess(variables);
  const owner = await server.signUp();
  const { trail, album } = await createLayers(owner);
  const image = await plainJpeg(1200, 900);
  const acknowledged = new Map<string, string>();
  const unanswered: string[] = [];
  let interrupted = 0;

  for (let round = 0; round < ROUNDS; round++) {
    const client = callerFor(server.url, () => owner.accessToken);
    const before = acknowledged.size;
    const uploads = Array.from({ length: UPLOADERS }, async () => {
      for (;;) {
        // As the app does, send again what got no answer.
        const clientId = unanswered.pop() ?? randomUUID();
        try {
          acknowledged.set(clientId, (await uploadPhoto(client, album.id, { clientId }, image)).id);
        } catch (error) {
          expect(error).toBeInstanceOf(TypeError);
          return clientId;
        }
      }
    });
    while (acknowledged.size === before) await setTimeout(5);
    await setTimeout((round * 7) % 60);
    await server.stop('SIGKILL');
    interrupted += unanswered.push(...(await Promise.all(uploads)));
    server = await scratchProcess(variables);
  }

  const client = callerFor(server.url, () => owner.accessToken);
  for (const clientId of unanswered)
    acknowledged.set(clientId, (await uploadPhoto(client, album.id, { clientId }, image)).id);
  const stored = (await client.all(`/trails/${trail.id}/photos`)).map(({ id }) => id);
  expect(interrupted).toBeGreaterThanOrEqual(ROUNDS);
  expect(stored.toSorted()).toEqual([...acknowledged.values()].sort());
  expect((await client.get(`/trails/${trail.id}`)).photoCount).toBe(stored.length);
  for (const id of stored)
    for (const size of ['image', 'thumb'])
      await sharp(await client.get(`/photos/${id}/${size}`))
        .resize(8)
        .raw()
        .toBuffer();
  expect((await runCommand(['check'], variables)).stdout).toMatch(/ 0 missing/);
});
