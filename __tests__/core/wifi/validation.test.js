import {
  hasInvisibleCharacter,
  validateNetwork,
  validatePassword,
} from '../../../src/core/wifi/validation';

test.each([
  ['WPA', 'x'.repeat(8)],
  ['WPA', 'x'.repeat(63)],
  ['WPA', 'aF09'.repeat(16)],
  ['WPA', ' '.repeat(8)],
  ['WEP', 'x'.repeat(5)],
  ['WEP', 'x'.repeat(13)],
  ['WEP', 'a'.repeat(10)],
  ['WEP', 'a'.repeat(26)],
  ['OPEN', ''],
])('validatePassword accepts the %s password "%s"', (security, password) => {
  expect(validatePassword(security, password)).toBeNull();
});

test.each([
  ['WPA', '', {code: 'passwordRequired'}],
  ['WPA', 'x'.repeat(7), {code: 'wpaTooShort', length: 7}],
  ['WPA', 'x'.repeat(64), {code: 'wpaTooLong', length: 64}],
  ['WPA', 'it’s-a-secret', {code: 'passwordCharacter', position: 3}],
  ['WPA', 'ａbcd1234', {code: 'passwordCharacter', position: 1}],
  ['WEP', 'x'.repeat(10), {code: 'wepLength', length: 10}],
])(
  'validatePassword rejects the %s password "%s"',
  (security, password, expectedError) => {
    expect(validatePassword(security, password)).toEqual(expectedError);
  },
);

test('validateNetwork accepts a name of 32 bytes', () => {
  expect(
    validateNetwork({ssid: '📶'.repeat(8), security: 'OPEN'}).isValid,
  ).toBe(true);
});

test('validateNetwork counts the name in UTF-8 bytes', () => {
  expect(
    validateNetwork({ssid: '家'.repeat(11), security: 'OPEN'}).ssidError,
  ).toEqual({code: 'nameTooLong', length: 33});
});

test.each([
  ['a zero-width space', 'Home\u200b', true],
  ['a no-break space', 'Maple\u00a0House', true],
  ['a tab', 'Maple\tHouse', true],
  ['a joined emoji', 'Home 👩\u200d👧', false],
])('hasInvisibleCharacter classifies %s', (description, text, expected) => {
  expect(hasInvisibleCharacter(text)).toBe(expected);
});
