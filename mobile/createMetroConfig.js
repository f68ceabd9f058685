const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** NativeWind reads its configuration from the working directory, which must be `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Cached modules hold the inlined API address, and Metro's own cache key omits it.
  const cacheVersion = `${config.cacheVersion}:${process.env.EXPO_PUBLIC_API_URL ?? ''}`;
  return withNativeWind(
    { ...config, cacheVersion },
    {
      input: require.resolve('./src/theme/global.css'),
      inlineRem: 16,
      disableTypeScriptGeneration: true,
    },
  );
};
