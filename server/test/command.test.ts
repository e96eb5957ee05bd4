// The built `travel-memory` command, as an operator meets it.

import { once } from 'node:events';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { COOKIE_SESSION_HEADER } from '@travel-memory/core';
import Database from 'better-sqlite3';
import { generate } from 'selfsigned';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readSettings } from '../src/foundation/settings';
import { DATABASE_FILE } from '../src/foundation/storage';
import { createLayers, PASSWORD, runCommand, uploadPhoto } from './support';
import { scratchFolder, scratchProcess, scratchServer, scratchSocket } from './support/scratch';

async function expectOneLine(variables, pattern: RegExp, args: string[] = []) {
  const { code, stderr } = await runCommand(args, { DATA_DIR: scratchFolder(), ...variables });
  expect([code, stderr.trim().split('\n')]).toEqual([1, [expect.stringMatching(pattern)]]);
}

test.each([
  [{ PORT: 'eighty' }, /^PORT must be a whole number/],
  [{ PORT: '70000' }, /^PORT must be a whole number/],
  [{ DATABASE_URL: 'mysql://db' }, /^DATABASE_URL must be a postgres/],
  [{ HOST: '0.0.0.0' }, /unencrypted/],
  [{ HOST: '127.example.com' }, /unencrypted/],
  [{ TLS_CERT: 'cert.pem' }, /set TLS_KEY too/],
  [{ TLS_PROXY: 'yes' }, /^TLS_PROXY must list/],
  [{ S3_BUCKET: 'photos' }, /set S3_ENDPOINT and S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY too/],
])('%j is refused by name', (variables, pattern) => {
  expect(() => readSettings(variables)).toThrow(pattern);
});

test('settings ignore case and stray spaces, and an empty one is unset', () => {
  expect(
    readSettings({ PORT: ' 8080 ', HOST: 'LocalHost', RATE_LIMITS: 'OFF', DATABASE_URL: '' }),
  ).toMatchObject({
    port: 8080,
    host: 'localhost',
    rateLimits: false,
    databaseUrl: undefined,
  });
});

test('a busy port stops it with one line', async () => {
  const holder = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void holder.close());
  await once(holder, 'listening');
  await expectOneLine({ PORT: String(holder.address().port) }, /^Port \d+ is in use/);
});

test('an unwritable data folder, a bad certificate or a mistyped folder stops it with one line', async () => {
  const file = join(scratchFolder(), 'file');
  writeFileSync(file, 'not a folder');
  await Promise.all([
    expectOneLine({ DATA_DIR: join(file, 'data') }, /^The data folder .* cannot be written/),
    expectOneLine({ TLS_CERT: file, TLS_KEY: file }, /^TLS_CERT and TLS_KEY could not be used/),
    expectOneLine({}, /^There is no Travel Memory data in/, ['check']),
  ]);
});

test('it keeps its data private, logs no secret or position, and stops cleanly', async () => {
  const DATA_DIR = join(scratchFolder(), 'data');
  const server = await scratchProcess({ DATA_DIR, LOG_LEVEL: 'info' });
  const mara = await server.signUp();
  await uploadPhoto(mara, (await createLayers(mara)).album.id, { lat: 43.4674, lng: 11.8851 });
  await mara.get('/search?q=honeymoon');
  await mara.send('GET', '/nowhere?q=honeymoon');
  await scratchSocket(server.url, mara.accessToken);

  expect(await server.stop()).toBe(0);
  expect(statSync(DATA_DIR).mode & 0o077).toBe(0);
  expect(server.output()).toContain(DATA_DIR);
  expect(server.output()).toContain('/api/albums/:id/photos');
  for (const secret of [PASSWORD, mara.accessToken, mara.email, '43.4674', 'honeymoon'])
    expect(server.output()).not.toContain(secret);
});

test('data from a newer version is refused untouched', async () => {
  const DATA_DIR = scratchFolder();
  await (await scratchProcess({ DATA_DIR })).stop();
  const file = join(DATA_DIR, DATABASE_FILE);
  new Database(file)
    .exec(`insert into kysely_migration values ('9999-later', '2999-01-01T00:00:00Z')`)
    .close();
  const before = readFileSync(file);
  await expectOneLine({ DATA_DIR }, /newer version/);
  expect(readFileSync(file).equals(before)).toBe(true);
});

test('reset-password gives a new password and ends every session', async () => {
  const server = await scratchServer({ onDisk: true });
  const variables = { DATA_DIR: server.dataDir, DATABASE_URL: server.databaseUrl };
  const mara = await server.signUp('Mara');
  const socket = await scratchSocket(server.url, mara.accessToken);

  const { stdout } = await runCommand(
    ['reset-password', ` @${mara.handle.toUpperCase()}`],
    variables,
  );
  const signIn = async (password) =>
    (await server.anonymous.send('POST', '/auth/signin', { email: mara.email, password })).status;
  expect([await signIn(PASSWORD), await signIn(stdout.trim().split(' ').at(-1))]).toEqual([
    401, 200,
  ]);
  expect((await mara.send('GET', '/me')).status).toBe(401);
  await server.runJobs();
  await vi.waitFor(() => expect(socket.connected).toBe(false), 10_000);
  await expectOneLine(variables, /^No account has the handle nobody/, ['reset-password', 'nobody']);
});

test('with a certificate it serves https and secure sockets', async () => {
  const folder = scratchFolder();
  const extensions = [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }];
  const { cert: ca, private: key } = await generate([{ name: 'commonName', value: 'test' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions,
  });
  const env = { TLS_CERT: join(folder, 'cert.pem'), TLS_KEY: join(folder, 'key.pem') };
  writeFileSync(env.TLS_CERT, ca);
  writeFileSync(env.TLS_KEY, key);

  const plain = await scratchServer({ onDisk: true });
  const { accessToken } = await plain.signUp();
  const server = await scratchProcess({
    ...env,
    DATA_DIR: plain.dataDir,
    DATABASE_URL: plain.databaseUrl,
  });
  expect(server.url).toMatch(/^https:/);

  const [response] = await once(
    get(`${server.url}/api/me`, { ca, headers: { authorization: `Bearer ${accessToken}` } }),
    'response',
  );
  response.resume();
  expect([response.statusCode, response.headers['strict-transport-security']]).toEqual([
    200,
    expect.stringMatching(/^max-age=/),
  ]);
  expect((await scratchSocket(server.url, accessToken, { ca })).connected).toBe(true);
  await expect(fetch(server.url.replace('https', 'http'))).rejects.toThrow();
});

test('only a declared proxy is believed about https', async () => {
  const cookiesFrom = async (env) => {
    const server = await scratchServer({ env });
    const { email } = await server.signUp();
    const headers = { [COOKIE_SESSION_HEADER]: '1', 'x-forwarded-proto': 'https' };
    return (
      await server.anonymous.send('POST', '/auth/signin', { email, password: PASSWORD }, headers)
    ).headers.get('set-cookie');
  };
  expect(await cookiesFrom({ TLS_PROXY: '127.0.0.1, ::1' })).toContain('Secure');
  expect(await cookiesFrom({})).not.toContain('Secure');
});

test('the app’s page answers its own paths, under a content security policy', async () => {
  const { url } = await scratchServer();
  const page = await fetch(`${url}/trails/abc`);
  expect([
    page.status,
    page.headers.get('content-type'),
    page.headers.get('cache-control'),
  ]).toEqual([200, 'text/html; charset=utf-8', 'no-cache']);
  expect(page.headers.get('content-security-policy')).toMatch(
    /default-src 'self';script-src 'self' 'wasm-unsafe-eval';/,
  );
  for (const path of ['/api/nothing', '/_expo/static/old.js'])
    expect((await (await fetch(url + path)).json()).error.code).toBe('not_found');
});
