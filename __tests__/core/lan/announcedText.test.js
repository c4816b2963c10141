import {
  cleanDeviceName,
  getHostLabel,
} from '../../../src/core/lan/announcedText';

const IP = '192.168.1.5';

test.each([
  ['客廳的電視 📺', '客廳的電視 📺'],
  ['Hue Bridge (192.168.1.5)', 'Hue Bridge'],
  ['192.168.1.5 - Sonos One', 'Sonos One'],
  ['Study\r\n\u202ePrinter\0', 'Study Printer'],
  ['Chromecast-0123456789abcdef0123456789abcdef', 'Chromecast'],
  ['6f1c2a90-41d7-4be2-9c55-0d3e8a7b1f01', null],
  ['localhost', null],
  ['bogon', null],
  ['  ', null],
  [{nested: 'element'}, null],
])('cleanDeviceName maps %j to %j', (text, expectedName) => {
  expect(cleanDeviceName(text, IP)).toBe(expectedName);
});

test('cleanDeviceName truncates a name to 64 code points', () => {
  expect(cleanDeviceName('📺'.repeat(100), IP)).toBe('📺'.repeat(64));
});

test('getHostLabel drops the domain', () => {
  expect(getHostLabel('tablet.fritz.box', IP)).toBe('tablet');
});

test.each(['ip-192-168-1-5.lan', '005.001.168.192.isp.example', '192.168.1.5'])(
  'getHostLabel rejects the generated name %s',
  hostName => {
    expect(getHostLabel(hostName, IP)).toBeNull();
  },
);
