import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const NETWORK_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
];

const PERMISSION_NAME_PATTERN = /(?<=<uses-permission[^>]*android:name=")[^"]+/g;

interface ManifestElement {
  $: Record<string, string>;
}

interface NativeConfig {
  android: {
    manifest: {
      manifest: { 'uses-permission': ManifestElement[]; application: ManifestElement[] };
    };
  };
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
}

function readNativeConfig(): NativeConfig {
  const output = execSync('npx expo config --type introspect --json', {
    cwd: 'mobile',
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(output)._internal.modResults;
}

/** Gradle merges each library's manifest into the app's, and introspection does not. */
function listLibraryPermissions(): string[] {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .map((directory) => `./${directory}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) => readFileSync(path, 'utf8').match(PERMISSION_NAME_PATTERN) ?? []);
}

function getElementName(element: ManifestElement): string {
  return element.$['android:name'] ?? '';
}

const { android, ios } = readNativeConfig();
const { manifest } = android.manifest;

const appPermissions = manifest['uses-permission'];
const blockedPermissions = appPermissions
  .filter((permission) => permission.$['tools:node'] === 'remove')
  .map(getElementName);
const otherPermissions = [
  ...appPermissions.map(getElementName),
  ...listLibraryPermissions(),
].filter((name) => !NETWORK_PERMISSIONS.includes(name) && !blockedPermissions.includes(name));
assert.deepEqual(
  otherPermissions,
  [],
  `Android must request only network permissions; found ${otherPermissions}`,
);

assert.equal(
  manifest.application[0]?.$['android:allowBackup'],
  'false',
  'android:allowBackup must be false, so that cached chats are not backed up',
);

const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
const iosCapabilities = [...usageKeys, ...Object.keys(ios.entitlements)];
assert.deepEqual(
  iosCapabilities,
  [],
  `iOS must request no permission or entitlement; found ${iosCapabilities}`,
);

console.log('The native configuration requests only network access and disables Android backup.');
