import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  accountsApi,
  correctionsApi,
  HOUR,
  layersApi,
  peopleApi,
  photosApi,
} from '@travel-memory/core';
import axios, { AxiosError } from 'axios';
import { addPhoto, failNext, makeTrail, PASSWORD, signIn } from '../../testing';
import { beginSession, call, forgetSession, send } from '.';

/** The server applies the write, and the app hears nothing. */
async function unanswered(write: () => Promise<unknown>) {
  const losing = axios.interceptors.response.use((response) => {
    if (response.config.method === 'get') return response;
    throw new AxiosError('Network Error', 'ERR_NETWORK');
  });
  await expect(write()).rejects.toMatchObject({ status: 0 });
  axios.interceptors.response.eject(losing);
}

test('a key outlasts failures and a new sign-in, and ends with the answer', async () => {
  const mara = await signIn();
  const create = (body = { title: 'Coast week', description: 'By train' }) =>
    call(layersApi.createTrail, { body });
  await unanswered(create);
  expect(await AsyncStorage.getItem('unansweredWrites')).not.toMatch(/Coast/);
  failNext(layersApi.createTrail, 503);
  await expect(create()).rejects.toMatchObject({ status: 503 });
  const { email } = await call(accountsApi.me);
  await forgetSession();
  await beginSession(await send(accountsApi.signIn, { body: { email, password: PASSWORD } }));

  const first = await create({ description: 'By train', title: 'Coast week' });
  expect(await AsyncStorage.getItem('unansweredWrites')).toBeNull();
  const second = await create();
  const { items } = await call(peopleApi.listTrails, { params: { id: mara.id } });
  expect(items.map(({ id }) => id).sort()).toEqual([first.id, second.id].sort());
});

test('a shift is repeated once, unless another correction has overtaken it', async () => {
  const mara = await signIn();
  const { trail, album } = await makeTrail(mara);
  const photo = await addPhoto(mara, album.id, { localTime: '2026-05-05T08:00:00' });
  const shift = (hours: number) =>
    call(correctionsApi.correctPhotos, {
      params: { id: trail.id },
      body: { photoIds: [photo.id], correction: { action: 'shift', milliseconds: hours * HOUR } },
    });
  const shifted = async () => {
    const { takenAt } = await call(photosApi.getPhoto, { params: { id: photo.id } });
    return (Date.parse(takenAt) - Date.parse(photo.takenAt)) / HOUR;
  };

  await unanswered(() => shift(8));
  await shift(8);
  expect(await shifted()).toBe(8);

  await unanswered(() => shift(1));
  await shift(-1);
  await shift(1);
  expect(await shifted()).toBe(9);
});

test('deleting what has gone counts as done', async () => {
  const { album } = await makeTrail(await signIn());
  const remove = () => call(layersApi.deleteAlbum, { params: { id: album.id } });
  await unanswered(remove);
  await expect(remove()).resolves.toBeUndefined();
});
