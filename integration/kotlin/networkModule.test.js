const assert = require('node:assert/strict');
const {X509Certificate} = require('node:crypto');
const fs = require('node:fs');
const net = require('node:net');
const {after, before, test} = require('node:test');
const tls = require('node:tls');

const {createSocketError} = require('../../src/native/net/errors');
const {
  CA_CERTIFICATE_PATH,
  issueCertificate,
} = require('../support/certificates');
const {createTestNetwork} = require('../support/testNetwork');
const {compileNetworkCommand} = require('./compileNetworkCommand');

const HOST_NAME = 'site.example';
const ADDRESS = '203.0.113.7';

let network;
let runNetworkCommand;
let lastPort = 1000;

before(async () => {
  network = await createTestNetwork();
  await network.addInternetHost({hostName: HOST_NAME, addresses: [ADDRESS]});
  runNetworkCommand = compileNetworkCommand(network.phone);
});
after(() => network.close());

function issueSiteCertificate(options) {
  return issueCertificate({hostNames: [HOST_NAME], ...options});
}

function encodeDer(pem) {
  return new X509Certificate(pem).raw.toString('base64');
}

async function readChainOf(server, {host = HOST_NAME, timeoutMs = 10000} = {}) {
  const port = ++lastPort;
  await network.internet.listenTcp(server, {address: ADDRESS, port});
  return runNetworkCommand('chain', host, port, timeoutMs);
}

for (const keyType of ['ec', 'rsa']) {
  for (const protocol of ['TLSv1.2', 'TLSv1.3']) {
    test(`a valid ${keyType} chain over ${protocol} is trusted, leaf first`, async () => {
      const {key, cert} = issueSiteCertificate({keyType});
      const chain = [cert, fs.readFileSync(CA_CERTIFICATE_PATH, 'utf8')];

      const result = await readChainOf(
        tls.createServer({key, cert: chain.join(''), maxVersion: protocol}),
      );

      assert.deepEqual(result, {
        certificates: chain.map(encodeDer),
        protocol,
        trusted: true,
      });
    });
  }
}

for (const [description, options, trusted] of [
  ['an expired', {validDayCount: 0}, false],
  ['a self-signed', {isSelfSigned: true}, false],
  ['a wrong-host', {hostNames: ['other.example']}, true],
]) {
  test(`${description} certificate is returned with trusted=${trusted}`, async () => {
    const credentials = issueSiteCertificate(options);

    const result = await readChainOf(tls.createServer(credentials));

    assert.equal(result.certificates[0], encodeDer(credentials.cert));
    assert.equal(result.trusted, trusted);
  });
}

for (const [host, expectedServerNames] of [
  [HOST_NAME, [HOST_NAME]],
  [ADDRESS, []],
]) {
  test(`the SNI names for ${host} are [${expectedServerNames}]`, async () => {
    const serverNames = [];
    const server = tls.createServer({
      ...issueSiteCertificate(),
      SNICallback(serverName, callback) {
        serverNames.push(serverName);
        callback();
      },
    });

    await readChainOf(server, {host});

    assert.deepEqual(serverNames, expectedServerNames);
  });
}

test('a server that demands a client certificate still gives its chain', async () => {
  const server = tls.createServer({
    ...issueSiteCertificate(),
    requestCert: true,
    maxVersion: 'TLSv1.2',
  });

  const {trusted} = await readChainOf(server);

  assert.equal(trusted, true);
});

test('the connect falls back to IPv4 when IPv6 gets no answer', async () => {
  await network.providerDns.addOptions([
    `--host-record=dual.example,${ADDRESS},2001:db8:9::1`,
  ]);

  const {protocol} = await readChainOf(
    tls.createServer(issueSiteCertificate()),
    {host: 'dual.example', timeoutMs: 4000},
  );

  assert.equal(protocol, 'TLSv1.3');
});

test('a server that does not speak TLS is a tlsFailure', async () => {
  const server = net.createServer(socket => socket.end('HTTP/1.0 400\r\n\r\n'));

  const {code} = await readChainOf(server);

  assert.equal(code, 'tlsFailure');
});

test('a server that never answers is a timeout', async () => {
  const {code} = await readChainOf(net.createServer(), {timeoutMs: 500});

  assert.equal(code, 'timeout');
});

test('a closed port is a socketError that JavaScript reads as refused', async () => {
  const {code, message} = await runNetworkCommand('chain', HOST_NAME, 9, 5000);

  assert.deepEqual(
    [code, createSocketError(message).code],
    ['socketError', 'refused'],
  );
});

test('an unknown name is a dnsFailure', async () => {
  const {code} = await runNetworkCommand('chain', 'missing.example', 443, 5000);

  assert.equal(code, 'dnsFailure');
});

test('resolveAddresses returns the addresses of a name', async () => {
  assert.deepEqual(await runNetworkCommand('resolve', HOST_NAME), [ADDRESS]);
});

test('resolveAddresses keeps the answer of a sinkhole', async () => {
  await network.routerDns.addOptions(['--address=/ads.example/0.0.0.0']);

  assert.deepEqual(await runNetworkCommand('resolve', 'ads.example'), [
    '0.0.0.0',
  ]);
});

test('resolveAddresses returns no address for an unknown name', async () => {
  assert.deepEqual(await runNetworkCommand('resolve', 'missing.example'), []);
});
