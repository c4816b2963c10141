// Usage: npm run test:integration [-- <part of a file path>]
const {findFiles} = require('../scripts/findFiles');
const {runNodeInSandbox} = require('./support/sandbox');

function runTests(filter = '') {
  const testFiles = findFiles('integration', '.test.js', filter);
  if (testFiles.length === 0) {
    throw new Error(`No test file path contains filter="${filter}"`);
  }
  const failedFiles = testFiles.filter(
    file => runNodeInSandbox(['--test-reporter=spec', file]).status !== 0,
  );
  failedFiles.forEach(file => console.error(`Failed: ${file}`));
  process.exitCode = failedFiles.length === 0 ? 0 : 1;
}

runTests(process.argv[2]);
