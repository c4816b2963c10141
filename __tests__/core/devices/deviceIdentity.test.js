import fc from 'fast-check';

import {matchDevices} from '../../../src/core/devices/deviceIdentity';
import {createFoundDevice, MAC_A, MAC_B} from '../../support/deviceFixtures';

test.each([
  [
    'a MAC at a new address under a new name',
    [5, {mac: MAC_A, name: 'a'}],
    [6, {mac: MAC_A, name: 'b'}],
  ],
  [
    'a typed MAC that is now discovered',
    [5, {typedMac: MAC_A}],
    [6, {mac: MAC_A}],
  ],
  [
    'a unique name at a new address',
    [5, {name: 'Printer'}],
    [6, {name: 'Printer'}],
  ],
  [
    'a name as another protocol spells it',
    [5, {name: 'Attic NAS'}],
    [6, {name: 'ATTIC-NAS'}],
  ],
  [
    'an address when no name was received',
    [5, {name: 'Printer', mac: MAC_A}],
    [5],
  ],
  [
    'an address whose typed MAC is another interface',
    [5, {typedMac: MAC_A}],
    [5, {mac: MAC_B}],
  ],
  [
    'an address under its lower-ranked name',
    [5, {name: 'Printer', otherNames: ['BRN01']}],
    [5, {name: 'BRN01'}],
  ],
  [
    'an address that gained a higher-ranked name',
    [5, {name: 'BRN01'}],
    [5, {name: 'Printer', otherNames: ['BRN01']}],
  ],
  ['this phone at a new address', [5, {role: 'phone'}], [6, {role: 'phone'}]],
])('matchDevices recognises %s', (_, knownArguments, foundArguments) => {
  const known = createFoundDevice(...knownArguments);
  const found = createFoundDevice(...foundArguments);

  expect(matchDevices([found], [known]).get(found)).toBe(known);
});

test.each([
  ['an address with another MAC', [5, {mac: MAC_A}], [5, {mac: MAC_B}]],
  ['an address with another name', [5, {name: 'Printer'}], [5, {name: 'TV'}]],
  [
    'a name with another MAC',
    [5, {name: 'Plug', mac: MAC_A}],
    [6, {name: 'Plug', mac: MAC_B}],
  ],
  [
    'an address that shares only a lower-ranked name',
    [5, {name: 'Work phone', otherNames: ['iPhone']}],
    [5, {name: 'Guest phone', otherNames: ['iPhone']}],
  ],
  [
    'a lower-ranked name at a new address',
    [5, {name: 'Work phone', otherNames: ['iPhone']}],
    [6, {name: 'iPhone'}],
  ],
  ['an unnamed device at a new address', [5], [6]],
  [
    'another device at the old address of this phone',
    [5, {role: 'phone'}],
    [5],
  ],
])('matchDevices does not match %s', (_, knownArguments, foundArguments) => {
  const known = createFoundDevice(...knownArguments);
  const found = createFoundDevice(...foundArguments);

  expect(matchDevices([found], [known]).size).toBe(0);
});

test('matchDevices follows two devices that swap addresses', () => {
  const known = [
    createFoundDevice(5, {name: 'a'}),
    createFoundDevice(6, {name: 'b'}),
  ];
  const found = [
    createFoundDevice(6, {name: 'a'}),
    createFoundDevice(5, {name: 'b'}),
  ];

  const matches = matchDevices(found, known);

  expect(found.map(device => matches.get(device))).toEqual(known);
});

test('matchDevices distinguishes devices that share a name by address', () => {
  const known = createFoundDevice(6, {name: 'iPhone'});
  const found = [5, 6].map(octet => createFoundDevice(octet, {name: 'iPhone'}));

  expect([...matchDevices(found, [known])]).toEqual([[found[1], known]]);
});

test('matchDevices treats a name as shared when another device has it in otherNames', () => {
  const known = [
    createFoundDevice(5, {name: 'Work phone', otherNames: ['iPhone']}),
    createFoundDevice(6, {name: 'iPhone'}),
  ];
  const found = createFoundDevice(5, {name: 'iPhone'});

  expect(matchDevices([found], known).get(found)).toBe(known[0]);
});

test('matchDevices gives an address to its latest holder', () => {
  const earlier = createFoundDevice(5, {
    name: 'a',
    lastSeen: '2026-01-01T00:00:00.000Z',
  });
  const later = createFoundDevice(5, {
    name: 'b',
    lastSeen: '2026-01-02T00:00:00.000Z',
  });
  const found = createFoundDevice(5);

  expect(matchDevices([found], [earlier, later]).get(found)).toBe(later);
});

test('matchDevices never gives one known device to two found devices', () => {
  const deviceArbitrary = fc.record({
    ip: fc.integer({min: 1, max: 6}).map(octet => `192.168.1.${octet}`),
    name: fc.constantFrom(null, 'a', 'b'),
    otherNames: fc.subarray(['a', 'b', 'c']),
    mac: fc.constantFrom(null, MAC_A, MAC_B),
  });

  fc.assert(
    fc.property(
      fc.uniqueArray(deviceArbitrary, {selector: device => device.ip}),
      fc.array(deviceArbitrary),
      (found, known) => {
        const matches = matchDevices(found, known);
        expect(new Set(matches.values()).size).toBe(matches.size);
      },
    ),
    {seed: 1},
  );
});
