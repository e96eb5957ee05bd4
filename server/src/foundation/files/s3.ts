// Files in an S3-compatible store, for several machines.

import { createHash } from 'node:crypto';
import {
  DeleteObjectsCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { SECOND } from '@travel-memory/core';
import { chunksOf } from '../db';
import { HttpError } from '../errors';
import type { Settings } from '../settings';
import type { FileStore } from './store';

/** Few enough that a slow store deletes them before it is taken to be away. */
const KEYS_PER_DELETE = 100;

function unreachable(cause: unknown): never {
  const message = 'The photo store cannot be reached. Try again shortly.';
  throw Object.assign(new HttpError(503, 'store_unavailable', message), { cause });
}

export function s3Store(settings: NonNullable<Settings['s3']>): FileStore {
  const { bucket: Bucket, endpoint, region, accessKeyId, secretAccessKey } = settings;
  const client = new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: true,
    // The automatic mode would ask the cloud's metadata address where it runs.
    defaultsMode: 'standard',
    // A store that is silent twice for this long is away, and the request gets its 503.
    requestHandler: { connectionTimeout: 5 * SECOND, socketTimeout: 5 * SECOND },
    maxAttempts: 2,
    requestChecksumCalculation: 'WHEN_REQUIRED',
  });
  // Every store knows Content-MD5, and some need it. Not all know the SDK's own checksums.
  client.middlewareStack.add(
    (next) => (args) => {
      const { headers, body } = args.request as { headers: Record<string, string>; body?: Buffer };
      for (const name of Object.keys(headers))
        if (/^x-amz-(sdk-)?checksum-/.test(name)) delete headers[name];
      if (body) headers['content-md5'] = createHash('md5').update(body).digest('base64');
      return next(args);
    },
    { step: 'build', priority: 'low' },
  );

  async function* pagesOf(Prefix?: string) {
    try {
      for await (const page of paginateListObjectsV2({ client }, { Bucket, Prefix }))
        yield (page.Contents ?? []).flatMap((object) => object.Key ?? []);
    } catch (error) {
      unreachable(error);
    }
  }

  async function remove(keys: string[]) {
    for (const chunk of chunksOf(keys, KEYS_PER_DELETE)) {
      const Delete = { Objects: chunk.map((Key) => ({ Key })), Quiet: true };
      const { Errors } = await client
        .send(new DeleteObjectsCommand({ Bucket, Delete }))
        .catch(unreachable);
      if (Errors?.length) unreachable(new Error(Errors[0]?.Message));
    }
  }

  return {
    async put(Key, Body) {
      await client.send(new PutObjectCommand({ Bucket, Key, Body })).catch(unreachable);
    },
    async get(Key) {
      try {
        const { Body } = await client.send(new GetObjectCommand({ Bucket, Key }));
        return Body && Buffer.from(await Body.transformToByteArray());
      } catch (error) {
        return error instanceof NoSuchKey ? undefined : unreachable(error);
      }
    },
    remove,
    async *list() {
      for await (const keys of pagesOf()) yield* keys;
    },
    async removeUser(userId) {
      for await (const keys of pagesOf(`${userId}/`)) await remove(keys);
    },
    close: () => client.destroy(),
  };
}
