const {setTimeout: sleepFor} = require('node:timers/promises');

const POLL_INTERVAL_MS = 20;

/** Polls `getResult` and resolves its first truthy value. */
async function waitUntil(getResult, timeoutMs = 30000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) {
      return result;
    }
    await sleepFor(POLL_INTERVAL_MS);
  }
  throw new Error(
    `No truthy result within timeoutMs=${timeoutMs}: ${getResult}`,
  );
}

module.exports = {waitUntil};
