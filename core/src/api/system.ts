// Routes about the server itself.

import * as z from 'zod';
import { endpoint } from './endpoint';

export const systemApi = {
  health: endpoint({
    method: 'GET',
    path: '/health',
    summary: 'Whether the server and its database answer',
    response: z.object({ status: z.literal('ok') }),
  }),
  openApi: endpoint({
    method: 'GET',
    path: '/openapi.json',
    summary: 'This description of the API',
    response: z.looseObject({}),
  }),
};
