import {fireEvent, screen} from '@testing-library/react-native';

import {
  getButton,
  listStoredScanIds,
  openDevices,
} from '../../support/deviceSteps';
import {press, renderApp} from '../../support/renderApp';

// Only the oldest of the three sample scans has 11 devices.
const OLDEST_SCAN = /11 devices/;

async function renderHistory(options = {samples: ['threeScans']}) {
  const services = await renderApp(options);
  await openDevices();
  await press('History');
  return services;
}

test('History is empty before the first scan', async () => {
  await renderHistory({});

  expect(screen.getByText('No scans yet')).toBeOnTheScreen();
});

test('a past scan lists the devices of that time, also without Wi-Fi', async () => {
  await renderHistory({
    samples: ['threeScans'],
    outcomes: {connection: 'offline'},
  });

  await press(OLDEST_SCAN);

  expect(getButton(/Study Printer/)).toBeOnTheScreen();
  expect(screen.queryByText('PS5-482')).toBeNull();
});

test('the two newest scans are compared by default', async () => {
  await renderHistory();

  await press('Compare two scans');
  await press('Show changes');

  expect(screen.getByText('1 added · 1 removed')).toBeOnTheScreen();
  expect(getButton(/PS5-482/)).toHaveTextContent(/New/);
});

test('any two scans can be compared', async () => {
  await renderHistory();

  await press('Compare two scans');
  await press(OLDEST_SCAN, 'checkbox');
  await press('Show changes');

  expect(screen.getByText('1 added')).toBeOnTheScreen();
});

test('exactly two scans are compared without a selection step', async () => {
  await renderHistory();
  await press(OLDEST_SCAN);
  await press('Delete scan');
  await press('Delete scan');

  await press('Compare two scans');

  expect(screen.getByText('1 added · 1 removed')).toBeOnTheScreen();
});

test('a comparison needs two scans', async () => {
  await renderHistory();
  await press('Compare two scans');

  fireEvent.press(screen.getAllByRole('checkbox', {checked: true})[0]);

  expect(getButton('Show changes')).toBeDisabled();
});

test('a past scan is shared as one line for each device', async () => {
  const {shareSheet} = await renderHistory();
  await press(OLDEST_SCAN);

  await press('Share result');

  expect(shareSheet.sharedTexts[0].split('\n')).toContain(
    'Study Printer · 192.168.1.23 · Brother',
  );
});

test('a deleted scan leaves History and storage', async () => {
  const services = await renderHistory();
  await press(OLDEST_SCAN);

  await press('Delete scan');
  await press('Delete scan');

  expect(screen.getByText('2 scans')).toBeOnTheScreen();
  expect(await listStoredScanIds(services)).toEqual([
    'sample-scan-1',
    'sample-scan-2',
  ]);
});

test('after a lapse of Premium every scan stays listed', async () => {
  await renderHistory({samples: ['fiveScans']});

  expect(screen.getAllByRole('button', {name: /12 devices/})).toHaveLength(5);
  expect(screen.getByText(/^Premium is not active/)).toBeOnTheScreen();
});
