// Writes src/data/longWords.json from zxcvbn's language packages, which are too large
// to bundle. Usage: node scripts/buildLongWords.js
require('@babel/register');

const fs = require('node:fs');
const path = require('node:path');

const {foldCharacters} = require('../src/core/passwords/normalization');

const OUTPUT_PATH = path.join(__dirname, '../src/data/longWords.json');
const LANGUAGE_PACKAGES = {
  en: require('@zxcvbn-ts/language-en'),
  de: require('@zxcvbn-ts/language-de'),
  'es-es': require('@zxcvbn-ts/language-es-es'),
  fr: require('@zxcvbn-ts/language-fr'),
};
const WORD_COUNT_PER_LANGUAGE = 3000;
// zxcvbn scores a shorter word at most 2 of 4 even without a dictionary match.
const LONG_WORD_PATTERN = /^[a-z]{9,}$/;

/** Returns the most frequent long words as one string, which is smaller in bytecode than an array. */
function joinLongWords(words) {
  const longWords = words
    .map(foldCharacters)
    .filter(word => LONG_WORD_PATTERN.test(word));
  return [...new Set(longWords)].slice(0, WORD_COUNT_PER_LANGUAGE).join(',');
}

const wordsByLanguage = Object.fromEntries(
  Object.entries(LANGUAGE_PACKAGES).map(([language, {dictionary}]) => [
    language,
    joinLongWords(dictionary[`commonWords-${language}`]),
  ]),
);
fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(wordsByLanguage, null, 2)}\n`);
