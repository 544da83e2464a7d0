// Testing Library's waitFor and findBy advance fake timers, so no test waits for real time.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());
