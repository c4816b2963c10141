import {screen} from '@testing-library/react-native';

import {press, renderApp, switchOutcome} from '../../support/renderApp';
import {readStoredEntries} from '../../support/sharingSteps';

async function openScanner(outcomes) {
  const services = await renderApp({outcomes});
  await press('Scan a code');
  return services;
}

test('opening the scanner asks for the camera once', async () => {
  const {permissions} = await openScanner();

  expect(permissions.requests).toEqual(['camera']);
});

test('the torch switch reaches the camera', async () => {
  await openScanner();

  await press('Torch', 'switch');

  expect(screen.getByTestId('camera-with-torch')).toBeOnTheScreen();
});

test.each(['cameraDenied', 'cameraBlocked'])(
  '%s links to the system settings',
  async permissions => {
    const {links} = await openScanner({permissions});

    await press('Open phone settings');

    expect(links.openedTargets).toEqual(['appSettings']);
  },
);

test('a permission granted in the system settings starts the camera on return', async () => {
  const {appState, permissions} = await openScanner({
    permissions: 'cameraBlocked',
  });

  await switchOutcome(appState, 'background');
  await switchOutcome(permissions, 'granted');
  await switchOutcome(appState, 'active');

  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});

test('a camera failure offers the form instead', async () => {
  await openScanner({CameraView: 'failure'});

  await press('Type it in');

  expect(screen.getByRole('heading', {name: 'Share Wi-Fi'})).toBeOnTheScreen();
});

test('a camera failure can be retried', async () => {
  const {CameraView} = await openScanner({CameraView: 'failure'});
  await switchOutcome(CameraView, 'noCode');

  await press('Try again');

  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});

test('a scanned network can be saved', async () => {
  const services = await openScanner({CameraView: 'wifiCode'});

  await press('Save to Vault');

  expect(await readStoredEntries(services)).toMatchObject([
    {ssid: 'Corner Café', security: 'WPA'},
  ]);
});

test('a scanned password is copied as sensitive', async () => {
  const {clipboard} = await openScanner({CameraView: 'wifiCode'});

  await press('Copy password');

  expect(clipboard.copies).toEqual([
    {text: 'flat-white-0730', isSensitive: true},
  ]);
});

test('a code with an invalid password opens in the form for correction', async () => {
  await openScanner({CameraView: 'shortPasswordCode'});

  await press('Correct and save');

  expect(screen.getByLabelText('Password')).toHaveDisplayValue('latte');
});

test.each([
  ['enterpriseCode', 'This is a work or school network'],
  ['linkCode', 'That is not a Wi-Fi code'],
])('%s is explained and cannot be saved', async (outcome, expectedTitle) => {
  await openScanner({CameraView: outcome});

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByText('Save to Vault')).toBeNull();
});
