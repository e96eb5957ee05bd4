// Private messages, over real sockets and over HTTP.

import { MINUTE } from '@travel-memory/core';
import { describe, expect, onTestFinished, test } from 'vitest';
import { rateLimits } from '../src/foundation/throttle';
import { connectSocket, PASSWORD, startTestServer, type TestUser } from './support';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const textsOf = (messages: { text: string }[]) => messages.map(({ text }) => text);

async function connect(user: TestUser, url = server.url) {
  const live = await connectSocket(url, user.accessToken);
  onTestFinished(() => void live.socket.close());
  return live;
}

async function pair(on = server) {
  const [mara, ken] = await Promise.all([on.signUp('Mara'), on.signUp('Ken')]);
  const { id } = await mara.post('/conversations', { userId: ken.id });
  return { mara, ken, conversationId: id, messages: `/conversations/${id}/messages` };
}

describe('messages', () => {
  test('reach every device of both people, and nobody else', async () => {
    const { mara, ken, conversationId } = await pair();
    const third = await server.signUp('Third');
    const [sender, outsider, ...others] = await Promise.all(
      [mara, third, mara, ken, ken].map((user) => connect(user)),
    );
    const { message } = await sender.send({ conversationId, text: ' hi ' });
    expect(message).toMatchObject({
      conversationId,
      senderId: mara.id,
      text: 'hi',
      readBy: [mara.id],
    });
    expect(await outsider.send({ conversationId, text: 'me too' })).toMatchObject({ status: 404 });
    for (const device of others) await expect.poll(() => device.messages).toEqual([message]);
    expect(outsider.messages).toEqual([]);
  });

  test('arrive once, however often and by whichever way they are retried', async () => {
    const { mara, ken, conversationId, messages } = await pair();
    const [sender, reader] = await Promise.all([connect(mara), connect(ken)]);
    const body = { text: 'once', clientId: 'same' };
    const answers = await Promise.all([
      sender.send({ conversationId, ...body }).then(({ message }) => message),
      mara.post(messages, body),
      mara.post(messages, body),
    ]);
    await ken.post(messages, { text: 'reply', clientId: 'same' });
    expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
    await expect.poll(() => textsOf(reader.messages)).toEqual(['once', 'reply']);
    expect(textsOf(await ken.all(messages))).toEqual(['reply', 'once']);
  });

  test('keep the order in which they were written, across pages', async () => {
    const { mara, ken, conversationId, messages } = await pair();
    const sender = await connect(mara);
    const texts = Array.from({ length: 45 }, (_, at) => `number ${at}`);
    await Promise.all(texts.map((text) => sender.send({ conversationId, text })));
    expect((await ken.get(messages)).nextCursor).not.toBeNull();
    expect(textsOf(await ken.all(messages))).toEqual(texts.toReversed());
  });

  test('that break the rules are refused with the reason, and the socket lives on', async () => {
    const { mara, conversationId } = await pair();
    const sender = await connect(mara);
    for (const text of ['', '  ', 'x'.repeat(2001), 'a\0b', 7])
      expect((await sender.send({ conversationId, text })).error.fields).toHaveProperty('text');
    sender.socket.emit('message:send');
    sender.socket.emit(
      'message:send',
      { conversationId, text: 'no answer wanted' },
      'not a function',
    );
    expect(await sender.send({ conversationId, text: '🌊'.repeat(2000) })).toHaveProperty(
      'message',
    );
    await expect.poll(() => sender.messages).toHaveLength(2);
  });

  test('stop at a block, which hides the conversation from both until it is undone', async () => {
    const { mara, ken, conversationId, messages } = await pair();
    const sender = await connect(mara);
    await sender.send({ conversationId, text: 'before' });
    await ken.put(`/users/${mara.id}/block`);
    expect(await sender.send({ conversationId, text: 'during' })).toMatchObject({ status: 404 });
    for (const user of [mara, ken]) {
      expect((await user.send('POST', messages, { text: 'during' })).status).toBe(404);
      expect(await user.all('/conversations')).toEqual([]);
    }
    expect(await ken.get('/me/unread')).toEqual({ notifications: 0, conversations: 0 });
    await ken.delete(`/users/${mara.id}/block`);
    expect(textsOf(await ken.all(messages))).toEqual(['before']);
  });

  test('share one rate limit between the socket and HTTP', async () => {
    const limited = await startTestServer({ env: { RATE_LIMITS: 'on' } });
    onTestFinished(() => limited.close());
    const { mara, conversationId, messages } = await pair(limited);
    const sender = await connect(mara, limited.url);
    for (let sent = 1; sent < rateLimits.message.points; sent++)
      await limited.ctx.throttle('message', mara.id);
    await mara.post(messages, { text: 'the last' });
    expect(await sender.send({ conversationId, text: 'too many' })).toMatchObject({ status: 429 });
  });
});

describe('conversations', () => {
  test('two people have one, also when both open it at once', async () => {
    const [mara, ken] = await Promise.all([server.signUp('Mara'), server.signUp('Ken')]);
    const [first, second] = await Promise.all([
      mara.post('/conversations', { userId: ken.id }),
      ken.post('/conversations', { userId: mara.id }),
    ]);
    expect(first).toMatchObject({ id: second.id, other: { id: ken.id }, lastText: null });
    expect(await ken.all('/conversations')).toEqual([]);
  });

  test('are listed latest first, and are unread until the last message has been read', async () => {
    const { mara, ken, conversationId, messages } = await pair();
    const third = await server.signUp('Third');
    const { id } = await ken.post('/conversations', { userId: third.id });
    await ken.post(`/conversations/${id}/messages`, { text: 'older' });
    const first = await mara.post(messages, { text: 'one' });
    const second = await mara.post(messages, { text: 'two' });
    const read = ({ id: messageId }) =>
      ken.post(`/conversations/${conversationId}/read`, { messageId });
    expect(await ken.all('/conversations')).toMatchObject([
      { lastText: 'two', lastSenderId: mara.id, lastMessageAt: second.sentAt, unread: true },
      { lastText: 'older', unread: false },
    ]);

    await read(first);
    expect(await ken.get('/me/unread')).toEqual({ notifications: 1, conversations: 1 });
    expect((await mara.all(messages)).map(({ readBy }) => readBy)).toEqual([
      [mara.id],
      [mara.id, ken.id],
    ]);
    await read(second);
    await read(first);
    expect(await ken.get('/me/unread')).toEqual({ notifications: 0, conversations: 0 });
    expect(
      (await ken.send('POST', `/conversations/${id}/read`, { messageId: first.id })).status,
    ).toBe(404);
  });
});

describe('the socket', () => {
  test('takes only an access token', async () => {
    const mara = await server.signUp('Mara');
    for (const token of [undefined, 7, 'forged', mara.refreshToken])
      await expect(connectSocket(server.url, token)).rejects.toThrow('unauthenticated');
  });

  test('outlives its token and a refresh', async () => {
    const { mara, conversationId } = await pair();
    const sender = await connect(mara);
    server.advanceClock(20 * MINUTE);
    await server.anonymous.post('/auth/refresh', { refreshToken: mara.refreshToken });
    expect(await sender.send({ conversationId, text: 'still here' })).toHaveProperty('message');
  });

  test('closes at sign-out, at a password change elsewhere and at deletion', async () => {
    const mara = await server.signUp('Mara');
    const device = () => mara.renew().then(() => connect(mara));
    const [first, second, third] = [await device(), await device(), await device()];
    const open = () => [first, second, third].map(({ socket }) => socket.connected);
    await mara.post('/auth/signout');
    await expect.poll(open).toEqual([true, true, false]);

    const last = await device();
    await mara.post('/me/password', { currentPassword: PASSWORD, newPassword: 'a new password' });
    await expect.poll(open).toEqual([false, false, false]);
    expect(last.socket.connected).toBe(true);
    await mara.delete('/me', { handle: mara.handle });
    await expect.poll(() => last.socket.connected).toBe(false);
  });

  test('sends nothing once its session has been ended by another process', async () => {
    const { mara, conversationId } = await pair();
    const sender = await connect(mara);
    await sender.send({ conversationId, text: 'in time' });
    await server.ctx.db.deleteFrom('sessions').where('userId', '=', mara.id).execute();
    expect(await sender.send({ conversationId, text: 'late' })).toMatchObject({ status: 401 });
  });
});
