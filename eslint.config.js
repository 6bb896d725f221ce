import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { PHONE_RULES } from './eslint.phone.js';

const SERVER_LAYERS = ['routes', 'controllers', 'services', 'repos', 'models'];
const SERVER_LIBRARIES = [
  'calendar',
  'exports',
  'i18n',
  'imports',
  'media',
  'pdf',
  'spreadsheets',
  'templates',
  'utils',
  'validations',
];
const MOBILE_LAYERS = ['navigation', 'screens', 'features', 'components', 'utils', 'services'];
const REACT_FILES = ['mobile/**/*.js', 'dev/preview/**/*.js'];
const TEST_FILES = ['**/*.test.js', '**/test/**/*.js'];

/** Returns the zones that stop each of `layers` from importing a layer listed before it. */
function createLayerZones(rootDirectory, layers) {
  const directories = layers.map((layer) => `${rootDirectory}/${layer}`);
  return directories.slice(1).map((target, index) => ({ target, from: directories.slice(0, index + 1) }));
}

export default defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/test-results',
    'dev/preview/public',
    'mobile/android',
    'mobile/ios',
    'screenshots',
  ]),
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: { 'import-x/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'no-else-return': 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import-x/named': 'error',
      'import-x/namespace': 'error',
      'import-x/no-duplicates': 'error',
      'import-x/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import-x/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: ['domain', 'mobile', 'server'], from: 'dev' },
            ...createLayerZones('server', SERVER_LAYERS),
            {
              target: SERVER_LIBRARIES.map((library) => `server/${library}`),
              from: SERVER_LAYERS.map((layer) => `server/${layer}`),
            },
            ...createLayerZones('mobile/src', MOBILE_LAYERS),
          ],
        },
      ],
    },
  },
  { ignores: REACT_FILES, languageOptions: { globals: globals.nodeBuiltin } },
  {
    files: REACT_FILES,
    extends: [reactHooks.configs.flat.recommended],
    languageOptions: {
      globals: { ...globals['shared-node-browser'], ...globals.commonjs, process: 'readonly' },
    },
  },
  { files: ['domain/**/*.js', 'mobile/**/*.js'], ignores: TEST_FILES, rules: PHONE_RULES },
  { files: ['mobile/**/*.test.js', 'mobile/test/**/*.js'], languageOptions: { globals: globals.jest } },
  {
    files: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', { property: 'only', message: 'It skips the other tests.' }],
    },
  },
  { files: ['dev/preview/**/*.js', 'e2e/**/*.js'], languageOptions: { globals: globals.browser } },
]);
