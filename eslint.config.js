const { builtinModules } = require('node:module');
const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** A layer may import those after it, never those before. */
const layers = [
  'startup',
  'screens',
  'map',
  'ui',
  'device',
  'actions',
  'report',
  'exchange',
  'storage',
  'basemap',
  'drawing',
  'subscription',
  'trench',
  'i18n',
];
const isCore = (layer) => layers.indexOf(layer) >= layers.indexOf('actions');
const mayKnowPlatform = (layer) => ['map', 'ui', 'device'].includes(layer);

const tests = ['**/*.test.{ts,tsx}'];

function forbiddenImports(layer) {
  return [
    { regex: '^lodash$', message: 'Import the one function, as lodash/name.' },
    { regex: '^lucide-react-native$', allowTypeImports: true, message: 'Import the one icon.' },
    { regex: '^~testing/', message: 'Only tests may use testing/.' },
    {
      regex: `^(node:.*|${builtinModules.join('|')})$`,
      message: 'A phone has no Node.',
    },
    layer !== 'actions' && {
      regex: '^@/actions/writePath$',
      message: 'Only actions/ may write. Call an action.',
    },
    !isCore(layer) && {
      regex: '^@/storage/(trenchRows|preferenceRows)$',
      message: 'Rows are read and written through actions/.',
    },
    isCore(layer) && {
      regex: '^(react|@react|expo|@expo|zustand$)',
      message: 'From actions/ down there is no React or Expo. Declare an interface in the core.',
    },
    !mayKnowPlatform(layer) && {
      regex: '^react-native$',
      importNames: ['Platform'],
      message: 'Platform branches live in device/, map/ and ui/.',
    },
  ].filter(Boolean);
}

const browserGlobals = ['window', 'document', 'navigator', 'localStorage', 'location', 'self'];
const nodeGlobals = ['Buffer', '__dirname', 'global'];
const hermesLacksGlobals = ['crypto', 'WebAssembly', 'CompressionStream', 'DecompressionStream'];
const hermesLacksSyntax = [
  {
    selector: 'MemberExpression[property.name="toSorted"]',
    message: 'Hermes has no toSorted. Use lodash/sortBy, or sort a copy.',
  },
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
    message: 'Of Intl, Hermes has only Collator, NumberFormat and DateTimeFormat.',
  },
];

const word = '/[A-Za-zÆØÅæøå]{3,}/';
const shownProps =
  '/^(label|title|placeholder|hint|message|alt|aria-label|accessibility(Label|Hint))$/';
const untranslatedText = [
  `JSXText[value=${word}]`,
  `JSXElement > JSXExpressionContainer > Literal[value=${word}]`,
  `JSXAttribute[name.name=${shownProps}] > Literal[value=${word}]`,
].map((selector) => ({ selector, message: 'Put words in src/i18n, in every language.' }));

const readWhileRendering = {
  selector:
    ':function[id.name=/^(use|[A-Z])/] :function MemberExpression[computed=false] > TSNonNullExpression.object > :matches(Identifier, MemberExpression[computed=false][property.name!="current"])',
  message: 'React Compiler may read this while rendering, when it is not there. Use ?. or a guard.',
};

module.exports = defineConfig(
  globalIgnores(['dist', '.cache', '.expo', 'ios', 'android', 'test-results', 'expo-env.d.ts']),
  expo,
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescript.configs.recommended] },
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      // The type check and the bundler resolve every import, platform siblings included.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_', varsIgnorePattern: '^_' },
      ],
      // Metro finds assets by require, and Jest's mock factories cannot import.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  { ignores: ['app/**', 'src/**'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**'], languageOptions: { globals: globals.jest } },
  {
    files: [...tests, '{e2e,bench,testing}/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      // Playwright reads which fixtures a function needs from its first parameter's pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    // There is no React here, so a function named `use` is no hook.
    files: ['{e2e,bench,testing}/**', ...layers.filter(isCore).map((layer) => `src/${layer}/**`)],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'react-hooks/exhaustive-deps': 'off' },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        ...untranslatedText,
        ...hermesLacksSyntax,
        readWhileRendering,
      ],
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: [...tests, '**/*.web.{ts,tsx}', '**/[bB]rowser*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...[...browserGlobals, ...nodeGlobals, ...hermesLacksGlobals].map((name) => ({
          name,
          message:
            'A phone does not have this. Code for the browser goes in x.web.ts or browserX.ts.',
        })),
      ],
    },
  },
  layers.map((layer) => ({
    files: [`src/${layer}/**/*.{ts,tsx}`],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: forbiddenImports(layer) }],
    },
  })),
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: tests,
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: layers.slice(1).map((layer, index) => ({
            target: `src/${layer}`,
            from: layers.slice(0, index + 1).map((above) => `src/${above}`),
            message: `Imports run down the layers: ${layers.join(' > ')}.`,
          })),
        },
      ],
    },
  },
);
