const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const lingui = require('eslint-plugin-lingui');
const globals = require('globals');

/** From the top down. A layer may import only from its own and those below it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['services/store', 'services/transfer'],
  ['services/ads', 'services/storage'],
  ['theme', 'utils'],
  ['services/domain'],
];
const TESTS = ['**/*.test.{ts,tsx}', 'testing/**'];

module.exports = defineConfig([
  expo,
  { ignores: ['dist', 'build', 'android', 'ios', '.expo', 'test-results'] },
  {
    rules: {
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
        },
      ],
    },
    settings: { 'import/internal-regex': '^@/', 'import/resolver': { typescript: true } },
  },
  {
    files: LAYERS.flat().map((folder) => `${folder}/**`),
    ignores: TESTS,
    rules: {
      'import/no-default-export': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: LAYERS.map((target, i) => ({
            target,
            from: ['testing', ...LAYERS.slice(0, i).flat()],
            message: 'Imports run downwards only.',
          })),
        },
      ],
    },
  },
  {
    files: ['services/domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\./)', message: 'The domain imports nothing.' }] },
      ],
    },
  },
  {
    files: ['services/store/**', 'services/transfer/**', 'services/storage/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react', message: 'Services hold no React.' },
        {
          name: '@lingui/core/macro',
          message: 'Services give a code and its values. Words are chosen nearer the screen.',
        },
      ],
    },
  },
  {
    files: ['app/**', 'components/**', 'contexts/**', 'hooks/**', 'utils/**'],
    ignores: [...TESTS, 'components/charts/paths.ts', 'components/charts/frame.ts', 'utils/typedNumber.ts'],
    plugins: { lingui },
    rules: {
      'lingui/t-call-in-function': 'error',
      'lingui/no-expression-in-message': 'error',
      'lingui/no-unlocalized-strings': [
        'error',
        {
          // A name in code: one word with no capital at its start, or with only capitals.
          ignore: ['^(?![A-Z])\\S*$', '^[A-Z]+$', '^[^A-Za-z]*$'],
          ignoreNames: [
            'testID',
            'name',
            'screen',
            'd',
            'id',
            'keyExtractor',
            'boxShadow',
            'font',
            'border',
            'padding',
          ],
          ignoreFunctions: ['*.navigate', 'StackActions.*', 'Error', 'console.*', '*.querySelector'],
        },
      ],
      // The rule above would pass a lower-case word as a name in code.
      'react/jsx-no-literals': ['error', { allowedStrings: ['–'] }],
    },
  },
  {
    files: LAYERS.flat().map((folder) => `${folder}/**`),
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': ['error', { selector: 'CatchClause[param=null]', message: 'An error keeps its cause.' }],
    },
  },
  { files: ['*.js', 'plugins/**', 'scripts/**', 'e2e/**', 'bench/**'], languageOptions: { globals: globals.node } },
  {
    files: TESTS,
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    // Jest's mock factories cannot use imports.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
