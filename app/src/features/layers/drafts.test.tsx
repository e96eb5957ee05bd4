import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { layersApi, peopleApi, photosApi } from '@travel-memory/core';
import axios, { AxiosError } from 'axios';
import { saveDraft } from '../../services/drafts';
import { addPhoto, makeTrail, press, renderScreen, shows, signIn } from '../../testing';
import { LayerFormScreen } from './LayerFormScreen';

const RESTORED = 'Restored what you had not saved.';
const NEW_TRAIL = { kind: 'trail' };
const open = (params) => renderScreen(LayerFormScreen, 'LayerForm', params);
const fill = async (label: string, text: string) =>
  userEvent.paste(await screen.findByLabelText(label), text);
const trailsOf = async (user) =>
  (await user.call(peopleApi.listTrails, { params: { id: user.id } })).items;

/** The server acts on the next Create, and its answer then meets this fate. */
function atNextAnswer(fate: () => Promise<unknown>) {
  const id = axios.interceptors.response.use(async (response) => {
    if (response.config.method !== 'post' || !/(trails|albums)$/.test(response.config.url))
      return response;
    axios.interceptors.response.eject(id);
    await fate();
    return response;
  });
}
const lost = () => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK'));

test('a draft brings back changed text alone, and the rest is as the server has it now', async () => {
  const mara = await signIn();
  const { id } = (await makeTrail(mara)).trail;
  const first = open({ kind: 'trail', id });
  await fill('Title', 'Liguria');
  await press(/^Friends/, 'radio');
  first.unmount();
  const editElsewhere = (description: string) =>
    mara.call(layersApi.editTrail, { params: { id }, body: { description } });
  await editElsewhere('By train');

  const { currentRoute } = open({ kind: 'trail', id });
  await shows(RESTORED);
  await screen.findByDisplayValue('By train');
  await editElsewhere('By boat');
  await press('Save');
  await waitFor(() => expect(currentRoute().name).toBe('Start'));
  expect(await trailsOf(mara)).toMatchObject([
    { title: 'Liguria', description: 'By boat', visibility: 'private' },
  ]);
});

test('a draft of 0.2.0 opens without its audience and cover, and can be discarded', async () => {
  const mara = await signIn();
  const { id } = (await makeTrail(mara)).trail;
  const audience = { visibility: 'public', allowedUserIds: [] };
  const draft = { title: 'Old', description: '', coverPhotoId: 'goneGoneGone', audience };
  for (const [answer, title] of [
    ['Discard what was restored', 'Coast week'],
    [undefined, 'Old'],
  ]) {
    await saveDraft(`layer:trail:${id}`, draft);
    const { currentRoute, unmount } = open({ kind: 'trail', id });
    await shows(RESTORED);
    if (answer) await press(answer);
    await press('Save');
    await waitFor(() => expect(currentRoute().name).toBe('Start'));
    expect(await trailsOf(mara)).toMatchObject([{ title, visibility: 'private' }]);
    unmount();
  }
});

test('a cover photo that is deleted while the form is open does not block Save', async () => {
  const mara = await signIn();
  const { trail, album } = await makeTrail(mara);
  const photo = await addPhoto(mara, album.id);
  open({ kind: 'trail', id: trail.id });
  await fill('Title', 'Liguria');
  await press('Change cover');
  await press('One of its photos', 'menuitem');
  await press(/^Photo of/);
  await mara.call(photosApi.deletePhoto, { params: { id: photo.id } });
  await press('Save');
  await shows(/^Saved, but the cover is unchanged/);
  expect(await trailsOf(mara)).toMatchObject([{ title: 'Liguria' }]);
});

test('a form that is left while it is being sent does not come back as a draft', async () => {
  const mara = await signIn();
  let answer;
  atNextAnswer(() => new Promise((resolve) => (answer = resolve)));
  const first = open(NEW_TRAIL);
  await fill('Title', 'Liguria');
  await press('Create trail');
  await waitFor(() => expect(answer).toBeDefined());
  first.unmount();

  open(NEW_TRAIL);
  await press('Create trail');
  await shows('This cannot be empty');
  answer();
  await fill('Description', 'Another');
  expect(await trailsOf(mara)).toHaveLength(1);
  expect(screen.queryByDisplayValue('Liguria')).toBeNull();
  expect(first.navigations).toEqual([]);
});

test('an unanswered Create is replaced by a changed one, and taken back by Discard', async () => {
  const mara = await signIn();
  const first = open(NEW_TRAIL);
  for (const title of ['Liguria', 'Tuscany']) {
    atNextAnswer(lost);
    await fill('Title', title);
    await press('Create trail');
    await waitFor(async () => expect(await trailsOf(mara)).toMatchObject([{ title }]));
  }
  first.unmount();

  open(NEW_TRAIL);
  await press('Discard what was restored');
  await waitFor(async () => expect(await trailsOf(mara)).toEqual([]));
});

test.each([
  ['subTrail', 'trail', 'subTrails'],
  ['album', 'subTrail', 'albums'],
])('so is an unanswered Create in the form for a new %s', async (kind, parent, list) => {
  const mara = await signIn();
  const layers = await makeTrail(mara);
  const params = { id: layers.trail.id };
  const added = async () => (await mara.call(layersApi.getOutline, { params }))[list].slice(1);
  const first = open({ kind, parentId: layers[parent].id });
  for (const title of ['Genoa', 'Pisa']) {
    atNextAnswer(lost);
    await fill('Title', title);
    await press(/^Create/);
    await waitFor(async () => expect(await added()).toMatchObject([{ title }]));
  }
  first.unmount();

  open({ kind, parentId: layers[parent].id });
  await press('Discard what was restored');
  await waitFor(async () => expect(await added()).toEqual([]));
});
