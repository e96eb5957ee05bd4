import type { Page } from '@playwright/test';
import {
  addCoEditor,
  button,
  cameraJpeg,
  createLayers,
  expect,
  pickFiles,
  test,
  uploadPhoto,
  type TestUser,
} from './support';

const GENOA = { lat: 44.4095, lng: 8.9265 };
const VERNAZZA = { lat: 44.1351, lng: 9.684 };
const ROME = { lat: 41.8933, lng: 12.4829 };

const shots = (at: object, day: string, count: number) =>
  Promise.all(
    Array.from({ length: count }, (_, index) =>
      cameraJpeg(`${day}-${index}.jpg`, { ...at, time: `2026-${day}T1${index}:00:00` }),
    ),
  );

const album = (page: Page, title: string, count: number) =>
  button(page, new RegExp(`^${title}, .* ${count} photos?$`));

async function layersOf(user: TestUser, trailId: string) {
  const { subTrails, albums } = await user.get(`/trails/${trailId}/outline`);
  return albums.map(({ subTrailId, title, photoCount }) => {
    return `${subTrails.find(({ id }) => id === subTrailId).title} › ${title}: ${photoCount}`;
  });
}

async function openedTrailId(page: Page) {
  await page.waitForURL(/\/trails\/[\w-]{12}/);
  return new URL(page.url()).pathname.split('/').at(-1)!;
}

test('two taps and the picking make a named, private trail', async ({ server, open }) => {
  const mara = await server.signUp('Mara');
  const page = await open(mara, '/create');
  const notAPhoto = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('notes') };
  const photos = [...(await shots(VERNAZZA, '05-05', 2)), ...(await shots(GENOA, '05-03', 3))];

  await pickFiles(button(page, /^From photos/), [...photos, notAPhoto]);
  await expect(page.getByLabel('Title', { exact: true })).toHaveValue(
    'Genoa and Vernazza, May 2026',
  );
  await expect(page.getByText('notes.jpg')).toBeVisible();
  await button(page, 'Create trail and upload').click();

  const trailId = await openedTrailId(page);
  await expect(page.getByText('Only you can see this')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Photo at/ })).toHaveCount(5);
  expect(await layersOf(mara, trailId)).toEqual([
    'Genoa and Vernazza › Genoa: 3',
    'Genoa and Vernazza › Vernazza: 2',
  ]);
});

test('edits outlast another batch and a reload, and a lost answer makes no second trail', async ({
  server,
  open,
}) => {
  const mara = await server.signUp('Mara');
  const page = await open(mara, '/create');
  const genoa = await shots(GENOA, '05-03', 3);
  await pickFiles(button(page, /^From photos/), [...genoa, ...(await shots(VERNAZZA, '05-05', 2))]);

  await button(page, 'Change album Vernazza').click();
  await page.getByRole('menuitem', { name: 'Rename' }).click();
  await page.getByRole('dialog').getByLabel('Title', { exact: true }).fill('Cliff path');
  await button(page, 'Save').click();
  await page.getByLabel('Title', { exact: true }).fill('Coast week');
  await button(page, /^Who can see .*: Private$/).click();
  await page.getByRole('radio', { name: /^Friends/ }).click();

  await pickFiles(button(page, 'Pick more photos'), [
    genoa[0],
    ...(await shots(VERNAZZA, '05-06', 1)),
  ]);
  await expect(page.getByText('6 photos so far, the last taken Wed 6 May, 10:00')).toBeVisible();
  await page.reload();
  await expect(album(page, 'Cliff path', 3)).toBeVisible();
  await button(page, /^Who can see .*: Private$/).click();
  await page.getByRole('radio', { name: /^Friends/ }).click();

  await page.route('**/api/filing/trails', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, 'Create trail and upload').click();
  await expect(page.getByText('The server did not confirm this')).toBeVisible();
  await expect(button(page, 'Retry')).toBeHidden();
  await page.reload();
  await button(page, 'Try again').click();

  const trailId = await openedTrailId(page);
  await expect
    .poll(() => layersOf(mara, trailId))
    .toEqual(['Genoa and Vernazza › Genoa: 3', 'Genoa and Vernazza › Cliff path: 3']);
  expect(await mara.all(`/users/${mara.id}/trails`)).toMatchObject([
    { title: 'Coast week', visibility: 'friends' },
  ]);
});

test('waiting photos are announced clear of the message box, and Discard takes back a lost Create', async ({
  server,
  open,
}) => {
  const [mara, ken] = [await server.signUp('Mara'), await server.signUp('Ken')];
  const trails = () => mara.all(`/users/${mara.id}/trails`);
  const page = await open(mara, `/users/${ken.id}`);
  await button(page, 'Message').click();
  const box = page.getByRole('textbox', { name: 'Message' });
  await expect(box).toBeVisible();
  const chat = page.url();

  await page.goto('/create');
  await pickFiles(button(page, /^From photos/), await shots(GENOA, '05-03', 3));
  await album(page, 'Sunday', 3).click();
  await page.getByRole('checkbox').first().click();
  await button(page, 'Leave out').click();
  await button(page, 'Back').click();
  await expect(page.getByText('2 photos are waiting for albums')).toBeVisible();
  await button(page, /^Continue/).click();
  await page.route('**/api/filing/trails', (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Create trail and upload').click();
  await expect(page.getByText('The server did not confirm this')).toBeVisible();
  expect(await trails()).toHaveLength(1);

  await page.goto(chat);
  const toast = page.getByRole('alert').filter({ hasText: '2 photos are waiting for albums' });
  const boxTop = (await box.boundingBox())!.y;
  const bottom = () => toast.boundingBox().then((bar) => bar!.y + bar!.height);
  await expect.poll(bottom).toBeLessThan(boxTop);
  await button(page, 'Review').click();
  await button(page, /^Discard/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Discard/ })
    .click();
  await expect.poll(trails).toEqual([]);
});

test('photos added to a trail offline are kept, and filed on reconnect', async ({
  server,
  open,
}) => {
  const mara = await server.signUp('Mara');
  const { trail, album: beach } = await createLayers(mara);
  await uploadPhoto(mara, beach.id, { localTime: '2026-05-03T09:00:00', ...GENOA });
  const page = await open(mara, `/trails/${trail.id}`);
  await expect(page.getByRole('button', { name: /^Photo at/ })).toBeVisible();

  await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await pickFiles(button(page, 'Add photos'), [
    ...(await shots(GENOA, '05-03', 2)),
    ...(await shots(ROME, '06-20', 3)),
  ]);
  await expect(page.getByText('5 photos are kept on this device')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('5 photos are waiting for albums')).toBeVisible();

  await page.unroute('**/api/**');
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await expect(page.getByText('5 photos are ready to be filed')).toBeVisible({ timeout: 20_000 });
  await button(page, 'Review').click();
  await expect(album(page, 'Beach', 2)).toBeVisible();
  await button(page, 'Upload 5 photos').click();
  await expect(page.getByRole('button', { name: /^Photo at/ })).toHaveCount(6);
  expect(await layersOf(mara, trail.id)).toEqual(['Day 1 › Beach: 3', 'Rome › Rome: 3']);
});

test('a co-editor’s photos go only to the albums that they edit', async ({ server, open }) => {
  const [mara, ken] = [await server.signUp('Mara'), await server.signUp('Ken')];
  const { trail, subTrail, album: beach } = await createLayers(mara);
  const add = (title: string) => mara.post(`/sub-trails/${subTrail.id}/albums`, { title });
  const [path, own] = [await add('Cliff path'), await add('Mine')];
  await uploadPhoto(mara, beach.id, { localTime: '2026-05-03T09:00:00', ...GENOA });
  await uploadPhoto(mara, path.id, { localTime: '2026-05-05T09:00:00', ...VERNAZZA });
  await uploadPhoto(mara, own.id, { localTime: '2026-05-09T09:00:00', ...ROME });
  for (const { id } of [beach, path]) await addCoEditor(mara, ken, id);

  const page = await open(ken, `/trails/${trail.id}`);
  await pickFiles(button(page, 'Add photos'), [
    ...(await shots(GENOA, '05-03', 1)),
    ...(await shots(ROME, '05-09', 2)),
  ]);
  await button(page, 'Upload 3 photos').click();
  await expect
    .poll(() => layersOf(mara, trail.id))
    .toEqual(['Day 1 › Beach: 2', 'Day 1 › Cliff path: 3', 'Day 1 › Mine: 1']);
});

test('a camera left on home time is matched, and covers are chosen, before anything is made', async ({
  server,
  open,
}) => {
  const mara = await server.signUp('Mara');
  const page = await open(mara, '/create');
  // The camera is nine hours behind, so its mornings in Vernazza fall on the evenings in Genoa.
  const sights = [
    [GENOA, '05-03T18:00', '05-03T09:00'],
    [GENOA, '05-03T20:40', '05-03T11:40'],
    [VERNAZZA, '05-04T07:10', '05-03T22:10'],
    [VERNAZZA, '05-04T08:25', '05-03T23:25'],
  ] as const;
  const photos = sights.flatMap(([at, time, atHome], n) => [
    cameraJpeg(`PXL_${n}.jpg`, { ...at, camera: 'Pixel', time: `2026-${time}:00` }),
    cameraJpeg(`DSC_${n}.jpg`, { camera: 'Nikon', time: `2026-${atHome}:00`, width: 100 + n }),
  ]);
  await pickFiles(button(page, /^From photos/), await Promise.all(photos));
  await expect(album(page, 'Genoa', 6)).toBeVisible();
  await expect(page.getByText(/^Nikon records no time zone.* 9 h later\.$/)).toBeVisible();

  await button(page, 'Change album Vernazza').click();
  await page.getByRole('menuitem', { name: 'Rename' }).click();
  await page.getByRole('dialog').getByLabel('Title', { exact: true }).fill('Cliff path');
  await button(page, 'Save').click();
  await button(page, 'Match this camera’s clock').click();
  // However long the two rows are, each is one stop for the Tab key, with a step to either side.
  await button(page, 'Photo after: From Nikon').click();
  await expect(page.getByRole('radio', { name: /Nikon: .* 11:40/ })).toBeChecked();
  await expect(page.locator('[role=radio][tabindex="0"]')).toHaveCount(2);
  await expect(button(page, 'Match 4 photos')).toBeDisabled();
  await page.getByRole('radio', { name: /right time: .* 20:40/ }).click();
  await button(page, 'Match 4 photos').click();
  await expect(album(page, 'Cliff path', 4)).toBeVisible();

  await button(page, 'Choose the trail’s cover').click();
  await page.getByRole('radio', { name: /^DSC_3/ }).click();
  await button(page, 'Change album Genoa').click();
  await page.getByRole('menuitem', { name: 'Choose cover…' }).click();
  await page.getByRole('radio', { name: /^DSC_1/ }).click();
  await page.reload();
  await button(page, 'Create trail and upload').click();

  const trailId = await openedTrailId(page);
  await expect
    .poll(() => layersOf(mara, trailId))
    .toEqual(['Genoa and Vernazza › Genoa: 4', 'Genoa and Vernazza › Cliff path: 4']);
  const { trail, albums } = await mara.get(`/trails/${trailId}/outline`);
  const cover = ({ coverPhotoId }) => mara.get(`/photos/${coverPhotoId}`);
  expect(await cover(trail)).toMatchObject({ width: 103, takenAt: '2026-05-04T06:25:00.000Z' });
  expect(await cover(albums[0])).toMatchObject({ width: 101 });
});
