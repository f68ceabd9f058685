import { registerRootComponent } from 'expo';
import { createApp } from './createApp';
import { secureTokenStore } from './src/services/tokenStore';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set at build time');

registerRootComponent(createApp({ apiUrl, fetch, tokenStore: secureTokenStore }));
