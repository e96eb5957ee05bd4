import type { Notification } from '@travel-memory/core';
import { sentenceOf } from './words';

const [ken, jo, lu, ana] = ['Ken', 'Jo', 'Lu', 'Ana'].map((id) => ({ id, displayName: id }));
const beach = { albumTitle: 'Beach', albumCount: 1 };

test.each([
  [{ joined: [ken], added: [] }, 'Ken joined “Coast”'],
  [{ joined: [], added: [ken, jo], photoCount: 2 }, 'Ken and Jo added 2 photos to “Coast”'],
  [{ joined: [ken], added: [ken], photoCount: 1 }, 'Ken joined “Coast” and added 1 photo'],
  [
    { joined: [ken, jo, lu, ana], added: [ken], photoCount: 123 },
    'Ken, Jo and 2 others joined “Coast”. Ken added 123 photos',
  ],
  [{ type: 'photosDeleted' }, 'Ken deleted some of your photos from “Coast”'],
  [
    { type: 'photosDeleted', ...beach, photoCount: 1 },
    'Ken deleted 1 photo that you added to “Beach” in “Coast”',
  ],
  [
    { type: 'photosDeleted', ...beach, albumCount: 3, photoCount: 9, noteCount: 1 },
    'Ken deleted 9 photos and 1 note that you added to “Beach” and 2 other albums in “Coast”',
  ],
  [
    { type: 'trailDeleted', title: null, photoCount: 9 },
    'Ken deleted a trail, with 9 photos that you added',
  ],
  [
    { type: 'editorRemoved', ...beach, albumCount: 0 },
    'Ken removed you as a co-editor of “Beach” in “Coast”. Any photos that you added stay',
  ],
])('sentence %#', (fields, sentence) => {
  const notification = { type: 'contributed', actor: ken, title: 'Coast', ...fields };
  expect(sentenceOf(notification as Notification)).toBe(sentence);
});
