import {screen} from '@testing-library/react-native';

import {createFakeServices} from '../../../dev/createFakeServices';
import {HOME_WIFI} from '../../../dev/fakeConnection';
import {loadSamples} from '../../../dev/sampleData';
import {
  getButton,
  listStoredScanIds,
  openDevices,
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

const DEEPER_SEARCH_DURATION_MS = 30000;

test('the Home tile counts the devices of the latest scan', async () => {
  await renderApp({samples: ['threeScans']});

  expect(getButton('Devices, 12 found, 1 new')).toBeOnTheScreen();
});

test('Home reads no device list', async () => {
  const services = createFakeServices();
  await loadSamples(services, ['threeScans']);
  const getMany = jest.spyOn(services.keyValueStore, 'getMany');

  await renderApp({services});

  const readKeys = getMany.mock.calls.flat(2);
  expect(readKeys).toContain('scanSummary:sample-scan-2');
  expect(readKeys.filter(key => /^(scan|lanNetwork):/.test(key))).toEqual([]);
});

test('opening Devices asks for no permission and sends nothing', async () => {
  const {permissions, net} = await renderApp();

  await openDevices();

  expect(screen.getByText('Who is on your Wi-Fi?')).toBeOnTheScreen();
  expect([...permissions.requests, ...net.requests]).toEqual([]);
});

test('rows show a name, address and vendor while the scan is running', async () => {
  await renderApp();

  await startScan();

  expect(screen.getByText(/^Checked \d+ of 254$/)).toBeOnTheScreen();
  expect(getButton(/Study Printer/)).toHaveTextContent(
    /192\.168\.1\.23 · Brother/,
  );
});

test('a scan whose sweep has ended says that it is looking up names', async () => {
  await renderApp({outcomes: {net: 'fullLan'}});

  await startScan();
  await advanceTime(1000);

  expect(screen.getByText('Looking up names…')).toBeOnTheScreen();
});

test('a rescan without mDNS services keeps the names and tags nothing New', async () => {
  const {net} = await renderApp();
  await runScan();
  jest.spyOn(net, 'browseMdns').mockResolvedValue();
  const {openUdpSocket} = net;
  net.openUdpSocket = async options => {
    const {send, close} = await openUdpSocket(options);
    return {
      close,
      send: datagram => datagram.host !== '224.0.0.251' && send(datagram),
    };
  };

  await press('Scan again');
  await advanceTime(SCAN_DURATION_MS);

  expect(screen.queryByText('New')).toBeNull();
  expect(getButton(/192\.168\.1\.23/)).toHaveTextContent(/Study Printer/);
});

test('the router and this phone are labelled', async () => {
  await renderApp();

  await runScan();

  expect(getButton(/Router/)).toHaveTextContent(/192\.168\.1\.1 · TP-Link/);
  expect(getButton(/This phone/)).toHaveTextContent(/192\.168\.1\.24/);
});

test('only the device that joined is tagged New, not the one that changed address', async () => {
  await renderApp({samples: ['threeScans'], outcomes: {net: 'changedLan'}});

  await runScan();

  expect(screen.getAllByText('New')).toHaveLength(1);
  expect(getButton(/kitchen-tablet/)).toHaveTextContent(/New/);
});

test('a stopped scan stays on screen and is not stored', async () => {
  const services = await renderApp();
  await startScan();

  await press('Stop');
  await advanceTime(SCAN_DURATION_MS);

  expect(screen.getByText(/^Stopped early/)).toBeOnTheScreen();
  expect(getButton(/Study Printer/)).toBeOnTheScreen();
  expect(await listStoredScanIds(services)).toEqual([]);
});

test.each(['Stop', 'Back'])('%s closes every socket', async buttonName => {
  const {net} = await renderApp();
  await startScan();
  expect(net.getOpenSocketCount()).toBeGreaterThan(0);

  await press(buttonName);

  expect(net.getOpenSocketCount()).toBe(0);
});

test.each([
  ['connection', 'otherWifi', 'The connection changed'],
  ['appState', 'background', 'Interrupted'],
])(
  'a scan is not stored when %s becomes %s',
  async (serviceName, outcome, expectedTitle) => {
    const services = await renderApp();
    await startScan();

    await switchOutcome(services[serviceName], outcome);
    await advanceTime(SCAN_DURATION_MS);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(await listStoredScanIds(services)).toEqual([]);
  },
);

test('a system prompt does not interrupt the scan', async () => {
  const services = await renderApp();
  await startScan();

  await switchOutcome(services.appState, 'inactive');
  await advanceTime(SCAN_DURATION_MS);

  expect(await listStoredScanIds(services)).toHaveLength(1);
});

test('opening a device does not stop the scan', async () => {
  const services = await renderApp();
  await startScan();

  await press(/Study Printer/);
  await advanceTime(SCAN_DURATION_MS);

  expect(
    screen.getByRole('heading', {name: 'Study Printer'}),
  ).toBeOnTheScreen();
  expect(await listStoredScanIds(services)).toHaveLength(1);
});

test('a scan that finishes under History cancels a selection that it could prune', async () => {
  await renderApp({samples: ['threeScans']});
  await startScan();
  await press('History');
  await press('Compare two scans');

  await advanceTime(SCAN_DURATION_MS);

  expect(screen.queryByRole('button', {name: 'Show changes'})).toBeNull();
});

test('Search deeper adds a firewalled server to the same scan', async () => {
  const services = await renderApp();
  await runScan();

  await press('Search deeper');
  await advanceTime(DEEPER_SEARCH_DURATION_MS);
  await relaunchApp(services);

  expect(getButton('Devices, 13 found')).toBeOnTheScreen();
  expect(await listStoredScanIds(services)).toHaveLength(1);
});

test('stopping Search deeper returns to the stored scan', async () => {
  await renderApp();
  await runScan();
  await press('Search deeper');

  await press('Stop');

  expect(screen.queryByText(/^Stopped early/)).toBeNull();
  expect(getButton('Search deeper')).toBeOnTheScreen();
});

test('an interrupted Search deeper does not label a new scan Try again', async () => {
  const {appState} = await renderApp();
  await runScan();
  await press('Search deeper');

  await switchOutcome(appState, 'background');

  expect(getButton('Scan again')).toBeOnTheScreen();
});

test('Search deeper is withdrawn on another network', async () => {
  const {connection} = await renderApp();
  await runScan();

  await switchOutcome(connection, 'cellular');
  await switchOutcome(connection, 'wifi');

  expect(screen.queryByRole('button', {name: 'Search deeper'})).toBeNull();
});

test('Try again scans once the permission is granted', async () => {
  const {permissions} = await renderApp({
    outcomes: {permissions: 'localNetworkDenied'},
  });
  await startScan();

  await switchOutcome(permissions, 'granted');
  await press('Try again');
  await advanceTime(SCAN_DURATION_MS);

  expect(screen.getByText('12 devices')).toBeOnTheScreen();
});

test('Scan is disabled on mobile data', async () => {
  await renderApp({outcomes: {connection: 'cellular'}});

  await openDevices();

  expect(screen.getByText('Join Wi-Fi')).toBeOnTheScreen();
  expect(getButton('Scan')).toBeDisabled();
});

test('a scan that finds only this phone says why that happens', async () => {
  await renderApp({outcomes: {net: 'emptyLan'}});

  await runScan();

  expect(screen.getByText('No other device answered')).toBeOnTheScreen();
});

test('a scan that cannot be stored keeps its rows and says so', async () => {
  await renderApp({outcomes: {keyValueStore: 'writeFails'}});

  await runScan();

  expect(screen.getByText(/^This scan could not be saved/)).toBeOnTheScreen();
  expect(getButton(/Study Printer/)).toBeOnTheScreen();
});

test('a failed read offers a retry instead of an empty list', async () => {
  const {keyValueStore} = await renderApp({samples: ['threeScans']});
  await switchOutcome(keyValueStore, 'readFails');
  await openDevices();

  await switchOutcome(keyValueStore, 'working');
  await press('Try again');

  expect(screen.getByText('12 devices')).toBeOnTheScreen();
});

test('a long list is searched by vendor', async () => {
  await renderApp({outcomes: {net: 'fullLan'}});
  await runScan();

  await typeText('Search devices', ' BROTHER');

  expect(screen.getByText('254 devices')).toBeOnTheScreen();
  expect(getButton(/192\.168\.1\./)).toHaveTextContent(/Study Printer/);
});

test('a scan is listed when the gateway was unknown at launch', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.connection, 'subscribe')
    .mockImplementationOnce(listener => {
      listener({type: 'wifi', wifi: {...HOME_WIFI, gateway: null}});
      return () => {};
    });
  await renderApp({services});

  await runScan();

  expect(screen.getByText('12 devices')).toBeOnTheScreen();
});
