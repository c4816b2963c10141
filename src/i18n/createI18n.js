// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import {createInstance} from 'i18next';

import {chooseLanguageCode, findLanguage} from './languages';

/** Switches `i18n` to the first supported language among `languageTags`. */
export function applyLanguage(i18n, languageTags) {
  const code = chooseLanguageCode(languageTags);
  if (code === i18n.language) {
    return;
  }
  const resources = findLanguage(code).loadResources();
  for (const [namespace, strings] of Object.entries(resources)) {
    i18n.addResourceBundle(code, namespace, strings);
  }
  i18n.changeLanguage(code);
}

export function createI18n(languageTags) {
  const i18n = createInstance();
  i18n.init({
    resources: {},
    ns: ['common'],
    defaultNS: 'common',
    // The translation lint guarantees that every language has every key.
    fallbackLng: false,
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: {escapeValue: false},
  });
  applyLanguage(i18n, languageTags);
  return i18n;
}
