// Holds the socket while someone is signed in, and brings the screens up to date with its events.

import type { Notification } from '@travel-memory/core';
import { useEffect } from 'react';
import { refreshNotifications } from '../../data/notifications';
import { refreshPeople } from '../../data/people';
import { openSocket } from '../../services/socket';
import { connectChat } from '../chat';

function receive({ type }: Notification) {
  void refreshNotifications();
  if (type !== 'message') void refreshPeople();
}

export function LiveHost() {
  useEffect(() => {
    const { socket, close } = openSocket();
    const disconnectChat = connectChat(socket);
    socket.on('notification:new', receive);
    socket.on('connect', refreshNotifications);
    return () => {
      disconnectChat();
      close();
    };
  }, []);
  return null;
}
