import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addCoEditor,
  befriend,
  createLayers,
  startTestServer,
  uploadPhoto,
  type TestServer,
} from './support';

const titles = (cards) => cards.map((card) => card.title);
const heldAs = ({ id, version, likeCount, commentCount }) => ({
  id,
  version,
  likeCount,
  commentCount,
});

const feedTest = test.extend<{ server: TestServer }>({
  server: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.close();
  },
});

describe.concurrent('the feed', () => {
  feedTest('a card is complete in one request', async ({ server, expect }) => {
    const [mara, ken] = [await server.signUp('Mara'), await server.signUp('Ken')];
    const { trail, album } = await createLayers(mara, { visibility: 'public' });
    await uploadPhoto(mara, album.id, {
      localTime: '2026-05-03T09:00:00',
      lat: 44.407,
      lng: 8.934,
    });
    await uploadPhoto(mara, album.id, {
      localTime: '2026-05-09T18:00:00',
      lat: 43.548,
      lng: 10.31,
    });
    await ken.put(`/trails/${trail.id}/like`);
    await ken.post(`/trails/${trail.id}/comments`, { text: 'Lovely' });

    const [card] = (await ken.get('/feed')).items;
    expect(card).toMatchObject({
      title: 'Coast week',
      owner: { displayName: 'Mara' },
      photoCount: 2,
      likeCount: 1,
      likedByMe: true,
      commentCount: 1,
      cover: { kind: 'photo' },
      digest: { days: 7, startPlace: { name: 'Genoa' }, endPlace: { name: 'Livorno' } },
    });
    expect(card.digest.distanceMetres / 1000).toBeCloseTo(146, -1);
    expect(JSON.stringify(card)).not.toMatch(/"(lat|route|email|allowedUserIds)"/);

    const through = (place) => ken.all(`/feed?place=${encodeURIComponent(place)}`);
    expect(titles(await through('Genoa|Liguria|Italy'))).toEqual(['Coast week']);
    expect(await through('Genoa|Ohio|United States')).toEqual([]);
    await mara.patch(`/trails/${trail.id}`, { visibility: 'private' });
    expect(await through('Genoa|Liguria|Italy')).toEqual([]);
  });

  feedTest('co-editing or a custom list puts no trail in it', async ({ server, expect }) => {
    const [mara, ken] = [await server.signUp('Mara'), await server.signUp('Ken')];
    const { album } = await createLayers(mara, { visibility: 'friends' });
    await addCoEditor(mara, ken, album.id);
    await mara.post('/trails', { title: 'Custom', visibility: 'custom', allowedUserIds: [ken.id] });
    expect(await ken.all('/feed')).toEqual([]);
    expect(titles(await mara.all('/feed'))).toEqual(['Coast week']);
  });

  feedTest(
    'it says when all of the reader’s own trails are unlisted',
    async ({ server, expect }) => {
      const mara = await server.signUp('Mara');
      const unlisted = async () => (await mara.get('/feed')).ownTrailsUnlisted;
      expect(await unlisted()).toBe(false);
      await mara.post('/trails', { title: 'Private' });
      expect(await unlisted()).toBe(true);
      await mara.post('/trails', { title: 'Shared', visibility: 'friends' });
      expect(await unlisted()).toBe(false);
    },
  );

  feedTest(
    'a check names the cards that are gone or changed, and the newest',
    async ({ server, expect }) => {
      const [mara, ken] = [await server.signUp('Mara'), await server.signUp('Ken')];
      await befriend(mara, ken);
      const make = (title, visibility = 'public') => mara.post('/trails', { title, visibility });
      const [, liked, renamed, deleted, forFriends] = [
        await make('Same'),
        await make('Liked'),
        await make('Renamed'),
        await make('Deleted'),
        await make('Friends', 'friends'),
      ];
      const held = (await ken.all('/feed')).map(heldAs);

      await mara.put(`/trails/${liked.id}/like`);
      await mara.patch(`/trails/${renamed.id}`, { title: 'New name' });
      await mara.delete(`/trails/${deleted.id}`);
      await mara.delete(`/users/${ken.id}/follow`);

      const { goneIds, changed, newest } = await ken.post('/feed/changes', { held });
      expect(goneIds.sort()).toEqual([deleted.id, forFriends.id].sort());
      expect(titles(changed).sort()).toEqual(['Liked', 'New name']);
      expect(newest.id).toBe(renamed.id);
    },
  );

  feedTest('a cursor from elsewhere is refused', async ({ server, expect }) => {
    const mara = await server.signUp();
    for (const cursor of ['x', '1.2.3.a', "1.a'--", '%00'])
      expect((await mara.send('GET', `/feed?cursor=${cursor}`)).status).toBe(400);
  });
});

feedTest(
  'paging agrees with a plain reference while follows, blocks and trails change',
  async ({ server }) => {
    const users = await Promise.all(Array.from({ length: 5 }, () => server.signUp()));
    const follows = new Set<string>();
    const blocks = new Set<string>();
    const trails = new Map<string, any>();
    const touched = new Set<string>();
    const pair = (a, b) => `${a.id} ${b.id}`;
    const blocked = (a, b) => blocks.has(pair(a, b)) || blocks.has(pair(b, a));

    function reference(reader, filter) {
      const listed = [...trails.values()].filter(({ owner, visibility }) => {
        const following = follows.has(pair(reader, owner));
        const friends = following && follows.has(pair(owner, reader));
        const open =
          visibility === 'public' ||
          (visibility === 'friends' && (friends || owner.id === reader.id));
        return open && !blocked(reader, owner) && { everyone: true, following, friends }[filter];
      });
      const key = (trail) => trail.updatedAt + trail.id;
      return listed.sort((a, b) => (key(a) < key(b) ? 1 : -1)).map(({ id }) => id);
    }

    const person = fc.constantFrom(...users);
    const steps = fc.record({
      kind: fc.constantFrom(
        'create',
        'create',
        'follow',
        'follow',
        'follow',
        'unfollow',
        'block',
        'unblock',
        'unblock',
        'edit',
        'share',
        'like',
        'delete',
      ),
      a: person,
      b: person,
      pick: fc.nat(),
      visibility: fc.constantFrom('public', 'public', 'friends', 'friends', 'custom', 'private'),
    });

    async function apply({ kind, a, b, pick, visibility }) {
      const trail = [...trails.values()][pick % trails.size];
      const owner = users.find(({ id }) => id === trail?.ownerId);
      const keep = (saved) => trails.set(saved.id, saved) && touched.add(saved.id);
      if (kind === 'create') keep(await a.post('/trails', { title: 'Trail', visibility }));
      else if (kind === 'edit')
        keep(await owner.patch(`/trails/${trail.id}`, { title: `Title ${pick}` }));
      else if (kind === 'share') keep(await owner.patch(`/trails/${trail.id}`, { visibility }));
      else if (kind === 'like') await a.send('PUT', `/trails/${trail.id}/like`);
      else if (kind === 'delete')
        await owner.delete(`/trails/${trail.id}`).then(() => trails.delete(trail.id));
      else if (a === b) return;
      else if (kind === 'unblock')
        await a.send('DELETE', `/users/${b.id}/block`).then(() => blocks.delete(pair(a, b)));
      else if (blocked(a, b)) return;
      else if (kind === 'follow')
        await a.put(`/users/${b.id}/follow`).then(() => follows.add(pair(a, b)));
      else if (kind === 'unfollow')
        await a.delete(`/users/${b.id}/follow`).then(() => follows.delete(pair(a, b)));
      else {
        await a.put(`/users/${b.id}/block`);
        blocks.add(pair(a, b));
        follows.delete(pair(a, b));
        follows.delete(pair(b, a));
      }
    }

    const script = fc.sample(steps, { seed: 6, numRuns: 600 });
    for (const step of script.splice(0, 150)) await apply({ ...step, kind: 'create' });

    let pagesRead = 0;
    for (let round = 0; script.length > 30; round++) {
      const reader = users[round % users.length];
      const filter = ['everyone', 'following', 'friends'][round % 3];
      const before = reference(reader, filter);
      expect((await reader.all(`/feed?filter=${filter}`)).map(({ id }) => id)).toEqual(before);

      touched.clear();
      const seen: string[] = [];
      let throughout = before;
      for (let cursor = ''; cursor !== null; pagesRead++) {
        const page = await reader.get(`/feed?filter=${filter}&cursor=${cursor}`);
        const now = reference(reader, filter);
        const ids = page.items.map(({ id }) => id);
        expect(now).toEqual(expect.arrayContaining(ids));
        if (page.nextCursor) expect(ids).toHaveLength(20);
        seen.push(...ids);
        throughout = throughout.filter((id) => now.includes(id) && !touched.has(id));
        cursor = page.nextCursor;
        for (const step of script.splice(0, 6)) await apply(step);
      }
      expect(new Set(seen).size).toBe(seen.length);
      expect(seen.filter((id) => throughout.includes(id))).toEqual(throughout);
    }
    expect(pagesRead).toBeGreaterThan(50);
  },
);
