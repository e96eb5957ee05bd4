import { button, cameraJpeg, createLayers, expect, pickFiles, test, uploadPhoto } from './support';
import { drop } from './support/drop';

const GENOA = { lat: 44.4095, lng: 8.9265 };

const shot = async (name: string) =>
  (await cameraJpeg(name, { ...GENOA, time: '2026-05-03T10:00:00', width: 40, height: 30 })).buffer;

test('a photo dropped on an album is added, and the same one again is skipped', async ({
  server,
  open,
}) => {
  const mara = await server.signUp('Mara');
  const { album } = await createLayers(mara);
  const page = await open(mara, `/albums/${album.id}`);
  const row = (name: string) => page.getByRole('listitem').filter({ hasText: name });
  const buffer = await shot('same');
  await expect(button(page, 'Add photos')).toBeVisible();
  await drop(page, { 'dropped.jpg': buffer });
  await expect(row('dropped.jpg')).toContainText('Ready');

  await pickFiles(button(page, 'Add photos'), { name: 'again.jpg', mimeType: '', buffer });
  await expect(row('again.jpg')).toContainText('Already in this trail');
  expect(await mara.all(`/albums/${album.id}/photos`)).toHaveLength(1);
});

test('a folder dropped on Create is taken whole with no question, and can be discarded', async ({
  server,
  open,
}) => {
  const page = await open(await server.signUp('Mara'), '/create');
  await expect(button(page, /^From photos/)).toBeVisible();
  await drop(page, { 'Empty/.DS_Store': 'system file' });
  await expect(page.getByText('There were no photos in what you dropped.')).toBeVisible();

  const folder = {
    'Trip/.DS_Store': 'system file',
    'Trip/Day 0/0.xmp': 'edits',
    'Trip/plan.txt': 'Go',
  };
  for (let n = 0; n < 55; n++) folder[`Trip/Day ${n % 2}/${n}.jpg`] = await shot(`${n}`);
  await drop(page, folder);
  await expect(button(page, /, .* 55 photos$/)).toBeVisible();
  const more = {};
  for (let n = 0; n < 51; n++) more[`More/${n}.jpg`] = await shot(`more ${n}`);
  await drop(page, more);
  await expect(button(page, /, .* 106 photos$/)).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([/plan\.txt.*not an image/]);

  await page.getByLabel('Title', { exact: true }).fill('Never made');
  await button(page, 'Discard').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
  await button(page, 'Discard').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(button(page, /^From photos/)).toContainText('Nothing to sort');

  await page.goto('/create');
  await expect(button(page, /^From photos/)).toBeVisible();
  await drop(page, { 'one.jpg': await shot('one') });
  await expect(button(page, /, .* 1 photo$/)).toBeVisible();
  await expect(page.getByLabel('Title', { exact: true })).toHaveValue('Genoa, 3 May 2026');
});

test('photos dropped on a trail are proposed for its albums', async ({ server, open }) => {
  const mara = await server.signUp('Mara');
  const { trail, album } = await createLayers(mara);
  await uploadPhoto(mara, album.id, { localTime: '2026-05-03T09:00:00', ...GENOA });
  const page = await open(mara, `/trails/${trail.id}`);
  await expect(page.getByRole('button', { name: /^Photo at/ })).toBeVisible();
  await drop(page, { 'a.jpg': await shot('a'), 'b.jpg': await shot('b') });
  await expect(button(page, /^Beach, .* 2 photos$/)).toBeVisible();
  await button(page, 'Upload 2 photos').click();
  await expect.poll(() => mara.all(`/albums/${album.id}/photos`)).toHaveLength(3);
});
