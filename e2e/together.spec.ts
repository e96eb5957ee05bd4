import { button, cameraJpeg, createLayers, expect, pickFiles, test, uploadPhoto } from './support';

const GENOA = { lat: 44.4095, lng: 8.9265 };
const VERNAZZA = { lat: 44.1351, lng: 9.684 };
const PISA = { lat: 43.7189, lng: 10.3966 };

const shots = (at: object, day: string, minute: string) =>
  [10, 11, 12].map((hour) =>
    cameraJpeg(`${day}-${hour}.jpg`, { ...at, time: `2026-05-${day}T${hour}:${minute}:00` }),
  );

test('friends invited on Friday give Saturday and Sunday their own albums', async ({
  server,
  open,
  openElsewhere,
}) => {
  const [mara, ken, jo] = await Promise.all(['Mara', 'Ken', 'Jo'].map(server.signUp));
  const { trail, album } = await createLayers(mara);
  await mara.patch(`/albums/${album.id}`, { title: 'Friday' });
  await uploadPhoto(mara, album.id, { localTime: '2026-05-15T18:00:00', ...GENOA });
  for (const { id } of [ken, jo]) await mara.put(`/users/${id}/follow`);

  const page = await open(mara, `/co-editors/trail/${trail.id}`);
  await button(page, 'Invite co-editors').click();
  for (const name of [/^Ken/, /^Jo/]) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Invite 2 people').click();
  await expect(page.getByText('Invited to the whole trail')).toHaveCount(2);
  await page.goto('/notifications');

  for (const [friend, minute, each] of [
    [ken, '00', 3],
    [jo, '20', 6],
  ] as const) {
    const theirs = await openElsewhere(friend, '/notifications');
    await button(theirs, 'Accept').click();
    await button(theirs, 'Open trail').click();
    const photos = [...shots(VERNAZZA, '16', minute), ...shots(PISA, '17', minute)];
    await pickFiles(button(theirs, 'Add photos'), await Promise.all(photos));
    await button(theirs, /[Uu]pload/).click();
    await expect
      .poll(async () => (await mara.get(`/trails/${trail.id}/outline`)).albums)
      .toMatchObject([
        { title: 'Friday', photoCount: 1 },
        { title: expect.stringContaining('Vernazza'), photoCount: each },
        { title: expect.stringContaining('Pisa'), photoCount: each },
      ]);
  }

  await expect(button(page, /joined/)).toHaveText(
    /Jo and Ken joined “Coast week” and added 12 photos/,
  );
});
