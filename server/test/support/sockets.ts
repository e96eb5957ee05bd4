// Real socket.io clients, which keep what they hear.

import { io } from 'socket.io-client';

/** Rejects with the server's reason when it refuses the token. */
export async function connectSocket(url: string, token: unknown, options = {}) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    ...options,
  });
  const messages: any[] = [];
  const notifications: any[] = [];
  socket.on('message:new', (message) => messages.push(message));
  socket.on('notification:new', (notification) => notifications.push(notification));
  await new Promise<void>((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );
  return {
    socket,
    messages,
    notifications,
    send: (message: unknown) => socket.emitWithAck('message:send', message),
  };
}
