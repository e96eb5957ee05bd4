// Routes about the server itself.

import { systemApi } from '@travel-memory/core';
import { sql } from 'kysely';
import { allow } from '../../foundation/access';
import type { Feature } from '../../foundation/http';

export const system: Feature = (route, { db, settings }) => {
  route(systemApi.health, allow.anyone, async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' as const };
  });

  route(systemApi.openApi, allow.anyone, ({ request }) => ({ ...request.server.swagger() }));

  route(systemApi.clientConfig, allow.anyone, () => ({ sentryDsn: settings.sentryDsn ?? null }));
};
