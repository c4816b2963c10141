import {createFakeNet} from '../../dev/fakeNet';

// Longer than the slowest run of any diagnosis tool.
export const MAX_RUN_MS = 40000;

/** Returns a simulated network in `outcome`. `getOverrides(net)` returns methods that replace its own. */
export function createScenarioNet(outcome, getOverrides = () => ({})) {
  const net = createFakeNet();
  net.setOutcome(outcome);
  return {...net, ...getOverrides(net)};
}

/** Settles as `run()` does, on fake timers. */
export async function runOnFakeTimers(run) {
  jest.useFakeTimers();
  const result = run();
  await Promise.allSettled([result, jest.advanceTimersByTimeAsync(MAX_RUN_MS)]);
  return result;
}
