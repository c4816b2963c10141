const fs = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '..');

/**
 * Returns the absolute paths of the files under `directory` that end in `suffix`
 * and whose path from the project root contains `filter`.
 */
function findFiles(directory, suffix, filter) {
  return fs
    .readdirSync(path.join(PROJECT_DIRECTORY, directory), {recursive: true})
    .map(filePath => path.join(directory, filePath))
    .filter(filePath => filePath.endsWith(suffix) && filePath.includes(filter))
    .sort()
    .map(filePath => path.join(PROJECT_DIRECTORY, filePath));
}

module.exports = {findFiles};
