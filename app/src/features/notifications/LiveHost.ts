// Holds the socket while someone is signed in, and brings the screens up to date with its events.

import { useEffect } from 'react';
import { receiveNotification, refreshNotifications } from '../../data/notifications';
import { openSocket } from '../../services/socket';
import { connectChat } from '../chat';

export function LiveHost() {
  useEffect(() => {
    const { socket, close } = openSocket();
    const disconnectChat = connectChat(socket);
    socket.on('notification:new', receiveNotification);
    socket.on('connect', refreshNotifications);
    return () => {
      disconnectChat();
      close();
    };
  }, []);
  return null;
}
