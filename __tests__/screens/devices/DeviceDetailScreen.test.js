import {screen} from '@testing-library/react-native';

import {
  getButton,
  openDevice,
  runScan,
  SCAN_DURATION_MS,
  startScan,
} from '../../support/deviceSteps';
import {
  advanceTime,
  press,
  relaunchApp,
  renderApp,
  switchOutcome,
  typeText,
} from '../../support/renderApp';

const PREMIUM_SAMPLES = ['threeScans', 'premium'];

async function saveAlias(alias) {
  await press(/nickname/);
  await typeText('Nickname', alias);
  await press('Save');
}

async function saveMac(mac) {
  await press('Add MAC address');
  await typeText('MAC address', mac);
  await press('Save');
}

async function scanPorts() {
  await press('Scan ports');
  await advanceTime(1000);
}

test('an alias stays with its device after a relaunch and a change of address', async () => {
  const services = await renderApp({
    samples: PREMIUM_SAMPLES,
    outcomes: {net: 'changedLan'},
  });
  await openDevice(/Family MacBook/);
  await saveAlias('Homework laptop');

  await relaunchApp(services);
  await runScan();

  expect(getButton(/Homework laptop/)).toHaveTextContent(/192\.168\.1\.45/);
});

test('an alias given during the first scan is kept when it ends', async () => {
  await renderApp({samples: ['premium']});
  await startScan();
  await press(/Study Printer/);

  await saveAlias('Upstairs');
  await advanceTime(SCAN_DURATION_MS);
  await press('Back');

  expect(getButton(/192\.168\.1\.23/)).toHaveTextContent(/Upstairs/);
});

test('an empty alias restores the discovered name', async () => {
  await renderApp({samples: PREMIUM_SAMPLES});
  await openDevice(/Attic NAS/);
  await saveAlias('Photos');

  await saveAlias(' ');

  expect(screen.getByRole('heading', {name: 'Attic NAS'})).toBeOnTheScreen();
});

test('a failed save keeps the typed alias', async () => {
  const {keyValueStore} = await renderApp({samples: PREMIUM_SAMPLES});
  await openDevice(/Attic NAS/);
  await switchOutcome(keyValueStore, 'writeFails');

  await saveAlias('Photos');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Photos');
});

test('the alias row opens Premium on the free tier', async () => {
  await renderApp({samples: ['threeScans']});
  await openDevice(/Attic NAS/);

  await press(/nickname/);

  expect(screen.getByRole('heading', {name: 'Premium'})).toBeOnTheScreen();
});

test('a port scan lists open and closed ports with their services', async () => {
  await renderApp({samples: ['threeScans']});
  await openDevice(/Study Printer/);

  await scanPorts();

  expect(screen.getAllByText('Open')).toHaveLength(3);
  expect(screen.getAllByText('Closed')).toHaveLength(7);
  expect(screen.getByText('Port 631 · IPP')).toBeOnTheScreen();
});

test('the last port results are shown after a relaunch', async () => {
  const services = await renderApp({samples: ['threeScans']});
  await openDevice(/GAMING-PC/);
  await scanPorts();

  await relaunchApp(services);
  await openDevice(/GAMING-PC/);

  expect(screen.getByText('3 ports are open')).toBeOnTheScreen();
  expect(screen.getAllByText('Filtered')).toHaveLength(7);
});

test('a device of another network can be neither scanned nor woken', async () => {
  const {connection} = await renderApp({samples: ['threeScans']});
  await openDevice(/GAMING-PC/);

  await switchOutcome(connection, 'otherWifi');

  expect(getButton('Scan ports')).toBeDisabled();
  expect(getButton('Wake')).toBeDisabled();
});

test('a typed MAC adds Wake and the vendor', async () => {
  await renderApp({samples: ['threeScans']});
  await openDevice(/Unnamed device/);

  await saveMac('00-11-32-AA-BB-CC');

  expect(getButton('Wake')).toBeEnabled();
  expect(screen.getByText('Synology')).toBeOnTheScreen();
});

test('a copied MAC has no line-break characters', async () => {
  const {clipboard} = await renderApp({samples: ['threeScans']});
  await openDevice(/Attic NAS/);

  await press('Copy MAC address');

  expect(clipboard.copies).toMatchObject([{text: '00:11:32:7a:4c:10'}]);
});

test('a malformed MAC is refused with its format', async () => {
  await renderApp({samples: ['threeScans']});
  await openDevice(/Unnamed device/);

  await saveMac('00:11:32');

  expect(screen.getByText(/six pairs/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Wake'})).toBeNull();
});

test('a device that is now asleep is woken from the list', async () => {
  const {net} = await renderApp({
    samples: ['threeScans'],
    outcomes: {net: 'emptyLan'},
  });
  await runScan();
  await press(/GAMING-PC/);
  expect(screen.getByText('Asleep or away')).toBeOnTheScreen();
  // Here the desktop answers only after a magic packet.
  await switchOutcome(net, 'changedLan');

  await press('Wake');
  await advanceTime(6000);

  expect(screen.getByText('GAMING-PC is awake')).toBeOnTheScreen();
});

test('a forgotten device leaves the list', async () => {
  await renderApp({samples: ['threeScans'], outcomes: {net: 'emptyLan'}});
  await runScan();
  await press(/Pixel-8/);

  await press('Forget device');
  await press('Forget device');

  expect(getButton(/Attic NAS/)).toBeOnTheScreen();
  expect(screen.queryByText('Pixel-8')).toBeNull();
});
