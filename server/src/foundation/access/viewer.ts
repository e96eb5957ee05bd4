// Who is looking. Rules and conditions take a viewer, so that a new kind of one is added here and
// in `canSeeTrail`, and in no feature.

import type { Expression } from 'kysely';

/** A user's id, or a column or placeholder that holds one. */
export type UserId = string | Expression<string>;

export type Viewer<Id extends UserId = string> = { userId: Id };

export const memberViewer = <Id extends UserId>(userId: Id): Viewer<Id> => ({ userId });
