// Well-known spots from ../shared/cases, which is no part of the repository.

import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { serverForFile } from './support/suite';

const file = new URL('../../../shared/cases/spots.json', import.meta.url);

if (!existsSync(file))
  test.skip('../shared/cases is not beside the checkout, so its spots are not tried');
else
  describe('the spots of ../shared/cases', async () => {
    const server = await serverForFile();
    const user = await server.signUp();

    test.each(JSON.parse(readFileSync(file, 'utf8')) as Record<string, never>[])(
      '$spot',
      async ({ lat, lng, accept, country, zone }) => {
        const { place } = await user.post('/places/near', { lat, lng });
        expect(accept).toContain(place.name);
        expect(place.country).toBe(country);
        expect(server.ctx.places.zoneAt({ lat, lng })).toEqual({ zone, onLand: true });
      },
    );
  });
