// What the tests of layers and co-editing share.

import type { Client } from './client';
import { plainJpeg } from './factories';
import type { TestServer } from './server';

export async function pictureForm(color = '#c08331') {
  const form = new FormData();
  form.append('image', new Blob([await plainJpeg(64, 48, color)]), 'cover.jpg');
  return form;
}

export const addAlbum = (owner: Client, subTrailId: string, title: string, fields = {}) =>
  owner.post(`/sub-trails/${subTrailId}/albums`, { title, ...fields });

export const statusOf = async (user: Client, method: string, path: string, body?: unknown) =>
  (await user.send(method, path, body)).status;

/** Each sub-trail's title followed by its albums', like `[['Day 1', 'Beach', 'Cliffs']]`. */
export async function shapeOf(user: Client, trailId: string) {
  const { subTrails, albums } = await user.get(`/trails/${trailId}/outline`);
  return subTrails.map(({ id, title }) => [
    title,
    ...albums.filter((album) => album.subTrailId === id).map((album) => album.title),
  ]);
}

export async function notificationsOf(user: Client, type: string) {
  return (await user.all('/notifications')).filter((each) => each.type === type);
}

/** The keys of the files that a user has stored, once removals have run. */
export async function filesOf(server: TestServer, user: { id: string }) {
  await server.runJobs();
  const keys: string[] = [];
  for await (const key of server.ctx.files.list())
    if (key.startsWith(`${user.id}/`)) keys.push(key);
  return keys.sort();
}
