// The shape of one API route. The server validates and documents from it; the app calls through it.

import * as z from 'zod';
import { DAY } from '../units';

export type Endpoint = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`, with `:name` parameters. */
  path: string;
  summary: string;
  /** Sent twice it would act twice, or fail, so it takes an `Idempotency-Key`. */
  keyed?: true;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The file parts of a multipart request, and the JSON of its `meta` part. */
  multipart?: { files: readonly string[]; meta?: z.ZodType };
  /** The JSON answer. Without this or `produces`, the answer is 204. */
  response?: z.ZodType;
  /** The media type of an answer that is not JSON. */
  produces?: string;
};

export const IDEMPOTENCY_HEADER = 'idempotency-key';
/** How long a key is remembered, by the server and by the app. */
export const KEY_LIFETIME = 7 * DAY;

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type Field<E, Key extends string> = E extends Record<Key, infer Schema> ? Schema : z.ZodUndefined;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;
export type QueryOf<E extends Endpoint> = z.output<Field<E, 'query'>>;
export type BodyOf<E extends Endpoint> = z.output<Field<E, 'body'>>;
export type ResponseOf<E extends Endpoint> = z.output<Field<E, 'response'>>;

/** What a caller supplies: only the parts that the endpoint has. */
export type RequestOf<E extends Endpoint> = ([ParamNames<E['path']>] extends [never]
  ? unknown
  : { params: ParamsOf<E> }) &
  (E extends { query: z.ZodObject } ? { query?: z.input<E['query']> } : unknown) &
  (E extends { body: z.ZodType } ? { body: z.input<E['body']> } : unknown) &
  (E extends { multipart: object } ? { body: FormData } : unknown);

export function pathOf({ path }: Endpoint, params: Record<string, string> = {}): string {
  return `/api${path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''))}`;
}

export const pageQuery = z.object({ cursor: z.string().max(200).optional() });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export const errorSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorSchema>;
