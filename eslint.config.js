const {readdirSync} = require('node:fs');
const path = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const {defineConfig, globalIgnores} = require('eslint/config');
const globals = require('globals');

const APP_SOURCES = ['src/**/*.js', 'App.js', 'index.js'];
const TEST_FILES = ['**/*.test.js', 'test/**/*.js'];

const featureZones = readdirSync(path.join(__dirname, 'src/features')).map(
  name => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: [`./${name}`],
    message: 'A feature reaches another only by navigation.',
  }),
);

const layerZones = [
  {
    target: ['./src', './App.js', './index.js'],
    from: ['./dev', './e2e', './test', './scripts', './bench'],
  },
  {target: './src/domain', from: './src', except: ['./domain']},
  {target: './src/db', from: './src', except: ['./db', './domain']},
  {
    target: [
      'components',
      'config',
      'hooks',
      'services',
      'store',
      'sync',
      'theme',
    ].map(name => `./src/${name}`),
    from: './src/features',
  },
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'android',
    'ios',
    'assets/generated',
    'server/.venv',
    'src/gen',
    'test-results',
  ]),
  expoConfig,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'import/named': 'error',
      // Playwright requires a fixture's first parameter to be an object pattern.
      'no-empty-pattern': ['error', {allowObjectPatternsAsParameters: true}],
      'no-shadow': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: APP_SOURCES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {zones: [...layerZones, ...featureZones]},
      ],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {ignores: APP_SOURCES, languageOptions: {globals: globals.node}},
  {
    files: TEST_FILES,
    languageOptions: {globals: {...globals.jest, ...globals.node}},
  },
]);
