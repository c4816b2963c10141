import fc from 'fast-check';

import {parseHostInput, validateHostInput} from '../../src/core/hostInput';

test.each([
  ['a bare name', 'example.com', 'example.com', null],
  ['upper case', 'EXAMPLE.Com', 'example.com', null],
  ['outer spaces', ' \texample.com\u3000\n', 'example.com', null],
  ['a trailing dot', 'example.com.', 'example.com', null],
  ['a zero-width space', '\u200bexample.com', 'example.com', null],
  ['a URL', 'HTTPS://www.example.com/a b?c=d@e#f', 'www.example.com', null],
  ['a URL without a scheme', 'example.com/path', 'example.com', null],
  [
    'a URL with credentials',
    'https://a:b@example.com:444/',
    'example.com',
    444,
  ],
  [
    'a backslash before an @',
    'https://example.com\\@other.org',
    'example.com',
    null,
  ],
  ['host:port', 'example.com:8443', 'example.com', 8443],
  [
    'full-width characters',
    'ｅｘａｍｐｌｅ．ｃｏｍ：９９３',
    'example.com',
    993,
  ],
  ['an ideographic full stop', 'example。com', 'example.com', null],
  [
    'the hyphen key of a Japanese keyboard',
    'ｍｙーｓｉｔｅ−２。ｊｐ',
    'my-site-2.jp',
    null,
  ],
  ['a long vowel mark in kana', 'メール.jp', 'xn--4dkua4c.jp', null],
  ['a German domain', 'MÜNCHEN.de', 'xn--mnchen-3ya.de', null],
  ['a decomposed umlaut', 'mu\u0308nchen.de', 'xn--mnchen-3ya.de', null],
  ['a sharp s', 'straße.de', 'xn--strae-oqa.de', null],
  ['a Japanese domain', '例え。テスト', 'xn--r8jz45g.xn--zckzah', null],
  ['a single label', 'nas:5001', 'nas', 5001],
  ['an IPv4 address', '192.168.1.1', '192.168.1.1', null],
  ['an IPv6 address', '2001:DB8:0::1', '2001:db8::1', null],
  ['a bracketed IPv6 address', '[2001:db8::1]:8443', '2001:db8::1', 8443],
])('parseHostInput reads %s', (_, text, host, port) => {
  expect(parseHostInput(text)).toEqual({host, port});
});

test.each([
  ['  ', 'empty'],
  ['example .com', 'containsSpace'],
  ['example.com\r\nother.org', 'containsSpace'],
  ['example.com/a\r\nHost: b', 'containsSpace'],
  ['user@example.com', 'emailAddress'],
  ['example.com:0', 'invalidPort'],
  ['example.com:65536', 'invalidPort'],
  ['example.com:https', 'invalidPort'],
  ['example,com', 'invalidCharacter'],
  ['example.com&type=A', 'invalidCharacter'],
  ['*.example.com', 'invalidCharacter'],
  ['[example.com]', 'invalidCharacter'],
  ['https://', 'invalidName'],
  ['https//example.com', 'invalidName'],
  ['example..com', 'invalidName'],
  ['-example.com', 'invalidName'],
  ['192.168.1.256', 'invalidIpAddress'],
  ['192.168.1', 'invalidIpAddress'],
])('validateHostInput refuses %j as %s', (text, errorCode) => {
  expect(validateHostInput(text)).toEqual({errorCode});
});

test('validateHostInput refuses a label of 64 characters', () => {
  expect(validateHostInput(`${'a'.repeat(64)}.com`).errorCode).toBe(
    'invalidName',
  );
});

test.each([254, 100000])(
  'validateHostInput refuses a name of %i characters',
  length => {
    expect(validateHostInput('.com'.padStart(length, 'ab.')).errorCode).toBe(
      'tooLong',
    );
  },
);

test('parseHostInput returns null for refused text', () => {
  expect(parseHostInput('not a host')).toBeNull();
});

test('any accepted host is safe to place in a query or URL', () => {
  const textArbitrary = fc.oneof(
    fc.string(),
    fc.string({unit: 'binary'}),
    fc.webUrl(),
  );

  fc.assert(
    fc.property(textArbitrary, text => {
      expect(parseHostInput(text)?.host ?? '').toMatch(/^[a-z\d_.:-]*$/);
    }),
  );
});
