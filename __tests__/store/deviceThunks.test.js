import {createFakeServices} from '../../dev/createFakeServices';
import {HOME_WIFI} from '../../dev/fakeConnection';
import {loadSamples} from '../../dev/sampleData';
import {entitlementRecord} from '../../src/storage/entitlement';
import {lanNetworkCollection} from '../../src/storage/lanNetworks';
import {scanCollection} from '../../src/storage/scans';
import {connectionChanged} from '../../src/store/connectionSlice';
import {createStore} from '../../src/store/createStore';
import {
  selectCurrentNetwork,
  selectDeviceEntry,
} from '../../src/store/deviceSelectors';
import {unsavedScanChanged} from '../../src/store/devicesSlice';
import {
  loadDeviceData,
  readScans,
  saveScan,
  updateDevice,
} from '../../src/store/deviceThunks';
import {loadLaunchData} from '../../src/store/launchThunks';
import {
  createFoundDevice,
  createRouter,
  createScan,
  MAC_A,
} from '../support/deviceFixtures';

const NAS = createFoundDevice(5, {name: 'NAS'});

async function launchStore({
  samples = [],
  services = createFakeServices(),
} = {}) {
  await loadSamples(services, samples);
  const {dispatch, getState} = createStore(services);
  dispatch(connectionChanged({type: 'wifi', wifi: HOME_WIFI}));
  await dispatch(loadLaunchData());
  await dispatch(loadDeviceData());
  return {
    services,
    dispatch,
    getState,
    getDevices: () => selectCurrentNetwork(getState()).devices,
    listScanIds: () => scanCollection.listIds(services.keyValueStore),
  };
}

async function relaunchWithoutPremium(services) {
  await entitlementRecord.write(
    services.keyValueStore,
    entitlementRecord.defaultValue,
  );
  return launchStore({services});
}

async function saveScans({dispatch}, scanCount) {
  for (let dayNumber = 1; dayNumber <= scanCount; dayNumber += 1) {
    await dispatch(saveScan(createScan(dayNumber, [NAS])));
  }
}

test('Premium keeps the newest 50 scans', async () => {
  const store = await launchStore({samples: ['premium']});

  await saveScans(store, 51);

  expect(await store.listScanIds()).toHaveLength(50);
  expect(await store.listScanIds()).not.toContain('scan-1');
});

test('after a lapse of Premium a new scan replaces only the oldest', async () => {
  const {services, dispatch} = await launchStore({samples: ['premium']});
  await saveScans({dispatch}, 5);
  const store = await relaunchWithoutPremium(services);

  await store.dispatch(saveScan(createScan(6, [NAS])));

  expect(await store.listScanIds()).toEqual([
    'scan-2',
    'scan-3',
    'scan-4',
    'scan-5',
    'scan-6',
  ]);
});

test('saving an extended scan prunes nothing', async () => {
  const store = await launchStore();
  await saveScans(store, 3);

  await store.dispatch(saveScan(createScan(3, [NAS, createFoundDevice(9)])));

  expect(await store.listScanIds()).toEqual(['scan-1', 'scan-2', 'scan-3']);
});

test('a scan made after the clock was set back is kept', async () => {
  const store = await launchStore();
  await saveScans(store, 3);

  await store.dispatch(saveScan(createScan(0, [NAS])));

  expect(await store.listScanIds()).toEqual(['scan-2', 'scan-3', 'scan-0']);
});

test('a failed write leaves the history unchanged', async () => {
  const store = await launchStore();
  await saveScans(store, 3);
  store.services.keyValueStore.setOutcome('writeFails');

  await expect(store.dispatch(saveScan(createScan(4, [NAS])))).rejects.toThrow(
    'writeFails',
  );

  expect(await store.listScanIds()).toEqual(['scan-1', 'scan-2', 'scan-3']);
});

test('firstSeen outlives the pruning of the first scan', async () => {
  const store = await launchStore();

  await saveScans(store, 5);

  expect(store.getDevices()[0].firstSeen).toBe('2026-01-01T00:00:00.000Z');
});

test('scanning many networks stores at most 20', async () => {
  const {dispatch, services} = await launchStore();

  for (let dayNumber = 1; dayNumber <= 25; dayNumber += 1) {
    await dispatch(
      saveScan(createScan(dayNumber, [createRouter(`uuid:${dayNumber}`)])),
    );
  }

  expect(
    await lanNetworkCollection.listIds(services.keyValueStore),
  ).toHaveLength(20);
});

test('an alias does not appear on another network with the same addresses', async () => {
  const store = await launchStore({samples: ['premium']});
  await store.dispatch(saveScan(createScan(1, [NAS, createRouter('uuid:a')])));
  await store.dispatch(updateDevice(store.getDevices()[0], {alias: 'Photos'}));

  await store.dispatch(saveScan(createScan(2, [NAS, createRouter('uuid:b')])));

  expect(store.getDevices().map(device => device.alias)).toEqual([null, null]);
});

test('an alias survives a router reboot that changes its UPnP identifier', async () => {
  const store = await launchStore({samples: ['premium']});
  const devices = [NAS, createFoundDevice(6, {name: 'TV'})];
  await store.dispatch(
    saveScan(createScan(1, [...devices, createRouter('uuid:a')])),
  );
  await store.dispatch(updateDevice(store.getDevices()[0], {alias: 'Photos'}));

  await store.dispatch(
    saveScan(createScan(2, [...devices, createRouter('uuid:b')])),
  );

  expect(store.getDevices()[0].alias).toBe('Photos');
});

test('an alias survives a lapse of Premium and the pruning of every scan with its device', async () => {
  const {services, dispatch, getDevices} = await launchStore({
    samples: ['premium'],
  });
  await dispatch(saveScan(createScan(0, [createFoundDevice(9)])));
  await dispatch(updateDevice(getDevices()[0], {alias: 'Desk'}));
  const store = await relaunchWithoutPremium(services);

  await saveScans(store, 4);

  expect(store.getDevices().map(device => device.alias)).toContain('Desk');
});

test('the free tier cannot store an alias', async () => {
  const store = await launchStore();
  await saveScans(store, 1);

  await expect(
    store.dispatch(updateDevice(store.getDevices()[0], {alias: 'Photos'})),
  ).rejects.toThrow('canEditAlias');
});

test('editing a device of an unsaved scan stores that device and no scan', async () => {
  const {dispatch, getDevices, services} = await launchStore();
  dispatch(unsavedScanChanged(createScan(1, [NAS, createFoundDevice(9)])));

  await dispatch(updateDevice(getDevices()[0], {typedMac: MAC_A}));

  const store = await launchStore({services});
  expect(store.getDevices()).toMatchObject([{name: 'NAS', typedMac: MAC_A}]);
  expect(await store.listScanIds()).toEqual([]);
});

test('an opened device is followed when the running scan recognises it', async () => {
  const store = await launchStore();
  await saveScans(store, 1);
  store.dispatch(unsavedScanChanged(createScan(2, [createFoundDevice(9)])));
  const [{id: deviceId, ip}] = store.getDevices();

  store.dispatch(unsavedScanChanged(createScan(2, [{...NAS, ip}])));

  expect(
    selectDeviceEntry(store.getState(), {deviceId, ip}).device,
  ).toMatchObject({
    name: 'NAS',
    firstSeen: '2026-01-01T00:00:00.000Z',
  });
});

test('readScans rejects an unreadable scan', async () => {
  const {dispatch, services} = await launchStore();
  await services.keyValueStore.setMany({'scan:scan-1': '{"schemaVer'});

  await expect(dispatch(readScans(['scan-1']))).rejects.toThrow('unreadable');
});
