const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const globals = require('globals')

const TEST_FILES = ['**/*.test.js', 'dev/testing/**']

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'mobile/src/api/schema.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'jsconfig.json' } } },
    rules: {
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@dev}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'prefer-const': 'error',
    },
  },
  {
    files: ['mobile/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: '@expo/vector-icons',
              message: 'The package index bundles every icon font. Import one icon set.',
            },
          ],
          patterns: [{ regex: '(^@|/)dev/', message: 'Shipped code must not import from dev/.' }],
        },
      ],
    },
  },
  { files: ['*.js', 'dev/**'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
])
