import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'mobile/dist';
const MAX_BYTECODE_SIZE_BYTES = 5_000_000;
const DEV_MODULE_PATTERN = /(^|\/)(dev|test|__tests__)\//;
const TRACKING_PACKAGE_PATTERN =
  /node_modules\/(@[^/]+\/)?[^/]*(analytics|firebase|sentry|amplitude|mixpanel|posthog|appsflyer|admob|mobile-ads|fbsdk|insights)/;

function checkBundle(platform: string, bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const appModules = sources.filter((source) => !source.includes('node_modules/'));
  assert(
    appModules.some((source) => source.endsWith('/createApp.tsx')),
    `The ${platform} source map must list createApp.tsx`,
  );

  const forbiddenModules = [
    ...appModules.filter((source) => DEV_MODULE_PATTERN.test(source)),
    ...sources.filter((source) => TRACKING_PACKAGE_PATTERN.test(source)),
  ];
  assert.deepEqual(
    forbiddenModules,
    [],
    `The ${platform} bundle must hold no development, test or tracking module; found ${forbiddenModules}`,
  );

  const { size } = statSync(bundlePath);
  assert(
    size <= MAX_BYTECODE_SIZE_BYTES,
    `The ${platform} bytecode must be at most ${MAX_BYTECODE_SIZE_BYTES} bytes; it is ${size}`,
  );
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode from ${sources.length} modules`,
  );
}

const { fileMetadata } = JSON.parse(
  readFileSync(path.join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'),
);
for (const platform of ['ios', 'android']) {
  checkBundle(platform, path.join(EXPORT_DIRECTORY, fileMetadata[platform].bundle));
}
