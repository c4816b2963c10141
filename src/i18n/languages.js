// `loadResources` defers each language's strings and date locale until it is chosen.
export const LANGUAGES = [
  {
    code: 'en',
    name: 'English',
    momentLocale: 'en',
    loadResources: () => require('./locales/en'),
  },
  {
    code: 'zh-Hant',
    name: '繁體中文',
    momentLocale: 'zh-tw',
    loadResources: () => require('./locales/zh-Hant'),
  },
  {
    code: 'zh-Hans',
    name: '简体中文',
    momentLocale: 'zh-cn',
    loadResources: () => require('./locales/zh-Hans'),
  },
  {
    code: 'ja',
    name: '日本語',
    momentLocale: 'ja',
    loadResources: () => require('./locales/ja'),
  },
  {
    code: 'ko',
    name: '한국어',
    momentLocale: 'ko',
    loadResources: () => require('./locales/ko'),
  },
  {
    code: 'es',
    name: 'Español',
    momentLocale: 'es',
    loadResources: () => require('./locales/es'),
  },
  {
    code: 'de',
    name: 'Deutsch',
    momentLocale: 'de',
    loadResources: () => require('./locales/de'),
  },
  {
    code: 'fr',
    name: 'Français',
    momentLocale: 'fr',
    loadResources: () => require('./locales/fr'),
  },
];

const DEFAULT_LANGUAGE_CODE = 'en';
const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

export function findLanguage(code) {
  return LANGUAGES.find(language => language.code === code);
}

function getLanguageCode(languageTag) {
  const [primarySubtag, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (primarySubtag !== 'zh') {
    return primarySubtag;
  }
  const isTraditional =
    !subtags.includes('hans') &&
    subtags.some(subtag => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag));
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/** Returns the code of the first supported language among the BCP 47 `languageTags`. */
export function chooseLanguageCode(languageTags) {
  return (
    languageTags.map(getLanguageCode).find(findLanguage) ??
    DEFAULT_LANGUAGE_CODE
  );
}
