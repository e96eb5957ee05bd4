import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { layersApi, notesApi, peopleApi, sharingApi } from '@travel-memory/core';
import {
  addPhoto,
  failNext,
  makeTrail,
  press,
  renderScreen,
  setOffline,
  shows,
  signIn,
  signUp,
} from '../../testing';
import { AlbumScreen } from '../album/AlbumScreen';
import { InviteActions } from '../sharing';
import { CoEditorsScreen } from '../sharing/CoEditorsScreen';
import { VisibilityScreen } from '../sharing/VisibilityScreen';
import { LayerFormScreen } from './LayerFormScreen';
import { OrganiseScreen } from './OrganiseScreen';

const find = (role: string, name: string | RegExp) => screen.findByRole(role, { name });
const outlineOf = (user, { id }) => user.call(layersApi.getOutline, { params: { id } });
const addAlbum = (user, { id }, title: string) =>
  user.call(layersApi.createAlbum, { params: { id }, body: { title } });

async function choose(item: string, menu = 'More') {
  await press(menu);
  await press(item, 'menuitem');
}

async function invited(owner, guest, { id }) {
  await owner.call(peopleApi.follow, { params: { id: guest.id } });
  return owner.call(sharingApi.inviteToAlbum, { params: { id }, body: { toId: guest.id } });
}

async function coEdit(owner, guest, album) {
  const { id } = await invited(owner, guest, album);
  await guest.call(sharingApi.acceptInvite, { params: { id } });
}

describe('the form', () => {
  test('wants a title, keeps a draft, and loses nothing when saving fails', async () => {
    const mara = await signIn();
    const first = renderScreen(LayerFormScreen, 'LayerForm', { kind: 'trail' });
    await press('Create trail');
    await shows('This cannot be empty');
    await userEvent.paste(screen.getByLabelText('Title'), 'Coast week');
    await press(/^Friends/, 'radio');
    await find('button', 'Discard');
    first.unmount();

    const { navigations } = renderScreen(LayerFormScreen, 'LayerForm', { kind: 'trail' });
    await screen.findByDisplayValue('Coast week');
    failNext(layersApi.createTrail, 500);
    await press('Create trail');
    await press('Retry');
    await waitFor(() => expect(navigations).toMatchObject([{ name: 'Trail' }]));
    expect((await outlineOf(mara, navigations[0].params)).trail).toMatchObject({
      title: 'Coast week',
      visibility: 'private',
    });
  });

  test("makes one of an album's photos its cover, and sends nothing else", async () => {
    const mara = await signIn();
    const { trail, album } = await makeTrail(mara);
    await addPhoto(mara, album.id, { localTime: '2026-05-05T08:00:00' });
    const { id } = await addPhoto(mara, album.id, { localTime: '2026-05-05T09:00:00' });
    const { currentRoute } = renderScreen(LayerFormScreen, 'LayerForm', {
      kind: 'album',
      id: album.id,
    });
    await choose('One of its photos', 'Change cover');
    await press(/09:00$/);
    await shows('Chosen cover');
    await mara.call(layersApi.editAlbum, {
      params: { id: album.id },
      body: { title: 'Renamed elsewhere' },
    });
    await press('Save');
    await waitFor(() => expect(currentRoute().name).toBe('Start'));
    expect((await outlineOf(mara, trail)).albums).toMatchObject([
      { title: 'Renamed elsewhere', cover: { id, automatic: false } },
    ]);
  });

  test('is not offered to someone who only sees the trail', async () => {
    const { trail } = await makeTrail(await signUp(), { visibility: 'public' });
    await signIn();
    renderScreen(LayerFormScreen, 'LayerForm', { kind: 'trail', id: trail.id });
    await shows('Only the owner can change this');
  });
});

test('Organise moves an album from its menu, sorts by date, and refuses offline', async () => {
  const mara = await signIn();
  const { trail, subTrail, album } = await makeTrail(mara);
  await addAlbum(mara, subTrail, 'Cliffs');
  renderScreen(OrganiseScreen, 'Organise', { id: trail.id });
  const listed = () => screen.getAllByText(/^(Beach|Cliffs)$/).map(({ children }) => children[0]);
  await choose('Move down', 'Options for Beach');
  await waitFor(async () => expect((await outlineOf(mara, trail)).albums[0].title).toBe('Cliffs'));
  expect(listed()).toEqual(['Cliffs', 'Beach']);

  await addPhoto(mara, album.id);
  await press('Sort by date');
  await press('Sort');
  await waitFor(() => expect(listed()).toEqual(['Beach', 'Cliffs']));

  await setOffline(true);
  await choose('Move down', 'Options for Beach');
  await shows(/^You are offline\. Try/);
  expect(listed()).toEqual(['Beach', 'Cliffs']);
});

describe('an album', () => {
  test('shows its days, and moves one of them elsewhere and back', async () => {
    const mara = await signIn('Mara');
    const { subTrail, album } = await makeTrail(mara);
    await addAlbum(mara, subTrail, 'Cliffs');
    const { id } = await addPhoto(mara, album.id, { localTime: '2026-05-05T23:30:00' });
    await addPhoto(mara, album.id, { localTime: '2026-05-06T00:30:00' });
    const { navigations } = renderScreen(AlbumScreen, 'Album', { id: album.id });
    await press('Photo by Mara, 23:30');
    expect(navigations).toEqual([
      { name: 'Viewer', params: { photoId: id, kind: 'album', id: album.id } },
    ]);
    expect(screen.getAllByRole('button', { name: 'Add photos' })).toHaveLength(1);

    await press('Select Wed 6 May', 'checkbox');
    await shows('1 selected');
    await press('Move');
    await press(/Cliffs/);
    await shows('1 photo');
    await press('Undo');
    await shows('2 photos');
  });

  test('gives the trail a cover, and merges into its neighbour', async () => {
    const [mara, ken] = await Promise.all([signIn('Mara'), signUp('Ken')]);
    const { trail, subTrail, album } = await makeTrail(mara);
    const cliffs = await addAlbum(mara, subTrail, 'Cliffs');
    await coEdit(mara, ken, album);
    const { id } = await addPhoto(mara, album.id);
    const { currentRoute } = renderScreen(AlbumScreen, 'Album', { id: album.id });
    fireEvent(await find('button', /^Photo by Mara/), 'longPress');
    await choose('Cover of the trail', 'Set as cover');
    await shows('Cover changed');

    await choose('Merge into album');
    await press(/Cliffs/);
    await shows(/Ken will not be able to add photos to “Cliffs”/);
    await press('Merge');
    await waitFor(() => expect(currentRoute().params).toEqual({ id: cliffs.id }));
    await find('button', /^Photo by Mara/);
    expect((await outlineOf(mara, trail)).trail.cover).toMatchObject({ id, automatic: false });
  });

  test('says whose photos its deletion takes', async () => {
    const [mara, ken] = await Promise.all([signIn(), signUp('Ken')]);
    const { trail, album } = await makeTrail(mara);
    await coEdit(mara, ken, album);
    await Promise.all([mara, ken, ken].map((user) => addPhoto(user, album.id)));
    const { currentRoute } = renderScreen(AlbumScreen, 'Album', { id: album.id });
    await choose('Delete album');
    await shows(/deletes 3 photos.*2 are by Ken and 1 is yours/s);
    await press('Delete');
    await waitFor(() => expect(currentRoute().name).toBe('Start'));
    expect((await outlineOf(mara, trail)).albums).toEqual([]);
  });

  test('lets a co-editor select only their own photos, and leave with them', async () => {
    const [mara, ken] = await Promise.all([signUp('Mara'), signIn('Ken')]);
    const { trail, album } = await makeTrail(mara);
    await coEdit(mara, ken, album);
    await Promise.all([mara, ken].map((user) => addPhoto(user, album.id)));
    await ken.call(notesApi.createNote, {
      params: { id: album.id },
      body: { clientId: 'one', text: 'Rain', localTime: '2026-05-05T08:00:00' },
    });
    renderScreen(AlbumScreen, 'Album', { id: album.id });
    await press('Select photos');
    await press('Select all');
    expect(await find('checkbox', /^Photo by Ken/)).toBeChecked();
    expect(await find('checkbox', /^Photo by Mara/)).not.toBeChecked();
    expect(screen.queryByRole('button', { name: 'Split' })).toBeNull();

    await press('Back');
    await choose('Leave album');
    await press(/^Take my photo and note out/, 'radio');
    await press('Leave');
    await shows('You left “Beach”');
    expect((await outlineOf(mara, trail)).albums).toMatchObject([{ photoCount: 1, editorIds: [] }]);
  });

  test('that is not shared is not available', async () => {
    const { album } = await makeTrail(await signUp());
    await signIn();
    renderScreen(AlbumScreen, 'Album', { id: album.id });
    await shows('Not available');
  });
});

describe('sharing', () => {
  test('a custom list is chosen from the people one follows', async () => {
    const [mara, ken] = await Promise.all([signIn(), signUp('Ken')]);
    await mara.call(peopleApi.follow, { params: { id: ken.id } });
    const { trail } = await makeTrail(mara);
    const { currentRoute } = renderScreen(VisibilityScreen, 'Visibility', { id: trail.id });
    await shows(/sees where each photo was taken/);
    await press(/^Custom/, 'radio');
    await press('Choose people');
    await press(/^Ken/, 'checkbox');
    await press('Done');
    await press('Save');
    await waitFor(() => expect(currentRoute().name).toBe('Start'));
    expect((await outlineOf(ken, trail)).trail.visibility).toBe('custom');
  });

  test('several people are invited to a whole trail, and a co-editor is removed', async () => {
    const [mara, ken, jo] = await Promise.all([signIn(), signUp('Ken'), signUp('Jo')]);
    const { trail, subTrail, album } = await makeTrail(mara);
    await addAlbum(mara, subTrail, 'Cliffs');
    await coEdit(mara, ken, album);
    await mara.call(peopleApi.follow, { params: { id: jo.id } });
    renderScreen(CoEditorsScreen, 'CoEditors', { kind: 'trail', id: trail.id });
    await press('Invite co-editors');
    for (const name of [/^Ken/, /^Jo/]) await press(name, 'checkbox');
    await press('Invite 2 people');
    await shows('Invited to the whole trail');
    await shows('Edits 1 of 2, invited to the whole trail');

    await press('Remove Ken');
    await shows(/Their photos stay/);
    fireEvent.press(screen.getAllByRole('button', { name: 'Remove' }).at(-1));
    await waitFor(() => expect(screen.queryByText('Ken')).not.toBeOnTheScreen());
    await expect(outlineOf(ken, trail)).rejects.toMatchObject({ status: 404 });
  });

  test('someone who is not followed yet is found, followed and invited in one sheet', async () => {
    const [mara] = await Promise.all([signIn(), signUp('Quillon')]);
    const { album } = await makeTrail(mara);
    renderScreen(CoEditorsScreen, 'CoEditors', { kind: 'album', id: album.id });
    await press('Invite co-editors');
    fireEvent.changeText(await screen.findByPlaceholderText('Search people you follow'), 'quill');
    fireEvent.press((await screen.findAllByRole('button', { name: /^Follow to invite/ }))[0]);
    await press(/^Quillon/, 'checkbox');
    await press('Invite 1 person');
    await shows('Invite sent');
  });

  test('an invite says what it gives, and once accepted opens the album', async () => {
    const [mara, ken] = await Promise.all([signUp(), signIn()]);
    const { album } = await makeTrail(mara);
    const { id } = await invited(mara, ken, album);
    const { navigations } = renderScreen(() => <InviteActions inviteId={id} />);
    await shows('Add your photos to “Beach”. You will see the whole trail.');
    await press('Accept');
    await press('Open album');
    expect(navigations).toEqual([{ name: 'Album', params: { id: album.id } }]);
  });
});
