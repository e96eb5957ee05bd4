// Each folder under fixtures/ is the data of a released version, as `fillSample` makes it, with
// what the API answered then. Every later version must open it and give at least the same.

import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { callerFor, PASSWORD } from './support';
import { scratchFolder, scratchServer } from './support/scratch';

const fixtures = join(import.meta.dirname, 'fixtures');

test.each(readdirSync(fixtures))('the data of version %s opens whole', async (version) => {
  const { email, answers } = JSON.parse(
    readFileSync(join(fixtures, version, 'expected.json'), 'utf8'),
    // The jobs of an upgrade can raise a trail's version.
    (key, value) => (key === 'version' ? expect.toSatisfy((now) => now >= value) : value),
  );
  const DATA_DIR = scratchFolder();
  cpSync(join(fixtures, version, 'data'), DATA_DIR, { recursive: true });
  const server = await scratchServer({ onDisk: true, postgres: null, env: { DATA_DIR } });
  const { accessToken } = await server.anonymous.post('/auth/signin', {
    email,
    password: PASSWORD,
  });

  for (const [path, expected] of Object.entries(answers)) {
    const answer = await callerFor(server.url, () => accessToken).get(path);
    expect(Buffer.isBuffer(answer) ? { bytes: answer.length } : answer, path).toMatchObject(
      expected,
    );
  }

  const client = callerFor(server.url, () => accessToken);
  const { id: userId } = await client.get('/me');
  const { id, trailId, placeName } = await server.ctx.db
    .selectFrom('photos')
    .select(['id', 'trailId', 'placeName'])
    .where((eb) => eb.and({ uploaderId: userId, withheld: 0 }))
    .where('placeName', 'is not', null)
    .orderBy('takenAt')
    .executeTakeFirstOrThrow();
  const found = await client.get(`/search/memories?q=${encodeURIComponent(placeName!)}`);
  expect(found.items).toContainEqual(expect.objectContaining({ trailId, photoId: id }));
});
