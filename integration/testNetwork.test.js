const assert = require('node:assert/strict');
const {afterEach, beforeEach, test} = require('node:test');

const {createTestNetwork} = require('./support/testNetwork');

const SITE = {
  hostName: 'site.example',
  addresses: ['203.0.113.7', '2001:db8:3::7'],
};

let network;
beforeEach(async () => (network = await createTestNetwork()));
afterEach(() => network.close());

function probeHost(host) {
  return network.net.probeTcp({host, port: 9, timeoutMs: 900});
}

test('the phone reaches a LAN host', async () => {
  const host = await network.addLanHost({ip: '192.168.1.50'});

  assert.equal((await probeHost(host.ip)).status, 'refused');
});

test('the phone resolves the name of an internet host', async () => {
  await network.addInternetHost(SITE);

  const addresses = await network.net.resolveHost({host: SITE.hostName});

  assert.deepEqual(new Set(addresses), new Set(SITE.addresses));
});

test('the phone reaches an internet host over IPv6', async () => {
  await network.addInternetHost(SITE);

  assert.equal((await probeHost(SITE.addresses[1])).status, 'refused');
});

test('loss on the uplink leaves the router reachable', async () => {
  await network.addInternetHost(SITE);

  await network.uplink.setLoss(100);

  assert.equal((await probeHost(SITE.addresses[0])).status, 'timeout');
  assert.equal((await probeHost(network.wifi.gateway)).status, 'refused');
});

test('periodic loss drops an exact share of the packets', async () => {
  await network.wifiLink.setLoss(10, {
    isPeriodic: true,
    match: 'ip protocol icmp',
  });

  const output = await network.phone.runShell(
    `ping -q -c 20 -i 0.02 ${network.wifi.gateway}`,
  );

  assert.match(output, / 10% packet loss/);
});

test('addDelay lengthens the round trip', async () => {
  await network.wifiLink.addDelay(40);

  const {rttMs} = await probeHost(network.wifi.gateway);

  assert.ok(rttMs >= 38, `rttMs=${rttMs}`);
});

test('setRate slows a download', async () => {
  await network.serveHttps(SITE, (request, response) =>
    response.end(Buffer.alloc(1e6)),
  );
  await network.uplink.setRate(1);

  const download = network.net.downloadBytes({
    url: 'https://site.example/',
    timeoutMs: 1500,
  });

  await assert.rejects(download, {code: 'timeout'});
});
