import {screen} from '@testing-library/react-native';

import {press, renderApp, switchOutcome} from '../support/renderApp';

test.each([
  ['IP address', '192.168.0.25'],
  ['Subnet mask', '255.255.254.0'],
  ['Router (gateway)', '192.168.0.1'],
  ['Network name', 'Corner Café'],
  ['Connection type', 'Wi-Fi'],
])('Status copies the %s', async (label, text) => {
  const {clipboard} = await renderApp({outcomes: {connection: 'otherWifi'}});
  await press('Status');

  await press(`Copy ${label}`);

  expect(clipboard.copies).toEqual([{text, isSensitive: false}]);
});

test('Status says why the network name is withheld', async () => {
  await renderApp();

  await press('Status');

  expect(
    screen.getByText(/only to apps that can see your location/),
  ).toBeOnTheScreen();
});

test('Status follows a change of connection', async () => {
  const {connection} = await renderApp();
  await press('Status');

  await switchOutcome(connection, 'cellular');

  expect(screen.getByText('Not connected to Wi-Fi')).toBeOnTheScreen();
});
