// What the server has made of picked files.

import { createHash } from 'node:crypto';
import sharp from 'sharp';
import type { TestServer, TestUser } from '../../server/test/support';

export const sha256Of = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');

/** The photos at `path`, in timeline order, by the SHA-256 of their originals. */
export async function photosByHash(server: TestServer, user: TestUser, path: string) {
  const rows = await server.ctx.db.selectFrom('photos').select(['id', 'sha256']).execute();
  const photos = await user.all(path);
  return new Map(photos.map((photo) => [rows.find(({ id }) => id === photo.id)?.sha256, photo]));
}

/** The colour in the middle of each quarter of a stored picture, in reading order. */
export async function quadrantsOf(user: TestUser, photoId: string): Promise<number[][]> {
  const image = sharp(await user.get(`/photos/${photoId}/image`));
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return [1, 3].flatMap((row) =>
    [1, 3].map((column) => {
      const at = 3 * (((row * info.height) >> 2) * info.width + ((column * info.width) >> 2));
      return [...data.subarray(at, at + 3)];
    }),
  );
}

/** The largest difference in any channel. */
export const colorGap = (a: number[], b: number[]) =>
  Math.max(...a.map((value, at) => Math.abs(value - (b[at] ?? NaN))));
