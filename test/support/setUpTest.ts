// Monday 11 January 2027, 09:00 in Berlin.
const DEFAULT_TIME = new Date('2027-01-11T09:00:00+01:00');

/** Gives each test of the importing file a fake clock. */
beforeEach(() => {
  jest.useFakeTimers({
    now: DEFAULT_TIME,
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask', 'performance'],
  });
});

afterEach(() => {
  jest.clearAllTimers();
});
