// Small factories that make things through the API.

import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { Client } from './client';

type Member = Client & { id: string };

export const plainJpeg = (width = 64, height = 48, background = '#3b82a8') =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

let smallJpeg: Promise<Buffer> | undefined;

export async function uploadForm(meta: object = {}, image?: Uint8Array, thumb = image) {
  smallJpeg ??= plainJpeg();
  const form = new FormData();
  form.append('meta', JSON.stringify({ clientId: randomUUID(), ...meta }));
  form.append('image', new Blob([image ?? (await smallJpeg)], { type: 'image/jpeg' }), 'image.jpg');
  form.append('thumb', new Blob([thumb ?? (await smallJpeg)], { type: 'image/jpeg' }), 'thumb.jpg');
  return form;
}

export const uploadPhoto = async (
  user: Client,
  albumId: string,
  meta?: object,
  image?: Uint8Array,
) => user.post(`/albums/${albumId}/photos`, await uploadForm(meta, image));

/** A trail with one sub-trail and one album. */
export async function createLayers(owner: Client, fields: object = {}) {
  const trail = await owner.post('/trails', { title: 'Coast week', ...fields });
  const subTrail = await owner.post(`/trails/${trail.id}/sub-trails`, { title: 'Day 1' });
  const album = await owner.post(`/sub-trails/${subTrail.id}/albums`, { title: 'Beach' });
  return { trail, subTrail, album };
}

export async function befriend(a: Member, b: Member) {
  await a.put(`/users/${b.id}/follow`);
  await b.put(`/users/${a.id}/follow`);
}

export async function addCoEditor(owner: Member, editor: Member, albumId: string) {
  await owner.put(`/users/${editor.id}/follow`);
  const invite = await owner.post(`/albums/${albumId}/invites`, { toId: editor.id });
  await editor.post(`/invites/${invite.id}/accept`);
}

export async function addTrailEditor(owner: Member, editor: Member, trailId: string) {
  await owner.put(`/users/${editor.id}/follow`);
  const { invites } = await owner.post(`/trails/${trailId}/invites`, { toIds: [editor.id] });
  await editor.post(`/invites/${invites[0].id}/accept`);
}
