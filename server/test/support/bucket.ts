// A stand-in for the stricter kind of S3 store, which deletes nothing without a right Content-MD5.

import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export async function strictBucket() {
  const objects = new Map<string, Buffer>();
  const bucket = { objects, room: Infinity };

  const server = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '', 'http://store');
    const key = decodeURIComponent(pathname.replace(/^\/photos\/?/, ''));
    const body = await buffer(request);
    const refuse = (status: number, code: string) =>
      response
        .writeHead(status)
        .end(`<Error><Code>${code}</Code><Message>${code}</Message></Error>`);

    if (request.method === 'PUT') {
      if (objects.size >= bucket.room) return refuse(403, 'QuotaExceeded');
      objects.set(key, body);
      return response.end();
    }
    if (searchParams.has('delete')) {
      if (request.headers['content-md5'] !== createHash('md5').update(body).digest('base64'))
        return refuse(400, 'MissingContentMD5');
      for (const [, each = ''] of String(body).matchAll(/<Key>(.*?)<\/Key>/g)) objects.delete(each);
      return response.end('<DeleteResult/>');
    }
    if (key) return objects.has(key) ? response.end(objects.get(key)) : refuse(404, 'NoSuchKey');
    const listed = [...objects.keys()]
      .filter((each) => each.startsWith(searchParams.get('prefix') ?? ''))
      .map((each) => `<Contents><Key>${each}</Key></Contents>`);
    return response.end(`<ListBucketResult>${listed.join('')}</ListBucketResult>`);
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close().closeAllConnections());
  await once(server, 'listening');

  const env = {
    S3_ENDPOINT: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    S3_BUCKET: 'photos',
    S3_ACCESS_KEY_ID: 'test',
    S3_SECRET_ACCESS_KEY: 'test-secret',
  };
  return Object.assign(bucket, { env });
}
