const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const PRODUCTION_FILES = ['index.ts', '{app,src}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

/** A layer may import only the layers listed after it. */
const LAYERS = [
  'app',
  'src/components',
  'src/hooks',
  'src/store',
  'src/theme',
  'src/storage',
  'src/services',
  'src/logic',
];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports must follow ${LAYERS.join(' > ')}.`,
  })),
  { target: 'src/theme', from: ['src/storage', 'src/services'], message: 'src/theme performs no I/O.' },
  {
    target: ['index.ts', 'app', 'src'],
    from: ['dev', 'test', 'e2e', 'scripts'],
    message: 'Production code must not import development code.',
  },
];

const IMPORT_ORDER = {
  groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
  pathGroups: [{ pattern: '@/**', group: 'internal' }],
  'newlines-between': 'always',
  alphabetize: { order: 'asc', caseInsensitive: true },
};

const PACKAGE_ROOT_IMPORTS = {
  regex: '^(lodash|lucide-react-native(/icons)?|@expo-google-fonts/[^/]+)$',
  allowTypeImports: true,
  message: 'Import a subpath: the package root adds the whole package to the bundle.',
};

const FRAMEWORK_IMPORTS = {
  regex: '^@?(react|expo)($|[-/])',
  message: 'src/logic must not depend on React or Expo.',
};

const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const CURRENT_TIME_MESSAGE = 'Pass the current time as a parameter.';

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'build', 'coverage', '**/.expo', '**/expo-env.d.ts']),
  expoConfig,
  {
    // The import rules otherwise parse every dependency.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      curly: ['error', 'multi-line'],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': ['error', IMPORT_ORDER],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Development code belongs in dev/.' }],
      'no-restricted-imports': ['error', { patterns: [PACKAGE_ROOT_IMPORTS] }],
      'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
    },
  },
  {
    files: ['src/logic/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [PACKAGE_ROOT_IMPORTS, FRAMEWORK_IMPORTS] }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[object.name="Date"][property.name="now"]',
          message: CURRENT_TIME_MESSAGE,
        },
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: CURRENT_TIME_MESSAGE },
      ],
    },
  },
]);
