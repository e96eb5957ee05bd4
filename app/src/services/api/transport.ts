// One HTTP request to an endpoint, with no knowledge of the session.

import {
  COOKIE_SESSION_HEADER,
  IDEMPOTENCY_HEADER,
  MINUTE,
  pathOf,
  SECOND,
  type Endpoint,
  type ResponseOf,
} from '@travel-memory/core';
import axios from 'axios';
import { leaveBreadcrumb } from '../crashes/report';
import { serverUrl } from './address';
import { probeServer } from './connection';
import { usesCookies } from './credentials';
import { hasStatus, toApiError } from './error';

export type Parts = { params?: Record<string, string>; query?: object; body?: unknown };

export type CallOptions = {
  signal?: AbortSignal;
  /** The share of the body that has been sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
};

export type SendOptions = CallOptions & { accessToken?: string; key?: string };

/** An endpoint that `produces` something other than JSON answers with its text. */
export type Answer<E extends Endpoint> = E extends { produces: string } ? string : ResponseOf<E>;

export async function send<E extends Endpoint>(
  endpoint: E,
  { params, query, body }: Parts,
  { signal, onProgress, accessToken, key }: SendOptions = {},
): Promise<Answer<E>> {
  leaveBreadcrumb('http', `${endpoint.method} ${endpoint.path}`);
  try {
    const response = await axios.request<Answer<E>>({
      method: endpoint.method,
      url: serverUrl + pathOf(endpoint, params),
      params: query,
      data: body,
      headers: {
        Authorization: accessToken && `Bearer ${accessToken}`,
        [COOKIE_SESSION_HEADER]: usesCookies ? '1' : undefined,
        [IDEMPOTENCY_HEADER]: key,
        // Left to itself, axios labels an empty body or a phone's FormData as a URL-encoded form.
        'Content-Type': endpoint.multipart
          ? 'multipart/form-data'
          : body !== undefined && 'application/json',
      },
      responseType: endpoint.produces ? 'text' : 'json',
      timeout: endpoint.multipart ? 5 * MINUTE : 30 * SECOND,
      signal,
      onUploadProgress: onProgress && ((event) => onProgress(event.progress ?? 0)),
    });
    return (response.status === 204 ? undefined : response.data) as Answer<E>;
  } catch (cause) {
    const error = toApiError(cause);
    if (hasStatus(error, 0)) void probeServer();
    throw error;
  }
}
