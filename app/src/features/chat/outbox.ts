// Messages that the server has not confirmed. They are kept on the device and sent until it does;
// the client id makes sure that each arrives once.

import { chatApi, SECOND, type Message, type OutgoingMessage } from '@travel-memory/core';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { toast } from '../../services/notices';
import { reportFailure, requireOnline } from '../../data/action';
import { addMessage, refreshChat, refreshConversations } from '../../data/chat';
import { call } from '../../services/api';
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

const mark = ({ clientId }: Unsent, state: Unsent['state']) =>
  change((unsent) =>
    unsent.map((item) => (item.clientId === clientId ? { ...item, state } : item)),
  );

export const discardMessage = ({ clientId }: Pick<Message, 'clientId'>) =>
  change((unsent) => unsent.filter((item) => item.clientId !== clientId));

function receive(message: Message) {
  addMessage(message);
  if (useOutbox.getState().unsent.length) discardMessage(message);
}

async function emit(item: Unsent) {
  if (!live?.connected) return mark(item, 'pending');
  mark(item, 'sending');
  const { conversationId, text, clientId } = item;
  const answer = await live
    .timeout(ANSWER_TIMEOUT)
    .emitWithAck('message:send', { conversationId, text, clientId })
    .catch(() => undefined);
  if (!answer) return mark(item, 'pending');
  if ('message' in answer) return receive(answer.message);
  mark(item, 'refused');
  toast(answer.error.message);
  void refreshConversations();
}

export function sendMessage(conversationId: string, text: string) {
  const item: Unsent = { conversationId, text, clientId: randomUUID(), state: 'sending' };
  change((unsent) => [...unsent, item]);
  void emit(item);
}

/** Over HTTP, which also gets through a network that lets no socket pass. */
export async function retryMessage(item: Unsent) {
  if (!requireOnline()) return;
  const { conversationId: id, text, clientId } = item;
  mark(item, 'sending');
  try {
    receive(await call(chatApi.sendMessage, { params: { id }, body: { text, clientId } }));
  } catch (error) {
    mark(item, item.state);
    reportFailure(error, () => retryMessage(item));
  }
}

function flush() {
  for (const item of useOutbox.getState().unsent) if (item.state === 'pending') void emit(item);
}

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
    const resumed = kept.map((item): Unsent =>
      item.state === 'sending' ? { ...item, state: 'pending' } : item,
    );
    change((unsent) => [...resumed, ...unsent]);
    flush();
  });
  return () => {
    live = undefined;
    useOutbox.setState({ unsent: [] });
  };
}
