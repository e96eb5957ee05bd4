// Clears deleted rows out of SQLite's file while the server goes on reading and writing.
//
// Even with secure_delete, a page that was split keeps copies of the rows that it gave up. VACUUM
// clears them, but holds every writer until it is done. So each table is copied to a twin in short
// steps, while triggers keep the twin current. The two then trade pages, and the old ones are
// freed, which zeroes them. Every step is a transaction, so a crash leaves at most a spare table.

import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@travel-memory/core';
import type { Database } from 'better-sqlite3';
import { newId } from '../ids';
import type { Db } from './engine';

const ROWS_PER_STEP = 200;
const INDEX_PAGES_PER_STEP = 100;
const CHECKPOINT_ATTEMPTS = 30;
/** A twin must not keep a parent row from being deleted. */
const FOREIGN_KEY =
  /(,\s*(constraint \S+ )?foreign key \(.*?\))?\s+references \S+ \(.*?\)( on (delete|update) (cascade|restrict|set \w+|no action))*/gi;

type Step = <Result>(work: () => Result) => Promise<Result>;
type Tree = { name: string; rootpage: number; sql: string | null };

const column = <Value = string>(database: Database, query: string, ...values: unknown[]) =>
  database
    .prepare<unknown[], Value>(query)
    .pluck()
    .all(...values);

/** All that a rewrite creates is named with a leading tilde. */
const spares = (database: Database, type: 'table' | 'trigger') =>
  column(database, `select name from sqlite_schema where type = ? and name glob '~*'`, type);

/** Abandons any rewrite under way. Its triggers would stand in the way of a migration. */
export function stopMirroring(database: Database) {
  for (const name of spares(database, 'trigger')) database.exec(`drop trigger if exists "${name}"`);
}

/** The table itself, then its indexes, in an order that its twin shares. */
const treesOf = (database: Database, table: string) =>
  database
    .prepare<[string], Tree>(
      `select name, rootpage, sql from sqlite_schema where tbl_name = ? and rootpage > 0
       order by type desc, sql is null, name`,
    )
    .all(table);

/** Answers with the start of the statement that copies rows into the twin. */
function createTwin(database: Database, table: string, prefix: string) {
  const twin = prefix + table;
  for (const { name, sql } of treesOf(database, table)) {
    if (!sql) continue;
    const body = sql.slice(sql.indexOf('('));
    const unique = /^create unique/i.test(sql) ? 'unique' : '';
    database.exec(
      name === table
        ? `create table "${twin}" ${body.replace(FOREIGN_KEY, '')}`
        : `create ${unique} index "${prefix}${name}" on "${twin}" ${body}`,
    );
  }
  if (column(database, 'select id from pragma_foreign_key_list(?)', twin).length > 0)
    throw new Error(`A foreign key of ${table} is written in a way that is not understood`);

  const columns = column(database, `select '"' || name || '"' from pragma_table_info(?)`, table);
  const copy = `insert into "${twin}" (rowid, ${columns.join()})
    select rowid, ${columns.join()} from "${table}"`;
  const add = `${copy} where rowid = new.rowid;`;
  const remove = `delete from "${twin}" where rowid = old.rowid;`;
  for (const [event, body] of Object.entries({ insert: add, update: remove + add, delete: remove }))
    database.exec(
      `create trigger "${twin} ${event}" after ${event} on "${table}" begin ${body} end`,
    );
  return copy;
}

/** The two have the same definition and rows, so each is as good as the other. */
function tradePages(database: Database, table: string, twin: string) {
  if (!spares(database, 'trigger').includes(`${twin} insert`))
    throw new Error('Another process took the rewrite over');
  // This also tells other connections that the schema has changed.
  stopMirroring(database);
  const [own, twins] = [treesOf(database, table), treesOf(database, twin)];
  const pages = [...twins, ...own].map(({ rootpage }) => rootpage);
  database.pragma('writable_schema = on');
  try {
    const move = database.prepare('update sqlite_schema set rootpage = ? where name = ?');
    [...own, ...twins].forEach(({ name }, at) => move.run(BigInt(pages[at] ?? 0), name));
  } finally {
    database.pragma('writable_schema = reset');
  }
}

async function dropSpares(database: Database, step: Step) {
  for (const name of await step(() => (stopMirroring(database), spares(database, 'table')))) {
    const some = `select rowid from "${name}" order by rowid limit ${ROWS_PER_STEP}`;
    const remove = `delete from "${name}" where rowid in (${some})`;
    while (await step(() => database.prepare(remove).run().changes));
    await step(() => database.exec(`drop table "${name}"`));
  }
}

async function rewriteTable(database: Database, step: Step, table: string) {
  const prefix = `~${newId()} `;
  const twin = prefix + table;
  const copy = await step(() => createTwin(database, table, prefix));
  const range = 'rowid > @after and rowid <= @last';
  const mirrored = `select rowid from "${twin}" where ${range}`;
  const batch = `select rowid from "${table}" where ${range} order by rowid limit ${ROWS_PER_STEP}`;
  // Later rows reach the twin by its triggers.
  const [end] = await step(() => column<number>(database, `select max(rowid) from "${table}"`));

  function copyBatch(after: number) {
    const last = column<number>(database, batch, { after, last: end }).at(-1);
    if (last !== undefined)
      database
        .prepare(`${copy} where ${range} and rowid not in (${mirrored})`)
        .run({ after, last });
    return last;
  }
  let reached: number | undefined = -Infinity;
  while (reached !== undefined) reached = await step(copyBatch.bind(null, reached));
  await step(() => tradePages(database, table, twin));
}

/** A text index forgets deleted terms when all its segments are merged into one. */
async function mergeIndex(database: Database, step: Step, index: string) {
  const changes = () => Number(column(database, 'select total_changes()')[0]);
  const merge = (pages: number) =>
    step(() => {
      const before = changes();
      database.exec(`insert into "${index}" ("${index}", rank) values ('merge', ${pages})`);
      return changes() - before > 1;
    });
  // A negative count starts such a merge, and a positive one carries it on.
  await merge(-INDEX_PAGES_PER_STEP);
  while (await merge(INDEX_PAGES_PER_STEP));
}

/** For the compact tables behind a text index, which can have no triggers. */
const refill = (database: Database, table: string) =>
  database.exec(`create table "~kept" as select * from "${table}"; delete from "${table}";
    insert into "${table}" select * from "~kept"; drop table "~kept"`);

export async function rewriteFile(db: Db, database: Database, signal?: AbortSignal) {
  /** Takes its turn on the connection, then leaves it to requests for as long as it had it. */
  const turn: Step = async (work) => {
    let took = 0;
    const result = await db.connection().execute(async () => {
      const start = performance.now();
      const patience = database.pragma('busy_timeout', { simple: true });
      // Waiting for another process would stop the whole server.
      database.unsafeMode(true).pragma('busy_timeout = 100');
      try {
        return work();
      } finally {
        database.unsafeMode(false).pragma(`busy_timeout = ${Number(patience)}`);
        took = performance.now() - start;
      }
    });
    await sleep(took, undefined, { signal });
    return result;
  };
  const step: Step = (work) => turn(() => database.transaction(work).immediate());
  const named = (query: string) => step(() => column(database, query));
  const own = `select name from pragma_table_list where schema = 'main' and name not glob 'sqlite_*'`;

  await dropSpares(database, step);
  for (const table of await named(`${own} and type = 'table' and not wr`)) {
    await rewriteTable(database, step, table);
    await dropSpares(database, step);
  }
  for (const index of await named(
    `select name from sqlite_schema where sql like '%using fts5%(%' and sql not like '%fts5vocab%'`,
  ))
    await mergeIndex(database, step, index);
  for (const table of await named(`${own} and (type = 'shadow' or wr)`))
    await step(() => refill(database, table));

  for (let attempt = 1; attempt <= CHECKPOINT_ATTEMPTS; attempt++) {
    if (!(await turn(() => database.pragma('wal_checkpoint(truncate)', { simple: true })))) return;
    await sleep(SECOND, undefined, { signal });
  }
  throw new Error('A reader kept the write-ahead log from being emptied');
}
