import {screen} from '@testing-library/react-native';

import {MDNS_SERVICE_TYPES} from '../../../src/core/lan/mdnsServiceTypes';
import {groupServices} from '../../../src/screens/tools/mdnsBrowser/serviceGroups';
import {advanceTime, openTool, press, renderApp} from '../../support/renderApp';

async function runBrowser({durationMs = 10000, ...options} = {}) {
  const services = await renderApp(options);
  await openTool(/mDNS Browser/);
  await press('Run');
  await advanceTime(durationMs);
  return services;
}

test('services appear under their kind with host and port while it runs', async () => {
  await runBrowser({durationMs: 500});

  expect(screen.getByRole('button', {name: 'Stop'})).toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: 'Shared files'})).toBeOnTheScreen();
  expect(screen.getByText('attic-nas.local:445')).toBeOnTheScreen();
});

test('the services found so far stay listed after Stop', async () => {
  await runBrowser({durationMs: 500});

  await press('Stop');

  expect(screen.getByText('attic-nas.local:445')).toBeOnTheScreen();
});

test('a service expands to its TXT records', async () => {
  await runBrowser();

  await press(/Living Room TV/);

  expect(screen.getByText(/model=QE55Q80C/)).toBeOnTheScreen();
});

test('an AirPlay speaker is titled without its identifier', async () => {
  await runBrowser();

  expect(screen.getByText('Lounge Speaker')).toBeOnTheScreen();
});

test('the shared result has each service with its details', async () => {
  const {shareSheet} = await runBrowser();

  await press('Share result');

  expect(shareSheet.sharedTexts[0]).toContain(
    'Shared files\nAttic NAS (_smb._tcp)\n  attic-nas.local:445\n  192.168.1.10',
  );
});

test('a network without services says so', async () => {
  await runBrowser({outcomes: {net: 'emptyLan'}});

  expect(screen.getByText('No services found')).toBeOnTheScreen();
});

test('a denied permission is explained', async () => {
  await runBrowser({outcomes: {permissions: 'localNetworkDenied'}});

  expect(screen.getByText('Allow local network access')).toBeOnTheScreen();
});

test('every browsed service type belongs to a group', () => {
  const groups = groupServices(MDNS_SERVICE_TYPES);

  expect(groups.flatMap(group => group.services)).toHaveLength(
    MDNS_SERVICE_TYPES.length,
  );
});
