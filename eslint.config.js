const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const lingui = require('eslint-plugin-lingui');
const globals = require('globals');

/** From the top down. A layer may import only from its own and those below it. */
const LAYERS = [
  'app',
  'components',
  'hooks',
  'contexts',
  'wording',
  ...['device', 'printing', 'forms', 'review', 'recovery', 'transfer', 'store', 'storage', 'ads'].map(
    (name) => `services/${name}`,
  ),
  'theme',
  'utils',
  ...['pairing', 'service-book', 'doubts', 'figures', 'log', 'numbers'].map((name) => `domain/${name}`),
];
/** An import's steps, from the last to the first. None imports from a later one. */
const IMPORT_STEPS = ['meeting', 'records', 'rows', 'columns', 'tables', 'bytes', 'cells'].map(
  (name) => `services/transfer/import/${name}`,
);
const downwardsOnly = (folders) =>
  folders.map((target, i) => ({
    target,
    from: ['testing', ...folders.slice(0, i)],
    message: 'Imports run downwards only.',
  }));
const TESTS = ['**/*.test.{ts,tsx}', 'testing/**'];

module.exports = defineConfig([
  expo,
  { ignores: ['dist', 'build', 'android', 'ios', '.expo', 'test-results'] },
  {
    rules: {
      // It parses every library again, for what the type check already does.
      'import/namespace': 'off',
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
    files: LAYERS.map((folder) => `${folder}/**`),
    ignores: TESTS,
    rules: {
      'import/no-default-export': 'error',
      'import/no-restricted-paths': ['error', { zones: [...downwardsOnly(LAYERS), ...downwardsOnly(IMPORT_STEPS)] }],
      'no-restricted-syntax': ['error', { selector: 'CatchClause[param=null]', message: 'An error keeps its cause.' }],
    },
  },
  {
    files: ['domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\./|@/domain/)', message: 'The domain imports nothing.' }] },
      ],
    },
  },
  {
    files: ['services/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react', allowTypeImports: true, message: 'Services hold no React.' },
        {
          name: '@lingui/core/macro',
          message: 'Services give a code and its values. Words are chosen nearer the screen.',
        },
      ],
    },
  },
  {
    files: ['app/**', 'components/**', 'contexts/**', 'hooks/**', 'wording/**', 'utils/**'],
    ignores: [
      ...TESTS,
      'components/charts/paths.ts',
      'components/charts/frame.ts',
      'components/vehicles/VehicleIcon.tsx',
      'utils/typedNumber.ts',
    ],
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
          ignoreFunctions: [
            'RegExp',
            'laterScreen',
            '*.component',
            '*.navigate',
            'StackActions.*',
            'Error',
            'console.*',
            '*.querySelector',
          ],
        },
      ],
      // The rule above would pass a lower-case word as a name in code.
      'react/jsx-no-literals': ['error', { allowedStrings: ['–'] }],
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
