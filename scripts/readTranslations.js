const fs = require('node:fs');
const path = require('node:path');

const LOCALE_DIRECTORY = path.join(__dirname, '../src/i18n/locales');

function listLanguages() {
  return fs
    .readdirSync(LOCALE_DIRECTORY, {withFileTypes: true})
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);
}

/** Returns the strings of `language` by namespace. */
function readTranslations(language) {
  const directory = path.join(LOCALE_DIRECTORY, language);
  return Object.fromEntries(
    fs
      .readdirSync(directory)
      .filter(fileName => fileName.endsWith('.json'))
      .map(fileName => [
        path.basename(fileName, '.json'),
        require(path.join(directory, fileName)),
      ]),
  );
}

module.exports = {listLanguages, readTranslations};
