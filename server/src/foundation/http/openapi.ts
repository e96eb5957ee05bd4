// Describes the API from the same schemas that validate it.

import swagger from '@fastify/swagger';
import { keyField, type Endpoint } from '@travel-memory/core';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';

/** Keys, multipart bodies and raw answers are not validated as JSON, so they are described only here. */
function withRawParts(
  schema: FastifySchema,
  { keyed, multipart, produces }: Endpoint,
): FastifySchema {
  const binary = z.string().meta({ format: 'binary' });
  const parts = Object.fromEntries(multipart?.files.map((name) => [name, binary]) ?? []);
  return {
    ...schema,
    ...(keyed && { headers: z.object({ 'Idempotency-Key': keyField.optional() }) }),
    ...(multipart && {
      consumes: ['multipart/form-data'],
      body: z.object({ ...(multipart.meta && { meta: multipart.meta }), ...parts }),
    }),
    ...(produces && {
      response: {
        ...(schema.response as object),
        200: { content: { [produces]: { schema: binary } } },
      },
    }),
  };
}

export async function describeApi(app: FastifyInstance) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Travel Memory', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) => {
      const endpoint = input.route.config?.endpoint;
      if (!endpoint) return { url: input.url, schema: { hide: true } };
      return jsonSchemaTransform({ ...input, schema: withRawParts(input.schema, endpoint) });
    },
  });
}
