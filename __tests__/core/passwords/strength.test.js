import {checkPasswordStrength} from '../../../src/core/passwords/strength';
import strings from '../../../src/i18n/locales/en/passwords.json';

test.each([
  'password',
  'P@ssw0rd',
  'DRAGON',
  'drowssap',
  'aaaaaaaa',
  'xq7xq7xq7',
  'lmnopqr',
  'fghjkl;',
  'zxcvfr',
  '14.03.1987',
  '2024',
  'sunflower',
])('every piece of advice for "%s" has a translation', password => {
  const {warningCode, suggestionCodes} = checkPasswordStrength(password);

  expect([null, ...Object.keys(strings.warnings)]).toContain(warningCode);
  expect(Object.keys(strings.suggestions)).toEqual(
    expect.arrayContaining(suggestionCodes),
  );
});
