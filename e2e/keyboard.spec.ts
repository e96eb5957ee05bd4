import { expect, test } from './support';

test('menus, choices and tabs work with the keyboard alone', async ({ open, server }) => {
  const page = await open(await server.signUp('Mara'), '/edit/trail');
  const friends = page.getByRole('radio', { name: /^Friends/ });
  await friends.press('Space');
  await expect(friends).toBeChecked();

  await page.getByRole('tab', { name: 'Explore' }).press('Space');
  const filter = page.getByRole('button', { name: /^Show trails from/ });
  await filter.press('Enter');
  await expect(page.getByRole('menuitem', { name: 'Everyone' })).toBeFocused();
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('Space');
  await expect(filter).toHaveText('Friends');
  await expect(filter).toBeFocused();
});
