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
  clientConfig: endpoint({
    method: 'GET',
    path: '/client-config',
    summary: 'The settings that the browser app takes from its server',
    response: z.object({ sentryDsn: z.string().nullable() }),
  }),
  openApi: endpoint({
    method: 'GET',
    path: '/openapi.json',
    summary: 'This description of the API',
    response: z.looseObject({}),
  }),
};
