const {execFile, spawn} = require('node:child_process');
const {once} = require('node:events');
const fs = require('node:fs');
const path = require('node:path');
const {promisify} = require('node:util');

const {createTemporaryDirectory} = require('./sandbox');
const {waitUntil} = require('./waitUntil');

const execFileAsync = promisify(execFile);

function killProcessGroup(processId) {
  try {
    process.kill(-processId, 'SIGKILL');
  } catch (error) {
    if (error.code !== 'ESRCH') {
      throw error;
    }
  }
}

/** Returns the functions that act inside the existing network namespace `name`. */
function openNamespace(name) {
  const directory = createTemporaryDirectory(name);
  const prefix = ['netns', 'exec', name];
  const cleanups = [];

  async function runCommand(command, commandArguments = []) {
    const {stdout} = await execFileAsync('ip', [
      ...prefix,
      command,
      ...commandArguments,
    ]);
    return stdout;
  }

  function spawnProcess(command, commandArguments, stdio) {
    const child = spawn('ip', [...prefix, command, ...commandArguments], {
      detached: true,
      stdio,
    });
    const exit = once(child, 'exit');
    async function stop() {
      killProcessGroup(child.pid);
      await exit;
    }
    cleanups.push(stop);
    return {child, exit, stop};
  }

  async function startDaemon(command, commandArguments, {readyPattern} = {}) {
    const {child, stop} = spawnProcess(command, commandArguments, 'pipe');
    let output = '';
    let isClosed = false;
    child.stdout.on('data', chunk => (output += chunk));
    child.stderr.on('data', chunk => (output += chunk));
    child.on('close', () => (isClosed = true));
    const isReady = () => readyPattern?.test(output) ?? true;
    await waitUntil(() => isReady() || isClosed).catch(() => {});
    if (!isReady()) {
      throw new Error(
        `${command} did not print readyPattern=${readyPattern}:\n${output}`,
      );
    }
    return {stop};
  }

  async function bindSocket(options) {
    const {child, exit} = spawnProcess(
      process.execPath,
      [require.resolve('./shareSocket'), JSON.stringify(options)],
      ['ignore', 'inherit', 'inherit', 'ipc'],
    );
    let socket;
    child.on('message', (message, handle) => (socket = handle));
    const [exitCode] = await exit;
    if (exitCode !== 0) {
      throw new Error(`Cannot bind ${JSON.stringify(options)} in ${name}`);
    }
    return waitUntil(() => socket);
  }

  async function listenTcp(server, {address, port}) {
    server.on('connection', socket => {
      // A client that resets its connection must not end the test process.
      socket.on('error', () => {});
      cleanups.push(() => socket.destroy());
    });
    server.listen(await bindSocket({protocol: 'tcp', address, port}));
    cleanups.push(() => server.close());
    return server;
  }

  async function bindUdp({address, port}) {
    const socket = await bindSocket({protocol: 'udp', address, port});
    cleanups.push(() => socket[Symbol.asyncDispose]());
    return socket;
  }

  return {
    name,
    directory,
    runCommand,
    startDaemon,
    listenTcp,
    bindUdp,
    runShell: script => runCommand('sh', ['-ec', script]),
    applyNftables: ruleset => runCommand('nft', [ruleset]),
    startNodeServer: (scriptPath, options = {}) =>
      startDaemon(process.execPath, [scriptPath, JSON.stringify(options)], {
        readyPattern: /listening/,
      }),
    writeFile(fileName, content) {
      const filePath = path.join(directory, fileName);
      fs.mkdirSync(path.dirname(filePath), {recursive: true});
      fs.writeFileSync(filePath, content);
      return filePath;
    },
    async close() {
      await Promise.all(cleanups.map(cleanup => cleanup()));
      await execFileAsync('ip', ['netns', 'delete', name]);
    },
  };
}

/** Creates an empty network namespace. */
async function createNamespace(name) {
  await execFileAsync('ip', ['netns', 'add', name]);
  await execFileAsync('ip', ['-n', name, 'link', 'set', 'lo', 'up']);
  return openNamespace(name);
}

/** Gives `name` to the network namespace of this process. */
async function attachOwnNamespace(name) {
  await execFileAsync('ip', ['netns', 'attach', name, String(process.pid)]);
  return openNamespace(name);
}

module.exports = {attachOwnNamespace, createNamespace};
