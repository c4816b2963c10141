const assert = require('node:assert/strict');
const {test} = require('node:test');

const {AD_DOMAINS, DOH_URL} = require('../../src/config');
const {checkAdBlocking} = require('../../src/core/dns/adBlockCheck');
const {runOnHealthyNetwork} = require('./diagnosisNetwork');

const DOH_HOST = new URL(DOH_URL).hostname;
const DOH_ANSWER = {Status: 0, Answer: [{type: 1, data: '203.0.113.80'}]};
const SINKHOLED_DOMAINS = AD_DOMAINS.slice(0, 7).map(({domain}) => domain);

/** Resolves the domains that are reported as blocked when the router's dnsmasq has `options`. */
function findBlockedDomains(options) {
  return runOnHealthyNetwork(async ({net, routerDns, serveHttps}) => {
    await serveHttps(
      {hostName: DOH_HOST, addresses: ['203.0.113.1']},
      (request, response) => response.end(JSON.stringify(DOH_ANSWER)),
    );
    await routerDns.addOptions(options);
    const {domains} = await checkAdBlocking(net);
    return domains
      .filter(({state}) => state === 'blocked')
      .map(({domain}) => domain);
  });
}

test('nothing is blocked without a sinkhole', async () => {
  assert.deepEqual(await findBlockedDomains([]), []);
});

for (const [mode, address] of Object.entries({
  'null address': '#',
  loopback: '127.0.0.1',
  'LAN address': '192.168.1.2',
  NXDOMAIN: '',
})) {
  test(`a sinkhole in ${mode} mode blocks exactly its domains`, async () => {
    const blockedDomains = await findBlockedDomains([
      `--address=/${SINKHOLED_DOMAINS.join('/')}/${address}`,
    ]);

    assert.deepEqual(blockedDomains, SINKHOLED_DOMAINS);
  });
}

test('a sinkhole that also blocks DoH is detected', async () => {
  const blockedDomains = await findBlockedDomains([
    `--address=/${[...SINKHOLED_DOMAINS, DOH_HOST].join('/')}/#`,
  ]);

  assert.deepEqual(blockedDomains, SINKHOLED_DOMAINS);
});

test('a resolver that resolves nothing fails the check', async () => {
  await assert.rejects(findBlockedDomains(['--address=/com/net/org/']), {
    code: 'dnsFailure',
  });
});
