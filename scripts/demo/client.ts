// Calls the API as one sample account.

import { pathOf, type Endpoint, type RequestOf, type ResponseOf } from '@travel-memory/core';

export type Caller = ReturnType<typeof callerAt>;

export function callerAt(baseUrl: string, accessToken?: string) {
  return async <E extends Endpoint>(endpoint: E, request: RequestOf<E>): Promise<ResponseOf<E>> => {
    const { params, body } = request as { params?: Record<string, string>; body?: unknown };
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + pathOf(endpoint, params), {
      method: endpoint.method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${endpoint.summary}: ${response.status} ${text}`);
    return JSON.parse(text || 'null');
  };
}
