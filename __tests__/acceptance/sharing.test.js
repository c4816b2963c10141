import {screen} from '@testing-library/react-native';

import {press, renderApp} from '../support/renderApp';
import {
  decodeShownCode,
  fillShareForm,
  openEntryOption,
  readStoredEntries,
} from '../support/sharingSteps';

test('acceptance 1: the generated code decodes to the escaped payload', async () => {
  await renderApp();

  await fillShareForm({ssid: 'Home;Net', password: 'abcd1234'});
  await press('WPA/WPA2/WPA3', 'radio');
  await press('Generate');

  expect(decodeShownCode()).toBe('WIFI:T:WPA;S:Home\\;Net;P:abcd1234;;');
});

test('acceptance 2: a short WPA password shows an error and saves nothing', async () => {
  const services = await renderApp();

  await fillShareForm({ssid: 'Home', password: 'short'});
  await press('Save to Vault');

  expect(
    screen.getByText('Use at least 8 characters. You have 5.'),
  ).toBeOnTheScreen();
  expect(await readStoredEntries(services)).toEqual([]);
  expect(await services.keychain.listPasswordRefs()).toEqual([]);
});

test('acceptance 4: deleting the only entry empties the list and the keychain', async () => {
  const services = await renderApp({samples: ['oneNetwork']});

  await openEntryOption('Maple House Guest', 'Delete network');
  await press('Delete');

  expect(screen.getByText('No saved networks')).toBeOnTheScreen();
  expect(await readStoredEntries(services)).toEqual([]);
  expect(await services.keychain.listPasswordRefs()).toEqual([]);
});
