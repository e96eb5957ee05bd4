import { createLayers, expect, test, uploadPhoto } from './support';

test.use({ hasTouch: true });

test('fingers swipe, pinch, pan and close the viewer', async ({ server, open }) => {
  const mara = await server.signUp('Mara');
  const { trail, album } = await createLayers(mara);
  for (const hour of [10, 11, 12])
    await uploadPhoto(mara, album.id, { localTime: `2026-05-05T${hour}:00:00` });
  const page = await open(mara, `/trails/${trail.id}`);
  await page.getByRole('button', { name: /^Photo at 10:00/ }).click();
  const viewer = page.getByRole('dialog', { name: 'Photo viewer' });
  const box = () => page.getByTestId('photo-in-view').boundingBox();
  const restsAt = async (text: string) => {
    await expect(viewer).toContainText(text);
    await expect.poll(box).toMatchObject({ x: 67, width: 256 });
  };

  const session = await page.context().newCDPSession(page);
  /** Each finger goes from one point to another, unhurried. */
  async function drag(...fingers: [x: number, y: number, toX: number, toY: number][]) {
    for (let step = 0; step <= 10; step++) {
      const touchPoints = fingers.map(([x, y, toX, toY], id) => ({
        id,
        x: x + ((toX - x) * step) / 10,
        y: y + ((toY - y) * step) / 10,
      }));
      const type = step ? 'touchMove' : 'touchStart';
      await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  await page.getByTestId('gestures').waitFor();
  await drag([60, 400, 330, 400]);
  await restsAt('1 of 3');
  await drag([330, 400, 60, 400]);
  await restsAt('2 of 3');

  await drag([170, 400, 40, 400], [220, 400, 350, 400]);
  await expect.poll(async () => (await box()).width).toBeGreaterThan(600);
  const { x } = await box();
  await expect(async () => {
    await drag([250, 400, 150, 400]);
    expect((await box()).x).toBeLessThan(x);
  }).toPass();
  await expect(viewer).toContainText('2 of 3');

  await page.keyboard.press('ArrowRight');
  await restsAt('3 of 3');
  await drag([330, 400, 60, 400]);
  await restsAt('3 of 3');
  await page.keyboard.press('ArrowLeft');
  await restsAt('2 of 3');
  await drag([200, 300, 200, 520]);
  await expect(viewer).toBeHidden();
});
