// The errors that someone is meant to read: a caller of the API, or the operator.

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

/** Hidden and missing give the same answer. */
export const notFound = () => new HttpError(404, 'not_found', 'This is not available.');

/** For something that the caller can see and may not change. */
export const forbidden = (message = 'You may not change this.') =>
  new HttpError(403, 'forbidden', message);

export const sessionEnded = () =>
  new HttpError(401, 'unauthenticated', 'Your session has ended. Sign in again.');

export const invalidField = (field: string, message: string) =>
  new HttpError(400, 'invalid', message, { [field]: message });

export class TooManyRequests extends HttpError {
  constructor(readonly retryAfterSeconds: number) {
    const minutes = Math.ceil(retryAfterSeconds / 60);
    super(429, 'rate_limited', `Too many requests. Try again in ${minutes} min.`);
  }
}

export function found<Row>(row: Row | null | undefined): Row {
  if (row === undefined || row === null) throw notFound();
  return row;
}

/** Printed as one line, with no stack: the operator can fix it. */
export class OperatorError extends Error {}

export const errorCode = (error: unknown): string =>
  error instanceof Error && 'code' in error ? String(error.code) : '';

export const errorText = (error: unknown): string =>
  (error instanceof Error && error.message) || errorCode(error) || String(error);

export function exitOnOperatorError(error: unknown): never {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exit(1);
}
