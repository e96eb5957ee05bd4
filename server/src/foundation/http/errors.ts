// Turns whatever was thrown into the API's one error shape.

import type { ErrorBody } from '@travel-memory/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { errorCode, HttpError, TooManyRequests } from '../errors';

const DISK_FULL = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;
/** Network failures, and PostgreSQL's classes for a lost connection and a restart. */
const DATABASE_AWAY = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|SQLITE_BUSY|08...|57P0.|53300)$/;
const CONNECTION_LOST =
  /connection terminated|connection error|not queryable|timeout exceeded when trying to connect/i;
/** A row that this one points to was deleted while the request ran. */
const PARENT_GONE = /^(23503|SQLITE_CONSTRAINT_FOREIGNKEY)$/;

export function invalidInput(issues: { path: PropertyKey[]; message?: string }[]): HttpError {
  const named = issues
    .slice(0, 20)
    .map(({ path, message = 'Not valid' }) => [path.join('.') || 'body', message] as const);
  const summary = named.slice(0, 3).map(([field, message]) => `${field}: ${message}`);
  return new HttpError(400, 'invalid', summary.join('; '), Object.fromEntries(named.reverse()));
}

export function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  if (error.validation)
    return invalidInput(
      error.validation.map(({ instancePath, message }) => ({
        path: instancePath.split('/').slice(1),
        message,
      })),
    );
  const status = error.statusCode ?? 500;
  if (status === 413) return new HttpError(413, 'too_large', 'This request is too large.');
  if (status < 500) return new HttpError(status, 'bad_request', error.message);
  const code = errorCode(error);
  if (PARENT_GONE.test(code))
    return new HttpError(409, 'conflict', 'Something changed meanwhile. Try again.');
  if (DISK_FULL.test(code))
    return new HttpError(507, 'disk_full', 'The server is out of space. Try again later.');
  if (DATABASE_AWAY.test(code) || CONNECTION_LOST.test(error.message))
    return new HttpError(
      503,
      'unavailable',
      'The server cannot reach its database. Try again shortly.',
    );
  return new HttpError(500, 'internal', 'Something went wrong on the server.');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message, fields } = toHttpError(error);
  if (status >= 500) request.log.error({ err: error.cause ?? error, req: request }, message);
  if (error instanceof TooManyRequests) reply.header('retry-after', error.retryAfterSeconds);
  const body: ErrorBody = { error: { code, message, fields } };
  return reply.code(status).header('cache-control', 'no-store').type('application/json').send(body);
}
