import {findScannedNetwork} from '../../../src/core/devices/networkIdentity';
import {
  createFoundDevice,
  createRouter,
  createScan,
  mergeScans,
} from '../../support/deviceFixtures';

const HOME_DEVICES = [
  createFoundDevice(5, {name: 'NAS'}),
  createFoundDevice(6, {name: 'TV'}),
];
const OTHER_DEVICES = [
  createFoundDevice(5, {name: 'Till'}),
  createFoundDevice(9, {name: 'Camera'}),
];

test.each([
  ['the router has the same identifier', 'uuid:a', 'uuid:a', OTHER_DEVICES],
  ['neither router has an identifier', null, null, OTHER_DEVICES],
  [
    'the identifier was lost but the devices match',
    'uuid:a',
    null,
    HOME_DEVICES,
  ],
  ['an identifier appears and the devices match', null, 'uuid:a', HOME_DEVICES],
  [
    'the identifier changed but the devices did not',
    'uuid:a',
    'uuid:b',
    HOME_DEVICES,
  ],
])('a network is recognised when %s', (_, knownId, foundId, devices) => {
  const network = mergeScans([createRouter(knownId), ...HOME_DEVICES]);
  const scan = createScan(2, [createRouter(foundId), ...devices]);

  expect(findScannedNetwork([network], scan)).toBe(network);
});

test.each([
  ['the identifier and the devices differ', 'uuid:a', 'uuid:b', OTHER_DEVICES],
  [
    'the identifier differs and only the names match',
    'uuid:a',
    'uuid:b',
    [createFoundDevice(70, {name: 'NAS'}), createFoundDevice(71, {name: 'TV'})],
  ],
  [
    'the identifier differs and only the addresses match',
    'uuid:a',
    'uuid:b',
    [createFoundDevice(5), createFoundDevice(6)],
  ],
  [
    'there is no identifier and the devices differ',
    'uuid:a',
    null,
    OTHER_DEVICES,
  ],
  [
    'an identifier appears and the devices differ',
    null,
    'uuid:a',
    OTHER_DEVICES,
  ],
])('a network is new when %s', (_, knownId, foundId, devices) => {
  const network = mergeScans([createRouter(knownId), ...HOME_DEVICES]);
  const scan = createScan(2, [createRouter(foundId), ...devices]);

  expect(findScannedNetwork([network], scan)).toBeUndefined();
});

test.each([{subnet: '192.168.1.0/25'}, {gateway: '192.168.1.254'}])(
  'a network is new with %j',
  fields => {
    const scan = createScan(2, HOME_DEVICES, fields);

    expect(
      findScannedNetwork([mergeScans(HOME_DEVICES)], scan),
    ).toBeUndefined();
  },
);

test('a scan that lost the identifier prefers the network with its devices', () => {
  const home = mergeScans([createRouter('uuid:a'), ...HOME_DEVICES]);
  const other = mergeScans([createRouter(null), ...OTHER_DEVICES]);
  const scan = createScan(2, [createRouter(null), ...HOME_DEVICES]);

  expect(findScannedNetwork([other, home], scan)).toBe(home);
});

test('a network without devices or an identifier is not taken for one that has both', () => {
  const network = mergeScans([createRouter(null)]);
  const scan = createScan(2, [createRouter('uuid:a'), ...HOME_DEVICES]);

  expect(findScannedNetwork([network], scan)).toBeUndefined();
});
