import sharp from 'sharp';
import { button, createLayers, expect, test, uploadPhoto } from './support';

test('menus, choices and tabs work with the keyboard alone', async ({ open, server }) => {
  const page = await open(await server.signUp('Mara'), '/edit/trail');
  const friends = page.getByRole('radio', { name: /^Friends/ });
  await friends.press('Space');
  await expect(friends).toBeChecked();
  await page.keyboard.press('ArrowUp');
  await expect(page.getByRole('radio', { name: /^Custom/ })).toBeChecked();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Choose people')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(page.getByRole('radio', { name: /^Custom/ })).toBeFocused();

  await page.getByRole('tab', { name: 'Explore' }).press('Space');
  const filter = page.getByRole('button', { name: /^Show trails from/ });
  await filter.press('Enter');
  await expect(page.getByRole('menuitem', { name: 'Everyone' })).toBeFocused();
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('Space');
  await expect(filter).toHaveText('Friends');
  await expect(filter).toBeFocused();
});

test('links open with Enter, and the focus follows to the map and back', async ({
  open,
  server,
}) => {
  const mara = await server.signUp('Mara');
  const { trail, subTrail, album } = await createLayers(mara);
  await uploadPhoto(mara, album.id, { localTime: '2026-05-05T08:10:00', lat: 44.135, lng: 9.684 });
  const page = await open(mara, `/trails/${trail.id}`);
  const link = page.getByRole('navigation', { name: 'Sub-trails' }).getByRole('link');
  await link.press('Enter');
  await expect(page).toHaveURL(`/sub-trails/${subTrail.id}`);
  await expect(page.locator(':focus')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).press('Enter');
  await expect(link).toBeFocused();

  const side = (name: string) => page.getByRole('button', { name, exact: true });
  await side('Map').press('Enter');
  await expect(side('Map')).toHaveAttribute('aria-pressed', 'true');
  await expect(side('Timeline')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(side('Map')).toBeFocused();
});

test('Tab reaches every photo of a long timeline, in order', async ({ open, server }) => {
  const mara = await server.signUp('Mara');
  const { trail, album } = await createLayers(mara);
  const minutes = Array.from({ length: 12 }, (_, index) => index + 10);
  for (const n of minutes)
    await uploadPhoto(mara, album.id, { localTime: `2026-05-${n}T08:${n}:00` });
  const page = await open(mara, `/trails/${trail.id}`);
  await page.getByRole('button', { name: 'Photo at 08:10' }).focus();
  for (const n of minutes.slice(1)) {
    const next = page.getByRole('button', { name: `Photo at 08:${n}` });
    await expect(next).toBeAttached();
    // Past the stop's Write and menu, and the next day's Write.
    for (let step = 0; step < 4; step++) await page.keyboard.press('Tab');
    await expect(next).toBeFocused();
  }
});

test('arrows move in an album, Tab leaves it, and the focus outlives a deletion', async ({
  open,
  server,
}) => {
  const mara = await server.signUp('Mara');
  const { trail, album } = await createLayers(mara);
  for (let minute = 10; minute < 20; minute++)
    await uploadPhoto(mara, album.id, { localTime: `2026-05-05T08:${minute}:00` });
  const page = await open(mara, `/trails/${trail.id}`);
  await page.getByRole('link', { name: 'Open album Beach' }).press('Enter');
  const photo = (minute: number) => page.getByLabel(`Photo by Mara, 08:${minute}`);
  await button(page, 'Select photos').click();
  await photo(10).focus();
  for (const [key, minute] of [
    ['Right', 11],
    ['Down', 14],
    ['Down', 17],
    ['Down', 19],
    ['Left', 18],
    ['Up', 15],
  ] as const) {
    await page.keyboard.press(`Arrow${key}`);
    await expect(photo(minute)).toBeFocused();
  }
  await page.keyboard.press('Space');
  await page.keyboard.press('Tab');
  await expect(button(page, 'Split')).toBeFocused();

  await button(page, 'Delete').press('Enter');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).press('Enter');
  await expect(photo(15)).toBeHidden();
  await expect(page.locator('[role]:focus')).toBeVisible();
});

test('the focus shows on a photo', async ({ open, server }) => {
  const mara = await server.signUp('Mara');
  const { album } = await createLayers(mara);
  await uploadPhoto(mara, album.id, { localTime: '2026-05-05T08:10:00' });
  const page = await open(mara, `/albums/${album.id}`);
  const tile = page.getByRole('button', { name: /^Photo by Mara/ });
  await tile.press('ArrowRight');
  await expect
    .poll(async () => {
      const edge = sharp(await tile.screenshot()).extract({
        left: 1,
        top: 40,
        width: 1,
        height: 1,
      });
      return (await edge.removeAlpha().raw().toBuffer()).toString('hex');
    })
    .toBe('0077aa');
});
