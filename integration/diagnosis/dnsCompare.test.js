const assert = require('node:assert/strict');
const {test} = require('node:test');

const {compareResolvers} = require('../../src/core/dns/resolverComparison');
const {startDnsmasq} = require('../support/dnsmasq');
const {
  HOST_RECORD_OPTIONS,
  runOnHealthyNetwork,
  startDelayingRelay,
} = require('./diagnosisNetwork');

const WORKING_OPTIONS = ['--address=/#/', ...HOST_RECORD_OPTIONS];

async function measureResolver({net, wifi}, address, customResolver) {
  const {ranking} = await compareResolvers(net, {
    gateway: wifi.gateway,
    customResolver,
  });
  return ranking.find(resolver => resolver.address === address);
}

test('resolvers are ranked by their delay, and silent ones come last', () =>
  runOnHealthyNetwork(async network => {
    await network.addInternetHost({addresses: ['8.8.8.8', '9.9.9.9']});
    await startDnsmasq(network.internet, '9.9.9.9', WORKING_OPTIONS);
    await startDelayingRelay(network, {address: '1.1.1.1', delayMs: 150});
    await startDelayingRelay(network, {address: '8.8.8.8', delayMs: 300});

    const {ranking} = await compareResolvers(network.net);

    assert.deepEqual(
      ranking.map(({id, status}) => `${id} ${status}`),
      [
        'quad9 answered',
        'cloudflare answered',
        'google answered',
        'openDns noAnswer',
        'adGuard noAnswer',
      ],
    );
  }));

test('a resolver that refuses queries gets no time', () =>
  runOnHealthyNetwork(async network => {
    await startDnsmasq(network.internet, '1.1.1.1', []);

    const {status, medianMs} = await measureResolver(network, '1.1.1.1');

    assert.deepEqual({status, medianMs}, {status: 'refused', medianMs: null});
  }));

test('a typed resolver is found by its LAN name and port', () =>
  runOnHealthyNetwork(async network => {
    const host = await network.addLanHost({
      ip: '192.168.1.2',
      dnsName: 'pi.hole',
    });
    await startDnsmasq(host, host.ip, ['--port=5335', ...WORKING_OPTIONS]);

    const resolver = await measureResolver(network, host.ip, {
      host: 'pi.hole',
      port: 5335,
    });

    assert.equal(resolver.answeredCount, 10);
  }));

test('a cache does not hide the slow upstream of a forwarder', () =>
  runOnHealthyNetwork(async network => {
    const host = await network.addLanHost({ip: '192.168.1.2'});
    await startDelayingRelay(network, {address: '1.0.0.1', delayMs: 300});
    await host.startDaemon(
      'dnsmasq',
      [
        '--no-daemon',
        '--conf-file=/dev/null',
        '--no-resolv',
        '--server=1.0.0.1',
        '--min-cache-ttl=60',
      ],
      {readyPattern: /started/},
    );

    const {medianMs} = await measureResolver(network, host.ip, {host: host.ip});

    assert.ok(medianMs >= 290, `medianMs=${medianMs}`);
  }));
