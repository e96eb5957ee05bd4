import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { chatApi, notificationsApi, settingsApi } from '@travel-memory/core';
import { signOutWarnings } from '../../services/api';
import { failNext, press, renderScreen, setOffline, shows, signIn, signUp } from '../../testing';
import { LiveHost } from '../notifications';
import { ConversationScreen } from './ConversationScreen';
import { MessagesScreen } from './MessagesScreen';
import { connectChat } from './outbox';

const type = async (text: string) =>
  userEvent.paste(await screen.findByPlaceholderText('Message'), text);

async function write(text: string) {
  await type(text);
  await press('Send');
}

const live = (Screen) =>
  function Live(props) {
    return (
      <>
        <LiveHost />
        <Screen {...props} />
      </>
    );
  };

async function pair() {
  const [mara, ken] = [await signIn(), await signUp('Ken')];
  const { id } = await ken.call(chatApi.openConversation, { body: { userId: mara.id } });
  return {
    mara,
    ken,
    id,
    say: (user, text: string) => user.call(chatApi.sendMessage, { params: { id }, body: { text } }),
    stored: async () =>
      (await ken.call(chatApi.listMessages, { params: { id } })).items.map(({ text }) => text),
  };
}

test('a new message appears in the list with an unread dot', async () => {
  const { ken, id, say } = await pair();
  const { navigations } = renderScreen(live(MessagesScreen), 'Messages');
  await shows('No messages yet');
  await say(ken, 'hi');
  await shows('hi');
  expect(screen.getByRole('img', { name: 'Unread' })).toBeOnTheScreen();
  await press(/Ken/);
  expect(navigations).toEqual([{ name: 'Conversation', params: { id } }]);
});

test('a conversation sends, receives and marks as read, and refuses text that is too long', async () => {
  const { mara, ken, id, say, stored } = await pair();
  renderScreen(live(ConversationScreen), 'Conversation', { id });
  await type('x'.repeat(2002));
  await shows('2 characters too long');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  await write('Where next?');
  await waitFor(async () => expect(await stored()).toEqual(['Where next?']));
  await say(ken, 'Kyoto');
  await shows('Kyoto');
  await waitFor(async () =>
    expect((await mara.call(notificationsApi.getUnread)).conversations).toBe(0),
  );
});

test('what is written with the socket down stays pending through a restart, and then arrives once', async () => {
  const { id, stored } = await pair();
  const { unmount } = renderScreen(live(ConversationScreen), 'Conversation', { id });
  await shows('Say hello to Ken.');
  setOffline(true);
  await write('In a tunnel');
  await shows('Pending');
  expect(signOutWarnings()).toEqual([expect.stringMatching(/^One message has not been sent/)]);
  await press('Retry');
  await shows(/You are offline. Try this again/);
  unmount();

  setOffline(false);
  renderScreen(live(ConversationScreen), 'Conversation', { id });
  expect(await screen.findByLabelText(/^You: In a tunnel, \d\d:\d\d$/)).toBeOnTheScreen();
  expect(screen.queryByText('Pending')).toBeNull();
  expect(await stored()).toEqual(['In a tunnel']);
  expect(signOutWarnings()).toEqual([]);
});

test('with a deleted user only one’s own messages are left, and there is nowhere to write', async () => {
  const { mara, ken, id, say } = await pair();
  await say(mara, 'Mine');
  await say(ken, 'Theirs');
  await ken.call(settingsApi.requestDeletion, { body: { handle: ken.handle } });
  renderScreen(ConversationScreen, 'Conversation', { id });
  await shows('Deleted user');
  await shows('Mine');
  expect(screen.queryByText('Theirs')).toBeNull();
  expect(screen.queryByPlaceholderText('Message')).toBeNull();
});

test('a deleted user who had no answer is neither quoted nor greeted', async () => {
  const { ken, id, say } = await pair();
  await say(ken, 'Theirs');
  await ken.call(settingsApi.requestDeletion, { body: { handle: ken.handle } });
  const { unmount } = renderScreen(MessagesScreen, 'Messages');
  await shows('No messages left');
  expect(screen.queryByText(/You:/)).toBeNull();
  unmount();
  renderScreen(ConversationScreen, 'Conversation', { id });
  await shows('No messages left');
  expect(screen.queryByText(/Say hello/)).toBeNull();
});

test('a message that timed out holds back the next, also when the next is retried', async () => {
  const { id, stored } = await pair();
  const emitted: string[] = [];
  const emitWithAck = async (_event, { text }) => {
    emitted.push(text);
    throw new Error('timed out');
  };
  const silent = { connected: true, on: jest.fn(), timeout: () => ({ emitWithAck }) };
  const disconnect = connectChat(silent as never);
  renderScreen(ConversationScreen, 'Conversation', { id });
  await write('First');
  await write('Second');
  const retryNewest = async () => {
    await waitFor(() => expect(screen.getAllByText('Pending')).toHaveLength(2));
    await userEvent.press(screen.getAllByRole('button', { name: 'Retry' })[0]!);
  };
  failNext(chatApi.sendMessage, 500);
  await retryNewest();
  await retryNewest();
  await waitFor(async () => expect(await stored()).toEqual(['Second', 'First']));
  expect(emitted).toEqual(['First', 'First']);
  disconnect();
});

test('a message that arrives while scrolled up stays unread until it is in view', async () => {
  const { mara, ken, id, say } = await pair();
  await say(mara, 'Where next?');
  renderScreen(live(ConversationScreen), 'Conversation', { id });
  const unread = async () => (await mara.call(notificationsApi.getUnread)).conversations;
  const scrollTo = async (y: number) =>
    fireEvent.scroll(await screen.findByTestId('messages'), {
      nativeEvent: {
        contentOffset: { y },
        contentSize: { height: 2000, width: 390 },
        layoutMeasurement: { height: 600, width: 390 },
      },
    });
  await scrollTo(400);
  await say(ken, 'Kyoto');
  await shows('New message');
  expect(await unread()).toBe(1);
  await scrollTo(0);
  await waitFor(async () => expect(await unread()).toBe(0));
});

test('a conversation that was only listed opens offline, and takes a message', async () => {
  const { ken, id, say } = await pair();
  await say(ken, 'Kyoto');
  const { unmount } = renderScreen(MessagesScreen, 'Messages');
  await shows('Kyoto');
  unmount();
  setOffline(true);
  const disconnect = connectChat({ connected: false, on: jest.fn() } as never);
  renderScreen(ConversationScreen, 'Conversation', { id });
  expect(await screen.findByLabelText(/^Ken: Kyoto/)).toBeOnTheScreen();
  await write('On my way');
  await shows('Pending');
  disconnect();
});
