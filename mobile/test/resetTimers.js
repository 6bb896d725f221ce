// Cancels the timers of the previous test, and sets the clock back to `fakeTimers.now` of jest.config.js.
beforeEach(() => jest.clearAllTimers());
