const assert = require('node:assert/strict');
const {test} = require('node:test');

const {getBroadcastAddress} = require('../../src/core/lan/subnet');
const {
  sendWakePackets,
  waitUntilAwake,
} = require('../../src/core/lan/wakeOnLan');
const {runOnTestNetwork} = require('../support/testNetwork');
const {waitUntil} = require('../support/waitUntil');

const TARGET = {ip: '192.168.1.50', mac: '00:11:32:7a:4c:10'};
const MAGIC_PACKET_HEX = 'ff'.repeat(6) + '0011327a4c10'.repeat(16);

async function receiveWakePacket({net, wifi, addLanHost}, options) {
  const host = await addLanHost(TARGET);
  const socket = await host.bindUdp({port: 9});
  let packet;
  socket.on('message', data => (packet = data));
  await sendWakePackets(net, {
    broadcastAddress: getBroadcastAddress(wifi),
    ...options,
  });
  return waitUntil(() => packet);
}

test('a host receives the 102-byte magic packet by broadcast', () =>
  runOnTestNetwork(async network => {
    const packet = await receiveWakePacket(network, {mac: TARGET.mac});

    assert.equal(packet.length, 102);
    assert.equal(packet.toString('hex'), MAGIC_PACKET_HEX);
  }));

test('a host receives the magic packet by unicast when broadcasts fail', () =>
  runOnTestNetwork(async network => {
    await network.phone.applyNftables(`table ip no_broadcast {
      chain output { type filter hook output priority 0; ip daddr 192.168.1.255 drop; };
    }`);

    const packet = await receiveWakePacket(network, TARGET);

    assert.equal(packet.toString('hex'), MAGIC_PACKET_HEX);
  }));

test('waitUntilAwake resolves true once the host joins the network', () =>
  runOnTestNetwork(async ({net, addLanHost}) => {
    const isAwake = waitUntilAwake(net, {ip: TARGET.ip});

    await addLanHost(TARGET);

    assert.equal(await isAwake, true);
  }));
