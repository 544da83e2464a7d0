jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// React captures a stack for each element that it creates, and Jest sets this limit to 100.
Error.stackTraceLimit = 10;

// The preset's clock is a mock that records each call, and React reads it around every render. While
// it stands still, React also stops capturing stacks after 10,000 elements. Tests see the fake
// timers' clock instead.
performance.now = () => 0;
