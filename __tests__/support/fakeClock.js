/** Installs a fake clock that leaves alone the microtasks that p-limit schedules. */
export function installFakeClock() {
  jest.useFakeTimers({now: 0, doNotFake: ['queueMicrotask']});
}

/** Runs the fake clock until no timer is left, and settles as `promise` does. */
export async function runToCompletion(promise) {
  await Promise.allSettled([promise, jest.runAllTimersAsync()]);
  return promise;
}

/** Calls `start()` on a new fake clock and runs its promise to completion. */
export function settleOnFakeTimers(start) {
  jest.useFakeTimers();
  return runToCompletion(start());
}
