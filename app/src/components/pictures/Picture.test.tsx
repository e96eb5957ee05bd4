import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MINUTE } from '@travel-memory/core';
import { useSession } from '../../services/api';
import { addPhoto, makeTrail, renderScreen, signIn } from '../../testing';
import { Picture } from './Picture';
import { photoPath } from '../../data/pictures';

afterEach(() => jest.restoreAllMocks());

test('a picture that fails with an old token is asked for again with a new one', async () => {
  const mara = await signIn();
  const { id } = await addPhoto(mara, (await makeTrail(mara)).album.id);
  const now = Date.now.bind(Date);
  jest.spyOn(Date, 'now').mockImplementation(() => now() + 20 * MINUTE);
  renderScreen(() => <Picture path={photoPath(id, 'thumb')} label="Beach" />);
  const picture = () => screen.getByLabelText('Beach');
  const first = picture().props.source;

  fireEvent(picture(), 'error', { error: '401' });
  await waitFor(() => expect(picture().props.source).not.toBe(first));

  expect(useSession.getState().refreshToken).not.toBe(mara.session.refreshToken);
  const { uri, headers } = picture().props.source;
  expect(headers).toEqual({ Authorization: `Bearer ${useSession.getState().accessToken}` });
  expect((await globalThis.node.fetch(uri, { headers })).status).toBe(200);
});
