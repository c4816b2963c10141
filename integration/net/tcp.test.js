const assert = require('node:assert/strict');
const {createServer} = require('node:net');
const {after, before, test} = require('node:test');

const {deviceEvents} = require('../support/phone/deviceEvents');
const {createTestNetwork} = require('../support/testNetwork');
const {waitUntil} = require('../support/waitUntil');

const HOST = '192.168.1.50';
const PORTS = {echo: 7, closed: 8, dropped: 9, rejected: 10};

let network;
before(async () => {
  network = await createTestNetwork();
  const host = await network.addLanHost({ip: HOST});
  const echoServer = createServer(socket =>
    socket.once('data', data => socket.end(data)),
  );
  await host.listenTcp(echoServer, {port: PORTS.echo});
  await host.applyNftables(`table inet firewall {
    chain input {
      type filter hook input priority filter
      tcp dport ${PORTS.dropped} drop
      tcp dport ${PORTS.rejected} reject with icmp host-unreachable
    }
  }`);
});
after(() => network.close());

function probePort(port, options) {
  return network.net.probeTcp({host: HOST, port, timeoutMs: 900, ...options});
}

function requestEcho(data, maxBytes) {
  return network.net.requestTcp({
    host: HOST,
    port: PORTS.echo,
    data,
    maxBytes,
    timeoutMs: 5000,
  });
}

for (const [portName, expectedStatus] of [
  ['echo', 'open'],
  ['closed', 'refused'],
  ['dropped', 'timeout'],
  ['rejected', 'unreachable'],
]) {
  test(`probeTcp reports the ${portName} port as ${expectedStatus}`, async () => {
    const {status} = await probePort(PORTS[portName]);

    assert.equal(status, expectedStatus);
  });
}

test('probeTcp rejects a name that does not resolve', async () => {
  await assert.rejects(probePort(80, {host: 'missing.example'}), {
    code: 'dnsFailure',
  });
});

test('aborted probes leave no socket or listener', async () => {
  const controller = new AbortController();
  const probes = Array.from({length: 8}, () =>
    probePort(PORTS.dropped, {timeoutMs: 60000, signal: controller.signal}),
  );
  const listConnectingSockets = () =>
    network.phone.runShell('ss -Htn state syn-sent');
  await waitUntil(listConnectingSockets);

  controller.abort();
  await Promise.allSettled(probes);

  assert.equal(await listConnectingSockets(), '');
  assert.deepEqual(deviceEvents.listEventNames(), []);
});

test('requestTcp reads until the peer closes', async () => {
  const reply = await requestEcho(Buffer.from('例え.jp\r\n'), 100);

  assert.equal(reply.toString(), '例え.jp\r\n');
});

test('requestTcp rejects a reply above maxBytes', async () => {
  await assert.rejects(requestEcho(Buffer.alloc(101), 100), {
    code: 'responseTooLarge',
  });
});
