// The live connection to the server. It stays up, with backoff, for as long as someone is signed in.

import { onlineManager } from '@tanstack/react-query';
import { accountsApi, SECOND, type ClientEvents, type ServerEvents } from '@travel-memory/core';
import { io, type Socket } from 'socket.io-client';
import { call, freshAccessToken, serverUrl } from './api';

export type LiveSocket = Socket<ServerEvents, ClientEvents>;

const RETRY_AFTER_REFUSAL = 5 * SECOND;

export function openSocket(): { socket: LiveSocket; close: () => void } {
  const socket: LiveSocket = io(serverUrl, {
    // Without polling, several server nodes need no sticky sessions.
    transports: ['websocket'],
    forceNew: true,
    timeout: 10 * SECOND,
    reconnectionDelayMax: 10 * SECOND,
    auth: (answer) =>
      freshAccessToken().then(
        (token) => answer({ token }),
        () => answer({}),
      ),
  });

  let retry: ReturnType<typeof setTimeout> | undefined;
  // socket.io gives up when the server turns it away. A request finds out whether the session is
  // over, which leads to sign-in, or only needs a new token.
  const afterRefusal = () => {
    if (socket.active) return;
    call(accountsApi.me).catch(() => undefined);
    clearTimeout(retry);
    retry = setTimeout(() => socket.connect(), RETRY_AFTER_REFUSAL);
  };
  socket.on('connect_error', afterRefusal);
  socket.on('disconnect', (reason) => reason === 'io server disconnect' && afterRefusal());

  // A connection that lost its network can look alive for most of a minute.
  const stopWatching = onlineManager.subscribe((online) =>
    online ? socket.disconnect().connect() : socket.disconnect(),
  );

  const close = () => {
    stopWatching();
    clearTimeout(retry);
    socket.off().disconnect();
  };
  return { socket, close };
}
