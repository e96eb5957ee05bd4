// Receives a multipart request. Its images wait on disk, so that memory does not grow with uploads.

import { open, rm, writeFile, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { limits } from '@travel-memory/core';
import type { FastifyRequest } from 'fastify';
import { errorCode, HttpError, invalidField } from '../../foundation/errors';
import { META_BYTES } from '../../foundation/http';
import { newId } from '../../foundation/ids';
import { refusal } from './refusals';

export type Part = { size: number; read: () => Promise<Buffer> };
export type Parts = { image: Part; thumb?: Part };
export type SentParts = Partial<Parts> & { meta?: unknown };

const LARGEST_REQUEST = 2 * limits.fileBytes + limits.bodyBytes;

/** The file loses its name at once, so that not even a crash leaves someone's original behind. */
async function namelessFile(): Promise<FileHandle> {
  const path = join(tmpdir(), `travel-memory-${newId()}`);
  const file = await open(path, 'wx+', 0o600);
  await rm(path);
  return file;
}

async function spool(stream: AsyncIterable<Buffer>, file: FileHandle): Promise<Part> {
  await writeFile(file, stream);
  const { size } = await file.stat();
  return { size, read: async () => (await file.read(Buffer.allocUnsafe(size), 0, size, 0)).buffer };
}

const metaTooLarge = () =>
  new HttpError(413, 'too_large', `meta is larger than ${META_BYTES / 1024} kB.`);

/** `meta` may come as a file part, which the parser would let grow as large as a photo. */
async function readMeta(stream: AsyncIterable<Buffer>): Promise<unknown> {
  const chunks = [];
  let size = 0;
  for await (const chunk of stream) {
    if ((size += chunk.length) > META_BYTES) throw metaTooLarge();
    chunks.push(chunk);
  }
  return JSON.parse(new TextDecoder().decode(Buffer.concat(chunks)));
}

async function readParts(request: FastifyRequest, files: FileHandle[]): Promise<SentParts> {
  const parts: SentParts = {};
  for await (const part of request.parts()) {
    const name = part.fieldname;
    if (part.type === 'field') {
      if (name === 'meta' && part.valueTruncated) throw metaTooLarge();
      if (name === 'meta')
        parts.meta = typeof part.value === 'string' ? JSON.parse(part.value) : part.value;
    } else if (name === 'meta') parts.meta = await readMeta(part.file);
    else if (name === 'image' || name === 'thumb') {
      const file = await namelessFile();
      files.push(file);
      parts[name] = await spool(part.file, file);
      if (part.file.truncated) throw refusal('too_large');
    } else part.file.resume();
  }
  return parts;
}

export function partOf(parts: SentParts, name: 'image' | 'thumb'): Part {
  const part = parts[name];
  if (!part) throw invalidField(name, `The request has no ${name}.`);
  return part;
}

/** The parser's own errors carry no status. Only a failed system call is this server's fault. */
function explain(error: unknown): never {
  if (error instanceof HttpError || (error instanceof Error && 'syscall' in error)) throw error;
  if (errorCode(error) === 'FST_REQ_FILE_TOO_LARGE') throw refusal('too_large');
  if (error instanceof SyntaxError) throw invalidField('meta', 'meta is not valid JSON.');
  throw new HttpError(400, 'bad_request', 'Send a complete multipart request with an image part.');
}

export async function withParts<Result>(
  request: FastifyRequest,
  use: (parts: SentParts) => Promise<Result>,
) {
  if (Number(request.headers['content-length']) > LARGEST_REQUEST) throw refusal('too_large');
  const files: FileHandle[] = [];
  try {
    return await use(await readParts(request, files).catch(explain));
  } finally {
    // A client that is still sending would never read the refusal.
    request.raw.unpipe().resume();
    await Promise.all(files.map((file) => file.close()));
  }
}
