import {runCancellable} from './cancellation';

/**
 * Calls `run(index)` `count` times, `intervalMs` apart, whether or not earlier calls
 * have settled. Resolves the results in calling order.
 */
export function runAtIntervals({count, intervalMs, signal}, run) {
  return runCancellable({signal}, (resolve, reject) => {
    const timers = [];
    const results = Array.from({length: count}, async (_, index) => {
      await new Promise(onElapsed => {
        timers.push(setTimeout(onElapsed, index * intervalMs));
      });
      return run(index);
    });
    Promise.all(results).then(resolve, reject);
    return () => timers.forEach(timer => clearTimeout(timer));
  });
}
