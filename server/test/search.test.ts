// Search: what matches, who may find it, paging, and recent queries.

import { foldText } from '@travel-memory/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { chunksOf } from '../src/foundation/db';
import { newId } from '../src/foundation/ids';
import { befriend, createLayers, uploadPhoto } from './support';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const reader = await server.signUp('Reader');

const query = (q: string) => `q=${encodeURIComponent(q)}`;
const titles = async (q: string, user = reader) =>
  (await user.all(`/search/trails?${query(q)}`)).map(({ title }) => title);
const names = async (q: string, user = reader) =>
  (await user.all(`/search/users?${query(q)}`)).map(({ displayName }) => displayName);

/** Public trails, the first being the last updated. */
async function insertTrails(ownerId: string, all: string[]) {
  const now = server.ctx.now();
  const rows = all.map((title, age) => ({
    id: newId(),
    ownerId,
    title,
    searchText: foldText(title),
    description: '',
    visibility: 'public' as const,
    createdAt: now,
    updatedAt: now - age,
  }));
  for (const chunk of chunksOf(rows))
    await server.ctx.db.insertInto('trails').values(chunk).execute();
}

describe('what matches', async () => {
  const author = await server.signUp('Åsa Müller');
  await insertTrails(author.id, [
    'Café crème',
    '秋の京都旅行',
    'Ёлки в Москве',
    'ΟΔΟΣ',
    '100% fun',
    '1000 fun',
    'snake_case',
    'snakeXcase',
    'Say "hi"',
    'Ken’s back\\slash',
    '🌊🌋 islands',
    'Plan a b',
  ]);

  test.for([
    ['CAFE', 'Café crème'],
    ['crème caf', 'Café crème'],
    ['京都', '秋の京都旅行'],
    ['旅行', '秋の京都旅行'],
    ['москв', 'Ёлки в Москве'],
    ['елки', 'Ёлки в Москве'],
    ['οδός', 'ΟΔΟΣ'],
    ['0%', '100% fun'],
    ['e_c', 'snake_case'],
    ['"h', 'Say "hi"'],
    ['"hi"', 'Say "hi"'],
    ["ken's", 'Ken’s back\\slash'],
    ['k\\s', 'Ken’s back\\slash'],
    ['🌊🌋', '🌊🌋 islands'],
    ['a b', 'Plan a b'],
  ])('%s finds %s', async ([q, title]) => expect(await titles(q)).toEqual([title]));

  test.for(['%%', '__', "' or 1=1 --", 'caf* OR fun', '\u0301\u0301', '@@'])(
    '%s finds nothing',
    async (q) => expect(await reader.get(`/search?${query(q)}`)).toEqual({ users: [], trails: [] }),
  );

  test('a query needs two characters', async () => {
    for (const path of ['/search', '/search?q=a', '/search?q=%20a%20', `/search?${query('🌊')}`])
      expect((await reader.send('GET', path)).status).toBe(400);
  });

  test('users are found by name or handle, under their current ones', async () => {
    expect(await names('asa MULLER')).toEqual(['Åsa Müller']);
    expect(await names(`@${author.handle}`)).toEqual(['Åsa Müller']);
    await author.patch('/me', { displayName: '山田花子', handle: 'hanako' });
    expect([await names('muller'), await names('花子'), await names('anak')]).toEqual([
      [],
      ['山田花子'],
      ['山田花子'],
    ]);
  });

  test('a trail is found by its current title and by the town or country of its photos', async () => {
    const { trail, album } = await createLayers(author, { title: 'Draft', visibility: 'public' });
    const photo = await uploadPhoto(author, album.id, { lat: 45.4384, lng: 10.9916 });
    await author.patch(`/trails/${trail.id}`, { title: 'Opera' });
    await server.runJobs();
    for (const q of ['opera', 'verona', 'Verona, Italy', 'opera veneto'])
      expect(await titles(q)).toEqual(['Opera']);
    await author.delete(`/photos/${photo.id}`);
    for (const q of ['draft', 'verona']) expect(await titles(q)).toEqual([]);
  });
});

test('finds only what the reader may see', async () => {
  const [owner, friend] = await Promise.all([server.signUp('Quokka'), server.signUp('Friend')]);
  await befriend(owner, friend);
  for (const visibility of ['public', 'friends', 'custom', 'private'])
    await owner.post('/trails', { title: `Quokka ${visibility}`, visibility });
  expect(await titles('quokka')).toEqual(['Quokka public']);
  expect((await titles('quokka', friend)).sort()).toEqual(['Quokka friends', 'Quokka public']);
  expect(await titles('quokka', owner)).toHaveLength(4);

  await owner.put(`/users/${friend.id}/block`);
  expect(await friend.get('/search?q=quokka')).toEqual({ users: [], trails: [] });
  await owner.delete('/me', { handle: owner.handle });
  expect(await reader.get('/search?q=quokka')).toEqual({ users: [], trails: [] });
});

test('pages give exactly what a plain scan gives, for common, rare and absent words', async () => {
  const { id } = await server.signUp('Author');
  const letter = fc.constantFrom('ж', 'ф', '界', '界', '界', '😀', '~');
  const word = (minLength: number) => fc.string({ unit: letter, minLength, maxLength: 5 });
  const all = fc
    .sample(fc.tuple(word(1), word(1)), { seed: 7, numRuns: 4000 })
    .map((words) => words.join(' '));
  await insertTrails(id, all);
  for (const q of ['😀😀', '~ж ф', 'жжжжжж', ...fc.sample(word(4), { seed: 8, numRuns: 6 })])
    expect(await titles(q), q).toEqual(
      all.filter((title) => q.split(' ').every((part) => title.includes(part))),
    );
});

test('an exact handle comes first, then handles that begin with the query, then the rest', async () => {
  const range = (name: string) => Array.from({ length: 25 }, (_, at) => `${name}${at + 10}`);
  const handles = ['ann', ...range('anna'), ...range('a_joann')];
  const rows = handles.map((handle) => ({
    id: newId(),
    handle,
    email: handle,
    displayName: handle,
    searchText: handle,
    passwordHash: '',
    bio: '',
    status: 'active' as const,
    createdAt: 0,
  }));
  await server.ctx.db.insertInto('users').values(rows).execute();
  expect(await names('ann')).toEqual(handles);
});

test('each user keeps their last ten queries, one per spelling, until they clear them', async () => {
  const mara = await server.signUp('Mara');
  const recent = async (user = mara) =>
    (await user.all('/search/recent')).map(({ query }) => query);
  const queries = Array.from({ length: 11 }, (_, at) => `cafe ${at}`);
  for (const query of [...queries, 'Café 5']) await mara.post('/search/recent', { query });
  await reader.post('/search/recent', { query: 'mine' });
  expect(await recent()).toEqual([
    'Café 5',
    ...queries
      .slice(1)
      .reverse()
      .filter((each) => each !== 'cafe 5'),
  ]);
  await mara.delete('/search/recent');
  expect([await recent(), await recent(reader)]).toEqual([[], ['mine']]);
});
