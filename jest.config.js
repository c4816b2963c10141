// Packages that publish ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '@noble',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'd3-[^/]+',
  'immer',
  'internmap',
  'p-limit',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
  'uuid',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/__tests__/support/setup.js',
    '<rootDir>/__tests__/support/setupModal.js',
  ],
  transform: {'^.+\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  // The first test that renders App also transforms its modules.
  testTimeout: 120000,
};
