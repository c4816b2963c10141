import {screen} from '@testing-library/react-native';

import {launchTool, MAX_RUN_MS, runTool} from '../../support/diagnosisSteps';
import {advanceTime, press, switchOutcome} from '../../support/renderApp';

const FIGURE_PATTERN = /\d\sms|\d of 12 blocked/;
const FAILURE_TITLES = {
  timeout: 'No answer in time',
  refused: 'Connection refused',
  captivePortal: 'Unexpected answer',
};

describe.each([
  [
    'Slow Network Diagnosis',
    {...FAILURE_TITLES, timeout: 'Your router is not answering'},
  ],
  ['DNS Compare', FAILURE_TITLES],
  ['IPv6 Test', FAILURE_TITLES],
  ['Ad-block Check', FAILURE_TITLES],
])('%s', (toolName, failureTitles) => {
  test('offline shows its message and sends nothing', async () => {
    const {net} = await runTool(toolName, {connection: 'offline'});

    expect(screen.getByText('No internet connection')).toBeOnTheScreen();
    expect(net.requests).toEqual([]);
  });

  test.each(Object.entries(failureTitles))(
    '%s shows "%s" and no figure',
    async (outcome, title) => {
      await runTool(toolName, {net: outcome});

      expect(screen.getByText(title)).toBeOnTheScreen();
      expect(screen.queryByText(FIGURE_PATTERN)).toBeNull();
    },
  );

  test.each([
    ['appState', 'background', 'Interrupted'],
    ['connection', 'cellular', 'The connection changed'],
  ])(
    'a change of %s to %s discards the run',
    async (serviceName, outcome, title) => {
      const services = await launchTool(toolName, {net: 'slowDns'});

      await press('Run');
      await switchOutcome(services[serviceName], outcome);
      await advanceTime(MAX_RUN_MS);

      expect(screen.getByText(title)).toBeOnTheScreen();
    },
  );

  test('Stop ends all traffic', async () => {
    const {net} = await launchTool(toolName, {net: 'slowDns'});

    await press('Run');
    await press('Stop');
    const requestCount = net.requests.length;
    await advanceTime(MAX_RUN_MS);

    expect(net.requests).toHaveLength(requestCount);
    expect(net.getOpenSocketCount()).toBe(0);
  });
});
