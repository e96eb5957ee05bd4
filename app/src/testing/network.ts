// Carries the app's requests to the real server over Node's network, and injects faults on request.

import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import type { Endpoint } from '@travel-memory/core';
import axios, { AxiosError, CanceledError } from 'axios';
import { readFile } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';

const node = globalThis.node;

let offline = false;
let faults: { endpoint: Endpoint; fault: number | 'drop' }[] = [];
const underWay = new Set<Promise<unknown>>();

/** What the app has asked for in this test, like `GET /api/feed`. */
export const requests: string[] = [];

export function setOffline(value: boolean) {
  offline = value;
  act(() => onlineManager.setOnline(!value));
}

/** The next request to this endpoint gets this status, or no answer. */
export const failNext = (endpoint: Endpoint, fault: number | 'drop') =>
  faults.push({ endpoint, fault });

export async function resetNetwork() {
  offline = false;
  faults = [];
  await Promise.allSettled(underWay);
  // This wakes the app's search for its server, which must end before the server does.
  onlineManager.setOnline(true);
  await setImmediate();
  await Promise.allSettled(underWay);
  requests.length = 0;
}

/** Reads `{ uri }` parts as a phone does: from a `file:` or a `data:` address. */
async function toNodeForm(form) {
  const result = new node.FormData();
  for (const { fieldName, string, uri, name, type } of form.getParts()) {
    if (!uri) result.append(fieldName, string);
    else {
      const bytes = uri.startsWith('data:')
        ? Buffer.from(uri.split(',')[1], 'base64')
        : await readFile(decodeURI(uri.replace('file://', '')));
      result.append(fieldName, new node.Blob([bytes], { type }), name);
    }
  }
  return result;
}

function takeFault(method: string, path: string) {
  const index = faults.findIndex(
    ({ endpoint }) =>
      endpoint.method === method &&
      new RegExp(`^/api${endpoint.path.replace(/:\w+/g, '[^/]+')}$`).test(path),
  );
  return index < 0 ? undefined : faults.splice(index, 1)[0].fault;
}

async function carry(config) {
  const url = axios.getUri(config);
  const method = config.method.toUpperCase();
  const { pathname } = new URL(url);
  const fault = offline ? 'drop' : takeFault(method, pathname);
  requests.push(`${method} ${pathname}`);
  if (fault === 'drop') throw new AxiosError('Network Error', 'ERR_NETWORK', config);

  const multipart = config.data instanceof FormData;
  if (multipart) config.headers.delete('Content-Type');
  const answer = fault
    ? node.Response.json(
        { error: { code: 'injected', message: `Failed with ${fault}` } },
        { status: fault },
      )
    : await node.fetch(url, {
        method,
        headers: config.headers.toJSON(),
        body: multipart ? await toNodeForm(config.data) : config.data,
      });
  const response = { status: answer.status, data: await answer.text(), headers: {}, config };
  if (config.signal?.aborted) throw new CanceledError();
  if (!answer.ok) throw new AxiosError('Refused', undefined, config, undefined, response);
  config.onUploadProgress?.({ progress: 1 });
  return response;
}

axios.defaults.adapter = (config) => {
  const request = carry(config);
  underWay.add(request);
  return request.finally(() => underWay.delete(request));
};
