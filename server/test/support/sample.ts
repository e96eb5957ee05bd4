// A little of everything that a server stores, and the paths that read it all back.

import { addCoEditor, befriend, createLayers, plainJpeg, uploadPhoto } from './factories';
import type { TestServer } from './server';

async function pictureForm() {
  const form = new FormData();
  form.append('image', new Blob([await plainJpeg(80, 80, '#c08331')]), 'picture.jpg');
  return form;
}

export async function fillSample(server: TestServer) {
  const [owner, friend, blocked] = [
    await server.signUp('Mara'),
    await server.signUp('Kénji'),
    await server.signUp('Tom'),
  ];
  await befriend(owner, friend);
  await owner.put(`/users/${blocked.id}/block`);
  await owner.put('/me/avatar', await pictureForm());

  const { trail, subTrail, album } = await createLayers(owner, {
    description: 'Seven days 🌊',
    visibility: 'custom',
    allowedUserIds: [friend.id],
  });
  await addCoEditor(owner, friend, album.id);
  const phone = await uploadPhoto(owner, album.id, {
    localTime: '2026-05-05T08:10:00.250',
    offsetMinutes: 120,
    lat: 44.13512,
    lng: 9.68401,
    camera: 'Phone',
  });
  const camera = await uploadPhoto(owner, album.id, {
    localTime: '2026-05-05T07:10:00',
    camera: 'Compact',
  });
  await owner.put(`/photos/${camera.id}/camera/match`, { referenceId: phone.id });
  await owner.patch(`/photos/${phone.id}`, { caption: 'Coffee at the harbour' });
  await uploadPhoto(friend, album.id, { localTime: '2026-05-06T19:00:00', lat: 44.1, lng: 9.73 });
  await owner.put(`/sub-trails/${subTrail.id}/cover`, await pictureForm());

  await friend.put(`/trails/${trail.id}/like`);
  await friend.post(`/trails/${trail.id}/comments`, { text: 'きれい' });
  const conversation = await friend.post('/conversations', { userId: owner.id });
  await friend.post(`/conversations/${conversation.id}/messages`, { text: 'hi' });
  await owner.post('/search/recent', { query: 'coast' });
  await owner.get(`/trails/${trail.id}/route-picture`);

  const inTrail = ['outline', 'photos', 'comments', 'co-editors'].map(
    (part) => `/trails/${trail.id}/${part}`,
  );
  const paths = [
    ...inTrail,
    '/me',
    '/me/blocked',
    `/users/${friend.id}`,
    '/notifications',
    '/search/recent',
    '/search/trails?q=vernaz',
    '/search/users?q=kenji',
    `/conversations/${conversation.id}/messages`,
    `/photos/${camera.id}/camera`,
    `/photos/${phone.id}/image`,
    `/photos/${phone.id}/thumb`,
  ];
  return { owner, paths };
}
