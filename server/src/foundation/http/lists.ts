// Checks the length of every list in a body before any of its entries. zod does the reverse, and
// describing 300,000 bad entries takes more memory than the server has.

import { limits } from '@travel-memory/core';
import * as z from 'zod';
import { invalidInput } from './errors';

type Shape = z.core.JSONSchema.JSONSchema;
type Path = (string | number)[];

/** An upload's `meta` is too small to hold a list that could do harm. */
export const META_BYTES = 16 * 1024;

/** What the lists of one body that declare no limit may hold together: twice a full trail's layers. */
const SHARED_ENTRIES = 2 * (limits.subTrailsPerTrail + limits.albumsPerTrail);

/** With more entries than this, a body is refused at its first fault rather than told them all. */
const FEW_ENTRIES = 200;
const FIRST_FAULT: z.core.ParseContextInternal<z.core.$ZodIssue> = { abortEarly: true };

const tooLong = (path: Path, most: number) =>
  invalidInput([{ path, message: `Too many entries: send at most ${most}` }]);

/** The shapes that a value may take, with unions opened. */
const choicesOf = (shape: unknown): Shape[] => {
  if (typeof shape !== 'object' || shape === null) return [];
  const { anyOf = [], oneOf = [], allOf = [] } = shape as Shape;
  return [shape as Shape, ...[...anyOf, ...oneOf, ...allOf].flatMap(choicesOf)];
};

/** The check throws 400. */
export function listCheckFor(schema: z.ZodType): (body: unknown) => void {
  let root: Shape[] | undefined;
  return (body) => {
    let shared = 0;
    let entries = 0;
    function visit(value: unknown, shapes: Shape[], path: Path) {
      if (typeof value !== 'object' || value === null) return;
      if (!Array.isArray(value)) {
        for (const name of new Set(
          shapes.flatMap((shape) => Object.keys(shape.properties ?? {})),
        )) {
          const inner = shapes.flatMap((shape) => choicesOf(shape.properties?.[name]));
          visit((value as Record<string, unknown>)[name], inner, [...path, name]);
        }
        return;
      }
      const lists = shapes.filter(({ type }) => type === 'array');
      if (lists.length === 0) return;
      const most = Math.max(...lists.map(({ maxItems = Infinity }) => maxItems));
      if (value.length > most) throw tooLong(path, most);
      if (most === Infinity && (shared += value.length) > SHARED_ENTRIES)
        throw tooLong(path, SHARED_ENTRIES);
      entries += value.length;
      const inner = lists.flatMap(({ items }) => choicesOf(items));
      value.forEach((entry, index) => visit(entry, inner, [...path, index]));
    }
    root ??= choicesOf(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }));
    visit(body, root, []);
    const fault = entries > FEW_ENTRIES && schema.safeParse(body, FIRST_FAULT).error;
    if (fault) throw invalidInput(fault.issues);
  };
}
