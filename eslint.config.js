const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** The layers that each directory of mobile/src may import, besides SHARED_LAYERS. */
const ALLOWED_IMPORTS = {
  screens: ['components', 'hooks', 'queries', 'stores', 'services'],
  hooks: ['queries', 'stores', 'services'],
  queries: ['stores', 'services'],
  stores: ['queries', 'services'],
  services: [],
  components: [],
  domain: [],
  theme: [],
};
const SHARED_LAYERS = ['domain', 'theme', 'generated'];

const TEST_FILES = ['**/__tests__/**', 'mobile/test/**', 'e2e/**'];

const DEV_CODE_PATTERN = {
  regex: '\\./(dev|test)/',
  message: 'Production code must not import development or test code.',
};

// Metro does not tree-shake, so the index of these packages adds all their modules to the bundle.
const PACKAGE_INDEX_PATHS = [
  ['lucide-react-native', 'lucide-react-native/icons/<name>'],
  ['date-fns', 'date-fns/<function>'],
  ['@expo-google-fonts/inter', '@expo-google-fonts/inter/<weight>'],
].map(([name, subpath]) => ({ name, message: `Import ${subpath}.`, allowTypeImports: true }));

function createImportRules(...patterns) {
  const options = { paths: PACKAGE_INDEX_PATHS, patterns: [DEV_CODE_PATTERN, ...patterns] };
  return { 'no-restricted-imports': ['error', options] };
}

function createLayerConfig([layer, allowedLayers]) {
  const forbiddenLayers = ['app', ...Object.keys(ALLOWED_IMPORTS)].filter(
    (name) => ![layer, ...allowedLayers, ...SHARED_LAYERS].includes(name),
  );
  return {
    files: [`mobile/src/${layer}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: createImportRules({
      regex: `\\.\\./(${forbiddenLayers.join('|')})/`,
      message: `src/${layer} may import only: ${[...allowedLayers, ...SHARED_LAYERS].join(', ')}.`,
    }),
  };
}

module.exports = defineConfig(
  { ignores: ['backend', '**/dist', '**/.expo', 'mobile/src/generated', '**/playwright-report'] },
  expoConfig,
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['mobile/*.{ts,tsx}', 'mobile/{app,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { ...createImportRules(), 'no-restricted-globals': ['error', '__DEV__'] },
  },
  Object.entries(ALLOWED_IMPORTS).map(createLayerConfig),
  // Playwright fixtures receive a callback named `use`, which is not React's hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
);
