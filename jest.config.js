// Workers inherit the variable, so every test runs in the users' time zone.
process.env.TZ = 'Asia/Kolkata';

/** Packages that ship only ES modules, JSX or Flow, and so need Babel. */
const untranspiledPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@bam.tech',
  '@exodus',
  '@mapbox',
  '@sayem314',
  '@shopify',
  '@tmcw',
  'lineclip',
  'polylabel',
  'tinyqueue',
  'uuid',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  roots: [
    '<rootDir>/src',
    '<rootDir>/test',
    '<rootDir>/dev',
    '<rootDir>/scripts',
  ],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(bundle|e2e)/'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
};

module.exports = {
  projects: [
    // The preset resolves platform files as iOS.
    {
      ...sharedConfig,
      displayName: 'default',
      testMatch: ['**/*.test.{ts,tsx}', '!**/*.android.test.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['<rootDir>/test/app/*.test.ts'],
    },
  ],
  // The first render of a screen transforms React Native itself.
  testTimeout: 120_000,
};
