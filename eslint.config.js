import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import globals from 'globals';

const FIREBASE = { group: ['firebase', 'firebase/*'], message: 'Only src/api talks to Firebase.' };
const zone = (target, from) => ({ target, from });
const src = (...folders) => folders.map((folder) => `./mobile/src/${folder}`);

const HERMES_MESSAGE = 'Hermes, the engine on phones, lacks it.';
const restrictProperties = (object, properties) =>
  properties.map((property) => ({ object, property, message: HERMES_MESSAGE }));

// Node or browsers have these and Hermes (260318099.0.5) does not, so only lint can catch them.
const PROPERTIES_MISSING_IN_HERMES = [
  ...['toSorted', 'toBase64', 'toHex', 'getOrInsert', 'getOrInsertComputed', 'formatRange'].map(
    (property) => ({ property, message: HERMES_MESSAGE }),
  ),
  ...restrictProperties('Array', ['fromAsync']),
  ...restrictProperties('JSON', ['rawJSON']),
  ...restrictProperties('RegExp', ['escape']),
  ...restrictProperties('Uint8Array', ['fromBase64', 'fromHex']),
  ...restrictProperties('Intl', [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ]),
];
const GLOBALS_MISSING_IN_HERMES = [
  'Atomics',
  'BroadcastChannel',
  'Buffer',
  'CompressionStream',
  'DecompressionStream',
  'DOMParser',
  'SharedArrayBuffer',
  'Temporal',
  'WebAssembly',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
].map((name) => ({ name, message: HERMES_MESSAGE }));

export default [
  { ignores: ['**/dist/', '**/.expo/', '.data/', 'test-results/'] },
  ...expo,
  prettier,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-empty': 'error',
      'no-undef': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            zone(['./mobile', './backend', './core', './support'], ['./dev', './test']),
            zone('./core', ['./mobile', './backend', './support']),
            zone('./backend', ['./mobile', './support']),
            zone(['./mobile', './support'], './backend'),
            zone(src('screens', 'components'), src('api')),
            zone(src('components', 'hooks'), src('screens')),
            zone(src('store'), src('screens', 'components', 'hooks')),
            zone(src('api', 'device', 'services', 'utils'), src('screens', 'components', 'hooks', 'store')),
          ],
        },
      ],
    },
  },
  {
    files: ['backend/**', 'dev/**', 'test/**', 'scripts/**', '**/*.config.js'],
    languageOptions: { globals: globals.node },
    // Expo inlines process.env only in app bundles; these files run in Node.
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  { files: ['test/native/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['mobile/**', 'core/**', 'dev/app/**'],
    ignores: ['**/*.web.js', 'mobile/map-page/**', '**/public/**'],
    rules: {
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_IN_HERMES],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
    },
  },
  {
    files: ['mobile/**'],
    ignores: ['mobile/src/api/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [FIREBASE] }] },
  },
  {
    files: ['mobile/src/screens/**', 'mobile/src/components/**', 'mobile/src/navigation/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from the theme.',
        },
        { selector: 'JSXText[value=/[a-z]{2}/i]', message: 'Take words from the dictionary.' },
      ],
    },
  },
  {
    files: ['core/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(node:|react|expo|firebase)', message: 'Core is pure: no React, Firebase or I/O.' },
          ],
        },
      ],
    },
  },
];
