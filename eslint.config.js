const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const DEVELOPMENT_CODE = {
  regex: '^(@/|(\\.\\./)+|\\./)(dev|test|benchmarks)/',
  message: 'Production code must not import dev/, test/ or benchmarks/.',
};
const SERVER_CODE = {
  regex: '^(@/|(\\.\\./)+|\\./|@dropby/)server',
  message: 'The app and the server share only @dropby/feed-schema.',
};
const APP_CODE = {
  regex: '^(@/|(\\.\\./){2,}(app|src)/)',
  message: 'The app and the server share only @dropby/feed-schema.',
};
const PARENT_DIRECTORY = {
  regex: '^\\.\\./',
  message: 'Import from other directories through the @/ alias.',
};
const FRAMEWORK_CODE = {
  regex: '^(react|expo|@expo/|@react-|@tanstack/|axios|zustand|node:)',
  message: 'src/domain contains pure functions without React, Expo or I/O.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

/** Forbids `files` to import app/ or the listed directories of src/. */
function restrictLayer(files, forbiddenDirectories, extraPatterns = []) {
  const higherLayers = {
    regex: `^@/(app|src/(${forbiddenDirectories.join('|')}))/`,
    message: 'This import is against the direction in docs/architecture.md.',
  };
  return restrictImports(files, [
    DEVELOPMENT_CODE,
    SERVER_CODE,
    PARENT_DIRECTORY,
    higherLayers,
    ...extraPatterns,
  ]);
}

const USER_INTERFACE_DIRECTORIES = ['adapters', 'components', 'hooks', 'styles', 'theme'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: { parser: require('@typescript-eslint/parser') },
    plugins: { '@typescript-eslint': require('@typescript-eslint/eslint-plugin') },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      // The compiler checks these, and the test runners fail on them.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-undef': 'off',
      'no-unused-vars': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: ['test/**', 'server/test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  // Metro inlines environment variables, but these scripts run in Node.
  { files: ['**/*.mts'], rules: { 'expo/no-dynamic-env-var': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['index.ts'], [DEVELOPMENT_CODE, SERVER_CODE]),
  restrictImports(['server/src/**'], [DEVELOPMENT_CODE, APP_CODE]),
  restrictImports(
    ['app/**'],
    [
      DEVELOPMENT_CODE,
      SERVER_CODE,
      PARENT_DIRECTORY,
      { regex: '^@/src/adapters/', message: 'Only entry points and tests import adapters.' },
    ],
  ),
  restrictLayer(['src/**'], ['adapters']),
  restrictLayer(['src/components/**', 'src/styles/**'], ['adapters', 'api', 'services', 'store']),
  restrictLayer(['src/theme/**'], ['adapters', 'components', 'hooks', 'services', 'store']),
  restrictLayer(['src/services/**'], USER_INTERFACE_DIRECTORIES),
  restrictLayer(['src/store/**'], [...USER_INTERFACE_DIRECTORIES, 'services']),
  restrictLayer(
    ['src/domain/**'],
    [...USER_INTERFACE_DIRECTORIES, 'api', 'services', 'store'],
    [FRAMEWORK_CODE],
  ),
]);
