/** A `catch` callback for a task that is optional, or that runs again later. */
export function ignoreError() {}

/** Returns a function that runs the tasks passed to it one at a time, in call order. */
export function createMutex() {
  let lastTask = Promise.resolve();
  return function runExclusive(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(ignoreError);
    return result;
  };
}
