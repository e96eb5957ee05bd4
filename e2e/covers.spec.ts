import { lookOf, POOR_SCORE } from '@travel-memory/core';
import sharp from 'sharp';
import { dark, blurred, scene } from '../server/test/support/scenes';
import { button, cameraJpeg, expect, pickFiles, test } from './support';

const TOKYO = { lat: 35.7148, lng: 139.7967 };

async function shot(time: string, picture: Promise<Buffer>, at = TOKYO) {
  const tagged = await cameraJpeg(`${time.replaceAll(':', '')}.jpg`, {
    ...at,
    time: `2025-04-06T${time}`,
    offset: '+09:00',
    width: 400,
    height: 280,
  });
  const buffer = await sharp(tagged.buffer)
    .composite([{ input: await picture }])
    .keepExif()
    .toBuffer();
  return { ...tagged, buffer };
}

test('the proposal’s cover is a good photo and stays, like shots stack, and a star wins', async ({
  server,
  open,
}) => {
  const mara = await server.signUp('Mara');
  const page = await open(mara, '/create');
  await pickFiles(button(page, /^From photos/), [
    await shot('09:00:00', scene(1, dark)),
    await shot('09:10:00', scene(2, blurred)),
    await shot('09:10:03', scene(2)),
    await shot('09:20:00', scene(3, dark), { lat: 50.0379, lng: 8.5622 }),
    await shot('09:30:00', scene(4, blurred)),
  ]);
  await expect(page.getByLabel('Title', { exact: true })).toHaveValue(/^Tokyo, /);
  const shown = button(page, 'Choose the trail’s cover').locator('..').locator('img').last();
  const scoreShown = async () => {
    const bytes = await shown.evaluate((image: HTMLImageElement) => {
      const context = new OffscreenCanvas(200, 140).getContext('2d')!;
      context.drawImage(image, 0, 0, 200, 140);
      return [...context.getImageData(0, 0, 200, 140).data];
    });
    return lookOf({ data: bytes, width: 200, height: 140 }).coverScore;
  };
  await expect.poll(scoreShown).toBeGreaterThan(2 * POOR_SCORE);
  await button(page, 'Create trail and upload').click();

  const stack = button(page, /^Photo at 0?9:10.*best of 2 similar shots/);
  await expect(stack).toBeVisible();
  await expect(button(page, /^Photo at/)).toHaveCount(4);
  const path = new URL(page.url()).pathname;
  const [, shaken, best] = await mara.all(`${path}/photos`);
  const trail = await server.ctx.db.selectFrom('trails').selectAll().executeTakeFirst();
  expect(trail).toMatchObject({ coverPhotoId: best.id, proposedPhotoId: best.id });

  await stack.click();
  await expect(page.getByText('3 of 5')).toBeVisible();
  await page.keyboard.press('ArrowLeft');
  await expect(page.getByText('2 of 5')).toBeVisible();
  await button(page, 'Star photo').click();
  await expect.poll(async () => (await mara.get(path)).coverPhotoId).toBe(shaken.id);
  await button(page, 'Close').click();
  await expect(button(page, /^Photo at 0?9:10.*starred.*best of 2/)).toBeVisible();
});
