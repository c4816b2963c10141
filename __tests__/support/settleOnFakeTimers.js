/** Calls `start()` on a new fake clock, runs every timer, and settles as its promise does. */
export async function settleOnFakeTimers(start) {
  jest.useFakeTimers();
  const promise = start();
  await Promise.allSettled([promise, jest.runAllTimersAsync()]);
  return promise;
}
