// Serves a layer's journey. An answer is packed and compressed once, and lives as long as the
// journey that it was cut from.

import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import {
  journeysApi,
  packJourney,
  type JourneyPhoto,
  type PackedJourney,
} from '@travel-memory/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { allow } from '../../foundation/access';
import type { Feature } from '../../foundation/http';
import { blockedAmong } from './blocked';
import { loadJourney } from './cache';
import type { JourneyTrail } from './read';

type Asking = {
  userId: string;
  subject: { trail: JourneyTrail };
  request: FastifyRequest;
  reply: FastifyReply;
};

type Answers = { guestIds: string[]; bodies: LRUCache<string, Promise<Buffer>> };

const BODIES_PER_TRAIL = 8;
/** Ids and colours are random, so harder work saves little. */
const GZIP = { level: 1, chunkSize: 256 * 1024 };

const answersByJourney = new WeakMap<JourneyPhoto[], Answers>();

function answersFor(photos: JourneyPhoto[], { ownerId }: JourneyTrail): Answers {
  const answers = answersByJourney.get(photos) ?? {
    guestIds: [...new Set(photos.map((photo) => photo.uploaderId))].filter((id) => id !== ownerId),
    bodies: new LRUCache({ max: BODIES_PER_TRAIL }),
  };
  answersByJourney.set(photos, answers);
  return answers;
}

export const journeys: Feature = (route, ctx) => {
  async function answer({ userId, subject, request, reply }: Asking, albumIds?: string[]) {
    const photos = await loadJourney(ctx, subject.trail);
    const { guestIds, bodies } = answersFor(photos, subject.trail);
    const blocked = await blockedAmong(ctx.db, userId, guestIds);

    const key = JSON.stringify([albumIds, blocked]);
    let body = bodies.get(key);
    if (!body) {
      const albums = albumIds && new Set(albumIds);
      const shown = photos.filter(
        (photo) => (!albums || albums.has(photo.albumId)) && !blocked.includes(photo.uploaderId),
      );
      body = promisify(gzip)(JSON.stringify(packJourney(shown)), GZIP);
      bodies.set(key, body);
    }

    const compressed = /\bgzip\b/.test(request.headers['accept-encoding'] ?? '');
    reply.type('application/json').header('vary', 'accept-encoding');
    if (compressed) reply.header('content-encoding', 'gzip');
    // Fastify sends bytes as they are, without checking 10,000 photos against the schema again.
    const bytes = compressed ? await body : await promisify(gunzip)(await body);
    return bytes as unknown as PackedJourney;
  }

  route(journeysApi.getTrailJourney, allow.viewTrail, (call) => answer(call));

  route(journeysApi.getSubTrailJourney, allow.viewSubTrail, async (call) => {
    const albums = await ctx.db
      .selectFrom('albums')
      .select('id')
      .where('subTrailId', '=', call.subject.subTrail.id)
      .orderBy('id')
      .execute();
    return answer(
      call,
      albums.map(({ id }) => id),
    );
  });

  route(journeysApi.getAlbumJourney, allow.viewAlbum, (call) =>
    answer(call, [call.subject.album.id]),
  );
};
