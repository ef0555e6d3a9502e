/** Jest runs the native trees and adapters; Vitest runs everything else. */
const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/app', '<rootDir>/src'],
  testMatch: ['**/*.native.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/scripts/testing/nativeModules.ts',
  ],
  moduleNameMapper: { '\\.css$': '<rootDir>/scripts/testing/noStyles.js' },
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 120_000,
};
