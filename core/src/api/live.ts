// The events of the live socket.

import * as z from 'zod';
import type { Message, OutgoingMessage } from './chat';
import type { ErrorBody } from './endpoint';
import { idField } from './fields';
import type { Notification, Person } from './models';

/** Of trails, and again of people. */
export const WATCHED_AT_MOST = 500;

const watchedIds = z.array(z.unknown()).max(WATCHED_AT_MOST).pipe(z.array(idField));
export const watchSchema = z.object({ trails: watchedIds, people: watchedIds });
export type Watch = z.infer<typeof watchSchema>;

/** Names what to ask for again. */
export type Change = {
  /**
   * `trail`: it, or anything in it. `reactions`: only its likes or comments. `person`: their profile
   * or counts. `ties`: a follow or block between them and the listener. Hidden and deleted are both gone.
   */
  kind: 'trail' | 'reactions' | 'trailGone' | 'person' | 'ties' | 'personGone' | 'personBack';
  id: string;
  /** With `trail`. */
  ownerId?: string;
  /** With `person`: their name and picture as they are now. */
  person?: Person;
  /** Milliseconds since it happened. Whatever was asked for later already shows it. */
  age: number;
};

export type ServerEvents = {
  'message:new': (message: Message) => void;
  'notification:new': (notification: Notification) => void;
  /** The user read something, perhaps on another device, or a notification was taken back. */
  'unread:changed': () => void;
  changed: (changes: Change[]) => void;
};

export type SendAnswer = { message: Message } | (ErrorBody & { status: number });

export type ClientEvents = {
  'message:send': (message: OutgoingMessage, answer: (answer: SendAnswer) => void) => void;
  /** The trails and people to hear `changed` about, in place of those named before. */
  watch: (watch: Watch) => void;
};
