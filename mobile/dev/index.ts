import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createApp } from '../createApp';
import { secureTokenStore } from '../src/services/tokenStore';
import { browserTokenStore } from './browserTokenStore';

const DEV_API_PORT = 3000;

const isBrowser = Platform.OS === 'web';

function getDevApiUrl(): string {
  const devServerHost = isBrowser ? window.location.host : Constants.expoConfig?.hostUri;
  return `http://${new URL(`http://${devServerHost}`).hostname}:${DEV_API_PORT}`;
}

registerRootComponent(
  createApp({
    apiUrl: process.env.EXPO_PUBLIC_API_URL || getDevApiUrl(),
    // A browser's fetch throws when it is called as a method of another object.
    fetch: (request, init) => fetch(request, init),
    tokenStore: isBrowser ? browserTokenStore : secureTokenStore,
  }),
);
