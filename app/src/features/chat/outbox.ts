// Messages that the server has not confirmed. They are kept on the device and sent until it does;
// the client id makes sure that each arrives once. In a conversation each waits for the one before.

import { chatApi, SECOND, type Message, type OutgoingMessage } from '@travel-memory/core';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { reportFailure, requireOnline } from '../../data/action';
import { addMessage, refreshChat, refreshConversations } from '../../data/chat';
import { t } from '../../i18n';
import { ApiError, call, onSignOut } from '../../services/api';
import { loadDraft, saveDraft } from '../../services/drafts';
import type { LiveSocket } from '../../services/socket';

export type Unsent = Required<OutgoingMessage> & { state: 'sending' | 'pending' | 'refused' };

const DRAFT = 'outbox';
const ANSWER_TIMEOUT = 8 * SECOND;

/** Oldest first. */
export const useOutbox = create<{ unsent: Unsent[] }>(() => ({ unsent: [] }));

let live: LiveSocket | undefined;

function change(edit: (unsent: Unsent[]) => Unsent[]) {
  // An answer can come after its sender has signed out.
  if (!live) return;
  const unsent = edit(useOutbox.getState().unsent);
  useOutbox.setState({ unsent });
  void saveDraft(DRAFT, unsent);
}

const mark = (which: (item: Unsent) => boolean, state: Unsent['state']) =>
  change((unsent) => unsent.map((item) => (which(item) ? { ...item, state } : item)));

const sameAs =
  ({ clientId }: Pick<Message, 'clientId'>) =>
  (item: Unsent) =>
    item.clientId === clientId;

/** Takes it out, and lets those behind it go. */
export function discardMessage(message: Pick<Message, 'clientId' | 'conversationId'>) {
  if (!useOutbox.getState().unsent.some(sameAs(message))) return;
  change((unsent) => unsent.filter((item) => !sameAs(message)(item)));
  void advance(message.conversationId);
}

function receive(message: Message) {
  addMessage(message);
  discardMessage(message);
}

/** Answers with nothing when it is not known whether the message arrived. */
type Carrier = (message: Required<OutgoingMessage>) => Promise<Message | undefined>;

const overSocket: Carrier = async (message) => {
  if (!live?.connected) return undefined;
  const answer = await live
    .timeout(ANSWER_TIMEOUT)
    .emitWithAck('message:send', message)
    .catch(() => undefined);
  if (!answer || 'message' in answer) return answer?.message;
  throw new ApiError(answer.status, answer.error.code, answer.error.message);
};

/** Also gets through a network that lets no socket pass. */
const overHttp: Carrier = ({ conversationId: id, ...body }) =>
  call(chatApi.sendMessage, { params: { id }, body });

/** Says whether the next message may follow: this one has arrived, or was refused for good. */
async function deliver(item: Unsent, carry: Carrier) {
  const { conversationId, text, clientId } = item;
  try {
    const message = await carry({ conversationId, text, clientId });
    if (message) receive(message);
    // Only the answer may have been lost, and the message itself heard of meanwhile.
    return !useOutbox.getState().unsent.some(sameAs(item));
  } catch (error) {
    reportFailure(error, () => retryMessage(item));
    if (!(error instanceof ApiError) || error.temporary || error.status === 401) return false;
    mark(sameAs(item), 'refused');
    void refreshConversations();
    return true;
  }
}

const advancing = new Set<string>();

/** Sends a conversation's messages in order, and stops at one that gets no answer. */
async function advance(conversationId: string, carry = overSocket) {
  const inLine = (item: Unsent) =>
    item.conversationId === conversationId && item.state !== 'refused';
  mark(inLine, 'sending');
  if (advancing.has(conversationId)) return;
  advancing.add(conversationId);
  for (let next; (next = useOutbox.getState().unsent.find(inLine));)
    if (!(await deliver(next, carry))) break;
  advancing.delete(conversationId);
  mark(inLine, 'pending');
}

export function sendMessage(conversationId: string, text: string) {
  const item: Unsent = { conversationId, text, clientId: randomUUID(), state: 'sending' };
  change((unsent) => [...unsent, item]);
  void advance(conversationId);
}

export async function retryMessage(item: Unsent) {
  if (!requireOnline()) return;
  mark(sameAs(item), 'pending');
  await advance(item.conversationId, overHttp);
}

function flush() {
  for (const id of new Set(useOutbox.getState().unsent.map((item) => item.conversationId)))
    void advance(id);
}

onSignOut({
  warning() {
    const count = useOutbox.getState().unsent.length;
    return count > 0 ? t('chat.signOutWarning', { count }) : undefined;
  },
  wipe: () => useOutbox.setState({ unsent: [] }),
});

/** Carries messages both ways over this socket, until the returned function is called. */
export function connectChat(socket: LiveSocket) {
  live = socket;
  socket.on('message:new', receive);
  socket.on('unread:changed', refreshConversations);
  socket.on('connect', () => {
    flush();
    void refreshChat();
  });
  void loadDraft<Unsent[]>(DRAFT).then((kept = []) => {
    if (live !== socket || !kept.length) return;
    change((unsent) => [...kept, ...unsent]);
    flush();
  });
  return () => {
    live = undefined;
    useOutbox.setState({ unsent: [] });
  };
}
