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

test.each([
  'congratulations',
  'refrigerator',
  'Schmetterling',
  'Kühlschrank',
  'contraseña123',
  'bibliothèque',
  'ｐａｓｓｗｏｒｄ１２３',
])('the dictionary word "%s" scores at most 1', password => {
  expect(checkPasswordStrength(password).score).toBeLessThanOrEqual(1);
});

test('a random password of 16 letters scores 4', () => {
  expect(checkPasswordStrength('qvhtzkxwmrbjdnfy').score).toBe(4);
});
