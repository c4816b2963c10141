import {chooseLanguageCode} from '../../src/i18n/languages';

test.each([
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-MO'], 'zh-Hant'],
  [['zh-Hant-US'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-CN'], 'zh-Hans'],
  [['es-419'], 'es'],
  [['it-IT', 'de-CH'], 'de'],
  [['it-IT'], 'en'],
])('chooseLanguageCode(%j) returns %s', (languageTags, expectedCode) => {
  expect(chooseLanguageCode(languageTags)).toBe(expectedCode);
});
