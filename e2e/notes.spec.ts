import { audit } from './support/audit';
import { addCoEditor, button, createLayers, expect, test, uploadPhoto } from './support';

const AREZZO = { lat: 43.4674, lng: 11.8851 };
const textBox = (page) => page.getByRole('textbox', { name: 'Note', exact: true });
const notesOn = (page) => page.getByTestId('timeline').getByRole('article');
async function choose(page, item: string, note: string) {
  await button(page, `Options for the note ${note}`).click();
  await page.getByRole('menuitem', { name: item }).click();
}

test('two people write a day’s story, one of them offline for a while, and find it again', async ({
  server,
  open,
  openElsewhere,
}) => {
  const [mara, ken] = [await server.signUp('Mara'), await server.signUp('Ken')];
  const { trail, album } = await createLayers(mara);
  await addCoEditor(mara, ken, album.id);
  await uploadPhoto(mara, album.id, { localTime: '2026-05-05T10:00:00', ...AREZZO });
  const page = await open(mara, `/trails/${trail.id}`);
  const kens = await openElsewhere(ken, `/trails/${trail.id}`);

  await page.getByRole('button', { name: /^Write a note: .*5 May/ }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Morning');
  await textBox(page).fill('We left at dawn.\n\n<b>Nobody</b> spoke.');
  await page.reload();
  await expect(textBox(page)).toHaveValue(/^We left at dawn/);
  await audit(page, 'A new note');
  await button(page, 'Post').click();
  await expect(notesOn(kens)).toHaveText([/Mara · 09:59.*Morning.*dawn.*<b>Nobody<\/b> spoke/]);
  await expect(button(kens, 'Options for the note Morning')).toHaveCount(0);

  await kens.context().setOffline(true);
  await kens.getByRole('button', { name: /^Write .*Arezzo/ }).click();
  await textBox(kens).fill('Porchetta under the arcades.');
  await button(kens, 'Post').click();
  await expect(notesOn(kens).filter({ hasText: 'Porchetta' })).toContainText('Draft');
  await audit(kens, 'A timeline with a note and a draft');
  await kens.context().setOffline(false);
  await expect(kens.getByText(/^You are offline\. Showing/)).toHaveCount(0);
  await button(kens, 'Post').click();
  await expect(notesOn(page).filter({ hasText: 'Porchetta' })).toContainText('Ken · 10:00');
  await expect(kens.getByText(/^Draft/)).toHaveCount(0);

  await choose(page, 'Delete note', 'Morning');
  await expect(notesOn(kens)).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect(notesOn(kens)).toHaveCount(2);

  // With a week before it, the story is far down the timeline.
  for (let day = 21; day <= 28; day++)
    await uploadPhoto(mara, album.id, {
      localTime: `2026-04-${day}T10:00:00`,
      lat: day + 20,
      lng: 12,
    });
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByPlaceholder('Memories, people and trails').fill('porchetta Arezzo');
  await expect(page.getByRole('heading', { name: 'Your memories' })).toBeVisible();
  await audit(page, 'A memory that was found');
  await button(page, /Porchetta under the arcades.*5 May 2026.*Arezzo/).click();
  await expect(notesOn(page).filter({ hasText: 'Porchetta', visible: true })).toBeInViewport();
});

test('a trail begins with a note, and two devices that edit it lose neither text', async ({
  server,
  open,
}) => {
  const mara = await server.signUp('Mara');
  const trail = await mara.post('/trails', { title: 'Lofoten' });
  const page = await open(mara, `/trails/${trail.id}`);
  const saved = () => mara.all(`/trails/${trail.id}/notes`);

  await button(page, 'Write a note').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Packing');
  await textBox(page).fill('x'.repeat(10_001));
  await expect(page.getByRole('alert')).toHaveText('Note: Use at most 10000 characters');
  await textBox(page).fill('Boots.');
  await button(page, 'Post').click();
  await expect(notesOn(page)).toHaveText([/Packing.*Boots/]);
  await expect(button(page, 'Add photos')).toBeVisible();

  await choose(page, 'Change date and time', 'Packing');
  await page.getByRole('textbox', { name: 'Date' }).fill('2026-06-01');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: /1 Jun/ })).toBeVisible();

  await choose(page, 'Edit note', 'Packing');
  await textBox(page).fill('Boots and a map.');
  await mara.patch(`/notes/${(await saved())[0].id}`, { text: 'Boots and wool.', revision: 0 });
  await button(page, 'Save').click();
  await expect(page.getByText(/both versions are kept/)).toBeVisible();
  await expect(notesOn(page)).toHaveCount(2);
  expect((await saved()).map(({ text }) => text)).toEqual(['Boots and wool.', 'Boots and a map.']);
});
