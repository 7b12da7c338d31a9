const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Imports run down this list and never back up. */
const LAYERS = [
  'app',
  'screens',
  'practice',
  'players',
  'gate',
  'state',
  'components',
  'services',
  'constants',
  'types',
];

const upwardImports = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `src/${above}`),
  message: `Imports run down this list: ${LAYERS.join(', ')}.`,
}));

module.exports = defineConfig([
  { ignores: ['dist', 'build', '.expo', 'android', 'ios', 'test-results'] },
  expo,
  {
    files: ['src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: upwardImports }],
      'no-restricted-properties': [
        'error',
        { object: 'AbortSignal', property: 'timeout', message: 'React Native lacks it.' },
        { object: 'Intl', property: 'Segmenter', message: 'Hermes lacks it.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Property[key.name='display'] Literal[value='none']",
          message: 'iOS recycles the views under it, and their gestures stop working. Unmount it.',
        },
        {
          selector: 'JSXAttribute[name.name=/^(aria-live|accessibilityLiveRegion)$/]',
          message: 'A phone may say nothing. Use useAnnouncement.',
        },
      ],
    },
  },
  {
    files: ['src/practice/rules/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\./|@/types/)', message: 'The rules import only types.' }] },
      ],
      'no-restricted-globals': ['error', 'Date', 'performance', 'setTimeout', 'localStorage'],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Take randomness as an argument.' },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}', '**/__tests__/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
