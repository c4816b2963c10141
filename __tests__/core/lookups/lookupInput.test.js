import {
  validateMailDomainInput,
  validateMailFieldInput,
  validateRegistrableDomainInput,
  validateUrlInput,
} from '../../../src/core/lookups/lookupInput';

test.each([
  'user+tag@Mail.Example.org',
  'mailto:user@mail.example.org?subject=Hello',
  'mailto:user@mail.example.org?cc=other@example.com',
  'mail.example.org?login=user@example.com',
  'Help Desk <help@mail.example.org>',
  'ｕｓｅｒ＠ｍａｉｌ．ｅｘａｍｐｌｅ．ｏｒｇ',
  'https://mail.example.org/@user',
])('validateMailDomainInput reads the domain of %s', text => {
  expect(validateMailDomainInput(text)).toEqual({domain: 'mail.example.org'});
});

test.each([
  ['user@', 'incompleteDomain'],
  ['user@example', 'incompleteDomain'],
  ['a@example.org b@example.com', 'containsSpace'],
  ['192.0.2.1', 'ipAddress'],
])('validateMailDomainInput refuses %s as %s', (text, errorCode) => {
  expect(validateMailDomainInput(text)).toEqual({errorCode});
});

test.each([
  ['https://www.example.org/', 'example.org'],
  ['user@www.example.org', 'www.example.org'],
  ['www.org', 'www.org'],
])('validateMailFieldInput reads %s as %s', (text, domain) => {
  expect(validateMailFieldInput(text)).toEqual({domain});
});

test('validateMailFieldInput refuses an oversized email address', () => {
  expect(validateMailFieldInput(`${'a'.repeat(100000)}@example.org`)).toEqual({
    errorCode: 'tooLong',
  });
});

test.each([
  ['https://www.example.com/shop', 'example.com'],
  ['news.example.co.uk', 'example.co.uk'],
  ['project.github.io', 'github.io'],
])('validateRegistrableDomainInput reduces %s to %s', (text, domain) => {
  expect(validateRegistrableDomainInput(text)).toEqual({domain});
});

test('validateRegistrableDomainInput refuses a public suffix', () => {
  expect(validateRegistrableDomainInput('co.uk')).toEqual({
    errorCode: 'incompleteDomain',
  });
});

test.each([
  ['example.com', 'https://example.com/'],
  ['http://example.com:80', 'https://example.com/'],
  ['Example.com:8443/Path?q=A#top', 'https://example.com:8443/Path?q=A'],
  ['example.com?q=1', 'https://example.com/?q=1'],
  ['example.com/%20/100%/é', 'https://example.com/%20/100%25/%C3%A9'],
  ['[2001:db8::1]', 'https://[2001:db8::1]/'],
])('validateUrlInput turns %s into %s', (text, url) => {
  expect(validateUrlInput(text)).toEqual({url});
});

test('validateUrlInput refuses words pasted after a link', () => {
  expect(validateUrlInput('https://example.com/ is this safe?')).toEqual({
    errorCode: 'containsSpace',
  });
});

test('validateUrlInput refuses half of a surrogate pair', () => {
  expect(validateUrlInput('example.com/\ud83d')).toEqual({
    errorCode: 'invalidCharacter',
  });
});
