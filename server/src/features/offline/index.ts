// Tells a device which of the trails that it has saved it must forget.

import { offlineApi } from '@travel-memory/core';
import { allow, canSeeTrail } from '../../foundation/access';
import type { Feature } from '../../foundation/http';

export const offline: Feature = (route, { db }) => {
  route(offlineApi.hiddenTrails, allow.member, async ({ viewer, body: { ids } }) => {
    if (ids.length === 0) return { ids };
    const rows = await db
      .selectFrom('trails')
      .select('id')
      .where('id', 'in', ids)
      .where(canSeeTrail(viewer))
      .execute();
    const visible = new Set(rows.map(({ id }) => id));
    return { ids: ids.filter((id) => !visible.has(id)) };
  });
};
