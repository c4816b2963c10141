import {screen} from '@testing-library/react-native';

import {DOH_URL} from '../../../src/config';
import {runTool} from '../../support/diagnosisSteps';

const TOOL_NAME = 'Ad-block Check';

test.each([
  ['normal', '0 of 12 blocked', /^No DNS filter/],
  [
    'partialAdBlocker',
    '8 of 12 blocked',
    /some ads get through.* 1 of the 12 could not be checked/,
  ],
  ['adBlocker', '12 of 12 blocked', /^An ad blocker is working/],
])('the %s network shows "%s"', async (outcome, title, messagePattern) => {
  await runTool(TOOL_NAME, {net: outcome});

  expect(screen.getByRole('heading', {name: title})).toBeOnTheScreen();
  expect(screen.getByText(messagePattern)).toBeOnTheScreen();
});

test('each domain shows its state', async () => {
  await runTool(TOOL_NAME, {net: 'partialAdBlocker'});

  expect(screen.getAllByText('Blocked')).toHaveLength(8);
  expect(screen.getAllByText('Not blocked')).toHaveLength(3);
  expect(screen.getAllByText('Unknown')).toHaveLength(1);
});

test('the check sends lookups only, and never contacts an ad server', async () => {
  const {net} = await runTool(TOOL_NAME);

  const otherRequests = net.requests.filter(
    ({method, url}) => method !== 'resolveHost' && !url?.startsWith(DOH_URL),
  );
  expect(otherRequests).toEqual([]);
});
