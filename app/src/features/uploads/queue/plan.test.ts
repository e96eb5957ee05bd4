import { toCopy, toResize, toSend } from './plan';

const STAGES = {
  unread: { state: 'reading', copy: 'original' },
  unsized: { state: 'queued', copy: 'original' },
  sendable: { state: 'queued', copy: 'resized' },
};

const item = (id, stage, second = 0, albumId = 'beach') => ({
  id,
  ...STAGES[stage],
  destination: { albumId },
  meta: stage === 'unread' ? {} : { localTime: `2026-05-05T08:10:0${second}` },
});

const sent = (items, failedIds = []) =>
  toSend(items, (id) => failedIds.includes(id)).map(({ id }) => id);

test('photos of one second go one after the other, and others side by side', () => {
  const later = [item('b', 'sendable'), item('c', 'sendable', 1)];
  expect(sent([item('a', 'sendable'), ...later])).toEqual(['a', 'c']);
  expect(sent([item('a', 'unsized'), ...later])).toEqual(['c']);
});

test('nothing overtakes an unread photo of its album, unless reading that has failed', () => {
  const items = [
    item('a', 'sendable', 1),
    item('b', 'unread'),
    item('c', 'sendable'),
    item('d', 'sendable', 0, 'cliffs'),
  ];
  expect(sent(items)).toEqual(['a', 'd']);
  expect(sent(items, ['b'])).toEqual(['a', 'c', 'd']);
});

const asCover = (queued) => ({ ...queued, meta: { ...queued.meta, coverOf: ['trail'] } });

test('a cover is sent first, unless that would break up its burst', () => {
  const [a, b, c] = [item('a', 'sendable'), item('b', 'sendable'), item('c', 'sendable', 1)];
  expect(sent([a, b, asCover(c)])).toEqual(['c', 'a']);
  expect(sent([a, asCover(b), c])).toEqual(['a', 'c']);
});

test('covers and what is on screen are resized first, and photos with no album last', () => {
  const [a, b, c] = ['a', 'b', 'c'].map((id) => item(id, 'unsized'));
  const held = { ...item('held', 'unsized'), destination: { draftId: 'new' } };
  const order = toResize([held, a, b, asCover(c), item('d', 'unread')], (id) => id === 'b');
  expect(order.map(({ id }) => id)).toEqual(['b', 'c', 'a', 'held']);
});

test('a photo that waits for its image holds up none of its burst', () => {
  expect(sent([{ ...item('a', 'sendable'), photoId: 'a' }, item('b', 'sendable')])).toEqual(['b']);
});

test('picked files are copied from the end, until the originals would fill the device', () => {
  const picked = Array.from({ length: 20 }, (_, id) => ({ id, copy: 'none' }));
  expect(toCopy(picked, picked)).toEqual(picked.slice(12));
  expect(toCopy([{ copy: 'original', bytes: 5 * 2 ** 30 }], picked)).toEqual([]);
});
