// The limit on a trail's notes.

import { checkRoomBeside } from '../../foundation/allowances';
import type { Tx } from '../../foundation/db';

export const checkRoomForNote = (tx: Tx, trailId: string) =>
  checkRoomBeside('notes', tx.selectFrom('notes').where('trailId', '=', trailId));
