import fc from 'fast-check';

import {createDeviceTable} from '../../../src/core/lan/deviceTable';

const ip = '192.168.1.5';

function listDevices(observations, options) {
  const table = createDeviceTable({
    addresses: [ip],
    fixedTypes: {},
    onDevice() {},
    ...options,
  });
  observations.forEach(table.addObservation);
  return table.listDevices();
}

test('an observation without proof of presence lists no device', () => {
  expect(
    listDevices([{ip, rank: 1, name: 'tablet', provesPresence: false}]),
  ).toEqual([]);
});

test('an earlier name is used once presence is proved', () => {
  const [device] = listDevices([
    {ip, rank: 1, name: 'tablet', provesPresence: false},
    {ip, rank: 0},
  ]);

  expect(device.name).toBe('tablet');
});

test('an observation outside the scanned addresses is ignored', () => {
  expect(listDevices([{ip: '192.168.2.5', rank: 1}])).toEqual([]);
});

test('each field comes from the highest rank that has it', () => {
  const [device] = listDevices([
    {ip, rank: 2, name: 'Attic NAS', mac: null},
    {ip, rank: 1, name: 'NAS', mac: '00:11:32:7a:4c:10'},
  ]);

  expect(device).toMatchObject({name: 'Attic NAS', mac: '00:11:32:7a:4c:10'});
});

test('lower-ranked names are kept in otherNames', () => {
  const [device] = listDevices([
    {ip, rank: 1, name: 'nas'},
    {ip, rank: 2, name: 'Attic NAS'},
  ]);

  expect(device.otherNames).toEqual(['nas']);
});

test('an announced vendor overrides the vendor of the MAC', () => {
  const [device] = listDevices([
    {ip, rank: 1, vendor: 'Sonos, Inc.', mac: '24:0a:c4:91:3f:5c'},
  ]);

  expect(device.vendor).toBe('Sonos');
});

test('a fixed type overrides an announced type', () => {
  const [device] = listDevices([{ip, rank: 1, type: 'printer'}], {
    fixedTypes: {[ip]: 'router'},
  });

  expect(device.type).toBe('router');
});

test('onDevice does not fire for an observation that changes nothing', () => {
  const onDevice = jest.fn();
  const observation = {ip, rank: 1, name: 'tablet'};

  listDevices([observation, observation], {onDevice});

  expect(onDevice).toHaveBeenCalledTimes(1);
});

test('the device does not depend on the order of observations', () => {
  const observations = [
    {ip, rank: 1, name: 'lease', provesPresence: false},
    {ip, rank: 2, name: 'Media', upnpId: 'b'},
    {ip, rank: 2, name: 'Gateway', upnpId: 'a'},
    {ip, rank: 0, fallbackType: 'phone'},
  ];
  const permutations = fc.shuffledSubarray(observations, {
    minLength: observations.length,
  });

  fc.assert(
    fc.property(permutations, permutation => {
      expect(listDevices(permutation)).toEqual(listDevices(observations));
    }),
    {seed: 4},
  );
});
