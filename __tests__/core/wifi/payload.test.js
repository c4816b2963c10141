import fc from 'fast-check';

import {
  buildWifiPayload,
  parseWifiPayload,
} from '../../../src/core/wifi/payload';

const SEED = 20270109;
const HOME = {
  ssid: 'Home',
  security: 'WPA',
  password: 'abcd1234',
  hidden: false,
};

describe('buildWifiPayload', () => {
  test('omits the P field for an open network', () => {
    expect(
      buildWifiPayload({ssid: 'Guest', security: 'OPEN', password: 'stale'}),
    ).toBe('WIFI:T:nopass;S:Guest;;');
  });

  test('writes H only for a hidden network', () => {
    expect(buildWifiPayload({...HOME, hidden: true})).toBe(
      'WIFI:T:WPA;S:Home;P:abcd1234;H:true;;',
    );
  });

  test.each(['\\', ';', ',', ':', '"'])('escapes %s', character => {
    expect(buildWifiPayload({...HOME, password: `abcd${character}123`})).toBe(
      `WIFI:T:WPA;S:Home;P:abcd\\${character}123;;`,
    );
  });
});

describe('parseWifiPayload', () => {
  test('reads back every network that buildWifiPayload writes', () => {
    const character = fc.oneof(
      fc.constantFrom(...'\\;,:" %a1\n'),
      fc.string({unit: 'binary', minLength: 1, maxLength: 1}),
    );
    const text = fc.string({unit: character, minLength: 1, maxLength: 32});
    const networks = fc
      .record({
        ssid: text,
        security: fc.constantFrom('WPA', 'WEP', 'OPEN'),
        password: text,
        hidden: fc.boolean(),
      })
      .map(network => ({
        ...network,
        password: network.security === 'OPEN' ? null : network.password,
      }));

    fc.assert(
      fc.property(networks, network => {
        expect(parseWifiPayload(buildWifiPayload(network))).toEqual(network);
      }),
      {seed: SEED, numRuns: 2000},
    );
  });

  test.each([
    ['fields in another order', 'WIFI:P:abcd1234;S:Home;T:WPA;;'],
    ['lower-case keys', 'wifi:t:wpa;s:Home;p:abcd1234;;'],
    ['the SAE type', 'WIFI:T:SAE;S:Home;P:abcd1234;;'],
    ['a WPA variant', 'WIFI:T:WPA2-PSK;S:Home;P:abcd1234;;'],
    ['a password without a type', 'WIFI:S:Home;P:abcd1234;;'],
    ['unknown fields', 'WIFI:T:WPA;R:1;XS:Other;S:Home;P:abcd1234;;'],
    ['a byte order mark', '\ufeffWIFI:T:WPA;S:Home;P:abcd1234;;'],
    [
      'control characters in place of the terminator',
      'WIFI:T:WPA;S:Home;P:abcd1234\r\n\0',
    ],
  ])('accepts %s', (description, text) => {
    expect(parseWifiPayload(text)).toEqual(HOME);
  });

  test.each([
    ['does not percent-decode', '50%25off', '50%25off'],
    ['strips quotes around hex text', '"00ff00ff"', '00ff00ff'],
    ['keeps quotes around other text', '"not hex"', '"not hex"'],
    ['keeps escaped quotes around hex text', '\\"00ff\\"', '"00ff"'],
    ['keeps an unescaped colon', 'S:inside', 'S:inside'],
  ])('%s', (description, field, expectedPassword) => {
    expect(parseWifiPayload(`WIFI:T:WPA;P:${field};S:Home;;`).password).toBe(
      expectedPassword,
    );
  });

  test.each(['nopass', 'None', 'OPEN'])(
    'reads T:%s as open despite a P field',
    type => {
      expect(parseWifiPayload(`WIFI:T:${type};S:Home;P:None;;`).security).toBe(
        'OPEN',
      );
    },
  );

  test.each(['WIFI:T:WPA3-EAP;S:Lab;;', 'WIFI:S:Lab;E:TTLS;P:abcd1234;;'])(
    'recognises the enterprise code %s',
    text => {
      expect(parseWifiPayload(text).security).toBe('ENTERPRISE');
    },
  );

  test.each([
    ['a link', 'https://example.com/WIFI:S:Home;;'],
    ['a code without a name', 'WIFI:T:WPA;P:abcd1234;;'],
    ['oversized text', `WIFI:S:${'a'.repeat(100000)};;`],
  ])('returns null for %s', (description, text) => {
    expect(parseWifiPayload(text)).toBeNull();
  });
});
