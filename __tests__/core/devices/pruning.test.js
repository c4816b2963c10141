import {
  findExpiredNetworks,
  pruneDevices,
} from '../../../src/core/devices/pruning';
import {MAC_A} from '../../support/deviceFixtures';

/** Device 0 has been absent for longest. */
function createAbsentDevices(count) {
  return Array.from({length: count}, (_, id) => ({
    id,
    presence: 'absent',
    alias: null,
    typedMac: null,
    lastSeen: new Date(id * 1000).toISOString(),
  }));
}

function createNetworks(count) {
  return Array.from({length: count}, (_, id) => ({id, devices: []}));
}

test('pruneDevices drops the longest-absent device above 256', () => {
  const devices = createAbsentDevices(257);

  expect(pruneDevices({devices}).devices).toEqual(devices.slice(1));
});

test.each([{alias: 'Desk'}, {typedMac: MAC_A}, {presence: 'present'}])(
  'pruneDevices keeps a device with %j',
  fields => {
    const devices = createAbsentDevices(300);
    Object.assign(devices[0], fields);

    expect(pruneDevices({devices}).devices).toContain(devices[0]);
  },
);

test('findExpiredNetworks returns the networks after the newest 20', () => {
  const networks = createNetworks(21);

  expect(findExpiredNetworks(networks, [])).toEqual([networks[20]]);
});

test('findExpiredNetworks omits a network that has a stored scan', () => {
  expect(findExpiredNetworks(createNetworks(21), [{networkId: 20}])).toEqual(
    [],
  );
});

test('findExpiredNetworks omits a network that has an alias', () => {
  const networks = createNetworks(21);
  networks[20].devices = [{alias: 'Desk'}];

  expect(findExpiredNetworks(networks, [])).toEqual([]);
});
