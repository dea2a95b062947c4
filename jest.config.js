const untranspiled = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@notifee',
  'immer',
  'react-redux',
  'uuid',
];
const transformIgnorePatterns = [`node_modules/(?!${untranspiled.join('|')})`];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/test'],
      testMatch: ['**/test/{data,domain,store,native}/**/*.test.js'],
      setupFiles: ['<rootDir>/test/setup/fastCheck.js'],
      transformIgnorePatterns,
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/test'],
      testMatch: ['**/test/{app,services}/**/*.test.js'],
      setupFiles: ['<rootDir>/test/setup/nativeModules.js'],
      transformIgnorePatterns,
    },
  ],
};
