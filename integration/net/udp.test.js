const assert = require('node:assert/strict');
const {after, before, test} = require('node:test');

const {createTestNetwork} = require('../support/testNetwork');
const {waitUntil} = require('../support/waitUntil');

const ECHO_HOST = '192.168.1.50';
const ECHO_PORT = 7;
const DATA = Buffer.from([0, 255, 128]);

let network;
before(async () => {
  network = await createTestNetwork();
  const host = await network.addLanHost({ip: ECHO_HOST});
  const server = await host.bindUdp({port: ECHO_PORT});
  server.on('message', (data, {port, address}) =>
    server.send(data, port, address),
  );
});
after(() => network.close());

async function sendEchoRequest(host) {
  let reply;
  const socket = await network.net.openUdpSocket({
    onMessage: message => (reply = message),
  });
  try {
    await socket.send({host, port: ECHO_PORT, data: DATA});
    return await waitUntil(() => reply);
  } finally {
    socket.close();
  }
}

test('a reply arrives with its sender and bytes', async () => {
  const reply = await sendEchoRequest(ECHO_HOST);

  assert.deepEqual(reply, {host: ECHO_HOST, port: ECHO_PORT, data: DATA});
});

test('a broadcast reaches a LAN host', async () => {
  const reply = await sendEchoRequest('192.168.1.255');

  assert.equal(reply.host, ECHO_HOST);
});
