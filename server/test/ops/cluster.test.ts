// Two server nodes on one PostgreSQL database and one S3 bucket.

import { exec } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import { DAY } from '@travel-memory/core';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { transact } from '../../src/foundation/db';
import {
  callerFor,
  createDatabase,
  createLayers,
  runCommand,
  uploadForm,
  uploadPhoto,
} from '../support';
import { required } from '../support/required';
import { fillSample } from '../support/sample';
import { scratchFolder, scratchProcess, scratchServer, scratchSocket } from '../support/scratch';

const SOON = { timeout: 30_000, interval: 200 };

async function sharedSettings() {
  const [endpoint, Bucket] = [
    required('TEST_S3_ENDPOINT'),
    `test-${randomBytes(6).toString('hex')}`,
  ];
  const credentials = { accessKeyId: 'test', secretAccessKey: 'test-secret' };
  const s3 = new S3Client({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
  await s3.send(new CreateBucketCommand({ Bucket })).finally(() => s3.destroy());
  const database = await createDatabase(required('TEST_DATABASE_URL'));
  onTestFinished(database.drop);
  return {
    DATABASE_URL: database.url,
    S3_ENDPOINT: endpoint,
    S3_BUCKET: Bucket,
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  };
}

async function twoNodes() {
  const variables = { ...(await sharedSettings()), DATA_DIR: scratchFolder() };
  const [a, b] = await Promise.all([scratchProcess(variables), scratchProcess(variables)]);
  const [mara, ken] = [await a.signUp('Mara'), await b.signUp('Ken')];
  return {
    a,
    b,
    mara,
    ken,
    variables,
    on: (node, user) => callerFor(node.url, () => user.accessToken),
  };
}

/** Sends until one arrives: a node hears the others only some moments after it connects. */
async function expectChatToCross({ a, b, mara, ken }) {
  const [sender, receiver] = [
    await scratchSocket(a.url, mara.accessToken),
    await scratchSocket(b.url, ken.accessToken),
  ];
  const heard: string[] = [];
  receiver.on('message:new', ({ text }) => heard.push(text));
  const { id: conversationId } = await mara.post('/conversations', { userId: ken.id });
  // Too long for a PostgreSQL notification, so it has to go through the adapter's table.
  for (const text of ['hi', '🌄'.repeat(2000)])
    await vi.waitFor(async () => {
      await sender.emitWithAck('message:send', { conversationId, text });
      expect(heard).toContain(text);
    }, SOON);
  return receiver;
}

test('an upload to one node is read from the other, until the reader is revoked on both', async () => {
  const { a, b, mara, ken, on, variables } = await twoNodes();
  const { trail, album } = await createLayers(mara, {
    visibility: 'custom',
    allowedUserIds: [ken.id],
  });
  const photo = await uploadPhoto(mara, album.id);
  const paths = ['', '/image', '/thumb', '/card']
    .map((size) => `/photos/${photo.id}${size}`)
    .concat(`/trails/${trail.id}/journey`);
  const statuses = async () =>
    new Set(
      await Promise.all(
        [a, b].flatMap((node) =>
          paths.map(async (path) => (await on(node, ken).send('GET', path)).status),
        ),
      ),
    );

  expect(await ken.get(`/photos/${photo.id}/image`)).toEqual(
    await mara.get(`/photos/${photo.id}/image`),
  );
  expect(await statuses()).toEqual(new Set([200]));
  expect(readdirSync(variables.DATA_DIR)).toEqual([]);
  await mara.patch(`/trails/${trail.id}`, { allowedUserIds: [] });
  expect(await statuses()).toEqual(new Set([404]));

  await on(b, mara).delete(`/trails/${trail.id}`);
  await vi.waitFor(
    async () => expect((await runCommand(['check'], variables)).stdout).toMatch(/^0 files/),
    SOON,
  );
});

test('chat crosses nodes, and signing out on one closes the socket on the other', async () => {
  const nodes = await twoNodes();
  const receiver = await expectChatToCross(nodes);
  await nodes.on(nodes.a, nodes.ken).post('/auth/signout');
  await vi.waitFor(() => expect(receiver.connected).toBe(false), SOON);
});

test('each job runs once, and the purge empties the bucket', async () => {
  const env = await sharedSettings();
  const nodes = [
    await scratchServer({ env, postgres: null }),
    await scratchServer({ env, postgres: null }),
  ];
  const runs: number[][] = [[], []];
  nodes.forEach(({ ctx }, index) =>
    ctx.jobs.handle<number>('count', async (job) => void runs[index].push(job)),
  );
  const jobs = Array.from({ length: 200 }, (_, index) => index);
  const { ctx } = nodes[0];
  await transact(ctx.db, async (tx) => {
    for (const job of jobs) await ctx.jobs.enqueue(tx, 'count', job);
  });
  await Promise.all(nodes.map((node) => node.runJobs()));
  expect(runs.flat().sort((x, y) => x - y)).toEqual(jobs);
  expect(runs.map((own) => own.length > 0)).toEqual([true, true]);

  const mara = await nodes[0].signUp();
  await nodes[0].signUp('Stays');
  await uploadPhoto(mara, (await createLayers(mara)).album.id);
  await mara.delete('/me', { handle: mara.handle });
  for (const node of nodes) node.advanceClock(31 * DAY);
  await Promise.all(nodes.map((node) => node.runJobs()));
  expect((await runCommand(['check'], env)).stdout).toMatch(/^0 files/);
});

test('the nodes survive a database restart', async () => {
  const nodes = await twoNodes();
  const { a, b, mara, on } = nodes;
  const { album } = await createLayers(mara);
  await expectChatToCross(nodes);

  let restarted = false;
  const restart = promisify(exec)(required('TEST_DATABASE_RESTART')).finally(
    () => (restarted = true),
  );
  const meanwhile = new Set<number>();
  while (!restarted)
    meanwhile.add((await mara.send('POST', '/trails', { title: 'Meanwhile' })).status);
  await restart;
  expect([...meanwhile].filter((status) => status !== 200)).toEqual([503]);

  const photo = await uploadPhoto(on(b, mara), album.id);
  expect((await on(a, mara).get(`/albums/${album.id}`)).coverPhotoId).toBe(photo.id);
  await expectChatToCross(nodes);
});

test('an unreachable store gives a clear error, and a later retry works', async () => {
  const settings = await sharedSettings();
  const { port } = new URL(settings.S3_ENDPOINT);
  let reachable = false;
  const relay = createServer((socket) => {
    if (!reachable) return void socket.destroy();
    const store = connect(Number(port), '127.0.0.1');
    socket.pipe(store).pipe(socket);
    for (const end of [socket, store])
      end.on('error', () => [socket, store].forEach((each) => each.destroy()));
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void relay.close());
  await once(relay, 'listening');

  const server = await scratchProcess({
    ...settings,
    S3_ENDPOINT: `http://127.0.0.1:${relay.address().port}`,
    DATA_DIR: scratchFolder(),
  });
  const mara = await server.signUp();
  const { album } = await createLayers(mara);
  const upload = async () =>
    mara.send('POST', `/albums/${album.id}/photos`, await uploadForm({ clientId: 'once' }));
  const refused = await upload();
  expect([refused.status, refused.body.error.code]).toEqual([503, 'store_unavailable']);

  reachable = true;
  expect((await upload()).status).toBe(200);
  expect((await mara.get(`/albums/${album.id}`)).photoCount).toBe(1);
});

/** Stops the processes, which `.ci/services.sh` started, for as long as `work` takes. */
async function whilePaused(pids: number[], work: () => Promise<void>) {
  for (const pid of pids) process.kill(pid, 'SIGSTOP');
  await work().finally(() => pids.forEach((pid) => process.kill(pid, 'SIGCONT')));
}

function postgresPids() {
  const pid = Number.parseInt(readFileSync(required('TEST_DATABASE_PID_FILE'), 'utf8'));
  const children = readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8').match(/\d+/g) ?? [];
  return [pid, ...children.map(Number)];
}

test.each([
  ['database', postgresPids, 'unavailable'],
  ['store', () => [Number(required('TEST_S3_PID'))], 'store_unavailable'],
])('a paused %s gives 503, and all works once it goes on', async (_, pids, code) => {
  const env = { ...(await sharedSettings()), LOG_LEVEL: 'silent' };
  const server = await scratchServer({ env, postgres: null });
  const mara = await server.signUp();
  const { album } = await createLayers(mara);
  const photo = await uploadPhoto(mara, album.id);
  const read = () => mara.send('GET', `/photos/${photo.id}/image`);
  const upload = async () =>
    mara.send('POST', `/albums/${album.id}/photos`, await uploadForm({ clientId: 'once' }));

  await whilePaused(pids(), async () => {
    // More requests than either client has connections.
    const answers = await Promise.all([upload(), ...Array.from({ length: 60 }, read)]);
    expect(new Set(answers.map(({ status, body }) => `${status} ${body.error.code}`))).toEqual(
      new Set([`503 ${code}`]),
    );
  });
  expect([(await read()).status, (await upload()).status]).toEqual([200, 200]);
  server.advanceClock(DAY);
  await server.runJobs();
  expect((await runCommand(['check'], env)).stdout).toBe('4 files, 0 missing, 0 stray.\n');
});

test('a query that is only slow is left to finish', async () => {
  const { ctx } = await scratchServer();
  expect((await sql`select 1 as done from pg_sleep(8)`.execute(ctx.db)).rows).toEqual([
    { done: 1 },
  ]);
});

test('a backup moves one machine to several, and back', async () => {
  const single = await scratchServer({ onDisk: true, postgres: null });
  const { owner, paths } = await fillSample(single);
  const answersOf = ({ url }) =>
    Promise.all(paths.map((path) => callerFor(url, () => owner.accessToken).get(path)));
  const expected = await answersOf(single);

  let from: Record<string, string> = { DATA_DIR: single.dataDir };
  for (const to of [
    { ...(await sharedSettings()), DATA_DIR: scratchFolder() },
    { DATA_DIR: scratchFolder() },
  ]) {
    const folder = join(scratchFolder(), 'backup');
    expect(await runCommand(['backup', folder], from)).toMatchObject({ code: 0 });
    expect(await runCommand(['restore', folder], to)).toMatchObject({ code: 0 });
    expect(await answersOf(await scratchProcess(to))).toEqual(expected);
    from = to;
  }
});
