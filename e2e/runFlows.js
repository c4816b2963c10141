// Usage: npm run test:e2e [-- <file name prefix>]
const {spawn} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const {startServer} = require('../dev/server/startServer');

const FLOW_DIRECTORY = path.join(__dirname, 'flows');

async function runFlows(fileNamePrefix = '') {
  const flowFiles = fs
    .readdirSync(FLOW_DIRECTORY)
    .filter(fileName => fileName.startsWith(fileNamePrefix))
    .map(fileName => path.join(FLOW_DIRECTORY, fileName));
  if (flowFiles.length === 0) {
    throw new Error(`No flow file starts with "${fileNamePrefix}"`);
  }
  const url = await startServer(0);
  spawn(process.execPath, ['--test', '--test-reporter=spec', ...flowFiles], {
    env: {...process.env, PREVIEW_URL: url},
    stdio: 'inherit',
  }).on('exit', exitCode => process.exit(exitCode ?? 1));
}

runFlows(process.argv[2]);
