import { expect, test } from 'vitest';
import { serverForFile } from './support/suite';

const server = await serverForFile();

test('hidden and missing trails are named alike, and visible ones are not', async () => {
  const [owner, reader] = [await server.signUp(), await server.signUp()];
  const open = await owner.post('/trails', { title: 'Open', visibility: 'public' });
  const closed = await owner.post('/trails', { title: 'Closed' });
  const ids = [open.id, closed.id, 'AAAAAAAAAAAA'];
  expect(await reader.post('/trails/hidden', { ids })).toEqual({ ids: ids.slice(1) });
  expect(await owner.post('/trails/hidden', { ids })).toEqual({ ids: ids.slice(2) });
  expect(await reader.post('/trails/hidden', { ids: [] })).toEqual({ ids: [] });
});
