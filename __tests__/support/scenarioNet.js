import {createFakeNet} from '../../dev/fakeNet';

/** Returns a simulated network in `outcome`. `getOverrides(net)` returns methods that replace its own. */
export function createScenarioNet(outcome, getOverrides = () => ({})) {
  const net = createFakeNet();
  net.setOutcome(outcome);
  return {...net, ...getOverrides(net)};
}
