// Builds a hot query's SQL once. Building it costs more than SQLite takes to run it.

import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Db } from './engine';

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
      }
      const parameters = query.parameters.map((value) =>
        value instanceof Placeholder ? args[value.name] : value,
      );
      return (await db.executeQuery<Result>({ ...query, parameters })).rows;
    };
  };
