// Who sees what, as SQL conditions. Single reads and lists use the same ones.

import { sql, type Expression, type SqlBool } from 'kysely';
import type { UserId, Viewer } from './viewer';

export const notBlocked = (a: UserId, b: UserId) => sql<SqlBool>`(
  not exists (select 1 from "blocks" where "blockerId" = ${a} and "blockedId" = ${b})
  and not exists (select 1 from "blocks" where "blockerId" = ${b} and "blockedId" = ${a}))`;

/** `users` is the name of that table in the query. */
export const canSeeUser = (userId: UserId, users = 'users') =>
  sql<SqlBool>`(${sql.id(users, 'status')} = 'active' and ${notBlocked(userId, sql.ref<string>(`${users}.id`))})`;

const editorTables = ['albumEditors', 'trailEditors'].map((name) => sql.id(name));

/** A table of who co-edits which trail, or any album in it. A pair may come several times. */
export const coEditing = sql<{ trailId: string; userId: string }>`(${sql.join(
  editorTables.map((table) => sql`select "trailId", "userId" from ${table}`),
  sql` union all `,
)})`;

const isCoEditor = (userId: UserId, trailId: Expression<string>) =>
  sql.join(
    editorTables.map(
      (table) => sql`exists (select 1 from ${table} as "editor"
        where "editor"."trailId" = ${trailId} and "editor"."userId" = ${userId})`,
    ),
    sql` or `,
  );

/** `trails` is the name of that table in the query. */
export function canSeeTrail({ userId }: Viewer<UserId>, trails = 'trails') {
  const column = (name: string) => sql.ref<string>(`${trails}.${name}`);
  return sql<SqlBool>`(${column('withheld')} = 0 and (
    ${column('ownerId')} = ${userId}
    or (${notBlocked(userId, column('ownerId'))} and (
      ${column('visibility')} = 'public'
      or (${column('visibility')} = 'friends' and exists (
        select 1 from "follows" as "friend"
        where "friend"."followerId" = ${userId} and "friend"."followeeId" = ${column('ownerId')}
          and "friend"."mutual" = 1))
      or (${column('visibility')} = 'custom' and exists (
        select 1 from "trailViewers" as "listed"
        where "listed"."trailId" = ${column('id')} and "listed"."userId" = ${userId}))
      or ${isCoEditor(userId, column('id'))}))))`;
}

/** The column that names who added a row to a trail. */
export const contributors = {
  photos: 'uploaderId',
  notes: 'authorId',
  comments: 'authorId',
  likes: 'userId',
} as const;

/** For a photo, note or comment in a trail that the viewer can see. */
export const canSeeContribution = ({ userId }: Viewer<UserId>, table: keyof typeof contributors) =>
  sql<SqlBool>`(${sql.id(table, 'withheld')} = 0 and ${notBlocked(userId, sql.ref<string>(`${table}.${contributors[table]}`))})`;
