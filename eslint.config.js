const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**'];

/** The app's layers, top first. A layer imports only from the layers below it. */
const APP_LAYERS = [
  ['src/app'],
  ['src/lib/components'],
  ['src/lib/hooks'],
  ['src/lib/practice', 'src/lib/transliteration'],
  ['src/lib/data', 'src/lib/dictionary'],
  ['src/lib/services'],
  ['src/lib/scan'],
];

const IMPORT_ZONES = [
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1).flat(),
  })),
  { target: ['src', 'index.ts'], from: ['dev', 'test', 'scripts', 'server'] },
  { target: 'server', from: ['src', 'dev', 'test', 'scripts'] },
  { target: 'common', from: ['src', 'dev', 'test', 'scripts', 'server'] },
  { target: 'scripts', from: ['dev'] },
  {
    target: APP_LAYERS.flat().filter((layer) => layer !== 'src/lib/services'),
    from: 'src/lib/services/device',
    message: 'Only an entry point imports device services. Call useServices() instead.',
  },
];

const MISSING_IN_HERMES = 'Hermes does not implement this API.';
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'RegExp', property: 'escape' },
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
];
const HERMES_MISSING_SYNTAX = [
  'Literal[regex.flags=/v/]',
  // Iterator helpers, such as map.values().filter(...).
  'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
];

module.exports = defineConfig([
  { ignores: ['generated', '**/dist', '**/.expo', 'android', 'ios'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // Libraries such as fast-check and sharp document their default export as the API.
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // Only the app's bundle inlines environment variables.
    files: ['server/**', 'scripts/**', 'test/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['**/*.js', '**/*.cjs'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['src/**', 'common/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: MISSING_IN_HERMES },
        { name: 'Iterator', message: MISSING_IN_HERMES },
        { name: 'Buffer', message: MISSING_IN_HERMES },
        { name: '__DEV__', message: 'The dev entry hands stand-ins in as services.' },
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: MISSING_IN_HERMES })),
      ],
      'no-restricted-syntax': [
        'error',
        ...HERMES_MISSING_SYNTAX.map((selector) => ({ selector, message: MISSING_IN_HERMES })),
      ],
    },
  },
  {
    files: ['common/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*'] }] },
  },
]);
