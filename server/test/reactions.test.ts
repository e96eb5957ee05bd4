import { expect, test } from 'vitest';
import { createLayers } from './support';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const [mara, ken, ana] = await Promise.all(['Mara', 'Ken', 'Ana'].map(server.signUp));
const publicTrail = async () => (await createLayers(mara, { visibility: 'public' })).trail;

test('a second like by the same user counts nothing, also at the same moment', async () => {
  const { id } = await publicTrail();
  const before = await mara.get(`/trails/${id}`);
  await Promise.all([ken, ken, ana, ken, ana].map((user) => user.put(`/trails/${id}/like`)));
  expect(await ken.get(`/trails/${id}`)).toMatchObject({
    likeCount: 2,
    likedByMe: true,
    updatedAt: before.updatedAt,
    version: before.version,
  });

  await ken.delete(`/trails/${id}/like`);
  expect(await ken.delete(`/trails/${id}/like`)).toEqual({ likeCount: 1, likedByMe: false });
});

test('comments are paged newest first, counted, and kept as typed', async () => {
  const { id } = await publicTrail();
  const texts = Array.from({ length: 23 }, (_, index) => `<b>${index}</b> & '%`);
  for (const text of texts) {
    server.advanceClock(1);
    await ken.post(`/trails/${id}/comments`, { text: `  ${text} ` });
  }
  const comments = await ana.all(`/trails/${id}/comments`);
  expect(comments.map(({ text }) => text)).toEqual(texts.reverse());
  expect(comments[0]).toMatchObject({ authorId: ken.id, author: { displayName: 'Ken' } });

  await mara.delete(`/comments/${comments[0].id}`);
  expect((await ana.get(`/trails/${id}`)).commentCount).toBe(22);
});

test('a retried comment is posted once', async () => {
  const { id } = await publicTrail();
  const post = () => ken.post(`/trails/${id}/comments`, { text: 'Once', clientId: 'a' });
  const [first, second] = await Promise.all([post(), post()]);
  expect(second.id).toBe(first.id);
  expect((await ken.get(`/trails/${id}`)).commentCount).toBe(1);
});

test('a comment has 1 to 1,000 characters', async () => {
  const { id } = await publicTrail();
  const status = async (text) =>
    (await ken.send('POST', `/trails/${id}/comments`, { text })).status;
  expect(await Promise.all([' ', 'x'.repeat(1001), '🌄'.repeat(1000)].map(status))).toEqual([
    400, 400, 200,
  ]);
});

test('in a third person’s trail a block filters comments and leaves the count', async () => {
  const { id } = await publicTrail();
  const [lea, tom] = await Promise.all(['Lea', 'Tom'].map(server.signUp));
  await tom.post(`/trails/${id}/comments`, { text: 'Hello' });
  await lea.put(`/users/${tom.id}/block`);
  expect(await lea.all(`/trails/${id}/comments`)).toEqual([]);
  expect(await ana.all(`/trails/${id}/comments`)).toHaveLength(1);
  expect((await lea.get(`/trails/${id}`)).commentCount).toBe(1);
});
