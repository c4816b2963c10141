import {screen} from '@testing-library/react-native';

import {listStoredScanIds, runScan, startScan} from '../support/deviceSteps';
import {press, renderApp} from '../support/renderApp';

test('acceptance 7: a scan without the permission explains it and links to system settings', async () => {
  const services = await renderApp({
    outcomes: {permissions: 'localNetworkDenied'},
  });

  await startScan();
  await press('Open phone settings');

  expect(screen.getByText('Allow local network access')).toBeOnTheScreen();
  expect(services.links.openedTargets).toEqual(['appSettings']);
  expect(services.net.requests).toEqual([]);
});

test('acceptance 8: a fourth scan on the free tier replaces the oldest of three', async () => {
  const services = await renderApp({samples: ['threeScans']});

  await runScan();
  await press('History');

  expect(screen.getAllByRole('button', {name: /\d+ devices/})).toHaveLength(3);
  expect(await listStoredScanIds(services)).toEqual([
    'sample-scan-1',
    'sample-scan-2',
    expect.not.stringContaining('sample'),
  ]);
});
