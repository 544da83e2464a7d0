// A .test.ts file outside src/native loads no React Native, so it runs once and without a preset.
const LOGIC_TEST_PATTERN = '(?<!/src/native)/[^/]+\\.test\\.ts$';
// Android repeats the tests of device features and of the Back button. No other code branches on
// the platform, and each file that renders the app takes several seconds to load it.
const ANDROID_TEST_PATTERNS = [
  '/src/(native|ui)/[^/]+\\.test\\.tsx?$',
  '/tests/(lock|offline|organizationSwitch|phoneGestures|photos|push\\w+)\\.test\\.tsx$',
];

const sharedOptions = {
  // Projects with the same id share one transform cache.
  id: 'baton-mobile',
  roots: ['<rootDir>/src', '<rootDir>/tests'],
  transform: { '^.+\\.(js|ts|tsx)$': '<rootDir>/jest.transformer.js' },
  // Reading any other global goes through the sandbox's slow property interceptor.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
};

const logicProject = {
  ...sharedOptions,
  displayName: 'logic',
  testRegex: LOGIC_TEST_PATTERN,
  testEnvironmentOptions: { customExportConditions: ['react-native'] },
  setupFilesAfterEnv: ['<rootDir>/tests/support/fakeTimers.ts'],
  transformIgnorePatterns: ['node_modules/(?!uuid)'],
};

function buildPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    testPathIgnorePatterns: [LOGIC_TEST_PATTERN],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/setup.ts',
      '<rootDir>/tests/support/fakeTimers.ts',
    ],
    transformIgnorePatterns: [
      'node_modules/(?!(@react-native|react-native|@react-navigation|@shopify|uuid|standard-navigation))',
    ],
  };
}

module.exports = {
  projects: [
    logicProject,
    buildPlatformProject('ios'),
    { ...buildPlatformProject('android'), testRegex: ANDROID_TEST_PATTERNS },
  ],
  // With an empty cache, the first test that renders also transforms about a thousand modules.
  testTimeout: 300_000,
  // With an empty cache, parallel workers transform the same modules at the same time.
  maxWorkers: '50%',
  workerIdleMemoryLimit: '1.5GB',
};
