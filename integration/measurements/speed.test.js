const assert = require('node:assert/strict');
const {test} = require('node:test');

const {runSpeedTest} = require('../../src/core/diagnostics/speedTest');
const {runOnTestNetwork} = require('../support/testNetwork');
const {DOWNLOAD_HOST, startDownloadServer} = require('./servers');

test('runSpeedTest stays within 200 MB on a link without a rate limit', () =>
  runOnTestNetwork(async network => {
    await startDownloadServer(network);

    const {mbps, bytes} = await runSpeedTest(network.net);

    assert.ok(mbps > 0, `mbps=${mbps}`);
    assert.ok(bytes <= 200e6, `bytes=${bytes}`);
  }));

for (const [statusCode, expectedCode] of [
  [200, 'invalidResponse'],
  [403, 'httpError'],
  [429, 'rateLimited'],
]) {
  test(`runSpeedTest rejects a web page with status ${statusCode} as ${expectedCode}`, () =>
    runOnTestNetwork(async ({net, serveHttps}) => {
      await serveHttps(DOWNLOAD_HOST, (request, response) =>
        response.writeHead(statusCode).end('<title>Sign in</title>'),
      );

      await assert.rejects(runSpeedTest(net), {code: expectedCode});
    }));
}
