const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** The directories of src/ that each directory may import. See docs/architecture.md. */
const ALLOWED_IMPORTS = {
  chemistry: [],
  theme: [],
  services: [],
  storage: ['chemistry', 'services'],
  formatting: ['chemistry', 'storage'],
  transfer: ['chemistry', 'storage', 'formatting'],
  store: ['chemistry', 'storage', 'formatting', 'transfer', 'services'],
  components: ['chemistry', 'formatting', 'services', 'theme'],
  screens: [
    'chemistry',
    'components',
    'formatting',
    'routes',
    'services',
    'storage',
    'store',
    'theme',
    'transfer',
  ],
  routes: ['components', 'screens', 'services', 'store', 'theme'],
};

const DEV_IMPORTS = { regex: '^[./]+/(dev|test)/', message: 'src/ must not import dev/ or test/.' };
const ADAPTER_IMPORTS = {
  regex: 'services/native/',
  message: 'Only index.js imports the native adapters.',
};
const DATE_FNS_ROOT_IMPORT = {
  regex: '^date-fns$',
  message: 'Import date-fns by subpath: Metro does not tree-shake.',
};
const COMMON_PATTERNS = [DEV_IMPORTS, ADAPTER_IMPORTS, DATE_FNS_ROOT_IMPORT];
const PACKAGE_IMPORTS = { regex: '^[^.]', message: 'src/chemistry imports no package.' };

function createImportRule([layer, allowedLayers]) {
  const forbiddenLayers = Object.keys(ALLOWED_IMPORTS).filter(
    (name) => name !== layer && !allowedLayers.includes(name),
  );
  const patterns = [
    ...COMMON_PATTERNS,
    ...(layer === 'chemistry' ? [PACKAGE_IMPORTS] : []),
    ...forbiddenLayers.map((name) => ({
      regex: `^(\\.\\./)+${name}/`,
      message: `src/${layer} must not import src/${name}.`,
    })),
  ];
  return {
    files: [`src/${layer}/**`],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const GLOBALS_MISSING_IN_HERMES = ['TextDecoder', 'Intl', 'structuredClone'];

module.exports = defineConfig(
  { ignores: ['android', 'ios', 'build', 'coverage', 'test-results', 'vendor'] },
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['index.js'], languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    extends: [reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: 'The app makes no network call.' })),
        ...GLOBALS_MISSING_IN_HERMES.map((name) => ({
          name,
          message: 'Hermes lacks all or part of this API.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'fetch', message: 'The app makes no network call.' },
        { property: 'openURL', message: 'The app has no links.' },
      ],
    },
  },
  {
    files: ['src/*.tsx'],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns: COMMON_PATTERNS }] },
  },
  Object.entries(ALLOWED_IMPORTS).map(createImportRule),
);
