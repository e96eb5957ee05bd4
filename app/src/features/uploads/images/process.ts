// Reads and resizes picked files on phones.

import {
  readSidecar,
  storedSizes,
  withAdobeProfile,
  type Beside,
  type ImageFormat,
  type PhotoFacts,
  type Sidecar,
  type Size,
} from '@travel-memory/core/exif';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import pLimit from 'p-limit';
import { nextTurn } from '../../../services/turns';
import { factsOf, fingerprintOf, notKept } from './inspect';
import { Refusal, type Content, type Encoding, type Resized } from './types';

/** One decoded photo at a time is all that a small phone has memory for. */
export const imageSlots = 1;

const oneAtATime = pLimit(1);

function readRange(file: File, start: number, end: number): Uint8Array {
  const handle = file.open();
  try {
    handle.offset = start;
    return handle.readBytes(Math.max(0, Math.min(end, file.size) - start));
  } finally {
    handle.close();
  }
}

/** This is the thread that draws, so the screen has a turn before each file. */
export const inspect = (original: Content, beside?: Beside): Promise<PhotoFacts> =>
  oneAtATime(async () => {
    await nextTurn();
    const file = new File(original as string);
    const read = async (start: number, end: number) => readRange(file, start, end);
    return factsOf((start, end) => read(start, end).catch(notKept), file.size, beside);
  });

export const fingerprint = (original: Content, format: ImageFormat): Promise<string> =>
  oneAtATime(async () =>
    fingerprintOf(await new File(original as string).bytes().catch(notKept), format, (bytes) =>
      digest(CryptoDigestAlgorithm.SHA256, bytes),
    ),
  );

export const inspectSidecar = async (content: Content): Promise<Sidecar | null> =>
  readSidecar(await new File(content as string).bytes());

export async function resize(original: Content, encoding: Encoding): Promise<Resized> {
  const { format, needsAdobeProfile } = encoding;
  const profiled = needsAdobeProfile ? new File(Paths.cache, `${randomUUID()}.jpg`) : null;
  // The manipulator cannot paint a background, and Android's JPEG turns transparency black.
  // WebP keeps it, and the server flattens it onto white.
  const opaque = format === 'jpeg' || format === 'heic';
  const options = { format: opaque ? SaveFormat.JPEG : SaveFormat.WEBP, compress: 0.85 };
  const bitmaps: { release(): void }[] = [];

  async function render(source: string | ImageRef, size?: Size) {
    const context = ImageManipulator.manipulate(source);
    bitmaps.push(context);
    const image = await (size ? context.resize(size) : context).renderAsync();
    bitmaps.push(image);
    return image;
  }

  try {
    profiled?.write(withAdobeProfile(await new File(original as string).bytes()));
    const upright = await render(profiled?.uri ?? (original as string));
    const sizes = storedSizes(upright);
    const image = await render(upright, sizes.image);
    // Android scales in one step, which from the original would leave a thumbnail grainy.
    const thumb = await render(image, sizes.thumb);
    return {
      ...sizes.image,
      image: (await image.saveAsync(options)).uri,
      thumb: (await thumb.saveAsync(options)).uri,
    };
  } catch {
    throw new Refusal('damaged');
  } finally {
    // The garbage collector does not see how large these are.
    for (const bitmap of bitmaps) bitmap.release();
    if (profiled?.exists) profiled.delete();
  }
}

/** As a part of a multipart request. The server judges the type by content. */
export function appendImage(form: FormData, name: string, content: Content): void {
  form.append(name, { uri: content, name, type: 'application/octet-stream' } as unknown as Blob);
}
