import {
  validateBroadcastAddress,
  validateDeviceName,
  validateMac,
  validateRequiredMac,
} from '../../../src/core/devices/deviceInput';

test.each([
  ['  Den\n TV ', {value: 'Den TV'}],
  ['   ', {value: null}],
  ['📺'.repeat(64), {value: '📺'.repeat(64)}],
  ['a'.repeat(65), {errorCode: 'nameTooLong', maxLength: 64}],
])('validateDeviceName(%j)', (text, expected) => {
  expect(validateDeviceName(text)).toEqual(expected);
});

test.each([
  [' A4-B1-C2-D3-E4-F5 ', {value: 'a4:b1:c2:d3:e4:f5'}],
  ['', {value: null}],
  ['a4:b1:c2', {errorCode: 'invalidMac'}],
])('validateMac(%j)', (text, expected) => {
  expect(validateMac(text)).toEqual(expected);
});

test('validateRequiredMac refuses blank text', () => {
  expect(validateRequiredMac(' ')).toEqual({errorCode: 'emptyMac'});
});

test.each([
  ['１９２。１６８。１。２５５ ', {value: '192.168.1.255'}],
  ['192,168,1,255', {value: '192.168.1.255'}],
  ['', {value: null}],
  ['192.168.1', {errorCode: 'invalidBroadcastAddress'}],
  ['192.168.1.256', {errorCode: 'invalidBroadcastAddress'}],
])('validateBroadcastAddress(%j)', (text, expected) => {
  expect(validateBroadcastAddress(text)).toEqual(expected);
});
