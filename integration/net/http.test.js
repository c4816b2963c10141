const assert = require('node:assert/strict');
const {after, before, test} = require('node:test');

const {issueCertificate} = require('../support/certificates');
const {createTestNetwork} = require('../support/testNetwork');
const {waitUntil} = require('../support/waitUntil');

const SITE = {hostName: 'site.example', addresses: ['203.0.113.7']};
const ORIGIN = 'https://site.example';
const SELF_SIGNED_PORT = 1001;
const WRONG_HOST_PORT = 1002;
const CLOSED_PORT = 1003;
const DOWNLOAD_BYTES = 3e6;

let network;
let openResponseCount = 0;

const ROUTES = {
  '/text': response =>
    response.setHeader('X-Frame-Options', 'DENY').end('größe'),
  '/redirect': response =>
    response.writeHead(302, {Location: '/endless'}).end(),
  '/endless': response => response.write('x'.repeat(2000)),
  '/download': response => response.end(Buffer.alloc(DOWNLOAD_BYTES)),
  '/truncated': response => response.write('x', () => response.socket.end()),
};

function handleRequest(request, response) {
  openResponseCount += 1;
  response.on('close', () => (openResponseCount -= 1));
  ROUTES[request.url](response);
}

before(async () => {
  network = await createTestNetwork();
  const certificates = {
    443: {hostNames: [SITE.hostName]},
    [SELF_SIGNED_PORT]: {hostNames: [SITE.hostName], isSelfSigned: true},
    [WRONG_HOST_PORT]: {hostNames: ['other.example']},
  };
  for (const [port, options] of Object.entries(certificates)) {
    await network.serveHttps(
      {...SITE, port, certificate: issueCertificate(options)},
      handleRequest,
    );
  }
});
after(() => network.close());

function sendRequest(url, options) {
  return network.net.requestHttp({
    url,
    maxBytes: 1000,
    timeoutMs: 20000,
    ...options,
  });
}

function downloadUrl(url) {
  return network.net.downloadBytes({url, timeoutMs: 20000});
}

test('requestHttp resolves the status, headers and text', async () => {
  const {statusCode, headers, body} = await sendRequest(`${ORIGIN}/text`);

  assert.deepEqual(
    [statusCode, headers['x-frame-options'], body],
    [200, 'DENY', 'größe'],
  );
});

test('headersOnly resolves the final URL without waiting for the body', async () => {
  const {url} = await sendRequest(`${ORIGIN}/redirect`, {headersOnly: true});

  assert.equal(url, `${ORIGIN}/endless`);
});

test('a body above maxBytes is rejected and its connection closed', async () => {
  await assert.rejects(sendRequest(`${ORIGIN}/endless`), {
    code: 'responseTooLarge',
  });

  await waitUntil(() => openResponseCount === 0);
});

test('downloadBytes counts every byte', async () => {
  const result = await downloadUrl(`${ORIGIN}/download`);

  assert.deepEqual(result, {statusCode: 200, byteCount: DOWNLOAD_BYTES});
});

for (const [cause, url, code] of [
  ['an unknown name', 'https://missing.example/', 'dnsFailure'],
  ['a closed port', `${ORIGIN}:${CLOSED_PORT}/`, 'refused'],
  ['a self-signed certificate', `${ORIGIN}:${SELF_SIGNED_PORT}/`, 'tlsFailure'],
  ['a wrong-host certificate', `${ORIGIN}:${WRONG_HOST_PORT}/`, 'tlsFailure'],
  ['a truncated body', `${ORIGIN}/truncated`, 'networkError'],
]) {
  test(`${cause} rejects with ${code}`, async () => {
    await assert.rejects(sendRequest(url), {code});
    await assert.rejects(downloadUrl(url), {code});
  });
}
