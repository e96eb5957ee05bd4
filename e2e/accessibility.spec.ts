import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { randomUUID } from 'node:crypto';
import {
  addCoEditor,
  befriend,
  createLayers,
  expect,
  test,
  uploadPhoto,
  WIDE,
  type TestServer,
} from './support';

const TOUCH_SIZE = 44;

// Each test goes through half of the app's screens.
test.setTimeout(240_000);

/** Mara's trail, with something of everything in it and around it. */
async function populate(server: TestServer) {
  const [mara, ken, troll] = await Promise.all(
    ['Mara', 'Ken', 'Troll'].map((name) => server.signUp(name)),
  );
  const { trail, subTrail, album } = await createLayers(mara, {
    visibility: 'public',
    description: 'Down the coast.',
  });
  await befriend(mara, ken);
  await addCoEditor(mara, ken, album.id);
  const photo = await uploadPhoto(mara, album.id, {
    localTime: '2026-05-05T08:10:00',
    lat: 44.135,
    lng: 9.684,
  });
  await uploadPhoto(ken, album.id, { localTime: '2026-05-06T11:35:00', lat: 44.407, lng: 8.934 });
  await uploadPhoto(mara, album.id, { localTime: '2026-05-06T12:00:00' });
  await server.runJobs();
  await ken.put(`/trails/${trail.id}/like`);
  await ken.post(`/trails/${trail.id}/comments`, { text: 'Lovely' });
  const conversation = await ken.post('/conversations', { userId: mara.id });
  await ken.post(`/conversations/${conversation.id}/messages`, {
    text: 'hi',
    clientId: randomUUID(),
  });
  const kens = await createLayers(ken, { title: 'Honshu', visibility: 'friends' });
  await ken.post(`/albums/${kens.album.id}/invites`, { toId: mara.id });
  await mara.put(`/users/${troll.id}/block`);
  return { mara, ken, trail, subTrail, album, photo, conversation };
}

/** Controls smaller than a thumb. A link inside a sentence is exempt, as in WCAG. */
const smallTargets = (page: Page) =>
  page
    .locator(
      'input, textarea, button, a[href], [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=menuitem], [role=slider]',
    )
    .filter({ visible: true })
    .evaluateAll(
      (controls, size) =>
        controls
          .filter(
            (control) =>
              !control.closest('[aria-hidden=true]') &&
              getComputedStyle(control).display !== 'inline',
          )
          .map((control) => ({ control, box: control.getBoundingClientRect() }))
          .filter(({ box }) => Math.min(box.width, box.height) < size - 0.5)
          .map(
            ({ control, box }) =>
              `${Math.round(box.width)}×${Math.round(box.height)}: ${control.ariaLabel ?? control.textContent}`,
          ),
      TOUCH_SIZE,
    );

async function violations(page: Page, options: axe.RunOptions) {
  const found = await page.evaluate(async (given) => {
    // Colours are judged once they have been drawn and have stopped fading.
    await new Promise((done) => requestAnimationFrame(() => setTimeout(done)));
    for (const fade of document.getAnimations()) if (fade instanceof CSSTransition) fade.finish();
    return (await window.axe.run({ ...given, resultTypes: ['violations'] })).violations;
  }, options);
  return found
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, any }) =>
          `${id}: ${any[0]?.message ?? ''} ${html.replace(/ (class|style)=".*?"(?=[ >])/g, '')}`,
      ),
    );
}

async function inspect(page: Page, name: string) {
  await expect(page.getByRole('button').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.evaluate(axe.source);
  const faults = [...(await violations(page, {})), ...(await smallTargets(page))];
  await page.emulateMedia({ colorScheme: 'dark' });
  const dark = await violations(page, { runOnly: ['color-contrast'] });
  await page.emulateMedia({ colorScheme: 'light' });
  expect.soft([...faults, ...dark.map((fault) => `dark ${fault}`)], name).toEqual([]);
}

async function visit(page: Page, paths: string[]) {
  for (const path of paths) {
    await page.goto(path);
    await inspect(page, path);
  }
}

test('the screens about trails are accessible, in light and dark', async ({ open, server }) => {
  const { mara, trail, subTrail, album, photo } = await populate(server);
  const page = await open(mara);
  await visit(page, [
    '/',
    `/places/${encodeURIComponent('Vernazza|Liguria|Italy')}`,
    `/trails/${trail.id}?view=map`,
    `/trails/${trail.id}/comments`,
    `/trails/${trail.id}/organise`,
    `/trails/${trail.id}/visibility`,
    `/sub-trails/${subTrail.id}`,
    `/albums/${album.id}`,
    `/photos/${photo.id}?kind=album&id=${album.id}`,
    `/co-editors/album/${album.id}`,
    `/edit/trail?id=${trail.id}`,
    '/create',
    '/create/from-photos',
    '/uploads',
    `/trails/${trail.id}`,
  ]);
  await page.setViewportSize(WIDE);
  await inspect(page, 'a trail on a wide screen');
  await page.getByRole('button', { name: 'More' }).first().click();
  await inspect(page, 'a menu');
  await page.getByRole('menuitem', { name: 'Delete trail' }).click();
  await inspect(page, 'a question');
});

test('the screens about people are accessible, in light and dark', async ({
  page,
  open,
  server,
}) => {
  const { mara, ken, conversation } = await populate(server);
  await visit(page, ['/sign-in', '/sign-up']);
  await open(mara);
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
  await inspect(page, 'pending deletion');
});
