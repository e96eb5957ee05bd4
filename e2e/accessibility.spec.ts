import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import {
  addCoEditor,
  befriend,
  button,
  cameraJpeg,
  createLayers,
  expect,
  pickFiles,
  SMALL,
  test,
  uploadPhoto,
  WIDE,
  type TestServer,
} from './support';
import { audit } from './support/audit';

const LONG = 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysilio';
const VERNAZZA = { lat: 44.135, lng: 9.684 };
const GENOA = { lat: 44.407, lng: 8.934 };

test.use({ viewport: SMALL });
// Each test goes through a dozen screens or more.
test.setTimeout(240_000);

/** Mara's trail, with something of everything in it and around it, and words too long for a line. */
async function populate(server: TestServer) {
  const [mara, ken, troll] = await Promise.all(
    ['Mara', LONG, 'Troll'].map((name) => server.signUp(name)),
  );
  const { trail, subTrail, album } = await createLayers(mara, {
    visibility: 'public',
    description: LONG,
  });
  const words = { title: LONG, description: LONG };
  const other = await mara.post(`/trails/${trail.id}/sub-trails`, words);
  const far = await mara.post(`/sub-trails/${other.id}/albums`, words);
  await befriend(mara, ken);
  await addCoEditor(mara, ken, album.id);
  const at = (time: string, more = {}) => ({ localTime: `2026-05-${time}:00`, ...more });
  const photo = await uploadPhoto(ken, album.id, at('05T18:10', { ...VERNAZZA, camera: 'Pixel' }));
  await ken.patch(`/photos/${photo.id}`, { caption: LONG });
  await uploadPhoto(mara, album.id, at('05T18:20', { ...VERNAZZA, camera: 'Pixel' }));
  const unplaced = await uploadPhoto(mara, album.id, at('05T18:30', { camera: 'Canon' }));
  await uploadPhoto(mara, far.id, at('06T11:35', GENOA));
  await uploadPhoto(mara, far.id, at('07T11:35', GENOA));
  await server.runJobs();
  await ken.put(`/trails/${trail.id}/like`);
  await ken.post(`/trails/${trail.id}/comments`, { text: LONG });
  const conversation = await ken.post('/conversations', { userId: mara.id });
  await ken.post(`/conversations/${conversation.id}/messages`, {
    text: LONG,
    clientId: randomUUID(),
  });
  const kens = await createLayers(ken, { title: LONG, visibility: 'friends' });
  await ken.post(`/albums/${kens.album.id}/invites`, { toId: mara.id });
  await mara.put(`/users/${troll.id}/block`);
  return { mara, ken, trail, subTrail, album, photo, unplaced, conversation };
}

async function visit(page: Page, paths: string[]) {
  for (const path of paths) {
    await page.goto(path);
    await audit(page, path);
  }
}

type Name = string | RegExp;

async function press(page: Page, ...names: Name[]) {
  for (const name of names)
    await page.getByRole('menuitem', { name, exact: true }).or(button(page, name)).last().click();
}

/** Each list of presses opens a sheet, a menu or a question, which is checked and closed. */
async function peek(page: Page, ...ways: Name[][]) {
  const layers = page.locator('[aria-modal=true]');
  for (const names of ways) {
    await press(page, ...names);
    await expect(layers.last()).toHaveRole('dialog');
    await audit(page, names.join(' › '), layers.last());
    for (let open = await layers.count(); open > 0; open--) {
      await page.keyboard.press('Escape');
      await expect(layers).toHaveCount(open - 1);
    }
  }
}

test('a trail, its map and their sheets are accessible', async ({ open, server }) => {
  const { mara, trail, subTrail } = await populate(server);
  const page = await open(mara);
  await visit(page, [
    '/',
    `/places/${encodeURIComponent('Vernazza|Liguria|Italy')}`,
    `/trails/${trail.id}/comments`,
    `/trails/${trail.id}/organise`,
    `/sub-trails/${subTrail.id}`,
    `/trails/${trail.id}?view=map`,
  ]);
  await peek(page, [/^Show on the map/], ['Set place'], ['Full screen'], [/^2 photos, Vernazza/]);

  await visit(page, [`/trails/${trail.id}`]);
  await peek(page, ['More'], ['More', 'Delete trail']);
  await page.getByRole('link', { name: `Open album ${LONG}` }).scrollIntoViewIfNeeded();
  await audit(page, 'further down the timeline');
  await peek(page, [/Jump to a day$/]);
  await page.setViewportSize(WIDE);
  await visit(page, [`/trails/${trail.id}`]);
});

test('an album, sharing and their sheets are accessible', async ({
  open,
  openElsewhere,
  server,
}) => {
  const { mara, ken, trail, album } = await populate(server);
  const page = await open(mara, `/albums/${album.id}`);
  await audit(page, 'an album');
  await peek(page, ['More', 'Move to sub-trail'], ['More', 'Merge into album']);
  await press(page, 'Select photos');
  await page
    .getByRole('checkbox', { name: /^Photo by Mara/ })
    .first()
    .click();
  await audit(page, 'selecting');
  await peek(page, ['Move'], ['Split'], ['Set as cover']);

  await visit(page, [`/co-editors/album/${album.id}`]);
  await peek(page, ['Invite co-editors']);
  await visit(page, [`/edit/trail?id=${trail.id}`]);
  await peek(page, ['Change cover', 'One of its photos']);
  await page.goto(`/trails/${trail.id}/visibility`);
  await page.getByRole('radio', { name: /^Custom/ }).click();
  await audit(page, 'visibility');
  await peek(page, ['Choose people']);
  await peek(await openElsewhere(ken, `/albums/${album.id}`), ['More', 'Leave album']);
});

test('the viewer and each correction are accessible', async ({ open, server }) => {
  const { mara, album, photo, unplaced } = await populate(server);
  const viewer = ({ id }: { id: string }) => `/photos/${id}?kind=album&id=${album.id}`;
  const page = await open(mara, viewer(photo));
  await audit(page, 'the viewer');
  await page.goto(viewer(unplaced));
  const steps = [
    [],
    ['Edit caption'],
    ['Set date and time'],
    ['Set date and time', 'Pick from a calendar'],
    ['Set date and time', 'Pick on a clock'],
    ['Shift time'],
    ['Change time zone'],
    ['Match this camera’s clock'],
    ['Set place'],
    ['Suggest a place'],
  ];
  await peek(page, ...steps.map((step) => ['Edit photo', ...step]));
});

test('a proposal, its sheets and waiting uploads are accessible', async ({ open, server }) => {
  const page = await open(await server.signUp('Mara'), '/create');
  await audit(page, 'Create');
  await pickFiles(button(page, /^From photos/), [
    await cameraJpeg(`${LONG}.jpg`, { ...GENOA, time: '2026-05-03T10:00:00' }),
    await cameraJpeg('b.jpg', { ...GENOA, time: '2026-05-03T11:00:00' }),
    await cameraJpeg('c.jpg', { ...VERNAZZA, time: '2026-05-05T10:00:00' }),
    await cameraJpeg('undated.jpg'),
    { name: `${LONG}.txt`, mimeType: 'text/plain', buffer: Buffer.from('notes') },
  ]);
  await page.getByLabel('Title', { exact: true }).fill(LONG);
  await audit(page, 'a proposal');
  const album = 'Change album Genoa';
  await peek(
    page,
    [/^Who can see/],
    [album, 'Rename'],
    [album, 'Merge into…'],
    [album, 'Select photos…'],
    [album, /cover/],
  );

  await page.route('**/api/albums/*/photos', (route) => route.fulfill({ status: 413 }));
  await press(page, 'Create trail and upload');
  await expect(page.getByText('5 failed')).toBeVisible();
  await audit(page, 'failed uploads on a trail');
  await visit(page, ['/uploads']);
  await page.context().setOffline(true);
  await expect(page.getByRole('status').getByText('You are offline')).toBeVisible();
  await audit(page, 'offline');
});

test('the screens about people are accessible', async ({ page, open, server }) => {
  const { mara, ken, conversation } = await populate(server);
  await visit(page, ['/sign-in', '/sign-up']);
  await open(mara);
  await page.goto('/search');
  await page.getByPlaceholder('Memories, people and trails').fill('llan');
  await expect(page.getByRole('heading', { name: 'Trails' })).toBeVisible();
  await audit(page, 'search results');
  await visit(page, [
    '/search',
    '/messages',
    `/messages/${conversation.id}`,
    '/notifications',
    '/profile',
    `/users/${ken.id}`,
    `/users/${ken.id}/followers`,
    '/settings',
    ...['profile', 'password', 'blocked', 'credits', 'delete-account'].map(
      (name) => `/settings/${name}`,
    ),
    '/nowhere',
  ]);
  await mara.delete('/me', { handle: mara.handle });
  await open(mara);
  await audit(page, 'pending deletion');
});
