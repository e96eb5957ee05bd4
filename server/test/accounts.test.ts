import { COOKIE_SESSION_HEADER, DAY, MINUTE } from '@travel-memory/core';
import { SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, test, vi } from 'vitest';
import { callerFor, createLayers, PASSWORD, uploadPhoto } from './support';
import { scratchServer, scratchSocket } from './support/scratch';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const { anonymous } = server;
const statusWith = async (token: string, url = server.url) =>
  (await callerFor(url, () => token).send('GET', '/me')).status;
const refresh = (refreshToken: string) => anonymous.send('POST', '/auth/refresh', { refreshToken });

describe('signing up', () => {
  const valid = {
    email: 'mara@example.com',
    password: PASSWORD,
    handle: 'mara',
    displayName: 'Mara',
  };

  test('email and handle ignore case and stray spaces', async () => {
    const { user } = await anonymous.post('/auth/signup', {
      ...valid,
      email: ' Mara@Example.COM\u00a0',
      handle: ' MaRa ',
      displayName: ' Mara ',
    });
    expect(user).toMatchObject({ email: 'mara@example.com', handle: 'mara', displayName: 'Mara' });

    const refusal = async (email: string, handle: string) => {
      const answer = await anonymous.send('POST', '/auth/signup', { ...valid, email, handle });
      return [answer.status, answer.body.error.fields, answer.body.error.message];
    };
    const asMember = await refusal('MARA@example.com', 'MARA');
    expect(asMember).toEqual([409, { handle: 'This handle is taken' }, 'This handle is taken']);
    expect(await refusal('nobody@example.com', 'MARA')).toEqual(asMember);
    expect(await refusal('MARA@example.com', 'free')).toContainEqual({
      email: 'This email already has an account',
    });
    const signedIn = await anonymous.post('/auth/signin', {
      email: 'MARA@example.com ',
      password: PASSWORD,
    });
    expect(signedIn.user.id).toBe(user.id);
  });

  test.each([
    ['email', 'mara.example.com'],
    ['email', 'ma ra@example.com'],
    ['password', '1234567'],
    ['handle', 'ab'],
    ['handle', 'a'.repeat(21)],
    ['handle', 'ma-ra'],
    ['handle', 'märä'],
    ['displayName', '  '],
    ['displayName', 'a\0b'],
  ])('%s %j is refused by its field', async (field, value) => {
    const { status, body } = await anonymous.send('POST', '/auth/signup', {
      ...valid,
      [field]: value,
    });
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
  });

  test('the password is stored as argon2id, and works however its accents were typed', async () => {
    const account = { ...valid, email: 'zoe@example.com', handle: 'zoe', password: 'crème brûlée' };
    const { user } = await anonymous.post('/auth/signup', account);
    const stored = await server.ctx.db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', user.id)
      .executeTakeFirst();
    expect(stored.passwordHash).toMatch(/^\$argon2id\$/);
    await anonymous.post('/auth/signin', {
      ...account,
      password: account.password.normalize('NFD'),
    });
  });
});

test('a wrong password and an unknown email get the same answer', async () => {
  const { email } = await server.signUp();
  const wrong = await anonymous.send('POST', '/auth/signin', { email, password: 'not this one' });
  const unknown = await anonymous.send('POST', '/auth/signin', {
    email: `x${email}`,
    password: PASSWORD,
  });
  expect([wrong.status, wrong.body]).toEqual([401, unknown.body]);
});

describe('tokens', () => {
  test('a refresh token works until its successor is used, and reuse then ends the session', async () => {
    const { refreshToken: first } = await server.signUp();
    expect((await refresh(first)).status).toBe(200);
    const second = (await refresh(first)).body;
    const third = (await refresh(second.refreshToken)).body;
    const socket = await scratchSocket(server.url, third.accessToken);
    expect(await statusWith(third.accessToken)).toBe(200);

    expect((await refresh(first)).status).toBe(401);
    expect(await statusWith(third.accessToken)).toBe(401);
    expect((await refresh(third.refreshToken)).status).toBe(401);
    await vi.waitFor(() => expect(socket.connected).toBe(false), 10_000);
  });

  test('forged and wrong-purpose tokens are refused, by routes and sockets', async () => {
    const { accessToken, refreshToken } = await server.signUp();
    const [header, payload, signature] = accessToken.split('.');
    const claims = JSON.parse(Buffer.from(payload, 'base64url').toString());
    const forLonger = Buffer.from(JSON.stringify({ ...claims, exp: claims.exp * 2 })).toString(
      'base64url',
    );
    const forgeries = [
      refreshToken,
      await server.ctx.tokens.sign('media', claims.sid, 0),
      new UnsecuredJWT(claims).encode(),
      await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.alloc(32)),
      [header, forLonger, signature].join('.'),
      'nonsense',
    ];
    for (const token of forgeries) {
      expect(await statusWith(token)).toBe(401);
      await expect(scratchSocket(server.url, token)).rejects.toThrow('unauthenticated');
    }
    expect((await refresh(accessToken)).status).toBe(401);
  });

  test('an access token lasts 15 minutes, and an unused session half a year', async () => {
    const own = await scratchServer();
    const { accessToken, refreshToken } = await own.signUp();
    own.advanceClock(14 * MINUTE);
    expect(await statusWith(accessToken, own.url)).toBe(200);
    own.advanceClock(MINUTE);
    expect(await statusWith(accessToken, own.url)).toBe(401);

    const renewed = await own.anonymous.post('/auth/refresh', { refreshToken });
    own.advanceClock(181 * DAY);
    expect((await own.anonymous.send('POST', '/auth/refresh', renewed)).status).toBe(401);
    await own.runJobs();
    expect(await own.ctx.db.selectFrom('sessions').selectAll().execute()).toEqual([]);
  });

  test('signing out ends that session at once, and no other', async () => {
    const user = await server.signUp();
    const { accessToken: elsewhere } = user;
    await user.renew();
    await user.post('/auth/signout');
    expect([await statusWith(user.accessToken), await statusWith(elsewhere)]).toEqual([401, 200]);
    expect((await refresh(user.refreshToken)).status).toBe(401);
  });
});

describe('a browser’s cookies', () => {
  async function browserSession() {
    const user = await server.signUp();
    const answer = await anonymous.send(
      'POST',
      '/auth/signin',
      { email: user.email, password: PASSWORD },
      { [COOKIE_SESSION_HEADER]: '1' },
    );
    const cookies = answer.headers.getSetCookie();
    return { user, answer, cookies, cookie: cookies.map((line) => line.split(';')[0]).join('; ') };
  }

  test('hold the refresh token out of reach of scripts', async () => {
    const { answer, cookies, cookie } = await browserSession();
    expect(answer.body.refreshToken).toBeUndefined();
    expect(cookies).toEqual(Array(2).fill(expect.stringMatching(/HttpOnly; SameSite=Strict/)));
    const renewed = await anonymous.send(
      'POST',
      '/auth/refresh',
      {},
      { cookie, [COOKIE_SESSION_HEADER]: '1' },
    );
    expect(await statusWith(renewed.body.accessToken)).toBe(200);
  });

  test('read pictures and nothing else, so another site can do nothing with them', async () => {
    const { user, cookie } = await browserSession();
    const { trail, album } = await createLayers(user);
    const photo = await uploadPhoto(user, album.id);
    const crossSite = (method, path, body?) =>
      anonymous.send(method, path, body, { cookie, origin: 'https://elsewhere.example' });

    const image = await crossSite('GET', `/photos/${photo.id}/thumb`);
    expect([image.status, image.headers.get('cross-origin-resource-policy')]).toEqual([
      200,
      'same-origin',
    ]);
    for (const [method, path, body] of [
      ['GET', `/photos/${photo.id}`],
      ['DELETE', `/trails/${trail.id}`],
      ['POST', '/auth/signout'],
      ['POST', '/auth/refresh', {}],
    ])
      expect((await crossSite(method, path, body)).status).toBe(401);
    expect(
      (await crossSite('OPTIONS', '/auth/refresh')).headers.has('access-control-allow-origin'),
    ).toBe(false);

    const asForm = await fetch(`${server.url}/api/auth/signin`, {
      method: 'POST',
      body: JSON.stringify(user),
    });
    expect([asForm.status, asForm.headers.has('set-cookie')]).toEqual([415, false]);
  });
});
