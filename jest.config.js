// Workers inherit the variable, so every test runs in the users' time zone.
process.env.TZ = 'Asia/Kolkata';

/** Packages that ship only ES modules, JSX or Flow, and so need Babel. */
const untranspiledPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@bam.tech',
  '@mapbox',
  '@sayem314',
  '@shopify',
  '@tmcw',
  'geojson-vt',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: [
    '<rootDir>/src',
    '<rootDir>/test',
    '<rootDir>/dev',
    '<rootDir>/scripts',
  ],
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/e2e/'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/test/setup.js',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
  // The first render of a screen transforms React Native itself.
  testTimeout: 120_000,
};
