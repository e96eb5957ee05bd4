// Finding text within text.

import { sql, type SqlBool } from 'kysely';

/** `%`, `_` and the backslash count as themselves. */
export const holdsText = (column: string, text: string) =>
  sql<SqlBool>`${sql.ref(column)} like ${`%${text.replace(/[%_\\]/g, '\\$&')}%`} escape '\\'`;
