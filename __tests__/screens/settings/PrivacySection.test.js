import {screen} from '@testing-library/react-native';

import {openTab, press, relaunchApp, renderApp} from '../../support/renderApp';
import {readStoredEntries} from '../../support/sharingSteps';

const EVERY_KIND_OF_DATA = [
  'threeNetworks',
  'unreadableNetwork',
  'threeScans',
  'wakeTargets',
  'weekOfRuns',
  'updateAvailable',
];

async function openEraseDialog() {
  await openTab(/^Settings/);
  await press('Erase all data');
}

async function eraseData() {
  await openEraseDialog();
  await press('Erase everything');
}

function listShownTexts() {
  return screen.getAllByText(/./).map(text => text.props.children);
}

test('erasing empties storage and the keychain', async () => {
  const {keyValueStore, keychain} = await renderApp({
    samples: EVERY_KIND_OF_DATA,
  });

  await eraseData();

  expect(await keyValueStore.getAllKeys()).toEqual([]);
  expect(await keychain.listPasswordRefs()).toEqual([]);
});

test('erasing returns Home to its first-run state', async () => {
  await renderApp();
  const expectedTexts = listShownTexts();
  screen.unmount();
  await renderApp({samples: EVERY_KIND_OF_DATA});

  await eraseData();
  await openTab('Home');

  expect(listShownTexts()).toEqual(expectedTexts);
});

test('erasing keeps Premium while the store is unreachable', async () => {
  const services = await renderApp({
    samples: ['premium'],
    outcomes: {billing: 'unreachable'},
  });

  await eraseData();
  await relaunchApp(services);

  expect(screen.getByLabelText('Premium, Premium is active')).toBeOnTheScreen();
});

test('erasing removes the notice of a lapse', async () => {
  await renderApp({samples: ['premium'], outcomes: {billing: 'refunded'}});

  await eraseData();
  await press('Premium');

  expect(screen.queryByText('Premium has ended')).toBeNull();
});

test('cancelling the dialog erases nothing', async () => {
  const services = await renderApp({samples: ['threeNetworks']});

  await openEraseDialog();
  await press('Cancel');

  expect(await readStoredEntries(services)).toHaveLength(3);
});

test('a storage failure leaves the passwords of the remaining entries', async () => {
  const {keyValueStore, keychain} = await renderApp({samples: ['twoNetworks']});
  keyValueStore.setOutcome('writeFails');

  await eraseData();

  expect(await keychain.listPasswordRefs()).toHaveLength(2);
});

test('a keychain failure is reported', async () => {
  const {keychain} = await renderApp({samples: ['twoNetworks']});
  keychain.setOutcome('writeFails');

  await eraseData();

  expect(
    screen.getByText('Not everything could be erased. Try again.'),
  ).toBeOnTheScreen();
});
