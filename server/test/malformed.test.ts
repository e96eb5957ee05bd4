// Sends every route requests that are made from its OpenAPI schema and then spoiled.

import { expect, test } from 'vitest';
import { spoilersFor } from './support/spoiled';
import { serverForFile } from './support/suite';

const REQUESTS = 10_000;
const server = await serverForFile();

test(
  `${REQUESTS} malformed requests give no 5xx, and every refusal has the one shape`,
  { timeout: 300_000 },
  async () => {
    const routes = await spoilersFor(server);
    const faults = [];
    let accepted = 0;
    for (const prepare of routes) {
      const send = await prepare();
      for (let left = REQUESTS / routes.length; left > 0; left--) {
        const { request, status, body } = await send();
        if (status < 300) accepted++;
        else if (status >= 500 || typeof body.error?.message !== 'string')
          faults.push(`${status} ${request}`);
      }
    }
    expect(faults.slice(0, 10)).toEqual([]);
    // Many get past validation, or the handlers would not have been tried.
    expect(accepted).toBeGreaterThan(REQUESTS / 5);
  },
);
