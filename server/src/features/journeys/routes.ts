// Serves a layer's journey.

import { pipeline, Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { journeysApi, type PackedJourney } from '@travel-memory/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { allow } from '../../foundation/access';
import type { Feature } from '../../foundation/http';
import { CHUNK_BYTES, createAnswers, type Answer } from './answers';
import { blockedAmong } from './blocked';
import { loadPieces } from './cache';
import type { JourneyTrail } from './read';

type Asking = {
  userId: string;
  subject: { trail: JourneyTrail };
  request: FastifyRequest;
  reply: FastifyReply;
};

/** Thousands of small writes would cost more than copying. */
function* batchesOf(chunks: Buffer[]) {
  for (let [from, to, length] = [0, 1, 0]; to <= chunks.length; to++) {
    length += chunks[to - 1]!.length;
    if (length < CHUNK_BYTES / 4 && to < chunks.length) continue;
    yield Buffer.concat(chunks.slice(from, to));
    [from, length] = [to, 0];
  }
}

/** A long or unpacked answer is made as the reader takes it, so that each reader costs little memory. */
function bodyOf({ chunks, length }: Answer, { request, reply }: Asking) {
  const stream = () => Readable.from(batchesOf(chunks), { objectMode: false });
  reply.type('application/json').header('vary', 'accept-encoding');
  if (/\bgzip\b/.test(request.headers['accept-encoding'] ?? '')) {
    reply.headers({ 'content-encoding': 'gzip', 'content-length': length });
    return chunks.length === 1 ? chunks[0] : stream();
  }
  // Brotli would take megabytes for each reader.
  request.headers['x-no-compression'] = 'true';
  return pipeline(stream(), createGunzip({ chunkSize: 64 * 1024 }), () => undefined);
}

export const journeys: Feature = (route, ctx) => {
  const answerFor = createAnswers();

  async function answer(asking: Asking, albumIds?: string[]) {
    const { trail } = asking.subject;
    const pieces = await loadPieces(ctx, trail);
    const guestIds = pieces
      .flatMap((piece) => piece.uploaderIds)
      .filter((id) => id !== trail.ownerId);
    const blockedIds = await blockedAmong(ctx.db, asking.userId, guestIds);
    const body = bodyOf(await answerFor(pieces, { albumIds, blockedIds }), asking);
    // Fastify sends bytes as they are, without checking 10,000 photos against the schema again.
    return body as unknown as PackedJourney;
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
