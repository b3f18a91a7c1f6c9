/** From the highest layer to the lowest. A layer may import its own and any lower one. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'context'],
  ['usecases'],
  ['services'],
  ['repositories'],
  ['database'],
  // Every layer may import these leaves.
  ['domain', 'adapters', 'theme', 'i18n'],
];

/** Libraries with native code that the browser and Jest replace with a stand-in adapter. */
const NATIVE_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/(datetimepicker|geolocation|netinfo)',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  '@shopify/react-native-skia',
  'react-native-(app-auth|background-actions|blob-util|config|file-access|fs|html-to-pdf|image-picker|keychain)',
  'react-native-(compass-heading|maps|nitro-\\w+|pdf|share|vision-camera|zip-archive)',
];

const RELATIVE_PREFIX = '^(\\.\\.?/)+';

const toolingPattern = {
  regex: `${RELATIVE_PREFIX}(dev|test|bench|scripts)(/|$)`,
  message: 'App code must work with the development tooling deleted.',
};

const nativePatterns = [
  {
    regex: `^(${NATIVE_LIBRARIES.join('|')})(/|$)`,
    allowTypeImports: true,
    message: 'Only src/adapters/native may load this library. Use an adapter.',
  },
  {
    regex: `${RELATIVE_PREFIX}(src/)?(adapters/)?native(/|$)`,
    message: 'Only index.js may import the native adapters.',
  },
];

const reactPattern = {
  regex: '^react(-native)?$',
  message: 'The domain layer holds pure functions only.',
};

function createLayerPattern(layerIndex) {
  const higherLayers = LAYERS.slice(0, layerIndex).flat();
  return {
    regex: `^(\\.\\./)+(?!navigation/routes$)(${['App', ...higherLayers].join('|')})(/|$)`,
    caseSensitive: true,
    message: 'A layer must not import a higher one.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [toolingPattern, ...patterns] },
      ],
    },
  };
}

const leafPattern = createLayerPattern(LAYERS.length - 1);

// For a file that several entries match, the last one applies.
exports.importRuleConfigs = [
  restrictImports(['index.js'], []),
  restrictImports(['App.tsx', 'src/**'], nativePatterns),
  ...LAYERS.map((directories, layerIndex) =>
    restrictImports(
      directories.map(directory => `src/${directory}/**`),
      [...nativePatterns, createLayerPattern(layerIndex)],
    ),
  ),
  restrictImports(
    ['src/domain/**'],
    [...nativePatterns, leafPattern, reactPattern],
  ),
  restrictImports(
    ['src/navigation/routes.ts'],
    [...nativePatterns, leafPattern],
  ),
  restrictImports(['src/adapters/native/**'], [leafPattern]),
];
