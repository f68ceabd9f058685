const ES_MODULE_PACKAGES = [
  '@dicebear',
  '@expo',
  '@gorhom',
  '@jsamr',
  '@react-native',
  '@shopify/flash-list',
  'expo',
  'github-slugger',
  'lucide-react-native',
  'marked',
  'nativewind',
  'react-native',
  'standard-navigation',
  'uuid',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/__tests__/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/resetDevice.ts'],
    // Metro uses these source entries. The CommonJS builds' worklets capture all of react-native.
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // With a cold cache, the first test of a file transforms the whole app.
  testTimeout: 240_000,
  maxWorkers: '100%',
  // A worker retains the modules of each file that it ran, and would exhaust its heap.
  workerIdleMemoryLimit: '1GB',
};
