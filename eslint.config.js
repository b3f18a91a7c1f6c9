const reactNativeConfig = require('@react-native/eslint-config/flat');
const i18nextPlugin = require('eslint-plugin-i18next');
const { importRuleConfigs } = require('./scripts/eslint/importRules');

/** Matches props such as label, title, confirmLabel and accessibilityHint. */
const USER_TEXT_PROP =
  /^(label|title|subtitle|message|placeholder|hint|text|description|caption|alt|aria-label)$|(Label|Title|Message|Placeholder|Hint)$/;
const LITERAL_TEXT_MESSAGE = 'Text for users must come from src/i18n';
const UNGUARDED_CONTROLS = [
  'Pressable',
  'Switch',
  'TouchableHighlight',
  'TouchableNativeFeedback',
  'TouchableOpacity',
  'TouchableWithoutFeedback',
];

module.exports = [
  {
    ignores: [
      'android',
      'ios',
      'vendor',
      'dist',
      'coverage',
      '.cache',
      'test-results',
    ],
  },
  ...reactNativeConfig.map(config =>
    config.files?.includes('**/*.ts')
      ? { ...config, files: [...config.files, '**/*.mts'] }
      : config,
  ),
  ...importRuleConfigs,
  {
    files: ['App.tsx', 'src/**/*.tsx'],
    ignores: ['**/*.test.tsx'],
    plugins: { i18next: i18nextPlugin },
    rules: {
      // The plugin skips elements nested in other props, such as a render function.
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXAttribute JSXElement :matches(JSXText, JSXAttribute[name.name=${USER_TEXT_PROP}] > Literal)[value=/[a-z]/i]`,
          message: LITERAL_TEXT_MESSAGE,
        },
      ],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          message: LITERAL_TEXT_MESSAGE,
          'should-validate-template': true,
          'jsx-attributes': { include: [USER_TEXT_PROP] },
          'object-properties': { include: [USER_TEXT_PROP] },
          callees: {
            exclude: [
              't',
              'format\\w*',
              'render\\w*',
              'get\\w*',
              'includes',
              'has',
              'watch',
            ],
          },
          words: { exclude: [/^\P{L}+$/u] },
        },
      ],
    },
  },
  {
    files: ['src/{components,screens,navigation}/**/*.tsx'],
    ignores: ['src/components/ui/Touchable.tsx'],
    rules: {
      'react/forbid-elements': [
        'error',
        {
          forbid: UNGUARDED_CONTROLS.map(element => ({
            element,
            message: 'use Touchable, which ignores a double tap',
          })),
        },
      ],
    },
  },
  {
    files: ['test/**', '**/*.test.{ts,tsx}'],
    languageOptions: { globals: { jest: 'readonly' } },
    rules: {
      'jest/expect-expect': [
        'error',
        {
          assertFunctionNames: [
            'expect*',
            'expect.*',
            'assert*',
            'assert.*',
            'fc.assert',
          ],
        },
      ],
    },
  },
  {
    // Playwright's expect takes a message as its second argument.
    files: ['test/e2e/**'],
    rules: { 'jest/valid-expect': ['error', { maxArgs: 2 }] },
  },
];
