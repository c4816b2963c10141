// Fails on a missing, extra or unused key, a wrong plural form or a mismatched placeholder.
const fs = require('node:fs');
const path = require('node:path');

const {listLanguages, readTranslations} = require('./readTranslations');

const SOURCE_DIRECTORY = path.join(__dirname, '../src');
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenStrings(value, key) {
  return typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, child]) =>
        flattenStrings(
          child,
          key.endsWith(':') ? key + name : `${key}.${name}`,
        ),
      );
}

/** Returns a map from `namespace:key.path` to its text. */
function readStrings(language) {
  return new Map(
    Object.entries(readTranslations(language)).flatMap(([namespace, strings]) =>
      flattenStrings(strings, `${namespace}:`),
    ),
  );
}

function getPlaceholders(text) {
  return [...new Set(text.match(/{{.*?}}/g))].sort().join(' ');
}

/** Returns the English text for each key that `language` needs, with its own plural forms. */
function getExpectedStrings(englishStrings, language) {
  const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
  return new Map(
    [...englishStrings].flatMap(([key, text]) => {
      if (key.endsWith('_other')) {
        const pluralKeys = pluralCategories.map(category =>
          key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`),
        );
        return pluralKeys.map(pluralKey => [
          pluralKey,
          englishStrings.get(pluralKey) ?? text,
        ]);
      }
      return PLURAL_SUFFIX_PATTERN.test(key) ? [] : [[key, text]];
    }),
  );
}

function findLanguageProblems(englishStrings, language) {
  const strings = readStrings(language);
  const expectedStrings = getExpectedStrings(englishStrings, language);
  const problems = [...strings.keys()]
    .filter(key => !expectedStrings.has(key))
    .map(key => `unexpected key ${key}`);
  for (const [key, englishText] of expectedStrings) {
    if (!strings.get(key)) {
      problems.push(`missing key ${key}`);
    } else if (
      getPlaceholders(strings.get(key)) !== getPlaceholders(englishText)
    ) {
      problems.push(`placeholders of ${key} differ from English`);
    }
  }
  return problems.map(problem => `${language}: ${problem}`);
}

/** Returns each `namespace:key` literal in src/. A `${…}` in it matches one path segment. */
function findKeyReferences() {
  const namespaces = Object.keys(readTranslations('en')).join('|');
  const referencePattern = new RegExp(
    `(?<=['"\`])(?:${namespaces}):(?:[\\w.-]|\\$\\{[^}]+\\})+(?=['"\`])`,
    'g',
  );
  const literals = fs
    .readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(fileName => fileName.endsWith('.js'))
    .flatMap(
      fileName =>
        fs
          .readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8')
          .match(referencePattern) ?? [],
    );
  return [...new Set(literals)].map(literal => {
    const fixedParts = literal
      .split(/\$\{[^}]+\}/)
      .map(part => part.replaceAll('.', '\\.'));
    return {literal, pattern: new RegExp(`^${fixedParts.join('[^.]+')}$`)};
  });
}

function findUsageProblems(englishStrings) {
  const keys = [
    ...new Set(
      [...englishStrings.keys()].map(key =>
        key.replace(PLURAL_SUFFIX_PATTERN, ''),
      ),
    ),
  ];
  const references = findKeyReferences();
  return [
    ...keys
      .filter(key => !references.some(({pattern}) => pattern.test(key)))
      .map(key => `unused key ${key}`),
    ...references
      .filter(({pattern}) => !keys.some(key => pattern.test(key)))
      .map(({literal}) => `undefined key ${literal}`),
  ];
}

function checkTranslations() {
  const englishStrings = readStrings('en');
  const languages = listLanguages();
  const problems = [
    ...findUsageProblems(englishStrings),
    ...languages.flatMap(language =>
      findLanguageProblems(englishStrings, language),
    ),
  ];
  problems.forEach(problem => console.error(problem));
  console.log(
    `Checked ${englishStrings.size} strings in ${languages.length} languages: ${problems.length} problems`,
  );
  process.exitCode = problems.length === 0 ? 0 : 1;
}

checkTranslations();
