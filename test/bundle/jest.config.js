// Run by `npm run check:native`, which first writes the bundles that these tests load.
const { projects, testTimeout } = require('../../jest.config');

module.exports = {
  ...projects[0],
  rootDir: '../..',
  displayName: 'bundle',
  testMatch: ['<rootDir>/test/bundle/*.test.ts'],
  testPathIgnorePatterns: [],
  testTimeout,
};
