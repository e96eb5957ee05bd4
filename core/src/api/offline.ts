// Keeping what a device has saved in step with what its user may still see.

import * as z from 'zod';
import { endpoint } from './endpoint';
import { idField } from './fields';

export const TRAILS_PER_CHECK = 500;

export const offlineApi = {
  hiddenTrails: endpoint({
    method: 'POST',
    path: '/trails/hidden',
    summary: 'Which of these trails you cannot see, whether hidden or missing',
    body: z.object({ ids: z.array(idField).max(TRAILS_PER_CHECK) }),
    response: z.object({ ids: z.array(z.string()) }),
  }),
};
