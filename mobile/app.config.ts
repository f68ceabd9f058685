import type { ConfigContext } from 'expo/config';

/** Fails the build unless the API address is https. `config` is the content of app.json. */
export default function validateConfig({ config }: ConfigContext): ConfigContext['config'] {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL; received "${apiUrl}"`);
  }
  return config;
}
