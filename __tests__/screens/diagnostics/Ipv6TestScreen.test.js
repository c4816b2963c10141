import {screen} from '@testing-library/react-native';

import {runTool} from '../../support/diagnosisSteps';
import {press} from '../../support/renderApp';

const TOOL_NAME = 'IPv6 Test';

test.each([
  ['ipv6Working', 'IPv6 works', 'Reaches the internet'],
  ['normal', 'No IPv6 on this network', 'This network has none'],
  ['ipv6WithoutDns', 'Your DNS leaves IPv6 out', 'Gives no IPv6 addresses'],
  ['ipv6Broken', 'IPv6 is broken', 'Exists, but nothing comes back'],
])(
  'the %s network shows "%s" and its finding',
  async (outcome, title, finding) => {
    await runTool(TOOL_NAME, {net: outcome});

    expect(screen.getByRole('heading', {name: title})).toBeOnTheScreen();
    expect(screen.getByText(finding)).toBeOnTheScreen();
  },
);

test('the public address is copied without its line-break hints', async () => {
  const {clipboard} = await runTool(TOOL_NAME, {net: 'ipv6Working'});

  await press('Copy The address that websites see');

  expect(clipboard.copies[0].text).toBe(
    '2001:db8:5a3c:1200:8d4e:71f2:9b06:c3a1',
  );
});

test('the shared text omits the public address', async () => {
  const {shareSheet} = await runTool(TOOL_NAME, {net: 'ipv6Working'});

  await press('Share result');

  expect(shareSheet.sharedTexts[0]).not.toContain('2001');
});
