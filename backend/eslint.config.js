import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

/** The layers that each directory of src/ may import, besides domain, schemas and errors. */
const ALLOWED_IMPORTS = {
  routes: ['middleware', 'services', 'repositories', 'db'],
  middleware: ['services', 'repositories', 'db'],
  cli: ['importer', 'services', 'repositories', 'db'],
  services: ['clients', 'prompts', 'repositories', 'db', 'files'],
  clients: ['prompts'],
  repositories: ['db'],
  importer: ['files'],
  prompts: [],
  db: [],
  files: [],
  domain: [],
  schemas: [],
};

const DEV_CODE_PATTERN = {
  regex: '\\./(dev|test|evals|benchmarks|scripts)/',
  message: 'src/ must not import development or test code.',
};

function createLayerConfig([layer, lowerLayers]) {
  const allowedLayers = [...lowerLayers, 'domain', 'schemas'];
  const forbiddenLayers = Object.keys(ALLOWED_IMPORTS).filter(
    (name) => name !== layer && !allowedLayers.includes(name),
  );
  const layerPattern = {
    regex: `\\.\\./((${forbiddenLayers.join('|')})/|(app|main)\\.ts)`,
    message: `src/${layer} may import only: ${allowedLayers.join(', ')}.`,
  };
  return {
    files: [`src/${layer}/**`],
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_CODE_PATTERN, layerPattern] }] },
  };
}

export default defineConfig(
  { ignores: ['dist'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['{src,dev,evals,benchmarks,scripts}/**/*.ts'],
    ignores: ['**/__tests__/**'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_CODE_PATTERN] }] },
  },
  Object.entries(ALLOWED_IMPORTS).map(createLayerConfig),
);
