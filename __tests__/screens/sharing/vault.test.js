import {screen} from '@testing-library/react-native';

import {delayMethod} from '../../support/delayMethod';
import {returnToForeground} from '../../support/premiumSteps';
import {
  advanceTime,
  openTab,
  press,
  renderApp,
  switchOutcome,
  typeText,
} from '../../support/renderApp';
import {
  decodeShownCode,
  fillShareForm,
  openEntryOption,
  readStoredEntries,
} from '../../support/sharingSteps';

const DAY_MS = 24 * 60 * 60 * 1000;

test('the free tier shows a counter', async () => {
  await renderApp({samples: ['twoNetworks']});

  await openTab('Vault');

  expect(screen.getByText('2/3')).toBeOnTheScreen();
});

test('the network shown last becomes the one on Home', async () => {
  await renderApp({samples: ['threeNetworks']});
  await openTab('Vault');
  await press('Lake Cabin');
  await press('Back');

  await openTab('Home');

  expect(screen.getByText('Lake Cabin')).toBeOnTheScreen();
});

test('the last-used time is current after days in the background', async () => {
  const services = await renderApp({samples: ['oneNetwork']});
  await openTab('Vault');

  jest.setSystemTime(Date.now() + 3 * DAY_MS);
  await returnToForeground(services);

  expect(screen.getByText('WPA · Used 3 days ago')).toBeOnTheScreen();
});

test('a renamed entry keeps its password', async () => {
  await renderApp({samples: ['oneNetwork']});
  await openEntryOption('Maple House Guest', 'Edit network');

  await typeText('Network name', 'Porch');
  await press('Save');
  await press('Porch');

  expect(decodeShownCode()).toBe('WIFI:T:WPA;S:Porch;P:tulip-Orbit-1047;;');
});

test('an entry cannot take the name of another', async () => {
  await renderApp({samples: ['twoNetworks']});
  await openEntryOption('Maple House Guest', 'Edit network');

  await typeText('Network name', 'Maple House');
  await press('Save');

  expect(
    screen.getByText('Another saved network already has this name.'),
  ).toBeOnTheScreen();
});

test('a failed edit shows an error', async () => {
  const {keyValueStore} = await renderApp({samples: ['oneNetwork']});
  await openEntryOption('Maple House Guest', 'Edit network');
  await switchOutcome(keyValueStore, 'writeFails');

  await press('Save');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});

test('cancelling a deletion keeps the entry', async () => {
  const services = await renderApp({samples: ['oneNetwork']});
  await openEntryOption('Maple House Guest', 'Delete network');

  await press('Cancel');

  expect(await readStoredEntries(services)).toHaveLength(1);
});

test('a failed deletion shows an error', async () => {
  const {keychain} = await renderApp({samples: ['oneNetwork']});
  await openEntryOption('Maple House Guest', 'Delete network');
  await switchOutcome(keychain, 'writeFails');

  await press('Delete');

  expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
});

test('a deletion that fails after Cancel still shows its error', async () => {
  const {keychain} = await renderApp({samples: ['oneNetwork']});
  await openEntryOption('Maple House Guest', 'Delete network');
  await switchOutcome(keychain, 'writeFails');
  delayMethod(keychain, 'deletePassword', 2000);

  await press('Delete');
  await press('Cancel');
  await advanceTime(2000);

  expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
});

test('a large Vault can be searched', async () => {
  await renderApp({samples: ['fiftyNetworks', 'premium']});
  await openTab('Vault');

  await typeText('Search networks', 'ＲＯＯＭ 149');

  expect(screen.getAllByText(/^Room/)).toHaveLength(1);
});

test('an earlier search does not hide a new entry', async () => {
  await renderApp({samples: ['fiftyNetworks', 'premium']});
  await openTab('Vault');
  await typeText('Search networks', 'Room 149');
  await openTab('Home');
  await fillShareForm({ssid: 'Studio', password: 'abcd1234'});
  await press('Save to Vault');
  await press('Back');

  await openTab('Vault');

  expect(screen.getByText('Studio')).toBeOnTheScreen();
});

test('the edit form starts with the saved password masked', async () => {
  await renderApp({samples: ['oneNetwork']});

  await openEntryOption('Maple House Guest', 'Edit network');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
});
