import {screen} from '@testing-library/react-native';

import {runLookupTool, submitLookup} from '../../support/lookupSteps';
import {
  openTool,
  press,
  renderApp,
  switchOutcome,
  typeText,
} from '../../support/renderApp';

const CONNECTION_FAULTS = [
  ['timeout', 'No answer in time'],
  ['refused', 'Connection refused'],
];
const HTTP_FAULTS = [
  ...CONNECTION_FAULTS,
  ['http404', /error 404/],
  ['http429', 'Too many requests'],
  ['http503', /error 503/],
  ['oversized', 'The answer was too large'],
];
const BODY_FAULTS = [
  ...HTTP_FAULTS,
  ['captivePortal', 'Unexpected answer'],
  ['emptyBody', 'The answer was empty'],
];

describe.each([
  ['TLS Inspector', CONNECTION_FAULTS],
  ['Header Check', HTTP_FAULTS],
  ['Domain Lookup', BODY_FAULTS],
  ['Email DNS', BODY_FAULTS],
  ['Public Identity', BODY_FAULTS],
])('%s', (toolName, faults) => {
  test('offline, it says so and sends nothing', async () => {
    const {net} = await runLookupTool(toolName, {
      outcomes: {connection: 'offline'},
    });

    expect(screen.getByText('No internet connection')).toBeOnTheScreen();
    expect(net.requests).toEqual([]);
  });

  test.each(faults)('the fault %s shows "%s"', async (fault, expectedText) => {
    await runLookupTool(toolName, {outcomes: {net: fault}});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

test.each([
  ['TLS Inspector', 'example.com:99999', /must be a number from 1 to 65535/],
  ['Header Check', '', /Type an address/],
  ['Domain Lookup', '192.0.2.1', /That is an IP address/],
  ['Email DNS', 'user@example', /needs both a name and an ending/],
])(
  '%s explains why it refuses %j and sends nothing',
  async (toolName, text, expectedText) => {
    const {net} = await runLookupTool(toolName, {text});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(net.requests).toEqual([]);
  },
);

test('refused text clears the earlier result', async () => {
  await runLookupTool('Email DNS');

  await submitLookup('not a domain');

  expect(screen.queryByLabelText(/^Score/)).toBeNull();
});

test('a lookup succeeds once its fault is gone', async () => {
  const {net} = await runLookupTool('Domain Lookup', {
    outcomes: {net: 'http503'},
  });

  await switchOutcome(net, 'normal');
  await submitLookup('example.org');

  expect(screen.getByText('Registered')).toBeOnTheScreen();
});

test('Stop closes every request', async () => {
  const {net} = await renderApp({outcomes: {net: 'timeout'}});
  await openTool('Email DNS');
  await typeText('Domain', 'example.org');
  await press('Run');

  await press('Stop');

  expect(net.requests).toHaveLength(3);
  expect(net.getOpenSocketCount()).toBe(0);
});
