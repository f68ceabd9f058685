import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { monitorConnectivity } from '../connectivity';

function reportReachability(isInternetReachable) {
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true, isInternetReachable });
}

beforeEach(() => {
  onlineManager.setOnline(true);
  monitorConnectivity('https://api.test');
});

test('probes the API instead of a third-party host', () => {
  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://api.test/health',
    useNativeReachability: false,
  });
});

test('is offline when the device is connected but the API is unreachable', () => {
  reportReachability(false);

  expect(onlineManager.isOnline()).toBe(false);
});

test.each([true, false])('keeps isOnline %s while a probe runs', (wasOnline) => {
  reportReachability(wasOnline);

  reportReachability(null);

  expect(onlineManager.isOnline()).toBe(wasOnline);
});

test('is unfocused while the app is in the background', () => {
  AppState.addEventListener.mock.lastCall[1]('background');

  expect(focusManager.isFocused()).toBe(false);
});
