// Builds a hot query's SQL once. Building and planning it cost more than running it.

import { limits } from '@travel-memory/core';
import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import { chunksOf } from './chunks';
import type { Db } from './engine';

/** A name for the SQL of each hot query, under which PostgreSQL keeps its plan. */
export const statementNames = new Map<string, string>();

class Placeholder {
  constructor(readonly name: string) {}
}

type Placeholders<Args> = { [Name in keyof Args]: RawBuilder<Args[Name]> };

/** Used as `prepared<{ id: string }>()((db, { id }) => query)`, and then `run(db, { id })`. */
export const prepared =
  <Args extends Record<string, string | number>>() =>
  <Result>(build: (db: Db, args: Placeholders<Args>) => Compilable<Result>) => {
    const compiled = new WeakMap<Db, CompiledQuery<Result>>();

    return async (db: Db, args: Args): Promise<Result[]> => {
      let query = compiled.get(db);
      if (!query) {
        const slots = Object.keys(args).map((name) => [name, sql.val(new Placeholder(name))]);
        query = build(db, Object.fromEntries(slots)).compile();
        compiled.set(db, query);
        if (!statementNames.has(query.sql))
          statementNames.set(query.sql, `hot${statementNames.size}`);
      }
      const parameters = query.parameters.map((value) =>
        value instanceof Placeholder ? args[value.name] : value,
      );
      return (await db.executeQuery<Result>({ ...query, parameters })).rows;
    };
  };

/** For a query on a list of ids, used as `where('id', 'in', ids)`. It runs once for each page's worth. */
export const preparedForIds =
  <Args extends Record<string, string | number>>() =>
  <Result>(
    build: (db: Db, ids: RawBuilder<string>[], args: Placeholders<Args>) => Compilable<Result>,
  ) => {
    const names = Array.from({ length: limits.pageSize }, (_, index) => `id${index}`);
    const run = prepared<Record<string, string | number>>()((db, slots) =>
      build(
        db,
        names.map((name) => slots[name] as RawBuilder<string>),
        slots as Placeholders<Args>,
      ),
    );

    return async (db: Db, ids: Iterable<string>, args: Args): Promise<Result[]> => {
      const rows = [];
      for (const page of chunksOf([...new Set(ids)], limits.pageSize)) {
        // No id is empty, so the spare places match nothing.
        const filled = names.map((name, index) => [name, page[index] ?? '']);
        rows.push(...(await run(db, Object.assign(Object.fromEntries(filled), args))));
      }
      return rows;
    };
  };
