import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { monitorConnectivity, refreshConnectivity } from '../connectivity';

let mockNativeState;
let stopMonitoring;

// The real library runs over a mock of its native module.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/src'),
);
jest.mock('@react-native-community/netinfo/src/internal/nativeModule', () => ({
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: async () => mockNativeState,
}));

/** Only Android includes `isInternetReachable` in `nativeState`. */
async function reportNativeState(nativeState) {
  mockNativeState = nativeState;
  refreshConnectivity();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn().mockResolvedValue({ ok: true });
  mockNativeState = { isConnected: true };
  stopMonitoring = monitorConnectivity('https://api.test');
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => stopMonitoring());

test('probes the API instead of a third-party host', () => {
  const urls = new Set(fetch.mock.calls.map(([url]) => url));

  expect([...urls]).toEqual(['https://api.test/health']);
});

test('is offline without a connection', async () => {
  await reportNativeState({ isConnected: false });

  expect(onlineManager.isOnline()).toBe(false);
});

test('is online again once the API answers', async () => {
  await reportNativeState({ isConnected: false });

  await reportNativeState({ isConnected: true });

  expect(onlineManager.isOnline()).toBe(true);
});

test('is offline when the device is connected but the API is unreachable', async () => {
  fetch.mockRejectedValue(new TypeError('Network request failed'));

  await reportNativeState({ isConnected: true });

  expect(onlineManager.isOnline()).toBe(false);
});

test('is online when the API answers on a network that Android has not validated', async () => {
  await reportNativeState({ isConnected: true, isInternetReachable: false });

  expect(onlineManager.isOnline()).toBe(true);
});

test.each([true, false])('keeps isOnline %s while a probe runs', async (wasOnline) => {
  await reportNativeState({ isConnected: wasOnline });
  fetch.mockReturnValue(new Promise(() => undefined));

  await reportNativeState({ isConnected: true, isInternetReachable: true });

  expect(onlineManager.isOnline()).toBe(wasOnline);
});

test('is unfocused while the app is in the background', () => {
  AppState.addEventListener.mock.lastCall[1]('background');

  expect(focusManager.isFocused()).toBe(false);
});
