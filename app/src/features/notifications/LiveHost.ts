// Holds the socket while someone is signed in, and brings the screens up to date with its events.

import { useEffect } from 'react';
import { followChanges } from '../../data/live';
import { refreshNotifications, refreshUnread } from '../../data/notifications';
import { openSocket } from '../../services/socket';
import { connectChat } from '../chat';

export function LiveHost() {
  useEffect(() => {
    const { socket, close } = openSocket();
    const stops = [connectChat(socket), followChanges(socket), close];
    socket.on('notification:new', refreshNotifications);
    socket.on('unread:changed', refreshNotifications);
    socket.on('connect', refreshUnread);
    return () => stops.forEach((stop) => stop());
  }, []);
  return null;
}
