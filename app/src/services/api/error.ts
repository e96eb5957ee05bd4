// The one kind of failure that a call to the server gives.

import { errorSchema } from '@travel-memory/core';
import { isAxiosError, isCancel } from 'axios';
import { t } from '../../i18n';

/** Without our error body, these come from a proxy that speaks for a silent server. */
const PROXY_STATUSES = [502, 503, 504];

export class ApiError extends Error {
  constructor(
    /** 0 when no answer came. */
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }

  get offline() {
    return this.status === 0;
  }

  /** Whether the same request might succeed later. */
  get temporary() {
    return this.offline || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

export const hasStatus = (error: unknown, status: number) =>
  error instanceof ApiError && error.status === status;

export const messageOf = (error: unknown) =>
  error instanceof ApiError ? error.message : t('common.errors.unknown');

/** A cancelled request is not a failure of the server, and passes through as it is. */
export function toApiError(error: unknown): unknown {
  if (isCancel(error) || !isAxiosError(error)) return error;
  const { response } = error;
  const body = errorSchema.safeParse(response?.data).data?.error;
  if (!response?.status || (!body && PROXY_STATUSES.includes(response.status)))
    return new ApiError(0, 'offline', t('common.errors.unreachable'));
  return body
    ? new ApiError(response.status, body.code, body.message, body.fields)
    : new ApiError(response.status, 'unknown', t('common.errors.unknown'));
}
