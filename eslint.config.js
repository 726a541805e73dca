const { defineConfig } = require('eslint/config');
const globals = require('globals');

const UI_DIRECTORIES = ['screens', 'components', 'navigation'];

/** For each directory, the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  navigation: ['services', 'config'],
  screens: ['services', 'config', 'navigation'],
  components: ['services', 'config', 'navigation', 'screens'],
  hooks: UI_DIRECTORIES,
  stores: [...UI_DIRECTORIES, 'hooks'],
  services: [...UI_DIRECTORIES, 'hooks', 'stores'],
  utils: [...UI_DIRECTORIES, 'hooks', 'stores', 'services'],
  config: [...UI_DIRECTORIES, 'hooks', 'stores', 'services'],
  'App.js': [],
  'index.js': [],
};

const zones = Object.entries(FORBIDDEN_IMPORTS).map(([target, directories]) => ({
  target,
  from: [...directories, 'dev', '__tests__', 'e2e'],
}));

module.exports = defineConfig([
  { ignores: ['dist/', 'public/', 'android/', 'ios/', 'server/', '.expo/', '**/*.d.ts'] },
  require('eslint-config-expo/flat'),
  require('eslint-config-prettier/flat'),
  { rules: { 'import/no-restricted-paths': ['error', { zones }] } },
  {
    files: UI_DIRECTORIES.map((directory) => `${directory}/**`),
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from utils/theme.js.',
        },
      ],
    },
  },
  {
    files: ['__tests__/**', '__mocks__/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['*.config.js', 'e2e/**', 'plugins/**', 'scripts/**', 'dev/**'],
    languageOptions: { globals: globals.node },
  },
]);
