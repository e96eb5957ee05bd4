// How a transaction says what it changed. Open screens are told once it has committed.

import { afterCommit, type Db, type Tx } from '../db';

/** With `ties`, only `toId` is told. */
export type Happening = {
  kind: 'trail' | 'reactions' | 'person' | 'ties';
  id: string;
  toId?: string;
};

/** Between nodes, whose clocks may differ, the time travels as an age. */
export type NodeEvents = { happened: (batch: (Happening & { age: number })[]) => void };

/** A command that opens the database without serving has no listener. */
export const listeners = new WeakMap<Db, (happening: Happening) => void>();

const announce = (tx: Tx, happening: Happening) =>
  afterCommit(tx, (db) => listeners.get(db)?.(happening));

/** `claimTrail` calls this, and so does every `changeTrail`. */
export const trailChanged = (tx: Tx, id: string) => announce(tx, { kind: 'trail', id });

/** A like or a comment came or went. */
export const reactionsChanged = (tx: Tx, id: string) => announce(tx, { kind: 'reactions', id });

/** Their name, picture, bio, counts or status. */
export const personChanged = (tx: Tx, id: string) => announce(tx, { kind: 'person', id });

/** A follow or a block between the two was made or ended. */
export function tiesChanged(tx: Tx, a: string, b: string) {
  announce(tx, { kind: 'ties', id: a, toId: b });
  announce(tx, { kind: 'ties', id: b, toId: a });
  personChanged(tx, a);
  personChanged(tx, b);
}
