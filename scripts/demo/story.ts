// Names a sample trail's stops and writes its notes.

import { randomUUID } from 'node:crypto';
import { correctionsApi, notesApi } from '@travel-memory/core';
import type { Cast } from './social';
import type { SamplePhoto, SampleTrail } from './trails/sample';
import { stories } from './trails/stories';

export type PostedPhoto = SamplePhoto & { id: string; albumId: string };

export async function tellStory(
  cast: Cast,
  sample: SampleTrail,
  id: string,
  photos: PostedPhoto[],
) {
  for (const { when, stop, title, text, by = sample.owner } of stories[sample.title] ?? []) {
    const there = photos.filter((photo) => photo.when === when);
    const last = there.at(-1);
    if (!last) throw new Error(`"${sample.title}" has no stop at ${when}`);
    if (stop)
      await cast[sample.owner].call(correctionsApi.correctPhotos, {
        params: { id },
        body: {
          photoIds: there.map((photo) => photo.id),
          correction: { action: 'nameStop', name: stop },
        },
      });
    if (text)
      await cast[by].call(notesApi.createNote, {
        params: { id: last.albumId },
        body: { clientId: randomUUID(), title, text, localTime: last.meta.localTime },
      });
  }
}
