// Every test starts on a phone-sized screen, signed out, online and with nothing stored.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useNotices } from '../services/notices';
import { queryClient } from '../data/client';
import { forgetSession, useSession } from '../services/api';
import { resetNetwork } from './network';

configure({ asyncUtilTimeout: 15_000 });

// Answers come from a real server whenever they are ready, so React cannot be told to expect them.
const logError = console.error;
console.error = (...parts) => {
  if (!/not wrapped in act|not configured to support act/.test(String(parts[0])))
    logError(...parts);
};

// Timers that tidy the cache would keep Jest from ending.
const defaults = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...defaults.queries, gcTime: Infinity, retryDelay: 0 },
  mutations: { ...defaults.mutations, gcTime: Infinity },
});

beforeEach(() => {
  const size = { width: 390, height: 844, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
});

afterEach(async () => {
  cleanup();
  await resetNetwork();
  if (useSession.getState().account) await forgetSession();
  useSession.setState({ status: 'starting' });
  useNotices.setState({ toast: undefined, question: undefined });
  await AsyncStorage.clear();
});
