// These tests cannot import React Native, so a platform's preset would only add its load time.
const LOGIC_TEST_PATTERN = '/src/(messages|photos|rules|search|state|thread)/[^/]+\\.test\\.ts$';

const logicProject = {
  displayName: 'logic',
  roots: ['<rootDir>/src'],
  testRegex: LOGIC_TEST_PATTERN,
  fakeTimers: { enableGlobally: true },
  transformIgnorePatterns: ['node_modules/(?!uuid)'],
};

function buildPlatformProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testPathIgnorePatterns: [LOGIC_TEST_PATTERN],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    transformIgnorePatterns: [
      'node_modules/(?!(@react-native|react-native|@react-navigation|@shopify|uuid|standard-navigation))',
    ],
  };
}

module.exports = {
  projects: [logicProject, ...['ios', 'android'].map(buildPlatformProject)],
  testTimeout: 120_000,
  // Jest's default on two cores is a single process, whose heap grows with each test file.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1GB',
};
