const {spawnSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

// On a tmpfs that only the sandbox sees.
const SANDBOX_DIRECTORY = '/run/porchlight';
const SANDBOX_TIMEOUT_MS = 30 * 60 * 1000;

/**
 * Runs Node in new network, mount and PID namespaces. When Node or this process
 * ends, for any reason, the kernel removes all that the sandbox created.
 */
function runNodeInSandbox(nodeArguments) {
  if (process.platform !== 'linux' || process.getuid() !== 0) {
    throw new Error('The test network needs Linux and root');
  }
  const result = spawnSync(
    'setpriv',
    [
      ...['--pdeathsig', 'KILL'],
      ...['unshare', '--net', '--pid', '--mount-proc', '--kill-child'],
      ...['sh', path.join(__dirname, 'enterSandbox.sh')],
      ...[process.execPath, '--require', require.resolve('./phone/register')],
      ...nodeArguments,
    ],
    {
      env: {...process.env, SANDBOX_DIRECTORY},
      stdio: 'inherit',
      timeout: SANDBOX_TIMEOUT_MS,
      killSignal: 'SIGKILL',
    },
  );
  if (result.error) {
    throw result.error;
  }
  return result;
}

function assertInSandbox() {
  if (process.env.SANDBOX_DIRECTORY !== SANDBOX_DIRECTORY) {
    throw new Error(
      'Run this file with "npm run test:integration" or "npm run bench"',
    );
  }
}

/** Returns a new directory that disappears with the sandbox. */
function createTemporaryDirectory(prefix) {
  return fs.mkdtempSync(path.join(SANDBOX_DIRECTORY, `${prefix}-`));
}

module.exports = {
  SANDBOX_DIRECTORY,
  assertInSandbox,
  createTemporaryDirectory,
  runNodeInSandbox,
};
