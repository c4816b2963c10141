import {screen} from '@testing-library/react-native';

import {completeRun, launchTool, runTool} from '../../support/diagnosisSteps';
import {press, pressReturnKey, typeText} from '../../support/renderApp';

const TOOL_NAME = 'DNS Compare';
const FIELD_LABEL = 'Your own DNS server (optional)';

test('a slow router gets a recommendation with the gain', async () => {
  await runTool(TOOL_NAME, {net: 'slowDns'});

  expect(screen.getByText('Cloudflare would be faster')).toBeOnTheScreen();
  expect(screen.getByText(/388 ms sooner than your router/)).toBeOnTheScreen();
});

test('the recommended address can be copied', async () => {
  const {clipboard} = await runTool(TOOL_NAME, {net: 'slowDns'});

  await press('Copy DNS server 2');

  expect(clipboard.copies).toEqual([{text: '1.0.0.1', isSensitive: false}]);
});

test('a small gain gets no recommendation', async () => {
  await runTool(TOOL_NAME);

  expect(screen.getByText('No need to change')).toBeOnTheScreen();
  expect(screen.queryByText('DNS server 1')).toBeNull();
});

test.each([
  ['pi.hole', 'Your server (192.168.1.2): 29\u00a0ms'],
  ['192.168.1.99:5335', 'Your server (192.168.1.99:5335): No answer'],
])('the typed resolver %s is reported as "%s"', async (text, expectedLine) => {
  const {clipboard} = await launchTool(TOOL_NAME);

  await typeText(FIELD_LABEL, text);
  await completeRun();
  await press('Copy result');

  expect(clipboard.copies[0].text.split('\n')).toContain(expectedLine);
});

test('an IPv6 resolver is refused before anything is sent', async () => {
  const {net} = await launchTool(TOOL_NAME);

  await typeText(FIELD_LABEL, 'fd00::2');
  await pressReturnKey(FIELD_LABEL);

  expect(screen.getByText(/Use the server’s IPv4 address/)).toBeOnTheScreen();
  expect(net.requests).toEqual([]);
});

test.each([{connection: 'cellular'}, {permissions: 'localNetworkDenied'}])(
  'the router is left out with %j',
  async outcomes => {
    await runTool(TOOL_NAME, outcomes);

    expect(screen.getByText('Cloudflare is fastest')).toBeOnTheScreen();
    expect(screen.queryByText('Your router')).toBeNull();
  },
);

test('a comparison on cellular gives no router settings', async () => {
  await runTool(TOOL_NAME, {connection: 'cellular'});

  expect(screen.queryByText('DNS server 1')).toBeNull();
});
