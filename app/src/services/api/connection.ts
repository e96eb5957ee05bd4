// Offline means no network, or a network on which our server does not answer.

import { onlineManager } from '@tanstack/react-query';
import { pathOf, SECOND, systemApi } from '@travel-memory/core';
import axios from 'axios';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { serverUrl } from './address';
import { watchNetwork } from './network';

const PROBE_INTERVAL = 3 * SECOND;
const PROBE_TIMEOUT = 8 * SECOND;

let hasNetwork = true;
let probing = false;

/** While true, the app fetches no pictures or map tiles that are not about to be shown. */
export const useMetered = create(() => false);
export const isMetered = useMetered.getState;

export function watchConnection() {
  onlineManager.setEventListener((setOnline) => {
    watchNetwork((connected, metered) => {
      useMetered.setState(metered);
      // A browser also reports changes of speed, which say nothing about a silent server.
      if (connected === hasNetwork && probing) return;
      hasNetwork = connected;
      setOnline(connected);
    });
    return () => undefined;
  });
}

const serverAnswers = () =>
  axios.get(serverUrl + pathOf(systemApi.health), { timeout: PROBE_TIMEOUT }).then(
    () => true,
    () => false,
  );

/** Cut short when the device reports a network again. */
const pause = () =>
  new Promise<void>((resolve) => {
    const timer = setTimeout(end, PROBE_INTERVAL);
    const unsubscribe = onlineManager.subscribe(end);
    function end() {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });

/** After a request got no answer: stays offline for as long as the server is silent. */
export async function probeServer() {
  if (probing) return;
  probing = true;
  while (hasNetwork && !(await serverAnswers())) {
    onlineManager.setOnline(false);
    await pause();
  }
  onlineManager.setOnline(hasNetwork);
  probing = false;
}

export const isOnline = () => onlineManager.isOnline();

export const useOnline = () => useSyncExternalStore(onlineManager.subscribe, isOnline);
