jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// Testing Library's waitFor and findBy advance fake timers, so no test waits for real time.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());
