import {screen} from '@testing-library/react-native';

import {launchTool, runTool} from '../../support/diagnosisSteps';
import {advanceTime, press} from '../../support/renderApp';

const TOOL_NAME = 'Slow Network Diagnosis';

test('a finished stage shows its figures while the next one runs', async () => {
  await launchTool(TOOL_NAME);

  await press('Run');
  await advanceTime(1200);

  expect(screen.getByText('3 ms, no loss')).toBeOnTheScreen();
  expect(screen.getByText('Checking the internet…')).toBeOnTheScreen();
});

test.each([
  ['normal', 'No problem found', 'Measure your download speed'],
  ['lossyWifi', 'Your Wi-Fi is weak', 'Move closer to your router'],
  ['lossyUplink', 'Your internet line is struggling', 'Contact your provider'],
  ['uplinkDown', 'The internet is not answering', 'Check the router’s cables'],
  ['dnsDown', 'Your DNS is not working', 'Pause any VPN or ad blocker'],
  ['ipv6Broken', 'IPv6 is holding you up', 'Turn IPv6 off in your router'],
])(
  'the %s network shows "%s" and what to try',
  async (outcome, title, advice) => {
    await runTool(TOOL_NAME, {net: outcome});

    expect(screen.getByRole('heading', {name: title})).toBeOnTheScreen();
    expect(screen.getByText(advice)).toBeOnTheScreen();
  },
);

test('slow DNS links to DNS Compare', async () => {
  await runTool(TOOL_NAME, {net: 'slowDns'});

  await press('Find a faster DNS');

  expect(screen.getByText('Which DNS is fastest?')).toBeOnTheScreen();
});

test('cellular skips the router without asking for a permission', async () => {
  const {permissions} = await runTool(TOOL_NAME, {connection: 'cellular'});

  expect(screen.getByText('You are on mobile data')).toBeOnTheScreen();
  expect(permissions.requests).toEqual([]);
});

test('cellular gets no advice about a router', async () => {
  await runTool(TOOL_NAME, {connection: 'cellular', net: 'slowDns'});

  expect(screen.getByText('Your DNS is slow')).toBeOnTheScreen();
  expect(screen.queryByText('Restart your router')).toBeNull();
});

test('a denied permission links to the system settings', async () => {
  const {links} = await runTool(TOOL_NAME, {permissions: 'localNetworkDenied'});

  await press('Allow local network access');

  expect(links.openedTargets).toEqual(['appSettings']);
});

test('the shared text has the cause and every stage', async () => {
  const {shareSheet} = await runTool(TOOL_NAME, {net: 'slowDns'});

  await press('Share result');

  expect(shareSheet.sharedTexts[0].split('\n')).toEqual([
    'Slow network',
    'Your DNS is slow',
    'Websites take a moment to start loading. Your Wi-Fi and internet line are fine.',
    'Wi-Fi to router: Good (3\u00a0ms, no loss)',
    'Internet: Good (19\u00a0ms, no loss)',
    'DNS: Slow (412\u00a0ms to find a site)',
    'IPv6: Off (Not offered here, which is fine)',
  ]);
});
