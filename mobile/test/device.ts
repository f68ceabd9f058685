import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import type { TokenStore } from '../src/services/tokenStore';

export function createMemoryTokenStore(): TokenStore {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}

/** Controls the state that NetInfo reports. */
export function createNetwork(isInitiallyOnline: boolean) {
  let isOnline = isInitiallyOnline;
  const listeners = new Set<(state: object) => void>();

  function reportState() {
    if (isOnline) jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityTest({ ok: true });
    listeners.forEach((listener) =>
      listener({ isConnected: isOnline, isInternetReachable: isOnline }),
    );
  }

  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    listeners.add(listener);
    reportState();
    return () => listeners.delete(listener);
  });
  return {
    isOnline: () => isOnline,
    async setOnline(value: boolean) {
      isOnline = value;
      await act(async () => reportState());
      await flushUpdates();
    },
  };
}

/** Returns a function that presses Android's back button. */
export function createBackButton() {
  const handlers = new Set<() => unknown>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return () => act(async () => [...handlers].reverse().some((handler) => handler()));
}

/** Advances the fake clock and settles the promises and renders that result. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs the updates that the router, sheets and TanStack Query have scheduled. */
export function flushUpdates() {
  return advanceTime(50);
}

export async function readStorage(): Promise<Record<string, string>> {
  return Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** All keys and values of the device's storage as one string. */
export async function readStoredText() {
  return JSON.stringify(await readStorage());
}
