const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** NativeWind reads its configuration from the working directory, which must be `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  return withNativeWind(getDefaultConfig(projectRoot), {
    input: require.resolve('./src/theme/global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
