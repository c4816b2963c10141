// Writes src/data/countryNames.json from the Unicode CLDR data in Node, because
// Hermes has no Intl.DisplayNames. Usage: node scripts/buildCountryNames.js
const fs = require('node:fs');
const path = require('node:path');

const {listLanguages} = require('./readTranslations');

const OUTPUT_PATH = path.join(__dirname, '../src/data/countryNames.json');
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
// Groups of countries, test locales and "unknown region".
const EXCLUDED_CODES = ['EU', 'EZ', 'QO', 'UN', 'XA', 'XB', 'ZZ'];
// CLDR's short names for these are the everyday ones; for others they are initials.
const SHORT_NAME_CODES = ['HK', 'MO'];

function isCurrentCode(code) {
  return new Intl.Locale(`und-${code}`).region === code;
}

function getCountryNames(language) {
  const entries = LETTERS.flatMap(first =>
    LETTERS.map(second => first + second),
  )
    .filter(code => isCurrentCode(code) && !EXCLUDED_CODES.includes(code))
    .map(code => {
      const displayNames = new Intl.DisplayNames(language, {
        type: 'region',
        style: SHORT_NAME_CODES.includes(code) ? 'short' : 'long',
        fallback: 'none',
      });
      return [code, displayNames.of(code)];
    });
  return Object.fromEntries(entries.filter(([, name]) => name));
}

const namesByLanguage = Object.fromEntries(
  listLanguages().map(language => [language, getCountryNames(language)]),
);
fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(namesByLanguage, null, 2)}\n`);
