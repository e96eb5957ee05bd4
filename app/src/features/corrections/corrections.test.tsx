import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { formatClock, layersApi, photosApi, shownClock } from '@travel-memory/core';
import { Button } from '../../components/controls/Button';
import { addPhoto, makeTrail, press, renderScreen, signIn } from '../../testing';
import { CorrectionHints, useCorrections } from '.';

async function openTrail(...metas: object[]) {
  const owner = await signIn();
  const { trail, album } = await makeTrail(owner);
  const ids = [];
  for (const meta of metas) ids.push((await addPhoto(owner, album.id, meta)).id);

  function Host() {
    const { open, element } = useCorrections(trail.id);
    return (
      <>
        <CorrectionHints scope={{ kind: 'album', id: album.id }} />
        <Button onPress={() => open(ids.slice(0, 1))}>Correct</Button>
        {element}
      </>
    );
  }
  renderScreen(Host);
  /** In the order that they were added, like `05T10:00 120`. */
  return async () => {
    const { items } = await owner.call(photosApi.listTrailPhotos, { params: { id: trail.id } });
    return ids.map((id) => {
      const photo = items.find((each) => each.id === id);
      const clock = formatClock(shownClock({ ...photo, takenAt: Date.parse(photo.takenAt) }));
      return `${clock.slice(8, 16)} ${photo.utcOffsetMinutes}`;
    });
  };
}

const canon = (time: string) => ({ localTime: `2026-05-05T${time}:00`, camera: 'Canon' });
const phone = { localTime: '2026-05-05T15:00:00', offsetMinutes: -240, camera: 'Pixel' };

test('shifts everything from one camera, then changes one zone by a town', async () => {
  const times = await openTrail(canon('10:00'), canon('11:00'), phone);
  await press('Correct');
  await press(/All from this camera/, 'checkbox');
  await press('Shift times');
  fireEvent.press(screen.getByText('Earlier'));
  fireEvent.changeText(screen.getByLabelText('Minutes'), '90');
  expect(await screen.findByText(/becomes Tue 5 May 2026, 08:30/)).toBeVisible();
  await press('Shift');
  await screen.findByText('Times of 2 photos corrected');
  expect(await times()).toEqual(['05T08:30 -240', '05T09:30 -240', '05T15:00 -240']);

  await press('Correct');
  await press('Change time zone');
  fireEvent.changeText(screen.getByPlaceholderText('Search for a town'), 'Kyoto');
  await press(/^Kyoto, .*UTC\+9/);
  await screen.findByText('Time corrected');
  expect((await times())[0]).toBe('05T08:30 540');
});

test('offers to match a camera that records no zone', async () => {
  const times = await openTrail(canon('21:03'), phone);
  await press('Match this camera’s clock');
  await press(/right time: Tue 5 May, 15:00/, 'radio');
  await press('Match 1 photo');
  await screen.findByText('Time corrected');
  expect(await times()).toEqual(['05T15:00 -240', '05T15:00 -240']);
  expect(screen.queryByText(/left on home time/)).toBeNull();
});

test('a matched camera’s photos move to the albums where they now belong, and Undo takes them back', async () => {
  const owner = await signIn();
  const { subTrail, album } = await makeTrail(owner);
  const evening = await owner.call(layersApi.createAlbum, {
    params: { id: subTrail.id },
    body: { title: 'Evening' },
  });
  await addPhoto(owner, album.id, { ...phone, localTime: '2026-05-05T09:00:00' });
  await addPhoto(owner, evening.id, phone);
  const { id } = await addPhoto(owner, album.id, canon('09:10'));
  const albumNow = async () => (await owner.call(photosApi.getPhoto, { params: { id } })).albumId;
  renderScreen(() => <CorrectionHints scope={{ kind: 'trail', id: album.trailId }} />);

  await press('Match this camera’s clock');
  await press(/right time: Tue 5 May, 15:00/, 'radio');
  await press('Match 1 photo');
  await press('Move photo');
  await screen.findByText('Time corrected');
  expect(await albumNow()).toBe(evening.id);
  await press('Undo');
  await screen.findByText('Correction undone');
  expect(await albumNow()).toBe(album.id);
});

test('points out blanked places until dismissed, and dates chat photos in one tap', async () => {
  const times = await openTrail(
    { ...phone, placeBlanked: true },
    { fileDate: '2026-05-11T10:00:00Z', nameTime: '2026-05-05' },
  );
  await screen.findByText('1 photo arrived with its location blanked out.');
  await press('Dismiss');
  await press('Date from file names');
  await screen.findByText('Time corrected');
  expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
  expect(await times()).toEqual(['05T15:00 -240', '05T15:00 -240']);
});

test('Undo after a second clock match brings back the first', async () => {
  const later = { ...phone, localTime: '2026-05-05T18:00:00' };
  const times = await openTrail({ ...canon('21:03'), offsetMinutes: -240 }, phone, later);
  for (const time of ['15:00', '18:00']) {
    await press('Correct');
    await press('Match this camera’s clock');
    await press(new RegExp(`right time: Tue 5 May, ${time}`), 'radio');
    await press('Match 1 photo');
    await waitFor(async () => expect((await times())[0]).toBe(`05T${time} -240`));
    await waitFor(() => expect(screen.queryByText('Match 1 photo')).toBeNull());
  }
  await press('Undo');
  await screen.findByText('Correction undone');
  expect((await times())[0]).toBe('05T15:00 -240');
});
