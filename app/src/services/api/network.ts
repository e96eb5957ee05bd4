// Whether the phone has a network, whether its use may cost money, and whether the app is in front.

import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

export function watchNetwork(listener: (connected: boolean, metered: boolean) => void) {
  // Left on, NetInfo tests the connection against a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected, details }) =>
    listener(isConnected !== false, details?.isConnectionExpensive === true),
  );
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
