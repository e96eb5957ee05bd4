// Each main screen stays open while someone else changes what it shows.

import type { Page } from '@playwright/test';
import { addCoEditor, befriend, button, createLayers, expect, test, uploadPhoto } from './support';

const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).and(page.locator(':not([inert] *)'));
const sees = (page: Page, text: string | RegExp) => expect(shown(page, text).first()).toBeVisible();
const misses = (page: Page, text: string | RegExp) => expect(shown(page, text)).toHaveCount(0);
const tab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const photos = (page: Page) => page.getByRole('button', { name: /^Photo (at|by)/ });
const at = (minute: number) => ({ localTime: `2026-05-05T08:${10 + minute}:00` });

/** The requests for data that `change` sets off, until the page has been quiet for two batches of events. */
async function requestsFor(page: Page, change: () => Promise<unknown>) {
  const sent: string[] = [];
  const note = (request) => {
    if (request.resourceType() === 'xhr')
      sent.push(new URL(request.url()).pathname.split('/').pop()!);
  };
  async function quiet() {
    for (let count = -1; count !== sent.length; await page.waitForTimeout(2200))
      count = sent.length;
  }
  page.on('request', note);
  await quiet();
  sent.length = 0;
  await change();
  await quiet();
  page.off('request', note);
  return sent.sort();
}

test('Explore and Search follow follows, blocks, names and audiences', async ({ server, open }) => {
  const [mara, ken, ana] = await Promise.all(
    ['Mara', 'Ken', 'Ana'].map((name) => server.signUp(name)),
  );
  const publish = (owner, title: string, visibility = 'public') => {
    server.advanceClock(1);
    return owner.post('/trails', { title, visibility });
  };
  await publish(ana, 'Among friends', 'friends');
  await publish(ana, 'Older coast');
  const coast = await publish(ken, 'Coast week');
  await mara.put(`/users/${ken.id}/follow`);
  const page = await open(mara);

  await button(page, /^Show trails from/).click();
  await page.getByRole('menuitem', { name: 'Following' }).click();
  await misses(page, 'Older coast');
  await sees(page, 'Coast week');
  await mara.put(`/users/${ana.id}/follow`);
  await sees(page, 'Older coast');
  await ana.put(`/users/${mara.id}/follow`);
  await expect(page.getByRole('article')).toHaveCount(3);
  await ken.patch('/me', { displayName: 'Kenji' });
  await sees(page, 'Kenji');
  await ken.put(`/trails/${coast.id}/like`);
  await expect(button(page, 'Like, 1 like')).toBeVisible();
  await ana.put(`/users/${mara.id}/block`);
  await expect(page.getByRole('article')).toHaveCount(1);

  await button(page, /^Show trails from/).click();
  await page.getByRole('menuitem', { name: 'Everyone' }).click();
  await expect(page.getByRole('article')).toHaveCount(1);
  await ana.delete(`/users/${mara.id}/block`);
  await sees(page, 'Older coast');

  await tab(page, 'Search');
  await page.getByRole('searchbox').fill('coast');
  await sees(page, 'Coast week');
  await ken.patch(`/trails/${coast.id}`, { visibility: 'private' });
  await misses(page, 'Coast week');
  await publish(await server.signUp('Zoe'), 'Coast by bike');
  await page.getByRole('searchbox').press('Enter');
  await sees(page, 'Coast by bike');
});

test('a trail, its album and its comments follow a co-editor', async ({ server, open }) => {
  const [mara, ken] = [await server.signUp('Mara'), await server.signUp('Ken')];
  const { trail, album } = await createLayers(mara);
  await uploadPhoto(mara, album.id, at(0));
  const page = await open(mara, `/trails/${trail.id}`);
  await expect(photos(page)).toHaveCount(1);

  await sees(page, 'Only you can see this');
  await addCoEditor(mara, ken, album.id);
  await sees(page, 'Only you and co-editors can see this');
  const photo = await uploadPhoto(ken, album.id, at(1));
  await expect(photos(page)).toHaveCount(2);
  await ken.patch(`/photos/${photo.id}`, { caption: 'Low tide' });
  await sees(page, 'Low tide');
  await ken.put(`/trails/${trail.id}/like`);
  await expect(button(page, 'Like, 1 like')).toBeVisible();
  await ken.delete(`/trails/${trail.id}/like`);
  const comment = await ken.post(`/trails/${trail.id}/comments`, { text: 'What a week' });
  await expect(button(page, 'Like, 0 likes')).toBeVisible();

  await button(page, '1 comment').click();
  await sees(page, 'What a week');
  await ken.delete(`/comments/${comment.id}`);
  await misses(page, 'What a week');
  // The trail is behind the comments now, and catches up when it is back in front.
  await ken.delete(`/photos/${photo.id}`);
  await page.goBack();
  await expect(photos(page)).toHaveCount(1);

  const second = await mara.post(`/sub-trails/${album.subTrailId}/albums`, { title: 'Harbour' });
  await page.goto(`/albums/${second.id}`);
  await sees(page, 'Harbour');
  await addCoEditor(mara, ken, second.id);
  await uploadPhoto(ken, second.id, at(2));
  await expect(photos(page)).toHaveCount(1);
  await mara.delete(`/albums/${second.id}`);
  await sees(page, /not available/i);
});

test('a profile, the conversations and the notifications follow a person', async ({
  server,
  open,
}) => {
  const [mara, ken, ana] = await Promise.all(
    ['Mara', 'Ken', 'Ana'].map((name) => server.signUp(name)),
  );
  await befriend(ana, ken);
  const page = await open(mara, `/users/${ken.id}`);
  await sees(page, /^1\s*follower$/);
  await ana.delete(`/users/${ken.id}/follow`);
  await sees(page, /^0\s*followers$/);
  await ken.post('/trails', { title: 'Brand new', visibility: 'public' });
  await sees(page, 'Brand new');
  await ken.put(`/users/${mara.id}/block`);
  await sees(page, /not available/i);

  const { id } = await ana.post('/conversations', { userId: mara.id });
  await ana.post(`/conversations/${id}/messages`, { text: 'Hello there' });
  await tab(page, 'Messages');
  await sees(page, 'Hello there');
  await ana.patch('/me', { displayName: 'Anabel' });
  await sees(page, 'Anabel');

  const trail = await mara.post('/trails', { title: 'Mine', visibility: 'public' });
  const comment = await ana.post(`/trails/${trail.id}/comments`, { text: 'Lovely' });
  await page.goto('/notifications');
  await sees(page, /commented/);
  await ana.delete(`/comments/${comment.id}`);
  await misses(page, /commented/);

  await tab(page, 'Messages');
  await sees(page, 'Hello there');
  await ana.delete('/me', { handle: ana.handle });
  await misses(page, 'Hello there');

  await tab(page, 'Profile');
  await mara.patch('/me', { displayName: 'Mara Rossi' });
  await sees(page, 'Mara Rossi');
});

test('a change costs the few requests that the screen in front needs', async ({ server, open }) => {
  const [mara, ken] = [await server.signUp('Mara'), await server.signUp('Ken')];
  const { trail, album } = await createLayers(ken, { visibility: 'public' });
  await uploadPhoto(ken, album.id, at(0));
  const page = await open(mara);
  await page.getByRole('link', { name: 'Open Coast week' }).click();
  await expect(photos(page)).toHaveCount(1);

  const comment = () => ken.post(`/trails/${trail.id}/comments`, { text: 'Thanks' });
  expect(await requestsFor(page, comment)).toEqual(['outline']);
  await expect(button(page, '1 comment')).toBeVisible();

  const hide = () => ken.patch(`/trails/${trail.id}`, { visibility: 'private' });
  expect(await requestsFor(page, hide)).toEqual([]);
  await sees(page, /not available/i);
  await page.goBack();
  await expect(page.getByRole('article')).toHaveCount(0);
});

test('what happened while the socket was down shows when it is back', async ({
  server,
  open,
  context,
}) => {
  const mara = await server.signUp('Mara');
  const { trail } = await createLayers(mara);
  const page = await open(mara, `/trails/${trail.id}`);
  await sees(page, 'Coast week');
  await context.setOffline(true);
  await sees(page, 'You are offline');
  await mara.patch(`/trails/${trail.id}`, { title: 'Coast fortnight' });
  await context.setOffline(false);
  await sees(page, 'Coast fortnight');
});
